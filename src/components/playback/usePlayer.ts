import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { useStore, type StoreApi } from 'zustand';
import { createStore } from 'zustand/vanilla';

import { getDefaultSpeed, type PlaybackSpeed } from '@/domain/playback/playbackSpeed';
import type { Timeline } from '@/domain/playback/timeline';
import { SECOND_MS, type TimeRange } from '@/domain/time';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';

const SAMPLE_INTERVAL_MS = 250;

/**
 * Copies `playheadUtc` from the UI thread into a store, throttled to `SAMPLE_INTERVAL_MS`, on the
 * leading and trailing edges. Only the components that select from the store render.
 */
function useSampledPlayhead(
  playheadUtc: SharedValue<number>,
  initialUtc: number,
): StoreApi<number> {
  const [store] = useState(() => createStore(() => initialUtc));
  const lastSampleUtc = useSharedValue(initialUtc);
  const isThrottled = useSharedValue(false);
  const publishSample = useCallback((sampleUtc: number) => store.setState(sampleUtc), [store]);

  useAnimatedReaction(
    () => !isThrottled.get() && playheadUtc.get() !== lastSampleUtc.get(),
    isSampleDue => {
      if (isSampleDue) {
        lastSampleUtc.set(playheadUtc.get());
        scheduleOnRN(publishSample, playheadUtc.get());
        isThrottled.set(true);
        setTimeout(() => isThrottled.set(false), SAMPLE_INTERVAL_MS);
      }
    },
  );

  return store;
}

export interface Player {
  /** Changes in every frame, on the UI thread. */
  playheadUtc: SharedValue<number>;
  /** `playheadUtc` a few times a second, for rendering. */
  sampledPlayhead: StoreApi<number>;
  isPlaying: boolean;
  hasEnded: boolean;
  speed: PlaybackSpeed;
  /** Starts again from the beginning when the playhead is at the end. */
  startPlayback: () => void;
  pausePlayback: () => void;
  /** Pauses at `timeUtc`. */
  seekToTime: (timeUtc: number) => void;
  setSpeed: (speed: PlaybackSpeed) => void;
}

export interface PlaybackProps {
  timeline: Timeline;
  player: Player;
}

/** A new `range` object rewinds the playhead and restores the default speed. */
export function usePlayer(
  range: TimeRange,
  { isInitiallyPlaying }: { isInitiallyPlaying: boolean },
): Player {
  const playheadUtc = useSharedValue(range.fromUtc);
  const sampledPlayhead = useSampledPlayhead(playheadUtc, range.fromUtc);
  const isAtEnd = useStore(sampledPlayhead, timeUtc => timeUtc >= range.toUtc);
  const [isPlaying, setIsPlaying] = useState(isInitiallyPlaying);
  const [speedChoice, setSpeedChoice] = useState<{ range: TimeRange; speed: PlaybackSpeed }>();
  const speed = speedChoice?.range === range ? speedChoice.speed : getDefaultSpeed(range);
  const { timelineMsPerSecond } = speed;

  const pausePlayback = useCallback(() => setIsPlaying(false), []);
  useFocusEffect(useCallback(() => pausePlayback, [pausePlayback]));
  useForegroundEffect(() => pausePlayback);

  useEffect(() => playheadUtc.set(range.fromUtc), [playheadUtc, range]);

  useEffect(() => {
    if (!isPlaying) {
      return undefined;
    }
    // On the UI thread, where the playhead already reflects any seek that was just scheduled.
    scheduleOnUI(() => {
      if (playheadUtc.get() >= range.toUtc) {
        playheadUtc.set(range.fromUtc);
      }
      const timing = {
        duration: ((range.toUtc - playheadUtc.get()) / timelineMsPerSecond) * SECOND_MS,
        easing: Easing.linear,
        // Reduce Motion would otherwise skip to the end.
        reduceMotion: ReduceMotion.Never,
      };
      playheadUtc.set(
        withTiming(range.toUtc, timing, isFinished => {
          if (isFinished) {
            scheduleOnRN(pausePlayback);
          }
        }),
      );
    });
    return () => cancelAnimation(playheadUtc);
  }, [isPlaying, pausePlayback, playheadUtc, range, timelineMsPerSecond]);

  return {
    playheadUtc,
    sampledPlayhead,
    isPlaying,
    hasEnded: isAtEnd && !isPlaying,
    speed,
    startPlayback: () => setIsPlaying(true),
    pausePlayback,
    seekToTime: timeUtc => {
      pausePlayback();
      playheadUtc.set(timeUtc);
    },
    setSpeed: nextSpeed => setSpeedChoice({ range, speed: nextSpeed }),
  };
}
