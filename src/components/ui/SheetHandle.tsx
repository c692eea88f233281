import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes, spacing } from '@/theme/tokens';

import type { ButtonAction } from './Button';

/** With `action`, a tap does what a drag does, for people who cannot drag. */
export function SheetHandle({ action }: { action?: ButtonAction }): ReactElement {
  const { colors } = useTheme();
  const bar = <View style={[styles.bar, { backgroundColor: colors.strongFill }]} />;
  if (!action) {
    return <View style={[styles.target, styles.inert]}>{bar}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={action.label}
      onPress={action.onPress}
      style={styles.target}
    >
      {bar}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    width: 2 * sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    paddingTop: spacing.sm,
  },
  inert: { pointerEvents: 'none' },
  bar: { width: 36, height: 5, borderRadius: radii.round },
});
