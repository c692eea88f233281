import type { TranslatedName } from '@/domain/geography/region';
import { normalizeSearchText } from '@/domain/search/searchText';

import { NAME_LANGUAGES, type NameColumns } from '../regions/areaNames';

export interface NamedRow extends NameColumns {
  name: string;
  country_code: string;
  population: string;
}

export interface TownNames extends TranslatedName {
  /** Names that a search finds in every language. */
  spellings: readonly string[];
  /** By language code: names that a search finds, whether or not they are shown. */
  searchNames: Record<string, string>;
}

/** These are not shown, and would add 1.5 MB if every town had them. */
const SEARCH_ONLY_LANGUAGES = ['pt', 'fr', 'de', 'zh', 'ru'];
const MIN_SEARCH_ONLY_POPULATION = 50_000;

/** In its country's own language, a smaller town's translation is mostly a former name. */
const MIN_ENDONYM_POPULATION = 40_000;

/** Their `name_en` is a former name or a rare transliteration. */
// prettier-ignore
const CURRENT_ENGLISH_NAMES = new Set([
  'Arish', 'Astana', 'Deir ez-Zor', 'El Obeid', 'Jurupa Valley', 'Mecca', 'Mersa Matruh', 'Odesa',
  'Pátra', 'Puerto La Cruz',
]);

/** Names in everyday use that the source lacks. */
const NICKNAMES = new Map([
  ['New York City', 'NYC'],
  ['Mexico City', 'CDMX'],
  ['Ho Chi Minh City', 'Saigon'],
  ['Mumbai', 'Bombay'],
  ['Yogyakarta', 'Jogja'],
  ['Kahramanmaraş', 'Maraş'],
  ['Gaziantep', 'Antep'],
  ['Şanlıurfa', 'Urfa'],
  ['Antakya', 'Hatay'],
  ['İzmit', 'Kocaeli'],
  ['Adapazarı', 'Sakarya'],
]);

const LATIN_LETTER = /\p{Script=Latin}/u;

/** Shortens "Kalibo (poblacion)" and "Vancouver, Washington". "Halle (Saale)" stays. */
function removeQualifier(name: string): string {
  return name.replace(/(?<=\S)\s*(,|\((?![A-Z])).*$/, '');
}

/** True for "Distretto di Kaikoura" or "Sharjah city", which name a district or add a title. */
function hasExtraWords(translation: string, name: string): boolean {
  const translationKey = normalizeSearchText(translation);
  const nameKey = normalizeSearchText(name);
  return translationKey !== nameKey && ` ${translationKey} `.includes(` ${nameKey} `);
}

function getEnglishName(sourceName: string, translation: string): string {
  const isUsable =
    translation !== '' &&
    !CURRENT_ENGLISH_NAMES.has(sourceName) &&
    !hasExtraWords(translation, sourceName) &&
    normalizeSearchText(translation) !== normalizeSearchText(sourceName);
  return isUsable ? translation : sourceName;
}

/** Empty where the English name serves. */
function getTranslation(row: NamedRow, language: string): string {
  const sourceName = removeQualifier(row.name);
  const text = removeQualifier(row[`name_${language}`] ?? '');
  if (text === '' && !row.name_en) {
    return '';
  }
  const translation = hasExtraWords(text, sourceName) ? '' : text;
  if (new Intl.Locale(`und-${row.country_code}`).maximize().language !== language) {
    return translation;
  }
  const isFormerName =
    LATIN_LETTER.test(translation) && Number(row.population) < MIN_ENDONYM_POPULATION;
  return translation === '' || isFormerName ? sourceName : translation;
}

export function getTownNames(row: NamedRow): TownNames {
  const name = getEnglishName(removeQualifier(row.name), removeQualifier(row.name_en ?? ''));
  const translations = NAME_LANGUAGES.map(language => [language, getTranslation(row, language)]);
  const searchNames = NAME_LANGUAGES.concat(
    Number(row.population) >= MIN_SEARCH_ONLY_POPULATION ? SEARCH_ONLY_LANGUAGES : [],
  ).map(language => [language, row[`name_${language}`]]);
  return {
    name,
    translations: Object.fromEntries(translations.filter(([, text]) => text && text !== name)),
    // A bilingual town has both names: "Donostia / San Sebastián".
    spellings: [
      row.name,
      row.name_en || name,
      NICKNAMES.get(row.name) ?? name,
      ...row.name.split('/'),
    ],
    searchNames: Object.fromEntries(searchNames.filter(([, text]) => text)),
  };
}
