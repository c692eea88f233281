import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { ScalePressable } from '@/components/ui/ScalePressable';
import {
  isLongWindow,
  LONG_WINDOW_MIN_MAGNITUDES,
  type PlaybackWindow,
} from '@/domain/playback/playbackWindow';
import { useAndroidBackButton } from '@/hooks/useAndroidBackButton';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

interface WindowPickerProps {
  windows: readonly PlaybackWindow[];
  selectedWindow: PlaybackWindow;
  onSelect: (window: PlaybackWindow) => void;
  onClose: () => void;
}

export function WindowPicker({
  windows,
  selectedWindow,
  onSelect,
  onClose,
}: WindowPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAndroidBackButton(onClose);

  function renderOption(window: PlaybackWindow): ReactElement {
    const isSelected = window === selectedWindow;
    const name = t(`playback.windowNames.${window}`);
    const detail = isLongWindow(window)
      ? t('playback.windowDetails.long', { magnitude: LONG_WINDOW_MIN_MAGNITUDES[window] })
      : t(`playback.windowDetails.${window}`);
    return (
      <ScalePressable
        key={window}
        role="radio"
        aria-label={`${name}, ${detail}`}
        aria-checked={isSelected}
        onPress={() => onSelect(window)}
        style={[styles.option, { backgroundColor: isSelected ? colors.accent : colors.tonalFill }]}
      >
        <AppText variant="row" color={isSelected ? 'onAccent' : 'text'} align="center">
          {name}
        </AppText>
        <AppText variant="caption" color={isSelected ? 'onAccent' : 'secondaryText'} align="center">
          {detail}
        </AppText>
      </ScalePressable>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <AppText role="heading" variant="section">
          {t('playback.window')}
        </AppText>
        <IconButton icon="x" variant="small" label={t('common.close')} onPress={onClose} />
      </View>
      <View role="radiogroup" aria-label={t('playback.window')} style={styles.options}>
        {windows.map(renderOption)}
      </View>
    </>
  );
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
    paddingVertical: spacing.sm,
    borderRadius: radii.field,
  },
});
