import { useEffect, useMemo } from 'react';

import { getDistanceKm } from '@/domain/geodesy';
import type { Town } from '@/domain/geography/TownTable';
import { isPositionOutdated } from '@/domain/userLocation';

import { useAppStore } from './useAppContext';
import { useUserPosition } from './useUserPosition';

/** Farther from a town than this, the user is not said to be in it. */
const MAX_TOWN_DISTANCE_KM = 15;

/** Null outside any town and while the towns load. They load only if `isNeeded`. */
export function useUserTown({ isNeeded = true } = {}): Town | null {
  const position = useUserPosition();
  const gazetteer = useAppStore('locale', state => state.gazetteer);
  const loadGazetteer = useAppStore('locale', state => state.loadGazetteer);
  useEffect(() => {
    if (isNeeded && position) {
      loadGazetteer();
    }
  }, [isNeeded, loadGazetteer, position]);

  return useMemo(() => {
    const town = position && gazetteer?.findNamingTown(position);
    return town && getDistanceKm(town, position) <= MAX_TOWN_DISTANCE_KM ? town : null;
  }, [gazetteer, position]);
}

export function useIsPositionOutdated(): boolean {
  const position = useUserPosition();
  return useAppStore(
    'time',
    state => position !== null && isPositionOutdated(position, state.nowUtc),
  );
}
