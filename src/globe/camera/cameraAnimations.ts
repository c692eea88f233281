import { getDistanceKm, wrapLongitude } from '@/domain/geodesy';
import { lerp } from '@/domain/math';
import { SECOND_MS } from '@/domain/time';

import type { CameraPose } from '../globeView.types';
import { constrainPose, MAX_DISTANCE_KM } from './cameraPose';
import { dragPose } from './gesturePoses';
import type { ScreenPoint, Viewport } from './viewport';

/** Camera distance at the top of a long flight, per kilometre travelled. */
const FLIGHT_ALTITUDE_RATIO = 2.4;
const MIN_TRAVEL_KM = 1;
const MIN_FLIGHT_MS = 550;
const MAX_FLIGHT_MS = 2000;
const FLIGHT_MS_PER_PATH_UNIT = 260;

const INERTIA_TIME_CONSTANT_MS = 320;
// Points per second.
const MIN_FLING_SPEED = 120;
const MAX_FLING_SPEED = 3000;
const INERTIA_STOP_SPEED = 8;

export interface CameraAnimation {
  durationMs: number;
  /** `progress` is the elapsed share of `durationMs`. */
  getPose(progress: number): CameraPose;
}

interface FlightPath {
  /** Perceived length, in e-folds of zoom. */
  length: number;
  getPoint(ratio: number): { travelRatio: number; distanceKm: number };
}

export function easeOut(progress: number): number {
  return 1 - (1 - progress) ** 3;
}

/** Starts from rest, and spends longer arriving than leaving. */
export function easeInOut(progress: number): number {
  return 1 - (1 - progress) ** 3 * (1 + 3 * progress);
}

/** Van Wijk and Nuij's zoom-and-pan path, along which the ground passes at an even speed. */
function getFlightPath(from: CameraPose, to: CameraPose): FlightPath {
  const span =
    2 * FLIGHT_ALTITUDE_RATIO * Math.max(MIN_TRAVEL_KM, getDistanceKm(from.target, to.target));
  const squareDelta = to.distanceKm ** 2 - from.distanceKm ** 2;
  const start = -Math.asinh((squareDelta + span ** 2) / (2 * from.distanceKm * span));
  const end = -Math.asinh((squareDelta - span ** 2) / (2 * to.distanceKm * span));
  const apexKm = from.distanceKm * Math.cosh(start);
  return {
    length: end - start,
    getPoint: ratio => {
      const position = lerp(start, end, ratio);
      return {
        travelRatio: (apexKm * (Math.tanh(position) - Math.tanh(start))) / span,
        distanceKm: Math.min(MAX_DISTANCE_KM, apexKm / Math.cosh(position)),
      };
    },
  };
}

function interpolateAngle(fromDegrees: number, toDegrees: number, ratio: number): number {
  return wrapLongitude(fromDegrees + wrapLongitude(toDegrees - fromDegrees) * ratio);
}

/** Longitude and heading take the shorter direction. A `ratio` above 1 extrapolates. */
function interpolatePose(from: CameraPose, to: CameraPose, ratio: number): CameraPose {
  return {
    target: {
      latitude: lerp(from.target.latitude, to.target.latitude, ratio),
      longitude: interpolateAngle(from.target.longitude, to.target.longitude, ratio),
    },
    targetDepthKm: lerp(from.targetDepthKm, to.targetDepthKm, ratio),
    distanceKm: lerp(from.distanceKm, to.distanceKm, ratio),
    headingDegrees: interpolateAngle(from.headingDegrees, to.headingDegrees, ratio),
    tiltDegrees: lerp(from.tiltDegrees, to.tiltDegrees, ratio),
  };
}

export function getFlightPose(from: CameraPose, to: CameraPose, ratio: number): CameraPose {
  if (ratio >= 1) {
    return to;
  }
  const { travelRatio, distanceKm } = getFlightPath(from, to).getPoint(ratio);
  const { target } = interpolatePose(from, to, travelRatio);
  return { ...interpolatePose(from, to, ratio), target, distanceKm };
}

export function getFlightDurationMs(from: CameraPose, to: CameraPose): number {
  const pathMs = getFlightPath(from, to).length * FLIGHT_MS_PER_PATH_UNIT;
  return Math.min(MIN_FLIGHT_MS + pathMs, MAX_FLIGHT_MS);
}

/** Continues a drag released at `point` with `velocity` in points per second; null if too slow. */
export function createInertia(
  pose: CameraPose,
  viewport: Viewport,
  point: ScreenPoint,
  velocity: ScreenPoint,
): CameraAnimation | null {
  const releaseSpeed = Math.hypot(velocity.x, velocity.y);
  if (releaseSpeed < MIN_FLING_SPEED) {
    return null;
  }
  const poseAfterOnePoint = dragPose(pose, viewport, point, {
    x: point.x + velocity.x / releaseSpeed,
    y: point.y + velocity.y / releaseSpeed,
  });
  const speed = Math.min(releaseSpeed, MAX_FLING_SPEED);
  const totalPoints = (speed * INERTIA_TIME_CONSTANT_MS) / SECOND_MS;
  const decayExponent = Math.log(speed / INERTIA_STOP_SPEED);
  return {
    durationMs: decayExponent * INERTIA_TIME_CONSTANT_MS,
    getPose: progress => {
      const points = totalPoints * (1 - Math.exp(-decayExponent * progress));
      return constrainPose(interpolatePose(pose, poseAfterOnePoint, points));
    },
  };
}
