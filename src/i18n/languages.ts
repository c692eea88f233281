import { GREEK_STRINGS } from './el';
import { ENGLISH_STRINGS } from './en';
import { SPANISH_STRINGS } from './es';
import { INDONESIAN_STRINGS } from './id';
import { ITALIAN_STRINGS } from './it';
import { JAPANESE_STRINGS } from './ja';
import type { Strings } from './strings';
import { TURKISH_STRINGS } from './tr';

/**
 * `isGenericTermFirst` is true for the word order of "Placa de Nazca", and false for "Nazca Plate".
 * With Metro's inline requires, `getStrings` evaluates a language's modules on its first call.
 */
export const LANGUAGES = {
  en: {
    nativeName: 'English',
    isGenericTermFirst: false,
    getStrings: (): Strings => ENGLISH_STRINGS,
  },
  es: {
    nativeName: 'Español',
    isGenericTermFirst: true,
    getStrings: (): Strings => SPANISH_STRINGS,
  },
  tr: {
    nativeName: 'Türkçe',
    isGenericTermFirst: false,
    getStrings: (): Strings => TURKISH_STRINGS,
  },
  ja: {
    nativeName: '日本語',
    isGenericTermFirst: false,
    getStrings: (): Strings => JAPANESE_STRINGS,
  },
  id: {
    nativeName: 'Bahasa Indonesia',
    isGenericTermFirst: true,
    getStrings: (): Strings => INDONESIAN_STRINGS,
  },
  it: {
    nativeName: 'Italiano',
    isGenericTermFirst: true,
    getStrings: (): Strings => ITALIAN_STRINGS,
  },
  el: {
    nativeName: 'Ελληνικά',
    isGenericTermFirst: true,
    getStrings: (): Strings => GREEK_STRINGS,
  },
};

/** An ISO 639-1 code. */
export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGE_CODES.some(language => language === languageCode);
}
