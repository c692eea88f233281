import sharp from 'sharp';

import { clamp } from '@/domain/math';
import { MAX_TERRAIN_ELEVATION_M } from '@/globe/map/assetFormats';
import type { TerrainGrid } from '@/globe/map/terrainGrid';

import type { Raster } from './raster/raster';

export async function buildTerrainGrid(elevation: Raster, width: number): Promise<TerrainGrid> {
  const heights = new Uint8Array(elevation.samples.length).map((_, index) =>
    Math.round(255 * clamp(elevation.samples[index] / MAX_TERRAIN_ELEVATION_M, 0, 1)),
  );
  const raw = { width: elevation.width, height: elevation.width / 2, channels: 1 } as const;
  const samples = await sharp(heights, { raw })
    .resize({ width, kernel: 'mitchell' })
    .extractChannel(0)
    .raw()
    .toBuffer();
  return { samples, width };
}
