import type { TranslatedName } from '@/domain/geography/region';
import type { Division } from '@/domain/geography/TownTable';
import { createVocabulary } from '@/domain/search/queryMatching';
import { normalizeSearchText } from '@/domain/search/searchText';
import {
  LATER_WORDS_SOURCE,
  SPELLING_SOURCE,
  type TownIndexMetadata,
} from '@/domain/search/TownIndex';

import { getCountryAliases, getCountryName } from '../regions/areaNames';
import { EXCLUDED_COUNTRY_CODES } from '../regions/overrides';
import type { CountryProperties } from '../regions/readCountries';
import { encodeSectionFile, encodeStrings } from './encodeSectionFile';
import type { SourceTown } from './readTowns';

interface Alias {
  key: string;
  source: string;
}

const MIN_LATER_WORDS_POPULATION = 5000;
/** Leaves out "de", "del" and "am". */
const MIN_WORD_LENGTH = 4;
/** Typing errors anywhere in a word are corrected against this many of the largest towns. */
const COMMON_TOWN_COUNT = 6000;

const ABBREVIATIONS = Object.entries({ saint: 'st', sainte: 'ste', fort: 'ft', mount: 'mt' });
const WORD_VARIANTS = new Map(
  ABBREVIATIONS.flatMap(([word, abbreviation]) => [
    [word, abbreviation],
    [abbreviation, word],
  ]),
);

/** "los angeles" gives "angeles ". The final space keeps such a key from being an exact match. */
function getLaterWordKeys(words: readonly string[]): string[] {
  return words.flatMap((word, index) =>
    index > 0 && word.length >= MIN_WORD_LENGTH ? `${words.slice(index).join(' ')} ` : [],
  );
}

function getAliases(town: SourceTown, townKey: string): Alias[] {
  const words = townKey.split(' ');
  const spellingKeys = new Set(town.spellings.map(normalizeSearchText)).add(
    words.map(word => WORD_VARIANTS.get(word) ?? word).join(' '),
  );
  const searchNames = Object.entries(town.searchNames);
  if (town.countryCode === 'JP' && town.kind.endsWith('Seat') && town.searchNames.ja) {
    // The source omits the suffix for "city", which people often type.
    searchNames.push(['ja', `${town.searchNames.ja}市`]);
  }
  const laterWordKeys =
    town.population >= MIN_LATER_WORDS_POPULATION ? getLaterWordKeys(words) : [];
  return [
    ...Array.from(spellingKeys, key => ({ key, source: SPELLING_SOURCE })),
    ...searchNames
      .map(([language, name]) => ({ key: normalizeSearchText(name), source: language }))
      .filter(({ key }) => !spellingKeys.has(key)),
    ...laterWordKeys.map(key => ({ key, source: LATER_WORDS_SOURCE })),
  ].filter(({ key }) => key !== townKey && key !== '');
}

/** The distinct normalized words of every translation of `area`, and of `otherNames`. */
function getAreaText(area: TranslatedName | null, otherNames: readonly string[]): string {
  const names = [area?.name, ...Object.values(area?.translations ?? {}), ...otherNames];
  return createVocabulary([normalizeSearchText(names.join(' '))]).join(' ');
}

/** The end of an ISO 3166-2 code is the postal abbreviation in the USA, Canada and Australia. */
function getProvinceText({ province, provinceCode }: Division): string {
  return getAreaText(province, provinceCode?.match(/(?<=-)[A-Z]{2,}$/) ?? []);
}

export function encodeTownIndex(
  towns: readonly SourceTown[],
  divisions: readonly Division[],
  countries: readonly CountryProperties[],
): Buffer {
  const townKeys = towns.map(town => normalizeSearchText(town.name));
  const aliases = towns.flatMap((town, townIndex) =>
    getAliases(town, townKeys[townIndex]).map(alias => ({ ...alias, townIndex })),
  );
  const aliasKeys = aliases.map(alias => alias.key);
  const aliasSources = [...new Set(aliases.map(alias => alias.source))];
  const keys = townKeys.concat(aliasKeys);
  // By code unit, as `TownIndex` compares them.
  const sortedEntries = Array.from(keys.keys()).sort(
    (first, second) => Number(keys[first] > keys[second]) - Number(keys[first] < keys[second]),
  );

  const countryCodes = [...new Set(divisions.map(division => division.countryCode))];
  const countryTexts = countryCodes.map(code => {
    const countryAliases = countries
      .filter(
        ({ ISO_A2_EH, ADM0_A3 }) => ISO_A2_EH === code && !EXCLUDED_COUNTRY_CODES.has(ADM0_A3),
      )
      .flatMap(getCountryAliases);
    return getAreaText(getCountryName(code), [code, ...countryAliases]);
  });
  const commonWords = createVocabulary([
    ...countryCodes.map(code => normalizeSearchText(getCountryName(code).name)),
    ...townKeys.slice(0, COMMON_TOWN_COUNT),
  ]).join(' ');

  const metadata: TownIndexMetadata = { aliasSources, countryTexts, commonWords };
  return encodeSectionFile(metadata, {
    sortedEntries: Uint32Array.from(sortedEntries),
    aliasTownIndices: Uint32Array.from(aliases, alias => alias.townIndex),
    aliasSourceIndices: Uint8Array.from(aliases, alias => aliasSources.indexOf(alias.source)),
    ...encodeStrings('aliasKeys', aliasKeys),
    countryIndices: Uint8Array.from(divisions, ({ countryCode }) =>
      countryCodes.indexOf(countryCode),
    ),
    ...encodeStrings('provinceTexts', divisions.map(getProvinceText)),
  });
}
