import { useMemo } from 'react';

import { findEventById, type QuakeEvent } from '@/domain/quakeEvent';

import { useFeltEvent } from '../event/useFeltEvent';
import { useFilteredEvents } from '../filters/useFilteredEvents';
import { useStrongestEvent } from './useStrongestEvent';

/** The event that the globe emphasises: the felt one if it matches the filter, or the strongest. */
export function useFeaturedEvent(): QuakeEvent | null {
  const events = useFilteredEvents();
  const feltEvent = useFeltEvent()?.event;
  const strongestEvent = useStrongestEvent();
  return useMemo(
    () => (feltEvent && findEventById(events, feltEvent.id)) ?? strongestEvent,
    [events, feltEvent, strongestEvent],
  );
}
