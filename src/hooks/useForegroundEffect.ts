import { useEffect, useEffectEvent, type EffectCallback } from 'react';

import { useIsForeground } from '@/lifecycle/useIsForeground';

/** Runs `effect` at launch and on each return to the app, and its cleanup in the background. */
export function useForegroundEffect(effect: EffectCallback): void {
  const isForeground = useIsForeground();
  const runEffect = useEffectEvent(effect);
  useEffect(() => (isForeground ? runEffect() : undefined), [isForeground]);
}
