import { getBearingDegrees, getDistanceKm, type Coordinates } from '../geodesy';
import { toDegrees, toRadians } from '../math';
import { toCoordinates, type PlateBoundary } from '../tectonics/boundaryLines';
import { findNearestPoint, type BoundaryPoint } from '../tectonics/boundaryPoint';
import { getSliceCoordinates, type DepthSlice } from './depthSlice';
import type { SlabGrid, SlabId } from './SlabGrid';
import {
  findPointAtDepth,
  findShallowestPoint,
  findSlabCrossings,
  getDipDirectionDegrees,
  getRingPoints,
  type SlabCrossing,
  type SlabProfile,
} from './slabProfile';

/** A slab within the last of these distances of the target orients the slice. The nearest is used. */
const SLAB_SEARCH_RADII_KM = [20, 60, 100, 150];
/** Each slab that comes this near to the target is shown whole. */
const NEARBY_SLAB_DISTANCE_KM = 200;
/** The longest slab, under Japan, ends about this far from its trench. */
const MAX_SLAB_LENGTH_KM = 1400;
/** A slab that starts deeper, or farther from a convergent boundary, has no trench in the slice. */
const MAX_TRENCH_DEPTH_KM = 30;
const MAX_TRENCH_DISTANCE_KM = 160;
/** A farther boundary is left out of the slice. */
export const MAX_BOUNDARY_DISTANCE_KM = 800;
/** A boundary's strike is averaged over this distance on either side, which smooths ridge offsets. */
const STRIKE_RADIUS_KM = 250;

/** The direction of a slice, and what it must hold. */
export interface Transect {
  line: DepthSlice;
  offsetsKm: number[];
  boundary: BoundaryPoint | null;
  slabId?: SlabId;
}

/** The widest slice through `center`. Its strike is in [-90, 90), so that west is on the left. */
function createLine(center: Coordinates, strikeDegrees: number): DepthSlice {
  return {
    center,
    strikeDegrees: ((strikeDegrees + 450) % 180) - 90,
    widthKm: 2 * MAX_SLAB_LENGTH_KM,
    thicknessKm: 0,
  };
}

/** Moves the crossing of slab `firstId` to the front. */
export function sortCrossings(crossings: SlabCrossing[], firstId?: SlabId): SlabCrossing[] {
  const getRank = ({ grid }: SlabCrossing): number => (grid.id === firstId ? 0 : 1);
  return crossings.sort((first, second) => getRank(first) - getRank(second));
}

function findTrench(
  boundaries: readonly PlateBoundary[],
  line: DepthSlice,
  profile: SlabProfile,
): BoundaryPoint | null {
  const top = findShallowestPoint(profile);
  if (top.depthKm > MAX_TRENCH_DEPTH_KM) {
    return null;
  }
  const convergentBoundaries = boundaries.filter(({ type }) => type === 'convergent');
  // Slab2 starts some slabs, such as the Hellenic, far seaward of the mapped trench.
  for (const point of [top, findPointAtDepth(profile, MAX_TRENCH_DEPTH_KM) ?? top]) {
    const trench = findNearestPoint(convergentBoundaries, getSliceCoordinates(line, point));
    if (trench.distanceKm <= MAX_TRENCH_DISTANCE_KM) {
      return trench;
    }
  }
  return null;
}

/** Runs down the dip of the nearest slab. Of two beneath `target`, the larger one is used. */
function findSlabTransect(
  target: Coordinates,
  grids: readonly SlabGrid[],
  boundaries: readonly PlateBoundary[],
): Transect | null {
  const [grid] = SLAB_SEARCH_RADII_KM.map(radiusKm => getRingPoints(target, radiusKm)).flatMap(
    ring => grids.filter(candidate => ring.some(point => candidate.getDepthKm(point) !== null)),
  );
  if (!grid) {
    return null;
  }
  const line = createLine(target, getDipDirectionDegrees(grid, target) - 90);
  const crossings = findSlabCrossings(grids, line).filter(({ profile }) =>
    profile.some(({ acrossKm }) => Math.abs(acrossKm) <= NEARBY_SLAB_DISTANCE_KM),
  );
  if (!crossings.some(crossing => crossing.grid === grid)) {
    return null;
  }
  const [trench = null] = sortCrossings(crossings, grid.id).flatMap(
    ({ profile }) => findTrench(boundaries, line, profile) ?? [],
  );
  return {
    line,
    offsetsKm: crossings.flatMap(({ profile }) => profile.map(point => point.acrossKm)),
    boundary: trench,
    slabId: grid.id,
  };
}

/** The principal axis of the boundary around `point`. Doubling each bearing makes opposites add up. */
function getMeanStrikeDegrees(
  boundaries: readonly PlateBoundary[],
  { id, point }: BoundaryPoint,
): number {
  // One boundary is many polylines, since each has a single type.
  const positions = boundaries.filter(line => line.id === id).flatMap(line => line.coordinates);
  let sineSum = 0;
  let cosineSum = 0;
  for (const vertex of positions.map(toCoordinates)) {
    const distanceKm = getDistanceKm(point, vertex);
    if (distanceKm <= STRIKE_RADIUS_KM) {
      const doubledBearing = 2 * toRadians(getBearingDegrees(point, vertex));
      sineSum += distanceKm * Math.sin(doubledBearing);
      cosineSum += distanceKm * Math.cos(doubledBearing);
    }
  }
  return toDegrees(Math.atan2(sineSum, cosineSum)) / 2;
}

/** Crosses the nearest boundary or, far from any, runs from west to east. */
function findBoundaryTransect(target: Coordinates, boundaries: readonly PlateBoundary[]): Transect {
  const boundary = findNearestPoint(boundaries, target);
  if (boundary.distanceKm > MAX_BOUNDARY_DISTANCE_KM) {
    return { line: createLine(target, 0), offsetsKm: [], boundary: null };
  }
  const line = createLine(target, getMeanStrikeDegrees(boundaries, boundary));
  return { line, offsetsKm: [], boundary };
}

export function findTransect(
  target: Coordinates,
  grids: readonly SlabGrid[],
  boundaries: readonly PlateBoundary[],
): Transect {
  return findSlabTransect(target, grids, boundaries) ?? findBoundaryTransect(target, boundaries);
}
