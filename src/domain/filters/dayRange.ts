import { DAY_MS, type TimeRange } from '../time';
import { getCalendarDay, getUtcFromWallClock } from '../timeZone';

/** Calendar dates with no time zone, each as the timestamp of that date's midnight in UTC. */
export interface DayRange {
  firstDay: number;
  /** null when the range is `firstDay` alone. */
  lastDay: number | null;
}

export function countDays({ firstDay, lastDay }: DayRange): number {
  return ((lastDay ?? firstDay) - firstDay) / DAY_MS + 1;
}

export function isDayInRange(day: number, { firstDay, lastDay }: DayRange): boolean {
  return day >= firstDay && day <= (lastDay ?? firstDay);
}

export function toDayRange({ fromUtc, toUtc }: TimeRange, timeZone: string): DayRange {
  return { firstDay: getCalendarDay(fromUtc, timeZone), lastDay: getCalendarDay(toUtc, timeZone) };
}

/** From the first millisecond of the first day in `timeZone` to the last one of the last day. */
export function toTimeRange({ firstDay, lastDay }: DayRange, timeZone: string): TimeRange {
  return {
    fromUtc: getUtcFromWallClock(firstDay, timeZone),
    toUtc: getUtcFromWallClock((lastDay ?? firstDay) + DAY_MS, timeZone) - 1,
  };
}
