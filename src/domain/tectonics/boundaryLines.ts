import { getDistanceKm, type Coordinates } from '../geodesy';
import type { Position } from '../mapFeatures';
import { lerp } from '../math';

export const BOUNDARY_TYPES = ['convergent', 'divergent', 'transform'] as const;
export type BoundaryType = (typeof BOUNDARY_TYPES)[number];

/** A polyline of one type. It never crosses the 180° meridian. Left and right face along it. */
interface TectonicLine {
  /**
   * Shared by all polylines of a boundary or fault: the key of its proper name ("tongaTrench"), or
   * the ids of its plates ("NZ-PA").
   */
  id: string;
  type: BoundaryType;
  coordinates: readonly Position[];
  /**
   * For each segment, the direction in which the right side moves relative to the left, clockwise
   * from the segment: 90 opens it, -90 closes it, 0 is left-lateral and 180 is right-lateral.
   */
  slipAnglesDegrees: readonly number[];
}

export interface PlatePair {
  leftPlateId: string;
  rightPlateId: string;
  /** The side whose plate sinks, at a named subduction zone; otherwise null. */
  subductingSide: 'left' | 'right' | null;
}

export interface PlateBoundary extends TectonicLine, PlatePair {
  /** The commonest type in the surrounding 900 km of the boundary, which the whole globe shows. */
  dominantType: BoundaryType;
  /** For each segment, the speed of one plate relative to the other. */
  speedsMmPerYear: readonly number[];
}

/** A major fault that no plate boundary follows. */
export type Fault = TectonicLine;

export type BoundaryLine = PlateBoundary | Fault;

export function isPlateBoundary(line: BoundaryLine): line is PlateBoundary {
  return 'leftPlateId' in line;
}

export function createPlatePairId(firstPlateId: string, secondPlateId: string): string {
  return [firstPlateId, secondPlateId].sort().join('-');
}

/** The plate ids in the id of a boundary, or null when it has a proper name. */
export function parsePlatePairId(boundaryId: string): string[] | null {
  return boundaryId.includes('-') ? boundaryId.split('-') : null;
}

export function toCoordinates(position: Position): Coordinates {
  return { longitude: position[0], latitude: position[1] };
}

/** Adds evenly spaced points, in longitude and latitude, to each segment over `maxSegmentKm`. */
export function densifyLine(positions: readonly Position[], maxSegmentKm: number): Coordinates[] {
  const corners = positions.map(toCoordinates);
  const points = corners.slice(0, 1);
  corners.slice(1).forEach((end, index) => {
    const start = corners[index];
    const interpolatePoint = (ratio: number): Coordinates => ({
      longitude: lerp(start.longitude, end.longitude, ratio),
      latitude: lerp(start.latitude, end.latitude, ratio),
    });
    // Measured through the midpoint, since a segment may span more than half of a parallel.
    const lengthKm = 2 * getDistanceKm(start, interpolatePoint(0.5));
    const stepCount = Math.ceil(lengthKm / maxSegmentKm);
    for (let step = 1; step <= stepCount; step++) {
      points.push(interpolatePoint(step / stepCount));
    }
  });
  return points;
}
