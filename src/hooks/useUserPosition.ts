import type { UserLocation } from '@/domain/userLocation';

import { useAppStore } from './useAppContext';

/** null unless location is granted and in use. */
export function useUserPosition(): UserLocation | null {
  return useAppStore('location', state => state.position);
}
