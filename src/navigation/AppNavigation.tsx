import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { focusManager, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore, useStores } from '@/hooks/useAppContext';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { getRangeQueryOptions, resumeRangeQueries } from '@/store/rangeQuery';

import { RootStack } from './RootStack';

/** The globe is beneath the navigator, and each screen paints its own background. */
const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: 'transparent' },
};

/** Says why Playback or the depth view has closed and the filter has changed. */
function useProEndNotice(): void {
  const { t } = useTranslation();
  const { entitlement, toast } = useStores();
  useEffect(
    () =>
      entitlement.subscribe(({ status }, previousState) => {
        if (previousState.status === 'active' && status !== 'active') {
          const message = t(status === 'unverified' ? 'app.proPaused' : 'app.proEnded');
          toast.getState().showToast({ message });
        }
      }),
    [entitlement, t, toast],
  );
}

/** A launch reads only the last 24 hours from storage, unless the filter shows more. */
function useCachedDaysForFilter(): void {
  const loadCachedDays = useAppStore('catalog', state => state.loadCachedDays);
  const showsOlderDays = useAppStore(
    'filter',
    state => !['1h', '24h'].includes(state.criteria.period),
  );
  useEffect(() => {
    if (showsOlderDays) {
      loadCachedDays();
    }
  }, [loadCachedDays, showsOlderDays]);
}

/** The work that runs only while the app is in the foreground. */
function useAppLifecycle(): void {
  const { agencyClients, catalog, entitlement, location, queryClient, storage, time } = useStores();
  const rangeRequest = useAppStore('filteredEvents', state => state.rangeRequest);
  // Keeps the filter's custom range loaded, whichever screens are mounted.
  useQuery({ ...getRangeQueryOptions(agencyClients, rangeRequest), notifyOnChangeProps: [] });
  useCachedDaysForFilter();
  useForegroundEffect(() => catalog.getState().startPolling());
  useForegroundEffect(() =>
    catalog.subscribe((state, previousState) => {
      if (state.isRefreshing && !previousState.isRefreshing) {
        resumeRangeQueries(queryClient);
      }
    }),
  );
  useForegroundEffect(() => entitlement.getState().startVerifying());
  useProEndNotice();
  useForegroundEffect(() => time.getState().startTicking());
  useForegroundEffect(() => {
    // Failed and stale queries load again on return to the app.
    focusManager.setFocused(true);
    return () => focusManager.setFocused(false);
  });
  useForegroundEffect(() => {
    location.getState().refreshPosition();
    storage.getState().records.flushPendingWrites();
  });
}

export function AppNavigation(): ReactElement {
  useAppLifecycle();
  return (
    <NavigationContainer theme={NAVIGATION_THEME}>
      <RootStack />
    </NavigationContainer>
  );
}
