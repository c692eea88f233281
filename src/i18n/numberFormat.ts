import type { Locale } from './locale';

export interface NumberFormatters {
  /** "15,452" or "1.2": rounded to at most `fractionDigits`. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** "40.990": with exactly `fractionDigits`. */
  formatFixedNumber: (value: number, fractionDigits: number) => string;
  /** "4.0", with no prefix. */
  formatMagnitude: (magnitude: number) => string;
}

export function createNumberFormatters({ numberTag }: Locale): NumberFormatters {
  // On Hermes, constructing an Intl.NumberFormat calls into the platform.
  const formatsByDigitRange = new Map<string, Intl.NumberFormat>();

  function formatDigits(
    value: number,
    minimumFractionDigits: number,
    maximumFractionDigits: number,
  ): string {
    const digitRange = `${minimumFractionDigits}-${maximumFractionDigits}`;
    const numberFormat =
      formatsByDigitRange.get(digitRange) ??
      new Intl.NumberFormat(numberTag, {
        minimumFractionDigits,
        maximumFractionDigits,
        numberingSystem: 'latn',
      });
    formatsByDigitRange.set(digitRange, numberFormat);
    // Adding 0 converts -0, which would print with a sign.
    return numberFormat.format(Number(value.toFixed(maximumFractionDigits)) + 0);
  }

  return {
    formatNumber: (value, fractionDigits = 0) => formatDigits(value, 0, fractionDigits),
    formatFixedNumber: (value, fractionDigits) =>
      formatDigits(value, fractionDigits, fractionDigits),
    formatMagnitude: magnitude => formatDigits(magnitude, 1, 1),
  };
}
