import fc from 'fast-check';

import { parseCoordinates } from '@/domain/search/parseCoordinates';
import { searchTowns } from '@/domain/search/searchAsTyped';
import { getTypedLength } from '@/domain/search/searchText';

import { loadTownIndex, loadTownTable } from '../../../dev/gazetteerFiles';

const townIndex = loadTownIndex();

function findTowns(query: string) {
  return searchTowns(townIndex, query).matches?.map(match => match.town) ?? [];
}

describe('searchTowns', () => {
  it.each([
    ['Tokyo Japan', 'Tokyo', 'JP'],
    ['Japan Tokyo', 'Tokyo', 'JP'],
    ['  TOKY ', 'Tokyo', 'JP'],
    ['San Francisco, CA', 'San Francisco', 'US'],
    ['Naples, Italy', 'Naples', 'IT'],
    ['Naples, FL', 'Naples', 'US'],
    ['London UK', 'London', 'GB'],
    ['Sendai', 'Sendai', 'JP'],
    ['Kahramanmaras', 'Kahramanmaraş', 'TR'],
    ['Amatrice', 'Amatrice', 'IT'],
    ['Kaikōura', 'Kaikoura', 'NZ'],
    ['Grindavik', 'Grindavík', 'IS'],
    ['Wajima', 'Wajima', 'JP'],
    ['Firenze', 'Florence', 'IT'],
    ['Reno', 'Reno', 'US'],
    ['Antakya', 'Antakya', 'TR'],
    ['Ojai', 'Ojai', 'US'],
    ['München', 'Munich', 'DE'],
    ['東京', 'Tokyo', 'JP'],
    ['仙台', 'Sendai', 'JP'],
    ['仙台市', 'Sendai', 'JP'],
    ['İZMİR', 'İzmir', 'TR'],
    ['izmir', 'İzmir', 'TR'],
    ['Αθηνα', 'Athens', 'GR'],
    ['Santorini', 'Santorini', 'GR'],
    ['Bali', 'Bali', 'ID'],
    ['Sant', 'Santiago', 'CL'],
    ['st. petersburg russia', 'Saint Petersburg', 'RU'],
    ['Frankfurt Germany', 'Frankfurt am Main', 'DE'],
    ['new york city', 'New York', 'US'],
    ['The Hague', 'The Hague', 'NL'],
    ['earthquakes near Kyoto', 'Kyoto', 'JP'],
  ])('"%s" gives %s, %s first, with no correction', (query, name, countryCode) => {
    const { matches, correction } = searchTowns(townIndex, query);

    expect(matches?.[0].town).toMatchObject({ name, countryCode });
    expect(correction).toBeNull();
  });

  it.each([
    ['portland', 'Oregon'],
    ['portland maine', 'Maine'],
    ['Portland, ME', 'Maine'],
    ['Columbus, IN', 'Indiana'],
    ['Jackson, MI', 'Michigan'],
  ])('resolves the namesakes of "%s" to %s', (query, provinceName) => {
    expect(findTowns(query)[0].provinceName).toBe(provinceName);
  });

  it.each([
    ['san fransisco', 'san francisco'],
    ['Istnabul', 'istanbul'],
    ['Amatrise, Itly', 'amatrice italy'],
  ])('corrects "%s" to "%s"', (query, expected) => {
    expect(searchTowns(townIndex, query).correction).toBe(expected);
  });

  it.each(['', ' , ', 'qqqqzzzz', '[*\\'])('finds nothing for "%s"', query => {
    expect(findTowns(query)).toEqual([]);
  });

  it('has 99% of 1,000 random towns in the first three results for "town, country"', () => {
    const table = loadTownTable();
    const max = table.populations.findIndex(population => population <= 5000) - 1;
    const towns = fc
      .sample(fc.noBias(fc.integer({ min: 0, max })), { numRuns: 1000, seed: 1 })
      .map(index => table.getTown(index, 'en'));

    const missedTowns = towns.filter(({ id, name, countryName }, index) => {
      const text = `${name}, ${countryName}`.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
      const results = findTowns(index % 2 === 0 ? text.toUpperCase() : text.toLowerCase());
      return !results.slice(0, 3).some(town => town.id === id);
    });

    expect(missedTowns.length).toBeLessThanOrEqual(10);
  });
});

describe('parseCoordinates', () => {
  it.each([
    ['42.63, 13.29', 42.63, 13.29],
    ['42.63,13.29', 42.63, 13.29],
    ['42.63 N 13.29 E', 42.63, 13.29],
    ['42,63 13,29', 42.63, 13.29],
    ['(42,63; 13,29)', 42.63, 13.29],
    ['４２．６３，１３．２９', 42.63, 13.29],
    ['n42.63 e13.29', 42.63, 13.29],
    ['13.29°E, 42.63°N', 42.63, 13.29],
    ['42°37′48″N 13°17′24″E', 42.63, 13.29],
    ['−33.45 -70.67', -33.45, -70.67],
    ['33.450° S, 70.670° W', -33.45, -70.67],
    ['33,450° S, 70,670° O', -33.45, -70.67],
    ['40,83° K, 28,19° D', 40.83, 28.19],
    ['北緯38.3度、東経142.4度', 38.3, 142.4],
    ['6,84 LS 107,05 BT', -6.84, 107.05],
    ['37,98° Β, 23,73° Α', 37.98, 23.73],
  ])('reads %s', (text, latitude, longitude) => {
    expect(parseCoordinates(text)).toEqual({
      latitude: expect.closeTo(latitude, 4),
      longitude: expect.closeTo(longitude, 4),
    });
  });

  it.each(['139.69, 35.68', '10, 181', '10 N 20 S', "10°75'N 20°E"])('refuses %s', text => {
    expect(parseCoordinates(text)).toBe('outOfRange');
  });

  it.each(['', '42.63', '29 Palms', '1 2 3'])('does not take "%s" for coordinates', text => {
    expect(parseCoordinates(text)).toBeNull();
  });
});

it.each([
  ['São Paulo', 'SAO P', 5],
  ['Florence', 'Firenze', 8],
])('of "%s", "%s" spells %d characters', (name, query, expected) => {
  expect(getTypedLength(name, query)).toBe(expected);
});
