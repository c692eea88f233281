import type { Position } from '@/domain/mapFeatures';

import type { Polygon } from './readPolygonFeatures';

/** The even-odd rule, in the plane. */
export function isInsidePolygon([x, y]: Position, polygon: Polygon): boolean {
  let isInside = false;
  for (const ring of polygon) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1];
      const end = ring[index];
      if (start[1] > y !== end[1] > y) {
        const fraction = (y - start[1]) / (end[1] - start[1]);
        isInside = isInside !== x < start[0] + fraction * (end[0] - start[0]);
      }
    }
  }
  return isInside;
}
