import type { Coordinates } from '@/domain/geodesy';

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

/** Tiles start loading below this width. */
export const MAX_TILED_VIEW_WIDTH_KM = 9000;
/** Wider views, which include the whole Earth on any screen, free the tiles' GPU memory. */
export const TILE_RELEASE_VIEW_WIDTH_KM = 10_000;
/** The vector map and its relief start loading at this width, before they show. */
export const MAX_VECTOR_VIEW_WIDTH_KM = 1200;

/** Keeps `wasTiled` between the two widths, so that a zoom back and forth reloads nothing. */
export function isTiledView(viewWidthKm: number, wasTiled: boolean): boolean {
  return viewWidthKm < (wasTiled ? TILE_RELEASE_VIEW_WIDTH_KM : MAX_TILED_VIEW_WIDTH_KM);
}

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

/** Relief tiles exist at `FINEST_LEVEL` only. */
export function getReliefTilePath({ column, row }: Tile): string {
  return `relief/${column}-${row}.webp`;
}

export function getTileSpanDegrees(level: number): number {
  return 360 / getColumnCount(level);
}

export function getTileCenter({ level, column, row }: Tile): Coordinates {
  const spanDegrees = getTileSpanDegrees(level);
  return {
    latitude: 90 - (row + 0.5) * spanDegrees,
    longitude: (column + 0.5) * spanDegrees - 180,
  };
}

/** The tiles of `level` that `tile` covers. */
export function listDescendants(tile: Tile, level: number): Tile[] {
  const sideCount = 2 ** (level - tile.level);
  return Array.from({ length: sideCount ** 2 }, (_, index) => ({
    level,
    column: tile.column * sideCount + (index % sideCount),
    row: tile.row * sideCount + Math.floor(index / sideCount),
  }));
}

/** The row-major index, among the tiles of `level`, of the one that contains `tile`. */
export function getTileIndex(tile: Tile, level = tile.level): number {
  const sideCount = 2 ** (tile.level - level);
  const row = Math.floor(tile.row / sideCount);
  return row * getColumnCount(level) + Math.floor(tile.column / sideCount);
}
