import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes, spacing } from '@/theme/tokens';

const MAX_WIDTH = 84;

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
  return (
    <ScalePressable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <View style={[styles.pill, { backgroundColor: colors.tonalFill }]}>
        <AppText variant="label" align="center" numberOfLines={1} adjustsFontSizeToFit>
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
