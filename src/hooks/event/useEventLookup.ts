import { useEffect, useMemo, useState } from 'react';

import { findTrackedEvent } from '@/domain/alerts/alertLog';
import { isInLoadedRanges } from '@/domain/archive/combineEvents';
import { isCatalogLoading } from '@/domain/catalog/catalogStatus';
import { findEventInLists, type EventMatch } from '@/domain/event/eventLookup';
import { getEventReports, SOURCES, type QuakeEvent } from '@/domain/quakeEvent';
import { useAppStore, useStores } from '@/hooks/useAppContext';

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
  const catalogEvents = useAppStore('catalog', state => state.events);
  const catalogRanges = useAppStore('catalog', state => state.getLoadedRanges());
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

  // The report that `eventId` names can be withdrawn while its partner remains.
  const reportIds = useMemo(
    () => [eventId, ...(lastEvent ? getEventReports(lastEvent).map(report => report.id) : [])],
    [eventId, lastEvent],
  );
  const currentMatch = useMemo(() => {
    const alertedEvents = alerted && !alerted.isWithdrawn ? [alerted.event] : null;
    return findEventInLists([catalogEvents, rangeEvents, sceneEvents, alertedEvents], reportIds);
  }, [catalogEvents, rangeEvents, sceneEvents, alerted, reportIds]);

  // An event also leaves those lists with its mode or filter, as when Pro ends. The archive is
  // selected only then, because it changes with each downloaded page.
  const needsArchive = !currentMatch && !alerted?.isWithdrawn;
  const archive = useAppStore('archive', state => (needsArchive ? state.content : null));
  const olderMatch = useMemo(() => {
    if (!archive) {
      return null;
    }
    const archivedLists = Object.values(archive).map(band => band?.events);
    const candidate = findEventInLists([lastEvent && [lastEvent], ...archivedLists], reportIds);
    return candidate && isInLoadedRanges(candidate.event, catalogRanges) ? null : candidate;
  }, [archive, catalogRanges, lastEvent, reportIds]);

  const match = currentMatch ?? olderMatch;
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
