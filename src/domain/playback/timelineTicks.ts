import dayjs, { type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import { getRangeFraction, type TimeRange } from '../time';

dayjs.extend(utc);

export type TickUnit = 'minute' | 'hour' | 'day' | 'month' | 'year';

export interface TimelineTicks {
  unit: TickUnit;
  timesUtc: number[];
}

interface TickInterval {
  unit: TickUnit;
  count: number;
}

function createIntervals(unit: TickUnit, counts: readonly number[]): TickInterval[] {
  return counts.map(count => ({ unit, count }));
}

/** Shortest first. */
const TICK_INTERVALS = [
  ...createIntervals('minute', [5, 15, 30]),
  ...createIntervals('hour', [1, 2, 4, 6, 12]),
  ...createIntervals('day', [1, 2, 5, 7, 14]),
  ...createIntervals('month', [1, 2, 3]),
  ...createIntervals('year', [1, 5, 20, 30, 50]),
];

/** As a fraction of the shortest allowed distance between ticks. */
const END_MARGIN_RATIO = 0.25;

/** The last round multiple of `interval` at or before `time`, such as 06:00 or 1920. */
function floorToInterval(time: Dayjs, { unit, count }: TickInterval): Dayjs {
  const excessCount = unit === 'day' ? 0 : time.get(unit) % count;
  return time.startOf(unit).subtract(excessCount, unit);
}

/**
 * At most `maxTickCount` round UTC times in `range`. A tick so near an end that its label would
 * overflow the timeline is left out.
 */
export function getTimelineTicks(range: TimeRange, maxTickCount: number): TimelineTicks {
  const start = dayjs.utc(range.fromUtc);
  const end = dayjs.utc(range.toUtc);
  const interval =
    TICK_INTERVALS.find(({ unit, count }) => end.diff(start, unit, true) / count <= maxTickCount) ??
    TICK_INTERVALS[TICK_INTERVALS.length - 1];
  const marginFraction = END_MARGIN_RATIO / maxTickCount;

  const timesUtc: number[] = [];
  let tick = floorToInterval(start, interval);
  while (tick.isBefore(end)) {
    const fraction = getRangeFraction(range, tick.valueOf());
    if (fraction >= marginFraction && fraction <= 1 - marginFraction) {
      timesUtc.push(tick.valueOf());
    }
    tick = tick.add(interval.count, interval.unit);
  }
  return { unit: interval.unit, timesUtc };
}
