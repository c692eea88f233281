import { useMemo } from 'react';

import type { Timeline } from '@/domain/playback/timeline';
import type { QuakeEvent } from '@/domain/quakeEvent';
import type { PlaybackScene } from '@/globe/globeView.types';
import { useModeScene } from '@/hooks/globe/useModeScene';

import type { Player } from './usePlayer';

const RING_SECONDS = 1.2;

export function usePlaybackScene(
  { events, largeEvents }: Timeline,
  { playheadUtc, speed }: Player,
  steppedEvent: QuakeEvent | null,
): void {
  const ringDurationMs = RING_SECONDS * speed.timelineMsPerSecond;
  const scene = useMemo<PlaybackScene>(
    () => ({
      kind: 'playback',
      events,
      largeEvents: steppedEvent ? [steppedEvent] : largeEvents,
      playheadUtc,
      ringDurationMs,
    }),
    [events, largeEvents, steppedEvent, playheadUtc, ringDurationMs],
  );
  useModeScene(scene);
}
