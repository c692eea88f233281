import { MAX_SCALE_MAGNITUDE, MIN_MAGNITUDE } from '../magnitude';
import { DAY_MS, getDurationMs, HOUR_MS, type TimeRange } from '../time';
import {
  getCustomRange,
  MAX_FILTER_DEPTH_KM,
  MIN_FILTER_DEPTH_KM,
  type DepthRange,
  type FilterCriteria,
  type FilterPreset,
  type MagnitudeRange,
} from './filter';

export const MAX_CUSTOM_RANGE_DAYS = 30;
const MAX_PRESET_NAME_LENGTH = 40;

// Calendar days that span the end of daylight saving time last one hour longer.
const MAX_CUSTOM_RANGE_MS = MAX_CUSTOM_RANGE_DAYS * DAY_MS + HOUR_MS;

export type MagnitudeRangeError = 'magnitudeOutOfScale' | 'magnitudeOrder';
type DateRangeError = 'dateMissing' | 'dateOrder' | 'dateRangeTooLong';
export type FilterError = MagnitudeRangeError | DateRangeError | 'depthOrder' | 'sourceMissing';
export type PresetNameError = 'nameMissing' | 'nameTooLong' | 'nameDuplicate';

export function validateMagnitudeRange({
  magMin,
  magMax,
}: MagnitudeRange): MagnitudeRangeError | null {
  const isOnScale = magMin >= MIN_MAGNITUDE && magMin < MAX_SCALE_MAGNITUDE;
  if (!isOnScale) {
    return 'magnitudeOutOfScale';
  }
  return magMax === null || magMax > magMin ? null : 'magnitudeOrder';
}

export function validateDateRange(range: TimeRange | null): DateRangeError | null {
  if (range === null) {
    return 'dateMissing';
  }
  if (range.toUtc <= range.fromUtc) {
    return 'dateOrder';
  }
  return getDurationMs(range) < MAX_CUSTOM_RANGE_MS ? null : 'dateRangeTooLong';
}

function validateDepthRange({ depthMinKm, depthMaxKm }: DepthRange): 'depthOrder' | null {
  const isOnScale = depthMinKm >= MIN_FILTER_DEPTH_KM && depthMaxKm <= MAX_FILTER_DEPTH_KM;
  return isOnScale && depthMaxKm > depthMinKm ? null : 'depthOrder';
}

/** The first error in `criteria`, or null when it is valid. */
export function validateCriteria(criteria: FilterCriteria): FilterError | null {
  return (
    validateMagnitudeRange(criteria) ??
    (criteria.period === 'custom' ? validateDateRange(getCustomRange(criteria)) : null) ??
    validateDepthRange(criteria) ??
    (criteria.sources.length === 0 ? 'sourceMissing' : null)
  );
}

/** Ignores case, accents and spacing. Punctuation counts, so "M4.5" is not "M45". */
function isSameName(first: string, second: string): boolean {
  const [firstText, secondText] = [first, second].map(name => name.trim().replace(/\s+/g, ' '));
  return firstText.localeCompare(secondText, 'en', { sensitivity: 'base' }) === 0;
}

export function validatePresetName(
  name: string,
  presets: readonly FilterPreset[],
): PresetNameError | null {
  const characterCount = Array.from(name.trim()).length;
  if (characterCount === 0) {
    return 'nameMissing';
  }
  if (characterCount > MAX_PRESET_NAME_LENGTH) {
    return 'nameTooLong';
  }
  const isDuplicate = presets.some(preset => isSameName(preset.name, name));
  return isDuplicate ? 'nameDuplicate' : null;
}
