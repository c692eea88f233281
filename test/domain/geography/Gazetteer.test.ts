import { loadRegions } from '@/data/regions';
import { getDestination, getDistanceKm } from '@/domain/geodesy';
import { isKnownTimeZone } from '@/domain/timeZone';

import { loadGazetteer } from '../../../dev/gazetteerFiles';

const gazetteer = loadGazetteer();
const SILIVRI = { latitude: 41.07, longitude: 28.25 };
const SPIRAL_POINTS = Array.from({ length: 40 }, (_, index) =>
  getDestination(SILIVRI, index * 47, index * 4),
);

function getNames(towns: { name: string }[]) {
  return towns.map(town => town.name);
}

describe('findNamingTown', () => {
  it('agrees with scoring every town within 300 km', () => {
    const expectedTowns = SPIRAL_POINTS.map(center => {
      const towns = gazetteer.findLargestTownsInCircle({ center, radiusKm: 300 }, Infinity);
      const scores = towns.map(
        town => (getDistanceKm(center, town) + 10) / Math.max(town.population, 1000) ** 0.1,
      );
      return towns[scores.indexOf(Math.min(...scores))];
    });

    expect(SPIRAL_POINTS.map(point => gazetteer.findNamingTown(point))).toEqual(expectedTowns);
  });

  it('agrees with createNamingTest', () => {
    const town = gazetteer.findNamingTown(SILIVRI)!;

    expect(SPIRAL_POINTS.map(gazetteer.createNamingTest(town))).toEqual(
      SPIRAL_POINTS.map(point => gazetteer.findNamingTown(point)?.id === town.id),
    );
  });

  it('never gives a landmark', () => {
    expect(gazetteer.findNamingTown({ latitude: 36.41, longitude: 25.44 })?.kind).toBe('town');
  });
});

describe('findNearestTown', () => {
  it('finds a village', () => {
    expect(gazetteer.findNearestTown({ latitude: 42.63, longitude: 13.29 }, 50)).toMatchObject({
      name: 'Amatrice',
      provinceName: 'Lazio',
      countryName: 'Italy',
    });
  });

  it.each([0, 90, -90])('finds none far from land at latitude %d', latitude => {
    expect(gazetteer.findNearestTown({ latitude, longitude: -130 }, 300)).toBeNull();
  });
});

describe('the largest towns', () => {
  it('of a circle are the most populous first', () => {
    const circle = { center: { latitude: 35.68, longitude: 139.69 }, radiusKm: 50 };

    expect(getNames(gazetteer.findLargestTownsInCircle(circle, 2))).toEqual(['Tokyo', 'Yokohama']);
  });

  it('of a box come from both sides of the 180° meridian', () => {
    const towns = gazetteer.findLargestTownsInBox([177, -22, -171, -13], 10);

    expect(getNames(towns)).toEqual(expect.arrayContaining(['Suva', 'Apia']));
  });
});

it.each([
  [28.23, 84.73, 'Asia/Kathmandu'],
  [38.3, 142.37, 'Asia/Tokyo'],
  [4.5, -53, 'America/Cayenne'],
  [25, -45, 'Etc/GMT+3'],
])('the time zone at %d, %d is %s', (latitude, longitude, expected) => {
  expect(gazetteer.findTimeZone({ latitude, longitude }, loadRegions())).toBe(expected);
});

it('reports a zone that the OS lacks as unknown', () => {
  expect(['Asia/Kathmandu', 'America/Nowhere'].map(isKnownTimeZone)).toEqual([true, false]);
});

it.each([
  ['en', 37.39, -5.98, 'Seville', 'Spain'],
  ['es', 37.39, -5.98, 'Sevilla', 'España'],
  ['tr', 41.01, 28.95, 'İstanbul', 'Türkiye'],
  ['ja', 38.27, 140.87, '仙台', '日本'],
  ['id', 35.69, 139.69, 'Tokyo', 'Jepang'],
  ['it', -42.42, 173.68, 'Kaikoura', 'Nuova Zelanda'],
  ['el', 37.98, 23.73, 'Αθήνα', 'Ελλάδα'],
])('in %s, the town at %d, %d is %s, %s', (language, latitude, longitude, name, countryName) => {
  expect(loadGazetteer(language).findNamingTown({ latitude, longitude })).toMatchObject({
    name,
    countryName,
  });
});
