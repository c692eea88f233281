import { resolveLocale } from '@/i18n/locale';

function createDevice(languageCodes: string[], countryCode = 'MX') {
  return { languageCodes, countryCode, uses24HourClock: true };
}

it.each([
  [['es'], 'es'],
  [['ca', 'it', 'es'], 'it'],
  [['en', 'tr'], 'en'],
  [['de'], 'en'],
])('gives a phone that prefers %j the language %s', (languageCodes, expected) => {
  expect(resolveLocale(createDevice(languageCodes), null).language).toBe(expected);
});

it('puts the chosen language before those of the phone', () => {
  expect(resolveLocale(createDevice(['es']), 'ja').language).toBe('ja');
});

it('follows the phone when the app lacks the chosen language', () => {
  expect(resolveLocale(createDevice(['es']), 'xx').language).toBe('es');
});

it('keeps the number format of the phone in a chosen language', () => {
  expect(resolveLocale(createDevice(['tr'], 'TR'), 'en').numberTag).toBe('tr-TR');
});
