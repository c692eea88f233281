import { toCompactText } from '../compactText';
import { MAX_SCALE_MAGNITUDE, MIN_MAGNITUDE, roundMagnitude } from '../magnitude';
import { SOURCES, type Source } from '../quakeEvent';
import { DAY_MS, HOUR_MS, type TimeRange } from '../time';

export const PERIODS = ['1h', '24h', '7d', '30d', 'custom'] as const;
export type Period = (typeof PERIODS)[number];
type RelativePeriod = Exclude<Period, 'custom'>;

const PERIOD_DURATIONS_MS: Record<RelativePeriod, number> = {
  '1h': HOUR_MS,
  '24h': DAY_MS,
  '7d': 7 * DAY_MS,
  '30d': 30 * DAY_MS,
};

/** Both ends of the depth scale are open: 0 admits negative depths, and 700 deeper ones. */
export const MIN_FILTER_DEPTH_KM = 0;
export const MAX_FILTER_DEPTH_KM = 700;

export const MAGNITUDE_SCALE = {
  minimum: MIN_MAGNITUDE,
  maximum: MAX_SCALE_MAGNITUDE,
  step: 0.1,
};

export interface MagnitudeRange {
  magMin: number;
  /** null has no upper bound ("9.0+"). */
  magMax: number | null;
}

export interface DepthRange {
  depthMinKm: number;
  depthMaxKm: number;
}

/** All bounds are inclusive. */
export interface FilterCriteria extends MagnitudeRange, DepthRange {
  period: Period;
  /** `fromUtc` and `toUtc` are null unless `period` is `custom`. */
  fromUtc: number | null;
  toUtc: number | null;
  sources: readonly Source[];
  regionId: string | null;
}

/** A stored filter: the active one, which has no name, or a named preset. */
export interface Filter extends FilterCriteria {
  id: string;
  name: string | null;
  isActive: boolean;
}

export interface FilterPreset extends Filter {
  name: string;
}

export const DEFAULT_CRITERIA: FilterCriteria = {
  magMin: MIN_MAGNITUDE,
  magMax: null,
  period: '24h',
  fromUtc: null,
  toUtc: null,
  sources: SOURCES,
  depthMinKm: MIN_FILTER_DEPTH_KM,
  depthMaxKm: MAX_FILTER_DEPTH_KM,
  regionId: null,
};

/** A `maximum` at or past the end of the scale is no upper bound. */
export function createMagnitudeRange(minimum: number, maximum: number): MagnitudeRange {
  return { magMin: minimum, magMax: maximum >= MAX_SCALE_MAGNITUDE ? null : maximum };
}

/** Reads "4.5", "4,5", "M4.5" or "9+". Returns NaN for other text, and null for none. */
function parseMagnitude(text: string): number | null {
  if (text.trim() === '') {
    return null;
  }
  const figures = /^m?(\d+[.,]?\d*)\+?$/.exec(toCompactText(text))?.[1];
  return roundMagnitude(Number(figures?.replace(',', '.')));
}

/** An empty text stands for its end of the scale. The result is not validated. */
export function parseMagnitudeRange(minimumText: string, maximumText: string): MagnitudeRange {
  return createMagnitudeRange(
    parseMagnitude(minimumText) ?? MIN_MAGNITUDE,
    parseMagnitude(maximumText) ?? MAX_SCALE_MAGNITUDE,
  );
}

/** The one agency that `criteria` is limited to, or null when it admits both. */
export function getSingleSource({ sources }: FilterCriteria): Source | null {
  return sources.length === 1 ? sources[0] : null;
}

export function hasDepthLimit({ depthMinKm, depthMaxKm }: DepthRange): boolean {
  return depthMinKm > MIN_FILTER_DEPTH_KM || depthMaxKm < MAX_FILTER_DEPTH_KM;
}

export function getCustomRange({ period, fromUtc, toUtc }: FilterCriteria): TimeRange | null {
  return period === 'custom' && fromUtc !== null && toUtc !== null ? { fromUtc, toUtc } : null;
}

/**
 * A relative period counts back from `referenceTimeUtc`. It has no upper bound, so that a slow
 * device clock does not hide the newest events.
 */
export function getFilterTimeRange(criteria: FilterCriteria, referenceTimeUtc: number): TimeRange {
  if (criteria.period === 'custom') {
    return { fromUtc: criteria.fromUtc ?? -Infinity, toUtc: criteria.toUtc ?? Infinity };
  }
  return { fromUtc: referenceTimeUtc - PERIOD_DURATIONS_MS[criteria.period], toUtc: Infinity };
}

/** The shortest period of a day or more that reaches back to `timeUtc`, or else the longest. */
export function findShortestPeriod(
  timeUtc: number,
  referenceTimeUtc: number,
): { period: Exclude<RelativePeriod, '1h'>; fromUtc: number } {
  const ageMs = referenceTimeUtc - timeUtc;
  const period = (['24h', '7d'] as const).find(name => ageMs <= PERIOD_DURATIONS_MS[name]) ?? '30d';
  return { period, fromUtc: referenceTimeUtc - PERIOD_DURATIONS_MS[period] };
}

export function hasSameCriteria(first: FilterCriteria, second: FilterCriteria): boolean {
  return (
    first.magMin === second.magMin &&
    first.magMax === second.magMax &&
    first.period === second.period &&
    first.fromUtc === second.fromUtc &&
    first.toUtc === second.toUtc &&
    getSingleSource(first) === getSingleSource(second) &&
    first.depthMinKm === second.depthMinKm &&
    first.depthMaxKm === second.depthMaxKm &&
    first.regionId === second.regionId
  );
}

export function isDefaultFilter(criteria: FilterCriteria): boolean {
  return hasSameCriteria(criteria, DEFAULT_CRITERIA);
}
