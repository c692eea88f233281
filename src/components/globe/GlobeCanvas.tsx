import { useNavigation, useNavigationState } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getDistanceKm } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useActiveRegion } from '@/hooks/filters/useActiveFilter';
import { useFeaturedEvent } from '@/hooks/globe/useFeaturedEvent';
import { useLaunchCamera } from '@/hooks/globe/useLaunchCamera';
import { useLiveScene } from '@/hooks/globe/useLiveScene';
import { useSheetLayout } from '@/hooks/layout/useSheetLayout';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useHaptics } from '@/hooks/useHaptics';
import { useProAccess } from '@/hooks/useProAccess';
import { useSetting } from '@/hooks/useSetting';
import { useUserPosition } from '@/hooks/useUserPosition';
import { isSheetRoute } from '@/navigation/routes';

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
  const isCovered = useNavigationState(({ routes }) => !routes.slice(1).every(isSheetRoute));
  const liveScene = useLiveScene();
  const featuredEvent = useFeaturedEvent();
  const regionBox = useActiveRegion()?.bbox ?? null;
  const globe = useAppStore('globe', state => state);
  const { modeScene, selectedEvent } = globe;
  useLaunchCamera(featuredEvent, regionBox);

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
      featuredEvent={modeScene ? null : featuredEvent}
      userPosition={userPosition}
      distanceLabel={
        userPosition && selectedEvent && formatDistance(getDistanceKm(userPosition, selectedEvent))
      }
      outlinedBox={regionBox}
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
