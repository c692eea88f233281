import { useMemo } from 'react';

import { findTrackedEvent } from '@/domain/alerts/alertLog';
import type { TrackedEvent } from '@/domain/alerts/trackedEvent';

import { useAppStore } from '../useAppContext';

/** The alert history's copy of the event, which outlives the cache. `eventId` is any report id. */
export function useAlertedEvent(eventId: string): TrackedEvent | undefined {
  const log = useAppStore('alerts', state => state.log);
  return useMemo(() => findTrackedEvent(log, eventId), [log, eventId]);
}
