import { forEachInSteps, type Steps } from '@/scheduling/steps';

import { getLongitudeSpan } from '../boundingBox';
import { getBlockIndex } from '../geography/cellMask';
import { getRegionBlocks, isReportInRegion, type Region } from '../geography/region';
import { findStrongestEvent, type QuakeEvent } from '../quakeEvent';

const ACTIVE_REGION_COUNT = 8;

/** What the globe shows once `region` is the filter. */
export interface RegionActivity {
  region: Region;
  eventCount: number;
  maxMagnitude: number | null;
}

/** Gives a region's events, in no particular order. */
export type RegionEventLookup = (region: Region) => readonly QuakeEvent[];

/** Groups `events` by grid block, so that a region tests only the events near it. */
export function* createRegionEventLookup(events: readonly QuakeEvent[]): Steps<RegionEventLookup> {
  const eventsByBlock: Partial<Record<number, QuakeEvent[]>> = {};
  const eventsByRegionId: Partial<Record<string, QuakeEvent[]>> = {};
  yield* forEachInSteps(events, event => (eventsByBlock[getBlockIndex(event)] ??= []).push(event));

  function findEvents(region: Region): QuakeEvent[] {
    return getRegionBlocks(region).flatMap(
      block => eventsByBlock[block]?.filter(event => isReportInRegion(event, region)) ?? [],
    );
  }

  return region => (eventsByRegionId[region.id] ??= findEvents(region));
}

export function getRegionActivity(region: Region, getEvents: RegionEventLookup): RegionActivity {
  const events = getEvents(region);
  const maxMagnitude = findStrongestEvent(events)?.magnitude ?? null;
  return { region, eventCount: events.length, maxMagnitude };
}

/** The United States is listed by state, as USGS names its events. */
function isRanked({ kind, countryCode }: Region): boolean {
  return kind === (countryCode === 'US' ? 'province' : 'country');
}

/**
 * The regions with the most events first. An event near a border is in several regions, so a
 * region is left out when most of its events are in those listed before it.
 */
export function* findMostActiveRegions(
  events: readonly QuakeEvent[],
  regions: readonly Region[],
): Steps<RegionActivity[]> {
  const getEvents = yield* createRegionEventLookup(events);
  const activities: RegionActivity[] = [];
  for (const region of regions.filter(isRanked)) {
    activities.push(getRegionActivity(region, getEvents));
    yield;
  }
  // Between equal counts the larger area leads: Italy, not San Marino.
  const getSize = ({ region }: RegionActivity): number => getLongitudeSpan(region.bbox);
  activities.sort(
    (first, second) => second.eventCount - first.eventCount || getSize(second) - getSize(first),
  );

  const listedActivities: RegionActivity[] = [];
  const listedEvents = new Set<QuakeEvent>();
  for (const activity of activities) {
    const newEvents = getEvents(activity.region).filter(event => !listedEvents.has(event));
    if (newEvents.length > activity.eventCount / 2) {
      listedActivities.push(activity);
      yield* forEachInSteps(newEvents, event => listedEvents.add(event));
    }
    yield;
  }
  return listedActivities.slice(0, ACTIVE_REGION_COUNT);
}
