import type { Position } from '@/domain/mapFeatures';
import { clamp } from '@/domain/math';
import { COAST_FIELD } from '@/globe/map/assetFormats';

import { classifyEdges, getRings } from '../classifyEdges';
import { getSampleIndex, type Raster } from '../raster/raster';
import type { PolygonFeature } from '../readPolygonFeatures';

/** In texels, with texel centers at whole numbers. */
interface TexelPoint {
  x: number;
  y: number;
}

const { zeroAlpha, alphaPerTexel, rangeTexels } = COAST_FIELD;
const RANGE_ALPHA = rangeTexels * alphaPerTexel;

function forEachEdge(
  polylines: readonly Position[][],
  width: number,
  visitEdge: (start: TexelPoint, end: TexelPoint) => void,
): void {
  for (const polyline of polylines) {
    const points = polyline.map(([longitude, latitude]) => ({
      x: ((longitude + 180) / 360) * width - 0.5,
      y: ((90 - latitude) / 360) * width - 0.5,
    }));
    points.slice(1).forEach((end, index) => visitEdge(points[index], end));
  }
}

/** Scan-converts `rings` by the even-odd rule. */
function fillLand({ samples, width }: Raster, rings: readonly Position[][]): void {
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
      rowSamples.fill(zeroAlpha + RANGE_ALPHA, crossings[index - 1], crossings[index]);
    }
  });
}

/** Lowers the distance of each texel near the edge, keeping its sign. */
function writeEdgeDistances(field: Raster, start: TexelPoint, end: TexelPoint): void {
  const edgeX = end.x - start.x;
  const edgeY = end.y - start.y;
  const firstColumn = Math.ceil(Math.min(start.x, end.x) - rangeTexels);
  const firstRow = Math.ceil(Math.min(start.y, end.y) - rangeTexels);
  for (let row = firstRow; row < Math.max(start.y, end.y) + rangeTexels; row++) {
    for (let column = firstColumn; column < Math.max(start.x, end.x) + rangeTexels; column++) {
      const x = column - start.x;
      const y = row - start.y;
      const fraction = clamp((x * edgeX + y * edgeY) / (edgeX ** 2 + edgeY ** 2), 0, 1);
      const distanceTexels = Math.hypot(x - fraction * edgeX, y - fraction * edgeY);
      const distanceAlpha = Math.round(distanceTexels * alphaPerTexel);
      const index = getSampleIndex(field, column, row);
      const signedAlpha = field.samples[index] - zeroAlpha;
      field.samples[index] = zeroAlpha + clamp(signedAlpha, -distanceAlpha, distanceAlpha);
    }
  }
}

/** The exact signed distance from each texel to the coast of `land`, encoded as `COAST_FIELD`. */
export function buildCoastField(
  land: readonly PolygonFeature[],
  width: number,
): Raster<Uint8Array> {
  const samples = new Uint8Array((width * width) / 2).fill(zeroAlpha - RANGE_ALPHA);
  const field = { samples, width, channelCount: 1 };
  fillLand(field, getRings(land));
  const coastlines = classifyEdges(land).outerPolylines;
  forEachEdge(coastlines, width, (start, end) => writeEdgeDistances(field, start, end));
  return field;
}
