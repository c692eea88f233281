import type { ComponentRef, ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { opacities, PRESSED_SCALE, springs } from '@/theme/tokens';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<PressableProps, 'onPressIn' | 'onPressOut'> {
  ref?: Ref<ComponentRef<typeof View>>;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The pressable under every control. */
export function ScalePressable({
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const restOpacity = disabled ? opacities.disabled : 1;
  const pressStyle = useAnimatedStyle(() => ({
    opacity: interpolate(pressProgress.get(), [0, 1], [restOpacity, opacities.pressed]),
    transform: [{ scale: interpolate(pressProgress.get(), [0, 1], [1, PRESSED_SCALE]) }],
  }));

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => pressProgress.set(withSpring(1, springs.press))}
      onPressOut={() => pressProgress.set(withSpring(0, springs.press))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
