import { useMemo } from 'react';

import { findRegion } from '@/data/regions';
import type { AreaContext } from '@/domain/alerts/ruleArea';

import { useAppStore } from '../useAppContext';
import { useUserPosition } from '../useUserPosition';

export function useAreaContext(): AreaContext {
  const userPosition = useUserPosition();
  const savedLocations = useAppStore('savedLocations', state => state.locations);
  return useMemo(
    () => ({ userPosition, savedLocations, findRegion }),
    [userPosition, savedLocations],
  );
}
