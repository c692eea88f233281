import { useCallback } from 'react';

import type { HapticEffect } from '@/services/device';

import { useServices } from './useAppContext';
import { useSetting } from './useSetting';

/** Returns a function that plays an effect when haptics are on in Settings. */
export function useHaptics(): (effect: HapticEffect) => void {
  const { haptics } = useServices();
  const isEnabled = useSetting('haptics');
  return useCallback(
    effect => {
      if (isEnabled) {
        haptics.playEffect(effect);
      }
    },
    [haptics, isEnabled],
  );
}
