import type { WebpOptions } from 'sharp';

import { ASSET_PATHS, BASE_IMAGE_WIDTH } from '@/globe/map/assetFormats';
import {
  FINEST_LEVEL,
  getLevelWidth,
  getTilePath,
  listTiles,
  TILE_LEVELS,
} from '@/globe/map/tiles/tileGrid';

import type { SourcePaths } from '../buildOptions';
import { createAssetFile, type OutputFile } from '../outputFile';
import { encodeTile, openImage, resizeRaster } from '../raster/encodeTiles';
import type { Raster } from '../raster/raster';
import { readColorRaster, readElevationRaster, readGrayRaster } from '../raster/readRasters';
import { readPolygonFeatures } from '../readPolygonFeatures';
import { bakeImagery } from './bakeImagery';
import { buildCoastField } from './buildCoastField';

const TILE_ENCODING: WebpOptions = { quality: 85, smartSubsample: true };
const BASE_ENCODING: WebpOptions = { quality: 86, smartSubsample: true };

async function encodeBaseImage(
  image: Raster<Uint8Array>,
  coastField: Raster<Uint8Array>,
): Promise<Buffer> {
  const { samples, width } = await resizeRaster(coastField, BASE_IMAGE_WIDTH, 'linear');
  return openImage(await resizeRaster(image, width))
    .joinChannel(Buffer.from(samples), { raw: { width, height: width / 2, channels: 1 } })
    .webp(BASE_ENCODING)
    .toBuffer();
}

/** The base image and every imagery tile, each with the coast field as its alpha. */
export async function buildImageryFiles(paths: SourcePaths): Promise<OutputFile[]> {
  const coastField = buildCoastField(
    { land: readPolygonFeatures(paths.land), lakes: readPolygonFeatures(paths.lakes) },
    getLevelWidth(FINEST_LEVEL),
  );
  const image = await bakeImagery({
    satelliteImage: await readColorRaster(paths.imagery),
    elevation: await readElevationRaster(paths.elevation),
    hillshade: await readGrayRaster(paths.hillshade),
    coastField,
  });
  const files = [createAssetFile(ASSET_PATHS.baseImage, await encodeBaseImage(image, coastField))];

  for (const level of TILE_LEVELS) {
    const width = getLevelWidth(level);
    const layers = [
      await resizeRaster(image, width),
      await resizeRaster(coastField, width, 'linear'),
    ];
    for (const tile of listTiles(level)) {
      files.push(createAssetFile(getTilePath(tile), await encodeTile(tile, layers, TILE_ENCODING)));
    }
  }
  return files;
}
