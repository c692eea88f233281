import { getAgencyPageUrl } from '@/domain/event/agencyPage';
import { getLevelIntensity, type IntensityLevel, type Shaking } from '@/domain/event/shaking';
import { MAX_STATED_PROBABILITY, MIN_STATED_PROBABILITY } from '@/domain/impact/aftershocks';
import { clamp } from '@/domain/math';
import type { Report } from '@/domain/quakeEvent';

import type { Formatters } from './formatters';
import { i18n } from './i18n';
import { joinDetails } from './textFormat';

/** Types whose conventional spelling is not an initial capital. */
const MAGNITUDE_TYPE_SPELLINGS = new Map([
  ['mb', 'mb'],
  ['mb_lg', 'mbLg'],
  ['mblg', 'mbLg'],
]);
const MAGNITUDE_SCALES = ['mw', 'mb', 'ms', 'ml', 'md'] as const;

const MILLION = 1_000_000;
const POPULATION_SIGNIFICANT_DIGITS = 2;

/** "Mww" for "mww". Drops the code of a processing method, as in "ms_vx" or "ml(texnet)". */
export function formatMagnitudeType(magType: string): string {
  const code = magType.toLowerCase();
  const scaleCode = code.replace(/[_(].*/, '');
  return (
    MAGNITUDE_TYPE_SPELLINGS.get(code) ??
    MAGNITUDE_TYPE_SPELLINGS.get(scaleCode) ??
    scaleCode.replace(/^ml?/, prefix => prefix.toUpperCase())
  );
}

/** "moment magnitude" for "mww"; null for a scale that has no name here. */
export function formatSpokenMagnitudeType(magType: string | null): string | null {
  const scale = MAGNITUDE_SCALES.find(prefix => magType?.toLowerCase().startsWith(prefix));
  return scale ? i18n.t(`event.spokenMagnitudeType.${scale}`) : null;
}

/** "Moderate shaking". Show the basis beside it, so that an estimate never reads as a fact. */
export function formatShaking({ level }: Pick<Shaking, 'level'>): string {
  return i18n.t(`shaking.description.${level}`);
}

/** "Intensity 8 of 10", since a screen reader spells a Roman numeral. */
export function formatSpokenIntensity(level: IntensityLevel): string {
  return i18n.t('shaking.spokenLevel', { intensity: getLevelIntensity(level) });
}

/** "440,000" or "1.6 million". */
export function formatPopulation(peopleCount: number, { formatNumber }: Formatters): string {
  const roundedCount = Number(peopleCount.toPrecision(POPULATION_SIGNIFICANT_DIGITS));
  if (roundedCount < MILLION) {
    return formatNumber(roundedCount);
  }
  return i18n.t('impact.millions', {
    count: roundedCount / MILLION,
    millions: formatNumber(roundedCount / MILLION, 1),
    tenThousands: formatNumber(roundedCount / 10_000),
  });
}

/** "43%", and "< 1%" or "> 99%" at the extremes, as USGS prints them. */
export function formatProbability(probability: number, { formatNumber }: Formatters): string {
  const percent = formatNumber(
    100 * clamp(probability, MIN_STATED_PROBABILITY, MAX_STATED_PROBABILITY),
  );
  if (probability < MIN_STATED_PROBABILITY) {
    return i18n.t('sequence.forecast.belowPercent', { percent });
  }
  return i18n.t(
    probability > MAX_STATED_PROBABILITY
      ? 'sequence.forecast.abovePercent'
      : 'sequence.forecast.percent',
    { percent },
  );
}

/** Names the event, never the position of the user. */
export function formatSafeMessage(report: Report, formatters: Formatters): string {
  return i18n.t('safety.safeAfterEvent', {
    magnitude: formatters.formatMagnitude(report.magnitude),
    place: formatters.formatPlace(report),
  });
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
