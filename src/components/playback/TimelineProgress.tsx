import type { ReactElement } from 'react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';

import { clamp } from '@/domain/math';
import { getRangeFraction, type TimeRange } from '@/domain/time';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import type { PlaybackProps } from './usePlayer';

const THUMB_SIZE = 18;
const NEEDLE_WIDTH = 1.5;
const MIN_LABELED_WIDTH = 100;
const TRACK_HEIGHT = 4;
const CHART_HEIGHT = 50;
const MAX_BAR_HEIGHT = 38;
/** The rest of a bucket's width is the gap between bars. */
const BAR_WIDTH_RATIO = 0.62;

interface TimelineChartProps {
  bucketCounts: readonly number[];
  width: number;
  trackColor: string;
  barColor: string;
}

/** The scrubber's track, and the histogram under it. */
const TimelineChart = memo(function TimelineChartContent({
  bucketCounts,
  width,
  trackColor,
  barColor,
}: TimelineChartProps): ReactElement {
  const bucketWidth = width / bucketCounts.length;
  const barWidth = bucketWidth * BAR_WIDTH_RATIO;
  // Each bar is a stroke whose round caps add `barWidth` to its length.
  const lengthPerEvent = (MAX_BAR_HEIGHT - barWidth) / Math.max(...bucketCounts);
  const baseY = CHART_HEIGHT - barWidth / 2;
  const barPath = bucketCounts
    .map((count, index) =>
      count > 0 ? `M${(index + 0.5) * bucketWidth} ${baseY}v${-count * lengthPerEvent}` : '',
    )
    .join('');

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Rect width={width} height={TRACK_HEIGHT} rx={TRACK_HEIGHT / 2} fill={trackColor} />
      <Path d={barPath} stroke={barColor} strokeWidth={barWidth} strokeLinecap="round" />
    </Svg>
  );
});

interface TimelineGapProps {
  gap: TimeRange;
  range: TimeRange;
  chartWidth: number;
}

/** Outlines the part of the histogram whose events are not all loaded. */
function TimelineGap({ gap, range, chartWidth }: TimelineGapProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const left = getRangeFraction(range, gap.fromUtc) * chartWidth;
  const width = getRangeFraction(range, gap.toUtc) * chartWidth - left;
  return (
    <View style={[styles.gap, { left, width, borderColor: colors.strongFill }]}>
      {width >= MIN_LABELED_WIDTH && (
        <Caption isCompact numberOfLines={1}>
          {t('coverage.chartGap')}
        </Caption>
      )}
    </View>
  );
}

interface TimelineProgressProps extends PlaybackProps {
  gaps: readonly TimeRange[];
  width: number;
}

/** The chart, highlighted up to the playhead. Only transforms animate, so no frame needs layout. */
export function TimelineProgress({
  timeline: { range, bucketCounts },
  player: { playheadUtc },
  gaps,
  width,
}: TimelineProgressProps): ReactElement {
  const { colors } = useTheme();
  const playheadX = useDerivedValue(
    () => clamp(getRangeFraction(range, playheadUtc.get()), 0, 1) * width,
  );
  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: playheadX.get() }] }));
  // The clip's right edge follows the playhead, and the opposite offset holds its content still.
  const clipStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: playheadX.get() - width }],
  }));
  const clippedContentStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: width - playheadX.get() }],
  }));
  const accentFill = { backgroundColor: colors.accent };

  return (
    <View aria-hidden style={styles.chart}>
      {gaps.map(gap => (
        <TimelineGap key={gap.fromUtc} gap={gap} range={range} chartWidth={width} />
      ))}
      <TimelineChart
        bucketCounts={bucketCounts}
        width={width}
        trackColor={colors.strongFill}
        barColor={colors.strongFill}
      />
      <Animated.View style={[styles.clip, clipStyle]}>
        <Animated.View style={clippedContentStyle}>
          <TimelineChart
            bucketCounts={bucketCounts}
            width={width}
            trackColor={colors.accent}
            barColor={colors.secondaryText}
          />
        </Animated.View>
      </Animated.View>
      <Animated.View style={[styles.playhead, thumbStyle]}>
        <View style={[styles.thumb, accentFill]} />
        <View style={[styles.needle, accentFill]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT, pointerEvents: 'none' },
  clip: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  playhead: {
    position: 'absolute',
    top: (TRACK_HEIGHT - THUMB_SIZE) / 2,
    bottom: -spacing.xxs,
    left: -THUMB_SIZE / 2,
    alignItems: 'center',
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.round },
  needle: { flex: 1, width: NEEDLE_WIDTH },
  gap: {
    position: 'absolute',
    bottom: 0,
    height: MAX_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: spacing.sm,
  },
});
