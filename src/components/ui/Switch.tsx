import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes, springs } from '@/theme/tokens';

import { Row, type RowProps } from './Row';
import { ScalePressable } from './ScalePressable';

const THUMB_SIZE = 24;
const THUMB_INSET = 3;
const THUMB_TRAVEL = 20;

/** The drawing of a switch. The enclosing pressable has the role and the state. */
function SwitchIndicator({ isOn }: { isOn: boolean }): ReactElement {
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

interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch beside another control. When the whole row toggles, use `SwitchRow`. */
export function Switch({ label, isOn, onChange }: SwitchProps): ReactElement {
  return (
    <ScalePressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchIndicator isOn={isOn} />
    </ScalePressable>
  );
}

interface SwitchRowProps extends Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'aria-label'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * THUMB_INSET,
    padding: THUMB_INSET,
    borderRadius: radii.round,
  },
  thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.round },
});
