import { KM_PER_DEGREE } from '@/domain/geodesy';
import { toRadians } from '@/domain/math';

import {
  createField,
  getBSplineWeights,
  getRowLatitude,
  resampleChannel,
  sharpenField,
  type Field,
  type TexelWindow,
} from '../raster/field';
import type { Raster } from '../raster/raster';

export interface Relief {
  elevationM: Field;
  /** Meters of elevation change per texel. */
  gradientM: Field;
  /** Rise over run, positive where the ground faces the light in the north-west. */
  litSlope: Field;
}

/** Rise over run in each direction. */
interface Slope {
  east: number;
  south: number;
}

const SHARPEN_SIGMA = 1.5;
const SHARPEN_AMOUNT = 0.9;
/** Limits east–west slopes near the poles, where texels have no width. */
const MIN_TEXEL_ASPECT = 0.1;

function getCentralDifference(field: Field, index: number, stride: number): number {
  const isInterior = index >= stride && index < field.length - stride;
  return isInterior ? (field[index + stride] - field[index - stride]) / 2 : 0;
}

export function createRelief(elevation: Raster, window: TexelWindow): Relief {
  const { size } = window;
  const texelHeightM = (360 / window.worldWidth) * KM_PER_DEGREE * 1000;
  const aspects = Array.from({ length: size }, (_, row) =>
    Math.max(MIN_TEXEL_ASPECT, Math.cos(toRadians(getRowLatitude(window, row)))),
  );
  const elevationM = resampleChannel(elevation, 0, window, getBSplineWeights);
  const sharpElevationM = sharpenField(elevationM, SHARPEN_SIGMA, SHARPEN_AMOUNT);

  function getSlope(heightsM: Field, index: number, row: number): Slope {
    return {
      east: getCentralDifference(heightsM, index, 1) / (texelHeightM * aspects[row]),
      south: getCentralDifference(heightsM, index, size) / texelHeightM,
    };
  }

  const gradientM = createField(size, (index, _, row) => {
    const { east, south } = getSlope(elevationM, index, row);
    return Math.sqrt(east * east + south * south) * texelHeightM;
  });
  const litSlope = createField(size, (index, _, row) => {
    const { east, south } = getSlope(sharpElevationM, index, row);
    return (east + south) * Math.SQRT1_2;
  });
  return { elevationM, gradientM, litSlope };
}
