import { correctSpelling, createVocabulary } from './queryMatching';
import { normalizeSearchText } from './searchText';
import type { TownIndex, TownMatch } from './TownIndex';

const MAX_TOWN_COUNT = 20;

/** Dropped from a query that has other words: "earthquakes in Japan". */
export const STOP_WORDS = new Set(
  [
    'earthquake earthquakes quake quakes in near the',
    'terremoto terremotos sismo sismos temblor temblores en',
    'deprem depremi depremler depremleri',
    '地震',
    'gempa di',
    'terremoti sisma',
    'σεισμός σεισμοί στη στην στο',
  ].flatMap(words => normalizeSearchText(words).split(' ')),
);

interface SearchOptions<Matches> {
  /** Null when the towns failed to load. */
  townIndex: TownIndex | null;
  /** Words, other than the towns', that a misspelled word can be corrected to. */
  vocabulary: readonly string[];
  /** Returns null when nothing matches. */
  findMatches: (normalizedQuery: string) => Matches | null;
}

export interface SearchOutcome<Matches> {
  matches: Matches | null;
  /** The words that were searched for, when spelling correction changed any. Always show it. */
  correction: string | null;
}

function removeStopWords(normalizedQuery: string, townIndex: TownIndex | null): string {
  const words = normalizedQuery.split(' ');
  const keptWords = words.filter(word => !STOP_WORDS.has(word));
  // "The Hague" and "Columbus, IN" need every word.
  const isUnchanged =
    keptWords.length === 0 ||
    keptWords.length === words.length ||
    townIndex?.matchTowns(normalizedQuery, 1).length;
  return isUnchanged ? normalizedQuery : keptWords.join(' ');
}

/** Corrects the spelling of `query` only when it matches nothing, so a real name never changes. */
export function searchAsTyped<Matches>(
  query: string,
  { townIndex, vocabulary, findMatches }: SearchOptions<Matches>,
): SearchOutcome<Matches> {
  const normalizedQuery = removeStopWords(normalizeSearchText(query), townIndex);
  const matches = normalizedQuery === '' ? null : findMatches(normalizedQuery);
  // Without the towns, a real name cannot be told from a typing error.
  if (matches || normalizedQuery === '' || !townIndex) {
    return { matches, correction: null };
  }
  const correction = correctSpelling(normalizedQuery, word =>
    vocabulary.concat(townIndex.commonWords, createVocabulary(townIndex.getAdjacentKeys(word))),
  );
  const correctedMatches = correction === null ? null : findMatches(correction);
  return { matches: correctedMatches, correction: correctedMatches ? correction : null };
}

export function searchTowns(townIndex: TownIndex, query: string): SearchOutcome<TownMatch[]> {
  return searchAsTyped(query, {
    townIndex,
    vocabulary: [],
    findMatches: normalizedQuery => {
      const matches = townIndex.matchTowns(normalizedQuery, MAX_TOWN_COUNT);
      return matches.length > 0 ? matches : null;
    },
  });
}
