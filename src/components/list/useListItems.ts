import { useNavigationState } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { insertDayHeaders, type ListItem } from '@/domain/list/dayHeaders';
import { sortEvents, type SortOrder } from '@/domain/list/sortEvents';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useFilteredEvents } from '@/hooks/filters/useFilteredEvents';
import { useAppStore } from '@/hooks/useAppContext';
import { useDelayedValue } from '@/hooks/useDelayedValue';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useUserPosition } from '@/hooks/useUserPosition';
import { getVisibleScreen } from '@/navigation/routes';
import { TRANSITION_DURATION_MS } from '@/theme/tokens';

interface ListItems {
  items: readonly ListItem[];
  sortOrder: SortOrder;
  /** `nearest` asks for the location first, and changes nothing without one. */
  changeSortOrder: (sortOrder: SortOrder) => Promise<void>;
}

/**
 * The filtered events, held while another screen or a panel covers the List. Android detaches a
 * covered screen, and a detached scroll view does not anchor its rows.
 */
export function useEventsWhileVisible(): readonly QuakeEvent[] {
  const events = useFilteredEvents();
  const isVisible = useNavigationState(({ routes }) => getVisibleScreen(routes).name === 'List');
  const isAttached = useDelayedValue(isVisible, TRANSITION_DURATION_MS) && isVisible;
  const [heldEvents, setHeldEvents] = useState(events);
  if (isAttached && heldEvents !== events) {
    setHeldEvents(events);
  }
  return heldEvents;
}

export function useListItems(events: readonly QuakeEvent[]): ListItems {
  const timeZone = useAppStore('time', state => state.timeZone);
  const userPosition = useUserPosition();
  const requestLocation = useLocationRequest();
  const [chosenOrder, setChosenOrder] = useState<SortOrder>('newest');
  const sortOrder = chosenOrder === 'nearest' && !userPosition ? 'newest' : chosenOrder;

  const items = useMemo(
    () =>
      sortOrder === 'newest'
        ? insertDayHeaders(events, timeZone)
        : sortEvents(events, sortOrder, userPosition),
    [events, sortOrder, timeZone, userPosition],
  );

  async function changeSortOrder(nextOrder: SortOrder): Promise<void> {
    if (nextOrder !== 'nearest' || userPosition || (await requestLocation())) {
      setChosenOrder(nextOrder);
    }
  }

  return { items, sortOrder, changeSortOrder };
}
