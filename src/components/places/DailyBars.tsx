import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { findBusiestDay, getAxisCount, type DailyCount } from '@/domain/places/dailyCounts';
import type { SiteActivity } from '@/hooks/places/usePlaceActivities';
import { useFormatters } from '@/hooks/useFormatters';
import { getMagnitudeColor } from '@/theme/dataColors';
import { useTheme } from '@/theme/ThemeContext';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';

const EMPTY_BAR_HEIGHT = 2;
const MIN_BAR_HEIGHT = 4;

interface DailyBarsProps {
  days: readonly DailyCount[];
  height: number;
  /** For a chart without a count axis. One event then stays visible beside a hundred. */
  isSquareRootScale?: boolean;
}

/** A bar for each day, in the colour of its largest magnitude. An unloaded day is shaded. */
export function DailyBars({
  days,
  height,
  isSquareRootScale = false,
}: DailyBarsProps): ReactElement {
  const { colors } = useTheme();
  const axisCount = getAxisCount(findBusiestDay(days).eventCount);

  function getBarStyle({ eventCount, maxMagnitude, isLoaded }: DailyCount): ViewStyle {
    if (maxMagnitude === null) {
      return isLoaded
        ? { height: EMPTY_BAR_HEIGHT, backgroundColor: colors.strongFill }
        : { height, backgroundColor: colors.tonalFill };
    }
    const fraction = (eventCount / axisCount) ** (isSquareRootScale ? 0.5 : 1);
    return {
      height: Math.max(MIN_BAR_HEIGHT, fraction * height),
      backgroundColor: getMagnitudeColor(maxMagnitude),
    };
  }

  return (
    <View style={[styles.bars, { height }]}>
      {days.map(day => (
        <View key={day.startUtc} style={[styles.bar, getBarStyle(day)]} />
      ))}
    </View>
  );
}

interface DateAxisProps {
  days: readonly DailyCount[];
  /** Also labels the days at one and two thirds of the width. */
  hasInnerDates?: boolean;
}

export function DateAxis({ days, hasInnerDates = false }: DateAxisProps): ReactElement {
  const { t } = useTranslation();
  const { formatDeviceTime } = useFormatters();
  const formatDateAt = (fraction: number): string =>
    formatDeviceTime(days[Math.floor(fraction * days.length)].startUtc, 'dayMonth');
  return (
    <View style={styles.axis}>
      <Caption isCompact>{formatDateAt(0)}</Caption>
      {hasInnerDates && (
        <View style={styles.innerDates}>
          {[1 / 3, 2 / 3].map(fraction => (
            <Caption key={fraction} isCompact align="center" style={styles.innerDate}>
              {formatDateAt(fraction)}
            </Caption>
          ))}
        </View>
      )}
      <Caption isCompact>{t('list.today')}</Caption>
    </View>
  );
}

/** The chart of `activity` in one sentence, for screen readers. */
export function useChartSummary(activity: SiteActivity | null): string {
  const { t } = useTranslation();
  const { formatDeviceTime } = useFormatters();
  if (activity && activity.events.length > 0) {
    const date = formatDeviceTime(findBusiestDay(activity.days).startUtc, 'weekdayDate');
    return t('places.chart.summary', { count: activity.events.length, date });
  }
  const emptySummaries = {
    loading: t('common.loading'),
    incomplete: t('places.reportsMissing'),
    complete: t('places.noneInMonth'),
  };
  return emptySummaries[activity?.status ?? 'loading'];
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  bar: { width: '2.2%', borderRadius: spacing.xxs },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginTop: spacing.xs },
  innerDates: { position: 'absolute', left: '17%', right: '17%', flexDirection: 'row' },
  innerDate: { flex: 1 },
});
