import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import type { QuakeEvent } from '@/domain/quakeEvent';
import { useAppStore } from '@/hooks/useAppContext';

/** Selects `event` on the globe until the screen unmounts, also while another sheet covers it. */
export function useGlobeSelection(event: QuakeEvent | null): void {
  const isFocused = useIsFocused();
  const setSelectedEvent = useAppStore('globe', state => state.setSelectedEvent);

  useEffect(() => {
    if (isFocused) {
      setSelectedEvent(event);
    }
  }, [event, isFocused, setSelectedEvent]);
  useEffect(() => () => setSelectedEvent(null), [setSelectedEvent]);
}
