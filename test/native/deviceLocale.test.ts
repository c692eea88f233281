import { NativeModules } from 'react-native';

const settings = { country: 'MX', isMetric: true, timeZone: 'America/Mexico_City' };

NativeModules.RNLocalize = {
  getLocales: () => [
    { languageTag: 'es-MX', languageCode: 'es' },
    { languageTag: 'en-US', languageCode: 'en' },
  ],
  getCountry: () => settings.country,
  getTimeZone: () => settings.timeZone,
  usesMetricSystem: () => settings.isMetric,
  uses24HourClock: () => true,
};
const { deviceLocale } = require('@/native/deviceLocale');

it('takes the first of the preferred languages', () => {
  expect(deviceLocale.getLocaleSettings().languageTag).toBe('es-MX');
});

it.each([
  { country: 'JP', isMetric: true, expectedUnit: 'km' },
  { country: 'US', isMetric: false, expectedUnit: 'mi' },
  { country: 'GB', isMetric: true, expectedUnit: 'mi' },
])('uses $expectedUnit in $country', ({ country, isMetric, expectedUnit }) => {
  Object.assign(settings, { country, isMetric });

  expect(deviceLocale.getDistanceUnit()).toBe(expectedUnit);
});

it('follows a time zone change', () => {
  deviceLocale.getTimeZone();

  settings.timeZone = 'Asia/Tokyo';

  expect(deviceLocale.getTimeZone()).toBe('Asia/Tokyo');
});
