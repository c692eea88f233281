import { useEffect } from 'react';

import type { DepthScene, PlaybackScene } from '@/globe/globeView.types';

import { useAppStore } from './useAppContext';

/** Has the globe draw the memoized `scene` in place of the live events. */
export function useModeScene(scene: PlaybackScene | DepthScene): void {
  const mode = useAppStore('globe', state => state.mode);
  const setModeScene = useAppStore('globe', state => state.setModeScene);
  // `mode` is a dependency because `setMode` clears the scene.
  useEffect(() => setModeScene(scene), [setModeScene, scene, mode]);
}
