import { MathUtils } from 'three/webgpu';

import type { Coordinates } from '@/domain/geodesy';
import { clamp, lerp } from '@/domain/math';

import { MAX_TERRAIN_HEIGHT } from './assetFormats';

/** Equirectangular terrain samples, `width` by `width / 2`. */
export interface TerrainGrid {
  samples: Uint8Array;
  width: number;
}

/** The displaced radius at `coordinates`, interpolated as the GPU's bilinear filter does. */
export function getTerrainRadius(
  { samples, width }: TerrainGrid,
  { latitude, longitude }: Coordinates,
): number {
  const lastRow = width / 2 - 1;
  const x = MathUtils.euclideanModulo(((longitude + 180) / 360) * width - 0.5, width);
  const y = clamp(((90 - latitude) / 360) * width - 0.5, 0, lastRow);
  const column = Math.floor(x);
  const row = Math.floor(y);
  const sampleRow = (rowIndex: number): number =>
    lerp(
      samples[rowIndex * width + column],
      samples[rowIndex * width + ((column + 1) % width)],
      x - column,
    );
  const sample = lerp(sampleRow(row), sampleRow(Math.min(row + 1, lastRow)), y - row);
  return 1 + (sample / 255) * MAX_TERRAIN_HEIGHT;
}
