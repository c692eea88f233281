import type { PropsWithChildren } from 'react';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { clamp } from '@/domain/math';
import { findBusiestTimeUtc } from '@/domain/playback/timeline';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { getRangeFraction, getTimeAtFraction, type TimeRange } from '@/domain/time';
import { useFormatters } from '@/hooks/useFormatters';
import { formatPlayedCount, formatPlayheadTime } from '@/i18n/playbackFormat';
import { sizes, spacing } from '@/theme/tokens';

import { AdjustableView } from '../ui/AdjustableView';
import { TimelinePin } from './TimelinePin';
import { TimelineProgress } from './TimelineProgress';
import { TimelineTickLabels } from './TimelineTickLabels';
import type { PlaybackProps } from './usePlayer';

/** The touch area extends this far past each end of the track, so the ends are easy to reach. */
const TRACK_INSET = spacing.lg + spacing.xs;
const ACTIVATION_DISTANCE = 4;

/** Presents `children` to screen readers as a slider, whose step is one second of playback. */
function ScrubberAdjustable({
  timeline,
  player,
  children,
}: PropsWithChildren<PlaybackProps>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const playheadUtc = useStore(player.sampledPlayhead);
  const time = formatPlayheadTime(timeline, playheadUtc, formatters);
  const playedCount = formatPlayedCount(timeline, playheadUtc);

  function adjustPlayhead(stepCount: number): void {
    const timeUtc = player.playheadUtc.get() + stepCount * player.speed.timelineMsPerSecond;
    player.seekToTime(clamp(timeUtc, timeline.range.fromUtc, timeline.range.toUtc));
  }

  return (
    <AdjustableView
      label={t('playback.scrubber')}
      accessibilityHint={t('playback.scrubberSummary', {
        count: timeline.events.length,
        time: formatPlayheadTime(timeline, findBusiestTimeUtc(timeline), formatters),
      })}
      valueText={`${time}, ${playedCount}`}
      onAdjust={adjustPlayhead}
    >
      {children}
    </AdjustableView>
  );
}

interface ScrubberProps extends PlaybackProps {
  /** The times whose events are not all loaded. */
  gaps: readonly TimeRange[];
  onPinPress: (event: QuakeEvent) => void;
}

export function Scrubber({ timeline, player, gaps, onPinPress }: ScrubberProps): ReactElement {
  const { range, pinnedEvents } = timeline;
  const { playheadUtc, pausePlayback } = player;
  const [width, setWidth] = useState(0);

  function movePlayhead(touchX: number): void {
    'worklet';
    playheadUtc.set(getTimeAtFraction(range, clamp((touchX - TRACK_INSET) / width, 0, 1)));
  }

  const panGesture = usePanGesture({
    testID: 'scrubber',
    activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
    onBegin: ({ x }) => {
      movePlayhead(x);
      scheduleOnRN(pausePlayback);
    },
    onActivate: ({ x }) => movePlayhead(x),
    onUpdate: ({ x }) => movePlayhead(x),
  });

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={styles.touchArea}>
        <View style={styles.timeline} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
          {pinnedEvents.map(event => (
            <TimelinePin
              key={event.id}
              event={event}
              x={getRangeFraction(range, event.timeUtc) * width}
              onPress={() => onPinPress(event)}
            />
          ))}
          <ScrubberAdjustable timeline={timeline} player={player}>
            <TimelineProgress timeline={timeline} player={player} gaps={gaps} width={width} />
          </ScrubberAdjustable>
          <TimelineTickLabels range={range} width={width} />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  touchArea: { paddingHorizontal: TRACK_INSET },
  // The pins are positioned in the padding.
  timeline: { paddingTop: sizes.touchTarget },
});
