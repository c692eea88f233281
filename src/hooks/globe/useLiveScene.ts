import { useMemo } from 'react';

import { getLastSuccessAt } from '@/domain/catalog/catalogStatus';
import { HOUR_MS } from '@/domain/time';
import type { LiveScene } from '@/globe/globeView.types';

import { useFilteredEvents } from '../filters/useFilteredEvents';
import { useAppStore } from '../useAppContext';

/** The filtered events. Those of the last hour pulse after each refresh. */
export function useLiveScene(): LiveScene {
  const events = useFilteredEvents();
  const refreshedAt = useAppStore('catalog', state => getLastSuccessAt(state.fetchStates));
  const pulseSinceUtc = refreshedAt === null ? null : refreshedAt - HOUR_MS;
  return useMemo(() => ({ kind: 'live', events, pulseSinceUtc }), [events, pulseSinceUtc]);
}
