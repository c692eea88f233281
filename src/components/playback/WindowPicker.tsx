import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isLongWindow,
  LONG_WINDOW_MIN_MAGNITUDES,
  type PlaybackWindow,
} from '@/domain/playback/playbackWindow';

import { OptionPicker, type PickerProps } from './OptionPicker';

interface WindowPickerProps extends PickerProps<PlaybackWindow> {
  windows: readonly PlaybackWindow[];
}

export function WindowPicker({ windows, ...pickerProps }: WindowPickerProps): ReactElement {
  const { t } = useTranslation();
  const options = windows.map(window => ({
    value: window,
    name: t(`playback.windowNames.${window}`),
    details: [
      isLongWindow(window)
        ? t('playback.windowDetails.long', { magnitude: LONG_WINDOW_MIN_MAGNITUDES[window] })
        : t(`playback.windowDetails.${window}`),
    ],
  }));
  return <OptionPicker title={t('playback.window')} options={options} {...pickerProps} />;
}
