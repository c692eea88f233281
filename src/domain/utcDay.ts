import { DAY_MS, type TimeRange } from './time';

/** Whole UTC days since 1970-01-01. */
export function getDayIndex(timeUtc: number): number {
  return Math.floor(timeUtc / DAY_MS);
}

export function getDayRange(dayIndex: number): TimeRange {
  return { fromUtc: dayIndex * DAY_MS, toUtc: (dayIndex + 1) * DAY_MS - 1 };
}

/** The days that `range` touches, newest first. */
export function listDayIndices({ fromUtc, toUtc }: TimeRange): number[] {
  const lastDayIndex = getDayIndex(toUtc);
  const dayCount = lastDayIndex - getDayIndex(fromUtc) + 1;
  return Array.from({ length: dayCount }, (_, offset) => lastDayIndex - offset);
}
