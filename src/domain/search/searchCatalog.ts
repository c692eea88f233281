import { getCircleBox, isInsideBox } from '../boundingBox';
import { isNamedFromTowns } from '../event/placeText';
import { isInsideCircle, type Coordinates } from '../geodesy';
import { getBoxBlocks } from '../geography/cellMask';
import { MAX_NAMING_DISTANCE_KM, type Gazetteer } from '../geography/Gazetteer';
import { getRegionBlocks, isReportInRegion, type Region } from '../geography/region';
import type { Town } from '../geography/TownTable';
import { findEvents, type EventArea, type EventIndex, type EventMatches } from './eventIndex';
import { parseCoordinates } from './parseCoordinates';
import { getRegionActivity, type RegionActivity } from './regionActivity';
import { matchRegions, type RegionIndex, type RegionMatch } from './regionIndex';
import { searchAsTyped } from './searchAsTyped';
import type { TownIndex } from './TownIndex';

const MAX_REGION_COUNT = 5;
const MAX_TOWN_COUNT = 4;
const NEARBY_RADIUS_KM = 100;
/** "Alas" more likely begins "Alaska" than names the town of Alas. "Cali" is the city. */
const MIN_PROMINENT_POPULATION = 20_000;

export interface SearchSources {
  language: string;
  eventIndex: EventIndex;
  regionIndex: RegionIndex;
  /** Each is null when the towns failed to load. */
  townIndex: TownIndex | null;
  gazetteer: Gazetteer | null;
}

export type RegionResult = RegionActivity & RegionMatch;

export interface SearchResults extends EventMatches {
  correction: string | null;
  coordinates: Coordinates | 'outOfRange' | null;
  regions: readonly RegionResult[];
  towns: readonly Town[];
  /** The query names the first of `towns`, and no region. */
  isTownQuery: boolean;
}

export const EMPTY_RESULTS: SearchResults = {
  correction: null,
  coordinates: null,
  regions: [],
  towns: [],
  isTownQuery: false,
  events: [],
  hiddenEvents: [],
};

/** The regions that the query names: in full, or else as the start of one region's name. */
function findNamedRegions(
  { entries, entriesByTerm }: RegionIndex,
  normalizedQuery: string,
  namedTown: Town | null,
): Region[] {
  const exactEntries = entriesByTerm.get(normalizedQuery) ?? [];
  const ownLanguageEntries = exactEntries.filter(({ terms }) => terms.includes(normalizedQuery));
  const isTownProminent =
    namedTown?.kind === 'landmark' || (namedTown?.population ?? 0) >= MIN_PROMINENT_POPULATION;
  if (ownLanguageEntries.length > 0 || isTownProminent) {
    return ownLanguageEntries.map(entry => entry.region);
  }
  const prefixEntries = entries.filter(({ terms }) => terms[0].startsWith(normalizedQuery));
  const isUniquePrefix = exactEntries.length === 0 && prefixEntries.length === 1;
  return (isUniquePrefix ? prefixEntries : exactEntries).map(entry => entry.region);
}

function createRegionArea(regions: readonly Region[]): EventArea {
  return {
    blocks: regions.flatMap(getRegionBlocks),
    hasEvent: event => regions.some(region => isReportInRegion(event, region)),
  };
}

/** Has the events near `town`, and those farther away whose rows are named after it. */
function createTownArea({ gazetteer, language }: SearchSources, town: Town): EventArea {
  const nearbyCircle = { center: town, radiusKm: NEARBY_RADIUS_KM };
  const namingBox = getCircleBox({ center: town, radiusKm: MAX_NAMING_DISTANCE_KM });
  const isNamedAfterTown = gazetteer?.createNamingTest(town) ?? (() => false);
  return {
    blocks: getBoxBlocks(namingBox),
    hasEvent: event =>
      isInsideBox(event, namingBox) &&
      (isInsideCircle(event, nearbyCircle) ||
        (isNamedFromTowns(event, language) && isNamedAfterTown(event))),
  };
}

function matchQuery(sources: SearchSources, normalizedQuery: string): SearchResults | null {
  const { eventIndex, regionIndex, townIndex } = sources;
  const townMatches = townIndex?.matchTowns(normalizedQuery, MAX_TOWN_COUNT) ?? [];
  const namedTown = townMatches[0]?.isExact ? townMatches[0].town : null;
  const namedRegions = findNamedRegions(regionIndex, normalizedQuery, namedTown);
  const eventQuery =
    namedRegions.length > 0
      ? { area: createRegionArea(namedRegions) }
      : { normalizedText: normalizedQuery, area: namedTown && createTownArea(sources, namedTown) };

  const results = {
    ...EMPTY_RESULTS,
    regions: matchRegions(regionIndex, normalizedQuery, namedTown)
      // A search for Brazil does not list the United States for its town of Brazil.
      .filter(({ townName }) => !townName || namedRegions.length === 0)
      .slice(0, MAX_REGION_COUNT)
      .map(match => ({ ...match, ...getRegionActivity(match.region, eventIndex.getRegionEvents) })),
    towns: townMatches.map(match => match.town),
    isTownQuery: namedTown !== null && namedRegions.length === 0,
    ...findEvents(eventIndex, eventQuery),
  };
  return hasResults(results) ? results : null;
}

export function hasResults(results: SearchResults): boolean {
  const { coordinates, regions, towns, events, hiddenEvents } = results;
  return (
    coordinates !== null || [regions, towns, events, hiddenEvents].some(list => list.length > 0)
  );
}

/** Searches regions, towns and the loaded events for `query` as typed. */
export function searchCatalog(sources: SearchSources, query: string): SearchResults {
  const { eventIndex, regionIndex, townIndex } = sources;
  const coordinates = parseCoordinates(query);
  if (coordinates === 'outOfRange') {
    return { ...EMPTY_RESULTS, coordinates };
  }
  if (coordinates) {
    const circle = { center: coordinates, radiusKm: NEARBY_RADIUS_KM };
    const area: EventArea = {
      blocks: getBoxBlocks(getCircleBox(circle)),
      hasEvent: event => isInsideCircle(event, circle),
    };
    return { ...EMPTY_RESULTS, ...findEvents(eventIndex, { area }), coordinates };
  }
  const { matches, correction } = searchAsTyped(query, {
    townIndex,
    vocabulary: regionIndex.vocabulary.concat(eventIndex.vocabulary),
    findMatches: normalizedQuery => matchQuery(sources, normalizedQuery),
  });
  return { ...(matches ?? EMPTY_RESULTS), correction };
}
