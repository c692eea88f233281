import { createMagnitudeBins, getBinIndex } from '@/domain/filters/magnitudeHistogram';
import { countEventsAfter, type QuakeEvent } from '@/domain/quakeEvent';
import { DAY_MS, floorTime, MINUTE_MS, type TimeRange } from '@/domain/time';

export const CACHE_DURATION_MS = 30 * DAY_MS;
export const MAX_CACHED_EVENT_COUNT = 20_000;

/** The longest time in use between full reloads of the last 24 hours, which show withdrawals. */
export const RECENT_RELOAD_INTERVAL_MS = 15 * MINUTE_MS;

/** The recent days lose their weakest events before the older days lose one of this magnitude. */
const PROTECTED_MAGNITUDE = 6;

/**
 * The last 24 hours, which load first from storage and from the network. The range starts one
 * reload earlier, for a withdrawal at the end of an event's first day, and it ends a day ahead, in
 * case the device's clock is behind.
 */
export function getRecentRange(nowUtc: number): TimeRange {
  return {
    fromUtc: floorTime(nowUtc - DAY_MS - RECENT_RELOAD_INTERVAL_MS, MINUTE_MS),
    toUtc: nowUtc + DAY_MS,
  };
}

/** The lowest magnitude that has `excessCount` of `events` below it; Infinity when none has. */
function findMagnitudeFloor(events: readonly QuakeEvent[], excessCount: number): number {
  const bins = createMagnitudeBins();
  for (const { magnitude, mergedReport } of events) {
    bins[getBinIndex(Math.max(magnitude, mergedReport?.magnitude ?? magnitude))].eventCount += 1;
  }
  let weakerCount = 0;
  for (const bin of bins) {
    if (weakerCount >= excessCount) {
      return bin.magnitude;
    }
    weakerCount += bin.eventCount;
  }
  return Infinity;
}

/**
 * The reports to drop so that `events`, sorted newest first, fit the cache: those below
 * `minMagnitude`, on the UTC days up to that of `toUtc`.
 */
export function planEviction(
  events: readonly QuakeEvent[],
  nowUtc: number,
): { minMagnitude: number; toUtc: number } {
  const excessCount = events.length - MAX_CACHED_EVENT_COUNT;
  const olderToUtc = floorTime(getRecentRange(nowUtc).fromUtc, DAY_MS) - 1;
  const olderEvents = events.slice(countEventsAfter(events, olderToUtc));
  const minMagnitude = findMagnitudeFloor(olderEvents, excessCount);
  if (minMagnitude <= PROTECTED_MAGNITUDE) {
    return { minMagnitude, toUtc: olderToUtc };
  }
  return {
    minMagnitude: Math.min(findMagnitudeFloor(events, excessCount), PROTECTED_MAGNITUDE),
    toUtc: nowUtc,
  };
}
