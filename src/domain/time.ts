export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const YEAR_MS = 365 * DAY_MS;

/** Epoch milliseconds; both bounds are inclusive. */
export interface TimeRange {
  fromUtc: number;
  toUtc: number;
}

/** Absolute, so that setting the clock back postpones no deadline. */
export function getElapsedMs(sinceUtc: number, nowUtc: number): number {
  return Math.abs(nowUtc - sinceUtc);
}

/** Rounds `timeUtc` down to a multiple of `stepMs`. */
export function floorTime(timeUtc: number, stepMs: number): number {
  return Math.floor(timeUtc / stepMs) * stepMs;
}

export function getDurationMs(range: TimeRange): number {
  'worklet';
  return range.toUtc - range.fromUtc;
}

/** 0 at the start of `range` and 1 at its end; not clamped. */
export function getRangeFraction(range: TimeRange, timeUtc: number): number {
  'worklet';
  return (timeUtc - range.fromUtc) / getDurationMs(range);
}

export function getTimeAtFraction(range: TimeRange, fraction: number): number {
  'worklet';
  return range.fromUtc + fraction * getDurationMs(range);
}
