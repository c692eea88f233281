import type { PropsWithChildren, ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import type { SavedLocation } from '@/domain/savedLocation';
import type { SiteActivity } from '@/hooks/places/usePlaceActivities';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useNowUtc } from '@/hooks/useNowUtc';
import { useOpenPanel } from '@/hooks/useOpenEvent';
import { useIsPositionOutdated, useUserTown } from '@/hooks/useUserTown';
import { radii, spacing } from '@/theme/tokens';

import { DailyBars, DateAxis, useChartSummary } from './DailyBars';

const WIDE_CHART_HEIGHT = 52;
const SMALL_CHART_HEIGHT = 36;

interface ActivityProps {
  /** Null shows skeletons. */
  activity: SiteActivity | null;
}

function LastFeltText({ activity }: ActivityProps): ReactElement {
  const { t } = useTranslation();
  const { formatMagnitude, formatTimeAgo } = useFormatters();
  const nowUtc = useNowUtc();
  if (activity?.lastFelt) {
    const { magnitude, timeUtc } = activity.lastFelt.event;
    return (
      <AppText color="secondaryText">
        <Trans
          i18nKey="places.lastFelt.summary"
          values={{ magnitude: formatMagnitude(magnitude), age: formatTimeAgo(timeUtc, nowUtc) }}
          components={{ strong: <AppText style={styles.strong} /> }}
        />
      </AppText>
    );
  }
  if (!activity || activity.status === 'loading') {
    return (
      <View style={styles.skeletonLine}>
        <SkeletonBlock width="60%" height={spacing.md} />
      </View>
    );
  }
  return (
    <AppText color="secondaryText">
      {t(activity.status === 'complete' ? 'places.lastFelt.none' : 'places.reportsMissing')}
    </AppText>
  );
}

function Sparkline({ activity, height }: ActivityProps & { height: number }): ReactElement {
  return (
    <View role="img" aria-label={useChartSummary(activity)}>
      {activity ? (
        <DailyBars days={activity.days} height={height} isSquareRootScale />
      ) : (
        <SkeletonBlock width="100%" height={height} borderRadius={radii.inner} />
      )}
    </View>
  );
}

function PlaceLink({
  place,
  children,
}: PropsWithChildren<{ place: SavedLocation | null }>): ReactElement {
  const openPanel = useOpenPanel();
  return (
    <ScalePressable onPress={() => openPanel('Place', { place })} testID="place-card">
      {children}
    </ScalePressable>
  );
}

export function SavedPlaceCard({
  place,
  activity,
}: ActivityProps & { place: SavedLocation }): ReactElement {
  return (
    <PlaceLink place={place}>
      <Card style={styles.row}>
        <View style={styles.texts}>
          <AppText variant="section" isCompact>
            {place.name}
          </AppText>
          <LastFeltText activity={activity} />
        </View>
        <View style={styles.smallChart}>
          <Sparkline activity={activity} height={SMALL_CHART_HEIGHT} />
        </View>
      </Card>
    </PlaceLink>
  );
}

export function NearMeCard({ activity }: ActivityProps): ReactElement {
  const { t } = useTranslation();
  const town = useUserTown();
  const isOutdated = useIsPositionOutdated();
  return (
    <PlaceLink place={null}>
      <Card style={styles.column}>
        <View style={styles.heading}>
          <AppText variant="section">
            {t(isOutdated ? 'places.lastPosition' : 'places.nearMe')}
          </AppText>
          <Icon name="navigation" size={14} />
          <AppText color="secondaryText" style={styles.town}>
            {town?.name}
          </AppText>
        </View>
        <LastFeltText activity={activity} />
        <Sparkline activity={activity} height={WIDE_CHART_HEIGHT} />
        {activity && <DateAxis days={activity.days} />}
      </Card>
    </PlaceLink>
  );
}

/** Takes the place of Near me while there is no position. */
export function LocationPromptCard(): ReactElement {
  const { t } = useTranslation();
  const isLocating = useAppStore('location', state => state.status === 'locating');
  const requestLocation = useLocationRequest();
  return (
    <Card style={styles.row}>
      <View style={styles.texts}>
        <AppText variant="section">{t('places.nearMe')}</AppText>
        <AppText color="secondaryText">{t('places.locationPrompt')}</AppText>
      </View>
      <Button
        label={t('places.locate')}
        icon="navigation"
        isLoading={isLocating}
        onPress={requestLocation}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  column: { gap: spacing.xxs },
  texts: { flex: 1, gap: spacing.xxs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  town: { marginLeft: 'auto' },
  strong: { fontWeight: '500' },
  skeletonLine: { paddingVertical: spacing.xs },
  smallChart: { width: '38%' },
});
