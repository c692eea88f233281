import type { Vector3 } from 'three/webgpu';

import { getLevelIntensity, type IntensityLevel } from '@/domain/event/shaking';
import { EARTH_RADIUS_KM, getDestination, type Coordinates } from '@/domain/geodesy';
import type { Steps } from '@/scheduling/steps';

import type { GlobeFrame } from '../globeLayer';
import {
  createUprightBox,
  isOverlapping,
  isUnobscured,
  type ScreenBox,
} from '../map/labels/screenBox';
import type { Terrain } from '../map/terrain';
import { isAboveHorizon, projectToScreen } from '../projectToScreen';
import { toWorldPosition } from '../worldSpace';
import {
  getBandPoints,
  getBandSpiral,
  getViewSpiral,
  listCandidates,
  type Candidate,
} from './numeralCandidates';
import type { ShakingField } from './shakingField';

export const HEXAGON_HALF_SIZE_POINTS = { halfWidth: 13, halfHeight: 10.5 };

const NUMERAL_GAP_POINTS = 3;
/** A numeral's centre is at least this far from a contour, so that its band is unambiguous. */
const CONTOUR_CLEARANCE_POINTS = 2;
const CLEARANCE_BEARINGS = [0, 90, 180, 270];

export interface Numeral {
  level: IntensityLevel;
  point: Coordinates;
  /** On the terrain. */
  position: Vector3;
}

interface PlacementRequest {
  field: ShakingField;
  frame: GlobeFrame;
  terrain: Pick<Terrain, 'getRadius'>;
  obstacles: readonly ScreenBox[];
  /** Each stays where it is while it fits. */
  currentNumerals: readonly Numeral[];
}

/** At most one numeral for each level. While the camera moves, no new position is sought. */
export function* placeNumerals(request: PlacementRequest): Steps<Numeral[]> {
  const { field, frame, terrain, currentNumerals } = request;
  const clearanceKm = (CONTOUR_CLEARANCE_POINTS / frame.pointsPerUnit) * EARTH_RADIUS_KM;
  const viewSpiral = getViewSpiral(field, frame);
  const occupiedBoxes = [...request.obstacles];
  let candidates: Candidate[] | undefined;

  function getBox({ position }: Numeral, gapPoints = 0): ScreenBox {
    const center = projectToScreen(position, frame);
    const { halfWidth, halfHeight } = HEXAGON_HALF_SIZE_POINTS;
    return createUprightBox(center, halfWidth + gapPoints, halfHeight + gapPoints);
  }

  function isInsideBand({ point, level }: Numeral): boolean {
    return CLEARANCE_BEARINGS.every(bearing => {
      const intensity = field.sampleIntensity(getDestination(point, bearing, clearanceKm));
      return intensity !== null && Math.round(intensity) === getLevelIntensity(level);
    });
  }

  function isPlaceable(numeral: Numeral): boolean {
    const box = getBox(numeral);
    return (
      isAboveHorizon(numeral.position, frame) &&
      isUnobscured(box, frame.viewport) &&
      !occupiedBoxes.some(other => isOverlapping(box, other)) &&
      isInsideBand(numeral)
    );
  }

  function findPlaceable(
    level: IntensityLevel,
    points: readonly Coordinates[],
  ): Numeral | undefined {
    for (const point of points) {
      const numeral = { level, point, position: toWorldPosition(point, terrain.getRadius(point)) };
      if (isPlaceable(numeral)) {
        return numeral;
      }
    }
    return undefined;
  }

  function* findNewNumeral(level: IntensityLevel): Steps<Numeral | undefined> {
    candidates ??= listCandidates(field, terrain, viewSpiral);
    yield;
    const points = getBandPoints(candidates, level);
    const numeral = findPlaceable(level, points);
    // Labels crowd the inner bands, and their gaps can be narrower than the spiral's spacing.
    const bandSpiral = numeral ? null : getBandSpiral(points, viewSpiral);
    if (!bandSpiral) {
      return numeral;
    }
    yield;
    const bandCandidates = listCandidates(field, terrain, bandSpiral);
    yield;
    return findPlaceable(level, getBandPoints(bandCandidates, level));
  }

  const numerals: Numeral[] = [];
  // The strongest level has the smallest area, so it goes first.
  for (const level of [...field.map.levels].reverse()) {
    const numeral =
      currentNumerals.find(current => current.level === level && isPlaceable(current)) ??
      (frame.isCameraMoving ? undefined : yield* findNewNumeral(level));
    if (numeral) {
      numerals.push(numeral);
      occupiedBoxes.push(getBox(numeral, NUMERAL_GAP_POINTS));
    }
  }
  return numerals;
}
