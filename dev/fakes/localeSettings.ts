import type { DeviceLocaleSettings } from '@/services/device';

/** The settings of a phone that is set to `languageTag`, with its region's usual clock. */
export function createLocaleSettings(languageTag: string): DeviceLocaleSettings {
  const { language, region = 'US' } = new Intl.Locale(languageTag).maximize();
  const { hour12 } = new Intl.DateTimeFormat(languageTag, { hour: 'numeric' }).resolvedOptions();
  return { languageCodes: [language], countryCode: region, uses24HourClock: !hour12 };
}
