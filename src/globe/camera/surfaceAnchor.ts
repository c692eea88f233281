import { EARTH_RADIUS_KM, wrapLongitude, type Coordinates } from '@/domain/geodesy';
import { clamp, toDegrees, toRadians } from '@/domain/math';

import type { CameraPose } from '../globeView.types';
import { constrainPose } from './cameraPose';
import { getFocalLength, getViewCenter, type ScreenPoint, type Viewport } from './viewport';

/** A ray that grazes the limb counts as a miss: one point there spans hundreds of kilometres. */
const MIN_INCIDENCE_COSINE = 0.15;

/** A point of the unit sphere, along the axes of the tangent frame at the camera's target. */
interface LocalPosition {
  east: number;
  north: number;
  up: number;
}

function intersectSurface(
  pose: CameraPose,
  viewport: Viewport,
  point: ScreenPoint,
): LocalPosition | null {
  const center = getViewCenter(viewport);
  const focalLength = getFocalLength(viewport);
  const screenRight = point.x - center.x;
  const screenUp = center.y - point.y;
  const rayLength = Math.hypot(screenRight, screenUp, focalLength);
  const tilt = toRadians(pose.tiltDegrees);
  const rayRight = screenRight / rayLength;
  const rayForward = (screenUp * Math.cos(tilt) + focalLength * Math.sin(tilt)) / rayLength;
  const rayUp = (screenUp * Math.sin(tilt) - focalLength * Math.cos(tilt)) / rayLength;

  const distance = pose.distanceKm / EARTH_RADIUS_KM;
  const originForward = -distance * Math.sin(tilt);
  const originUp = 1 - pose.targetDepthKm / EARTH_RADIUS_KM + distance * Math.cos(tilt);
  const closestApproach = -(originForward * rayForward + originUp * rayUp);
  const discriminant = closestApproach ** 2 - originForward ** 2 - originUp ** 2 + 1;
  if (discriminant < MIN_INCIDENCE_COSINE ** 2) {
    return null;
  }

  const hitDistance = closestApproach - Math.sqrt(discriminant);
  const right = rayRight * hitDistance;
  const forward = originForward + rayForward * hitDistance;
  const heading = toRadians(pose.headingDegrees);
  return {
    east: right * Math.cos(heading) + forward * Math.sin(heading),
    north: forward * Math.cos(heading) - right * Math.sin(heading),
    up: originUp + rayUp * hitDistance,
  };
}

/** Degrees east of a target at `targetLatitude` radians. */
function getLongitudeOffset({ east, north, up }: LocalPosition, targetLatitude: number): number {
  return toDegrees(
    Math.atan2(east, up * Math.cos(targetLatitude) - north * Math.sin(targetLatitude)),
  );
}

/** The sea-level coordinates drawn at `point`, or null where it shows space. */
export function unprojectPoint(
  pose: CameraPose,
  viewport: Viewport,
  point: ScreenPoint,
): Coordinates | null {
  const hit = intersectSurface(pose, viewport, point);
  if (!hit) {
    return null;
  }
  const targetLatitude = toRadians(pose.target.latitude);
  const latitudeSine = hit.up * Math.sin(targetLatitude) + hit.north * Math.cos(targetLatitude);
  return {
    latitude: toDegrees(Math.asin(clamp(latitudeSine, -1, 1))),
    longitude: wrapLongitude(pose.target.longitude + getLongitudeOffset(hit, targetLatitude)),
  };
}

/**
 * Moves the target so that `anchor` is drawn at `point`: `unprojectPoint` solved for the target.
 * Returns null when no target does that at the pose's heading, as happens beside a pole.
 */
export function anchorPose(
  pose: CameraPose,
  viewport: Viewport,
  anchor: Coordinates,
  point: ScreenPoint,
): CameraPose | null {
  const hit = intersectSurface(pose, viewport, point);
  if (!hit) {
    return null;
  }
  const meridianSine = Math.sin(toRadians(anchor.latitude)) / Math.hypot(hit.up, hit.north);
  if (Math.abs(meridianSine) > 1) {
    return null;
  }

  const angleFromTarget = Math.atan2(hit.north, hit.up);
  const currentAngle = toRadians(pose.target.latitude) + angleFromTarget;
  const isBeyondPole = Math.abs(currentAngle) > Math.PI / 2;
  const meridianAngle = isBeyondPole
    ? Math.sign(currentAngle) * Math.PI - Math.asin(meridianSine)
    : Math.asin(meridianSine);
  const targetLatitude = meridianAngle - angleFromTarget;
  const target = {
    latitude: toDegrees(targetLatitude),
    longitude: anchor.longitude - getLongitudeOffset(hit, targetLatitude),
  };
  return constrainPose({ ...pose, target });
}
