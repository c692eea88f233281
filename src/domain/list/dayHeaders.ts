import type { QuakeEvent } from '../quakeEvent';
import { getStartOfDayUtc } from '../timeZone';

/** An event, or the start of the local day of the events that follow it. */
export type ListItem = QuakeEvent | number;

export function isDayHeader(item: ListItem): item is number {
  return typeof item === 'number';
}

/** `events` are newest first. */
export function insertDayHeaders(events: readonly QuakeEvent[], timeZone: string): ListItem[] {
  const items: ListItem[] = [];
  let dayStartUtc = Infinity;
  for (const event of events) {
    if (event.timeUtc < dayStartUtc) {
      dayStartUtc = getStartOfDayUtc(event.timeUtc, timeZone);
      items.push(dayStartUtc);
    }
    items.push(event);
  }
  return items;
}
