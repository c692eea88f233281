import { selectApart } from '../math';
import { compareStrongestFirst, findStrongestEvent, type QuakeEvent } from '../quakeEvent';
import { getDurationMs, type TimeRange } from '../time';

const MIN_LARGE_MAGNITUDE = 5;
const MAX_LARGE_EVENT_COUNT = 16;

const MAX_PIN_COUNT = 4;
/** A pin's width as a fraction of the narrowest scrubber. */
const MIN_PIN_SEPARATION_RATIO = 0.16;

/**
 * The strongest few events of M5.0 or more, strongest first. When there is none of that size, the
 * single strongest event.
 */
export function findLargeEvents(events: readonly QuakeEvent[]): QuakeEvent[] {
  const largeEvents = events
    .filter(event => event.magnitude >= MIN_LARGE_MAGNITUDE)
    .sort(compareStrongestFirst)
    .slice(0, MAX_LARGE_EVENT_COUNT);
  if (largeEvents.length > 0) {
    return largeEvents;
  }
  const strongestEvent = findStrongestEvent(events);
  return strongestEvent ? [strongestEvent] : [];
}

/** The strongest of `largeEvents` whose pins do not overlap on `range`, oldest first. */
export function selectPinnedEvents(
  largeEvents: readonly QuakeEvent[],
  range: TimeRange,
): QuakeEvent[] {
  const minSeparationMs = getDurationMs(range) * MIN_PIN_SEPARATION_RATIO;
  return selectApart(
    largeEvents,
    (event, pinned) => Math.abs(pinned.timeUtc - event.timeUtc) >= minSeparationMs,
  )
    .slice(0, MAX_PIN_COUNT)
    .sort((first, second) => first.timeUtc - second.timeUtc);
}

/**
 * Index of the strongest event that occurred within `captionDurationMs` up to `playheadUtc`, or -1.
 * `eventTimesUtc` has the strongest event's time first.
 */
export function findCaptionIndex(
  eventTimesUtc: readonly number[],
  playheadUtc: number,
  captionDurationMs: number,
): number {
  'worklet';
  return eventTimesUtc.findIndex(
    timeUtc => timeUtc <= playheadUtc && playheadUtc - timeUtc < captionDurationMs,
  );
}

/** Leaves out each of `largeEvents` that occurs while a stronger one's caption shows. */
export function selectCaptionedEvents(
  largeEvents: readonly QuakeEvent[],
  captionDurationMs: number,
): QuakeEvent[] {
  const timesUtc = largeEvents.map(event => event.timeUtc);
  return largeEvents.filter(
    (event, index) => findCaptionIndex(timesUtc, event.timeUtc, captionDurationMs) === index,
  );
}
