import { KM_PER_DEGREE, wrapLongitude, type Circle, type Coordinates } from './geodesy';
import { toDegrees, toRadians } from './math';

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

export function getCircleBox({ center, radiusKm }: Circle): BoundingBox {
  const { latitude, longitude } = center;
  const radiusDegrees = radiusKm / KM_PER_DEGREE;
  const south = latitude - radiusDegrees;
  const north = latitude + radiusDegrees;
  if (south <= -90 || north >= 90) {
    return [-180, Math.max(south, -90), 180, Math.min(north, 90)];
  }
  const halfSpan = toDegrees(
    Math.asin(Math.sin(toRadians(radiusDegrees)) / Math.cos(toRadians(latitude))),
  );
  return [wrapLongitude(longitude - halfSpan), south, wrapLongitude(longitude + halfSpan), north];
}
