import { findPartitionIndex } from '../math';
import type { QuakeEvent } from '../quakeEvent';
import { getTimeAtFraction, type TimeRange } from '../time';
import { findLargeEvents, selectPinnedEvents } from './largeEvents';

/** Above this many events, only those of `REDUCED_MIN_MAGNITUDE` or more are drawn. */
export const MAX_UNREDUCED_EVENT_COUNT = 5000;
export const REDUCED_MIN_MAGNITUDE = 4;

const BUCKET_COUNT = 56;

/** Adds exactly to an epoch time, which has 12 bits left for a fraction. */
const TIE_STEP_MS = 2 ** -10;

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
  /** The large events that have a pin, oldest first. */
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

/** The middle of the bucket with the most events. */
export function findBusiestTimeUtc({ range, bucketCounts }: Timeline): number {
  const bucketIndex = bucketCounts.indexOf(Math.max(...bucketCounts));
  return getTimeAtFraction(range, (bucketIndex + 0.5) / BUCKET_COUNT);
}

/** Counts the events at or before `timeUtc`. `events` is oldest first. */
export function countEventsUntil(events: readonly QuakeEvent[], timeUtc: number): number {
  return findPartitionIndex(events.length, index => events[index].timeUtc <= timeUtc);
}

/**
 * Where a step to `event` leaves the playhead. Event times are whole milliseconds, and events with
 * the same time are a fraction of one apart, so that each has a step of its own.
 */
export function getStepTimeUtc({ events }: Timeline, event: QuakeEvent): number {
  const firstIndex = countEventsUntil(events, event.timeUtc - 1);
  return event.timeUtc + (events.indexOf(event, firstIndex) - firstIndex) * TIE_STEP_MS;
}

/** The index of the first event whose step is at or after `playheadUtc`. */
function findStepIndex(timeline: Timeline, playheadUtc: number): number {
  const { events } = timeline;
  return findPartitionIndex(
    events.length,
    index => getStepTimeUtc(timeline, events[index]) < playheadUtc,
  );
}

/** The event on which a step has left the playhead, if any. */
export function findEventAtTime(timeline: Timeline, playheadUtc: number): QuakeEvent | null {
  const event = timeline.events.at(findStepIndex(timeline, playheadUtc));
  return event && getStepTimeUtc(timeline, event) === playheadUtc ? event : null;
}

export function findNextEvent(timeline: Timeline, playheadUtc: number): QuakeEvent | null {
  const offset = findEventAtTime(timeline, playheadUtc) ? 1 : 0;
  return timeline.events[findStepIndex(timeline, playheadUtc) + offset] ?? null;
}

export function findPreviousEvent(timeline: Timeline, playheadUtc: number): QuakeEvent | null {
  return timeline.events[findStepIndex(timeline, playheadUtc) - 1] ?? null;
}
