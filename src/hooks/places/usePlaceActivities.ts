import { useCallback, useMemo } from 'react';

import { getDisplayedEvent } from '@/domain/event/eventLookup';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import { countEventsByDay, listChartDays, type DailyCount } from '@/domain/places/dailyCounts';
import {
  findPlaceActivity,
  PLACE_PERIOD_MS,
  type PlaceActivity,
  type Site,
} from '@/domain/places/placeActivity';
import { countEventsAfter, SOURCES, type QuakeEvent } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';
import { getStartOfDayUtc } from '@/domain/timeZone';

import { useShakingLookup } from '../event/useShakingLookup';
import { useActiveFilter } from '../filters/useActiveFilter';
import { useAppStore } from '../useAppContext';
import { useCoverage, type CoverageState } from '../useCoverage';
import { useNowUtc } from '../useNowUtc';
import { useProAccess } from '../useProAccess';
import { useTimeSlicedResult } from '../useTimeSlicedResult';
import { useUserPosition } from '../useUserPosition';

const NO_EVENTS: readonly QuakeEvent[] = [];

export interface SiteActivity extends PlaceActivity {
  days: DailyCount[];
  /** The coverage of the events that were counted, which can lag behind the catalog's. */
  status: CoverageState['status'];
}

interface PlaceActivities {
  /** Null until the site's events have been counted. */
  getActivity: (site: Site) => SiteActivity | null;
  coverage: CoverageState;
}

export function useUserSite(): Site | null {
  const { latitude, longitude } = useUserPosition() ?? {};
  return useMemo(
    () =>
      latitude === undefined || longitude === undefined
        ? null
        : { id: 'user', latitude, longitude },
    [latitude, longitude],
  );
}

/** How much the catalog holds of both agencies' reports from `fromUtc` until now. */
export function useCoverageSince(fromUtc: number): CoverageState {
  return useCoverage({ fromUtc, toUtc: Infinity, sources: SOURCES, minMagnitude: MIN_MAGNITUDE });
}

/** The past 30 days within `radiusKm` of each of `sites`, which must be memoized. Not filtered. */
export function usePlaceActivities(sites: readonly Site[], radiusKm: number): PlaceActivities {
  const catalogEvents = useAppStore('catalog', state => state.events);
  const timeZone = useAppStore('time', state => state.timeZone);
  const nowUtc = useNowUtc();
  const filter = useActiveFilter();
  const getShaking = useShakingLookup();
  const coverage = useCoverageSince(nowUtc - PLACE_PERIOD_MS);
  const { status } = coverage;
  const eventCount = countEventsAfter(catalogEvents, nowUtc - PLACE_PERIOD_MS);
  const todayStartUtc = getStartOfDayUtc(nowUtc, timeZone);

  const result = useTimeSlicedResult(
    useCallback(
      function* () {
        const events = catalogEvents.slice(0, eventCount);
        const lookups = {
          getShaking,
          getDisplayed: (event: QuakeEvent) => getDisplayedEvent(event, filter),
        };
        const activitiesById = new Map<string, PlaceActivity>();
        for (const center of sites) {
          const activity = yield* findPlaceActivity(events, { center, radiusKm }, lookups);
          activitiesById.set(center.id, activity);
        }
        return { activitiesById, days: yield* listChartDays(todayStartUtc, timeZone), status };
      },
      [
        catalogEvents,
        eventCount,
        filter,
        getShaking,
        radiusKm,
        sites,
        status,
        timeZone,
        todayStartUtc,
      ],
    ),
  );

  function getActivity({ id }: Site): SiteActivity | null {
    const activity = result?.activitiesById.get(id);
    if (!result || !activity) {
      return null;
    }
    const days = countEventsByDay(activity.events, result.days, coverage);
    return { ...activity, days, status: result.status };
  }

  return { getActivity, coverage };
}

/** All of `events` on Pro, and those of the past day on the free tier. */
export function useUnlockedEvents(events = NO_EVENTS): readonly QuakeEvent[] {
  const { isPro } = useProAccess();
  const eventCount = useAppStore('time', state =>
    isPro ? events.length : countEventsAfter(events, state.nowUtc - DAY_MS),
  );
  return useMemo(() => events.slice(0, eventCount), [events, eventCount]);
}
