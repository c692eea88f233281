import type { Steps } from '@/scheduling/steps';

import { isInsideBox } from '../boundingBox';
import type { Region } from '../mapFeatures';
import type { QuakeEvent } from '../quakeEvent';
import { getNamedRegion, type IndexedPlace, type PlaceLookup } from './placeIndex';
import { correctSpelling, createTextMatcher, createVocabulary } from './queryMatching';
import { matchRegions, type RegionIndex, type RegionMatch } from './regionIndex';
import { normalizeSearchText } from './searchText';

const MAX_REGION_MATCH_COUNT = 5;

/** Dropped from a query that has other words: "earthquakes in Japan". */
const STOP_WORDS = new Set(['earthquake', 'earthquakes', 'quake', 'quakes', 'in', 'near', 'the']);

interface IndexedEvent {
  event: QuakeEvent;
  place: IndexedPlace;
  /** The other agency's name for the place; `place` when there is none. */
  mergedPlace: IndexedPlace;
  namedRegion: Region | undefined;
}

interface SearchIndex {
  regionIndex: RegionIndex;
  entries: readonly IndexedEvent[];
  /** Distinct places. Text is matched against these, which are far fewer than the events. */
  places: readonly IndexedPlace[];
  /** Every searchable word, for spelling correction. */
  vocabulary: readonly string[];
}

interface SearchResults {
  /** The words that were searched for, when spelling correction changed any. */
  correction: string | null;
  regionMatches: RegionMatch[];
  /** In the order of the index. */
  events: QuakeEvent[];
}

export function* buildSearchIndex(
  events: readonly QuakeEvent[],
  regionIndex: RegionIndex,
  getPlace: PlaceLookup,
): Steps<SearchIndex> {
  const entries: IndexedEvent[] = [];
  const distinctPlaces = new Set<IndexedPlace>();
  for (const event of events) {
    const place = getPlace(event.place);
    const mergedPlace = event.mergedReport ? getPlace(event.mergedReport.place) : place;
    entries.push({ event, place, mergedPlace, namedRegion: getNamedRegion(place, event) });
    distinctPlaces.add(place).add(mergedPlace);
    yield;
  }
  const places = Array.from(distinctPlaces);
  const vocabulary = createVocabulary(
    regionIndex.vocabulary.concat(places.map(place => place.name)),
  );
  return { regionIndex, entries, places, vocabulary };
}

function removeStopWords(normalizedQuery: string): string {
  const words = normalizedQuery.split(' ').filter(word => !STOP_WORDS.has(word));
  return words.length > 0 ? words.join(' ') : normalizedQuery;
}

/**
 * A box takes in parts of its neighbours, so the agency's naming decides where it can: an event
 * in "Baja California, Mexico" is not in California.
 */
function isEventInRegion({ event, namedRegion }: IndexedEvent, region: Region): boolean {
  if (namedRegion === region || namedRegion?.countryName === region.name) {
    return true;
  }
  const isUndecided =
    namedRegion === undefined ||
    namedRegion.kind === 'zone' ||
    region.kind === 'zone' ||
    namedRegion.name === region.countryName;
  return isUndecided && isInsideBox(event, region.bbox);
}

/** A query that is a region's name matches that region's events; any other matches place text. */
function matchEvents(index: SearchIndex, normalizedQuery: string): IndexedEvent[] {
  const regions = index.regionIndex.entriesByTerm.get(normalizedQuery)?.map(({ region }) => region);
  if (regions) {
    return index.entries.filter(
      entry =>
        entry.place.locality === normalizedQuery ||
        regions.some(region => isEventInRegion(entry, region)),
    );
  }
  const isMatch = createTextMatcher(normalizedQuery);
  const places = new Set(index.places.filter(place => isMatch(place.text)));
  return index.entries.filter(entry => places.has(entry.place) || places.has(entry.mergedPlace));
}

/** Searches for `query` as typed. */
export function searchCatalog(index: SearchIndex, query: string): SearchResults {
  const normalizedQuery = removeStopWords(normalizeSearchText(query));
  if (normalizedQuery === '') {
    return { correction: null, regionMatches: [], events: [] };
  }
  const correctedQuery = correctSpelling(normalizedQuery, index.vocabulary);
  return {
    correction: correctedQuery === normalizedQuery ? null : correctedQuery,
    regionMatches: matchRegions(index.regionIndex, correctedQuery).slice(0, MAX_REGION_MATCH_COUNT),
    events: matchEvents(index, correctedQuery).map(entry => entry.event),
  };
}
