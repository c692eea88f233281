import sharp, { type Sharp } from 'sharp';

import {
  FINEST_LEVEL,
  getLevelWidth,
  getTilePath,
  listTiles,
  TILE_GUTTER,
  TILE_SIZE,
} from '@/globe/map/tiles/tileGrid';

/** Only the finest level has the coast field, but half its resolution is enough. */
const SCALE = 0.5;
const SCALED_TILE_SIZE = TILE_SIZE * SCALE;

/** Joins the bundled tiles, each passed through `convertTile`, into one equirectangular image. */
export async function stitchTiles(convertTile: (tile: Sharp) => Sharp): Promise<Sharp> {
  const width = getLevelWidth(FINEST_LEVEL) * SCALE;
  const tiles = await Promise.all(
    listTiles(FINEST_LEVEL).map(async tile => ({
      input: await convertTile(sharp(`assets/map/${getTilePath(tile)}`))
        .extract({ left: TILE_GUTTER, top: TILE_GUTTER, width: TILE_SIZE, height: TILE_SIZE })
        .resize(SCALED_TILE_SIZE)
        .png()
        .toBuffer(),
      left: tile.column * SCALED_TILE_SIZE,
      top: tile.row * SCALED_TILE_SIZE,
    })),
  );
  const canvas = sharp({ create: { width, height: width / 2, channels: 3, background: 'black' } });
  return canvas.composite(tiles);
}
