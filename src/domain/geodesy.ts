import { toDegrees, toRadians } from './math';

export const EARTH_RADIUS_KM = 6371;
const RADIANS_PER_DEGREE = toRadians(1);
export const KM_PER_DEGREE = RADIANS_PER_DEGREE * EARTH_RADIUS_KM;

/** Degrees north and east. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface Circle {
  center: Coordinates;
  radiusKm: number;
}

// prettier-ignore
export const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE',
  'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Wraps `longitude` into [-180, 180). */
export function wrapLongitude(longitude: number): number {
  return ((((longitude + 180) % 360) + 360) % 360) - 180;
}

/** Great-circle distance by the haversine formula. Runs per event, so it avoids extra calls. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const fromLatitude = from.latitude * RADIANS_PER_DEGREE;
  const toLatitude = to.latitude * RADIANS_PER_DEGREE;
  const latitudeSine = Math.sin((toLatitude - fromLatitude) / 2);
  const longitudeSine = Math.sin(((to.longitude - from.longitude) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(fromLatitude) * Math.cos(toLatitude);
  const haversine = latitudeSine * latitudeSine + cosineProduct * longitudeSine * longitudeSine;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function isInsideCircle(point: Coordinates, { center, radiusKm }: Circle): boolean {
  // The northward distance rejects most points before any trigonometry.
  const northwardKm = (point.latitude - center.latitude) * KM_PER_DEGREE;
  return (
    northwardKm <= radiusKm && northwardKm >= -radiusKm && getDistanceKm(center, point) <= radiusKm
  );
}

/** Initial great-circle bearing, clockwise from north, in [0, 360). */
export function getBearingDegrees(from: Coordinates, to: Coordinates): number {
  const fromLatitude = toRadians(from.latitude);
  const toLatitude = toRadians(to.latitude);
  const longitudeDelta = toRadians(to.longitude - from.longitude);
  const east = Math.sin(longitudeDelta) * Math.cos(toLatitude);
  const north =
    Math.cos(fromLatitude) * Math.sin(toLatitude) -
    Math.sin(fromLatitude) * Math.cos(toLatitude) * Math.cos(longitudeDelta);
  return (toDegrees(Math.atan2(east, north)) + 360) % 360;
}

/** The point `distanceKm` along the great circle that leaves `from` at `bearingDegrees`. */
export function getDestination(
  from: Coordinates,
  bearingDegrees: number,
  distanceKm: number,
): Coordinates {
  const arc = distanceKm / EARTH_RADIUS_KM;
  const bearing = toRadians(bearingDegrees);
  const fromLatitude = toRadians(from.latitude);
  const latitude = Math.asin(
    Math.sin(fromLatitude) * Math.cos(arc) +
      Math.cos(fromLatitude) * Math.sin(arc) * Math.cos(bearing),
  );
  const longitudeDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(fromLatitude),
    Math.cos(arc) - Math.sin(fromLatitude) * Math.sin(latitude),
  );
  return {
    latitude: toDegrees(latitude),
    longitude: wrapLongitude(from.longitude + toDegrees(longitudeDelta)),
  };
}

export function getCompassPoint(bearingDegrees: number): CompassPoint {
  const sectorDegrees = 360 / COMPASS_POINTS.length;
  return COMPASS_POINTS[Math.round(bearingDegrees / sectorDegrees) % COMPASS_POINTS.length];
}
