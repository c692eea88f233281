import { useIsFocused, useRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentProps, ReactElement } from 'react';

import { ToastHost } from '@/components/app/ToastHost';
import { useAlertLifecycle } from '@/hooks/alerts/useAlertLifecycle';
import { AddLocationScreen } from '@/screens/AddLocationScreen';
import { AlertsHelpScreen } from '@/screens/AlertsHelpScreen';
import { AlertsScreen } from '@/screens/AlertsScreen';
import { CreditsScreen } from '@/screens/CreditsScreen';
import { DataStatusScreen } from '@/screens/DataStatusScreen';
import { FiltersScreen } from '@/screens/FiltersScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { LegendScreen } from '@/screens/LegendScreen';
import { LicensesScreen } from '@/screens/LicensesScreen';
import { ListScreen } from '@/screens/ListScreen';
import { PaywallScreen } from '@/screens/PaywallScreen';
import { PlaceEventsScreen } from '@/screens/PlaceEventsScreen';
import { PlacesScreen } from '@/screens/PlacesScreen';
import { PrivacyScreen } from '@/screens/PrivacyScreen';
import { RuleEditorScreen } from '@/screens/RuleEditorScreen';
import { SafetyScreen } from '@/screens/SafetyScreen';
import { SearchScreen } from '@/screens/SearchScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { TermsScreen } from '@/screens/TermsScreen';
import { TrendsScreen } from '@/screens/TrendsScreen';
import { useTheme } from '@/theme/ThemeContext';

import { GLOBE_ROUTE_NAMES, isGlobeRoute, type RootStackParamList } from './routes';
import { getScreenOptions } from './screenOptions';
import { StackLayout } from './StackLayout';

const Stack = createNativeStackNavigator<RootStackParamList>();

type NavigatorProps = Required<ComponentProps<typeof Stack.Navigator>>;

/** The focused route hosts the toast, because iOS presents modal routes above the root view. */
function RouteToastHost(): ReactElement | null {
  const route = useRoute();
  return useIsFocused() && !isGlobeRoute(route) ? <ToastHost /> : null;
}

const renderRouteLayout: NavigatorProps['screenLayout'] = ({ children }) => (
  <>
    {children}
    <RouteToastHost />
  </>
);

const renderStackLayout: NavigatorProps['layout'] = ({ state, descriptors, children }) => (
  <StackLayout entries={state.routes.map(({ key }) => descriptors[key])}>{children}</StackLayout>
);

export function RootStack(): ReactElement {
  const { colorScheme } = useTheme();
  useAlertLifecycle();
  // With Metro's inline requires, `getComponent` defers a screen's module until it first opens.
  return (
    <Stack.Navigator
      screenOptions={props => getScreenOptions(props, colorScheme)}
      layout={renderStackLayout}
      screenLayout={renderRouteLayout}
    >
      {GLOBE_ROUTE_NAMES.map(name => (
        <Stack.Screen key={name} name={name}>
          {() => null}
        </Stack.Screen>
      ))}

      <Stack.Screen name="List" getComponent={() => ListScreen} />
      <Stack.Screen name="Search" getComponent={() => SearchScreen} />
      <Stack.Screen name="Trends" getComponent={() => TrendsScreen} />
      <Stack.Screen name="History" getComponent={() => HistoryScreen} />
      <Stack.Screen name="Alerts" getComponent={() => AlertsScreen} />
      <Stack.Screen
        name="RuleEditor"
        getComponent={() => RuleEditorScreen}
        // From iOS 26 a rightward swipe anywhere goes back, which competes with the slider.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="AlertsHelp" getComponent={() => AlertsHelpScreen} />
      <Stack.Screen name="Places" getComponent={() => PlacesScreen} />
      <Stack.Screen name="PlaceEvents" getComponent={() => PlaceEventsScreen} />
      <Stack.Screen name="AddLocation" getComponent={() => AddLocationScreen} />
      <Stack.Screen name="Settings" getComponent={() => SettingsScreen} />
      <Stack.Screen name="Paywall" getComponent={() => PaywallScreen} />
      <Stack.Screen name="Privacy" getComponent={() => PrivacyScreen} />
      <Stack.Screen name="Terms" getComponent={() => TermsScreen} />
      <Stack.Screen name="Credits" getComponent={() => CreditsScreen} />
      <Stack.Screen name="Licenses" getComponent={() => LicensesScreen} />

      <Stack.Screen name="Filters" getComponent={() => FiltersScreen} />
      <Stack.Screen name="Legend" getComponent={() => LegendScreen} />
      <Stack.Screen name="DataStatus" getComponent={() => DataStatusScreen} />
      <Stack.Screen name="Safety" getComponent={() => SafetyScreen} />
    </Stack.Navigator>
  );
}
