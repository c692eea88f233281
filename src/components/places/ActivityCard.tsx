import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { SkeletonBlock } from '@/components/ui/SkeletonBlock';
import { findBusiestDay, getAxisCount, type DailyCount } from '@/domain/places/dailyCounts';
import { findStrongestEvent } from '@/domain/quakeEvent';
import type { SiteActivity } from '@/hooks/places/usePlaceActivities';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { DailyBars, DateAxis, useChartSummary } from './DailyBars';

const PLOT_HEIGHT = 88;
const COUNT_AXIS_WIDTH = 36;
const CALLOUT_AREA = { width: 120, height: 26 };
/** Keeps the callout of one of the first days inside the card. */
const MIN_CALLOUT_FRACTION = 0.08;
const CHART_HEIGHT = CALLOUT_AREA.height + PLOT_HEIGHT + 20;
const NO_VALUE = '–';

function Figure({ label, value }: { label: string; value: string | null }): ReactElement {
  return (
    <View accessible aria-label={joinDetails(label, value ?? NO_VALUE)} style={styles.figure}>
      <Caption>{label}</Caption>
      <AppText variant="headline">{value ?? NO_VALUE}</AppText>
    </View>
  );
}

function DailyChart({ days }: { days: readonly DailyCount[] }): ReactElement {
  const { colors } = useTheme();
  const { formatDeviceTime, formatNumber } = useFormatters();
  const busiestDay = findBusiestDay(days);
  const axisCount = getAxisCount(busiestDay.eventCount);
  const dayFraction = (days.indexOf(busiestDay) + 0.5) / days.length;
  const calloutPosition = {
    left: `${100 * Math.max(MIN_CALLOUT_FRACTION, dayFraction)}%`,
    bottom: (busiestDay.eventCount / axisCount) * PLOT_HEIGHT + spacing.xs,
  } as const;

  return (
    <View style={styles.chart}>
      <View>
        {[0, 0.5, 1].map(fraction => (
          <View key={fraction} style={[styles.gridRow, { bottom: fraction * PLOT_HEIGHT }]}>
            <View style={[styles.gridLine, fraction > 0 && { backgroundColor: colors.hairline }]} />
            <Caption align="right" isCompact style={styles.count}>
              {formatNumber(fraction * axisCount)}
            </Caption>
          </View>
        ))}
        <DailyBars days={days} height={PLOT_HEIGHT} />
        {busiestDay.eventCount > 0 && (
          <View style={[styles.calloutArea, calloutPosition]}>
            <View style={[styles.callout, { backgroundColor: colors.accent }]}>
              <AppText variant="caption" color="onAccent" isCompact style={styles.calloutText}>
                {formatDeviceTime(busiestDay.startUtc, 'dayMonth')}
              </AppText>
            </View>
          </View>
        )}
      </View>
      <DateAxis days={days} hasInnerDates />
    </View>
  );
}

/** The figures and the daily chart of a place's 30 days. */
export function ActivityCard({ activity }: { activity: SiteActivity | null }): ReactElement {
  const { t } = useTranslation();
  const { formatMagnitude, formatNumber } = useFormatters();
  const chartSummary = useChartSummary(activity);
  const largest = activity && findStrongestEvent(activity.events);

  /** Zero is a figure only when the whole period is loaded. */
  function formatCount(count = 0): string | null {
    return count > 0 || activity?.status === 'complete' ? formatNumber(count) : null;
  }

  return (
    <Card>
      <View style={styles.figures}>
        <Figure label={t('places.figures.count')} value={formatCount(activity?.events.length)} />
        <Figure
          label={t('places.figures.largest')}
          value={largest && t('event.magnitude', { magnitude: formatMagnitude(largest.magnitude) })}
        />
        <Figure label={t('places.figures.felt')} value={formatCount(activity?.feltCount)} />
      </View>
      <View accessible role="img" aria-label={chartSummary}>
        {activity ? (
          <DailyChart days={activity.days} />
        ) : (
          <SkeletonBlock width="100%" height={CHART_HEIGHT} borderRadius={radii.badge} />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  figure: { flexGrow: 1, minWidth: '22%', gap: spacing.xxs },
  chart: { paddingTop: CALLOUT_AREA.height, paddingRight: COUNT_AXIS_WIDTH },
  gridRow: {
    position: 'absolute',
    left: 0,
    right: -COUNT_AXIS_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    transform: [{ translateY: '50%' }],
  },
  gridLine: { flex: 1, height: 1 },
  count: { minWidth: COUNT_AXIS_WIDTH },
  calloutArea: {
    position: 'absolute',
    width: CALLOUT_AREA.width,
    marginLeft: -CALLOUT_AREA.width / 2,
    alignItems: 'center',
  },
  callout: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xxs,
    borderRadius: radii.round,
  },
  calloutText: { fontWeight: '600' },
});
