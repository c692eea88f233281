import { useEffect, useMemo, useState } from 'react';

import { findTrackedEvent } from '@/domain/alerts/alertLog';
import { isInLoadedRanges } from '@/domain/archive/combineEvents';
import { isCatalogLoading } from '@/domain/catalog/catalogStatus';
import { findEventInLists, type EventMatch } from '@/domain/event/eventLookup';
import { getEventReports, SOURCES, type QuakeEvent } from '@/domain/quakeEvent';
import { useAppStore, useStores } from '@/hooks/useAppContext';
import { useKnownEvents } from '@/hooks/useArchive';

export type MissingReason = 'withdrawn' | 'notFound' | 'unreachable';

interface EventLookup {
  match: EventMatch | null;
  /** Why there is no `match`; null while the event may still load. */
  missingReason: MissingReason | null;
  retryLookup: () => void;
}

/** Finds the event by any report id, and follows it when its reports change. */
export function useEventLookup(eventId: string, sceneEvents?: readonly QuakeEvent[]): EventLookup {
  const { catalog } = useStores();
  const { archive, catalogEvents, catalogRanges } = useKnownEvents();
  const rangeEvents = useAppStore('filteredEvents', state => state.inputs.loadedEvents);
  const isBackfilling = useAppStore('catalog', isCatalogLoading);
  const hasFailedSource = useAppStore('catalog', state =>
    SOURCES.some(source => state.fetchStates[source].lastError !== null),
  );
  const [lastFound, setLastFound] = useState<{ eventId: string; event: QuakeEvent } | null>(null);
  const [refreshedEventId, setRefreshedEventId] = useState<string | null>(null);
  const alertLog = useAppStore('alerts', state => state.log);
  // The alert history's copy of the event outlives the cache.
  const alerted = useMemo(() => findTrackedEvent(alertLog, eventId), [alertLog, eventId]);
  const lastEvent = lastFound?.eventId === eventId ? lastFound.event : (alerted?.event ?? null);

  const match = useMemo(() => {
    // The report that `eventId` names can be withdrawn while its partner remains.
    const knownIds = lastEvent ? getEventReports(lastEvent).map(report => report.id) : [];
    const alertedEvents = alerted && !alerted.isWithdrawn ? [alerted.event] : null;
    const reportIds = [eventId, ...knownIds];
    const currentMatch = findEventInLists(
      [catalogEvents, rangeEvents, sceneEvents, alertedEvents],
      reportIds,
    );
    if (currentMatch || alerted?.isWithdrawn) {
      return currentMatch;
    }
    // An event also leaves those lists with its mode or filter, as when Pro ends.
    const archivedLists = Object.values(archive).map(band => band?.events);
    const olderMatch = findEventInLists([lastEvent && [lastEvent], ...archivedLists], reportIds);
    return olderMatch && isInLoadedRanges(olderMatch.event, catalogRanges) ? null : olderMatch;
  }, [
    archive,
    catalogEvents,
    catalogRanges,
    rangeEvents,
    sceneEvents,
    alerted,
    eventId,
    lastEvent,
  ]);
  if (match && match.event !== lastEvent) {
    setLastFound({ eventId, event: match.event });
  }

  const needsRefresh = !match && !lastEvent && refreshedEventId !== eventId;
  useEffect(() => {
    if (needsRefresh) {
      const { loadCachedDays, refreshCatalog } = catalog.getState();
      Promise.all([loadCachedDays(), refreshCatalog()]).then(() => setRefreshedEventId(eventId));
    }
  }, [catalog, eventId, needsRefresh]);

  function getMissingReason(): MissingReason | null {
    if (match || needsRefresh) {
      return null;
    }
    if (lastEvent) {
      return 'withdrawn';
    }
    if (hasFailedSource) {
      return 'unreachable';
    }
    return isBackfilling ? null : 'notFound';
  }

  return { match, missingReason: getMissingReason(), retryLookup: () => setRefreshedEventId(null) };
}
