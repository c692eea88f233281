import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDistanceKm } from '@/domain/geodesy';
import { findStrongestEvent, type QuakeEvent } from '@/domain/quakeEvent';
import type { LiveScene } from '@/globe/globeView.types';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useFilteredEvents } from '@/hooks/useFilteredEvents';
import { useFormatters } from '@/hooks/useFormatters';
import { useHaptics } from '@/hooks/useHaptics';
import { useProAccess } from '@/hooks/useProAccess';
import { useSetting } from '@/hooks/useSetting';
import { useSheetLayout } from '@/hooks/useSheetLayout';
import { useUserPosition } from '@/hooks/useUserPosition';
import { SHEET_ROUTE_NAMES } from '@/navigation/routes';

/** Connects `GlobeView` to the stores. */
export function GlobeCanvas(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { GlobeView } = useServices();
  const { formatDistance } = useFormatters();
  const playHaptic = useHaptics();
  const { isPro } = useProAccess();
  const platesVisible = useSetting('platesVisible');
  const userPosition = useUserPosition();
  const sheetInsets = useSheetLayout().globeInsets;
  const isCovered = useNavigationState(({ routes }) =>
    routes.slice(1).some(route => !SHEET_ROUTE_NAMES.includes(route.name)),
  );
  const events = useFilteredEvents();
  const globe = useAppStore('globe', state => state);
  const { modeScene, selectedEvent } = globe;
  const liveScene = useMemo<LiveScene>(
    () => ({ kind: 'live', events, pulseSinceUtc: null }),
    [events],
  );

  function openEventSheet([event, ...nearbyEvents]: QuakeEvent[]): void {
    playHaptic('tick');
    navigation.navigate('Event', {
      eventId: event.id,
      nearbyEventIds: nearbyEvents.map(({ id }) => id),
    });
  }

  return (
    <GlobeView
      ref={globe.setController}
      accessibility={t('globe.accessibility', { returnObjects: true })}
      scene={modeScene ?? liveScene}
      selectedEvent={selectedEvent}
      featuredEvent={modeScene ? null : findStrongestEvent(events)}
      userPosition={userPosition}
      distanceLabel={
        userPosition && selectedEvent && formatDistance(getDistanceKm(userPosition, selectedEvent))
      }
      outlinedBox={null}
      platesVisible={platesVisible}
      isCovered={isCovered}
      isTiltEnabled={isPro}
      insets={selectedEvent ? sheetInsets : globe.insets}
      onEventsPress={openEventSheet}
      onCameraIdle={globe.setIdlePose}
      onStatusChange={globe.setStatus}
    />
  );
}
