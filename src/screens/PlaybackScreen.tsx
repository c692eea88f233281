import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { GlobeOverlay } from '@/components/globe/GlobeOverlay';
import { LongLoadNotice } from '@/components/playback/LongLoadNotice';
import { PlaybackCaption } from '@/components/playback/PlaybackCaption';
import { PlaybackPanel } from '@/components/playback/PlaybackPanel';
import { PlaybackTopBar } from '@/components/playback/PlaybackTopBar';
import { findEventAtTime } from '@/domain/playback/timeline';
import { usePlaybackScene } from '@/hooks/playback/usePlaybackScene';
import { usePlayer } from '@/hooks/playback/usePlayer';
import { useSequenceCamera } from '@/hooks/playback/useSequenceCamera';
import { useTimeline } from '@/hooks/playback/useTimeline';
import { useWindowSelection } from '@/hooks/playback/useWindowSelection';
import { useAppStore } from '@/hooks/useAppContext';
import type { ReplaySequence } from '@/store/globeStore';

/** Remounts on each `setMode`, since an Event sheet can begin a replay during Playback. */
export function PlaybackScreen(): ReactElement {
  const mode = useAppStore('globe', state => state.mode);
  const [session, setSession] = useState({ mode, key: 0 });
  if (session.mode !== mode) {
    setSession({ mode, key: session.key + 1 });
  }
  const sequence = mode.kind === 'playback' ? mode.sequence : undefined;
  return <PlaybackOverlay key={session.key} sequence={sequence} />;
}

function PlaybackOverlay({ sequence }: { sequence?: ReplaySequence }): ReactElement {
  const { windows, selection, selectWindow, pendingLoad, cancelLoad } =
    useWindowSelection(sequence);
  const { timeline, isFiltered } = useTimeline(selection);
  const player = usePlayer(timeline.range, { isInitiallyPlaying: sequence !== undefined });
  const steppedEvent = useStore(player.sampledPlayhead, timeUtc =>
    findEventAtTime(timeline, timeUtc),
  );
  usePlaybackScene(timeline, player, steppedEvent);
  useSequenceCamera(selection.window === 'sequence' ? sequence : undefined);

  return (
    <GlobeOverlay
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
