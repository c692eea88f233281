import simplify from 'simplify-js';

import { KM_PER_DEGREE } from '@/domain/geodesy';
import type { Position } from '@/domain/mapFeatures';
import { lerp, toRadians } from '@/domain/math';

import type { PolygonFeature } from './readPolygonFeatures';

/** A long line is simplified in sections of this many segments, each at its own latitude. */
const SECTION_LENGTH = 256;

export function getRings(features: readonly PolygonFeature[]): Position[][] {
  return features.flatMap(feature => feature.polygons.flat());
}

/** True where the source cuts a polygon along the 180° meridian or closes it at a pole. */
export function isCutEdge(start: Position, end: Position): boolean {
  return [start, end].every(
    ([longitude, latitude]) => Math.abs(longitude) > 179.99 || Math.abs(latitude) > 89,
  );
}

function getLongitudeScale(latitude: number): number {
  return Math.cos(toRadians(latitude));
}

export function interpolatePosition(start: Position, end: Position, ratio: number): Position {
  return [lerp(start[0], end[0], ratio), lerp(start[1], end[1], ratio)];
}

/** In the plane of `ring`, which ends with its first position. Positive if it turns from +x to +y. */
export function getSignedArea(ring: readonly Position[]): number {
  return ring
    .slice(1)
    .reduce((sum, [x, y], index) => sum + (ring[index][0] * y - x * ring[index][1]) / 2, 0);
}

/** Accurate for small rings only. */
export function getRingAreaKm2(ring: readonly Position[]): number {
  const meanLatitude = ring.reduce((sum, [, latitude]) => sum + latitude, 0) / ring.length;
  return Math.abs(getSignedArea(ring)) * KM_PER_DEGREE ** 2 * getLongitudeScale(meanLatitude);
}

export function simplifyPolyline(
  positions: readonly Position[],
  getToleranceKm: (latitude: number) => number,
): Position[] {
  // The ends of a section are kept, so a point on 180° ends one: the two sides must meet there.
  const endIndices = [...positions.keys()].filter(
    index =>
      index % SECTION_LENGTH === 0 ||
      index === positions.length - 1 ||
      Math.abs(positions[index][0]) === 180,
  );
  const laterPositions = endIndices.slice(1).flatMap((endIndex, sectionIndex) => {
    const section = positions.slice(endIndices[sectionIndex], endIndex + 1);
    const [[, latitude]] = section;
    const scale = getLongitudeScale(latitude);
    const points = section.map(position => ({ x: position[0] * scale, y: position[1], position }));
    const keptPoints = simplify(points, getToleranceKm(latitude) / KM_PER_DEGREE, true);
    return (keptPoints as typeof points).slice(1).map(({ position }) => position);
  });
  return [positions[0], ...laterPositions];
}
