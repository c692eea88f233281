import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAppLifecycle } from '@/hooks/useAppLifecycle';

import { RootStack } from './RootStack';

export function AppNavigation(): ReactElement {
  useAppLifecycle();
  // Each screen paints its own background. The navigator's shows only behind the globe's black.
  return (
    <NavigationContainer theme={DarkTheme}>
      <RootStack />
    </NavigationContainer>
  );
}
