import { MAX_PAIR_INTERVAL_MS } from '../catalog/pairCost';
import { countEventsAfter, hasSameEvents, type QuakeEvent } from '../quakeEvent';
import { getDayIndex, getDayRange } from '../utcDay';
import type { FilterCriteria } from './filter';
import { getFilterResult, type FilterBounds, type FilterResult } from './filterEvents';
import { createMagnitudeBins } from './magnitudeHistogram';

/** The filter result of one UTC day, with the inputs that determine it. */
export interface DayResult extends FilterResult {
  candidates: readonly QuakeEvent[];
  criteria: FilterCriteria;
  /** The start of the period, or the earliest time that a report of `candidates` can have. */
  fromUtc: number;
}

/** `events` and each day are newest first. */
function splitByDay(events: readonly QuakeEvent[]): QuakeEvent[][] {
  const days: QuakeEvent[][] = [];
  let startIndex = 0;
  while (startIndex < events.length) {
    const { fromUtc } = getDayRange(getDayIndex(events[startIndex].timeUtc));
    const endIndex = countEventsAfter(events, fromUtc - 1);
    days.push(events.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return days;
}

/** Removes the end of `events`, sorted newest first, in which every report is before `fromUtc`. */
function dropEventsBefore(events: readonly QuakeEvent[], fromUtc: number): QuakeEvent[] {
  return events.slice(0, countEventsAfter(events, fromUtc - MAX_PAIR_INTERVAL_MS - 1));
}

/**
 * Filters `events`, sorted newest first, and reuses each of `previousDays` whose inputs are
 * unchanged. A refresh changes few days, and filtering the month again would double its cost.
 */
export function filterByDay(
  events: readonly QuakeEvent[],
  criteria: FilterCriteria,
  bounds: FilterBounds,
  previousDays: readonly DayResult[],
): DayResult[] {
  return splitByDay(dropEventsBefore(events, bounds.timeRange.fromUtc)).map(candidates => {
    const earliestUtc = candidates[candidates.length - 1].timeUtc - MAX_PAIR_INTERVAL_MS;
    const fromUtc = Math.max(bounds.timeRange.fromUtc, earliestUtc);
    const previousDay = previousDays.find(
      day =>
        day.fromUtc === fromUtc &&
        day.criteria === criteria &&
        hasSameEvents(day.candidates, candidates),
    );
    return (
      previousDay ?? {
        candidates,
        criteria,
        fromUtc,
        ...getFilterResult(candidates, criteria, bounds),
      }
    );
  });
}

export function combineDayResults(days: readonly DayResult[]): FilterResult {
  const bins = createMagnitudeBins();
  for (const day of days) {
    for (let binIndex = 0; binIndex < bins.length; binIndex += 1) {
      bins[binIndex].eventCount += day.bins[binIndex].eventCount;
    }
  }
  // `concat` copies whole arrays, where `flatMap` appends one element at a time.
  return { events: ([] as QuakeEvent[]).concat(...days.map(day => day.events)), bins };
}
