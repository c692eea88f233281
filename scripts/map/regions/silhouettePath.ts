import { isInsideBox, type BoundingBox } from '@/domain/boundingBox';
import { SILHOUETTE_SIZE } from '@/domain/geography/region';
import type { Position } from '@/domain/mapFeatures';
import { toRadians } from '@/domain/math';

type Point = readonly [x: number, y: number];

/** In silhouette units. */
const MIN_VERTEX_SPACING = 2.5;
/** An island shorter than this fraction of the longest one is left out. */
const MIN_ISLAND_LENGTH_RATIO = 0.1;
/** An archipelago that would have fewer vertices is drawn as its longest island alone. */
const MIN_VERTEX_COUNT = 20;

/** Equirectangular at the middle latitude of `box`, continuous across 180°, with y down. */
function projectPosition([longitude, latitude]: Position, box: BoundingBox): Point {
  const [west, south, , north] = box;
  const unwrappedLongitude = longitude < west ? longitude + 360 : longitude;
  return [unwrappedLongitude * Math.cos(toRadians((south + north) / 2)), -latitude];
}

function getAxisRange(points: readonly Point[], axis: 0 | 1): { center: number; span: number } {
  const values = Float64Array.from(points, point => point[axis]).sort();
  const span = values[values.length - 1] - values[0];
  return { center: values[0] + span / 2, span };
}

function getRingLength(ring: readonly Point[]): number {
  return Math.hypot(getAxisRange(ring, 0).span, getAxisRange(ring, 1).span);
}

/** Centres `rings` in the silhouette's square and scales them to fill it. */
function fitRings(rings: readonly Point[][]): Point[][] {
  const horizontal = getAxisRange(rings.flat(), 0);
  const vertical = getAxisRange(rings.flat(), 1);
  const scale = SILHOUETTE_SIZE / Math.max(horizontal.span, vertical.span);
  return rings.map(ring =>
    ring.map(([x, y]) => [
      Math.round(SILHOUETTE_SIZE / 2 + (x - horizontal.center) * scale),
      Math.round(SILHOUETTE_SIZE / 2 + (y - vertical.center) * scale),
    ]),
  );
}

function simplifyRing(ring: readonly Point[]): Point[] {
  const vertices = [ring[0]];
  for (const [x, y] of ring) {
    const [previousX, previousY] = vertices[vertices.length - 1];
    if (Math.hypot(x - previousX, y - previousY) >= MIN_VERTEX_SPACING) {
      vertices.push([x, y]);
    }
  }
  return vertices;
}

/** SVG path data for the land of `outerRings` that lies inside `box`. */
export function getSilhouettePath(outerRings: readonly Position[][], box: BoundingBox): string {
  const rings = outerRings
    .map(ring => ring.filter(([longitude, latitude]) => isInsideBox({ latitude, longitude }, box)))
    .filter(ring => ring.length > 0)
    .map(ring => ring.map(position => projectPosition(position, box)));
  const [mainland] = rings.sort((first, second) => getRingLength(second) - getRingLength(first));
  const minLength = MIN_ISLAND_LENGTH_RATIO * getRingLength(mainland);
  const outlines = fitRings(rings.filter(ring => getRingLength(ring) >= minLength)).map(
    simplifyRing,
  );
  const drawnOutlines =
    outlines.flat().length >= MIN_VERTEX_COUNT ? outlines : fitRings([mainland]).map(simplifyRing);
  return drawnOutlines.map(outline => `M${outline.flat().join(' ')}Z`).join('');
}
