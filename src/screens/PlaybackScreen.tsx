import { useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { GlobeOverlay } from '@/components/globe/GlobeOverlay';
import { LongLoadNotice } from '@/components/playback/LongLoadNotice';
import { PlaybackCaption } from '@/components/playback/PlaybackCaption';
import { PlaybackPanel } from '@/components/playback/PlaybackPanel';
import { PlaybackTopBar } from '@/components/playback/PlaybackTopBar';
import { findEventAtTime } from '@/domain/playback/timeline';
import type { PlaybackScene } from '@/globe/globeView.types';
import { usePlayer } from '@/hooks/playback/usePlayer';
import { useSequenceCamera } from '@/hooks/playback/useSequenceCamera';
import { useTimeline } from '@/hooks/playback/useTimeline';
import { useWindowSelection } from '@/hooks/playback/useWindowSelection';
import { useAppStore } from '@/hooks/useAppContext';

const RING_SECONDS = 1.2;

export function PlaybackScreen(): ReactElement {
  const sequence = useAppStore('globe', state => state.mode.sequence);
  const { windows, selection, selectWindow, pendingLoad, cancelLoad } =
    useWindowSelection(sequence);
  const { timeline, isFiltered } = useTimeline(selection);
  const player = usePlayer(timeline.range, { isInitiallyPlaying: sequence !== undefined });
  const steppedEvent = useStore(player.sampledPlayhead, timeUtc =>
    findEventAtTime(timeline, timeUtc),
  );
  const scene = useMemo<PlaybackScene>(
    () => ({
      kind: 'playback',
      events: timeline.events,
      largeEvents: steppedEvent ? [steppedEvent] : timeline.largeEvents,
      playheadUtc: player.playheadUtc,
      ringDurationMs: RING_SECONDS * player.speed.timelineMsPerSecond,
    }),
    [timeline, steppedEvent, player.playheadUtc, player.speed.timelineMsPerSecond],
  );
  useSequenceCamera(selection.window === 'sequence' ? sequence : undefined);

  return (
    <GlobeOverlay
      scene={scene}
      topBar={<PlaybackTopBar timeline={timeline} player={player} />}
      notices={
        <>
          {pendingLoad && (
            <LongLoadNotice load={pendingLoad} onRetry={selectWindow} onCancel={cancelLoad} />
          )}
          <PlaybackCaption timeline={timeline} player={player} steppedEvent={steppedEvent} />
        </>
      }
    >
      <PlaybackPanel
        timeline={timeline}
        player={player}
        windows={windows}
        window={selection.window}
        isFiltered={isFiltered}
        onWindowSelect={selectWindow}
      />
    </GlobeOverlay>
  );
}
