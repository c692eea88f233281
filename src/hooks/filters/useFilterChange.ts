import { findRegion } from '@/data/regions';
import type { FilterCriteria } from '@/domain/filters/filter';
import { getLockedFilterFeature } from '@/domain/tiers';

import { useStores } from '../useAppContext';
import { useProAccess } from '../useProAccess';

/**
 * Returns a function that applies `changes` to the active filter and fits the globe to their
 * region. When the tier locks them, it opens the Paywall and changes nothing.
 */
export function useFilterChange(): (changes: Partial<FilterCriteria>) => void {
  const { filter, globe } = useStores();
  const { tier, openPaywall } = useProAccess();

  return changes => {
    const lockedFeature = getLockedFilterFeature(tier, changes);
    if (lockedFeature) {
      openPaywall(lockedFeature);
      return;
    }
    filter.getState().updateFilter(changes);
    const region = findRegion(changes.regionId ?? null);
    if (region) {
      globe.getState().controller?.fitBox(region.bbox);
    }
  };
}
