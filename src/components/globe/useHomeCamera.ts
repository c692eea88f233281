import { useNavigationState } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { shallow } from 'zustand/shallow';

import { getCircleBox } from '@/domain/boundingBox';
import { getFeltView, type FeltEvent } from '@/domain/event/feltEvent';
import type { Coordinates } from '@/domain/geodesy';
import { clamp } from '@/domain/math';
import { findEventById } from '@/domain/quakeEvent';
import { useActiveRegion } from '@/hooks/filters/useActiveFilter';
import { useStrongestEvent } from '@/hooks/globe/useStrongestEvent';
import { useAppStore } from '@/hooks/useAppContext';
import { useUserPosition } from '@/hooks/useUserPosition';
import { isPanelRoute } from '@/navigation/routes';
import { MODE_TRAITS } from '@/store/globeStore';

/** Keeps the view of an event near the equator, where the continents are easy to recognise. */
const MAX_EVENT_LATITUDE = 30;

/** Frames each felt event once, with the site at which it was felt. */
function useFeltEventCamera(feltEvent: FeltEvent | null): void {
  const controller = useAppStore('globe', state => state.controller);
  const framedEventId = useRef('');

  useEffect(() => {
    if (!controller || !feltEvent) {
      return;
    }
    // An event's id changes when USGS reports it after EMSC.
    if (!findEventById([feltEvent.event], framedEventId.current)) {
      controller.fitBox(getCircleBox(getFeltView(feltEvent)));
    }
    framedEventId.current = feltEvent.event.id;
  }, [controller, feltEvent]);
}

/**
 * Once per launch, shows the filter's region, the user or the strongest event. It does nothing
 * after `isCancelled`, or after the user has moved the globe.
 */
function useLaunchCamera(isCancelled: boolean): void {
  const box = useActiveRegion()?.bbox ?? null;
  const userPosition = useUserPosition();
  const isLocating = useAppStore('location', state => state.status === 'locating');
  const strongestEvent = useStrongestEvent();
  const controller = useAppStore('globe', state => state.controller);
  const initialTarget = useRef<Coordinates | null>(null);
  const isDone = useRef(false);

  useEffect(() => {
    isDone.current ||= isCancelled;
    if (!controller || isDone.current) {
      return;
    }
    initialTarget.current ??= controller.getCameraPose().target;
    const hasMoved = !shallow(controller.getCameraPose().target, initialTarget.current);
    const event = isLocating ? null : strongestEvent;
    isDone.current = (box ?? userPosition ?? event) !== null;
    if (box) {
      controller.fitBox(box);
    } else if (userPosition && !hasMoved) {
      controller.fitEarth(userPosition);
    } else if (event && !hasMoved) {
      const latitude = clamp(event.latitude, -MAX_EVENT_LATITUDE, MAX_EVENT_LATITUDE);
      controller.fitEarth({ latitude, longitude: event.longitude });
    }
  }, [box, controller, isCancelled, isLocating, strongestEvent, userPosition]);
}

/** Home's automatic camera moves. An open panel or another mode keeps the camera. */
export function useHomeCamera(feltEvent: FeltEvent | null): void {
  const hasPanel = useNavigationState(({ routes }) => routes.some(isPanelRoute));
  const isHome = useAppStore('globe', state => MODE_TRAITS[state.mode.kind].isHome) && !hasPanel;
  useFeltEventCamera(isHome ? feltEvent : null);
  useLaunchCamera(!isHome || feltEvent !== null);
}
