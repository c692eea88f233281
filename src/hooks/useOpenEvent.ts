import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import {
  isSheetRoute,
  isTransientPanel,
  type PanelName,
  type RootStackParamList,
} from '@/navigation/routes';

type OpenPanel = <Name extends PanelName>(name: Name, params: RootStackParamList[Name]) => void;

/**
 * Returns a function that opens a panel over the globe. Closing the panel returns to the caller's
 * screen or panel. A panel of the same kind that is in front takes the new `params` instead.
 */
export function useOpenPanel(): OpenPanel {
  const navigation = useNavigation();
  return useCallback(
    (name, params) => {
      // iOS presents modal routes above the whole stack, where they would cover the panel.
      const routes = navigation.getState()?.routes ?? [];
      const sheetIndex = routes.findIndex(isSheetRoute);
      if (sheetIndex >= 0) {
        navigation.dispatch(StackActions.pop(routes.length - sheetIndex));
      }
      navigation.dispatch(state => {
        const topRoute = state.routes[state.index];
        // The caller is not focused when it is the globe beneath a panel.
        return !navigation.isFocused() && topRoute.name !== name && isTransientPanel(topRoute)
          ? { ...StackActions.replace(name, params), source: topRoute.key }
          : CommonActions.navigate(name, params);
      });
    },
    [navigation],
  );
}

/** Returns a function that opens the Event sheet, with the parameters of the Event route. */
export function useOpenEvent(): (eventId: string, nearbyEventIds?: string[]) => void {
  const openPanel = useOpenPanel();
  return useCallback(
    (eventId, nearbyEventIds) => openPanel('Event', { eventId, nearbyEventIds }),
    [openPanel],
  );
}
