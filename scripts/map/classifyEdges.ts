import type { Position } from '@/domain/mapFeatures';

import { isSamePosition } from './isSamePosition';
import type { PolygonFeature } from './readPolygonFeatures';

interface ClassifiedEdges {
  /** Polylines that bound one polygon only: coastlines and lake shores. */
  outerPolylines: Position[][];
  /** Polylines between two polygons, each listed once. */
  sharedPolylines: Position[][];
}

export function getRings(features: readonly PolygonFeature[]): Position[][] {
  return features.flatMap(feature => feature.polygons.flat());
}

function getEdgeKey(start: Position, end: Position): string {
  return [String(start), String(end)].sort().join(' ');
}

/** True where the source cuts a polygon along the 180° meridian or closes it at a pole. */
function isCutEdge(start: Position, end: Position): boolean {
  return [start, end].every(
    ([longitude, latitude]) => Math.abs(longitude) > 179.99 || Math.abs(latitude) > 89,
  );
}

function appendEdge(polylines: Position[][], start: Position, end: Position): void {
  const lastPolyline = polylines.at(-1);
  if (lastPolyline?.at(-1) === start) {
    lastPolyline.push(end);
  } else {
    polylines.push([start, end]);
  }
}

/** Relies on neighboring polygons having identical vertices along their common edges. */
export function classifyEdges(features: readonly PolygonFeature[]): ClassifiedEdges {
  const edges = getRings(features)
    .map(ring => ring.filter((position, index) => !isSamePosition(position, ring[index - 1])))
    .flatMap(ring => ring.slice(1).map((end, index) => ({ start: ring[index], end })))
    .filter(({ start, end }) => !isCutEdge(start, end))
    .map(({ start, end }) => ({ start, end, key: getEdgeKey(start, end) }));
  const useCounts = new Map<string, number>();
  for (const { key } of edges) {
    useCounts.set(key, (useCounts.get(key) ?? 0) + 1);
  }

  const result: ClassifiedEdges = { outerPolylines: [], sharedPolylines: [] };
  for (const { start, end, key } of edges) {
    const useCount = useCounts.get(key);
    if (useCount !== undefined) {
      appendEdge(useCount === 1 ? result.outerPolylines : result.sharedPolylines, start, end);
      useCounts.delete(key);
    }
  }
  return result;
}
