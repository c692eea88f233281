import { KM_PER_DEGREE, type Coordinates } from '@/domain/geodesy';
import { lerp, toRadians } from '@/domain/math';

import type { Polygon, PolygonFeature } from '../readPolygonFeatures';

export const SAMPLE_DEGREES = 0.1;
const COLUMN_COUNT = 360 / SAMPLE_DEGREES;
const ROW_COUNT = COLUMN_COUNT / 2;
const LAND = -1;
/** Bounds the search near the poles, where columns converge. */
const MIN_COLUMN_SCALE = 0.2;

/** Each polygon edge's crossings of the sample rows, as fractional columns by row index. */
function findRowCrossings(polygon: Polygon): number[][] {
  const crossingsByRow: number[][] = [];
  for (const ring of polygon) {
    const points = ring.map(([longitude, latitude]) => ({
      x: (longitude + 180) / SAMPLE_DEGREES,
      y: (90 - latitude) / SAMPLE_DEGREES,
    }));
    points.slice(1).forEach((end, index) => {
      const start = points[index];
      for (let row = Math.ceil(Math.min(start.y, end.y)); row < Math.max(start.y, end.y); row++) {
        crossingsByRow[row] ??= [];
        crossingsByRow[row].push(lerp(start.x, end.x, (row - start.y) / (end.y - start.y)));
      }
    });
  }
  return crossingsByRow;
}

/** The index into `seas` at each sample, from the north-west corner of the world. */
export function rasterizeSeas(seas: readonly PolygonFeature[]): Int16Array {
  const raster = new Int16Array(COLUMN_COUNT * ROW_COUNT).fill(LAND);
  seas.forEach(({ polygons }, seaIndex) => {
    for (const polygon of polygons) {
      findRowCrossings(polygon).forEach((crossings, row) => {
        const offsets = crossings
          .sort((first, second) => first - second)
          .map(column => row * COLUMN_COUNT + Math.ceil(column));
        for (let index = 0; index < offsets.length; index += 2) {
          raster.fill(seaIndex, offsets[index], offsets[index + 1]);
        }
      });
    }
  });
  return raster;
}

export function findNearestSeaIndex(
  raster: Int16Array,
  { latitude, longitude }: Coordinates,
  maxDistanceKm: number,
): number | null {
  const centerRow = Math.round((90 - latitude) / SAMPLE_DEGREES);
  const centerColumn = Math.round((longitude + 180) / SAMPLE_DEGREES);
  const centerSeaIndex = raster[centerRow * COLUMN_COUNT + centerColumn];
  if (centerSeaIndex !== LAND) {
    return centerSeaIndex;
  }
  const columnScale = Math.max(MIN_COLUMN_SCALE, Math.cos(toRadians(latitude)));
  let nearestDistance = maxDistanceKm / KM_PER_DEGREE / SAMPLE_DEGREES;
  let nearestSeaIndex: number | null = null;
  const rowRange = Math.floor(nearestDistance);
  const columnRange = Math.floor(nearestDistance / columnScale);
  for (let rowOffset = -rowRange; rowOffset <= rowRange; rowOffset++) {
    for (let columnOffset = -columnRange; columnOffset <= columnRange; columnOffset++) {
      const column = (centerColumn + columnOffset + COLUMN_COUNT) % COLUMN_COUNT;
      const seaIndex = raster[(centerRow + rowOffset) * COLUMN_COUNT + column] ?? LAND;
      const distance =
        seaIndex === LAND ? Infinity : Math.hypot(rowOffset, columnOffset * columnScale);
      if (distance < nearestDistance) {
        nearestDistance = distance;
        nearestSeaIndex = seaIndex;
      }
    }
  }
  return nearestSeaIndex;
}
