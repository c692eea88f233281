import { wrapLongitude } from '@/domain/geodesy';
import { toDegrees, toRadians } from '@/domain/math';

import type { CameraPose } from '../globeView.types';
import { isSubsurfacePose, offsetTarget, orbitPose } from './cameraPose';
import { anchorPose, unprojectPoint } from './projection';
import { getPointsPerUnit, type ScreenPoint, type Viewport } from './viewport';

export const ORBIT_DEGREES_PER_POINT = 0.3;

// Beside a pole, following the finger exactly would spin the globe. These bound the motion.
const MAX_LONGITUDE_DEGREES_PER_POINT = 1.5;
const MAX_LATITUDE_GAIN = 8;

function getDegreesPerPoint(pose: CameraPose, viewport: Viewport): number {
  return toDegrees(1 / getPointsPerUnit(pose.distanceKm, viewport));
}

/** Moves the surface at the target by (`deltaX`, `deltaY`) points. */
function panPose(pose: CameraPose, viewport: Viewport, deltaX: number, deltaY: number): CameraPose {
  const heading = toRadians(pose.headingDegrees);
  const eastPoints = deltaY * Math.sin(heading) - deltaX * Math.cos(heading);
  const northPoints = deltaY * Math.cos(heading) + deltaX * Math.sin(heading);
  const latitudePerPoint = getDegreesPerPoint(pose, viewport);
  const longitudePerPoint = Math.min(
    latitudePerPoint / Math.cos(toRadians(pose.target.latitude)),
    Math.max(latitudePerPoint, ORBIT_DEGREES_PER_POINT),
  );
  return offsetTarget(pose, northPoints * latitudePerPoint, eastPoints * longitudePerPoint);
}

function isStableStep(
  from: CameraPose,
  to: CameraPose,
  viewport: Viewport,
  stepPoints: number,
): boolean {
  const latitudeDelta = Math.abs(to.target.latitude - from.target.latitude);
  const longitudeDelta = Math.abs(wrapLongitude(to.target.longitude - from.target.longitude));
  return (
    latitudeDelta <= MAX_LATITUDE_GAIN * getDegreesPerPoint(from, viewport) * stepPoints &&
    longitudeDelta <= MAX_LONGITUDE_DEGREES_PER_POINT * stepPoints
  );
}

/** Keeps the surface under a finger that moves. Below the surface, a drag orbits the target. */
export function dragPose(
  pose: CameraPose,
  viewport: Viewport,
  from: ScreenPoint,
  to: ScreenPoint,
): CameraPose {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  if (isSubsurfacePose(pose)) {
    return orbitPose(pose, deltaX * ORBIT_DEGREES_PER_POINT, -deltaY * ORBIT_DEGREES_PER_POINT);
  }
  const anchor = unprojectPoint(pose, viewport, from);
  const anchoredPose = anchor && anchorPose(pose, viewport, anchor, to);
  return anchoredPose && isStableStep(pose, anchoredPose, viewport, Math.hypot(deltaX, deltaY))
    ? anchoredPose
    : panPose(pose, viewport, deltaX, deltaY);
}

/** Adjusts `nextPose`, a zoom or a turn of `pose`, so that the surface at `pivot` stays there. */
export function pivotPose(
  pose: CameraPose,
  nextPose: CameraPose,
  viewport: Viewport,
  pivot: ScreenPoint,
): CameraPose {
  const anchor = isSubsurfacePose(pose) ? null : unprojectPoint(pose, viewport, pivot);
  return (anchor && anchorPose(nextPose, viewport, anchor, pivot)) ?? nextPose;
}
