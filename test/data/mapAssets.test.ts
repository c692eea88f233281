import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';

import { loadGlyphMetrics } from '@/data/glyphMetrics';
import { loadLabelAnchors } from '@/data/mapLabels';
import {
  ASSET_PATHS,
  COAST_FIELD,
  MAX_TERRAIN_HEIGHT,
  TERRAIN_GRID_WIDTH,
} from '@/globe/map/assetFormats';
import { getTerrainRadius } from '@/globe/map/terrainGrid';
import { ATLAS_SIZE } from '@/globe/map/tiles/TileAtlas';
import {
  FINEST_LEVEL,
  getLevelWidth,
  getTilePath,
  listTiles,
  TILE_GUTTER,
  TILE_LEVELS,
  TILE_SIZE,
} from '@/globe/map/tiles/tileGrid';
import { tectonics } from '@/i18n/en/tectonics';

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
    ];

    expect(paths.filter(path => !existsSync(join(ASSET_DIRECTORY, path)))).toEqual([]);
  });

  it('stays within 30 MB', () => {
    const byteCount = readdirSync(ASSET_DIRECTORY, { recursive: true, encoding: 'utf8' }).reduce(
      (sum, path) => sum + statSync(join(ASSET_DIRECTORY, path)).size,
      0,
    );

    expect(byteCount).toBeLessThan(30e6);
  });

  it('stays within 200 MB of textures, even with mipmaps on every image', async () => {
    const imagePaths = Object.values(ASSET_PATHS).filter(path => path.endsWith('.webp'));
    const sizes = await Promise.all(
      imagePaths.map(path => sharp(join(ASSET_DIRECTORY, path)).metadata()),
    );
    const texelCount = sizes.reduce(
      (sum, { width, height }) => sum + (width * height * 4) / 3,
      ATLAS_SIZE ** 2,
    );

    expect(4 * texelCount).toBeLessThan(200e6);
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

  it('has a glyph for every character of every label', () => {
    const plateNames = Object.values(tectonics.plates).map(name => name.toUpperCase());
    const text = [
      ...loadLabelAnchors('city').keys,
      ...Object.values(tectonics.boundaries),
      ...plateNames,
    ].join('');
    const characters = [...new Set(text.replaceAll('\n', ''))];

    expect(characters.filter(character => !loadGlyphMetrics().glyphs[character])).toEqual([]);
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
