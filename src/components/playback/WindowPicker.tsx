import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isLongWindow,
  LONG_WINDOW_MIN_MAGNITUDES,
  type PlaybackWindow,
} from '@/domain/playback/playbackWindow';
import { useFormatters } from '@/hooks/useFormatters';

import { OptionPicker, type PickerProps } from './OptionPicker';

interface WindowPickerProps extends PickerProps<PlaybackWindow> {
  windows: readonly PlaybackWindow[];
}

export function WindowPicker({ windows, ...pickerProps }: WindowPickerProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const options = windows.map(window => ({
    value: window,
    name: t(`playback.windowNames.${window}`),
    details: [
      isLongWindow(window)
        ? t('playback.windowDetails.long', {
            magnitude: formatNumber(LONG_WINDOW_MIN_MAGNITUDES[window], 1),
          })
        : t(`playback.windowDetails.${window}`),
    ],
  }));
  return <OptionPicker title={t('playback.window')} options={options} {...pickerProps} />;
}
