import Fuse from 'fuse.js';

export const MAX_QUERY_LENGTH = 60;

/** Allows one edit in a word of 4 to 6 letters, and two in a word of 7 to 9. */
const MAX_EDIT_RATIO = 0.3;
const MIN_CORRECTED_WORD_LENGTH = 4;

/** Joins normalized `terms` with a space before every word, as `createTextMatcher` expects. */
export function joinSearchTerms(terms: readonly string[]): string {
  return ` ${terms.join(' ')}`;
}

/** Matches a text in which every word of `normalizedQuery` starts a word, in any order. */
export function createTextMatcher(normalizedQuery: string): (text: string) => boolean {
  const prefixes = normalizedQuery.split(' ').map(word => ` ${word}`);
  return text => prefixes.every(prefix => text.includes(prefix));
}

/** The distinct words of normalized `texts`. */
export function createVocabulary(texts: readonly string[]): string[] {
  return Array.from(new Set(texts.join(' ').split(' ')));
}

/** Fuse counts two swapped letters as two edits, which is too many for a short word. */
function findTransposedWord(word: string, candidates: readonly string[]): string | undefined {
  return Array.from(
    { length: word.length - 1 },
    (_, index) => word.slice(0, index) + word[index + 1] + word[index] + word.slice(index + 2),
  ).find(transposedWord => candidates.includes(transposedWord));
}

function findClosestWord(word: string, candidates: readonly string[]): string | undefined {
  const fuse = new Fuse(candidates, { threshold: MAX_EDIT_RATIO, includeScore: true });
  // Fuse matches substrings, so "turky" scores alike in "turkey" and "turkmenistan". The reverse
  // match penalizes the letters that the query lacks.
  const [closest] = fuse
    .search(word)
    .map(({ item, score = 0 }) => ({ item, score: score + Fuse.match(item, word).score }))
    .sort((first, second) => first.score - second.score);
  return closest?.item;
}

function correctWord(word: string, vocabulary: readonly string[]): string {
  if (word.length < MIN_CORRECTED_WORD_LENGTH || vocabulary.some(other => other.startsWith(word))) {
    return word;
  }
  // Fuse's cost is linear in the candidates. A wrong letter leaves one of the first two intact.
  const minLength = word.length * (1 - MAX_EDIT_RATIO);
  const candidates = vocabulary.filter(
    other => other.length >= minLength && (other[0] === word[0] || other[1] === word[1]),
  );
  return findTransposedWord(word, candidates) ?? findClosestWord(word, candidates) ?? word;
}

/** Replaces each word that starts no word of `vocabulary` with the closest one, if any is close. */
export function correctSpelling(normalizedQuery: string, vocabulary: readonly string[]): string {
  return normalizedQuery
    .split(' ')
    .map(word => correctWord(word, vocabulary))
    .join(' ');
}
