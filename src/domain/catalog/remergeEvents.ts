import {
  countEventsAfter,
  findEventById,
  hasSameEvents,
  type QuakeEvent,
  type Report,
} from '../quakeEvent';
import type { TimeRange } from '../time';
import { mergeReports } from './mergeReports';
import { MAX_PAIR_INTERVAL_MS } from './pairCost';
import { isSameReport } from './reportFields';

/**
 * An event's second report is at most one pair interval from the event's time. Events further
 * apart than three intervals therefore have no two reports that could pair.
 */
const INDEPENDENT_GAP_MS = 3 * MAX_PAIR_INTERVAL_MS;

/** The event that has `report`, among those near its time. `events` are sorted newest first. */
export function findEventOfReport(
  events: readonly QuakeEvent[],
  { id, timeUtc }: Pick<Report, 'id' | 'timeUtc'>,
): QuakeEvent | undefined {
  const candidates = events.slice(
    countEventsAfter(events, timeUtc + MAX_PAIR_INTERVAL_MS),
    countEventsAfter(events, timeUtc - MAX_PAIR_INTERVAL_MS - 1),
  );
  return findEventById(candidates, id);
}

/** The report that `report` is merged with in `events`, which are sorted newest first. */
export function findPartner(events: readonly QuakeEvent[], report: Report): Report | null {
  const event = findEventOfReport(events, report);
  if (!event) {
    return null;
  }
  return event.source === report.source ? event.mergedReport : event;
}

/**
 * Brings `events` up to date after reports changed within `changedRange`, with the same result as
 * merging every report again. Unchanged events keep their identity, and so does `events` when none
 * changed.
 */
export function remergeEvents(
  events: readonly QuakeEvent[],
  changedRange: TimeRange,
  getReports: (range: TimeRange) => Report[],
): readonly QuakeEvent[] {
  let { fromUtc, toUtc } = changedRange;
  let startIndex = countEventsAfter(events, toUtc);
  while (startIndex > 0 && events[startIndex - 1].timeUtc - toUtc <= INDEPENDENT_GAP_MS) {
    startIndex -= 1;
    toUtc = events[startIndex].timeUtc;
  }
  let endIndex = countEventsAfter(events, fromUtc);
  while (endIndex < events.length && fromUtc - events[endIndex].timeUtc <= INDEPENDENT_GAP_MS) {
    fromUtc = events[endIndex].timeUtc;
    endIndex += 1;
  }

  const previousEvents = events.slice(startIndex, endIndex);
  const reports = getReports({
    fromUtc: fromUtc - MAX_PAIR_INTERVAL_MS,
    toUtc: toUtc + MAX_PAIR_INTERVAL_MS,
  });
  const nextEvents = reuseUnchangedEvents(mergeReports(reports), previousEvents);
  return hasSameEvents(nextEvents, previousEvents)
    ? events
    : events.slice(0, startIndex).concat(nextEvents, events.slice(endIndex));
}

function reuseUnchangedEvents(events: QuakeEvent[], previousEvents: QuakeEvent[]): QuakeEvent[] {
  const previousEventsById = new Map(previousEvents.map(event => [event.id, event]));
  return events.map(event => {
    const previous = previousEventsById.get(event.id);
    const isUnchanged =
      previous?.mergedReport === event.mergedReport && isSameReport(previous, event);
    return isUnchanged ? previous : event;
  });
}
