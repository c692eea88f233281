import { getAgencyPageUrl } from '@/domain/event/agencyPage';
import { getLevelIntensity, type IntensityLevel, type Shaking } from '@/domain/event/shaking';
import type { Report } from '@/domain/quakeEvent';

import type { Formatters } from './formatters';
import { i18n } from './i18n';
import { joinDetails } from './textFormat';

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

/** "Moderate shaking". Show the basis beside it, so that an estimate never reads as a fact. */
export function formatShaking({ level }: Pick<Shaking, 'level'>): string {
  return i18n.t(`shaking.description.${level}`);
}

/** "Intensity 8 of 10", since a screen reader spells a Roman numeral. */
export function formatSpokenIntensity(level: IntensityLevel): string {
  return i18n.t('shaking.spokenLevel', { intensity: getLevelIntensity(level) });
}

/** "Moderate shaking · Estimated". */
export function formatShakingWithBasis(shaking: Shaking): string {
  return joinDetails(formatShaking(shaking), i18n.t(`shaking.basis.${shaking.basis}`));
}

/** Contains nothing that reveals the position or time zone of the user. */
export function formatShareText(report: Report, formatters: Formatters): string {
  const { kind, magnitude, timeUtc, depthKm, source } = report;
  const headline = i18n.t('event.shareHeadline', {
    kind: i18n.t(kind === 'earthquake' ? 'event.earthquake' : `common.eventKind.${kind}`),
    magnitude: formatters.formatMagnitude(magnitude),
    place: formatters.formatPlace(report),
  });
  const details = joinDetails(
    formatters.formatTimeWithOffset(timeUtc, 'UTC'),
    formatters.formatDepth(depthKm),
    i18n.t(`common.agency.${source}`),
  );
  return [headline, details, getAgencyPageUrl(report)].filter(Boolean).join('\n');
}
