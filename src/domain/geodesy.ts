import { toDegrees, toRadians } from './math';

export const EARTH_RADIUS_KM = 6371;
export const KM_PER_DEGREE = toRadians(1) * EARTH_RADIUS_KM;

/** Degrees north and east. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE',
  'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

/** Wraps `longitude` into [-180, 180). */
export function wrapLongitude(longitude: number): number {
  return ((((longitude + 180) % 360) + 360) % 360) - 180;
}

/** Great-circle distance by the haversine formula. */
export function getDistanceKm(from: Coordinates, to: Coordinates): number {
  const latitudeTerm = Math.sin(toRadians(to.latitude - from.latitude) / 2) ** 2;
  const longitudeTerm = Math.sin(toRadians(to.longitude - from.longitude) / 2) ** 2;
  const cosineProduct = Math.cos(toRadians(from.latitude)) * Math.cos(toRadians(to.latitude));
  const haversine = Math.min(1, latitudeTerm + cosineProduct * longitudeTerm);
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine));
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
