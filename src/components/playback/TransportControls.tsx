import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { findNextEvent, findPreviousEvent } from '@/domain/playback/timeline';
import type { QuakeEvent } from '@/domain/quakeEvent';

import { TransportButton } from './TransportButton';
import type { PlaybackProps } from './usePlayer';

interface TransportControlsProps extends PlaybackProps {
  onStep: (event: QuakeEvent) => void;
}

export function TransportControls({
  timeline,
  player,
  onStep,
}: TransportControlsProps): ReactElement {
  const { sampledPlayhead, isPlaying, hasEnded } = player;
  const hasPrevious = useStore(
    sampledPlayhead,
    timeUtc => findPreviousEvent(timeline, timeUtc) !== null,
  );
  const hasNext = useStore(sampledPlayhead, timeUtc => findNextEvent(timeline, timeUtc) !== null);
  const startAction = hasEnded ? 'replay' : 'play';

  function stepToEvent(findEvent: typeof findNextEvent): void {
    // The sample can be one step behind when the button is pressed quickly.
    const event = findEvent(timeline, player.playheadUtc.get());
    if (event) {
      onStep(event);
    }
  }

  return (
    <View style={styles.row}>
      <TransportButton
        action="previous"
        isDisabled={!hasPrevious}
        onPress={() => stepToEvent(findPreviousEvent)}
      />
      <TransportButton
        isMain
        action={isPlaying ? 'pause' : startAction}
        isDisabled={timeline.events.length === 0}
        onPress={isPlaying ? player.pausePlayback : player.startPlayback}
      />
      <TransportButton
        action="next"
        isDisabled={!hasNext}
        onPress={() => stepToEvent(findNextEvent)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
});
