import { getLongitudeSpan, type BoundingBox } from '@/domain/boundingBox';
import type { Position } from '@/domain/mapFeatures';

/** The edges of `box` as polylines, split where the box crosses the 180° meridian. */
export function getBoxOutline(box: BoundingBox): Position[][] {
  const [west, south, east, north] = box;
  const createOpenRectangle = (openLongitude: number, closedLongitude: number): Position[] => [
    [openLongitude, north],
    [closedLongitude, north],
    [closedLongitude, south],
    [openLongitude, south],
  ];
  if (getLongitudeSpan(box) === 360) {
    return [south, north]
      .filter(latitude => Math.abs(latitude) < 90)
      .map(latitude => [west, east].map(longitude => [longitude, latitude]));
  }
  return west > east
    ? [createOpenRectangle(180, west), createOpenRectangle(-180, east)]
    : [[...createOpenRectangle(west, east), [west, north]]];
}
