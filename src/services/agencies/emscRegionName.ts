const LOWERCASE_WORDS = new Set(['OF', 'THE', 'AND', 'DE', 'DEL', 'DO', 'DA']);

/** Abbreviations that EMSC writes without a full stop after each letter. */
const UPPERCASE_WORDS = new Set([
  'NE',
  'NW',
  'SE',
  'SW',
  'BC',
  'DRC',
  'NJ',
  'NY',
  'PNG',
  'UK',
  'USA',
]);

/** "OFF E. COAST OF N. ISLAND, N.Z." becomes "Off E. Coast of N. Island, N.Z.". */
export function formatEmscRegionName(regionName: string): string {
  return regionName
    .replace(/[^\s,.()/-]+/g, (word, offset: number) => {
      if (UPPERCASE_WORDS.has(word) || word !== word.toUpperCase()) {
        return word;
      }
      const isLowercase = offset > 0 && LOWERCASE_WORDS.has(word);
      return isLowercase ? word.toLowerCase() : word[0] + word.slice(1).toLowerCase();
    })
    .replace(/\bO'[a-z]/, prefix => prefix.toUpperCase());
}
