import type { QuakeEvent } from '../quakeEvent';
import { getTimeAtFraction, type TimeRange } from '../time';

import { findLargeEvents, selectPinnedEvents } from './largeEvents';

/** Above this many events, only those of `REDUCED_MIN_MAGNITUDE` or more are drawn. */
export const MAX_UNREDUCED_EVENT_COUNT = 5000;
export const REDUCED_MIN_MAGNITUDE = 4;

const BUCKET_COUNT = 56;

export interface Timeline {
  range: TimeRange;
  /** The events that are drawn, oldest first. */
  events: readonly QuakeEvent[];
  /** Events in `range` that `MAX_UNREDUCED_EVENT_COUNT` excludes. */
  hiddenEventCount: number;
  /** Drawn events in each of the equal intervals of `range`. */
  bucketCounts: readonly number[];
  /** Events that get a caption and a haptic, strongest first. */
  largeEvents: readonly QuakeEvent[];
  /** The large events that have room for a pin, oldest first. */
  pinnedEvents: readonly QuakeEvent[];
}

function countEventsByBucket(events: readonly QuakeEvent[], range: TimeRange): number[] {
  const getBucketStartUtc = (index: number): number =>
    getTimeAtFraction(range, index / BUCKET_COUNT);
  return Array.from(
    { length: BUCKET_COUNT },
    (_, index) =>
      countEventsUntil(events, getBucketStartUtc(index + 1)) -
      countEventsUntil(events, getBucketStartUtc(index)),
  );
}

/** `candidates` may be in any order. The start of `range` is exclusive, so it shows no event. */
export function buildTimeline(candidates: readonly QuakeEvent[], range: TimeRange): Timeline {
  const { fromUtc, toUtc } = range;
  const eventsInRange = candidates.filter(
    event => event.timeUtc > fromUtc && event.timeUtc <= toUtc,
  );
  const events =
    eventsInRange.length > MAX_UNREDUCED_EVENT_COUNT
      ? eventsInRange.filter(event => event.magnitude >= REDUCED_MIN_MAGNITUDE)
      : eventsInRange;
  events.sort((first, second) => first.timeUtc - second.timeUtc);
  const largeEvents = findLargeEvents(events);
  return {
    range,
    events,
    hiddenEventCount: eventsInRange.length - events.length,
    bucketCounts: countEventsByBucket(events, range),
    largeEvents,
    pinnedEvents: selectPinnedEvents(largeEvents, range),
  };
}

/** Counts the events at or before `timeUtc` by binary search. `events` is oldest first. */
export function countEventsUntil(events: readonly QuakeEvent[], timeUtc: number): number {
  let low = 0;
  let high = events.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (events[middle].timeUtc <= timeUtc) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** The first event after `playheadUtc`. */
export function findNextEvent({ events }: Timeline, playheadUtc: number): QuakeEvent | null {
  return events[countEventsUntil(events, playheadUtc)] ?? null;
}

/** The last event before `playheadUtc`. Event times are whole milliseconds. */
export function findPreviousEvent({ events }: Timeline, playheadUtc: number): QuakeEvent | null {
  return events[countEventsUntil(events, Math.ceil(playheadUtc) - 1) - 1] ?? null;
}

/** The event on which a step has left the playhead, if any. */
export function findEventAtTime({ events }: Timeline, playheadUtc: number): QuakeEvent | null {
  const latestEvent = events[countEventsUntil(events, playheadUtc) - 1];
  return latestEvent?.timeUtc === playheadUtc ? latestEvent : null;
}
