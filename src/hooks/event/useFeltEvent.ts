import { useMemo } from 'react';

import { findFeltEvent, type FeltEvent } from '@/domain/event/feltEvent';

import { useAppStore } from '../useAppContext';
import { useNowUtc } from '../useNowUtc';
import { useUserPosition } from '../useUserPosition';
import { useShakingLookup } from './useShakingLookup';

/** The recent event probably felt by the user or at a saved location. Ignores the filter. */
export function useFeltEvent(): FeltEvent | null {
  const events = useAppStore('catalog', state => state.events);
  const savedLocations = useAppStore('savedLocations', state => state.locations);
  const userPosition = useUserPosition();
  const nowUtc = useNowUtc();
  const getShaking = useShakingLookup();
  return useMemo(
    () => findFeltEvent(events, { userPosition, savedLocations }, nowUtc, getShaking),
    [events, userPosition, savedLocations, nowUtc, getShaking],
  );
}
