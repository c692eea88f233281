import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes } from '@/theme/tokens';

import { AdjustableView } from './AdjustableView';

export const THUMB_SIZE = 26;

interface SliderThumbProps extends ComponentProps<typeof AdjustableView> {
  /** From the start of the track to the center of the thumb. */
  offset: number;
}

export function SliderThumb({ offset, ...adjustableProps }: SliderThumbProps): ReactElement {
  const { colors } = useTheme();
  return (
    <AdjustableView
      style={[styles.target, { left: offset - sizes.touchTarget / 2 }]}
      {...adjustableProps}
    >
      <View
        style={[styles.thumb, { backgroundColor: colors.accent, borderColor: colors.onAccent }]}
      />
    </AdjustableView>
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
