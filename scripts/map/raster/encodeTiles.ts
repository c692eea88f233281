import sharp, { type Channels, type KernelEnum, type Sharp, type WebpOptions } from 'sharp';

import { PADDED_TILE_SIZE, TILE_GUTTER, TILE_SIZE, type Tile } from '@/globe/map/tiles/tileGrid';

import { getSampleIndex, type Raster } from './raster';

export function openImage({ samples, width, channelCount }: Raster): Sharp {
  const height = samples.length / width / channelCount;
  return sharp(samples, { raw: { width, height, channels: channelCount as Channels } });
}

export async function resizeRaster(
  raster: Raster<Uint8Array>,
  width: number,
  kernel: keyof KernelEnum = 'lanczos3',
): Promise<Raster<Uint8Array>> {
  const samples = await openImage(raster)
    .resize({ width, kernel })
    .toColorspace(raster.channelCount === 1 ? 'b-w' : 'srgb')
    .raw()
    .toBuffer();
  return { ...raster, samples, width };
}

/** Cuts `tile` and its gutter out of `layers`, whose channels it interleaves. */
export function encodeTile(
  tile: Tile,
  layers: readonly Raster[],
  options: WebpOptions,
): Promise<Buffer> {
  const size = PADDED_TILE_SIZE;
  const channelCount = layers.reduce((sum, layer) => sum + layer.channelCount, 0);
  const samples = new Uint8Array(size ** 2 * channelCount);
  const left = tile.column * TILE_SIZE - TILE_GUTTER;
  const top = tile.row * TILE_SIZE - TILE_GUTTER;
  let offset = 0;
  for (let row = top; row < top + size; row++) {
    for (let column = left; column < left + size; column++) {
      for (const layer of layers) {
        const sampleIndex = getSampleIndex(layer, column, row);
        for (let channel = 0; channel < layer.channelCount; channel++) {
          samples[offset++] = layer.samples[sampleIndex + channel];
        }
      }
    }
  }
  return openImage({ samples, width: size, channelCount }).webp(options).toBuffer();
}
