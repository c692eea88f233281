import { getCountry, getTimeZone, usesMetricSystem } from 'react-native-localize';

import { deviceLocale } from '@/native/deviceLocale';

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(),
  getTimeZone: jest.fn(),
  usesMetricSystem: jest.fn(),
}));

it.each([
  { country: 'JP', isMetric: true, expectedUnit: 'km' },
  { country: 'US', isMetric: false, expectedUnit: 'mi' },
  { country: 'GB', isMetric: true, expectedUnit: 'mi' },
])('uses $expectedUnit in $country', ({ country, isMetric, expectedUnit }) => {
  getCountry.mockReturnValue(country);
  usesMetricSystem.mockReturnValue(isMetric);

  expect(deviceLocale.getDistanceUnit()).toBe(expectedUnit);
});

it('follows a time zone change', () => {
  getTimeZone.mockReturnValueOnce('Europe/Rome').mockReturnValueOnce('Asia/Tokyo');
  deviceLocale.getTimeZone();

  expect(deviceLocale.getTimeZone()).toBe('Asia/Tokyo');
});
