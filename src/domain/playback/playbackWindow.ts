import { ARCHIVE_START_UTC, type ArchivePart } from '../archive/archiveParts';
import { DEFAULT_CRITERIA, isDefaultFilter, type FilterCriteria } from '../filters/filter';
import { SOURCES } from '../quakeEvent';
import { DAY_MS, YEAR_MS, type TimeRange } from '../time';

/** Windows that the 30-day cache covers. */
export const CACHED_WINDOWS = ['day', 'week', 'month'] as const;
export type CachedWindow = (typeof CACHED_WINDOWS)[number];

/** Windows that the archive covers. */
export const LONG_WINDOWS = ['year', 'since1900'] as const;
export type LongWindow = (typeof LONG_WINDOWS)[number];

/** `custom` is the active filter's date range. */
export type PlaybackWindow = CachedWindow | LongWindow | 'custom' | 'sequence';

export const LONG_WINDOW_MIN_MAGNITUDES: Record<LongWindow, number> = { year: 4.5, since1900: 7 };
export const LONG_WINDOW_PARTS: Record<LongWindow, ArchivePart> = {
  year: 'year',
  since1900: 'century',
};

const WINDOW_DURATIONS_MS = { day: DAY_MS, week: 7 * DAY_MS, month: 30 * DAY_MS, year: YEAR_MS };

export function isCachedWindow(window: PlaybackWindow): window is CachedWindow {
  return CACHED_WINDOWS.some(cachedWindow => cachedWindow === window);
}

export function isLongWindow(window: PlaybackWindow): window is LongWindow {
  return LONG_WINDOWS.some(longWindow => longWindow === window);
}

export function getWindowRange(window: CachedWindow | LongWindow, toUtc: number): TimeRange {
  const fromUtc = window === 'since1900' ? ARCHIVE_START_UTC : toUtc - WINDOW_DURATIONS_MS[window];
  return { fromUtc, toUtc };
}

/**
 * The part of `activeFilter` that narrows `window`, or null when none does. The window replaces the
 * period, a sequence plays in full, and a long window has only USGS reports to choose from.
 */
export function getWindowCriteria(
  window: PlaybackWindow,
  activeFilter: FilterCriteria,
): FilterCriteria | null {
  const { period, fromUtc, toUtc } = DEFAULT_CRITERIA;
  const sources = isLongWindow(window) ? SOURCES : activeFilter.sources;
  const criteria = { ...activeFilter, period, fromUtc, toUtc, sources };
  return window === 'sequence' || isDefaultFilter(criteria) ? null : criteria;
}
