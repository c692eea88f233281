import { getSingleSource, type FilterCriteria } from '../filters/filter';
import { getEventForSource } from '../filters/filterEvents';
import { compareStrongestFirst, findEventById, type QuakeEvent } from '../quakeEvent';

export interface EventMatch {
  event: QuakeEvent;
  /** The list that contains `event`. */
  loadedEvents: readonly QuakeEvent[];
}

/** Tries each of `reportIds` in order, against each of `eventLists` in order. */
export function findEventInLists(
  eventLists: readonly (readonly QuakeEvent[] | null | undefined)[],
  reportIds: readonly string[],
): EventMatch | null {
  for (const reportId of reportIds) {
    for (const loadedEvents of eventLists) {
      const event = loadedEvents && findEventById(loadedEvents, reportId);
      if (event) {
        return { event, loadedEvents };
      }
    }
  }
  return null;
}

/** The events that have a report with one of `reportIds`, strongest first. */
export function findEventsByIds(
  events: readonly QuakeEvent[],
  reportIds: readonly string[],
): QuakeEvent[] {
  const idSet = new Set<string | null>(reportIds);
  return events
    .filter(event => idSet.has(event.id) || idSet.has(event.mergedWith))
    .sort(compareStrongestFirst);
}

/** `event` as the List and the globe show it: with one source chosen, that agency's values. */
export function getDisplayedEvent(event: QuakeEvent, criteria: FilterCriteria): QuakeEvent {
  const source = getSingleSource(criteria);
  return (source && getEventForSource(event, source)) ?? event;
}
