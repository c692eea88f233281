import { useAppStore } from './useAppContext';

/** The current time, updated about once a minute. */
export function useNowMs(): number {
  return useAppStore('time', state => state.nowMs);
}
