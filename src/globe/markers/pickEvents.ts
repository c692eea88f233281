import { Matrix4, Vector3 } from 'three/webgpu';

import type { QuakeEvent } from '@/domain/quakeEvent';

import { getFocalLength, type ScreenPoint } from '../camera/viewport';
import { getDotProjection, projectDot } from '../depth/dotProjection';
import type { GlobeFrame } from '../globeLayer';
import { getSceneTraits } from '../sceneTraits';
import type { BuiltScene } from './buildMarkerSet';
import {
  COLLAPSE_SCALE_OFFSET,
  CORE_RADIUS_RATIO,
  FLOATS_PER_MARKER,
  MAGNITUDE_OFFSET,
  RADIUS_OFFSET,
  RING_DURATION_BASE_RADIUS,
  TIME_OFFSET,
} from './markerSet';

const HIT_RADIUS_POINTS = 24;
export const MAX_PICKED_EVENT_COUNT = 12;

/** Each unit of magnitude counts as being this much nearer to the tap. */
const POINTS_PER_MAGNITUDE = 1.5;

interface Match {
  index: number;
  /** Lower is better. */
  cost: number;
}

/** Inserts `match` in order of cost, and returns the cost that a further match must beat. */
function insertMatch(matches: Match[], match: Match): number {
  const nextIndex = matches.findIndex(other => other.cost > match.cost);
  matches.splice(nextIndex === -1 ? matches.length : nextIndex, 0, match);
  matches.splice(MAX_PICKED_EVENT_COUNT);
  return matches[MAX_PICKED_EVENT_COUNT - 1]?.cost ?? Infinity;
}

/** Projects a world position to its offset from `point`, in points. */
function getPickMatrix(
  point: ScreenPoint,
  { camera, viewport: { width, height } }: GlobeFrame,
): Matrix4 {
  return new Matrix4()
    .makeTranslation(width / 2 - point.x, height / 2 - point.y, 0)
    .scale(new Vector3(width / 2, -height / 2, 1))
    .multiply(camera.projectionMatrix)
    .multiply(camera.matrixWorldInverse);
}

/** The visible markers within `maxDistancePoints` of `point`: nearest first, favouring the stronger. */
export function pickEvents(
  { scene, markers: { events, data, originUtc } }: BuiltScene,
  point: ScreenPoint,
  frame: GlobeFrame,
  maxDistancePoints = HIT_RADIUS_POINTS,
): QuakeEvent[] {
  const { camera, viewport, terrainScale } = frame;
  // Scalars, not Vector3: without a JIT, a method call for each marker would triple the time.
  const [xx, yx, , wx, xy, yy, , wy, xz, yz, , wz, xw, yw, , ww] = getPickMatrix(
    point,
    frame,
  ).elements;
  const { x: cameraX, y: cameraY, z: cameraZ } = camera.position;
  // No visible marker is further away than the Earth's centre.
  const maxClip = maxDistancePoints * camera.position.length();
  const minClip = -maxClip;
  const focalLength = getFocalLength(viewport);
  const { timeline, section } = getSceneTraits(scene);
  const isSubsurface = section !== null;
  const dotProjection = section && getDotProjection(section, frame.pose);
  const playheadMs = timeline ? Math.fround(timeline.playheadUtc.get() - originUtc) : Infinity;
  const ringMsPerPoint = timeline ? timeline.ringDurationMs / RING_DURATION_BASE_RADIUS : Infinity;
  const matches: Match[] = [];
  let maxCost = Infinity;

  for (let index = 0, offset = 0; index < events.length; index++, offset += FLOATS_PER_MARKER) {
    let x = data[offset];
    let y = data[offset + 1];
    let z = data[offset + 2];
    if (dotProjection) {
      ({ x, y, z } = projectDot(new Vector3(x, y, z), dotProjection));
    } else if (terrainScale < 1) {
      const ratio = terrainScale + (1 - terrainScale) / (x * x + y * y + z * z) ** 0.5;
      x *= ratio;
      y *= ratio;
      z *= ratio;
    }
    const clipX = xx * x + xy * y + xz * z + xw;
    if (clipX > maxClip || clipX < minClip) {
      continue;
    }
    const clipY = yx * x + yy * y + yz * z + yw;
    if (clipY > maxClip || clipY < minClip) {
      continue;
    }
    const viewDepth = wx * x + wy * y + wz * z + ww;
    const distance = Math.sqrt(clipX * clipX + clipY * clipY) / viewDepth;
    if (distance > maxDistancePoints || viewDepth <= 0) {
      continue;
    }
    const radius = data[offset + RADIUS_OFFSET];
    const centerCost = distance - POINTS_PER_MAGNITUDE * data[offset + MAGNITUDE_OFFSET];
    if (centerCost - radius >= maxCost) {
      continue;
    }
    const facing = (x * (cameraX - x) + y * (cameraY - y) + z * (cameraZ - z)) / viewDepth;
    const ageMs = playheadMs - data[offset + TIME_OFFSET];
    if (ageMs < 0 || (facing <= 0 && !isSubsurface)) {
      continue;
    }
    const isCore =
      isSubsurface ||
      ageMs > ringMsPerPoint * radius ||
      (focalLength / viewDepth) * Math.sqrt(facing) < data[offset + COLLAPSE_SCALE_OFFSET];
    const cost = centerCost - (isCore ? CORE_RADIUS_RATIO * radius : radius);
    if (cost < maxCost) {
      maxCost = insertMatch(matches, { index, cost });
    }
  }
  return matches.map(match => events[match.index]);
}
