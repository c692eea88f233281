import { type ReactElement, useId } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

interface GradientScrimProps {
  color: string;
  style: Pick<ViewStyle, 'top' | 'height'>;
}

/** Fades from transparent to `color` at the bottom edge of its parent. */
export function GradientScrim({ color, style }: GradientScrimProps): ReactElement {
  const gradientId = useId();

  return (
    <View style={[styles.scrim, style]}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={color} stopOpacity="0" />
            <Stop offset="0.45" stopColor={color} stopOpacity="0.72" />
            <Stop offset="1" stopColor={color} />
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
