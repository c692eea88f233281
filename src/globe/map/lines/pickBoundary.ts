import { loadBoundaryLines, loadPlateBoundaries } from '@/data/plateBoundaries';
import {
  findNearestPoint,
  TRACE_ERROR_KM,
  type BoundaryPoint,
} from '@/domain/tectonics/boundaryPoint';

import { projectCoordinates, unprojectPoint } from '../../camera/projection';
import type { ScreenPoint } from '../../camera/viewport';
import { isCloseRange, type GlobeFrame } from '../../globeLayer';

const HIT_RADIUS_POINTS = 18;

/** Below this scale, a ridge's steps are too short for their patterns, and faults are not drawn. */
const FINE_LINES_POINTS_PER_UNIT = 750;

export function hasFineLines({ pointsPerUnit }: GlobeFrame): boolean {
  return pointsPerUnit >= FINE_LINES_POINTS_PER_UNIT;
}

/** The boundary or fault whose line or band is under `point`, with the type that is drawn there. */
export function pickBoundary(point: ScreenPoint, frame: GlobeFrame): BoundaryPoint | null {
  const { pose, viewport } = frame;
  const target = unprojectPoint(pose, viewport, point);
  if (!target) {
    return null;
  }
  const lines = hasFineLines(frame)
    ? loadBoundaryLines()
    : loadPlateBoundaries().filter(line => line.type === line.dominantType);
  const nearest = findNearestPoint(lines, target);
  const linePoint = projectCoordinates(pose, viewport, nearest.point);
  const isHit = isCloseRange(frame)
    ? nearest.distanceKm <= TRACE_ERROR_KM
    : linePoint && Math.hypot(linePoint.x - point.x, linePoint.y - point.y) <= HIT_RADIUS_POINTS;
  return isHit ? nearest : null;
}
