import type { Steps } from '@/scheduling/steps';

import { compareStrongestFirst, sliceEvents, type QuakeEvent } from '../quakeEvent';
import { buildEventIndex, findEvents } from '../search/eventIndex';
import { parseCoordinates } from '../search/parseCoordinates';
import { createPlaceLookup } from '../search/placeIndex';
import { STOP_WORDS } from '../search/searchAsTyped';
import { searchCatalog, type SearchSources } from '../search/searchCatalog';
import { normalizeSearchText } from '../search/searchText';

export interface PastQuery {
  year: number;
  /** The rest of the query, normalized. Empty when it names no place. */
  placeText: string;
}

interface PastMatches {
  /** Strongest first. */
  events: QuakeEvent[];
  correction: string | null;
}

/** Japanese writes "2011年", with no space around it. */
const YEAR_PATTERN = /(^|\D)((?:19|20)\d\d)(?!\d)年?/;

/** Null unless `query` has a year from 1900 to that of `nowUtc`. */
export function parsePastQuery(query: string, nowUtc: number): PastQuery | null {
  const normalizedQuery = normalizeSearchText(query);
  const year = Number(YEAR_PATTERN.exec(normalizedQuery)?.[2] ?? Infinity);
  if (year > new Date(nowUtc).getUTCFullYear() || parseCoordinates(query) !== null) {
    return null;
  }
  const words = normalizeSearchText(normalizedQuery.replace(YEAR_PATTERN, '$1 ')).split(' ');
  return { year, placeText: words.every(word => STOP_WORDS.has(word)) ? '' : words.join(' ') };
}

/** `events` are sorted newest first. A place is matched as in the search of recent events. */
export function* searchPastEvents(
  events: readonly QuakeEvent[],
  { year, placeText }: PastQuery,
  sources: Omit<SearchSources, 'eventIndex'>,
): Steps<PastMatches> {
  const yearEvents = sliceEvents(events, {
    fromUtc: Date.UTC(year, 0),
    toUtc: Date.UTC(year + 1, 0) - 1,
  });
  if (placeText === '') {
    return { events: yearEvents.sort(compareStrongestFirst), correction: null };
  }
  const eventIndex = yield* buildEventIndex(
    { filteredEvents: yearEvents, loadedEvents: [] },
    createPlaceLookup(sources.regionIndex),
  );
  yield;
  const results = searchCatalog({ ...sources, eventIndex }, placeText);
  // A great earthquake's name can be that of a region which its epicentre is outside.
  const namedEvents = findEvents(eventIndex, { normalizedText: placeText }).events;
  return {
    events: Array.from(new Set(results.events.concat(namedEvents))).sort(compareStrongestFirst),
    correction: results.correction,
  };
}
