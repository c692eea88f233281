import { useEffect, useEffectEvent, useState, type EffectCallback } from 'react';
import { AppState } from 'react-native';

/** Runs `effect` at launch and on each return to the app, and its cleanup in the background. */
export function useForegroundEffect(effect: EffectCallback): void {
  const [isForeground, setIsForeground] = useState(AppState.currentState !== 'background');
  const runEffect = useEffectEvent(effect);

  useEffect(() => {
    // iOS reports `inactive` under system prompts, which is still the foreground.
    const subscription = AppState.addEventListener('change', state =>
      setIsForeground(state !== 'background'),
    );
    setIsForeground(AppState.currentState !== 'background');
    return () => subscription.remove();
  }, []);

  useEffect(() => (isForeground ? runEffect() : undefined), [isForeground]);
}
