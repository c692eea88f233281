import sharp, { type Channels, type Sharp, type WebpOptions } from 'sharp';

import { ASSET_PATHS } from '@/globe/map/assetFormats';
import {
  FINEST_LEVEL,
  getLevelWidth,
  getTilePath,
  listTiles,
  PADDED_TILE_SIZE,
  TILE_GUTTER,
  TILE_LEVELS,
  TILE_SIZE,
  type Tile,
} from '@/globe/map/tiles/tileGrid';

import { createAssetFile, type OutputFile } from '../outputFile';
import { getSampleIndex, type Raster } from '../raster/raster';

const TILE_ENCODING: WebpOptions = { quality: 95, smartSubsample: true };
const BASE_ENCODING: WebpOptions = { quality: 90, smartSubsample: true };

function openImage({ samples, width, channelCount }: Raster): Sharp {
  const height = samples.length / width / channelCount;
  return sharp(samples, { raw: { width, height, channels: channelCount as Channels } });
}

/** Cuts `tile` and its gutter out of `layers`, whose channels it interleaves. */
function encodeTile(tile: Tile, layers: readonly Raster[]): Promise<Buffer> {
  const channelCount = layers.reduce((sum, layer) => sum + layer.channelCount, 0);
  const samples = new Uint8Array(PADDED_TILE_SIZE ** 2 * channelCount);
  const left = tile.column * TILE_SIZE - TILE_GUTTER;
  const top = tile.row * TILE_SIZE - TILE_GUTTER;
  let offset = 0;
  for (let row = top; row < top + PADDED_TILE_SIZE; row++) {
    for (let column = left; column < left + PADDED_TILE_SIZE; column++) {
      for (const layer of layers) {
        const sampleIndex = getSampleIndex(layer, column, row);
        for (let channel = 0; channel < layer.channelCount; channel++) {
          samples[offset++] = layer.samples[sampleIndex + channel];
        }
      }
    }
  }
  return openImage({ samples, width: PADDED_TILE_SIZE, channelCount })
    .webp(TILE_ENCODING)
    .toBuffer();
}

/** The base image and every tile. The finest tiles carry `coastField` as their alpha. */
export async function encodeImagery(image: Raster, coastField: Raster): Promise<OutputFile[]> {
  const baseImage = openImage(image).resize(getLevelWidth(0)).webp(BASE_ENCODING);
  const files = [createAssetFile(ASSET_PATHS.baseImage, await baseImage.toBuffer())];

  for (const level of TILE_LEVELS) {
    const width = getLevelWidth(level);
    const samples = await openImage(image).resize(width).raw().toBuffer();
    const levelImage = { ...image, samples, width };
    const layers = level === FINEST_LEVEL ? [levelImage, coastField] : [levelImage];
    for (const tile of listTiles(level)) {
      files.push(createAssetFile(getTilePath(tile), await encodeTile(tile, layers)));
    }
  }
  return files;
}
