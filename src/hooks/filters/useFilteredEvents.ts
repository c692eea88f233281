import { useMemo } from 'react';

import { hasSameCriteria, type FilterCriteria } from '@/domain/filters/filter';
import type { FilterResult } from '@/domain/filters/filterEvents';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { applyFilter } from '@/store/filteredEventsStore';

import { useAppStore } from '../useAppContext';

/** The events that match the active filter, newest first. */
export function useFilteredEvents(): readonly QuakeEvent[] {
  return useAppStore('filteredEvents', state => state.events);
}

/** The result that the active filter would have with `overrides`, which must be memoized. */
export function useFilterResultWith(overrides: Partial<FilterCriteria>): FilterResult {
  const activeResult = useAppStore('filteredEvents', state => state);
  return useMemo(() => {
    const { inputs } = activeResult;
    const criteria = { ...inputs.criteria, ...overrides };
    return hasSameCriteria(criteria, inputs.criteria)
      ? activeResult
      : applyFilter({ ...inputs, criteria });
  }, [activeResult, overrides]);
}
