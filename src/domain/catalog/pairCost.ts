import { getDistanceKm, KM_PER_DEGREE } from '../geodesy';
import { roundMagnitude } from '../magnitude';
import type { Report } from '../quakeEvent';
import { SECOND_MS } from '../time';

/** Reports further apart in time than this are never one event. */
export const MAX_PAIR_INTERVAL_MS = 60 * SECOND_MS;

/** Origin times this close are evidence enough to relax the distance and magnitude limits. */
const CLOSE_INTERVAL_MS = 16 * SECOND_MS;

const NARROW_WINDOW = { maxDistanceKm: 0.5 * KM_PER_DEGREE, maxMagnitudeDifference: 2 };

/** The agencies' epicentres for an offshore event often differ by more than the narrow window. */
const WIDE_WINDOW = {
  maxDistanceKm: 150,
  magnitudeLimits: [
    { minMagnitude: 4, maxDifference: 0.8 },
    { minMagnitude: 6, maxDifference: 1.5 },
  ],
};

/** Converts distance to seconds in a pair's cost. */
const P_WAVE_SPEED_KM_PER_SECOND = 8;

function isPair(first: Report, second: Report, intervalMs: number, distanceKm: number): boolean {
  const isCloseInTime = intervalMs <= CLOSE_INTERVAL_MS;
  const difference = roundMagnitude(Math.abs(first.magnitude - second.magnitude));
  if (distanceKm <= NARROW_WINDOW.maxDistanceKm) {
    return isCloseInTime || difference <= NARROW_WINDOW.maxMagnitudeDifference;
  }
  const magnitude = Math.max(first.magnitude, second.magnitude);
  return (
    isCloseInTime &&
    distanceKm <= WIDE_WINDOW.maxDistanceKm &&
    WIDE_WINDOW.magnitudeLimits.some(
      ({ minMagnitude, maxDifference }) => magnitude >= minMagnitude && difference <= maxDifference,
    )
  );
}

/** Lower for a likelier pair; null when two agencies' reports cannot be one event. */
export function getPairCost(first: Report, second: Report): number | null {
  const intervalMs = Math.abs(first.timeUtc - second.timeUtc);
  if (intervalMs > MAX_PAIR_INTERVAL_MS) {
    return null;
  }
  // A fixed argument order makes the cost symmetric to the last bit.
  const distanceKm =
    first.source === 'US' ? getDistanceKm(first, second) : getDistanceKm(second, first);
  return isPair(first, second, intervalMs, distanceKm)
    ? intervalMs / SECOND_MS + distanceKm / P_WAVE_SPEED_KM_PER_SECOND
    : null;
}
