import type { Steps } from '@/scheduling/steps';

import type { Coverage } from '../catalog/coverage';
import { findStrongestEvent, sliceEvents, type QuakeEvent } from '../quakeEvent';
import type { TimeRange } from '../time';
import { getStartOfDayUtc } from '../timeZone';

/** The 30 days before now touch 31 dates. */
const DATE_COUNT = 31;
/** So that a single event does not draw a bar of full height. */
const MIN_AXIS_COUNT = 4;
/** Multiples of a power of ten whose half is also a round number. */
const AXIS_MULTIPLES = [1, 2, 3, 4, 6, 8];

export interface DailyCount {
  startUtc: number;
  eventCount: number;
  /** Null for a day without events. */
  maxMagnitude: number | null;
  isLoaded: boolean;
}

/** The local days of a place's chart, oldest first. */
export function* listChartDays(todayStartUtc: number, timeZone: string): Steps<TimeRange[]> {
  const days = [{ fromUtc: todayStartUtc, toUtc: Infinity }];
  while (days.length < DATE_COUNT) {
    yield;
    const toUtc = days[0].fromUtc - 1;
    days.unshift({ fromUtc: getStartOfDayUtc(toUtc, timeZone), toUtc });
  }
  return days;
}

/** `events` are newest first. */
export function countEventsByDay(
  events: readonly QuakeEvent[],
  days: readonly TimeRange[],
  { gaps, loadedFraction }: Pick<Coverage, 'gaps' | 'loadedFraction'>,
): DailyCount[] {
  return days.map(({ fromUtc, toUtc }) => {
    const dayEvents = sliceEvents(events, { fromUtc, toUtc });
    const hasGap = gaps.some(gap => gap.fromUtc < toUtc && gap.toUtc > fromUtc);
    return {
      startUtc: fromUtc,
      eventCount: dayEvents.length,
      maxMagnitude: findStrongestEvent(dayEvents)?.magnitude ?? null,
      isLoaded: loadedFraction > 0 && !hasGap,
    };
  });
}

/** The day with the most events or, in a tie, with the strongest. */
export function findBusiestDay(days: readonly DailyCount[]): DailyCount {
  return [...days].sort(
    (first, second) =>
      second.eventCount - first.eventCount ||
      (second.maxMagnitude ?? 0) - (first.maxMagnitude ?? 0),
  )[0];
}

/** The round, even count at the top of a chart whose highest bar is `maxCount`. */
export function getAxisCount(maxCount: number): number {
  const count = Math.max(MIN_AXIS_COUNT, maxCount);
  const powerOfTen = 10 ** Math.floor(Math.log10(count));
  return (AXIS_MULTIPLES.find(multiple => multiple * powerOfTen >= count) ?? 10) * powerOfTen;
}
