import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AdjustableView } from '@/components/ui/AdjustableView';
import { clamp } from '@/domain/math';
import { findBusiestTimeUtc } from '@/domain/playback/timeline';
import { useFormatters } from '@/hooks/useFormatters';
import { formatPlayedCount, formatPlayheadTime } from '@/i18n/playbackFormat';

import type { PlaybackProps } from './playbackProps';

/** Presents `children` to screen readers as a slider, whose step is one second of playback. */
export function ScrubberAdjustable({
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
