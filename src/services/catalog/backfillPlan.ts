import { DAY_MS, getElapsedMs, type TimeRange } from '@/domain/time';
import { getDayRange, listDayIndices } from '@/domain/utcDay';
import type { SyncState } from '@/storage/CatalogStorage';

import { CACHE_DURATION_MS, RECENT_DURATION_MS } from './cacheLimits';

/** At typical rates a slice is one page from USGS and two from EMSC. */
const MAX_SLICE_DAY_COUNT = 4;

/** The cached days that the reload of the last 24 hours does not cover, newest first. */
function listBackfillDays(nowMs: number): number[] {
  return listDayIndices({ fromUtc: nowMs - CACHE_DURATION_MS, toUtc: nowMs - RECENT_DURATION_MS });
}

/** The newest run of days that were never loaded, or not within a day; null when there is none. */
export function getNextBackfillSlice({ dayLoadedAt }: SyncState, nowMs: number): TimeRange | null {
  const dueDays = listBackfillDays(nowMs).filter(
    dayIndex => getElapsedMs(dayLoadedAt[dayIndex] ?? -Infinity, nowMs) >= DAY_MS,
  );
  if (dueDays.length === 0) {
    return null;
  }
  const consecutiveDays = dueDays
    .slice(0, MAX_SLICE_DAY_COUNT)
    .filter((dayIndex, offset) => dayIndex === dueDays[0] - offset);
  return {
    fromUtc: getDayRange(Math.min(...consecutiveDays)).fromUtc,
    toUtc: Math.min(getDayRange(dueDays[0]).toUtc, nowMs - RECENT_DURATION_MS),
  };
}

/** Records `slice` as loaded, and removes the days that have left the cache. */
export function markSliceLoaded(syncState: SyncState, slice: TimeRange, nowMs: number): void {
  const loadedDays = listDayIndices(slice);
  syncState.dayLoadedAt = Object.fromEntries(
    listBackfillDays(nowMs).map(dayIndex => [
      dayIndex,
      loadedDays.includes(dayIndex) ? nowMs : syncState.dayLoadedAt[dayIndex],
    ]),
  );
}

/** The fraction of the older days that has been loaded at least once. */
export function getLoadedDayFraction({ dayLoadedAt }: SyncState, nowMs: number): number {
  const days = listBackfillDays(nowMs);
  return days.filter(dayIndex => dayLoadedAt[dayIndex] !== undefined).length / days.length;
}
