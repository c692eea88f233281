import type { Vector3 } from 'three/webgpu';

import { getCircleBox, getLongitudeSpan } from '@/domain/boundingBox';
import { getLevelIntensity, type IntensityLevel } from '@/domain/event/shaking';
import {
  EARTH_RADIUS_KM,
  getDestination,
  wrapLongitude,
  type Circle,
  type Coordinates,
} from '@/domain/geodesy';
import { lerp } from '@/domain/math';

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

/** Along each side of the lattice of candidate positions. */
const LATTICE_SIZE = 45;
/** The radius of the second lattice for the strongest level, as a share of the first's. */
const FINE_LATTICE_RATIO = 0.25;
/** A numeral's centre is at least this far from a contour, so that its band is unambiguous. */
const CONTOUR_CLEARANCE_POINTS = 2;
const CLEARANCE_BEARINGS = [0, 90, 180, 270];
/** Added to a candidate's cost, which is otherwise its distance in levels from its band's middle. */
const COSTS = { sea: 0.5, latticeEdge: 0.6 };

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

/** The points of a lattice over `area` that are inside the field, best first. */
function listCandidates({ field, terrain }: PlacementRequest, area: Circle): Candidate[] {
  const box = getCircleBox(area);
  const [west, south, , north] = box;
  const east = west + getLongitudeSpan(box);
  const candidates: Candidate[] = [];
  for (let index = 0; index < LATTICE_SIZE ** 2; index++) {
    const x = ((index % LATTICE_SIZE) + 0.5) / LATTICE_SIZE;
    const y = (Math.floor(index / LATTICE_SIZE) + 0.5) / LATTICE_SIZE;
    const point = {
      latitude: lerp(north, south, y),
      longitude: wrapLongitude(lerp(west, east, x)),
    };
    const intensity = field.sampleIntensity(point);
    if (intensity !== null) {
      const levelIntensity = Math.round(intensity);
      const cost =
        Math.abs(intensity - levelIntensity) +
        (terrain.getRadius(point) > 1 ? 0 : COSTS.sea) +
        2 * Math.hypot(x - 0.5, y - 0.5) * COSTS.latticeEdge;
      candidates.push({ point, levelIntensity, cost });
    }
  }
  return candidates.sort((first, second) => first.cost - second.cost);
}

/** At most one numeral for each level. While the camera moves, no new position is sought. */
export function placeNumerals(request: PlacementRequest): Numeral[] {
  const { field, frame, terrain, currentNumerals } = request;
  const clearanceKm = (CONTOUR_CLEARANCE_POINTS / frame.pointsPerUnit) * EARTH_RADIUS_KM;
  const { width, height } = getUnobscuredSize(frame.viewport);
  const viewRadiusKm = (Math.max(width, height) / 2 / frame.pointsPerUnit) * EARTH_RADIUS_KM;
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
    lattice: readonly Candidate[],
  ): Numeral | undefined {
    const intensity = getLevelIntensity(level);
    for (const { point } of lattice.filter(({ levelIntensity }) => levelIntensity === intensity)) {
      const numeral = { level, point, position: toWorldPosition(point, terrain.getRadius(point)) };
      if (isPlaceable(numeral)) {
        return numeral;
      }
    }
    return undefined;
  }

  function findNewNumeral(level: IntensityLevel): Numeral | undefined {
    const view = { center: frame.pose.target, radiusKm: viewRadiusKm };
    candidates ??= frame.isCameraMoving ? [] : listCandidates(request, view);
    const numeral = findPlaceable(level, candidates);
    if (numeral || level !== field.map.levels.at(-1)) {
      return numeral;
    }
    // Labels crowd the strongest band, and its gaps can be narrower than the lattice's cells.
    const intensity = getLevelIntensity(level);
    const center = candidates.find(({ levelIntensity }) => levelIntensity === intensity)?.point;
    const radiusKm = FINE_LATTICE_RATIO * viewRadiusKm;
    return center && findPlaceable(level, listCandidates(request, { center, radiusKm }));
  }

  // The strongest level has the smallest area, so it goes first.
  return [...field.map.levels].reverse().flatMap(level => {
    const numeral =
      currentNumerals.find(current => current.level === level && isPlaceable(current)) ??
      findNewNumeral(level);
    if (!numeral) {
      return [];
    }
    occupiedBoxes.push(getBox(numeral));
    return numeral;
  });
}
