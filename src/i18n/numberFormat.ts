import type { Locale } from './locale';

/** Hermes accepts `narrowSymbol` and prints the ordinary symbol. */
const PRICE_OPTIONS = { style: 'currency', currencyDisplay: 'narrowSymbol' } as const;

export interface NumberFormatters {
  /** "15,452" or "1.2": rounded to at most `fractionDigits`. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** "40.990": with exactly `fractionDigits`. */
  formatFixedNumber: (value: number, fractionDigits: number) => string;
  /** "4.0", with no prefix. */
  formatMagnitude: (magnitude: number) => string;
  /** "$2.50". `currency` is an ISO 4217 code. */
  formatPrice: (amount: number, currency: string) => string;
}

/**
 * A phone whose locale has other digits than 0 to 9 gets the separators of `language`. The globe
 * has no glyphs for those digits, and Hermes on iOS ignores the `numberingSystem` option.
 */
function createNumberFormat(
  { numberTag, language }: Locale,
  options: Intl.NumberFormatOptions,
): Intl.NumberFormat {
  const phoneFormat = new Intl.NumberFormat(numberTag, options);
  return phoneFormat.format(0).includes('0')
    ? phoneFormat
    : new Intl.NumberFormat(language, options);
}

export function createNumberFormatters(locale: Locale): NumberFormatters {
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
      createNumberFormat(locale, { minimumFractionDigits, maximumFractionDigits });
    formatsByDigitRange.set(digitRange, numberFormat);
    // Adding 0 converts -0, which would print with a sign.
    return numberFormat.format(Number(value.toFixed(maximumFractionDigits)) + 0);
  }

  return {
    formatNumber: (value, fractionDigits = 0) => formatDigits(value, 0, fractionDigits),
    formatFixedNumber: (value, fractionDigits) =>
      formatDigits(value, fractionDigits, fractionDigits),
    formatMagnitude: magnitude => formatDigits(magnitude, 1, 1),
    formatPrice: (amount, currency) =>
      createNumberFormat(locale, { ...PRICE_OPTIONS, currency }).format(amount),
  };
}
