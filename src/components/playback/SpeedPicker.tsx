import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getPlaybackSpeeds, type PlaybackSpeed } from '@/domain/playback/playbackSpeed';
import { getDurationMs, type TimeRange } from '@/domain/time';
import { formatPlayTime } from '@/i18n/playbackFormat';

import { OptionPicker, type PickerProps } from './OptionPicker';

interface SpeedPickerProps extends PickerProps<PlaybackSpeed> {
  range: TimeRange;
}

export function SpeedPicker({ range, ...pickerProps }: SpeedPickerProps): ReactElement {
  const { t } = useTranslation();
  const options = getPlaybackSpeeds(range).map(speed => ({
    value: speed,
    name: t(`playback.speedNames.${speed.unit}`, { count: speed.count }),
    details: [
      t('playback.perSecond'),
      formatPlayTime(getDurationMs(range) / speed.timelineMsPerSecond),
    ],
  }));
  return <OptionPicker title={t('playback.speed')} options={options} {...pickerProps} />;
}
