import sharp, { type OutputInfo } from 'sharp';

import type { Raster } from './raster';

/** An elevation file stores meters plus this offset. */
const ELEVATION_OFFSET_M = 12_000;

function assertEquirectangular(path: string, { width, height }: OutputInfo): void {
  if (width !== 2 * height) {
    throw new RangeError(
      `${path} must be twice as wide as it is high, received ${width}×${height}`,
    );
  }
}

export async function readColorRaster(path: string): Promise<Raster<Uint8Array>> {
  const { data, info } = await sharp(path)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  assertEquirectangular(path, info);
  return { samples: data, width: info.width, channelCount: info.channels };
}

export async function readGrayRaster(path: string): Promise<Raster<Uint8Array>> {
  const { data, info } = await sharp(path)
    .extractChannel(0)
    .raw()
    .toBuffer({ resolveWithObject: true });
  assertEquirectangular(path, info);
  return { samples: data, width: info.width, channelCount: 1 };
}

/** Samples are meters above sea level. */
export async function readElevationRaster(path: string): Promise<Raster<Int16Array>> {
  const { space } = await sharp(path).metadata();
  if (space !== 'grey16') {
    throw new TypeError(`${path} must be a 16-bit grayscale image, received color space ${space}`);
  }
  const { data, info } = await sharp(path)
    .toColorspace('grey16')
    .raw({ depth: 'ushort' })
    .toBuffer({ resolveWithObject: true });
  assertEquirectangular(path, info);
  const storedValues = new Int16Array(data.buffer, data.byteOffset, info.width * info.height);
  const samples = storedValues.map(value => value - ELEVATION_OFFSET_M);
  return { samples, width: info.width, channelCount: 1 };
}
