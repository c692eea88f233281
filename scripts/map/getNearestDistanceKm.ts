import { getDistanceKm, KM_PER_DEGREE, type Coordinates } from '@/domain/geodesy';

/** Infinity when `others` is empty. */
export function getNearestDistanceKm(point: Coordinates, others: readonly Coordinates[]): number {
  let nearestDegrees = Infinity;
  for (const other of others) {
    // The difference in latitude is a lower bound that costs no trigonometry.
    if (Math.abs(other.latitude - point.latitude) < nearestDegrees) {
      nearestDegrees = Math.min(nearestDegrees, getDistanceKm(point, other) / KM_PER_DEGREE);
    }
  }
  return nearestDegrees * KM_PER_DEGREE;
}
