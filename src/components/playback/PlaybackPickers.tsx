import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getPlaybackSpeeds, type PlaybackSpeed } from '@/domain/playback/playbackSpeed';
import {
  isLongWindow,
  LONG_WINDOW_MIN_MAGNITUDES,
  type PlaybackWindow,
} from '@/domain/playback/playbackWindow';
import { getDurationMs, type TimeRange } from '@/domain/time';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatters } from '@/hooks/useFormatters';
import { formatPlayTime } from '@/i18n/playbackFormat';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { ScalePressable } from '../ui/ScalePressable';

interface PickerOption<Value> {
  value: Value;
  name: string;
  /** One line each, below the name. */
  details: readonly string[];
}

interface PickerProps<Value> {
  selectedValue: Value;
  onSelect: (value: Value) => void;
  /** Also called before `onSelect`. */
  onClose: () => void;
}

interface OptionPickerProps<Value> extends PickerProps<Value> {
  title: string;
  options: readonly PickerOption<Value>[];
}

/** Replaces the player's controls in the panel. */
function OptionPicker<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClose,
}: OptionPickerProps<Value>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAndroidBackButton(onClose);
  useAnnouncement(title);

  function renderOption({ value, name, details }: PickerOption<Value>): ReactElement {
    const isSelected = value === selectedValue;
    return (
      <ScalePressable
        key={name}
        role="radio"
        aria-label={[name, ...details].join(', ')}
        aria-checked={isSelected}
        onPress={() => {
          onClose();
          onSelect(value);
        }}
        style={[styles.option, { backgroundColor: isSelected ? colors.accent : colors.tonalFill }]}
      >
        <AppText variant="row" color={isSelected ? 'onAccent' : 'text'} align="center">
          {name}
        </AppText>
        <AppText variant="caption" color={isSelected ? 'onAccent' : 'secondaryText'} align="center">
          {details.join('\n')}
        </AppText>
      </ScalePressable>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="section">
          {title}
        </AppText>
        <IconButton icon="x" variant="small" label={t('common.close')} onPress={onClose} />
      </View>
      <View role="radiogroup" aria-label={title} style={styles.options}>
        {options.map(renderOption)}
      </View>
    </>
  );
}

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

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
    paddingRight: spacing.xs,
    paddingLeft: spacing.lg + spacing.xs,
  },
  options: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  // Three to a row.
  option: {
    flexBasis: '30%',
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
});
