import { runToCompletion } from '@/scheduling/steps';

import { getDistanceKm, type Coordinates } from '../geodesy';
import type { QuakeEvent } from '../quakeEvent';
import { sortStrongestFirst } from '../sortStrongestFirst';

export const SORT_ORDERS = ['newest', 'strongest', 'nearest'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const METERS_PER_KM = 1000;

/**
 * A stable sort. Each distance in whole metres is packed with its index into one number,
 * because a typed array sorts natively while a comparator costs a JS call per comparison.
 */
function sortNearestFirst(events: readonly QuakeEvent[], origin: Coordinates): QuakeEvent[] {
  const eventCount = events.length;
  const keys = new Float64Array(
    events.map(
      (event, index) =>
        Math.round(getDistanceKm(origin, event) * METERS_PER_KM) * eventCount + index,
    ),
  );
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
    return runToCompletion(sortStrongestFirst(events));
  }
  return order === 'nearest' && origin ? sortNearestFirst(events, origin) : events;
}
