import { MAX_PAIR_INTERVAL_MS } from '../catalog/pairCost';
import { isReportInRegion, type Region } from '../geography/region';
import { countEventsAfter, createQuakeEvent, type QuakeEvent, type Source } from '../quakeEvent';
import type { TimeRange } from '../time';
import {
  getSingleSource,
  hasDepthLimit,
  MAX_FILTER_DEPTH_KM,
  MIN_FILTER_DEPTH_KM,
  type FilterCriteria,
} from './filter';
import { createMagnitudeBins, getBinIndex, type MagnitudeBin } from './magnitudeHistogram';

/** The filter's period and region, resolved by the caller. */
export interface FilterBounds {
  timeRange: TimeRange;
  region: Region | null;
}

export interface FilterResult {
  /** The events that match, in their input order. */
  events: QuakeEvent[];
  /** The histogram of the events that match every criterion other than magnitude. */
  bins: MagnitudeBin[];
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
    swappedEvent = createQuakeEvent(event.mergedReport, event);
    swappedEvents.set(event, swappedEvent);
  }
  return swappedEvent;
}

/**
 * `events` are sorted newest first. With a single source, a merged event is tested and returned
 * with that agency's values. An unknown depth matches only the full depth range.
 */
export function getFilterResult(
  events: readonly QuakeEvent[],
  criteria: FilterCriteria,
  { timeRange: { fromUtc, toUtc }, region }: FilterBounds,
): FilterResult {
  const source = getSingleSource(criteria);
  const minMagnitude = criteria.magMin;
  const maxMagnitude = criteria.magMax ?? Infinity;
  const isAnyDepth = !hasDepthLimit(criteria);
  const minDepthKm = criteria.depthMinKm > MIN_FILTER_DEPTH_KM ? criteria.depthMinKm : -Infinity;
  const maxDepthKm = criteria.depthMaxKm < MAX_FILTER_DEPTH_KM ? criteria.depthMaxKm : Infinity;

  function isDepthInRange(depthKm: number | null): boolean {
    return depthKm !== null && depthKm >= minDepthKm && depthKm <= maxDepthKm;
  }

  // One pass fills both results, because reading the events is most of the cost.
  const matches: QuakeEvent[] = [];
  const bins = createMagnitudeBins();
  const candidateCount = countEventsAfter(events, fromUtc - MAX_PAIR_INTERVAL_MS - 1);
  for (let index = 0; index < candidateCount; index += 1) {
    const event = source === null ? events[index] : getEventForSource(events[index], source);
    if (event === null) {
      continue;
    }
    const { timeUtc, magnitude } = event;
    if (
      timeUtc >= fromUtc &&
      timeUtc <= toUtc &&
      (isAnyDepth || isDepthInRange(event.depthKm)) &&
      (region === null || isReportInRegion(event, region))
    ) {
      bins[getBinIndex(magnitude)].eventCount += 1;
      if (magnitude >= minMagnitude && magnitude <= maxMagnitude) {
        matches.push(event);
      }
    }
  }
  return { events: matches, bins };
}
