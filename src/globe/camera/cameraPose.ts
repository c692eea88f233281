import { wrapLongitude } from '@/domain/geodesy';
import { clamp } from '@/domain/math';

import type { CameraPose } from '../globeView.types';
import { getViewDistanceKm } from './viewport';

/** The bundled map has no detail for a narrower view. */
const MIN_VIEW_WIDTH_KM = 60;
export const MIN_DISTANCE_KM = getViewDistanceKm(MIN_VIEW_WIDTH_KM);
export const MAX_DISTANCE_KM = 90_000;

const MAX_SURFACE_TILT_DEGREES = 70;
const MAX_SUBSURFACE_TILT_DEGREES = 90;

/** Zooming out past this distance also levels the camera, so the whole Earth ends up centred. */
const LEVELING_DISTANCE_KM = 12_000;

export const INITIAL_POSE: CameraPose = {
  target: { latitude: 15, longitude: 140 },
  targetDepthKm: 0,
  distanceKm: 40_000,
  headingDegrees: 0,
  tiltDegrees: 0,
};

export function isSubsurfacePose(pose: CameraPose): boolean {
  return pose.targetDepthKm > 0;
}

/** Brings every field into its range; the heading's is [-180, 180). */
export function constrainPose(pose: CameraPose): CameraPose {
  const maxTiltDegrees = isSubsurfacePose(pose)
    ? MAX_SUBSURFACE_TILT_DEGREES
    : MAX_SURFACE_TILT_DEGREES;
  return {
    target: {
      latitude: clamp(pose.target.latitude, -90, 90),
      longitude: wrapLongitude(pose.target.longitude),
    },
    targetDepthKm: pose.targetDepthKm,
    distanceKm: clamp(pose.distanceKm, MIN_DISTANCE_KM, MAX_DISTANCE_KM),
    headingDegrees: wrapLongitude(pose.headingDegrees),
    tiltDegrees: clamp(pose.tiltDegrees, 0, maxTiltDegrees),
  };
}

export function offsetTarget(
  pose: CameraPose,
  latitudeDelta: number,
  longitudeDelta: number,
): CameraPose {
  const { latitude, longitude } = pose.target;
  return constrainPose({
    ...pose,
    target: { latitude: latitude + latitudeDelta, longitude: longitude + longitudeDelta },
  });
}

export function orbitPose(pose: CameraPose, headingDelta: number, tiltDelta: number): CameraPose {
  return constrainPose({
    ...pose,
    headingDegrees: pose.headingDegrees + headingDelta,
    tiltDegrees: pose.tiltDegrees + tiltDelta,
  });
}

/** `factor` above 1 zooms in. */
export function zoomPose(pose: CameraPose, factor: number): CameraPose {
  const distanceKm = pose.distanceKm / factor;
  const isLeveling = factor < 1 && distanceKm > LEVELING_DISTANCE_KM && !isSubsurfacePose(pose);
  const tiltDegrees = isLeveling ? pose.tiltDegrees * factor ** 2 : pose.tiltDegrees;
  return constrainPose({ ...pose, distanceKm, tiltDegrees });
}
