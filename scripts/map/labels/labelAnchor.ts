import type { Vector3 } from 'three/webgpu';

import { EARTH_RADIUS_KM, type Coordinates } from '@/domain/geodesy';

export interface LabelAnchor extends Coordinates {
  text: string;
  minScale: number;
  direction?: Vector3;
}

/** An anchor that needs a larger scale would show at the closest zoom only, and is omitted. */
export const MAX_ANCHOR_SCALE = 5500;

/** The screen points per Earth radius at which `lengthKm` spans `lengthPoints`. */
export function getScaleToSpan(lengthKm: number, lengthPoints: number): number {
  return (lengthPoints * EARTH_RADIUS_KM) / lengthKm;
}
