import { Vector2 } from 'three/webgpu';

import {
  EARTH_RADIUS_KM,
  getBearingDegrees,
  getDestination,
  getDistanceKm,
  type Coordinates,
} from '@/domain/geodesy';
import { toRadians } from '@/domain/math';

import { getUnobscuredSize } from '../camera/viewport';
import type { GlobeFrame } from '../globeLayer';
import type { TerrainHeights } from '../markers/markerSet';
import { projectDirection } from '../projectToScreen';
import type { Font } from '../text/Font';
import type { TextLabel } from '../text/labelVertices';
import { toWorldPosition } from '../worldSpace';

export const MAX_LABEL_LENGTH = 32;

const FONT_SIZE_POINTS = 11.5;
const GAP_POINTS = 7;

/** A shorter arc has no space for the label between its two ends. */
const MIN_ARC_POINTS = 56;

/** The label of a long arc stays within this share of the view from the event. */
const MAX_VIEW_RATIO = 0.28;

/** The great circle from the selected event to the user. */
export interface UserArc {
  start: Coordinates;
  bearingDegrees: number;
  lengthKm: number;
  label: string | null;
}

export function createUserArc(
  event: Coordinates,
  user: Coordinates,
  label: string | null,
): UserArc {
  return {
    start: event,
    bearingDegrees: getBearingDegrees(event, user),
    lengthKm: getDistanceKm(event, user),
    label,
  };
}

/** The label beside the middle of `arc`, or none. */
export function getDistanceLabels(
  { start, bearingDegrees, lengthKm, label }: UserArc,
  frame: GlobeFrame,
  terrain: TerrainHeights,
  font: Font,
): TextLabel[] {
  const kmPerPoint = EARTH_RADIUS_KM / frame.pointsPerUnit;
  if (label === null || lengthKm < MIN_ARC_POINTS * kmPerPoint) {
    return [];
  }
  const { width, height } = getUnobscuredSize(frame.viewport);
  const anchorKm = Math.min(lengthKm / 2, MAX_VIEW_RATIO * Math.min(width, height) * kmPerPoint);
  const anchor = getDestination(start, bearingDegrees, anchorKm);
  const position = toWorldPosition(anchor, terrain.getRadius(anchor));

  const nextPoint = getDestination(start, bearingDegrees, anchorKm + kmPerPoint);
  const direction = toWorldPosition(nextPoint, position.length()).sub(position).normalize();
  const tangent = projectDirection(position, direction, frame);
  // The side follows the bearing, not the screen, so the label does not jump as the globe turns.
  const eastSideSign = Math.cos(toRadians(bearingDegrees)) > 0 ? 1 : -1;
  const normal = new Vector2(tangent.y, -tangent.x).setLength(eastSideSign);

  const { widthEm, heightEm } = font.measureText(label);
  const halfExtentEm = (Math.abs(normal.x) * widthEm + Math.abs(normal.y) * heightEm) / 2;
  const offsetPoints = normal
    .multiplyScalar(GAP_POINTS + halfExtentEm * FONT_SIZE_POINTS)
    .toArray();
  return [{ text: label, position, sizePoints: FONT_SIZE_POINTS, color: 'white', offsetPoints }];
}
