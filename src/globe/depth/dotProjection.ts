import { MathUtils, type Vector3 } from 'three/webgpu';

import { MIN_TARGET_DEPTH_KM } from '@/domain/depth/depthFraming';
import { getSliceCoordinates, getSliceOffset } from '@/domain/depth/depthSlice';
import { wrapLongitude } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';

import type { CameraPose, DepthScene } from '../globeView.types';
import { getSurfaceTangent } from '../worldSpace';

/** Between these tilts, the dots sink from the map to their depths. */
const SINKING_TILTS_DEGREES = [10, 45] as const;
/** Between these angles of the heading from the strike, the dots leave the middle plane. */
const SPREADING_ANGLES_DEGREES = [12, 45] as const;

/**
 * A slice has three presentations, which the camera's pose blends. In the first two, parallax
 * cannot move a dot against what it is read from.
 */
export interface ViewWeights {
  /** From above: dots and contours lie on the surface, among the towns. */
  map: number;
  /** Along the strike: dots lie on the middle plane, with the ruler. */
  section: number;
  /** From any other direction: dots spread through the slice's thickness. */
  volume: number;
}

export interface DotProjection {
  /** They sum to 1. */
  weights: ViewWeights;
  planeNormal: Vector3;
  /** Multiplies each dot's depth. */
  depthScale: number;
}

export function getDotProjection({ slice, diagram }: DepthScene, pose: CameraPose): DotProjection {
  const depthRatio = MathUtils.smoothstep(pose.tiltDegrees, ...SINKING_TILTS_DEGREES);
  const angleDegrees = Math.abs(wrapLongitude(pose.headingDegrees - slice.strikeDegrees));
  const volume = depthRatio * MathUtils.smoothstep(angleDegrees, ...SPREADING_ANGLES_DEGREES);
  return {
    weights: { map: 1 - depthRatio, section: depthRatio - volume, volume },
    planeNormal: getSurfaceTangent(slice.center, slice.strikeDegrees),
    depthScale: diagram.depthScale * depthRatio,
  };
}

/** Moves `hypocenter`, in place, to where its dot is drawn. `createDotShader` does the same. */
export function projectDot(hypocenter: Vector3, projection: DotProjection): Vector3 {
  const { weights, planeNormal, depthScale } = projection;
  const depth = 1 - hypocenter.length();
  return hypocenter
    .addScaledVector(planeNormal, -weights.section * hypocenter.dot(planeNormal))
    .setLength(1 - depth * depthScale);
}

/** The camera target that centres the dot of `event`, as it is drawn at `pose`. */
export function getDotTarget(
  scene: DepthScene,
  event: Pick<QuakeEvent, 'latitude' | 'longitude' | 'depthKm'>,
  pose: CameraPose,
): Pick<CameraPose, 'target' | 'targetDepthKm'> {
  const { weights, depthScale } = getDotProjection(scene, pose);
  const { acrossKm, alongKm } = getSliceOffset(scene.slice, event);
  return {
    target: getSliceCoordinates(scene.slice, {
      acrossKm,
      alongKm: alongKm * (1 - weights.section),
    }),
    targetDepthKm: Math.max(MIN_TARGET_DEPTH_KM, (event.depthKm ?? 0) * depthScale),
  };
}
