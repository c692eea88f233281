import { wrapLongitude, type Coordinates } from './geodesy';

/** `minLongitude` exceeds `maxLongitude` when the box crosses the 180° meridian. */
export type BoundingBox = readonly [
  minLongitude: number,
  minLatitude: number,
  maxLongitude: number,
  maxLatitude: number,
];

export function isInsideBox({ latitude, longitude }: Coordinates, box: BoundingBox): boolean {
  // Indexed access: array destructuring allocates an iterator per call without a JIT.
  if (latitude < box[1] || latitude > box[3]) {
    return false;
  }
  return box[0] <= box[2]
    ? longitude >= box[0] && longitude <= box[2]
    : longitude >= box[0] || longitude <= box[2];
}

export function getLongitudeSpan([minLongitude, , maxLongitude]: BoundingBox): number {
  return maxLongitude - minLongitude + (minLongitude > maxLongitude ? 360 : 0);
}

export function getBoxCenter(box: BoundingBox): Coordinates {
  const [minLongitude, minLatitude, , maxLatitude] = box;
  return {
    latitude: (minLatitude + maxLatitude) / 2,
    longitude: wrapLongitude(minLongitude + getLongitudeSpan(box) / 2),
  };
}
