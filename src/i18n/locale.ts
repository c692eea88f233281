import type { DeviceLocaleSettings } from '@/services/device';

import { isLanguage, type Language } from './languages';

export interface Locale {
  language: Language;
  /** BCP 47 tag for numbers: the phone's, whatever `language` is. */
  numberTag: string;
  /** BCP 47 tag for dates: the words of `language`, in the order of the phone's region. */
  dateTag: string;
  uses24HourClock: boolean;
}

/** `chosenLanguageCode` is the app's own setting, which comes before the phone's languages. */
export function resolveLocale(
  { languageCodes, countryCode, uses24HourClock }: DeviceLocaleSettings,
  chosenLanguageCode: string | null,
): Locale {
  const language = [chosenLanguageCode, ...languageCodes].find(isLanguage) ?? 'en';
  return {
    language,
    numberTag: `${languageCodes[0]}-${countryCode}`,
    dateTag: `${language}-${countryCode}`,
    uses24HourClock,
  };
}
