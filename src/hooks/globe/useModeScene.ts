import { useEffect } from 'react';

import type { DepthScene, PlaybackScene } from '@/globe/globeView.types';

import { useAppStore } from '../useAppContext';

/** Has the globe draw the memoized `scene` in place of the live events. */
export function useModeScene(scene: PlaybackScene | DepthScene): void {
  const setModeScene = useAppStore('globe', state => state.setModeScene);
  useEffect(() => setModeScene(scene), [setModeScene, scene]);
}
