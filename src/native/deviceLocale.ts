import { getCountry, getTimeZone, usesMetricSystem } from 'react-native-localize';

import type { DeviceLocale } from '@/services/device';

export const deviceLocale: DeviceLocale = {
  getTimeZone,
  // Both platforms class the United Kingdom as metric, but it gives distances in miles.
  getDistanceUnit: () => (usesMetricSystem() && getCountry() !== 'GB' ? 'km' : 'mi'),
};
