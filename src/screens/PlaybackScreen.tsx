import { useEffect, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { GlobeOverlay } from '@/components/globe/GlobeOverlay';
import { ModeTopBar } from '@/components/globe/ModeTopBar';
import { PlatesButton } from '@/components/globe/PlatesButton';
import { LongLoadNotice } from '@/components/playback/LongLoadNotice';
import { PlaybackCaption } from '@/components/playback/PlaybackCaption';
import { PlaybackPanel } from '@/components/playback/PlaybackPanel';
import type { PlaybackProps } from '@/components/playback/usePlayer';
import { usePlayer } from '@/components/playback/usePlayer';
import { useTimeline, useWindowSelection } from '@/components/playback/useWindowSelection';
import { findEventAtTime } from '@/domain/playback/timeline';
import { getSequenceRadiusKm } from '@/domain/sequences/sequence';
import type { PlaybackScene } from '@/globe/globeView.types';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { formatPlayedCount, formatPlayheadTime } from '@/i18n/playbackFormat';
import type { ReplaySequence } from '@/store/globeStore';

const RING_SECONDS = 1.2;
const REPLAY_TILT_DEGREES = 44;
/** Keeps some coastline around a small sequence, and the imagery sharp. */
const MIN_SPAN_KM = 500;
const SPAN_PER_RADIUS = 2.4;

/** Frames `sequence` with a tilted camera, and levels the camera when its replay closes. */
function useSequenceCamera(sequence: ReplaySequence | undefined): void {
  const controller = useAppStore('globe', state => state.controller);

  useEffect(() => {
    if (!sequence || !controller) {
      return undefined;
    }
    const { latitude, longitude, magnitude } = sequence.mainshock;
    const spanKm = Math.max(MIN_SPAN_KM, SPAN_PER_RADIUS * getSequenceRadiusKm(magnitude));
    controller.fitExtent(spanKm, spanKm, {
      target: { latitude, longitude },
      targetDepthKm: 0,
      headingDegrees: 0,
      tiltDegrees: REPLAY_TILT_DEGREES,
    });
    return () => controller.flyTo({ tiltDegrees: 0 });
  }, [controller, sequence]);
}

function PlaybackTopBar({ timeline, player }: PlaybackProps): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const playheadUtc = useStore(player.sampledPlayhead);
  return (
    <ModeTopBar
      title={formatPlayheadTime(timeline, playheadUtc, formatters)}
      subtitle={formatPlayedCount(timeline, playheadUtc)}
      closeLabel={t('playback.close')}
    >
      <PlatesButton />
    </ModeTopBar>
  );
}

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
