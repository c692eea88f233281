import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { BADGE_SIZE, MagnitudeBadge } from './MagnitudeBadge';

interface EventRowLayoutProps {
  magnitude: number;
  /** A string, or nested text. A skeleton stands in for an empty one. */
  title: ReactNode;
  details: string;
  /** At the end of the `details` line. */
  trailing?: ReactNode;
  /** The accessible name, after the magnitude. */
  label: string;
  onPress: () => void;
  testID?: string;
}

/** One row of a `RowGroup`, with a magnitude badge. */
export function EventRowLayout({
  magnitude,
  title,
  details,
  trailing,
  label,
  onPress,
  testID,
}: EventRowLayoutProps): ReactElement {
  const { formatMagnitudeLabel } = useFormatters();
  const { colors } = useTheme();
  return (
    <ScalePressable
      aria-label={joinDetails(formatMagnitudeLabel(magnitude), label)}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors.group }]}
      testID={testID}
    >
      <MagnitudeBadge magnitude={magnitude} />
      <View style={styles.texts}>
        {title ? (
          <AppText variant="row" numberOfLines={3}>
            {title}
          </AppText>
        ) : (
          <View style={styles.pendingTitle}>
            <SkeletonBlock width="70%" height={spacing.md} />
          </View>
        )}
        <View style={styles.details}>
          <Caption style={styles.detailsText}>{details}</Caption>
          {trailing}
        </View>
      </View>
    </ScalePressable>
  );
}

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
  pendingTitle: { paddingVertical: spacing.xs },
  skeletonTexts: { flex: 1, gap: spacing.sm },
  detailsText: { flexGrow: 1, maxWidth: '100%' },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
  },
});
