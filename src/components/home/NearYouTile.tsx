import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { getDisplayedEvent } from '@/domain/event/eventLookup';
import { getDistanceKm, isInsideCircle, type Coordinates } from '@/domain/geodesy';
import { getRadiusKm, PLACE_PERIOD_MS } from '@/domain/places/placeActivity';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useCoverageSince } from '@/hooks/places/usePlaceActivities';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useNowUtc } from '@/hooks/useNowUtc';
import { useOpenPanel } from '@/hooks/useOpenEvent';
import { useSetting } from '@/hooks/useSetting';
import { useUserPosition } from '@/hooks/useUserPosition';
import { useIsPositionOutdated, useUserTown } from '@/hooks/useUserTown';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { EventTile, HomeTile, SkeletonTile } from './HomeTile';

const TEST_ID = 'near-you';
const RADIUS_CHOICE = 'large';

function useTitle(): string {
  const { t } = useTranslation();
  const isOutdated = useIsPositionOutdated();
  const town = useUserTown({ isNeeded: isOutdated });
  if (!isOutdated) {
    return t('home.nearby.user');
  }
  return town ? t('home.nearby.town', { name: town.name }) : t('places.lastPosition');
}

function useLatestEvent(center: Coordinates): QuakeEvent | undefined {
  const events = useAppStore('catalog', state => state.events);
  const radiusKm = getRadiusKm(RADIUS_CHOICE, useSetting('units'));
  const filter = useActiveFilter();
  const latestEvent = useMemo(() => {
    const circle = { center, radiusKm };
    return events.find(event => isInsideCircle(event, circle));
  }, [center, events, radiusKm]);
  return latestEvent && getDisplayedEvent(latestEvent, filter);
}

/** The whole days up to now that are fully loaded and follow `latestEvent`. At least 1. */
function useEmptyDayCount(latestEvent: QuakeEvent | undefined): number {
  const nowUtc = useNowUtc();
  const sinceUtc = Math.max(latestEvent?.timeUtc ?? 0, nowUtc - PLACE_PERIOD_MS);
  const { gaps, completeFromMagnitude } = useCoverageSince(sinceUtc);
  const loadedMs = completeFromMagnitude === null ? nowUtc - (gaps.at(0)?.toUtc ?? sinceUtc) : 0;
  return Math.max(1, Math.floor(loadedMs / DAY_MS));
}

function PositionTile({ position }: { position: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const openPanel = useOpenPanel();
  const dayAgoUtc = useNowUtc() - DAY_MS;
  const dayStatus = useCoverageSince(dayAgoUtc).status;
  const event = useLatestEvent(position);
  const emptyDayCount = useEmptyDayCount(event);
  const tileProps = {
    title: useTitle(),
    onPress: () => openPanel('Place', { place: null, radiusChoice: RADIUS_CHOICE }),
    testID: TEST_ID,
  };

  if (event && event.timeUtc > dayAgoUtc) {
    const distance = formatDistance(getDistanceKm(position, event));
    return <EventTile event={event} detail={distance} {...tileProps} />;
  }
  if (dayStatus === 'loading') {
    return <SkeletonTile {...tileProps} />;
  }
  const isComplete = dayStatus === 'complete';
  const message = isComplete
    ? t('home.nearby.noneReported', { count: emptyDayCount })
    : t('places.reportsMissing');
  return (
    <HomeTile icon={isComplete ? 'moon' : 'cloud-off'} spokenDetail={message} {...tileProps}>
      <Caption style={styles.message}>{message}</Caption>
    </HomeTile>
  );
}

function LocationPromptTile(): ReactElement {
  const { t } = useTranslation();
  const isLocating = useAppStore('location', state => state.status === 'locating');
  const controller = useAppStore('globe', state => state.controller);
  const requestLocation = useLocationRequest();

  async function locateUser(): Promise<void> {
    const position = await requestLocation();
    if (position) {
      controller?.fitEarth(position);
    }
  }

  if (isLocating) {
    return <SkeletonTile title={t('home.nearby.user')} testID={TEST_ID} />;
  }
  return (
    <HomeTile
      icon="navigation"
      title={t('home.nearby.user')}
      spokenDetail={t('event.distance.enableLocation')}
      onPress={locateUser}
      testID={TEST_ID}
    >
      <View style={styles.link}>
        <AppText variant="caption" style={[styles.message, styles.linkText]}>
          {t('event.distance.enableLocation')}
        </AppText>
        <Icon name="chevron-right" size={12} />
      </View>
    </HomeTile>
  );
}

/** The past day's latest event near the user, or for how long none was reported. Not filtered. */
export function NearYouTile(): ReactElement {
  const position = useUserPosition();
  return position ? <PositionTile position={position} /> : <LocationPromptTile />;
}

const styles = StyleSheet.create({
  // Two lines fit in the tile's minimum height.
  message: { lineHeight: 14 },
  link: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.xxs },
  linkText: { flexShrink: 1, fontWeight: '500' },
});
