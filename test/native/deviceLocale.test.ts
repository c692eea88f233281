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

it('lists the preferred languages in order, without their regions', () => {
  expect(deviceLocale.getLocaleSettings().languageCodes).toEqual(['es', 'en']);
});

it('gives Latin America the region code that Intl knows', () => {
  settings.country = 'UN';

  expect(deviceLocale.getLocaleSettings().countryCode).toBe('419');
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
