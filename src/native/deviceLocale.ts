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
    const [{ languageTag, languageCode }] = getLocales();
    return {
      languageTag,
      languageCode,
      countryCode: getCountry(),
      uses24HourClock: uses24HourClock(),
    };
  },
  getTimeZone,
  // Both platforms class the United Kingdom as metric, but it gives distances in miles.
  getDistanceUnit: () => (usesMetricSystem() && getCountry() !== 'GB' ? 'km' : 'mi'),
};
