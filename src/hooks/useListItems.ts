import { useMemo, useState } from 'react';

import { insertDayHeaders, type ListItem } from '@/domain/list/dayHeaders';
import { sortEvents, type SortOrder } from '@/domain/list/sortEvents';

import { useFilteredEvents } from './filters/useFilteredEvents';
import { useAppStore } from './useAppContext';
import { useLocationRequest } from './useLocationRequest';
import { useUserPosition } from './useUserPosition';

interface ListItems {
  items: readonly ListItem[];
  sortOrder: SortOrder;
  /** `nearest` asks for the location first, and changes nothing without one. */
  changeSortOrder: (sortOrder: SortOrder) => Promise<void>;
}

export function useListItems(): ListItems {
  const events = useFilteredEvents();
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
