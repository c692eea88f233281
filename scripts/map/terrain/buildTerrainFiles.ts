import type { WebpOptions } from 'sharp';

import { clamp } from '@/domain/math';
import {
  ASSET_PATHS,
  MAX_TERRAIN_ELEVATION_M,
  RELIEF_DEPTH,
  TERRAIN_GRID_WIDTH,
} from '@/globe/map/assetFormats';
import {
  FINEST_LEVEL,
  getLevelWidth,
  getReliefTilePath,
  listTiles,
} from '@/globe/map/tiles/tileGrid';

import type { SourcePaths } from '../buildOptions';
import { createAssetFile, type OutputFile } from '../outputFile';
import { encodeTile, resizeRaster } from '../raster/encodeTiles';
import { createRaster, type Raster } from '../raster/raster';
import { readElevationRaster, readGrayRaster } from '../raster/readRasters';

const RELIEF_ENCODING: WebpOptions = { quality: 75 };
/** Depths are smoothed to this width, which hides the source's grid and survey tracks. */
const DEPTH_GRID_WIDTH = 2880;
/** Green removed per step of blue added, so that the depth leaves WebP's luma unchanged. */
const GREEN_PER_BLUE = 0.114 / 0.587;

/** One byte a texel, from `getRatio`, which is clamped to [0, 1]. */
function quantizeElevation(
  { samples, width }: Raster,
  getRatio: (elevationM: number) => number,
): Raster<Uint8Array> {
  const raster = createRaster(width, 1);
  samples.forEach((elevationM, index) => {
    raster.samples[index] = Math.round(255 * clamp(getRatio(elevationM), 0, 1));
  });
  return raster;
}

async function buildReliefImage(elevation: Raster, hillshadePath: string): Promise<Raster> {
  const { maxDepthM, maxBlueSteps } = RELIEF_DEPTH;
  const width = getLevelWidth(FINEST_LEVEL);
  const sourceDepths = quantizeElevation(elevation, elevationM =>
    Math.sqrt(Math.max(0, -elevationM) / maxDepthM),
  );
  const smoothDepths = await resizeRaster(sourceDepths, DEPTH_GRID_WIDTH, 'linear');
  const depths = await resizeRaster(smoothDepths, width);
  const hillshade = await resizeRaster(await readGrayRaster(hillshadePath), width);

  const image = createRaster(width, 3);
  const bytes = new Uint8ClampedArray(image.samples.buffer);
  hillshade.samples.forEach((gray, texel) => {
    const blueSteps = (depths.samples[texel] / 255) * maxBlueSteps;
    bytes[3 * texel] = gray;
    bytes[3 * texel + 1] = gray - GREEN_PER_BLUE * blueSteps;
    bytes[3 * texel + 2] = gray + blueSteps;
  });
  return image;
}

/** The land heights, and the relief tiles that shade the vector map. */
export async function buildTerrainFiles(paths: SourcePaths): Promise<OutputFile[]> {
  const elevation = await readElevationRaster(paths.elevation);
  const heights = quantizeElevation(elevation, elevationM => elevationM / MAX_TERRAIN_ELEVATION_M);
  const grid = await resizeRaster(heights, TERRAIN_GRID_WIDTH, 'mitchell');
  const files = [createAssetFile(ASSET_PATHS.terrainGrid, grid.samples)];

  const reliefImage = await buildReliefImage(elevation, paths.hillshade);
  for (const tile of listTiles(FINEST_LEVEL)) {
    const content = await encodeTile(tile, [reliefImage], RELIEF_ENCODING);
    files.push(createAssetFile(getReliefTilePath(tile), content));
  }
  return files;
}
