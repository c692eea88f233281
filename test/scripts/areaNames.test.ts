import { createTranslatedName } from '../../scripts/map/regions/areaNames';

it.each([
  ['el', 'Άλπεις', 'Άλπεις'],
  ['el', 'έρημος Ατακάμα', 'Έρημος Ατακάμα'],
  ['tr', 'izlanda', 'İzlanda'],
])('capitalizes the %s name %s as %s', (language, translation, expected) => {
  const { translations } = createTranslatedName('Name', () => translation);

  expect(translations[language]).toBe(expected);
});
