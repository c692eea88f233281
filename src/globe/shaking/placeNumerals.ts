import type { Vector3 } from 'three/webgpu';

import { getLevelIntensity, type IntensityLevel } from '@/domain/event/shaking';
import {
  EARTH_RADIUS_KM,
  getDestination,
  getDistanceKm,
  type Circle,
  type Coordinates,
} from '@/domain/geodesy';
import type { Steps } from '@/scheduling/steps';

import { getUnobscuredSize } from '../camera/viewport';
import type { GlobeFrame } from '../globeLayer';
import {
  HORIZONTAL_AXIS,
  isOverlapping,
  isUnobscured,
  type ScreenBox,
} from '../map/labels/screenBox';
import type { Terrain } from '../map/terrain';
import { isAboveHorizon, projectToScreen } from '../projectToScreen';
import { toWorldPosition } from '../worldSpace';
import type { ShakingField } from './shakingField';

export const HEXAGON_HALF_SIZE_POINTS = { halfWidth: 13, halfHeight: 10.5 };

const SPIRAL_POINT_COUNT = 400;
/** The golden angle, which spreads a spiral's points evenly over all bearings. */
const SPIRAL_STEP_DEGREES = 137.508;
/** The radius of a band's second search, as a share of the first's. A wider band gets none. */
const BAND_RADIUS_RATIOS = { min: 0.15, max: 0.6 };
/** A numeral's centre is at least this far from a contour, so that its band is unambiguous. */
const CONTOUR_CLEARANCE_POINTS = 2;
const CLEARANCE_BEARINGS = [0, 90, 180, 270];
/** Added to a candidate's cost, which is otherwise its distance in levels from its band's middle. */
const COSTS = { sea: 0.5, spiralEdge: 0.6 };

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

interface Candidate {
  point: Coordinates;
  levelIntensity: number;
  cost: number;
}

/** Covers the view. Bands widen away from the epicentre, so that is the centre while it is in view. */
function getSearchArea({ field, frame }: PlacementRequest): Circle {
  const { width, height } = getUnobscuredSize(frame.viewport);
  const viewRadiusKm = (Math.max(width, height) / 2 / frame.pointsPerUnit) * EARTH_RADIUS_KM;
  const epicenter = field.map.report;
  const offsetKm = getDistanceKm(frame.pose.target, epicenter);
  return offsetKm < viewRadiusKm
    ? { center: epicenter, radiusKm: viewRadiusKm + offsetKm }
    : { center: frame.pose.target, radiusKm: viewRadiusKm };
}

/**
 * The points of a spiral over `area` that are inside the field, best first. With an `exponent` of 0.5
 * they are evenly spaced, and with 1 they are densest at the centre.
 */
function listCandidates(
  { field, terrain }: PlacementRequest,
  area: Circle,
  exponent: number,
): Candidate[] {
  const candidates: Candidate[] = [];
  for (let index = 0; index < SPIRAL_POINT_COUNT; index++) {
    const radiusRatio = (index / SPIRAL_POINT_COUNT) ** exponent;
    const point = getDestination(
      area.center,
      index * SPIRAL_STEP_DEGREES,
      radiusRatio * area.radiusKm,
    );
    const intensity = field.sampleIntensity(point);
    if (intensity !== null) {
      const levelIntensity = Math.round(intensity);
      const cost =
        Math.abs(intensity - levelIntensity) +
        (terrain.getRadius(point) > 1 ? 0 : COSTS.sea) +
        radiusRatio * COSTS.spiralEdge;
      candidates.push({ point, levelIntensity, cost });
    }
  }
  return candidates.sort((first, second) => first.cost - second.cost);
}

function getBandPoints(candidates: readonly Candidate[], level: IntensityLevel): Coordinates[] {
  const intensity = getLevelIntensity(level);
  return candidates
    .filter(({ levelIntensity }) => levelIntensity === intensity)
    .map(({ point }) => point);
}

/** At most one numeral for each level. While the camera moves, no new position is sought. */
export function* placeNumerals(request: PlacementRequest): Steps<Numeral[]> {
  const { field, frame, terrain, currentNumerals } = request;
  const clearanceKm = (CONTOUR_CLEARANCE_POINTS / frame.pointsPerUnit) * EARTH_RADIUS_KM;
  const searchArea = getSearchArea(request);
  const occupiedBoxes = [...request.obstacles];
  let candidates: Candidate[] | undefined;

  function getBox({ position }: Numeral): ScreenBox {
    const center = projectToScreen(position, frame);
    return { center, axis: HORIZONTAL_AXIS, ...HEXAGON_HALF_SIZE_POINTS };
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
    candidates ??= listCandidates(request, searchArea, 1);
    yield;
    const points = getBandPoints(candidates, level);
    const numeral = findPlaceable(level, points);
    const extentKm = Math.max(...points.map(point => getDistanceKm(points[0], point)));
    if (numeral || points.length === 0 || extentKm > BAND_RADIUS_RATIOS.max * searchArea.radiusKm) {
      return numeral;
    }
    yield;
    // Labels crowd the inner bands, and their gaps can be narrower than the spiral's spacing.
    const radiusKm = Math.max(extentKm, BAND_RADIUS_RATIOS.min * searchArea.radiusKm);
    const bandCandidates = listCandidates(request, { center: points[0], radiusKm }, 0.5);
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
      occupiedBoxes.push(getBox(numeral));
    }
  }
  return numerals;
}
