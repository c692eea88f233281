import type { Vector3 } from 'three/webgpu';

import type { AnchorTable } from '@/data/mapLabels';
import { EARTH_RADIUS_KM, type Coordinates } from '@/domain/geodesy';
import { toWorldPosition } from '@/globe/worldSpace';

import { roundTo } from '../roundTo';

/** A row of an `AnchorTable`. */
export interface LabelAnchor extends Coordinates {
  key: string;
  minScale: number;
  direction?: Vector3;
  velocity?: Vector3;
}

/** An anchor that needs a larger scale is omitted. */
export const MAX_ANCHOR_SCALE = 5500;

const POSITION_DECIMALS = 4;
const DIRECTION_DECIMALS = 2;
const VELOCITY_DECIMALS = 1;

/** The screen points per Earth radius at which `lengthKm` spans `lengthPoints`. */
export function getScaleToSpan(lengthKm: number, lengthPoints: number): number {
  return (lengthPoints * EARTH_RADIUS_KM) / lengthKm;
}

function roundVector(vector: Vector3 | undefined, decimalCount: number): number[] {
  return vector?.toArray().map(value => roundTo(value, decimalCount)) ?? [];
}

export function buildAnchorTable(anchors: readonly LabelAnchor[]): AnchorTable {
  const sorted = [...anchors].sort((first, second) => first.minScale - second.minScale);
  return {
    keys: sorted.map(anchor => anchor.key),
    minScales: sorted.map(anchor => Math.round(anchor.minScale)),
    positions: sorted.flatMap(anchor => roundVector(toWorldPosition(anchor), POSITION_DECIMALS)),
    directions: sorted.flatMap(anchor => roundVector(anchor.direction, DIRECTION_DECIMALS)),
    velocities: sorted.flatMap(anchor => roundVector(anchor.velocity, VELOCITY_DECIMALS)),
  };
}
