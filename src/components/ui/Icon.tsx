import { Feather, type FeatherIconName } from '@react-native-vector-icons/feather/static';
import type { ReactElement } from 'react';

import { useTheme } from '@/theme/ThemeContext';
import type { ThemeColors } from '@/theme/themes';

export type IconName = FeatherIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: keyof ThemeColors;
}

/** Decorative: the enclosing control carries the accessible name. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
