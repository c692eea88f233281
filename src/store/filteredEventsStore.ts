import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { findRegion } from '@/data/regions';
import { getReferenceTimeUtc } from '@/domain/catalog/catalogStatus';
import type { ReportScope } from '@/domain/catalog/coverage';
import { getCustomRange, getFilterTimeRange, type FilterCriteria } from '@/domain/filters/filter';
import { getFilterResult, type FilterResult } from '@/domain/filters/filterEvents';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import { compareNewestFirst, hasSameEvents, SOURCES, type QuakeEvent } from '@/domain/quakeEvent';
import { floorTime, MINUTE_MS } from '@/domain/time';
import { CACHE_DURATION_MS } from '@/services/catalog/cacheLimits';

import type { CatalogStore } from './catalogStore';
import type { FilterStore } from './filterStore';
import { getRangeResult } from './rangeQuery';
import type { StoreDependencies } from './storeDependencies';

interface FilterInputs {
  /** The custom range's events when it was loaded on demand, and otherwise the catalog's. */
  loadedEvents: readonly QuakeEvent[];
  criteria: FilterCriteria;
  referenceTimeUtc: number;
}

/** `events` is newest first, and stays the same array while it holds the same events. */
interface FilteredEventsState extends FilterResult {
  inputs: FilterInputs;
  /** Set while the filter has a custom range that starts before the cache does. */
  rangeRequest: ReportScope | null;
}

export type FilteredEventsStore = StoreApi<FilteredEventsState>;

interface FilteredEventsDependencies extends StoreDependencies {
  catalog: CatalogStore;
  filter: FilterStore;
}

export function applyFilter({
  loadedEvents,
  criteria,
  referenceTimeUtc,
}: FilterInputs): FilterResult {
  const timeRange = getFilterTimeRange(criteria, referenceTimeUtc);
  const region = findRegion(criteria.regionId) ?? null;
  const { events, bins } = getFilterResult(loadedEvents, criteria, { timeRange, region });
  // The catalog is in the order of the primary reports, and EMSC's times differ by seconds.
  return {
    events: criteria.sources.includes('US') ? events : events.sort(compareNewestFirst),
    bins,
  };
}

function getRangeRequest(criteria: FilterCriteria, referenceTimeUtc: number): ReportScope | null {
  const range = getCustomRange(criteria);
  return range && range.fromUtc < referenceTimeUtc - CACHE_DURATION_MS
    ? { ...range, minMagnitude: MIN_MAGNITUDE, sources: SOURCES }
    : null;
}

/** The one filter result that every screen shows. */
export function createFilteredEventsStore({
  catalog,
  clock,
  filter,
  queryClient,
}: FilteredEventsDependencies): FilteredEventsStore {
  function readInputs(): Omit<FilteredEventsState, keyof FilterResult> {
    const { events, fetchStates } = catalog.getState();
    const { criteria } = filter.getState();
    // In whole minutes, so that the responses of one refresh share a result.
    const referenceTimeUtc = floorTime(
      getReferenceTimeUtc(fetchStates, clock.getNowUtc()),
      MINUTE_MS,
    );
    const rangeRequest = getRangeRequest(criteria, referenceTimeUtc);
    const rangeEvents = rangeRequest && getRangeResult(queryClient, rangeRequest)?.events;
    return {
      rangeRequest,
      inputs: { loadedEvents: rangeEvents ?? events, criteria, referenceTimeUtc },
    };
  }

  const store = createStore<FilteredEventsState>(() => {
    const { inputs, rangeRequest } = readInputs();
    return { inputs, rangeRequest, ...applyFilter(inputs) };
  });

  function updateEvents(): void {
    const previous = store.getState();
    const { inputs, rangeRequest } = readInputs();
    if (!shallow(inputs, previous.inputs)) {
      const { events, bins } = applyFilter(inputs);
      store.setState({
        inputs,
        bins,
        events: hasSameEvents(events, previous.events) ? previous.events : events,
        rangeRequest: replaceEqualDeep(previous.rangeRequest, rangeRequest),
      });
    }
  }

  [catalog, filter, queryClient.getQueryCache()].forEach(source => source.subscribe(updateEvents));
  return store;
}
