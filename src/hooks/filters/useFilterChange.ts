import { useNavigation } from '@react-navigation/native';

import { findRegion } from '@/data/regions';
import type { FilterCriteria } from '@/domain/filters/filter';
import { getLockedFilterFeature } from '@/domain/tiers';

import { useStores } from '../useAppContext';
import { useProAccess } from '../useProAccess';

/**
 * Returns a function that applies `changes` to the active filter and fits the globe to their
 * region. Changes that the tier locks apply only after a purchase.
 */
export function useFilterChange(): (changes: Partial<FilterCriteria>) => void {
  const { filter, globe } = useStores();
  const { tier, runWithPro } = useProAccess();

  function applyChanges(changes: Partial<FilterCriteria>): void {
    filter.getState().updateFilter(changes);
    const region = findRegion(changes.regionId ?? null);
    if (region) {
      globe.getState().controller?.fitBox(region.bbox);
    }
  }

  return changes => {
    const lockedFeature = getLockedFilterFeature(tier, changes);
    if (lockedFeature) {
      runWithPro(lockedFeature, () => applyChanges(changes));
    } else {
      applyChanges(changes);
    }
  };
}

/** Returns a function that goes back to the globe and applies `changes` to the active filter. */
export function useShowOnGlobe(): (changes: Partial<FilterCriteria>) => void {
  const navigation = useNavigation();
  const changeFilter = useFilterChange();
  return changes => {
    navigation.navigate('Globe', undefined, { pop: true });
    changeFilter(changes);
  };
}
