import { readFileSync } from 'node:fs';
import type { Vector3 } from 'three/webgpu';

import { EARTH_RADIUS_KM, type Coordinates } from '@/domain/geodesy';
import type { Position } from '@/domain/mapFeatures';
import { toRadians } from '@/domain/math';
import { toWorldPosition } from '@/globe/worldSpace';

/** Plates that only a schematic line separates from a neighbor, mapped to that neighbor. */
const PARENT_PLATE_IDS: Partial<Record<string, string>> = {
  CP: 'AU',
  LW: 'SM',
  MQ: 'AU',
  SR: 'SA',
};

/** A row of the source file. The rotation is in the no-net-rotation frame. */
export interface Plate {
  code: string;
  outline: Position[];
  pole_latitude: number;
  pole_longitude: number;
  rotation_degrees_per_million_years: number;
}

export function readPlates(platesPath: string): Plate[] {
  return JSON.parse(readFileSync(platesPath, 'utf8'));
}

export function getPlateId(sourceCode: string): string {
  return PARENT_PLATE_IDS[sourceCode] ?? sourceCode;
}

/** In world space and mm a year, which equals km in a million years. */
export function getPlateVelocity(plate: Plate, point: Coordinates): Vector3 {
  const pole = { latitude: plate.pole_latitude, longitude: plate.pole_longitude };
  return toWorldPosition(pole, toRadians(plate.rotation_degrees_per_million_years)).cross(
    toWorldPosition(point, EARTH_RADIUS_KM),
  );
}
