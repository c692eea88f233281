import { getLevelIntensity, type IntensityLevel } from '@/domain/event/shaking';
import {
  EARTH_RADIUS_KM,
  getDestination,
  getDistanceKm,
  type Circle,
  type Coordinates,
} from '@/domain/geodesy';

import { getUnobscuredSize } from '../camera/viewport';
import type { GlobeFrame } from '../globeLayer';
import type { TerrainHeights } from '../markers/markerSet';
import type { ShakingField } from './shakingField';

const SPIRAL_POINT_COUNT = 400;
/** The golden angle, which spreads a spiral's points evenly over all bearings. */
const SPIRAL_STEP_DEGREES = 137.508;
/** The radius of a band's own spiral, as a share of the view's. A wider band gets none. */
const BAND_RADIUS_RATIOS = { min: 0.15, max: 0.6 };
/** Added to a candidate's cost, which is otherwise its distance in levels from its band's middle. */
const COSTS = { sea: 0.5, spiralEdge: 0.6 };

interface Spiral extends Circle {
  /** With 0.5 the points are evenly spaced, and with 1 they are densest at the centre. */
  radiusExponent: number;
}

export interface Candidate {
  point: Coordinates;
  levelIntensity: number;
  cost: number;
}

/** Covers the view. Bands widen away from the epicentre, so that is the centre while it is in view. */
export function getViewSpiral(field: ShakingField, frame: GlobeFrame): Spiral {
  const { width, height } = getUnobscuredSize(frame.viewport);
  const viewRadiusKm = (Math.max(width, height) / 2 / frame.pointsPerUnit) * EARTH_RADIUS_KM;
  const epicenter = field.map.report;
  const offsetKm = getDistanceKm(frame.pose.target, epicenter);
  return offsetKm < viewRadiusKm
    ? { center: epicenter, radiusKm: viewRadiusKm + offsetKm, radiusExponent: 1 }
    : { center: frame.pose.target, radiusKm: viewRadiusKm, radiusExponent: 0.5 };
}

/** A finer spiral over the band of `points`. Null for a band that is wide or has no points. */
export function getBandSpiral(points: readonly Coordinates[], viewSpiral: Spiral): Spiral | null {
  const [center] = points;
  const radiusKm = Math.max(
    BAND_RADIUS_RATIOS.min * viewSpiral.radiusKm,
    ...points.map(point => getDistanceKm(center, point)),
  );
  return points.length > 0 && radiusKm <= BAND_RADIUS_RATIOS.max * viewSpiral.radiusKm
    ? { center, radiusKm, radiusExponent: 0.5 }
    : null;
}

/** The points of `spiral` that are inside `field`, best first. */
export function listCandidates(
  field: ShakingField,
  terrain: TerrainHeights,
  { center, radiusKm, radiusExponent }: Spiral,
): Candidate[] {
  const candidates: Candidate[] = [];
  for (let index = 0; index < SPIRAL_POINT_COUNT; index++) {
    const radiusRatio = (index / SPIRAL_POINT_COUNT) ** radiusExponent;
    const point = getDestination(center, index * SPIRAL_STEP_DEGREES, radiusRatio * radiusKm);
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

export function getBandPoints(
  candidates: readonly Candidate[],
  level: IntensityLevel,
): Coordinates[] {
  const intensity = getLevelIntensity(level);
  return candidates
    .filter(({ levelIntensity }) => levelIntensity === intensity)
    .map(({ point }) => point);
}
