import {
  EARTH_RADIUS_KM,
  getBearingDegrees,
  getDistanceKm,
  wrapLongitude,
  type Coordinates,
} from '@/domain/geodesy';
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

/** The camera's position in Earth radii: along its heading, and up through its target. */
function getCameraOrigin(pose: CameraPose): { forward: number; up: number } {
  const distance = pose.distanceKm / EARTH_RADIUS_KM;
  const tilt = toRadians(pose.tiltDegrees);
  return {
    forward: -distance * Math.sin(tilt),
    up: 1 - pose.targetDepthKm / EARTH_RADIUS_KM + distance * Math.cos(tilt),
  };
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

  const origin = getCameraOrigin(pose);
  const closestApproach = -(origin.forward * rayForward + origin.up * rayUp);
  const discriminant = closestApproach ** 2 - origin.forward ** 2 - origin.up ** 2 + 1;
  if (discriminant < MIN_INCIDENCE_COSINE ** 2) {
    return null;
  }

  const hitDistance = closestApproach - Math.sqrt(discriminant);
  const right = rayRight * hitDistance;
  const forward = origin.forward + rayForward * hitDistance;
  const heading = toRadians(pose.headingDegrees);
  return {
    east: right * Math.cos(heading) + forward * Math.sin(heading),
    north: forward * Math.cos(heading) - right * Math.sin(heading),
    up: origin.up + rayUp * hitDistance,
  };
}

/** Degrees east of a target at `targetLatitude` radians. */
function getLongitudeOffset({ east, north, up }: LocalPosition, targetLatitude: number): number {
  return toDegrees(
    Math.atan2(east, up * Math.cos(targetLatitude) - north * Math.sin(targetLatitude)),
  );
}

/** Where sea level at `coordinates` is drawn, or null when it is at or past the horizon. */
export function projectCoordinates(
  pose: CameraPose,
  viewport: Viewport,
  coordinates: Coordinates,
): ScreenPoint | null {
  const arc = getDistanceKm(pose.target, coordinates) / EARTH_RADIUS_KM;
  const bearing = toRadians(getBearingDegrees(pose.target, coordinates) - pose.headingDegrees);
  const right = Math.sin(arc) * Math.sin(bearing);
  const forward = Math.sin(arc) * Math.cos(bearing);
  const up = Math.cos(arc);

  const origin = getCameraOrigin(pose);
  const rayForward = forward - origin.forward;
  const rayUp = up - origin.up;
  const incidenceCosine =
    (forward * origin.forward + up * origin.up - 1) / Math.hypot(right, rayForward, rayUp);
  const tilt = toRadians(pose.tiltDegrees);
  const viewDepth = rayForward * Math.sin(tilt) - rayUp * Math.cos(tilt);
  if (incidenceCosine < MIN_INCIDENCE_COSINE || viewDepth <= 0) {
    return null;
  }

  const center = getViewCenter(viewport);
  const pointsPerUnit = getFocalLength(viewport) / viewDepth;
  return {
    x: center.x + right * pointsPerUnit,
    y: center.y - (rayForward * Math.cos(tilt) + rayUp * Math.sin(tilt)) * pointsPerUnit,
  };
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
