import type { Steps } from '@/scheduling/steps';

import { isInsideBox } from '../boundingBox';
import type { Region } from '../mapFeatures';
import { findStrongestEvent, type QuakeEvent } from '../quakeEvent';
import { getNamedRegion, type PlaceLookup } from './placeIndex';

const ACTIVE_REGION_COUNT = 8;

/** What the globe shows once `region` is the filter. */
export interface RegionActivity {
  region: Region;
  eventCount: number;
  maxMagnitude: number | null;
}

export function getRegionActivity(region: Region, events: readonly QuakeEvent[]): RegionActivity {
  const regionEvents = events.filter(event => isInsideBox(event, region.bbox));
  return {
    region,
    eventCount: regionEvents.length,
    maxMagnitude: findStrongestEvent(regionEvents)?.magnitude ?? null,
  };
}

/**
 * The regions that the agencies name most often, with the most events first. Choosing by box
 * would favour the largest boxes and the neighbours of an active region.
 */
export function* findMostActiveRegions(
  events: readonly QuakeEvent[],
  getPlace: PlaceLookup,
): Steps<RegionActivity[]> {
  const mentionCounts = new Map<Region, number>();
  for (const event of events) {
    const region = getNamedRegion(getPlace(event.place), event);
    if (region) {
      mentionCounts.set(region, (mentionCounts.get(region) ?? 0) + 1);
    }
    yield;
  }

  const topMentions = Array.from(mentionCounts)
    .sort(([, firstCount], [, secondCount]) => secondCount - firstCount)
    .slice(0, ACTIVE_REGION_COUNT);
  const activities: RegionActivity[] = [];
  for (const [region] of topMentions) {
    activities.push(getRegionActivity(region, events));
    yield;
  }
  return activities
    .filter(activity => activity.eventCount > 0)
    .sort((first, second) => second.eventCount - first.eventCount);
}
