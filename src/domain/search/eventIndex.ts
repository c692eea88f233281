import { forEachInSteps, type Steps } from '@/scheduling/steps';

import { BLOCK_COUNT, getBlockIndex } from '../geography/cellMask';
import type { QuakeEvent } from '../quakeEvent';
import type { IndexedPlace, PlaceLookup } from './placeIndex';
import { createTextMatcher, createVocabulary } from './queryMatching';
import { createRegionEventLookup, type RegionEventLookup } from './regionActivity';

/** The indices reject most events without reading them, which is most of a search's cost. */
interface IndexedEvent {
  event: QuakeEvent;
  blockIndex: number;
  placeIndex: number;
  /** Of the other agency's name for the place; `placeIndex` when there is none. */
  mergedPlaceIndex: number;
}

export interface EventArea {
  /** The grid blocks outside which `hasEvent` is always false. */
  blocks: readonly number[];
  hasEvent: (event: QuakeEvent) => boolean;
}

/** An event matches by either field. */
export interface EventQuery {
  normalizedText?: string;
  area?: EventArea | null;
}

export interface EventMatches {
  /** Within the active filter, so a region's are those that its `eventCount` counts. */
  events: readonly QuakeEvent[];
  hiddenEvents: readonly QuakeEvent[];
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
  const places: IndexedPlace[] = [];
  const indicesByPlace = new Map<IndexedPlace, number>();

  function indexPlace(placeText: string | null): number {
    const place = getPlace(placeText);
    const placeIndex = indicesByPlace.get(place) ?? places.push(place) - 1;
    indicesByPlace.set(place, placeIndex);
    return placeIndex;
  }

  function indexEvent(event: QuakeEvent): IndexedEvent {
    const placeIndex = indexPlace(event.place);
    const mergedPlaceIndex = event.mergedReport ? indexPlace(event.mergedReport.place) : placeIndex;
    return { event, blockIndex: getBlockIndex(event), placeIndex, mergedPlaceIndex };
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
  const vocabulary = createVocabulary(places.map(place => place.name));
  return { filteredEntries, hiddenEntries, getRegionEvents, places, vocabulary };
}

export function findEvents(index: EventIndex, { normalizedText, area }: EventQuery): EventMatches {
  const hasText = normalizedText ? createTextMatcher(normalizedText) : () => false;
  const placeFlags = index.places.map(place => hasText(place.text));
  if (!area && !placeFlags.includes(true)) {
    return { events: [], hiddenEvents: [] };
  }
  const blockFlags = new Uint8Array(BLOCK_COUNT);
  area?.blocks.forEach(blockIndex => {
    blockFlags[blockIndex] = 1;
  });
  const isMatch = (entry: IndexedEvent): boolean | undefined =>
    placeFlags[entry.placeIndex] ||
    placeFlags[entry.mergedPlaceIndex] ||
    (blockFlags[entry.blockIndex] === 1 && area?.hasEvent(entry.event));
  return {
    events: index.filteredEntries.filter(isMatch).map(entry => entry.event),
    hiddenEvents: index.hiddenEntries.filter(isMatch).map(entry => entry.event),
  };
}
