import { useEffect } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { GlobeContent } from './globeView.types';
import type { GlobeRenderer } from './renderer/createGlobeRenderer';

/** Redraws when a field of `content` changes or the playhead moves, and at no other render. */
export function useGlobeContent(renderer: GlobeRenderer | null, content: GlobeContent): void {
  const { scene, selectedEvent, featuredEvent, userPosition } = content;
  const { distanceLabel, outlinedBox, platesVisible } = content;

  useEffect(() => {
    renderer?.setContent({
      scene,
      selectedEvent,
      featuredEvent,
      userPosition,
      distanceLabel,
      outlinedBox,
      platesVisible,
    });
  }, [
    renderer,
    scene,
    selectedEvent,
    featuredEvent,
    userPosition,
    distanceLabel,
    outlinedBox,
    platesVisible,
  ]);

  const playheadUtc = scene.kind === 'playback' ? scene.playheadUtc : null;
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
