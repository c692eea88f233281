import { isInsideBox, type BoundingBox } from './boundingBox';
import {
  getSingleSource,
  hasDepthLimit,
  MAX_FILTER_DEPTH_KM,
  MIN_FILTER_DEPTH_KM,
  type FilterCriteria,
} from './filter';
import { MAX_PAIR_INTERVAL_MS } from './mergeReports';
import type { QuakeEvent, Source } from './quakeEvent';
import type { TimeRange } from './time';

/** The filter's period and region, resolved by the caller. */
export interface FilterBounds {
  timeRange: TimeRange;
  box: BoundingBox | null;
}

// Keeps each swapped event's identity stable, so an unchanged result compares equal.
const swappedEvents = new WeakMap<QuakeEvent, QuakeEvent>();

/** `event` with the report of `source` as its primary, or null when `source` has no report. */
export function getEventForSource(event: QuakeEvent, source: Source): QuakeEvent | null {
  if (event.source === source) {
    return event;
  }
  if (event.mergedReport === null) {
    return null;
  }
  let swappedEvent = swappedEvents.get(event);
  if (!swappedEvent) {
    swappedEvent = { mergedWith: event.id, mergedReport: event, ...event.mergedReport };
    swappedEvents.set(event, swappedEvent);
  }
  return swappedEvent;
}

/**
 * The events that match, in their input order. With a single source, a merged event is tested and
 * returned with that agency's values. An unknown depth matches only the full depth range.
 */
export function filterEvents(
  events: readonly QuakeEvent[],
  criteria: FilterCriteria,
  { timeRange: { fromUtc, toUtc }, box }: FilterBounds,
): QuakeEvent[] {
  const source = getSingleSource(criteria);
  const minMagnitude = criteria.magMin;
  const maxMagnitude = criteria.magMax ?? Infinity;
  const isAnyDepth = !hasDepthLimit(criteria);
  const minDepthKm = criteria.depthMinKm > MIN_FILTER_DEPTH_KM ? criteria.depthMinKm : -Infinity;
  const maxDepthKm = criteria.depthMaxKm < MAX_FILTER_DEPTH_KM ? criteria.depthMaxKm : Infinity;

  const matches: QuakeEvent[] = [];
  for (let index = 0; index < events.length; index += 1) {
    const event = source === null ? events[index] : getEventForSource(events[index], source);
    if (event === null) {
      continue;
    }
    const { timeUtc, magnitude, depthKm } = event;
    if (
      timeUtc >= fromUtc &&
      timeUtc <= toUtc &&
      magnitude >= minMagnitude &&
      magnitude <= maxMagnitude &&
      (isAnyDepth || (depthKm !== null && depthKm >= minDepthKm && depthKm <= maxDepthKm)) &&
      (box === null || isInsideBox(event, box))
    ) {
      matches.push(event);
    }
  }
  return matches;
}

/** Cuts off the end of `eventsNewestFirst` in which no report can be at or after `fromUtc`. */
export function dropEventsBefore(
  eventsNewestFirst: readonly QuakeEvent[],
  fromUtc: number,
): readonly QuakeEvent[] {
  const cutoffUtc = fromUtc - MAX_PAIR_INTERVAL_MS;
  const endIndex = eventsNewestFirst.findIndex(event => event.timeUtc < cutoffUtc);
  return endIndex < 0 ? eventsNewestFirst : eventsNewestFirst.slice(0, endIndex);
}
