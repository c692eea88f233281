import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { getDistanceKm } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { useUserPosition } from '@/hooks/useUserPosition';
import { formatMagnitude, joinDetails } from '@/i18n/textFormat';
import { formatTimeAgo } from '@/i18n/timeFormat';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { BADGE_SIZE, MagnitudeBadge } from './MagnitudeBadge';

interface EventRowProps {
  event: QuakeEvent;
  onPress: (event: QuakeEvent) => void;
}

/** An event as one row of a `RowGroup`. */
export const EventRow = memo(({ event, onPress }: EventRowProps): ReactElement => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDepth, formatDistance, formatPlace, formatPlaceParts } = useFormatters();
  const nowMs = useNowMs();
  const userPosition = useUserPosition();

  const { offset, name } = formatPlaceParts(event.place);
  const details = joinDetails(
    formatTimeAgo(event.timeUtc, nowMs),
    event.kind === 'earthquake' ? formatDepth(event.depthKm) : t(`common.eventKind.${event.kind}`),
  );
  const distance = userPosition && formatDistance(getDistanceKm(userPosition, event));
  const label = joinDetails(
    t('common.magnitudeLabel', { magnitude: formatMagnitude(event.magnitude) }),
    formatPlace(event.place),
    details,
    distance && t('formats.distanceAway', { distance }),
  );

  return (
    <ScalePressable
      aria-label={label}
      onPress={() => onPress(event)}
      style={[styles.row, { backgroundColor: colors.group }]}
      testID="event-row"
    >
      <MagnitudeBadge magnitude={event.magnitude} />
      <View style={styles.texts}>
        <AppText variant="row" numberOfLines={3}>
          {offset && <AppText color="secondaryText" style={styles.offset}>{`${offset} `}</AppText>}
          {name}
        </AppText>
        <View style={styles.details}>
          <AppText variant="caption" color="secondaryText">
            {details}
          </AppText>
          {distance && (
            <AppText variant="caption" color="secondaryText">
              {distance}
            </AppText>
          )}
        </View>
      </View>
    </ScalePressable>
  );
});

export function EventRowSkeleton(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.row, { backgroundColor: colors.group }]}>
      <SkeletonBlock width={BADGE_SIZE} height={BADGE_SIZE} borderRadius={radii.badge} />
      <View style={styles.skeletonTexts}>
        <SkeletonBlock width="70%" height={spacing.md} />
        <SkeletonBlock width="45%" height={spacing.sm} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    paddingRight: spacing.lg,
    borderRadius: radii.inner,
  },
  texts: { flex: 1, gap: spacing.xxs },
  skeletonTexts: { flex: 1, gap: spacing.sm },
  offset: { fontWeight: '400' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
