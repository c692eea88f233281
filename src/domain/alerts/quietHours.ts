import { toCompactText } from '../compactText';
import { getWallClockMs } from '../timeZone';
import type { RuleInput } from './alertRule';

const TIME_PATTERN = /^(\d{1,2})[:.,h]?(\d{2})?(?:([ap])\.?(?:m\.?)?)?$/;

/** Reads "22:00", "22.00", "2200", "7", "7h30" or "10:30 pm" as "HH:mm". Null when invalid. */
export function parseTimeOfDay(text: string): string | null {
  const match = TIME_PATTERN.exec(toCompactText(text));
  if (!match) {
    return null;
  }
  const [, hourText, minuteText = '00', meridiem] = match;
  const hour = Number(hourText);
  const isValidHour = meridiem
    ? hour >= 1 && hour <= 12
    : hour < 24 || (hour === 24 && minuteText === '00');
  if (!isValidHour || Number(minuteText) >= 60) {
    return null;
  }
  const hourOfDay = meridiem ? (hour % 12) + (meridiem === 'p' ? 12 : 0) : hour % 24;
  return `${String(hourOfDay).padStart(2, '0')}:${minuteText}`;
}

/** The wall clock of `timeZone` at `timeUtc`, as "HH:mm". */
export function getTimeOfDay(timeUtc: number, timeZone: string): string {
  const [, timeText] = new Date(getWallClockMs(timeUtc, timeZone)).toISOString().split('T');
  return timeText.slice(0, 'HH:mm'.length);
}

/** `timeOfDay` is "HH:mm", which sorts as text. The start is inclusive and the end exclusive. */
export function isInQuietHours(
  { quietStart, quietEnd }: Pick<RuleInput, 'quietStart' | 'quietEnd'>,
  timeOfDay: string,
): boolean {
  if (quietStart === null || quietEnd === null) {
    return false;
  }
  return quietStart < quietEnd
    ? timeOfDay >= quietStart && timeOfDay < quietEnd
    : timeOfDay >= quietStart || timeOfDay < quietEnd;
}
