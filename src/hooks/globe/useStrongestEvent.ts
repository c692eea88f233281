import { useMemo } from 'react';

import { findStrongestEvent, type QuakeEvent } from '@/domain/quakeEvent';

import { useFilteredEvents } from '../filters/useFilteredEvents';

export function useStrongestEvent(): QuakeEvent | null {
  const events = useFilteredEvents();
  return useMemo(() => findStrongestEvent(events), [events]);
}
