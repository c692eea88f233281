import { forEachInSteps, type Steps } from '@/scheduling/steps';

import type { QuakeEvent } from '../quakeEvent';
import type { IndexedPlace, PlaceLookup } from './placeIndex';
import { createVocabulary } from './queryMatching';
import { createRegionEventLookup, type RegionEventLookup } from './regionActivity';

export interface IndexedEvent {
  event: QuakeEvent;
  place: IndexedPlace;
  /** The other agency's name for the place; `place` when there is none. */
  mergedPlace: IndexedPlace;
}

export interface SearchedEvents {
  /** The events that match the active filter, apart from its region. */
  filteredEvents: readonly QuakeEvent[];
  loadedEvents: readonly QuakeEvent[];
}

export interface EventIndex {
  filteredEntries: readonly IndexedEvent[];
  /** The loaded events that the filter hides. */
  hiddenEntries: readonly IndexedEvent[];
  /** Of the filtered events. */
  getRegionEvents: RegionEventLookup;
  /** Distinct places. Text is matched against these, which are far fewer than the events. */
  places: readonly IndexedPlace[];
  /** The words of `places`, for spelling correction. */
  vocabulary: readonly string[];
}

export function* buildEventIndex(
  { filteredEvents, loadedEvents }: SearchedEvents,
  getPlace: PlaceLookup,
): Steps<EventIndex> {
  const filteredEntries: IndexedEvent[] = [];
  const hiddenEntries: IndexedEvent[] = [];
  const filteredIds = new Set<string | null>();
  const distinctPlaces = new Set<IndexedPlace>();

  function indexEvent(event: QuakeEvent): IndexedEvent {
    const place = getPlace(event.place);
    const mergedPlace = event.mergedReport ? getPlace(event.mergedReport.place) : place;
    distinctPlaces.add(place).add(mergedPlace);
    return { event, place, mergedPlace };
  }

  yield* forEachInSteps(filteredEvents, event => {
    filteredEntries.push(indexEvent(event));
    filteredIds.add(event.id);
  });
  yield* forEachInSteps(loadedEvents, event => {
    // A filter for one agency gives a merged event that agency's id.
    if (!filteredIds.has(event.id) && !filteredIds.has(event.mergedWith)) {
      hiddenEntries.push(indexEvent(event));
    }
  });
  const getRegionEvents = yield* createRegionEventLookup(filteredEvents);
  yield;
  const places = Array.from(distinctPlaces);
  const vocabulary = createVocabulary(places.map(place => place.name));
  return { filteredEntries, hiddenEntries, getRegionEvents, places, vocabulary };
}
