import { MathUtils } from 'three/webgpu';

import { clamp } from '@/domain/math';

import { createField, getRowLatitude, type Field, type TexelWindow } from '../raster/field';
import type { Relief } from './relief';
import { parseHexColor, RGB_CHANNELS } from './rgb';

const { mapLinear, smoothstep } = MathUtils;

const MAX_DEPTH_M = 9000;
const SHELF_DEPTH_M = 200;
const DEPTH_STOPS = [
  { depthM: 0, color: parseHexColor('#1A5783') },
  { depthM: SHELF_DEPTH_M, color: parseHexColor('#154A78') },
  { depthM: 2000, color: parseHexColor('#103B68') },
  { depthM: 3500, color: parseHexColor('#0D3059') },
  { depthM: 5000, color: parseHexColor('#0A2447') },
  { depthM: 6500, color: parseHexColor('#071936') },
  { depthM: MAX_DEPTH_M, color: parseHexColor('#030A1E') },
];
const HILLSHADE_STRENGTH = 0.38;
const HILLSHADE_GAIN = 23;
/** Shading fades out towards the North Pole, where north-west has no single direction. */
const POLAR_FADE_LATITUDES = [82, 89.5] as const;
const CONTOUR_INTERVAL_M = 1000;
const CONTOUR_COLOR = [0.01, 0.019, 0.024];
const CONTOUR_HALF_WIDTH_TEXELS = 0.9;
/** Contours show on slopes only: on a plain they would trace noise. In meters per texel. */
const CONTOUR_GRADIENT_RANGE_M = [30, 120] as const;

/** For each channel, its value at every whole meter of depth. */
const DEPTH_RAMPS = RGB_CHANNELS.map(channel =>
  Float32Array.from({ length: MAX_DEPTH_M }, (_, depthM) => {
    const stopIndex = DEPTH_STOPS.findIndex(stop => stop.depthM > depthM);
    const [upper, lower] = DEPTH_STOPS.slice(stopIndex - 1);
    return mapLinear(
      depthM,
      upper.depthM,
      lower.depthM,
      upper.color[channel],
      lower.color[channel],
    );
  }),
);

function getContourOpacity(depthM: number, gradientM: number): number {
  const contourDepthM = Math.max(1, Math.round(depthM / CONTOUR_INTERVAL_M)) * CONTOUR_INTERVAL_M;
  const halfWidthM = CONTOUR_HALF_WIDTH_TEXELS * gradientM;
  const coverage = 1 - smoothstep(Math.abs(depthM - contourDepthM), 0, halfWidthM);
  return coverage * smoothstep(gradientM, ...CONTOUR_GRADIENT_RANGE_M);
}

/** The red, green and blue of the seabed: tinted by depth, with hillshade and contours. */
export function shadeSea(
  { elevationM, gradientM, litSlope }: Relief,
  window: TexelWindow,
): Field[] {
  const hillshade = createField(window.size, (index, _, row) => {
    // Near the coast, the coarse elevation data gives the slope of the land, not of the seabed.
    const offshoreRatio = smoothstep(-elevationM[index], 0, SHELF_DEPTH_M);
    const polarRatio = smoothstep(getRowLatitude(window, row), ...POLAR_FADE_LATITUDES);
    const slope = litSlope[index] * offshoreRatio * (1 - polarRatio);
    return 1 + HILLSHADE_STRENGTH * Math.tanh(HILLSHADE_GAIN * slope);
  });
  const contours = createField(window.size, index =>
    getContourOpacity(-elevationM[index], gradientM[index]),
  );
  return DEPTH_RAMPS.map((ramp, channel) =>
    createField(window.size, index => {
      const depthM = clamp(Math.floor(-elevationM[index]), 0, MAX_DEPTH_M - 1);
      return ramp[depthM] * hillshade[index] + CONTOUR_COLOR[channel] * contours[index];
    }),
  );
}
