import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { GLASS_EDGE_COLORS } from '@/theme/themes';
import { radii } from '@/theme/tokens';

import { SurfaceFill } from './SurfaceFill';

interface GlassPanelProps extends ViewProps {
  borderRadius?: number;
}

/** A surface over the globe. */
export function GlassPanel({
  borderRadius = radii.sheet,
  children,
  ...viewProps
}: GlassPanelProps): ReactElement {
  return (
    <View {...viewProps}>
      <SurfaceFill isGlass borderRadius={borderRadius} />
      <View style={[styles.edge, { borderRadius }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  edge: {
    ...StyleSheet.absoluteFill,
    boxShadow: `inset 0 0 0 0.75px ${GLASS_EDGE_COLORS.side}, inset 0 0.75px 0 ${GLASS_EDGE_COLORS.top}`,
  },
});
