import { createHash } from 'node:crypto';

import { findRegion, loadRegions } from '@/data/regions';
import { getLongitudeSpan, isInsideBox } from '@/domain/boundingBox';

function isInsideRegion(regionId: string, latitude: number, longitude: number) {
  return isInsideBox({ latitude, longitude }, findRegion(regionId)!.bbox);
}

describe('bundled regions', () => {
  it('keeps the 384 ids that stored rules and presets can hold', () => {
    const ids = loadRegions().map(region => region.id);

    expect(createHash('md5').update(ids.sort().join()).digest('hex')).toBe(
      'a47b442ab13e481a39b5803e44bfaad5',
    );
  });

  it('have unique ids', () => {
    const ids = loadRegions().map(region => region.id);

    expect(new Set(ids).size).toBe(ids.length);
  });

  it('have boxes within the coordinate ranges', () => {
    const invalidRegions = loadRegions().filter(
      ({ bbox: [west, south, east, north] }) =>
        !(Math.abs(west) <= 180 && Math.abs(east) <= 180) ||
        !(south >= -90 && south < north && north <= 90),
    );

    expect(invalidRegions).toEqual([]);
  });

  it.each([
    ['country:JPN', 38.3, 142.4],
    ['country:JPN', 38.0, 144.6],
    ['country:CHL', -36.1, -72.9],
    ['country:IDN', 3.3, 95.9],
    ['province:RU-KAM', 52.5, 160.2],
    ['province:US-CA', 40.4, -125.0],
  ])('%s holds the offshore epicentre %d, %d', (regionId, latitude, longitude) => {
    expect(isInsideRegion(regionId, latitude, longitude)).toBe(true);
  });

  it.each([
    ['country:FJI', -18.0],
    ['province:US-AK', 51.5],
    ['country:NZL', -37.5],
    ['country:RUS', 66.0],
    ['country:KIR', 0],
  ])('%s holds both sides of the 180° meridian, and not the far side', (regionId, latitude) => {
    expect(isInsideRegion(regionId, latitude, 179.5)).toBe(true);
    expect(isInsideRegion(regionId, latitude, -179.5)).toBe(true);
    expect(isInsideRegion(regionId, latitude, 0)).toBe(false);
  });

  it.each(['country:CHL', 'country:FRA', 'country:NOR', 'country:NLD'])(
    '%s leaves out its remote islands',
    regionId => {
      expect(getLongitudeSpan(findRegion(regionId)!.bbox)).toBeLessThan(30);
    },
  );

  it('finds no region for an unknown id', () => {
    expect(findRegion('country:XXX')).toBeUndefined();
  });
});
