import { BASE_IMAGE_WIDTH } from '../assetFormats';

/** A square of the equirectangular image of one level, counted from its north-west corner. */
export interface Tile {
  level: number;
  column: number;
  row: number;
}

/** Level 0 is the base image, and each level is twice as wide as the one before. */
export const TILE_LEVELS = [1, 2] as const;
export const FINEST_LEVEL = TILE_LEVELS[TILE_LEVELS.length - 1];

export const TILE_SIZE = 512;
/** Texels repeated from the neighbors on each side, so that filtering shows no seam. */
export const TILE_GUTTER = 8;
export const PADDED_TILE_SIZE = TILE_SIZE + 2 * TILE_GUTTER;

/** A level is opaque below the first of these texels per pixel, and unused above the second. */
export const LEVEL_FADE_TEXELS_PER_PIXEL = [1.5, 1.9] as const;
/** Denser screens use the tiles of this pixel ratio: finer ones would not look sharper. */
export const MAX_IMAGERY_PIXEL_RATIO = 2;

export function getLevelWidth(level: number): number {
  return BASE_IMAGE_WIDTH * 2 ** level;
}

export function getColumnCount(level: number): number {
  return getLevelWidth(level) / TILE_SIZE;
}

export function listTiles(level: number): Tile[] {
  const columnCount = getColumnCount(level);
  return Array.from({ length: columnCount ** 2 / 2 }, (_, index) => ({
    level,
    column: index % columnCount,
    row: Math.floor(index / columnCount),
  }));
}

export function getTilePath({ level, column, row }: Tile): string {
  return `tiles/${level}/${column}-${row}.webp`;
}
