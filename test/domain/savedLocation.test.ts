import { distinguishNamesakes, findSavedLocation } from '@/domain/savedLocation';

const NAPLES = {
  id: 'city:1',
  name: 'Naples',
  townName: 'Naples',
  provinceName: 'Campania',
  countryName: 'Italy',
  latitude: 40.85,
  longitude: 14.27,
};
const FLORIDA_NAPLES = {
  ...NAPLES,
  id: 'city:2',
  provinceName: 'Florida',
  countryName: 'United States',
  latitude: 26.14,
  longitude: -81.8,
};
const RENUMBERED_NAPLES = { ...NAPLES, id: 'city:3' };

it.each([
  [['Naples'], [NAPLES]],
  [
    ['Naples, Italy', 'Naples, United States'],
    [NAPLES, FLORIDA_NAPLES],
  ],
  [
    ['Naples (1)', 'Naples (2)'],
    [NAPLES, RENUMBERED_NAPLES],
  ],
])('distinguishNamesakes gives %j', (expectedNames, locations) => {
  expect(distinguishNamesakes(locations).map(({ name }) => name)).toEqual(expectedNames);
});

describe('findSavedLocation', () => {
  it('finds the same town under another id', () => {
    expect(findSavedLocation([NAPLES], RENUMBERED_NAPLES)).toBe(NAPLES);
  });

  it('does not find a distant namesake', () => {
    expect(findSavedLocation([NAPLES], FLORIDA_NAPLES)).toBeUndefined();
  });
});
