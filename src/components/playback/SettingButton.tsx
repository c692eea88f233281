import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes, spacing } from '@/theme/tokens';

const MAX_WIDTH = 84;
const NARROW_SCREEN_WIDTH = 340;

interface SettingButtonProps {
  /** The current value. */
  text: string;
  /** The accessible name. */
  label: string;
  onPress: () => void;
}

/** Unlike a `Chip`, its width does not depend on its text, so the play button stays centred. */
export function SettingButton({ text, label, onPress }: SettingButtonProps): ReactElement {
  const { colors } = useTheme();
  const isNarrow = useSafeAreaFrame().width <= NARROW_SCREEN_WIDTH;
  return (
    <ScalePressable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors.tonalFill }]}>
        <AppText
          variant={isNarrow ? 'caption' : 'label'}
          align="center"
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {text}
        </AppText>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, maxWidth: MAX_WIDTH, height: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm + 1,
    borderRadius: radii.round,
  },
});
