import type { PropsWithChildren, ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { useSetting } from '@/hooks/useSetting';
import { ThemeContext } from '@/theme/ThemeContext';
import { SCREEN_THEMES } from '@/theme/themes';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;
  return <ThemeContext value={SCREEN_THEMES[colorScheme]}>{children}</ThemeContext>;
}
