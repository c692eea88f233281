import Fuse from 'fuse.js';

export const MAX_QUERY_LENGTH = 60;

/** Allows one edit in a word of 4 to 6 letters, and two in a word of 7 to 9. */
const MAX_EDIT_RATIO = 0.3;
const MIN_CORRECTED_WORD_LENGTH = 4;
const MAX_LENGTH_DIFFERENCE = 1;

/** Joins normalized `terms` with a space before every word, as `createTextMatcher` expects. */
export function joinSearchTerms(terms: readonly string[]): string {
  return ` ${terms.join(' ')}`;
}

/** Matches a text in which every word of `normalizedQuery` starts a word, in any order. */
export function createTextMatcher(normalizedQuery: string): (text: string) => boolean {
  const prefixes = normalizedQuery.split(' ').map(word => ` ${word}`);
  // The first test rejects most texts without the cost of a callback.
  return text => text.includes(prefixes[0]) && prefixes.every(prefix => text.includes(prefix));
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

/** Undefined when `word` starts no word of `vocabulary` and is close to none. */
function correctWord(word: string, vocabulary: readonly string[]): string | undefined {
  // Fuse's cost is linear in the candidates. A wrong first letter leaves the next two intact.
  const [first, second, third] = word;
  const similarWords = vocabulary.filter(
    other => other[0] === first || (other[1] === second && other[2] === third),
  );
  if (similarWords.some(other => other.startsWith(word))) {
    return word;
  }
  const candidates = similarWords.filter(
    other => Math.abs(other.length - word.length) <= MAX_LENGTH_DIFFERENCE,
  );
  return findTransposedWord(word, vocabulary) ?? findClosestWord(word, candidates);
}

/** Null when no word needs correcting, or when a word cannot be corrected. */
export function correctSpelling(
  normalizedQuery: string,
  getVocabulary: (word: string) => readonly string[],
): string | null {
  const correctedWords: string[] = [];
  for (const word of normalizedQuery.split(' ')) {
    const correctedWord =
      word.length < MIN_CORRECTED_WORD_LENGTH ? word : correctWord(word, getVocabulary(word));
    if (correctedWord === undefined) {
      return null;
    }
    correctedWords.push(correctedWord);
  }
  const correction = correctedWords.join(' ');
  return correction === normalizedQuery ? null : correction;
}
