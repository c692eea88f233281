import { findRegion, loadRegions } from '@/data/regions';
import { getBlockIndex } from '@/domain/geography/cellMask';
import { getDistanceToLandKm, getRegionBlocks, isReportInRegion } from '@/domain/geography/region';

function isInRegion(regionId: string, latitude: number, longitude: number) {
  return isReportInRegion({ latitude, longitude }, findRegion(regionId)!);
}

describe('isReportInRegion', () => {
  it.each([
    ['country:JPN', 'the 2011 M9.1', 38.3, 142.37],
    ['country:CYM', 'the 2025 M7.6', 17.65, -82.4],
    ['country:JAM', 'the 2020 M7.7', 19.42, -78.76],
    ['country:UKR', 'Crimea', 44.95, 34.1],
    ['country:CYP', 'the north of the island', 35.3, 33.5],
    ['country:FJI', 'the 180° meridian', -17, 180],
    ['country:FJI', 'the −180° meridian', -17, -180],
    ['province:US-CA', 'the sea off Cape Mendocino', 40.37, -125.02],
    ['zone:himalaya', 'the inside of its box', 28.3, 86.8],
  ])('%s includes %s', (regionId, _label, latitude, longitude) => {
    expect(isInRegion(regionId, latitude, longitude)).toBe(true);
  });

  it.each([
    ['country:CHN', 'Kyushu', 32.8, 130.7],
    ['country:USA', 'Mexico City', 19.43, -99.13],
    ['country:USA', 'Cuba', 20, -76],
    ['country:TUR', 'Karpathos', 35.6, 27.1],
    ['country:RUS', 'Crimea', 44.95, 34.1],
    ['country:BRA', 'northern Chile', -22, -69],
    ['country:ATA', 'the North Pole', 90, 0],
  ])('%s excludes %s', (regionId, _label, latitude, longitude) => {
    expect(isInRegion(regionId, latitude, longitude)).toBe(false);
  });
});

it("has each member of a region inside one of the region's blocks", () => {
  const points = Array.from({ length: 2000 }, (_, index) => ({
    latitude: ((index * 7.3) % 180) - 90,
    longitude: ((index * 137.5) % 360) - 180,
  }));

  const missedPoints = loadRegions().flatMap(region =>
    points.filter(
      point =>
        isReportInRegion(point, region) && !getRegionBlocks(region).includes(getBlockIndex(point)),
    ),
  );

  expect(missedPoints).toEqual([]);
});

describe('getDistanceToLandKm', () => {
  it.each([
    ['country:TUR', 37.23, 37.01, 0],
    ['country:SYR', 37.23, 37.01, 51],
    ['country:JPN', 38.3, 142.37, 69],
    ['zone:honshu', 38.3, 142.37, 69],
  ])('from %s to %d, %d is within a cell of %d km', (regionId, latitude, longitude, expectedKm) => {
    const distanceKm = getDistanceToLandKm({ latitude, longitude }, findRegion(regionId)!);

    expect(Math.abs(distanceKm - expectedKm)).toBeLessThan(11);
  });

  it('measures across the 180° meridian', () => {
    const point = { latitude: -37.7, longitude: -179.5 };

    expect(getDistanceToLandKm(point, findRegion('country:NZL')!)).toBeLessThan(180);
  });
});
