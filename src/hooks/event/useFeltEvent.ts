import { useMemo } from 'react';

import { findFeltEvent, type FeltEvent } from '@/domain/event/feltEvent';

import { useAppStore } from '../useAppContext';
import { useNowMs } from '../useNowMs';
import { useUserPosition } from '../useUserPosition';
import { useShakingLookup } from './useShakingLookup';

/** The recent event probably felt by the user or at a saved location. Ignores the filter. */
export function useFeltEvent(): FeltEvent | null {
  const events = useAppStore('catalog', state => state.events);
  const savedLocations = useAppStore('savedLocations', state => state.locations);
  const userPosition = useUserPosition();
  const nowMs = useNowMs();
  const getShaking = useShakingLookup();
  return useMemo(
    () => findFeltEvent(events, { userPosition, savedLocations }, nowMs, getShaking),
    [events, userPosition, savedLocations, nowMs, getShaking],
  );
}
