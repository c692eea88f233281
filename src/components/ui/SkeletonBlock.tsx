import type { ReactElement } from 'react';
import { View, type DimensionValue } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

interface SkeletonBlockProps {
  width: DimensionValue;
  height: number;
  borderRadius?: number;
}

/** A placeholder with the shape of the content that is loading. */
export function SkeletonBlock({
  width,
  height,
  borderRadius = radii.round,
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return <View style={{ width, height, borderRadius, backgroundColor: colors.tonalFill }} />;
}
