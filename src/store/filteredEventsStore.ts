import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { findRegion } from '@/data/regions';
import { getReferenceTimeUtc } from '@/domain/catalog/catalogStatus';
import { getFilterTimeRange, type FilterCriteria } from '@/domain/filters/filter';
import { combineDayResults, filterByDay, type DayResult } from '@/domain/filters/filterByDay';
import { restoreTimeOrder, type FilterResult } from '@/domain/filters/filterEvents';
import { hasSameEvents, type QuakeEvent } from '@/domain/quakeEvent';
import { MINUTE_MS } from '@/domain/time';

import type { CatalogStore } from './catalogStore';
import type { CustomRangeStore } from './customRangeStore';
import type { FilterStore } from './filterStore';

interface FilterInputs {
  /** The custom range's events when it was loaded on demand, and otherwise the catalog's. */
  loadedEvents: readonly QuakeEvent[];
  criteria: FilterCriteria;
  referenceTimeUtc: number;
}

/** `events` is newest first, and stays the same array while it holds the same events. */
interface FilteredEventsState extends FilterResult {
  inputs: FilterInputs;
  /** Reused by the next update. */
  days: readonly DayResult[];
}

export type FilteredEventsStore = StoreApi<FilteredEventsState>;

interface FilteredEventsDependencies {
  catalog: CatalogStore;
  customRange: CustomRangeStore;
  filter: FilterStore;
}

export function applyFilter(
  { loadedEvents, criteria, referenceTimeUtc }: FilterInputs,
  previousDays: readonly DayResult[] = [],
): Omit<FilteredEventsState, 'inputs'> {
  const timeRange = getFilterTimeRange(criteria, referenceTimeUtc);
  const box = findRegion(criteria.regionId)?.bbox ?? null;
  const days = filterByDay(loadedEvents, criteria, { timeRange, box }, previousDays);
  const { events, bins } = combineDayResults(days);
  // The catalog is in the order of the primary reports, and EMSC's times differ by seconds.
  return {
    events: criteria.sources.includes('US') ? events : restoreTimeOrder(events),
    bins,
    days,
  };
}

/** The one filter result that every screen shows. */
export function createFilteredEventsStore({
  catalog,
  customRange,
  filter,
}: FilteredEventsDependencies): FilteredEventsStore {
  function readInputs(): FilterInputs {
    const { events, fetchStates, getNowMs } = catalog.getState();
    const referenceTimeUtc = getReferenceTimeUtc(fetchStates, getNowMs());
    return {
      loadedEvents: customRange.getState().events ?? events,
      criteria: filter.getState().criteria,
      // In whole minutes, so that the responses of one refresh share a result.
      referenceTimeUtc: Math.floor(referenceTimeUtc / MINUTE_MS) * MINUTE_MS,
    };
  }

  const store = createStore<FilteredEventsState>(() => {
    const inputs = readInputs();
    return { inputs, ...applyFilter(inputs) };
  });

  function updateEvents(): void {
    const previous = store.getState();
    const inputs = readInputs();
    if (!shallow(inputs, previous.inputs)) {
      const { events, bins, days } = applyFilter(inputs, previous.days);
      const isUnchanged = hasSameEvents(events, previous.events);
      store.setState({ inputs, bins, days, events: isUnchanged ? previous.events : events });
    }
  }

  [catalog, customRange, filter].forEach(source => source.subscribe(updateEvents));
  return store;
}
