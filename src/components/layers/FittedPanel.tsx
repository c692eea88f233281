import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { GlobePanel } from '@/components/globe/GlobePanel';
import { spacing } from '@/theme/tokens';

/** At the default text size. In a shorter window, the whole panel would hide the globe. */
const MIN_WINDOW_HEIGHT = 740;

/** A panel that opens whole where the globe stays visible above it, and otherwise at half height. */
export function FittedPanel({
  children,
  ...panelProps
}: Omit<ComponentProps<typeof GlobePanel>, 'size'>): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  return (
    <GlobePanel size={height >= MIN_WINDOW_HEIGHT * fontScale ? 'content' : 'half'} {...panelProps}>
      <View style={styles.body}>{children}</View>
    </GlobePanel>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.sm, marginTop: -spacing.sm },
});
