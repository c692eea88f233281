import { GRAIN_SIZE } from '@/globe/map/assetFormats';

import { blurField, createField } from '../raster/field';
import { simulateErosion } from './simulateErosion';

const SMOOTHING_SIGMA = 0.6;
const APRON = 4;

/** A decorative hillshade, lit from the north-west, for detail that the elevation data lacks. */
export function buildGrain(): Uint8Array {
  const tiledHeights = simulateErosion(GRAIN_SIZE);
  const size = GRAIN_SIZE + 2 * APRON;
  const heights = blurField(
    createField(
      size,
      (_, column, row) => tiledHeights[(row % GRAIN_SIZE) * GRAIN_SIZE + (column % GRAIN_SIZE)],
    ),
    SMOOTHING_SIGMA,
  );
  const hillshade = createField(GRAIN_SIZE, (_, column, row) => {
    const index = (row + APRON) * size + column + APRON;
    const litSlope = (heights[index + size + 1] - heights[index]) * Math.SQRT1_2;
    return 127.5 * (1 + litSlope);
  });
  return new Uint8Array(new Uint8ClampedArray(hillshade));
}
