import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { ARCHIVE_PARTS, getPartStartUtc } from '@/domain/archive/archiveParts';
import { combineEvents, type KnownEvents } from '@/domain/archive/combineEvents';
import { findMagnitudeLimit, type MagnitudeLimit } from '@/domain/archive/partCoverage';
import { getSingleSource } from '@/domain/filters/filter';
import { getEventForSource } from '@/domain/filters/filterEvents';
import { sliceEvents, SOURCES, type QuakeEvent } from '@/domain/quakeEvent';
import { findSequence, groupNearbySequences, type Sequence } from '@/domain/sequences/sequence';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useAppStore, useStores } from '@/hooks/useAppContext';
import { useArchiveLoad, useKnownEvents, type ArchiveLoad } from '@/hooks/useArchive';
import { useNowUtc } from '@/hooks/useNowUtc';
import { useProAccess } from '@/hooks/useProAccess';
import { useTimeSlicedResult } from '@/hooks/useTimeSlicedResult';
import { mapInSteps } from '@/scheduling/steps';
import { CACHE_DURATION_MS } from '@/services/catalog/cacheLimits';
import { getRangeResult } from '@/store/rangeQuery';

export interface SequenceView {
  sequence: Sequence;
  /** Set while an earlier mainshock could still be missing, which would change every role. */
  pendingLoad: ArchiveLoad | null;
  magnitudeLimit: MagnitudeLimit | null;
}

const ALL_EVENTS = { fromUtc: -Infinity, minMagnitude: -Infinity, sources: SOURCES };

/** The filter's custom range extends the catalog into the past. */
function useKnownEventsWithRange(): KnownEvents {
  const { queryClient } = useStores();
  const known = useKnownEvents();
  const rangeResult = useAppStore(
    'filteredEvents',
    ({ rangeRequest }) => rangeRequest && getRangeResult(queryClient, rangeRequest),
  );
  return useMemo(() => {
    if (!rangeResult) {
      return known;
    }
    const toUtc = (known.catalogEvents.at(-1)?.timeUtc ?? Infinity) - 1;
    const olderEvents = sliceEvents(rangeResult.events, { fromUtc: -Infinity, toUtc });
    return {
      archive: known.archive,
      catalogEvents: known.catalogEvents.concat(olderEvents),
      catalogRanges: known.catalogRanges.concat(rangeResult.loadedRanges),
    };
  }, [known, rangeResult]);
}

/**
 * The sequence of `event` among all known events, with the values of the agency that the filter
 * selects. Null when it has none, or until that is known.
 */
export function useSequence(
  event: QuakeEvent,
  { isPaused }: { isPaused: boolean },
): SequenceView | null {
  const { archive } = useStores();
  const { isPro } = useProAccess();
  const nowUtc = useNowUtc();
  const known = useKnownEventsWithRange();
  const source = getSingleSource(useActiveFilter());
  const catalogStartUtc = nowUtc - CACHE_DURATION_MS;
  const load = useArchiveLoad(isPro && event.timeUtc < catalogStartUtc ? 'century' : 'mainshocks');
  const { isSuccess: isArchiveRead } = useQuery({
    queryKey: ['storedArchive'],
    queryFn: () =>
      archive
        .getState()
        .readArchive()
        .then(() => null),
  });

  const earliestMainshockUtc = event.timeUtc - ARCHIVE_PARTS.mainshocks.durationMs;
  const hasMainshocks =
    load.status === 'complete' ||
    (known.archive.m6?.loadedRange.fromUtc ?? Infinity) <= earliestMainshockUtc;
  const result = useTimeSlicedResult(
    useCallback(
      function* () {
        let events = yield* combineEvents(known, ALL_EVENTS);
        if (source) {
          events = yield* mapInSteps(events, other => getEventForSource(other, source) ?? other);
        }
        return { sequences: yield* groupNearbySequences(events, event), known, hasMainshocks };
      },
      [known, event, source, hasMainshocks],
    ),
    { isPaused: isPaused || !isArchiveRead },
  );
  const sequence = useMemo(() => result && findSequence(result.sequences, event), [result, event]);

  // The M4s of the past year fill in a sequence that began before the catalog.
  const startUtc = sequence?.mainshock.timeUtc ?? nowUtc;
  const needsYear = startUtc < catalogStartUtc && startUtc >= getPartStartUtc('year', nowUtc);
  useArchiveLoad(isPro && needsYear ? 'year' : null);

  if (!result || !sequence) {
    return null;
  }
  return {
    sequence,
    pendingLoad: result.hasMainshocks ? null : load,
    magnitudeLimit: findMagnitudeLimit(result.known, { fromUtc: startUtc, toUtc: nowUtc }),
  };
}
