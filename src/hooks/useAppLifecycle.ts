import { focusManager, useQuery } from '@tanstack/react-query';

import { getRangeQueryOptions, resumeRangeQueries } from '@/store/rangeQuery';

import { useAppStore, useStores } from './useAppContext';
import { useForegroundEffect } from './useForegroundEffect';

/** The work that runs only while the app is in the foreground. */
export function useAppLifecycle(): void {
  const { agencyClients, catalog, entitlement, location, queryClient, storage, time } = useStores();
  const rangeRequest = useAppStore('filteredEvents', state => state.rangeRequest);
  // Keeps the filter's custom range loaded, whichever screens are mounted.
  useQuery({ ...getRangeQueryOptions(agencyClients, rangeRequest), notifyOnChangeProps: [] });
  useForegroundEffect(() => catalog.getState().startPolling());
  useForegroundEffect(() =>
    catalog.subscribe((state, previousState) => {
      if (state.isRefreshing && !previousState.isRefreshing) {
        resumeRangeQueries(queryClient);
      }
    }),
  );
  useForegroundEffect(() => entitlement.getState().startVerifying());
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
