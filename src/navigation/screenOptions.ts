import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

import type { ColorScheme } from '@/theme/themes';
import { FADE_DURATION_MS } from '@/theme/tokens';

import { isSheetRoute, type RootStackParamList, type ScreenProps } from './routes';

/** Screens whose top is dark in both colour schemes. */
const DARK_ROUTE_NAMES: readonly (keyof RootStackParamList)[] = ['Globe', 'Paywall'];

const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'fade',
  animationDuration: FADE_DURATION_MS,
};

export function getScreenOptions(
  { navigation, route }: ScreenProps<keyof RootStackParamList>,
  colorScheme: ColorScheme,
): NativeStackNavigationOptions {
  const { routes } = navigation.getState();
  const routeIndex = routes.findIndex(({ key }) => key === route.key);
  const routesUpToIndex = routes.slice(0, routeIndex + 1);

  // A sheet starts below the status bar, so the screen beneath it determines the style.
  const [topScreen] = routesUpToIndex.filter(candidate => !isSheetRoute(candidate)).slice(-1);
  const isTopDark = colorScheme === 'dark' || DARK_ROUTE_NAMES.includes(topScreen.name);

  return {
    headerShown: false,
    // React Native's <StatusBar> has no effect in an app built with the iOS 27 SDK.
    statusBarStyle: isTopDark ? 'light' : 'dark',
    // iOS would push a card beneath an open sheet. The default there is a page sheet, whose frame
    // differs from the window's, so the safe area and the keyboard offset would be wrong.
    presentation: routesUpToIndex.some(isSheetRoute) ? 'fullScreenModal' : 'card',
    ...(isSheetRoute(route) && SHEET_OPTIONS),
  };
}
