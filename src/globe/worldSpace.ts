import { Vector3 } from 'three/webgpu';

import type { Coordinates } from '@/domain/geodesy';
import { toDegrees, toRadians } from '@/domain/math';

/**
 * World space has the Earth's centre at the origin and sea level at radius 1. +Y points to the
 * North Pole, +Z to 0° E on the equator and +X to 90° E.
 */
export function toWorldPosition(
  { latitude, longitude }: Coordinates,
  radius = 1,
  result = new Vector3(),
): Vector3 {
  return result.setFromSphericalCoords(radius, toRadians(90 - latitude), toRadians(longitude));
}

/** The unit vector along the surface that leaves `origin` at `bearingDegrees`. */
export function getSurfaceTangent(origin: Coordinates, bearingDegrees: number): Vector3 {
  const north = toWorldPosition({ ...origin, latitude: origin.latitude + 90 });
  return north.applyAxisAngle(toWorldPosition(origin), -toRadians(bearingDegrees));
}

/** The point of `terrain` above the sea-level `position`. */
export function placeOnTerrain(
  position: Vector3,
  terrain: { getRadius(coordinates: Coordinates): number },
): Vector3 {
  const { x, y, z } = position;
  const latitude = toDegrees(Math.atan2(y, Math.hypot(x, z)));
  return position
    .clone()
    .setLength(terrain.getRadius({ latitude, longitude: toDegrees(Math.atan2(x, z)) }));
}
