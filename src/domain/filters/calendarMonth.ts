import { supplemental } from 'cldr-core/supplemental/weekData.json';

import { DAY_MS } from '../time';

export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
export const WEEKS_PER_GRID = 6;

/** A month index counts from January of this year, when USGS's instrumental catalog starts. */
const FIRST_YEAR = 1900;
const CLDR_WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'];
const WORLD_REGION_CODE = '001';

/** 0 is Sunday, as in `Date`. */
export function getFirstWeekday(countryCode: string): number {
  const firstDays: Record<string, string> = supplemental.weekData.firstDay;
  return CLDR_WEEKDAYS.indexOf(firstDays[countryCode] ?? firstDays[WORLD_REGION_CODE]);
}

/** `day` is a date as in `DayRange`. */
export function getMonthIndex(day: number): number {
  const date = new Date(day);
  return (date.getUTCFullYear() - FIRST_YEAR) * MONTHS_PER_YEAR + date.getUTCMonth();
}

export function getFirstDayOfMonth(monthIndex: number): number {
  return Date.UTC(FIRST_YEAR, monthIndex);
}

/** `WEEKS_PER_GRID` whole weeks, from the one in which the month starts. */
export function listGridWeeks(monthIndex: number, firstWeekday: number): number[][] {
  const firstDay = getFirstDayOfMonth(monthIndex);
  const leadingDayCount =
    (new Date(firstDay).getUTCDay() - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: WEEKS_PER_GRID }, (_week, weekIndex) => {
    const weekStart = firstDay + (weekIndex * DAYS_PER_WEEK - leadingDayCount) * DAY_MS;
    return Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => weekStart + dayIndex * DAY_MS);
  });
}
