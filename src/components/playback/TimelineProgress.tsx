import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';

import { clamp } from '@/domain/math';
import { getRangeFraction, type TimeRange } from '@/domain/time';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import type { PlaybackProps } from './playbackProps';
import { CHART_HEIGHT, TimelineChart, TRACK_HEIGHT } from './TimelineChart';
import { TimelineGap } from './TimelineGap';

const THUMB_SIZE = 18;
const NEEDLE_WIDTH = 1.5;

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
});
