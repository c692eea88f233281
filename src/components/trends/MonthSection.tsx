import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AxisLabels, toPercentage } from '@/components/ui/AxisLabels';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import type { MonthCount, Trends } from '@/domain/archive/trends';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import { useAreaName } from './useAreaName';

const PLOT_HEIGHT = 176;
/** Only the busiest month's bar reaches into this height, beside its label. */
const PEAK_LABEL_HEIGHT = 54;
const COUNT_LABEL_SIZE = { width: 40, height: 20 };
const MONTHS_PER_LABEL = 6;
const USUAL_BAR_OPACITY = 0.55;

function PeakLabel({ month, position }: { month: MonthCount; position: number }): ReactElement {
  const { t } = useTranslation();
  const { formatMagnitude, formatZonedTime } = useFormatters();
  const { strongestEvent } = month;
  const area = useAreaName(strongestEvent);
  const isBeforePeak = position > 0.5;
  const style = isBeforePeak
    ? [styles.beforePeak, { right: toPercentage(1 - position) }]
    : [styles.afterPeak, { left: toPercentage(position) }];
  return (
    <View style={[styles.peakLabel, style]}>
      <AppText variant="caption" isCompact style={styles.peakMonth}>
        {formatZonedTime(month.fromUtc, 'longMonthYear', 'UTC')}
      </AppText>
      {strongestEvent && area && (
        <Caption isCompact numberOfLines={2} align={isBeforePeak ? 'right' : undefined}>
          {t('trends.months.strongest', {
            area,
            magnitude: formatMagnitude(strongestEvent.magnitude),
          })}
        </Caption>
      )}
    </View>
  );
}

/** Labels each January with its year, each July, and the present month. */
function MonthLabels({ months }: Pick<Trends, 'months'>): ReactElement {
  const { formatZonedTime } = useFormatters();
  const getPosition = (index: number): number => (index + 0.5) / months.length;
  const labels = months.flatMap(({ fromUtc }, index) => {
    const monthIndex = new Date(fromUtc).getUTCMonth();
    if (monthIndex % MONTHS_PER_LABEL !== 0) {
      return [];
    }
    return {
      text: formatZonedTime(fromUtc, monthIndex === 0 ? 'year' : 'month', 'UTC'),
      position: getPosition(index),
    };
  });
  const text = formatZonedTime(months[months.length - 1].fromUtc, 'month', 'UTC');
  return <AxisLabels labels={labels} mainLabel={{ text, position: 1 }} />;
}

export function MonthSection({
  months,
  total: { usualLow, usualHigh },
}: Pick<Trends, 'months' | 'total'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatNumber, formatZonedTime } = useFormatters();
  const [peak, ...otherMonths] = months.slice().sort((first, second) => second.count - first.count);
  const maxOtherCount = Math.max(1, usualHigh, otherMonths.at(0)?.count ?? 0);
  const heightPerCount = Math.min(
    PLOT_HEIGHT / peak.count,
    (PLOT_HEIGHT - PEAK_LABEL_HEIGHT) / maxOtherCount,
  );
  const peakPosition = (months.indexOf(peak) + 0.5) / months.length;
  // In order of priority. A peak's count that replaced usualHigh would read as the range's bound.
  const labeledCounts = [usualHigh, usualLow, peak.count].filter((count, index, counts) =>
    counts.slice(0, index).every(other => Math.abs(other - count) * heightPerCount >= spacing.md),
  );
  const usualStyle = {
    bottom: usualLow * heightPerCount,
    height: (usualHigh - usualLow) * heightPerCount,
  };
  const leaderStyle = {
    left: toPercentage(peakPosition),
    bottom: peak.count * heightPerCount + spacing.xs,
  };

  function renderBar({ fromUtc, count }: MonthCount, index: number): ReactElement {
    const isPresent = index === months.length - 1;
    const style = {
      height: count * heightPerCount,
      backgroundColor: isPresent ? colors.accent : colors.secondaryText,
      opacity: isPresent || count > usualHigh ? 1 : USUAL_BAR_OPACITY,
    };
    return (
      <View key={fromUtc} style={styles.column}>
        <View style={[styles.bar, style]} />
      </View>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionHeader title={t('trends.months.title')} />
        <View style={styles.legend} aria-hidden>
          <View style={[styles.usualFill, styles.swatch, { backgroundColor: colors.strongFill }]} />
          <AppText color="secondaryText">{t('trends.months.legend')}</AppText>
        </View>
      </View>
      <Card
        accessible
        role="img"
        aria-label={t('trends.months.chartLabel', {
          count: peak.count,
          month: formatZonedTime(peak.fromUtc, 'longMonthYear', 'UTC'),
        })}
        style={styles.card}
      >
        <View style={styles.plot}>
          <View
            style={[
              styles.usualFill,
              styles.usualRange,
              usualStyle,
              { backgroundColor: colors.strongFill },
            ]}
          />
          {months.map(renderBar)}
          <View style={[styles.leaderLine, leaderStyle, { backgroundColor: colors.strongFill }]} />
          <PeakLabel month={peak} position={peakPosition} />
          {labeledCounts.map(count => (
            <View key={count} style={[styles.countLabel, { bottom: count * heightPerCount }]}>
              <Caption isCompact>{formatNumber(count)}</Caption>
            </View>
          ))}
        </View>
        <MonthLabels months={months} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  swatch: { width: spacing.lg, height: spacing.sm + spacing.xxs },
  card: {
    gap: 0,
    paddingTop: spacing.xl,
    paddingRight: COUNT_LABEL_SIZE.width + spacing.xs,
    paddingBottom: spacing.sm,
  },
  plot: { height: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end' },
  usualFill: { borderRadius: radii.inner, opacity: 0.7 },
  usualRange: { position: 'absolute', left: 0, right: 0 },
  column: { flex: 1, alignItems: 'center' },
  bar: { width: '58%', borderRadius: radii.inner },
  leaderLine: { position: 'absolute', top: -spacing.xs, width: 1 },
  peakLabel: { position: 'absolute', top: -spacing.sm, paddingHorizontal: spacing.md },
  beforePeak: { left: -spacing.md, alignItems: 'flex-end' },
  afterPeak: { right: -spacing.md },
  peakMonth: { fontWeight: '600' },
  countLabel: {
    ...COUNT_LABEL_SIZE,
    position: 'absolute',
    left: '100%',
    marginBottom: -COUNT_LABEL_SIZE.height / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
