import {
  getCountry,
  getLocales,
  getTimeZone,
  uses24HourClock,
  usesMetricSystem,
} from 'react-native-localize';

import type { DeviceLocale } from '@/services/device';

export const deviceLocale: DeviceLocale = {
  getLocaleSettings: () => {
    const countryCode = getCountry();
    return {
      // The library converts Android's legacy "in" to "id".
      languageCodes: getLocales().map(({ languageCode }) => languageCode),
      // It reports Latin America as "UN", for which Intl would use the separators of Spain.
      countryCode: countryCode === 'UN' ? '419' : countryCode,
      uses24HourClock: uses24HourClock(),
    };
  },
  getTimeZone,
  // Both platforms class the United Kingdom as metric, but it gives distances in miles.
  getDistanceUnit: () => (usesMetricSystem() && getCountry() !== 'GB' ? 'km' : 'mi'),
};
