import type { Steps } from '@/scheduling/steps';
import { forEachInSteps } from '@/scheduling/steps';

import type { City } from '../mapFeatures';
import {
  correctSpelling,
  createTextMatcher,
  createVocabulary,
  joinSearchTerms,
} from './queryMatching';
import { normalizeSearchText } from './searchText';

const MAX_RESULT_COUNT = 20;
/** Typos are corrected against the largest cities only, since Fuse's cost is linear in them. */
const SPELLING_CITY_COUNT = 2000;

interface IndexedCity {
  city: City;
  normalizedName: string;
  /** The normalized name, province and country. */
  text: string;
}

interface CityIndex {
  /** Largest city first. */
  entries: readonly IndexedCity[];
  vocabulary: readonly string[];
}

function indexCity(city: City): IndexedCity {
  const normalizedName = normalizeSearchText(city.name);
  const division = normalizeSearchText(`${city.provinceName ?? ''} ${city.countryName}`);
  // GeoNames has both forms: "Saint Petersburg" and "St. Louis".
  const aliases = /^(saint|st) /.test(normalizedName) ? ['saint', 'st'] : [];
  return { city, normalizedName, text: joinSearchTerms([normalizedName, division, ...aliases]) };
}

export function* buildCityIndex(cities: readonly City[]): Steps<CityIndex> {
  const entries: IndexedCity[] = [];
  yield* forEachInSteps(cities, city => entries.push(indexCity(city)));
  const texts = entries.slice(0, SPELLING_CITY_COUNT).map(entry => entry.text);
  return { entries, vocabulary: createVocabulary(texts) };
}

function findCities({ entries }: CityIndex, normalizedQuery: string): City[] {
  const isMatch = createTextMatcher(normalizedQuery);
  const matches = entries.filter(entry => isMatch(entry.text));
  const [firstWord] = normalizedQuery.split(' ');
  const nameMatches = matches.filter(entry => entry.normalizedName.startsWith(firstWord));
  const exactMatches = nameMatches.filter(entry => entry.normalizedName === normalizedQuery);
  return Array.from(new Set(exactMatches.concat(nameMatches, matches)))
    .slice(0, MAX_RESULT_COUNT)
    .map(entry => entry.city);
}

/**
 * Exact names, then names that start like `query`, then other matches, each largest first.
 * Corrects the spelling only when nothing matches.
 */
export function searchCities(cityIndex: CityIndex, query: string): City[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') {
    return [];
  }
  const cities = findCities(cityIndex, normalizedQuery);
  return cities.length > 0
    ? cities
    : findCities(cityIndex, correctSpelling(normalizedQuery, cityIndex.vocabulary));
}
