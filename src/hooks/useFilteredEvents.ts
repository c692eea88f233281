import { useMemo } from 'react';

import type { FilterCriteria } from '@/domain/filter';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { applyFilter } from '@/store/filteredEventsStore';

import { useAppStore } from './useAppContext';

/** The events that match the active filter, newest first. */
export function useFilteredEvents(): readonly QuakeEvent[] {
  return useAppStore('filteredEvents', state => state.events);
}

/** The events that the active filter would match with `overrides`, which must be memoized. */
export function useFilteredEventsWith(overrides: Partial<FilterCriteria>): readonly QuakeEvent[] {
  const inputs = useAppStore('filteredEvents', state => state.inputs);
  return useMemo(
    () => applyFilter({ ...inputs, criteria: { ...inputs.criteria, ...overrides } }),
    [inputs, overrides],
  );
}
