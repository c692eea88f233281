import { NavigationProvider } from '@react-navigation/native';
import {
  memo,
  type ComponentProps,
  type ComponentType,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from '@/components/app/ToastHost';
import { PanelsContext } from '@/components/globe/globeContexts';
import { useDelayedValue } from '@/hooks/useDelayedValue';
import { BoundaryScreen } from '@/screens/BoundaryScreen';
import { EventScreen } from '@/screens/EventScreen';
import { GlobeScreen } from '@/screens/GlobeScreen';
import { LayersScreen } from '@/screens/LayersScreen';
import { PlaceScreen } from '@/screens/PlaceScreen';
import { ThemeContext, useTheme } from '@/theme/ThemeContext';
import { TRANSITION_DURATION_MS } from '@/theme/tokens';

import { isGlobeRoute, isPanelRoute, type PanelName } from './routes';

/** With Metro's inline requires, a panel's module loads when the panel first opens. */
const PANELS: Record<PanelName, () => ComponentType> = {
  Event: () => EventScreen,
  Layers: () => LayersScreen,
  Boundary: () => BoundaryScreen,
  Place: () => PlaceScreen,
};

type StackEntry = Omit<ComponentProps<typeof NavigationProvider>, 'children'>;

const Panel = memo(({ name }: { name: PanelName }): ReactElement => {
  const Screen = PANELS[name]();
  return <Screen />;
});

function PanelStack({ entries }: { entries: StackEntry[] }): ReactElement[] {
  // A closed panel stays mounted while it slides out.
  const previousEntry = useDelayedValue(entries.at(-1), TRANSITION_DURATION_MS);
  const isClosing =
    previousEntry && entries.every(({ route }) => route.key !== previousEntry.route.key);

  return (isClosing ? [...entries, previousEntry] : entries).map(({ route, navigation }) => (
    <NavigationProvider key={route.key} route={route} navigation={navigation}>
      <Panel name={route.name as PanelName} />
    </NavigationProvider>
  ));
}

function Layer({ isActive, children }: PropsWithChildren<{ isActive: boolean }>): ReactElement {
  return (
    <View
      // Flattening would move the children to another native parent whenever `isActive` changes.
      collapsable={false}
      aria-hidden={!isActive}
      style={[StyleSheet.absoluteFill, !isActive && styles.inert]}
    >
      {children}
    </View>
  );
}

/**
 * Renders the Globe screen and its panels beneath the native stack (`children`), in which their
 * routes are empty and transparent. A native screen takes every touch, and one that leaves the stack
 * cannot be inserted again. This way a panel opens over the one live globe from any screen, and
 * that screen keeps its place in the stack.
 */
export function StackLayout({
  entries,
  children,
}: PropsWithChildren<{ entries: StackEntry[] }>): ReactElement {
  const theme = useTheme();
  const [globeEntry] = entries;
  const isGlobeActive = isGlobeRoute(entries[entries.length - 1].route);
  const panels = (
    <ThemeContext value={theme}>
      <PanelStack entries={entries.filter(({ route }) => isPanelRoute(route))} />
    </ThemeContext>
  );

  return (
    <>
      <Layer isActive={isGlobeActive}>
        <NavigationProvider route={globeEntry.route} navigation={globeEntry.navigation}>
          <PanelsContext value={panels}>
            <GlobeScreen />
          </PanelsContext>
          {isGlobeActive && <ToastHost />}
        </NavigationProvider>
      </Layer>
      <Layer isActive={!isGlobeActive}>{children}</Layer>
    </>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
