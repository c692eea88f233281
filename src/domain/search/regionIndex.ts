import { getLongitudeSpan } from '../boundingBox';
import type { Region } from '../mapFeatures';
import {
  correctSpelling,
  createTextMatcher,
  createVocabulary,
  joinSearchTerms,
} from './queryMatching';
import { normalizeSearchText } from './searchText';

export interface IndexedRegion {
  region: Region;
  /** The normalized name, then the aliases. */
  terms: readonly string[];
  /** `terms`, and those of a province's country. */
  text: string;
  /** Parallel to `region.cityNames`. */
  cityTerms: readonly string[];
}

export interface RegionIndex {
  entries: readonly IndexedRegion[];
  /** A term can name several regions: "georgia". */
  entriesByTerm: ReadonlyMap<string, readonly IndexedRegion[]>;
  /** Every searchable word, for spelling correction. */
  vocabulary: readonly string[];
}

export interface RegionMatch {
  region: Region;
  /** The city that matched, when the region's own names did not. */
  cityName: string | null;
}

const MIN_CITY_QUERY_LENGTH = 3;

function getTerms({ name, aliases }: Region): string[] {
  return [name, ...aliases].map(normalizeSearchText);
}

export function createRegionIndex(regions: readonly Region[]): RegionIndex {
  const termsByRegion = regions.map(getTerms);
  const termsByName = new Map(regions.map((region, index) => [region.name, termsByRegion[index]]));
  const entries = regions.map((region, index) => {
    const terms = termsByRegion[index];
    const countryTerms = termsByName.get(region.countryName ?? '') ?? [];
    return {
      region,
      terms,
      text: joinSearchTerms(terms.concat(countryTerms)),
      cityTerms: region.cityNames.map(normalizeSearchText),
    };
  });

  const entriesByTerm = new Map<string, IndexedRegion[]>();
  for (const entry of entries) {
    for (const term of entry.terms) {
      entriesByTerm.set(term, (entriesByTerm.get(term) ?? []).concat(entry));
    }
  }

  const vocabulary = createVocabulary(
    termsByRegion.flat().concat(entries.flatMap(entry => entry.cityTerms)),
  );
  return { entries, entriesByTerm, vocabulary };
}

/** Lower is better. A match on a province's country alone comes last. */
function getMatchRank({ terms }: IndexedRegion, normalizedQuery: string): number {
  const conditions = [
    terms.includes(normalizedQuery),
    terms[0].startsWith(normalizedQuery),
    terms.some(term => term.startsWith(normalizedQuery)),
    terms.some(term => term.includes(normalizedQuery)),
    true,
  ];
  return conditions.indexOf(true);
}

/** Regions with a city that starts with `normalizedQuery`, smallest region first. */
function matchCities(entries: readonly IndexedRegion[], normalizedQuery: string): RegionMatch[] {
  if (normalizedQuery.length < MIN_CITY_QUERY_LENGTH) {
    return [];
  }
  return entries
    .flatMap(({ region, cityTerms }) => {
      const cityIndex = cityTerms.findIndex(term => term.startsWith(normalizedQuery));
      return cityIndex < 0 ? [] : { region, cityName: region.cityNames[cityIndex] };
    })
    .sort(
      (first, second) => getLongitudeSpan(first.region.bbox) - getLongitudeSpan(second.region.bbox),
    );
}

/** Regions that match by name, best first, then those that match by a city. */
export function matchRegions({ entries }: RegionIndex, normalizedQuery: string): RegionMatch[] {
  const isMatch = createTextMatcher(normalizedQuery);
  const nameMatches = entries
    .filter(entry => isMatch(entry.text))
    .map(entry => ({ region: entry.region, rank: getMatchRank(entry, normalizedQuery) }))
    .sort((first, second) => first.rank - second.rank)
    .map(({ region }) => ({ region, cityName: null }));
  const otherEntries = entries.filter(entry => !isMatch(entry.text));
  return [...nameMatches, ...matchCities(otherEntries, normalizedQuery)];
}

/** `matchRegions` for text as typed. An empty `query` matches every region. */
export function searchRegions(index: RegionIndex, query: string): RegionMatch[] {
  return matchRegions(index, correctSpelling(normalizeSearchText(query), index.vocabulary));
}
