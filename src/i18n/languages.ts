import { ENGLISH_STRINGS } from './en';

/** With Metro's inline requires, `getStrings` evaluates a language's modules on its first call. */
export const LANGUAGES = {
  en: { nativeName: 'English', getStrings: () => ENGLISH_STRINGS },
};

export type Language = keyof typeof LANGUAGES;

export function isLanguage(languageCode: string): languageCode is Language {
  return Object.hasOwn(LANGUAGES, languageCode);
}
