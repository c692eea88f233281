import { focusManager, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getRangeQueryOptions, resumeRangeQueries } from '@/store/rangeQuery';

import { useAppStore, useStores } from './useAppContext';
import { useForegroundEffect } from './useForegroundEffect';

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
