import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { toPercentage } from '@/components/ui/AxisLabels';
import type { CountComparison } from '@/domain/archive/trends';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

const MARK_WIDTH = 4;
const GAUGE_HEIGHT = 20;
const RANGE_HEIGHT = 10;
/** The track beyond the usual range, and beyond a count outside it, in widths of that range. */
const MARGIN_RATIOS = { range: 0.8, count: 0.3 };

/** Positions on the track, in [0, 1]. */
export function getGaugePositions({
  count,
  usualLow,
  usualHigh,
}: CountComparison): CountComparison {
  const rangeWidth = Math.max(1, usualHigh - usualLow);
  const rangeMargin = MARGIN_RATIOS.range * rangeWidth;
  const countMargin = MARGIN_RATIOS.count * rangeWidth;
  const minimum = Math.min(usualLow - rangeMargin, count - countMargin);
  const maximum = Math.max(usualHigh + rangeMargin, count + countMargin);
  const getPosition = (value: number): number => (value - minimum) / (maximum - minimum);
  return {
    count: getPosition(count),
    usualLow: getPosition(usualLow),
    usualHigh: getPosition(usualHigh),
  };
}

/** A count as a mark against its usual range. The text beside it gives the same figures. */
export function UsualRangeGauge({
  comparison,
  color,
}: {
  comparison: CountComparison;
  color: string;
}): ReactElement {
  const { colors } = useTheme();
  const { count, usualLow, usualHigh } = getGaugePositions(comparison);
  const rangeStyle = { left: toPercentage(usualLow), width: toPercentage(usualHigh - usualLow) };
  return (
    <View style={styles.gauge} aria-hidden>
      <View style={[styles.track, { backgroundColor: colors.tonalFill }]} />
      <View style={[styles.range, rangeStyle, { backgroundColor: colors.strongFill }]} />
      <View style={[styles.mark, { left: toPercentage(count), backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  gauge: { height: GAUGE_HEIGHT, justifyContent: 'center' },
  track: { height: spacing.xxs, borderRadius: radii.round },
  range: { position: 'absolute', height: RANGE_HEIGHT, borderRadius: radii.inner },
  mark: {
    position: 'absolute',
    width: MARK_WIDTH,
    height: GAUGE_HEIGHT,
    marginLeft: -MARK_WIDTH / 2,
    borderRadius: radii.round,
  },
});
