import { getAgencyPageUrl } from '@/domain/event/agencyPage';
import type { Shaking } from '@/domain/event/shaking';
import type { Coordinates } from '@/domain/geodesy';
import type { Report } from '@/domain/quakeEvent';

import type { Formatters } from './formatters';
import { i18n } from './i18n';
import { formatMagnitude, joinDetails } from './textFormat';
import { formatUtcOffset, formatZonedTime } from './timeFormat';

const COORDINATE_FRACTION_DIGITS = 3;

/** Types whose conventional spelling is not an initial capital. */
const MAGNITUDE_TYPE_SPELLINGS = new Map([
  ['mb', 'mb'],
  ['mb_lg', 'mbLg'],
  ['ml', 'ML'],
]);

/** "Mww" for "mww". */
export function formatMagnitudeType(magType: string): string {
  const lowerCaseType = magType.toLowerCase();
  return MAGNITUDE_TYPE_SPELLINGS.get(lowerCaseType) ?? lowerCaseType.replace(/^m/, 'M');
}

/** "40.998° N, 142.184° E". */
export function formatCoordinates({ latitude, longitude }: Coordinates): string {
  return [
    i18n.t(latitude < 0 ? 'event.coordinates.south' : 'event.coordinates.north', {
      degrees: Math.abs(latitude).toFixed(COORDINATE_FRACTION_DIGITS),
    }),
    i18n.t(longitude < 0 ? 'event.coordinates.west' : 'event.coordinates.east', {
      degrees: Math.abs(longitude).toFixed(COORDINATE_FRACTION_DIGITS),
    }),
  ].join(', ');
}

/** "8 Dec 2025, 23:15:09 UTC+9". */
export function formatTimeWithOffset(timeUtc: number, timeZone: string): string {
  return `${formatZonedTime(timeUtc, 'dateSeconds', timeZone)} ${formatUtcOffset(timeUtc, timeZone)}`;
}

/** "Moderate shaking". Show the basis beside it, so that an estimate never reads as a fact. */
export function formatShaking({ level }: Shaking): string {
  return i18n.t('shaking.description', { strength: i18n.t(`shaking.level.${level}`) });
}

/** "Moderate shaking · Estimated". */
export function formatShakingWithBasis(shaking: Shaking): string {
  return joinDetails(formatShaking(shaking), i18n.t(`shaking.basis.${shaking.basis}`));
}

/** Contains nothing that reveals the position or time zone of the user. */
export function formatShareText(report: Report, formatters: Formatters): string {
  const { kind, magnitude, place, timeUtc, depthKm, source } = report;
  const headline = i18n.t('event.shareHeadline', {
    kind: i18n.t(kind === 'earthquake' ? 'event.earthquake' : `common.eventKind.${kind}`),
    magnitude: formatMagnitude(magnitude),
    place: formatters.formatPlace(place),
  });
  const details = joinDetails(
    formatTimeWithOffset(timeUtc, 'UTC'),
    formatters.formatDepth(depthKm),
    i18n.t(`common.agency.${source}`),
  );
  return [headline, details, getAgencyPageUrl(report)].filter(Boolean).join('\n');
}
