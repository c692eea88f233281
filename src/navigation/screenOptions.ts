import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { ColorScheme } from '@/theme/themes';

import {
  getVisibleScreen,
  isGlobeRoute,
  isPanelRoute,
  isSheetRoute,
  type RootStackParamList,
  type ScreenProps,
} from './routes';

export function getScreenOptions(
  { navigation, route }: ScreenProps<keyof RootStackParamList>,
  colorScheme: ColorScheme,
): NativeStackNavigationOptions {
  const { routes } = navigation.getState();
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  const routesUpToIndex = routes.slice(0, routeIndex + 1);

  // A sheet starts below the status bar, so the screen beneath it determines the style.
  const screen = getVisibleScreen(routesUpToIndex);
  const isTopDark = colorScheme === 'dark' || isGlobeRoute(screen) || screen.name === 'Paywall';

  return {
    headerShown: false,
    // React Native's <StatusBar> has no effect in an app built with the iOS 27 SDK.
    statusBarStyle: isTopDark ? 'light' : 'dark',
    // iOS would push a card beneath an open sheet. The default there is a page sheet, whose frame
    // differs from the window's, so the safe area and the keyboard offset would be wrong.
    presentation: routesUpToIndex.some(isSheetRoute) ? 'fullScreenModal' : 'card',
    // Sheets and panels animate their own entry.
    ...(isSheetRoute(route) && { presentation: 'transparentModal', animation: 'none' }),
    ...(isPanelRoute(route) && { animation: 'none' }),
  };
}
