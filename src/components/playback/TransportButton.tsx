import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';

import { ScalePressable } from '@/components/ui/ScalePressable';
import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes } from '@/theme/tokens';

import { RoundPath } from '../ui/RoundPath';

const MAIN_BUTTON_SIZE = 56;
const ICON_SIZE = 24;
const ICON_STROKE_WIDTH = 2.25;

// Feather has these symbols only as outlines.
const ICON_PATHS = {
  play: 'M8 5l11.5 7L8 19z',
  pause: 'M7 5h2.5v14H7zM14.5 5H17v14h-2.5z',
  replay: 'M4 4.5v5h5M4.5 9.5A8 8 0 1 1 4.5 15',
  previous: 'M6.5 6.5v11M17.5 7l-7 5 7 5z',
  next: 'M17.5 6.5v11M6.5 7l7 5-7 5z',
};

interface TransportButtonProps {
  action: keyof typeof ICON_PATHS;
  onPress: () => void;
  isMain?: boolean;
  isDisabled?: boolean;
}

export function TransportButton({
  action,
  onPress,
  isMain = false,
  isDisabled,
}: TransportButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const iconColor = isMain ? colors.onAccent : colors.text;
  return (
    <ScalePressable
      aria-label={t(`playback.transport.${action}`)}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, isMain && [styles.mainButton, { backgroundColor: colors.accent }]]}
    >
      <Svg width={ICON_SIZE} height={ICON_SIZE}>
        <RoundPath
          d={ICON_PATHS[action]}
          fill={action === 'replay' ? 'none' : iconColor}
          stroke={iconColor}
          strokeWidth={ICON_STROKE_WIDTH}
        />
      </Svg>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  mainButton: { width: MAIN_BUTTON_SIZE, borderRadius: radii.round },
});
