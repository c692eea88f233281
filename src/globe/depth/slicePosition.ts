import type { Vector3 } from 'three/webgpu';

import { getSliceCoordinates, type DepthSlice } from '@/domain/depthSlice';
import { EARTH_RADIUS_KM, type Coordinates } from '@/domain/geodesy';

import { toWorldPosition } from '../worldSpace';

/** Omitted fields are 0. */
export interface SlicePoint {
  acrossKm: number;
  alongKm?: number;
  depthKm?: number;
}

export function getSubsurfacePosition(coordinates: Coordinates, depthKm: number): Vector3 {
  return toWorldPosition(coordinates, 1 - depthKm / EARTH_RADIUS_KM);
}

export function getSlicePosition(
  slice: DepthSlice,
  { acrossKm, alongKm = 0, depthKm = 0 }: SlicePoint,
): Vector3 {
  return getSubsurfacePosition(getSliceCoordinates(slice, { acrossKm, alongKm }), depthKm);
}
