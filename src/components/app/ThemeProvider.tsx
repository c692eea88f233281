import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { Appearance, useColorScheme } from 'react-native';

import { useSetting } from '@/hooks/useSetting';
import { ThemeContext } from '@/theme/ThemeContext';
import { SCREEN_THEMES } from '@/theme/themes';

export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const preference = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const colorScheme = preference === 'system' ? systemScheme : preference;

  // Native views follow this: scroll indicators, the refresh spinner, menus and the share sheet.
  useEffect(() => {
    Appearance.setColorScheme(preference === 'system' ? 'auto' : preference);
  }, [preference]);

  return <ThemeContext value={SCREEN_THEMES[colorScheme]}>{children}</ThemeContext>;
}
