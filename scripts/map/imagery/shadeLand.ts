import { MathUtils } from 'three/webgpu';

import { clamp, lerp } from '@/domain/math';

import {
  createField,
  getRowLatitude,
  sharpenField,
  type Field,
  type TexelWindow,
} from '../raster/field';
import type { LandCover } from './landCover';
import type { Relief } from './relief';
import { parseHexColor } from './rgb';
import { removeSeasonalSnow } from './snow';

const { smoothstep } = MathUtils;

const GAMMA = 0.66;
const SHARPEN_SIGMA = 1;
const SHARPEN_AMOUNT = 0.35;
const SATURATION = 0.98;
const GAIN = [0.87, 0.84, 0.85];
const LIFT = [0.05, 0.09, 0.1];
/** Shades whole ranges only: `bakeImagery` adds the finer hillshade. */
const HILLSHADE_STRENGTH = [0.16, 0.14, 0.11];
const HILLSHADE_GAIN = 19;
/** The elevation data has survey artifacts under the ice sheets, so their hillshade is faint. */
const ICE_SHEET_HILLSHADE_RATIO = 0.1;
const ICE_SHEET_LATITUDES = [58, 64] as const;
const ICE_BLUE_RANGE = [0.8, 0.97] as const;
/** The satellite image shows ice as flat white, so it is tinted blue where it is low or rough. */
const ICE_ABSORPTION = [0.17, 0.11, 0.035];
const ICE_TINT_ELEVATIONS_M = [-500, 3800] as const;
const ICE_TEXTURE_GAIN = 7;
/** The image has a ring-shaped artifact around the South Pole. */
const ICE_TEXTURE_LATITUDES = [-88.5, -86] as const;
const LAKE_COLOR = parseHexColor('#1A527F');

/** The red, green and blue of the land: the satellite image, graded and hillshaded. */
export function shadeLand(cover: LandCover, relief: Relief, window: TexelWindow): Field[] {
  const { size } = window;
  const channels = removeSeasonalSnow(cover.channels, relief.elevationM, window)
    .map(values => createField(size, index => clamp(values[index], 0, 1) ** GAMMA))
    .map(values => sharpenField(values, SHARPEN_SIGMA, SHARPEN_AMOUNT));
  const [red, green, blue] = channels;

  const iceSheet = createField(size, (index, _, row) => {
    const polarRatio = smoothstep(Math.abs(getRowLatitude(window, row)), ...ICE_SHEET_LATITUDES);
    return polarRatio * smoothstep(blue[index], ...ICE_BLUE_RANGE);
  });
  const light = createField(size, index => {
    const strength = lerp(1, ICE_SHEET_HILLSHADE_RATIO, iceSheet[index]);
    return strength * Math.tanh(HILLSHADE_GAIN * relief.litSlope[index]);
  });
  const iceTint = createField(size, (index, _, row) => {
    const roughness =
      (1 - red[index]) * smoothstep(getRowLatitude(window, row), ...ICE_TEXTURE_LATITUDES);
    const lowlandRatio = 1 - smoothstep(relief.elevationM[index], ...ICE_TINT_ELEVATIONS_M);
    return iceSheet[index] * (lowlandRatio + ICE_TEXTURE_GAIN * roughness);
  });
  return channels.map((values, channel) =>
    createField(size, index => {
      const gray = (red[index] + green[index] + blue[index]) / 3;
      const graded = lerp(gray, values[index], SATURATION) * GAIN[channel] + LIFT[channel];
      const tinted = graded * (1 - ICE_ABSORPTION[channel] * iceTint[index]);
      const shaded = tinted * (1 + HILLSHADE_STRENGTH[channel] * light[index]);
      return lerp(shaded, LAKE_COLOR[channel], cover.lakeCoverage[index]);
    }),
  );
}
