import type { Vector3 } from 'three/webgpu';

import { getSliceCoordinates, type DepthSlice } from '@/domain/depth/depthSlice';
import { EARTH_RADIUS_KM, type Coordinates } from '@/domain/geodesy';

import type { SlicePoint } from '../globeView.types';
import { toWorldPosition } from '../worldSpace';

export function getSubsurfacePosition(coordinates: Coordinates, depthKm: number): Vector3 {
  return toWorldPosition(coordinates, 1 - depthKm / EARTH_RADIUS_KM);
}

export function getSlicePosition(
  slice: DepthSlice,
  { acrossKm, depthKm }: SlicePoint,
  alongKm = 0,
): Vector3 {
  return getSubsurfacePosition(getSliceCoordinates(slice, { acrossKm, alongKm }), depthKm);
}
