import type { Vector3 } from 'three/webgpu';

import type { DepthSlice, SlicePoint } from '@/domain/depth/depthSlice';
import { EARTH_RADIUS_KM } from '@/domain/geodesy';

import { getSurfaceTangent, toWorldPosition } from '../worldSpace';

/** Gives the world position of a point of a slice. Omitted fields are 0. */
export type SliceLocator = (point: Partial<SlicePoint>) => Vector3;

export function createSliceLocator(slice: DepthSlice, depthScale: number): SliceLocator {
  const up = toWorldPosition(slice.center);
  const forward = getSurfaceTangent(slice.center, slice.strikeDegrees);
  const right = forward.clone().cross(up);
  return ({ acrossKm = 0, alongKm = 0, depthKm = 0 }) => {
    const acrossAngle = acrossKm / EARTH_RADIUS_KM;
    return up
      .clone()
      .multiplyScalar(Math.cos(acrossAngle))
      .addScaledVector(right, Math.sin(acrossAngle))
      .addScaledVector(forward, Math.tan(alongKm / EARTH_RADIUS_KM))
      .setLength(1 - (depthKm * depthScale) / EARTH_RADIUS_KM);
  };
}
