import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes } from '@/theme/tokens';

export const THUMB_SIZE = 26;

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderThumbProps {
  label: string;
  valueText: string;
  /** From the start of the track to the centre of the thumb. */
  offset: number;
  onAdjust: (stepCount: 1 | -1) => void;
}

export function SliderThumb({
  label,
  valueText,
  offset,
  onAdjust,
}: SliderThumbProps): ReactElement {
  const { colors } = useTheme();
  return (
    // iOS derives its adjustable trait from "adjustable" only, not from role="slider".
    // No numeric range: with one, screen readers announce a percentage in place of valueText.
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={event =>
        onAdjust(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={[styles.target, { left: offset - sizes.touchTarget / 2 }]}
    >
      <View
        style={[styles.thumb, { backgroundColor: colors.accent, borderColor: colors.onAccent }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.round, borderWidth: 1 },
});
