import { useMemo } from 'react';

import type { QuakeEvent } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';

import { useAppStore } from './useAppContext';
import { useNowMs } from './useNowMs';

export function useFilteredEvents(): readonly QuakeEvent[] {
  const events = useAppStore('catalog', state => state.events);
  const nowMs = useNowMs();
  return useMemo(() => events.filter(event => event.timeUtc > nowMs - DAY_MS), [events, nowMs]);
}
