import { useNavigationState } from '@react-navigation/native';
import { useMemo, useReducer, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallow } from 'zustand/shallow';

import { useLayerContent } from '@/components/layers/useLayerContent';
import { getLastSuccessUtc } from '@/domain/catalog/catalogStatus';
import { findEventById, type QuakeEvent } from '@/domain/quakeEvent';
import type { BoundaryPoint } from '@/domain/tectonics/boundaryPoint';
import { HOUR_MS } from '@/domain/time';
import type { GlobeContent, LiveScene, MapPin } from '@/globe/globeView.types';
import { useFeltEvent } from '@/hooks/event/useFeltEvent';
import { useActiveRegion } from '@/hooks/filters/useActiveFilter';
import { useFilteredEvents } from '@/hooks/filters/useFilteredEvents';
import { useStrongestEvent } from '@/hooks/globe/useStrongestEvent';
import { useAppStore, useServices, useStores } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import { useOpenEvent, useOpenPanel } from '@/hooks/useOpenEvent';
import { useProAccess } from '@/hooks/useProAccess';
import { useUserPosition } from '@/hooks/useUserPosition';
import { getVisibleScreen, isGlobeRoute } from '@/navigation/routes';
import { STATUS_BAR_GRADIENT } from '@/theme/themes';

import { CanvasPortalContext, type CanvasProps } from './globeContexts';
import { GlobeStatusView } from './GlobeStatusView';
import { useGlobeAccessibility } from './useGlobeAccessibility';
import { useHomeCamera } from './useHomeCamera';
import { useLabelContent } from './useLabelContent';

/** The filtered events. Those of the last hour pulse when they first appear. */
function useLiveScene(): LiveScene {
  const events = useFilteredEvents();
  const refreshedUtc = useAppStore('catalog', state => getLastSuccessUtc(state.fetchStates));
  const pulseSinceUtc = refreshedUtc === null ? null : refreshedUtc - HOUR_MS;
  return useMemo(() => ({ kind: 'live', events, pulseSinceUtc }), [events, pulseSinceUtc]);
}

/** The felt event if it is among `events`, otherwise the strongest. */
function useFeaturedEvent(
  events: readonly QuakeEvent[],
  feltEvent: QuakeEvent | undefined,
): QuakeEvent | null {
  const strongestEvent = useStrongestEvent();
  return useMemo(
    () => (feltEvent && findEventById(events, feltEvent.id)) ?? strongestEvent,
    [events, feltEvent, strongestEvent],
  );
}

function useLiveContent(feltEvent: QuakeEvent | undefined): GlobeContent {
  const scene = useLiveScene();
  const region = useActiveRegion();
  return {
    scene,
    selectedEvent: null,
    featuredEvent: useFeaturedEvent(scene.events, feltEvent),
    userPosition: useUserPosition(),
    distanceLabel: null,
    shakingMap: null,
    // Other regions follow their borders, not their box.
    outlinedBox: region?.kind === 'zone' ? region.bbox : null,
    ...useLayerContent(),
    ...useLabelContent(),
  };
}

/** The app's one `GlobeView`. `children` override its content through `useCanvasPortal`. */
export function GlobeCanvas({ children }: PropsWithChildren): ReactElement {
  const { BlurTarget, GlobeView } = useServices();
  const { setController, setIdlePose, setStatus } = useStores().globe.getState();
  const savedLocations = useAppStore('savedLocations', state => state.locations);
  const safeArea = useSafeAreaInsets();
  const playHaptic = useHaptics();
  const openEvent = useOpenEvent();
  const openPanel = useOpenPanel();
  const { isPro } = useProAccess();
  const isCovered = useNavigationState(({ routes }) => !isGlobeRoute(getVisibleScreen(routes)));
  const feltEvent = useFeltEvent();
  const liveContent = useLiveContent(feltEvent?.event);
  const [canvasProps, setCanvasProps] = useReducer(
    (current: CanvasProps, next: CanvasProps) => (shallow(current, next) ? current : next),
    { insets: safeArea },
  );
  const accessibility = useGlobeAccessibility((canvasProps.scene ?? liveContent.scene).events);
  useHomeCamera(feltEvent);

  function handleEventsPress(events: QuakeEvent[]): void {
    const [eventId, ...nearbyEventIds] = events.map(({ id }) => id);
    playHaptic('tick');
    openEvent(eventId, nearbyEventIds);
  }

  function handlePinPress({ id }: MapPin): void {
    // The only pin of an unsaved place is that of the page that is open.
    const place = savedLocations.find(location => location.id === id);
    if (place) {
      playHaptic('tick');
      openPanel('Place', { place });
    }
  }

  function handleBoundaryPress(boundary: BoundaryPoint): void {
    playHaptic('tick');
    openPanel('Boundary', { boundary });
  }

  return (
    <>
      <View style={styles.controls}>
        <CanvasPortalContext value={setCanvasProps}>{children}</CanvasPortalContext>
      </View>
      <BlurTarget>
        <GlobeView
          ref={setController}
          {...liveContent}
          {...canvasProps}
          accessibility={accessibility}
          isCovered={isCovered}
          isTiltEnabled={isPro}
          onEventsPress={handleEventsPress}
          onPinPress={handlePinPress}
          onBoundaryPress={handleBoundaryPress}
          onCameraIdle={setIdlePose}
          onStatusChange={setStatus}
        />
      </BlurTarget>
      <View style={[styles.statusBarScrim, { height: 2 * safeArea.top }]} />
      <GlobeStatusView insets={canvasProps.insets} />
    </>
  );
}

const styles = StyleSheet.create({
  // Drawn above the globe, which follows it in reading order.
  controls: { ...StyleSheet.absoluteFill, zIndex: 1, pointerEvents: 'box-none' },
  // Keeps the white status bar legible over ice and desert. Its lower half fades out.
  statusBarScrim: { backgroundImage: STATUS_BAR_GRADIENT, pointerEvents: 'none' },
});
