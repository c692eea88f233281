import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useAppContext';
import { useTheme } from '@/theme/ThemeContext';

function useReducedTransparency(): boolean {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceTransparencyEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceTransparencyChanged',
      setIsReduced,
    );
    return () => subscription.remove();
  }, []);
  return isReduced;
}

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
