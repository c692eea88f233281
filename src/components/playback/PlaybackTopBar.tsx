import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ModeTopBar } from '@/components/globe/ModeTopBar';
import { PlatesButton } from '@/components/globe/PlatesButton';
import { useFormatters } from '@/hooks/useFormatters';
import { formatPlayedCount, formatPlayheadTime } from '@/i18n/playbackFormat';

import type { PlaybackProps } from './playbackProps';

export function PlaybackTopBar({ timeline, player }: PlaybackProps): ReactElement {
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
