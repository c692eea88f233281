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

export function resolveLocale(device: DeviceLocaleSettings): Locale {
  const language = isLanguage(device.languageCode) ? device.languageCode : 'en';
  return {
    language,
    numberTag: device.languageTag,
    dateTag: `${language}-${device.countryCode}`,
    uses24HourClock: device.uses24HourClock,
  };
}
