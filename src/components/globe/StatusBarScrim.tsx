import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { STATUS_BAR_GRADIENT } from '@/theme/themes';

/** Keeps the white status bar legible over ice and desert. Its lower half fades out. */
export function StatusBarScrim(): ReactElement {
  const height = 2 * useSafeAreaInsets().top;
  return <View style={[styles.scrim, { height }]} />;
}

const styles = StyleSheet.create({
  scrim: { backgroundImage: STATUS_BAR_GRADIENT, pointerEvents: 'none' },
});
