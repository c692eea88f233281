import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeContext';
import { radii, springs } from '@/theme/tokens';

const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = 20;

/** The drawing of a switch. The enclosing pressable has the role and the state. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? THUMB_TRAVEL : 0, springs.press) }],
  }));
  const thumbColor = isOn ? colors.onAccent : colors.switchThumb;
  return (
    <View style={[styles.track, { backgroundColor: isOn ? colors.accent : colors.strongFill }]}>
      <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: radii.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.round },
});
