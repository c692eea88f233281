import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { getUtcOffsetMinutes, getWallClockUtc } from '@/domain/timeZone';

import { i18n } from './i18n';
import type { Locale } from './locale';

const CLOCK = { hour: 'numeric', minute: '2-digit' } as const;
const DAY_MONTH = { day: 'numeric', month: 'short' } as const;
const DATE = { ...DAY_MONTH, year: 'numeric' } as const;

const TIME_PATTERNS = {
  clock: CLOCK,
  day: { day: 'numeric' },
  dayMonth: DAY_MONTH,
  dayMonthClock: { ...DAY_MONTH, ...CLOCK },
  shortWeekday: { weekday: 'short' },
  weekday: { weekday: 'long' },
  weekdayDate: { weekday: 'long', day: 'numeric', month: 'long' },
  fullDate: { weekday: 'long', day: 'numeric', month: 'long', year: 'numeric' },
  date: DATE,
  dateClock: { ...DATE, ...CLOCK },
  dateSeconds: { ...DATE, ...CLOCK, second: '2-digit' },
  month: { month: 'short' },
  monthYear: { month: 'short', year: 'numeric' },
  longMonthYear: { month: 'long', year: 'numeric' },
  year: { year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type TimePattern = keyof typeof TIME_PATTERNS;

/** Older times are shown as a date. */
const MAX_RELATIVE_AGE_MS = 60 * DAY_MS;
const MINUTES_PER_HOUR = 60;

/** Each `timeZone` is an IANA name or "UTC". */
export interface TimeFormatters {
  formatZonedTime: (timeUtc: number, pattern: TimePattern, timeZone: string) => string;
  /** "8 Dec 2025, 23:15:09 UTC+9". */
  formatTimeWithOffset: (timeUtc: number, timeZone: string) => string;
  /** The age, or the date past `MAX_RELATIVE_AGE_MS`. */
  formatTimeAgo: (timeUtc: number, nowUtc: number) => string;
}

/** "UTC", "UTC+9" or "UTC−3:30". */
export function formatUtcOffset(timeUtc: number, timeZone: string): string {
  const offsetMinutes = getUtcOffsetMinutes(timeUtc, timeZone);
  if (offsetMinutes === 0) {
    return 'UTC';
  }
  const hours = Math.floor(Math.abs(offsetMinutes) / MINUTES_PER_HOUR);
  const minutes = Math.abs(offsetMinutes) % MINUTES_PER_HOUR;
  const minuteSuffix = minutes === 0 ? '' : `:${String(minutes).padStart(2, '0')}`;
  return `UTC${offsetMinutes > 0 ? '+' : '−'}${hours}${minuteSuffix}`;
}

/** "just now", "4 min ago", "19 h ago" or "6 days ago". */
export function formatAge(ageMs: number): string {
  if (ageMs < MINUTE_MS) {
    return i18n.t('formats.justNow');
  }
  if (ageMs < HOUR_MS) {
    return i18n.t('formats.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  }
  if (ageMs < DAY_MS) {
    return i18n.t('formats.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  }
  return i18n.t('formats.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
}

function createDateTimeFormat(pattern: TimePattern, locale: Locale): Intl.DateTimeFormat {
  const options: Intl.DateTimeFormatOptions = { ...TIME_PATTERNS[pattern], timeZone: 'UTC' };
  if (options.hour) {
    options.hourCycle = locale.uses24HourClock ? 'h23' : 'h12';
    options.hour = locale.uses24HourClock ? '2-digit' : 'numeric';
  }
  return new Intl.DateTimeFormat(locale.dateTag, options);
}

export function createTimeFormatters(locale: Locale): TimeFormatters {
  const formatsByPattern: Partial<Record<TimePattern, Intl.DateTimeFormat>> = {};

  function formatZonedTime(timeUtc: number, pattern: TimePattern, timeZone: string): string {
    formatsByPattern[pattern] ??= createDateTimeFormat(pattern, locale);
    return formatsByPattern[pattern].format(getWallClockUtc(timeUtc, timeZone));
  }

  return {
    formatZonedTime,
    formatTimeWithOffset: (timeUtc, timeZone) =>
      `${formatZonedTime(timeUtc, 'dateSeconds', timeZone)} ${formatUtcOffset(timeUtc, timeZone)}`,
    formatTimeAgo: (timeUtc, nowUtc) =>
      nowUtc - timeUtc < MAX_RELATIVE_AGE_MS
        ? formatAge(nowUtc - timeUtc)
        : formatZonedTime(timeUtc, 'date', 'UTC'),
  };
}
