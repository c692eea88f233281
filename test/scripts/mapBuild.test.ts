import { COAST_FIELD } from '@/globe/map/assetFormats';

import { parseBuildOptions } from '../../scripts/map/buildOptions';
import { buildCoastField } from '../../scripts/map/imagery/buildCoastField';
import { getSampleIndex } from '../../scripts/map/raster/raster';
import { readColorRaster, readElevationRaster } from '../../scripts/map/raster/readRasters';
import type { PolygonFeature } from '../../scripts/map/readPolygonFeatures';
import { findBorders } from '../../scripts/map/vectors/countryBorders';

const SQUARE_IMAGE_PATH = 'assets/map/relief/0-0.webp';

function createRectangle(west: number, east: number): PolygonFeature {
  // prettier-ignore
  return { properties: {}, polygons: [[[[west, 0], [east, 0], [east, 20], [west, 20], [west, 0]]]] };
}

/** With a texel of one degree, along the latitude 10.5° N. */
function getCoastDistance(land: PolygonFeature[], longitude: number, lakes: PolygonFeature[] = []) {
  const field = buildCoastField({ land, lakes }, 360);
  const alpha = field.samples[getSampleIndex(field, Math.floor(longitude + 180), 79)];
  return (alpha - COAST_FIELD.zeroAlpha) / COAST_FIELD.alphaPerTexel;
}

describe('map build input', () => {
  it.each([
    [[], '--sources is required'],
    [['--sources=test'], '--sources must contain imagery/blue_marble_5400x2700.jpg, received test'],
    [['--sources=test', '--only=rivers'], '--only must be one of lines, labels, received rivers'],
  ])('rejects bad options (%#)', (args, message) => {
    expect(() => parseBuildOptions(args, ['lines', 'labels'])).toThrow(message);
  });

  it('rejects imagery that is not equirectangular', async () => {
    await expect(readColorRaster(SQUARE_IMAGE_PATH)).rejects.toThrow('twice as wide as it is high');
  });

  it('rejects an 8-bit elevation image', async () => {
    await expect(readElevationRaster(SQUARE_IMAGE_PATH)).rejects.toThrow('16-bit grayscale');
  });
});

describe('findBorders', () => {
  it('lists the border of two neighbors once', () => {
    const borders = findBorders([createRectangle(0, 10), createRectangle(10, 20)]);

    // prettier-ignore
    expect(borders).toEqual([[[10, 20], [10, 0]]]);
  });

  it('lists no border between two polygons of one country', () => {
    const polygons = [createRectangle(0, 10), createRectangle(10, 20)].flatMap(
      part => part.polygons,
    );

    expect(findBorders([{ properties: {}, polygons }])).toEqual([]);
  });
});

describe('buildCoastField', () => {
  it.each([
    [-0.5, -0.75],
    [0.5, 0.25],
    [1.5, 1.25],
  ])('gives longitude %d a signed distance of %d from a coast at 0.25', (longitude, expected) => {
    expect(getCoastDistance([createRectangle(0.25, 20)], longitude)).toBe(expected);
  });

  it('counts a lake as water', () => {
    expect(getCoastDistance([createRectangle(0, 30)], 15.5, [createRectangle(10, 20)])).toBe(
      -COAST_FIELD.rangeTexels,
    );
  });

  it('finds no coast where land is cut at 180°', () => {
    expect(getCoastDistance([createRectangle(170, 180), createRectangle(-180, -170)], 179.5)).toBe(
      COAST_FIELD.rangeTexels,
    );
  });
});
