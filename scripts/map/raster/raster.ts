import { clamp } from '@/domain/math';

/** A whole-world equirectangular raster, `width / 2` high, with interleaved channels. */
export interface Raster<Samples = Uint8Array | Int16Array> {
  samples: Samples;
  width: number;
  channelCount: number;
}

/** The index of a texel's first sample. Columns wrap at 180° and rows stop at the poles. */
export function getSampleIndex(
  { width, channelCount }: Raster,
  column: number,
  row: number,
): number {
  const clampedRow = clamp(row, 0, width / 2 - 1);
  return (clampedRow * width + ((column + width) % width)) * channelCount;
}

export function createRaster(width: number, channelCount: number): Raster<Uint8Array> {
  return { samples: new Uint8Array((channelCount * width ** 2) / 2), width, channelCount };
}
