import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useAppContext';
import { useReducedTransparency } from '@/hooks/useReducedTransparency';
import { useTheme } from '@/theme/ThemeContext';

interface SurfaceFillProps {
  isGlass: boolean;
  borderRadius: number;
}

/** The background of a panel or sheet: a tinted blur, or opaque under Reduce Transparency. */
export function SurfaceFill({ isGlass, borderRadius }: SurfaceFillProps): ReactElement {
  const { GlassBackdrop } = useServices();
  const { colors, colorScheme } = useTheme();
  const isTransparencyReduced = useReducedTransparency();
  const hasBlur = isGlass && !isTransparencyReduced;
  const backgroundColor = hasBlur ? colors.glassTint : colors.background;
  return (
    <>
      {hasBlur && <GlassBackdrop borderRadius={borderRadius} colorScheme={colorScheme} />}
      <View style={[StyleSheet.absoluteFill, { borderRadius, backgroundColor }]} />
    </>
  );
}
