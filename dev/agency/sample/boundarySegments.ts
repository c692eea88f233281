import { loadPlateBoundaries } from '@/data/plateBoundaries';
import { getBearingDegrees, getDistanceKm, type Coordinates } from '@/domain/geodesy';
import { toDegrees, toRadians } from '@/domain/math';
import type { PlateBoundary } from '@/domain/tectonics/boundaryLines';

export interface BoundarySegment {
  boundaryId: string;
  start: Coordinates;
  bearingDegrees: number;
  lengthKm: number;
  /** Across the boundary; at a trench, the direction in which the slab dips. */
  dipBearingDegrees: number;
}

/** A slab follows its trench's trend. Each segment's own normal would scatter the deep events. */
const DIP_SMOOTHING_RADIUS_KM = 450;

function splitIntoSegments({ id, coordinates, subductingSide }: PlateBoundary): BoundarySegment[] {
  const points = coordinates.map(([longitude, latitude]) => ({ latitude, longitude }));
  return points.slice(1).map((end, index) => {
    const start = points[index];
    const bearingDegrees = getBearingDegrees(start, end);
    return {
      boundaryId: id,
      start,
      bearingDegrees,
      lengthKm: getDistanceKm(start, end),
      dipBearingDegrees: bearingDegrees + (subductingSide === 'left' ? 90 : -90),
    };
  });
}

function getMeanDipBearing(segments: readonly BoundarySegment[]): number {
  let east = 0;
  let north = 0;
  for (const { dipBearingDegrees, lengthKm } of segments) {
    east += lengthKm * Math.sin(toRadians(dipBearingDegrees));
    north += lengthKm * Math.cos(toRadians(dipBearingDegrees));
  }
  return toDegrees(Math.atan2(east, north));
}

export function listBoundarySegments(
  isIncluded: (boundary: PlateBoundary) => boolean,
): BoundarySegment[] {
  const segments = loadPlateBoundaries().filter(isIncluded).flatMap(splitIntoSegments);
  return segments.map(segment => ({
    ...segment,
    dipBearingDegrees: getMeanDipBearing(
      segments.filter(
        ({ start }) => getDistanceKm(start, segment.start) <= DIP_SMOOTHING_RADIUS_KM,
      ),
    ),
  }));
}
