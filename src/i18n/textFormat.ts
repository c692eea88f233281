import { i18n } from './i18n';

const numberFormat = new Intl.NumberFormat(i18n.language);

/** With digit grouping, rounded to at most `fractionDigits`. */
export function formatNumber(value: number, fractionDigits = 0): string {
  // Adding 0 converts -0, which would print with a sign.
  return numberFormat.format(Number(value.toFixed(fractionDigits)) + 0);
}

/** "4.0", with no prefix. */
export function formatMagnitude(magnitude: number): string {
  return magnitude.toFixed(1);
}

/** "Magnitude 4.0", for screen readers. */
export function formatMagnitudeLabel(magnitude: number): string {
  return i18n.t('common.magnitudeLabel', { magnitude: formatMagnitude(magnitude) });
}

/** Joins the non-empty `parts` with a middle dot. */
export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
