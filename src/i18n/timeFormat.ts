import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { getUtcOffsetMinutes, getWallClockMs } from '@/domain/timeZone';

import type { formats } from './en/formats';
import { i18n } from './i18n';

dayjs.extend(utc);

export type TimePattern = keyof typeof formats.time;

/** Older times are shown as a date. */
const MAX_RELATIVE_AGE_MS = 60 * DAY_MS;

/** `timeZone` is an IANA name or "UTC". */
export function formatZonedTime(timeUtc: number, pattern: TimePattern, timeZone: string): string {
  return dayjs.utc(getWallClockMs(timeUtc, timeZone)).format(i18n.t(`formats.time.${pattern}`));
}

/** "UTC", "UTC+9" or "UTC−3:30". */
export function formatUtcOffset(timeUtc: number, timeZone: string): string {
  const offsetMinutes = getUtcOffsetMinutes(timeUtc, timeZone);
  if (offsetMinutes === 0) {
    return 'UTC';
  }
  const duration = dayjs.utc(Math.abs(offsetMinutes) * MINUTE_MS);
  const sign = offsetMinutes > 0 ? '+' : '−';
  return `UTC${sign}${duration.format(duration.minute() === 0 ? 'H' : 'H:mm')}`;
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

export function formatTimeAgo(timeUtc: number, nowMs: number): string {
  const ageMs = nowMs - timeUtc;
  return ageMs < MAX_RELATIVE_AGE_MS ? formatAge(ageMs) : formatZonedTime(timeUtc, 'date', 'UTC');
}
