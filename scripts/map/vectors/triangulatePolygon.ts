import earcut, { deviation, flatten, refine } from 'earcut';
import polygonClipping, { type Polygon } from 'polygon-clipping';

import type { Position } from '@/domain/mapFeatures';

import { getSignedArea, interpolatePosition } from '../polylines';

interface Triangulation {
  /** The points of the rings, in order, then those that subdivision added. */
  points: Position[];
  /** Three indices into `points` each. */
  triangles: number[][];
}

/** As a share of the polygon's area. It allows for rounding errors only. */
const MAX_AREA_DEVIATION = 1e-6;

/** Clipping and simplification can leave a ring that touches itself, which earcut fills wrongly. */
export function repairPolygon(rings: Position[][]): Position[][][] {
  const { vertices, holes, dimensions } = flatten(rings);
  const isFilledExactly =
    deviation(vertices, holes, dimensions, earcut(vertices, holes)) < MAX_AREA_DEVIATION;
  return isFilledExactly ? [rings] : polygonClipping.union(rings as Polygon);
}

/** Covers a polygon with triangles whose edges are at most `maxEdgeLength` long. */
export function triangulatePolygon(rings: Position[][], maxEdgeLength: number): Triangulation {
  const points = rings.flat();
  const midpointIndices = new Map<string, number>();

  /** Both triangles along an edge get the same midpoint, so no crack opens between them. */
  function getMidpointIndex(start: number, end: number): number {
    const key = `${Math.min(start, end)} ${Math.max(start, end)}`;
    const index =
      midpointIndices.get(key) ??
      points.push(interpolatePosition(points[start], points[end], 0.5)) - 1;
    midpointIndices.set(key, index);
    return index;
  }

  function subdivideTriangle(triangle: number[]): number[][] {
    const ring = [...triangle, triangle[0]].map(index => points[index]);
    // Clipping leaves edges that run along a tile's side and back.
    if (getSignedArea(ring) === 0) {
      return [];
    }
    const lengths = ring
      .slice(1)
      .map(([x, y], edge) => Math.hypot(x - ring[edge][0], y - ring[edge][1]));
    const longestEdge = lengths.indexOf(Math.max(...lengths));
    if (lengths[longestEdge] <= maxEdgeLength) {
      return [triangle];
    }
    const [start, end, apex] = [0, 1, 2].map(corner => triangle[(longestEdge + corner) % 3]);
    const midpoint = getMidpointIndex(start, end);
    return [
      ...subdivideTriangle([start, midpoint, apex]),
      ...subdivideTriangle([midpoint, end, apex]),
    ];
  }

  const { vertices, holes } = flatten(rings);
  const indices = earcut(vertices, holes);
  // On the curved surface a sliver can flip and cover the sea. Delaunay triangles do not.
  refine(indices, vertices);
  const triangles = Array.from({ length: indices.length / 3 }, (_, triangle) =>
    indices.slice(3 * triangle, 3 * triangle + 3),
  );
  return { triangles: triangles.flatMap(subdivideTriangle), points };
}
