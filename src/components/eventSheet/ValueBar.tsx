import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INTENSITY_EDGE_COLOR } from '@/theme/impactColors';
import { useTheme } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

const BAR_HEIGHT = 6;

interface ValueBarProps {
  /** From 0 to 1. The smallest value still shows as a dot. */
  fraction: number;
  color: string;
  trackColor?: string;
}

export function ValueBar({ fraction, color, trackColor }: ValueBarProps): ReactElement {
  const isLight = useTheme().colorScheme === 'light';
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <View
        style={[
          styles.bar,
          isLight && styles.edge,
          { width: `${fraction * 100}%`, backgroundColor: color },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexGrow: 1, borderRadius: radii.round },
  bar: {
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: radii.round,
  },
  edge: { borderWidth: StyleSheet.hairlineWidth, borderColor: INTENSITY_EDGE_COLOR },
});
