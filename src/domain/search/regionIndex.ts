import { getLongitudeSpan, isInsideBox } from '../boundingBox';
import type { Region } from '../geography/region';
import type { Town } from '../geography/TownTable';
import { createTextMatcher, createVocabulary, joinSearchTerms } from './queryMatching';
import { searchAsTyped, type SearchOutcome } from './searchAsTyped';
import type { TownIndex } from './TownIndex';

export interface IndexedRegion {
  region: Region;
  /** The normalized name in the index's language, then the English name and the aliases. */
  terms: readonly string[];
  /** `terms`, and those of a province's country. */
  text: string;
}

export interface RegionIndex {
  /** In the alphabetical order of the index's language. */
  entries: readonly IndexedRegion[];
  /** By every term of every language. A term can name several regions: "georgia". */
  entriesByTerm: ReadonlyMap<string, readonly IndexedRegion[]>;
  /** The words of the entries' terms, for spelling correction. */
  vocabulary: readonly string[];
}

export interface RegionMatch {
  region: Region;
  /** The town that matched, when the region's own names did not. */
  townName?: string;
}

/** A wider zone's box holds towns that are outside the zone itself. */
const MAX_LOCAL_ZONE_SPAN_DEGREES = 6;

function getTerms({ searchTerms }: Region, language: string): string[] {
  return Array.from(new Set((searchTerms[language] ?? []).concat(searchTerms.en)));
}

export function createRegionIndex(regions: readonly Region[], language: string): RegionIndex {
  const termsByCountryCode = new Map(
    regions
      .filter(region => region.kind === 'country')
      .map(country => [country.countryCode, getTerms(country, language)]),
  );
  const entries = regions
    .map(region => {
      const terms = getTerms(region, language);
      const countryTerms = termsByCountryCode.get(region.countryCode) ?? [];
      return { region, terms, text: joinSearchTerms(terms.concat(countryTerms)) };
    })
    .sort((first, second) => (first.terms[0] < second.terms[0] ? -1 : 1));

  const entriesByTerm = new Map<string, IndexedRegion[]>();
  for (const entry of entries) {
    for (const term of new Set(Object.values(entry.region.searchTerms).flat())) {
      entriesByTerm.set(term, (entriesByTerm.get(term) ?? []).concat(entry));
    }
  }
  const vocabulary = createVocabulary(entries.flatMap(entry => entry.terms));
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

function isTownInRegion(town: Town, { id, kind, countryCode, bbox }: Region): boolean {
  switch (kind) {
    case 'country':
      return countryCode === town.countryCode;
    case 'province':
      return id === `province:${town.provinceCode}`;
    case 'zone':
      return getLongitudeSpan(bbox) <= MAX_LOCAL_ZONE_SPAN_DEGREES && isInsideBox(town, bbox);
  }
}

/** Smallest region first. */
function matchByTown({ entries }: RegionIndex, town: Town): RegionMatch[] {
  return entries
    .map(entry => entry.region)
    .filter(region => isTownInRegion(town, region))
    .sort((first, second) => getLongitudeSpan(first.bbox) - getLongitudeSpan(second.bbox))
    .map(region => ({ region, townName: town.name }));
}

/**
 * Regions that match by name, best first. Then those with that exact name in another language,
 * and those that hold `town`.
 */
export function matchRegions(
  index: RegionIndex,
  normalizedQuery: string,
  town: Town | null,
): RegionMatch[] {
  const isMatch = createTextMatcher(normalizedQuery);
  const namedRegions = new Set(
    index.entries
      .filter(entry => isMatch(entry.text))
      .map(entry => ({ entry, rank: getMatchRank(entry, normalizedQuery) }))
      .sort((first, second) => first.rank - second.rank)
      .map(({ entry }) => entry)
      .concat(index.entriesByTerm.get(normalizedQuery) ?? [])
      .map(entry => entry.region),
  );
  const townMatches = town ? matchByTown(index, town) : [];
  return [
    ...Array.from(namedRegions, region => ({ region })),
    ...townMatches.filter(({ region }) => !namedRegions.has(region)),
  ];
}

export function searchRegions(
  index: RegionIndex,
  townIndex: TownIndex | null,
  query: string,
): SearchOutcome<RegionMatch[]> {
  return searchAsTyped(query, {
    townIndex,
    vocabulary: index.vocabulary,
    findMatches: normalizedQuery => {
      const townMatch = townIndex?.matchTowns(normalizedQuery, 1)[0];
      const matches = matchRegions(
        index,
        normalizedQuery,
        townMatch?.isExact ? townMatch.town : null,
      );
      if (matches.length > 0) {
        return matches;
      }
      return townMatch ? matchByTown(index, townMatch.town) : null;
    },
  });
}
