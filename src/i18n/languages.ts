import { GREEK_STRINGS } from './el';
import { ENGLISH_STRINGS } from './en';
import { SPANISH_STRINGS } from './es';
import { INDONESIAN_STRINGS } from './id';
import { ITALIAN_STRINGS } from './it';
import { JAPANESE_STRINGS } from './ja';
import type { Strings } from './strings';
import { TURKISH_STRINGS } from './tr';

/** With Metro's inline requires, `getStrings` evaluates a language's modules on its first call. */
export const LANGUAGES = {
  en: { nativeName: 'English', getStrings: (): Strings => ENGLISH_STRINGS },
  es: { nativeName: 'Español', getStrings: (): Strings => SPANISH_STRINGS },
  tr: { nativeName: 'Türkçe', getStrings: (): Strings => TURKISH_STRINGS },
  ja: { nativeName: '日本語', getStrings: (): Strings => JAPANESE_STRINGS },
  id: { nativeName: 'Bahasa Indonesia', getStrings: (): Strings => INDONESIAN_STRINGS },
  it: { nativeName: 'Italiano', getStrings: (): Strings => ITALIAN_STRINGS },
  el: { nativeName: 'Ελληνικά', getStrings: (): Strings => GREEK_STRINGS },
};

/** An ISO 639-1 code. */
export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export function isLanguage(languageCode: string | null): languageCode is Language {
  return LANGUAGE_CODES.some(language => language === languageCode);
}
