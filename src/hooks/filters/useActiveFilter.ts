import { findRegion } from '@/data/regions';
import type { FilterCriteria } from '@/domain/filters/filter';
import type { Region } from '@/domain/geography/region';

import { useAppStore } from '../useAppContext';

/** The criteria in force on the current tier. */
export function useActiveFilter(): FilterCriteria {
  return useAppStore('filter', state => state.criteria);
}

export function useActiveRegion(): Region | undefined {
  return useAppStore('filter', state => findRegion(state.criteria.regionId));
}
