import { useCallback, useState } from 'react';
import { useAnimatedReaction, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand/vanilla';

const SAMPLE_INTERVAL_MS = 250;

/**
 * Copies `playheadUtc` from the UI thread into a store, throttled to `SAMPLE_INTERVAL_MS`, on the
 * leading and trailing edges. Only the components that select from the store render.
 */
export function useSampledPlayhead(
  playheadUtc: SharedValue<number>,
  initialUtc: number,
): StoreApi<number> {
  const [store] = useState(() => createStore(() => initialUtc));
  const lastSampleUtc = useSharedValue(initialUtc);
  const isThrottled = useSharedValue(false);
  const publishSample = useCallback((sampleUtc: number) => store.setState(sampleUtc), [store]);

  useAnimatedReaction(
    () => !isThrottled.get() && playheadUtc.get() !== lastSampleUtc.get(),
    isSampleDue => {
      if (isSampleDue) {
        lastSampleUtc.set(playheadUtc.get());
        scheduleOnRN(publishSample, playheadUtc.get());
        isThrottled.set(true);
        setTimeout(() => isThrottled.set(false), SAMPLE_INTERVAL_MS);
      }
    },
  );

  return store;
}
