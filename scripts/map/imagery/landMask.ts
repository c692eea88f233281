import { MathUtils } from 'three/webgpu';

import { clamp } from '@/domain/math';
import { COAST_FIELD } from '@/globe/map/assetFormats';

import {
  createField,
  getBSplineWeights,
  getRowLatitude,
  resampleChannel,
  type Field,
  type TexelWindow,
} from '../raster/field';
import { getSampleIndex, type Raster } from '../raster/raster';

const { smoothstep } = MathUtils;

const MAX_ICE_SHELF_LATITUDE = -64;
const ICE_RED_BYTE_RANGE = [110, 170] as const;

/** Land coverage from 0 to 1. It includes Antarctica's ice shelves, which the polygons omit. */
export function createLandMask(
  coastField: Raster,
  satelliteImage: Raster,
  window: TexelWindow,
): Field {
  const polygonMask = createField(window.size, (_, column, row) => {
    const sampleIndex = getSampleIndex(coastField, window.left + column, window.top + row);
    const signedAlpha = coastField.samples[sampleIndex] - COAST_FIELD.zeroAlpha;
    return clamp(signedAlpha / COAST_FIELD.alphaPerTexel + 0.5, 0, 1);
  });
  if (getRowLatitude(window, window.size) > MAX_ICE_SHELF_LATITUDE) {
    return polygonMask;
  }
  const red = resampleChannel(satelliteImage, 0, window, getBSplineWeights);
  return createField(window.size, (index, _, row) =>
    getRowLatitude(window, row) > MAX_ICE_SHELF_LATITUDE
      ? polygonMask[index]
      : Math.max(polygonMask[index], smoothstep(red[index], ...ICE_RED_BYTE_RANGE)),
  );
}
