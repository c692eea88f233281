import { useEffect } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useShallow } from 'zustand/react/shallow';

import type { GlobeContent } from './globeView.types';
import type { GlobeRenderer } from './renderer/createGlobeRenderer';
import { getSceneTraits } from './sceneTraits';

/** Redraws when a field of `content` changes or the playhead moves, and at no other render. */
export function useGlobeContent(renderer: GlobeRenderer | null, content: GlobeContent): void {
  const stableContent = useShallow((value: GlobeContent) => value)(content);
  useEffect(() => {
    renderer?.setContent(stableContent);
  }, [renderer, stableContent]);

  const playheadUtc = getSceneTraits(content.scene).timeline?.playheadUtc;
  const requestFrame = renderer?.requestFrame;
  useAnimatedReaction(
    () => playheadUtc?.get(),
    timeUtc => {
      if (timeUtc !== undefined && requestFrame) {
        scheduleOnRN(requestFrame);
      }
    },
  );
}
