import type { Position } from '@/domain/mapFeatures';
import { clamp } from '@/domain/math';
import { COAST_FIELD } from '@/globe/map/assetFormats';

import { getRingAreaKm2, getRings, isCutEdge } from '../polylines';
import { createRaster, getSampleIndex, type Raster } from '../raster/raster';
import type { PolygonFeature } from '../readPolygonFeatures';

/** In texels, with texel centers at whole numbers. */
interface TexelPoint {
  x: number;
  y: number;
}

const { zeroAlpha, alphaPerTexel, rangeTexels } = COAST_FIELD;
const RANGE_ALPHA = rangeTexels * alphaPerTexel;
/** An island or lake under about one texel would show as noise. */
const MIN_RING_AREA_KM2 = 5;

function forEachEdge(
  polylines: readonly Position[][],
  width: number,
  visitEdge: (start: TexelPoint, end: TexelPoint, isCut: boolean) => void,
): void {
  for (const polyline of polylines) {
    const points = polyline.map(([longitude, latitude]) => ({
      x: ((longitude + 180) / 360) * width - 0.5,
      y: ((90 - latitude) / 360) * width - 0.5,
    }));
    points
      .slice(1)
      .forEach((end, index) =>
        visitEdge(points[index], end, isCutEdge(polyline[index], polyline[index + 1])),
      );
  }
}

/** Scan-converts `rings` by the even-odd rule. */
function fillRings({ samples, width }: Raster, rings: readonly Position[][], alpha: number): void {
  const crossingsByRow = Array.from({ length: width / 2 }, (): number[] => []);
  forEachEdge(rings, width, (start, end) => {
    const [top, bottom] = start.y < end.y ? [start, end] : [end, start];
    for (let row = Math.ceil(top.y); row < bottom.y; row++) {
      const x = top.x + ((row - top.y) / (bottom.y - top.y)) * (bottom.x - top.x);
      crossingsByRow[row].push(Math.ceil(x));
    }
  });
  crossingsByRow.forEach((crossings, row) => {
    crossings.sort((first, second) => first - second);
    const rowSamples = samples.subarray(row * width, (row + 1) * width);
    for (let index = 1; index < crossings.length; index += 2) {
      rowSamples.fill(alpha, crossings[index - 1], crossings[index]);
    }
  });
}

/** Lowers the distance of each texel near the edge, keeping its sign. */
function writeEdgeDistances(field: Raster, start: TexelPoint, end: TexelPoint): void {
  const edgeX = end.x - start.x;
  const edgeY = end.y - start.y;
  const squaredLength = Math.max(edgeX ** 2 + edgeY ** 2, Number.EPSILON);
  const firstColumn = Math.ceil(Math.min(start.x, end.x) - rangeTexels);
  const firstRow = Math.ceil(Math.min(start.y, end.y) - rangeTexels);
  for (let row = firstRow; row < Math.max(start.y, end.y) + rangeTexels; row++) {
    for (let column = firstColumn; column < Math.max(start.x, end.x) + rangeTexels; column++) {
      const x = column - start.x;
      const y = row - start.y;
      const fraction = clamp((x * edgeX + y * edgeY) / squaredLength, 0, 1);
      const distanceTexels = Math.hypot(x - fraction * edgeX, y - fraction * edgeY);
      const distanceAlpha = Math.round(distanceTexels * alphaPerTexel);
      const index = getSampleIndex(field, column, row);
      const signedAlpha = field.samples[index] - zeroAlpha;
      field.samples[index] = zeroAlpha + clamp(signedAlpha, -distanceAlpha, distanceAlpha);
    }
  }
}

/** The signed distance from each texel to the nearest shore, encoded as `COAST_FIELD`. */
export function buildCoastField(
  { land, lakes }: Record<'land' | 'lakes', readonly PolygonFeature[]>,
  width: number,
): Raster<Uint8Array> {
  const [landRings, lakeRings] = [land, lakes].map(features =>
    getRings(features).filter(ring => getRingAreaKm2(ring) >= MIN_RING_AREA_KM2),
  );
  const field = createRaster(width, 1);
  field.samples.fill(zeroAlpha - RANGE_ALPHA);
  fillRings(field, landRings, zeroAlpha + RANGE_ALPHA);
  fillRings(field, lakeRings, zeroAlpha - RANGE_ALPHA);
  forEachEdge([...landRings, ...lakeRings], width, (start, end, isCut) => {
    if (!isCut) {
      writeEdgeDistances(field, start, end);
    }
  });
  return field;
}
