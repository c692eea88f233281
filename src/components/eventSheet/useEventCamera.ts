import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';

import { getShakingBox } from '@/domain/impact/shakingBox';
import type { ShakingMap } from '@/domain/impact/shakingMap';
import { findEventById, type QuakeEvent } from '@/domain/quakeEvent';
import { getSequenceRadiusKm } from '@/domain/sequences/sequence';
import { getDotTarget } from '@/globe/depth/dotProjection';
import type { GlobeScene, SavedView } from '@/globe/globeView.types';
import { getSceneTraits } from '@/globe/sceneTraits';
import { useAppStore } from '@/hooks/useAppContext';
import { useUserPosition } from '@/hooks/useUserPosition';

const MIN_FLY_TO_SPAN_KM = 100;

interface EventCameraOptions {
  /** The id that opened the sheet. The event's own id changes when another agency reports it. */
  eventId: string;
  event: QuakeEvent | null;
  shakingMap: ShakingMap | null;
  /** That of Playback or the depth view, which keep their camera. */
  modeScene: GlobeScene | undefined;
}

interface Framing {
  eventId: string;
  previousView: SavedView;
  framedView: SavedView;
}

/**
 * Frames the event's shaking, follows its changes, and restores the previous view on Close; the
 * last two only until something else moves the camera. Returns the action of Fly to.
 */
export function useEventCamera(options: EventCameraOptions): (event: QuakeEvent) => void {
  const { eventId, event, shakingMap, modeScene } = options;
  const navigation = useNavigation();
  const controller = useAppStore('globe', state => state.controller);
  const userPosition = useUserPosition();
  const framing = useRef<Framing | null>(null);
  const isFramed = event !== null && !modeScene;
  const box = useMemo(
    () => (isFramed ? getShakingBox(event, shakingMap, userPosition) : null),
    [isFramed, event, shakingMap, userPosition],
  );

  useEffect(() => {
    const unmoved = framing.current?.framedView.isCurrent() ? framing.current : null;
    if (!controller || !isFramed || (framing.current?.eventId === eventId && !unmoved)) {
      return;
    }
    const previousView = unmoved?.previousView ?? controller.saveView();
    if (box) {
      controller.fitBox(box);
    }
    framing.current = { eventId, previousView, framedView: controller.saveView() };
  }, [controller, isFramed, eventId, box]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data: { action } }) => {
        // Any other action opens something in the current view.
        if (action.type === 'GO_BACK' && framing.current?.framedView.isCurrent()) {
          framing.current.previousView.restoreView();
        }
      }),
    [navigation],
  );

  return ({ id, latitude, longitude, depthKm, magnitude }) => {
    const target = { latitude, longitude };
    // A notification can open an event that is outside the depth view's slice.
    const section = modeScene && getSceneTraits(modeScene).section;
    if (controller && section && findEventById(section.events, id)) {
      controller.flyTo(getDotTarget(section, { ...target, depthKm }, controller.getCameraPose()));
    } else if (controller) {
      const spanKm = Math.max(MIN_FLY_TO_SPAN_KM, 2 * getSequenceRadiusKm(magnitude));
      // A closer view that the user chose is kept.
      const isOwnView = box !== null && framing.current?.framedView.isCurrent();
      const maxDistanceKm = isOwnView ? Infinity : controller.getCameraPose().distanceKm;
      const distanceKm = Math.min(maxDistanceKm, controller.getDistanceToFitKm(spanKm, spanKm));
      controller.flyTo({ target, targetDepthKm: 0, distanceKm });
    }
  };
}
