import { DAY_MS, floorTime, MINUTE_MS } from './time';

const formattersByZone = new Map<string, Intl.DateTimeFormat>();

function getWallClockFormatter(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formattersByZone.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  formattersByZone.set(timeZone, formatter);
  return formatter;
}

/**
 * Minutes by which `timeZone` is ahead of UTC at `timeUtc`. Throws RangeError for a zone that the
 * OS does not know.
 *
 * Reads numeric output because dayjs.tz() depends on `formatToParts` with `timeZoneName`, which
 * Hermes on iOS splits wrongly for zones such as GMT+9.
 */
export function getUtcOffsetMinutes(timeUtc: number, timeZone: string): number {
  const wallClockText = getWallClockFormatter(timeZone).format(timeUtc);
  const [month, day, year, hour, minute] = wallClockText.split(/\D+/).map(Number);
  // `hour12: false` prints midnight as 24 on some engines.
  const wallClockUtc = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockUtc / MINUTE_MS - Math.floor(timeUtc / MINUTE_MS);
}

/** A timestamp whose UTC fields are the wall clock of `timeZone` at `timeUtc`. */
export function getWallClockUtc(timeUtc: number, timeZone: string): number {
  return timeUtc + getUtcOffsetMinutes(timeUtc, timeZone) * MINUTE_MS;
}

/** The inverse of `getWallClockUtc`. A time that the clocks skip maps to after the change. */
export function getUtcFromWallClock(wallClockUtc: number, timeZone: string): number {
  const estimateUtc = wallClockUtc - getUtcOffsetMinutes(wallClockUtc, timeZone) * MINUTE_MS;
  const refinedUtc = wallClockUtc - getUtcOffsetMinutes(estimateUtc, timeZone) * MINUTE_MS;
  const isSkipped = getWallClockUtc(refinedUtc, timeZone) !== wallClockUtc;
  return isSkipped ? Math.max(estimateUtc, refinedUtc) : refinedUtc;
}

/** The date in `timeZone` at `timeUtc`, as the timestamp of that date's midnight in UTC. */
export function getCalendarDay(timeUtc: number, timeZone: string): number {
  return floorTime(getWallClockUtc(timeUtc, timeZone), DAY_MS);
}

/** The local midnight at or before `timeUtc`. */
export function getStartOfDayUtc(timeUtc: number, timeZone: string): number {
  return getUtcFromWallClock(getCalendarDay(timeUtc, timeZone), timeZone);
}

export function isKnownTimeZone(timeZone: string): boolean {
  try {
    getWallClockFormatter(timeZone);
    return true;
  } catch {
    return false;
  }
}
