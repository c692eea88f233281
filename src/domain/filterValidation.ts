import {
  getCustomRange,
  MAX_FILTER_DEPTH_KM,
  MIN_FILTER_DEPTH_KM,
  type FilterCriteria,
  type FilterPreset,
} from './filter';
import { MAX_SCALE_MAGNITUDE, MIN_MAGNITUDE } from './magnitude';
import { normalizeSearchText } from './searchText';
import { DAY_MS, HOUR_MS, type TimeRange } from './time';

export const MAX_CUSTOM_RANGE_DAYS = 30;
export const MAX_PRESET_NAME_LENGTH = 40;

// Calendar days that span the end of daylight saving time last one hour longer.
const MAX_CUSTOM_RANGE_MS = MAX_CUSTOM_RANGE_DAYS * DAY_MS + HOUR_MS;

export type MagnitudeRangeError = 'magnitudeOutOfScale' | 'magnitudeOrder';
export type DateRangeError = 'dateMissing' | 'dateOrder' | 'dateRangeTooLong';
export type FilterError = MagnitudeRangeError | DateRangeError | 'depthOrder' | 'sourceMissing';
export type PresetNameError = 'nameMissing' | 'nameTooLong' | 'nameDuplicate';

export function validateMagnitudeRange(
  magMin: number,
  magMax: number | null,
): MagnitudeRangeError | null {
  if (!(magMin >= MIN_MAGNITUDE && magMin <= MAX_SCALE_MAGNITUDE)) {
    return 'magnitudeOutOfScale';
  }
  return magMax === null || magMax > magMin ? null : 'magnitudeOrder';
}

export function validateDateRange(range: TimeRange | null): DateRangeError | null {
  if (range === null) {
    return 'dateMissing';
  }
  if (!(range.toUtc > range.fromUtc)) {
    return 'dateOrder';
  }
  return range.toUtc - range.fromUtc < MAX_CUSTOM_RANGE_MS ? null : 'dateRangeTooLong';
}

export function validateDepthRange(depthMinKm: number, depthMaxKm: number): 'depthOrder' | null {
  const isOnScale = depthMinKm >= MIN_FILTER_DEPTH_KM && depthMaxKm <= MAX_FILTER_DEPTH_KM;
  return isOnScale && depthMaxKm > depthMinKm ? null : 'depthOrder';
}

/** The first error in `criteria`, or null when it is valid. */
export function validateCriteria(criteria: FilterCriteria): FilterError | null {
  return (
    validateMagnitudeRange(criteria.magMin, criteria.magMax) ??
    (criteria.period === 'custom' ? validateDateRange(getCustomRange(criteria)) : null) ??
    validateDepthRange(criteria.depthMinKm, criteria.depthMaxKm) ??
    (criteria.sources.length === 0 ? 'sourceMissing' : null)
  );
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
  const normalizedName = normalizeSearchText(name);
  const isDuplicate = presets.some(preset => normalizeSearchText(preset.name) === normalizedName);
  return isDuplicate ? 'nameDuplicate' : null;
}
