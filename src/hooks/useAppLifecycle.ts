import { focusManager } from '@tanstack/react-query';

import { useStores } from './useAppContext';
import { useForegroundEffect } from './useForegroundEffect';

/** The work that runs only while the app is in the foreground. */
export function useAppLifecycle(): void {
  const { catalog, customRange, entitlement, location, storage, time } = useStores();
  useForegroundEffect(() => catalog.getState().startPolling());
  useForegroundEffect(() => customRange.getState().startLoading());
  useForegroundEffect(() => time.getState().startTicking());
  useForegroundEffect(() => {
    // Failed and stale queries load again on return to the app.
    focusManager.setFocused(true);
    return () => focusManager.setFocused(false);
  });
  useForegroundEffect(() => {
    entitlement.getState().verifyEntitlement();
    location.getState().refreshPosition();
    storage.getState().records.flushPendingWrites();
  });
}
