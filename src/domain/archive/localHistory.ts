import { forEachInSteps, type Steps } from '@/scheduling/steps';

import { isInsideCircle, type Circle } from '../geodesy';
import { compareNewestFirst, compareStrongestFirst, type QuakeEvent } from '../quakeEvent';
import { getElapsedMs, YEAR_MS } from '../time';

export const LISTED_EVENT_COUNT = 3;

export type HistoryRank =
  | { kind: 'largest' | 'jointLargest' }
  | { kind: 'largestSince'; previousEvent: QuakeEvent }
  | { kind: 'exceeded'; largerCount: number };

interface HistoryComparison {
  rank: HistoryRank;
  /** The strongest of the other events, and the one that `rank` names. Strongest first. */
  listedEvents: QuakeEvent[];
}

/** The earthquakes inside `circle`, strongest first; equal magnitudes keep their order. */
export function* findLocalHistory(
  events: readonly QuakeEvent[],
  circle: Circle,
): Steps<QuakeEvent[]> {
  const localEvents: QuakeEvent[] = [];
  yield* forEachInSteps(events, event => {
    if (event.kind === 'earthquake' && isInsideCircle(event, circle)) {
      localEvents.push(event);
    }
  });
  return localEvents.sort(compareStrongestFirst);
}

function getRank(event: QuakeEvent, otherEvents: readonly QuakeEvent[]): HistoryRank {
  const equalOrLarger = otherEvents.filter(other => other.magnitude >= event.magnitude);
  const latestEvent = equalOrLarger.sort(compareNewestFirst).at(0);
  if (!latestEvent) {
    return { kind: 'largest' };
  }
  if (event.timeUtc - latestEvent.timeUtc > YEAR_MS) {
    return { kind: 'largestSince', previousEvent: latestEvent };
  }
  const largerCount = equalOrLarger.filter(other => other.magnitude > event.magnitude).length;
  return largerCount > 0 ? { kind: 'exceeded', largerCount } : { kind: 'jointLargest' };
}

/** `localEvents` are sorted strongest first, and can include `event`. */
export function compareWithHistory(
  event: QuakeEvent,
  localEvents: readonly QuakeEvent[],
): HistoryComparison {
  const otherEvents = localEvents.filter(other => other.id !== event.id);
  const rank = getRank(event, otherEvents);
  // Weaker events of the same year are mostly its own sequence, which the sheet already shows.
  const listedEvents = otherEvents
    .filter(
      other =>
        other.magnitude >= event.magnitude || getElapsedMs(other.timeUtc, event.timeUtc) > YEAR_MS,
    )
    .slice(0, LISTED_EVENT_COUNT);
  if (rank.kind === 'largestSince' && !listedEvents.includes(rank.previousEvent)) {
    listedEvents[LISTED_EVENT_COUNT - 1] = rank.previousEvent;
  }
  return { rank, listedEvents };
}
