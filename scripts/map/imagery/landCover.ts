import { MathUtils } from 'three/webgpu';

import { lerp } from '@/domain/math';

import {
  blurField,
  createField,
  getCatmullRomWeights,
  getRowLatitude,
  resampleChannel,
  type Field,
  type TexelWindow,
} from '../raster/field';
import type { Raster } from '../raster/raster';
import { parseHexColor, RGB_CHANNELS } from './rgb';

const { smoothstep } = MathUtils;

export interface LandCover {
  /** Red, green and blue of the satellite image, with land extended over the water beside it. */
  channels: Field[];
  /** 1 on the lakes that the satellite image shows and the land polygons lack. */
  lakeCoverage: Field;
}

/** For islands smaller than a texel of the satellite image. */
const ISLET_COLOR = parseHexColor('#33461F');
/** Outside these latitudes, such islands are white. */
const GREEN_ISLET_LATITUDES = { south: -58, north: 74 };
const ISLET_WEIGHT = 0.002;
const COASTAL_TEXEL_WEIGHT = 0.02;
const SHORE_SIGMA = 0.8;
const EXTENSION_SIGMA = 1.6;

// Ranges over which a classification goes from 0 to 1.
const SEA_BLUE_RATIO_RANGE = [1.05, 1.3] as const;
const LAND_BRIGHTNESS_RANGE = [0.05, 0.1] as const;
const INLAND_MASK_RANGE = [0.7, 0.99] as const;
const NEAR_WATER_RANGE = [0.02, 0.3] as const;
const LAKE_RANGE = [0.2, 0.45] as const;

/** 1 where the color is the blue of the sea or the black of a lake. */
function getWaterRatio(red: number, green: number, blue: number): number {
  const brightness = Math.max(red, green, Number.EPSILON);
  return Math.max(
    smoothstep(blue / brightness, ...SEA_BLUE_RATIO_RANGE),
    1 - smoothstep(brightness, ...LAND_BRIGHTNESS_RANGE),
  );
}

/** The satellite image mixes water into its shore texels, so those take the color further inland. */
export function createLandCover(image: Raster, landMask: Field, window: TexelWindow): LandCover {
  const { size } = window;
  const source = RGB_CHANNELS.map(channel =>
    resampleChannel(image, channel, window, getCatmullRomWeights).map(byte => byte / 255),
  );
  const water = blurField(
    createField(size, index => getWaterRatio(source[0][index], source[1][index], source[2][index])),
    SHORE_SIGMA,
  );
  const inland = blurField(landMask, SHORE_SIGMA).map(mask =>
    smoothstep(mask, ...INLAND_MASK_RANGE),
  );
  const weights = createField(size, index => {
    const maskWeight = lerp(COASTAL_TEXEL_WEIGHT * landMask[index], 1, inland[index]);
    return maskWeight * (1 - smoothstep(water[index], ...NEAR_WATER_RANGE));
  });
  const weightSums = blurField(weights, EXTENSION_SIGMA);

  const channels = source.map((values, channel) => {
    const weightedValues = createField(size, index => values[index] * weights[index]);
    const weightedSums = blurField(weightedValues, EXTENSION_SIGMA);
    return createField(size, (index, _, row) => {
      const latitude = getRowLatitude(window, row);
      const isGreen =
        latitude > GREEN_ISLET_LATITUDES.south && latitude < GREEN_ISLET_LATITUDES.north;
      const isletValue = isGreen ? ISLET_COLOR[channel] : 1;
      const nearbyValue =
        (weightedSums[index] + isletValue * ISLET_WEIGHT) / (weightSums[index] + ISLET_WEIGHT);
      return lerp(nearbyValue, values[index], weights[index]);
    });
  });
  const lakeCoverage = createField(
    size,
    index => smoothstep(water[index] * inland[index], ...LAKE_RANGE) * inland[index],
  );
  return { channels, lakeCoverage };
}
