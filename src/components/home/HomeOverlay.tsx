import { memo, useContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AlertsStoppedNotice } from '@/components/alerts/AlertsStoppedNotice';
import { FilterLoadStatus } from '@/components/filters/FilterLoadStatus';
import { RegionFilterChip } from '@/components/filters/RegionFilterChip';
import { GlobeInsetsContext, type ContentOverrides } from '@/components/globe/globeContexts';
import { GlobeOverlay } from '@/components/globe/GlobeOverlay';
import { LabelObstacle } from '@/components/globe/LabelObstacle';
import { PlatesButton } from '@/components/globe/PlatesButton';
import { GlassCapsule } from '@/components/ui/GlassCapsule';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { getDisplayedEvent } from '@/domain/event/eventLookup';
import { getFeltView, type FeltEvent } from '@/domain/event/feltEvent';
import { getDistanceKm, isInsideCircle } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useFeltEvent } from '@/hooks/event/useFeltEvent';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useHasGlobe } from '@/hooks/globe/useHasGlobe';
import { useAppStore, useServices } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useProAccess } from '@/hooks/useProAccess';
import { spacing } from '@/theme/tokens';

import { CompassButton } from './CompassButton';
import { FeltEventCard } from './FeltEventCard';
import { HomeActions } from './HomeActions';
import { LocationButton, ZoomButtons } from './HomeControls';
import { HomeSummary } from './HomeSummary';
import { HomeTopBar } from './HomeTopBar';

/** The vertical zoom buttons and the row of controls, below a notice. */
const MIN_REGULAR_MAP_HEIGHT = 190;

/** The buttons are vertical at the top of the map or, where it is short, in the row of controls. */
function ZoomSlot({ isVertical = false }: { isVertical?: boolean }): ReactElement | null {
  const { height } = useSafeAreaFrame();
  const insets = useContext(GlobeInsetsContext);
  const isMapShort =
    insets !== null && height - insets.top - insets.bottom < MIN_REGULAR_MAP_HEIGHT;
  return isVertical === isMapShort ? null : <ZoomButtons isVertical={isVertical} />;
}

/**
 * Joins an event that the user felt to their position, while the camera rests on the two. The globe
 * keeps a selected event in view, so a permanent selection would pull the camera back.
 */
function useFeltContent(feltEvent: FeltEvent | null, event: QuakeEvent | null): ContentOverrides {
  const { formatDistance } = useFormatters();
  const view = feltEvent && !feltEvent.savedLocation ? getFeltView(feltEvent) : null;
  const isInView = useAppStore(
    'globe',
    ({ idlePose }) => view !== null && idlePose !== null && isInsideCircle(idlePose.target, view),
  );
  return feltEvent && event && isInView
    ? { selectedEvent: event, distanceLabel: formatDistance(getDistanceKm(feltEvent.site, event)) }
    : {};
}

const HomeAd = memo((): ReactElement | null => {
  const { AdSlot } = useServices();
  const { isPro, openPaywall } = useProAccess();
  return isPro ? null : <AdSlot onUpgradePress={() => openPaywall('noAds')} />;
});

/** Renders again for each loaded page of events, so its parts are memoized. */
export function HomeOverlay(): ReactElement {
  const hasGlobe = useHasGlobe();
  const filter = useActiveFilter();
  const feltEvent = useFeltEvent();
  const displayedEvent = feltEvent && getDisplayedEvent(feltEvent.event, filter);
  const feltContent = useFeltContent(feltEvent, displayedEvent);

  return (
    <GlobeOverlay
      content={feltContent}
      isPanelReadFirst={feltEvent !== null}
      topBar={<HomeTopBar />}
      notices={
        <>
          <AlertsStoppedNotice />
          <View style={styles.row}>
            <RegionFilterChip isOverGlobe />
            <LabelObstacle style={[styles.row, styles.trailing]}>
              <CompassButton />
              {hasGlobe && <ZoomSlot isVertical />}
            </LabelObstacle>
          </View>
        </>
      }
      controls={
        hasGlobe && (
          <>
            <ZoomSlot />
            <GlassCapsule>
              <PlatesButton />
            </GlassCapsule>
            <LocationButton />
          </>
        )
      }
    >
      <GlassPanel style={styles.panel}>
        {feltEvent && displayedEvent ? (
          <FeltEventCard feltEvent={feltEvent} displayedEvent={displayedEvent} />
        ) : (
          <HomeSummary />
        )}
        <FilterLoadStatus />
        <HomeActions />
      </GlassPanel>
      <HomeAd />
    </GlobeOverlay>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  trailing: { marginLeft: 'auto' },
  panel: { gap: spacing.xs, padding: spacing.sm, paddingBottom: spacing.xs },
});
