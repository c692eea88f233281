import { MathUtils } from 'three/webgpu';

import { isInsideBox, type BoundingBox } from '@/domain/boundingBox';
import { clamp } from '@/domain/math';

import {
  createField,
  getColumnLongitude,
  getRowLatitude,
  type Field,
  type TexelWindow,
} from '../raster/field';
import { parseHexColor } from './rgb';

const { inverseLerp, smoothstep } = MathUtils;

const TUNDRA_COLOR = parseHexColor('#1E3013');
const MAX_REMOVED_RATIO = 0.91;
const GREENLAND_BOXES: BoundingBox[] = [
  [-58, 58, -26, 85],
  [-26, 67.5, -10, 85],
  [-74, 75, -58, 80],
];
/** Pale grassland, which its color alone does not tell from thin snow. */
const STEPPE_BOXES: BoundingBox[] = [
  [-122, 45, -95, 57],
  [15, 45, 128, 57],
];

// Ranges over which a ratio goes from 0 to 1.
const BARE_TO_SNOW_BLUE_RANGE = [0.08, 1] as const;
const SUBARCTIC_LATITUDES = [48, 51] as const;
const NORTH_OF_STEPPE_LATITUDES = [53, 57] as const;
const ARCTIC_LATITUDES = [69, 80] as const;
const ALPINE_ELEVATIONS_M = [450, 2300] as const;

/** Replaces the spring snow of subarctic lowlands, on which markers are hard to see, with tundra. */
export function removeSeasonalSnow(
  channels: readonly Field[],
  elevationM: Field,
  window: TexelWindow,
): Field[] {
  const [, , blue] = channels;
  const removedCoverage = createField(window.size, (index, column, row) => {
    const latitude = getRowLatitude(window, row);
    const longitude = getColumnLongitude(window, column);
    if (
      latitude < SUBARCTIC_LATITUDES[0] ||
      GREENLAND_BOXES.some(box => isInsideBox({ latitude, longitude }, box))
    ) {
      return 0;
    }
    const snowCoverage = clamp(inverseLerp(...BARE_TO_SNOW_BLUE_RANGE, blue[index]), 0, 1);
    const isSteppe = STEPPE_BOXES.some(box => isInsideBox({ latitude, longitude }, box));
    const [southLatitude, northLatitude] = isSteppe
      ? NORTH_OF_STEPPE_LATITUDES
      : SUBARCTIC_LATITUDES;
    const seasonalRatio =
      smoothstep(latitude, southLatitude, northLatitude) *
      (1 - smoothstep(latitude, ...ARCTIC_LATITUDES)) *
      (1 - smoothstep(elevationM[index], ...ALPINE_ELEVATIONS_M));
    return MAX_REMOVED_RATIO * snowCoverage * seasonalRatio;
  });
  return channels.map((values, channel) =>
    createField(
      window.size,
      index => values[index] - removedCoverage[index] * (1 - TUNDRA_COLOR[channel]),
    ),
  );
}
