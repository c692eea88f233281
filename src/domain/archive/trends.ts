import type { Steps } from '@/scheduling/steps';

import { DEPTH_CLASSES } from '../event/depthClass';
import { isInsideCircle } from '../geodesy';
import type { Region } from '../geography/region';
import { getMagnitudeClassIndex, MAGNITUDE_CLASS_MINIMUMS } from '../magnitude';
import { getDepthClassIndex } from '../markerColoring';
import { countEventsAfter, findStrongestEvent, sliceEvents, type QuakeEvent } from '../quakeEvent';
import { findMostActiveRegions, type RegionActivity } from '../search/regionActivity';
import { getSequenceRadiusKm } from '../sequences/sequence';
import { sortStrongestFirst } from '../sortStrongestFirst';
import { DAY_MS, type TimeRange } from '../time';
import { ARCHIVE_PARTS } from './archiveParts';

export const TRENDS_MIN_MAGNITUDE = ARCHIVE_PARTS.twoYears.minMagnitude;

const PERIOD_MS = 30 * DAY_MS;
/** "Usual" is the middle 80% of the 30-day counts. */
const USUAL_QUANTILES = { low: 0.1, high: 0.9 };
const MONTH_COUNT = 24;
const LISTED_COUNT = 3;

/** The count of the last 30 days, and its usual range. Both bounds are inclusive. */
export interface CountComparison {
  count: number;
  usualLow: number;
  usualHigh: number;
}

export interface MonthCount {
  /** The start of a calendar month in UTC. */
  fromUtc: number;
  count: number;
  strongestEvent: QuakeEvent | null;
}

export interface Trends {
  toUtc: number;
  /** Every earthquake that is counted, newest first. */
  earthquakes: readonly QuakeEvent[];
  total: CountComparison;
  /** The strongest of the last 30 days, when most of the others are in its aftershock zone. */
  dominantEvent: QuakeEvent | null;
  /** Oldest first. The last month is still in progress. */
  months: MonthCount[];
  magnitudeClasses: (CountComparison & { minMagnitude: number })[];
  /** Of the last 30 days: shallow, intermediate and deep. */
  depthCounts: number[];
  activeRegions: RegionActivity[];
  /** Of the calendar year of `toUtc`. */
  largestEvents: QuakeEvent[];
}

export function getVerdict({
  count,
  usualLow,
  usualHigh,
}: CountComparison): 'quieter' | 'normal' | 'busier' {
  if (count < usualLow) {
    return 'quieter';
  }
  return count > usualHigh ? 'busier' : 'normal';
}

/** Counts the 30 days that end on each day of `range`. */
function compareCounts(events: readonly QuakeEvent[], range: TimeRange): CountComparison {
  const earlierPeriodCount = Math.floor((range.toUtc - PERIOD_MS - range.fromUtc) / DAY_MS);
  const counts = Array.from({ length: Math.max(0, earlierPeriodCount) + 1 }, (_, dayOffset) => {
    const toUtc = range.toUtc - dayOffset * DAY_MS;
    return countEventsAfter(events, toUtc - PERIOD_MS) - countEventsAfter(events, toUtc);
  });
  const [count] = counts;
  counts.sort((first, second) => first - second);
  const getQuantile = (ratio: number): number => counts[Math.round(ratio * (counts.length - 1))];
  return {
    count,
    usualLow: getQuantile(USUAL_QUANTILES.low),
    usualHigh: getQuantile(USUAL_QUANTILES.high),
  };
}

/** Leaves out a month that starts before `range`, whose count would be too low. */
function countMonths(events: readonly QuakeEvent[], range: TimeRange): MonthCount[] {
  const endDate = new Date(range.toUtc);
  const getStartUtc = (index: number): number =>
    Date.UTC(endDate.getUTCFullYear(), endDate.getUTCMonth() + 1 - MONTH_COUNT + index);
  return Array.from({ length: MONTH_COUNT }, (_, index) => {
    const fromUtc = getStartUtc(index);
    const monthEvents = sliceEvents(events, { fromUtc, toUtc: getStartUtc(index + 1) - 1 });
    return { fromUtc, count: monthEvents.length, strongestEvent: findStrongestEvent(monthEvents) };
  }).filter(month => month.fromUtc >= range.fromUtc);
}

function findDominantEvent(events: readonly QuakeEvent[]): QuakeEvent | null {
  const center = findStrongestEvent(events);
  if (!center) {
    return null;
  }
  const zone = { center, radiusKm: getSequenceRadiusKm(center.magnitude) };
  return events.filter(event => isInsideCircle(event, zone)).length > events.length / 2
    ? center
    : null;
}

/** `events` are one agency's, newest first, and complete over `range`. */
export function* computeTrends(
  events: readonly QuakeEvent[],
  range: TimeRange,
  regions: readonly Region[],
): Steps<Trends> {
  const { toUtc } = range;
  const earthquakes = sliceEvents(events, range).filter(event => event.kind === 'earthquake');
  const recentEvents = sliceEvents(earthquakes, { fromUtc: toUtc - PERIOD_MS + 1, toUtc });
  const yearStartUtc = Date.UTC(new Date(toUtc).getUTCFullYear(), 0);
  const yearEvents = yield* sortStrongestFirst(
    sliceEvents(earthquakes, { fromUtc: yearStartUtc, toUtc }),
  );
  const activeRegions = yield* findMostActiveRegions(recentEvents, regions);

  const magnitudeClasses: Trends['magnitudeClasses'] = [];
  for (const [classIndex, minMagnitude] of MAGNITUDE_CLASS_MINIMUMS.entries()) {
    if (minMagnitude >= TRENDS_MIN_MAGNITUDE) {
      const classEvents = earthquakes.filter(
        event => getMagnitudeClassIndex(event.magnitude) === classIndex,
      );
      magnitudeClasses.push({ minMagnitude, ...compareCounts(classEvents, range) });
      yield;
    }
  }
  return {
    toUtc,
    earthquakes,
    total: compareCounts(earthquakes, range),
    dominantEvent: findDominantEvent(recentEvents),
    months: countMonths(earthquakes, range),
    magnitudeClasses,
    depthCounts: DEPTH_CLASSES.map(
      (_, classIndex) =>
        recentEvents.filter(event => getDepthClassIndex(event.depthKm) === classIndex).length,
    ),
    activeRegions: activeRegions.slice(0, LISTED_COUNT),
    largestEvents: yearEvents.slice(0, LISTED_COUNT),
  };
}
