import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppLifecycle } from '@/hooks/useAppLifecycle';

import { RootStack } from './RootStack';

/** The globe is beneath the navigator, and each screen paints its own background. */
const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: 'transparent' },
};

export function AppNavigation(): ReactElement {
  useAppLifecycle();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <RootStack />
    </NavigationContainer>
  );
}
