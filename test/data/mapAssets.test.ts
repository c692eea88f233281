import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

import { getDistanceKm } from '@/domain/geodesy';
import {
  ASSET_PATHS,
  COAST_FIELD,
  MAX_TERRAIN_HEIGHT,
  TERRAIN_GRID_WIDTH,
} from '@/globe/map/assetFormats';
import { getTerrainRadius } from '@/globe/map/terrainGrid';
import {
  FINEST_LEVEL,
  getLevelWidth,
  getReliefTilePath,
  getTileIndex,
  getTilePath,
  getTileSpanDegrees,
  listTiles,
  TILE_GUTTER,
  TILE_LEVELS,
  TILE_SIZE,
} from '@/globe/map/tiles/tileGrid';
import {
  COARSE_VECTOR_LEVEL,
  FINE_VECTOR_LEVEL,
  getVectorTilePath,
  parseVectorTile,
  type VectorLayer,
} from '@/globe/map/vector/vectorTileFormat';

import { isInsidePolygon } from '../../scripts/map/isInsidePolygon';
import { decodeLayer } from '../globe/map/decodeVectorTile';

const ASSET_DIRECTORY = 'assets/map';

async function readCoastAlpha(latitude: number, longitude: number) {
  const x = Math.floor(((longitude + 180) / 360) * getLevelWidth(FINEST_LEVEL));
  const y = Math.floor(((90 - latitude) / 360) * getLevelWidth(FINEST_LEVEL));
  const tile = {
    level: FINEST_LEVEL,
    column: Math.floor(x / TILE_SIZE),
    row: Math.floor(y / TILE_SIZE),
  };
  const texel = await sharp(join(ASSET_DIRECTORY, getTilePath(tile)))
    .extract({
      left: (x % TILE_SIZE) + TILE_GUTTER,
      top: (y % TILE_SIZE) + TILE_GUTTER,
      width: 1,
      height: 1,
    })
    .ensureAlpha()
    .raw()
    .toBuffer();
  return texel[3];
}

describe('bundled map assets', () => {
  it('has every file that the layers read', () => {
    const paths = [
      ...Object.values(ASSET_PATHS),
      ...TILE_LEVELS.flatMap(listTiles).map(getTilePath),
      ...listTiles(FINEST_LEVEL).map(getReliefTilePath),
      ...listTiles(COARSE_VECTOR_LEVEL).map(getVectorTilePath),
    ];

    expect(paths.filter(path => !existsSync(join(ASSET_DIRECTORY, path)))).toEqual([]);
  });

  it('stays within 60 MB, with every other bundled asset', () => {
    const byteCount = readdirSync('assets', { recursive: true, encoding: 'utf8' }).reduce(
      (sum, path) => sum + statSync(join('assets', path)).size,
      0,
    );

    expect(byteCount).toBeLessThan(60e6);
  });

  it.each([
    ['land', 'Tokyo', 35.7, 139.6],
    ['water', 'Tokyo Bay', 35.5, 139.9],
    ['land', 'Taveuni, east of 180°', -16.8, -179.93],
    ['water', 'Lake Superior', 47.7, -87.5],
  ])('encodes %s at %s', async (expected, _name, latitude, longitude) => {
    const alpha = await readCoastAlpha(latitude, longitude);

    expect(alpha > COAST_FIELD.zeroAlpha ? 'land' : 'water').toBe(expected);
  });
});

describe('bundled vector tiles', () => {
  function readWords(path: string) {
    return new Uint32Array(new Uint8Array(readFileSync(join(ASSET_DIRECTORY, path))).buffer);
  }

  function readLayer(layer: VectorLayer, latitude: number, longitude: number) {
    const spanDegrees = getTileSpanDegrees(FINE_VECTOR_LEVEL);
    const path = getVectorTilePath({
      level: FINE_VECTOR_LEVEL,
      column: Math.floor((longitude + 180) / spanDegrees),
      row: Math.floor((90 - latitude) / spanDegrees),
    });
    return decodeLayer(readWords(path), layer);
  }

  it('has a fine tile for each cell that a coarse tile lists', () => {
    const cellIndices = listTiles(COARSE_VECTOR_LEVEL)
      .flatMap(tile => parseVectorTile(readWords(getVectorTilePath(tile))))
      .map(batch => getTileIndex(batch.tile, FINE_VECTOR_LEVEL));
    const fineTileIndices = listTiles(FINE_VECTOR_LEVEL)
      .filter(tile => existsSync(join(ASSET_DIRECTORY, getVectorTilePath(tile))))
      .map(tile => getTileIndex(tile));

    expect(new Set(fineTileIndices)).toEqual(new Set(cellIndices));
  });

  it.each([
    ['land', 'San Francisco', true, 37.77, -122.43],
    ['land', 'the Golden Gate', false, 37.818, -122.478],
    ['land', 'the Sea of Marmara', false, 40.75, 27.6],
    ['land', 'the Caspian Sea', false, 42, 51],
    ['land', 'Taveuni, east of 180°', true, -16.8, -179.93],
    ['lake', 'Lake Van', true, 38.6, 42.9],
    ['urban', 'Tokyo', true, 35.7, 139.7],
  ] as const)('has %s at %s: %s', (layer, _name, expected, latitude, longitude) => {
    const { triangles } = readLayer(layer, latitude, longitude);

    expect(triangles.some(ring => isInsidePolygon([longitude, latitude], [ring]))).toBe(expected);
  });

  it.each([
    ['Edirne', true, 41.68, 26.55],
    ['the Isthmus of Perekop', false, 46.15, 33.7],
    ['Nicosia', false, 35.18, 33.36],
  ])('has a country border near %s: %s', (_name, expected, latitude, longitude) => {
    const distancesKm = readLayer('country', latitude, longitude).segments.map(([[x, y]]) =>
      getDistanceKm({ latitude, longitude }, { latitude: y, longitude: x }),
    );

    expect(Math.min(...distancesKm) < 20).toBe(expected);
  });
});

describe('bundled terrain', () => {
  const grid = {
    samples: readFileSync(join(ASSET_DIRECTORY, ASSET_PATHS.terrainGrid)),
    width: TERRAIN_GRID_WIDTH,
  };

  it('raises Tibet', () => {
    expect(getTerrainRadius(grid, { latitude: 33, longitude: 88 })).toBeGreaterThan(
      1 + 0.7 * MAX_TERRAIN_HEIGHT,
    );
  });

  it.each([
    ['the Mariana Trench', 11.3, 142.2],
    ['the 180° meridian', 0, 180],
    ['the North Pole', 90, -180],
  ])('keeps the sea flat at %s', (_name, latitude, longitude) => {
    expect(getTerrainRadius(grid, { latitude, longitude })).toBe(1);
  });
});
