import { getDestination, type Coordinates } from '../geodesy';
import { lerp, toDegrees } from '../math';
import { getSliceCoordinates, type DepthSlice, type SlicePoint } from './depthSlice';
import type { SlabGrid } from './SlabGrid';

const SAMPLE_STEP_KM = 10;
/** A shorter profile only clips a corner of its slab. */
const MIN_SAMPLE_COUNT = 5;
const RING_BEARINGS_DEGREES = [0, 45, 90, 135, 180, 225, 270, 315];
/** The dip direction is averaged over rings of these radii, which smooths folds. */
const DIP_RING_RADII_KM = [20, 60, 100, 150];
const GRADIENT_STEP_KM = 5;

/** The top of a slab along one line across a slice, from left to right. */
export type SlabProfile = readonly SlicePoint[];

export interface SlabCrossing {
  grid: SlabGrid;
  profile: SlabProfile;
}

export function getRingPoints(center: Coordinates, radiusKm: number): Coordinates[] {
  return RING_BEARINGS_DEGREES.map(bearing => getDestination(center, bearing, radiusKm));
}

/** The bearing, in [0, 360), towards which `grid` deepens around `center`. */
export function getDipDirectionDegrees(grid: SlabGrid, center: Coordinates): number {
  let eastSum = 0;
  let northSum = 0;
  for (const point of DIP_RING_RADII_KM.flatMap(radiusKm => getRingPoints(center, radiusKm))) {
    const depthKm = grid.getDepthKm(point);
    const eastDepthKm = grid.getDepthKm(getDestination(point, 90, GRADIENT_STEP_KM));
    const northDepthKm = grid.getDepthKm(getDestination(point, 0, GRADIENT_STEP_KM));
    if (depthKm !== null && eastDepthKm !== null && northDepthKm !== null) {
      eastSum += eastDepthKm - depthKm;
      northSum += northDepthKm - depthKm;
    }
  }
  return (toDegrees(Math.atan2(eastSum, northSum)) + 360) % 360;
}

/** The longest unbroken profile of each slab that the line `alongKm` from the middle plane crosses. */
export function findSlabCrossings(
  grids: readonly SlabGrid[],
  slice: DepthSlice,
  alongKm = 0,
): SlabCrossing[] {
  const samples = Array.from({ length: slice.widthKm / SAMPLE_STEP_KM + 1 }, (_, index) => {
    const acrossKm = index * SAMPLE_STEP_KM - slice.widthKm / 2;
    return { acrossKm, coordinates: getSliceCoordinates(slice, { acrossKm, alongKm }) };
  });
  return grids.flatMap(grid => {
    let profile: SlicePoint[] = [];
    let run: SlicePoint[] = [];
    for (const { acrossKm, coordinates } of samples) {
      const depthKm = grid.getDepthKm(coordinates);
      if (depthKm === null) {
        run = [];
      } else {
        run.push({ acrossKm, alongKm, depthKm });
        profile = run.length > profile.length ? run : profile;
      }
    }
    return profile.length >= MIN_SAMPLE_COUNT ? { grid, profile } : [];
  });
}

export function findShallowestPoint(profile: SlabProfile): SlicePoint {
  return profile.reduce((best, point) => (point.depthKm < best.depthKm ? point : best));
}

export function isDippingRight(profile: SlabProfile): boolean {
  return profile[profile.length - 1].depthKm > profile[0].depthKm;
}

/** Where `profile` passes `depthKm`, searching from its deeper end. */
export function findPointAtDepth(profile: SlabProfile, depthKm: number): SlicePoint | null {
  const points = isDippingRight(profile) ? [...profile].reverse() : profile;
  const index = points.findIndex(
    (point, pointIndex) => point.depthKm > depthKm && points[pointIndex + 1]?.depthKm <= depthKm,
  );
  if (index === -1) {
    return null;
  }
  const [lower, upper] = points.slice(index, index + 2);
  const ratio = (depthKm - lower.depthKm) / (upper.depthKm - lower.depthKm);
  return { ...lower, acrossKm: lerp(lower.acrossKm, upper.acrossKm, ratio), depthKm };
}
