import type { TranslatedName } from '@/domain/geography/region';
import { LANGUAGE_CODES } from '@/i18n/languages';

import { EXTRA_ALIASES } from './overrides';
import type { CountryProperties } from './readCountries';

/** The languages, other than English, in which place names are bundled. */
export const NAME_LANGUAGES: string[] = LANGUAGE_CODES.filter(language => language !== 'en');

/** Natural Earth's and the town file's translations: `name_es`, `name_tr` and so on. */
export type NameColumns = Partial<Record<`name_${string}`, string | null>>;

export interface ProvinceProperties extends NameColumns {
  name: string;
  name_en: string;
  iso_a2: string;
  iso_3166_2: string;
  /** GeoNames' code: "US.CA". */
  gn_a1_code: string;
  postal: string;
  type_en: string;
}

/** CLDR's long names for these read "Hong Kong SAR China" or "Myanmar (Burma)". */
const SHORT_NAME_COUNTRY_CODES = ['HK', 'MM', 'MO', 'PS'];

function capitalizeName(name: string, language: string): string {
  // Greek's locale rule is for text in capitals, and drops the accent that an initial keeps.
  const initial = language === 'el' ? name[0].toUpperCase() : name[0].toLocaleUpperCase(language);
  return initial + name.slice(1);
}

export function createTranslatedName(
  name: string,
  getTranslation: (language: string) => string | null | undefined,
): TranslatedName {
  const entries = NAME_LANGUAGES.map(language => {
    // The sources write a name as in a sentence: "océano Atlántico".
    return [language, capitalizeName(getTranslation(language) || name, language)];
  });
  return { name, translations: Object.fromEntries(entries.filter(([, text]) => text !== name)) };
}

/** From the CLDR data of the running Node. */
export function getCountryName(countryCode: string): TranslatedName {
  const style = SHORT_NAME_COUNTRY_CODES.includes(countryCode) ? 'short' : 'long';
  const getName = (language: string): string =>
    new Intl.DisplayNames(language, { type: 'region', style }).of(countryCode) ?? countryCode;
  return createTranslatedName(getName('en'), getName);
}

export function getCountryAliases({ ADM0_A3, NAME_EN, NAME_LONG }: CountryProperties): string[] {
  return [NAME_EN, NAME_LONG, ...(EXTRA_ALIASES[ADM0_A3] ?? [])];
}
