import { useAppStore } from './useAppContext';

/** The current time, updated about once a minute. */
export function useNowUtc(): number {
  return useAppStore('time', state => state.nowUtc);
}
