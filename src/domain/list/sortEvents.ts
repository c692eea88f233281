import { getDistanceKm, type Coordinates } from '../geodesy';
import type { QuakeEvent } from '../quakeEvent';

export const SORT_ORDERS = ['newest', 'strongest', 'nearest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const METERS_PER_KM = 1000;
const MAX_MAGNITUDE_TENTHS = 1000;

/**
 * A stable sort by a non-negative integer rank. Each rank is packed with its index into one number,
 * because a typed array sorts natively while a comparator costs a JS call per comparison.
 */
function sortByRank(
  events: readonly QuakeEvent[],
  getRank: (event: QuakeEvent) => number,
): QuakeEvent[] {
  const eventCount = events.length;
  const keys = new Float64Array(events.map((event, index) => getRank(event) * eventCount + index));
  keys.sort();
  return events.map((_event, index) => events[keys[index] % eventCount]);
}

/** `events` are newest first, and ties keep that order. `nearest` needs `origin`. */
export function sortEvents(
  events: readonly QuakeEvent[],
  order: SortOrder,
  origin: Coordinates | null,
): readonly QuakeEvent[] {
  if (order === 'strongest') {
    return sortByRank(events, event => MAX_MAGNITUDE_TENTHS - Math.round(event.magnitude * 10));
  }
  if (order === 'nearest' && origin) {
    return sortByRank(events, event => Math.round(getDistanceKm(origin, event) * METERS_PER_KM));
  }
  return events;
}
