import { createStore, type StoreApi } from 'zustand/vanilla';

import { MINUTE_MS } from '@/domain/time';

import type { CatalogStore } from './catalogStore';
import type { StoreDependencies } from './storeDependencies';

interface TimeState {
  /** The time that screens display. It advances each minute and with each refresh. */
  nowUtc: number;
  timeZone: string;
  /** Returns the function that stops it. */
  startTicking: () => () => void;
}

export type TimeStore = StoreApi<TimeState>;

export function createTimeStore({
  services: { deviceLocale },
  catalog,
  clock,
}: StoreDependencies & { catalog: CatalogStore }): TimeStore {
  function readTime(): Pick<TimeState, 'nowUtc' | 'timeZone'> {
    return { nowUtc: clock.getNowUtc(), timeZone: deviceLocale.getTimeZone() };
  }

  const store = createStore<TimeState>(set => ({
    ...readTime(),
    startTicking: () => {
      set(readTime());
      const intervalId = setInterval(() => set(readTime()), MINUTE_MS);
      return () => clearInterval(intervalId);
    },
  }));
  catalog.subscribe((state, previousState) => {
    if (state.fetchStates !== previousState.fetchStates) {
      store.setState(readTime());
    }
  });
  return store;
}
