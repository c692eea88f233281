import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { ARCHIVE_PARTS, TOP_UP_INTERVAL_MS, type ArchivePart } from '@/domain/archive/archiveParts';
import { combineEvents, type KnownEvents } from '@/domain/archive/combineEvents';
import { getPartCoverage, type PartCoverage } from '@/domain/archive/partCoverage';
import { SOURCES, type QuakeEvent, type Source } from '@/domain/quakeEvent';
import { ARCHIVE_QUERY_NAME } from '@/store/archiveStore';

import { useAppStore, useStores } from './useAppContext';
import { useNowMs } from './useNowMs';
import { useTimeSlicedResult } from './useTimeSlicedResult';

export interface ArchiveLoad extends Pick<PartCoverage, 'range' | 'progress'> {
  /** `complete` also holds offline, once the part has been downloaded. `paused` follows a cancel. */
  status: 'loading' | 'paused' | 'failed' | 'complete';
  resumeLoad: () => void;
  cancelLoad: () => void;
}

export interface ArchiveView extends ArchiveLoad {
  /** What has arrived so far, newest first, with the catalog's events for the last 30 days. */
  events: readonly QuakeEvent[];
}

const NO_EVENTS: readonly QuakeEvent[] = [];
const USGS_ONLY: readonly Source[] = ['US'];

export function useKnownEvents(): KnownEvents {
  const archive = useAppStore('archive', state => state.content);
  const catalogEvents = useAppStore('catalog', state => state.events);
  const catalogRanges = useAppStore('catalog', state => state.getLoadedRanges());
  return useMemo(
    () => ({ archive, catalogEvents, catalogRanges }),
    [archive, catalogEvents, catalogRanges],
  );
}

/** Loads `part` while a mounted component asks for it. With null, loads nothing and is `paused`. */
export function useArchiveLoad(part: ArchivePart | null): ArchiveLoad {
  const { archive, queryClient } = useStores();
  const known = useKnownEvents();
  const nowUtc = useNowMs();
  const queryKey = [ARCHIVE_QUERY_NAME, part];
  const { isFetching, isError, refetch } = useQuery({
    queryKey,
    queryFn: part
      ? async ({ signal }) => {
          await archive.getState().loadPart(part, signal);
          return null;
        }
      : skipToken,
    // `loadPart` sends no request while the part is current.
    staleTime: 0,
    // A load that the user cancelled is still `pending`.
    refetchOnWindowFocus: ({ state }) => state.status !== 'pending',
  });
  const { isDownloaded, range, progress } = part
    ? getPartCoverage(known, part, nowUtc)
    : { isDownloaded: false, range: { fromUtc: 0, toUtc: nowUtc }, progress: 0 };

  function getStatus(): ArchiveLoad['status'] {
    const isToppingUp = isFetching && nowUtc - range.toUtc > TOP_UP_INTERVAL_MS;
    if (isDownloaded && !isToppingUp) {
      return 'complete';
    }
    if (isFetching) {
      return 'loading';
    }
    return isError ? 'failed' : 'paused';
  }

  return {
    status: getStatus(),
    range,
    progress,
    resumeLoad: () => refetch({ cancelRefetch: false }),
    cancelLoad: () => queryClient.cancelQueries({ queryKey }),
  };
}

/** `useArchiveLoad` with the part's events. `includesEmsc` adds those that only EMSC reported. */
export function useArchive(part: ArchivePart | null, { includesEmsc = false } = {}): ArchiveView {
  const load = useArchiveLoad(part);
  const known = useKnownEvents();
  const { fromUtc } = load.range;
  const isComplete = load.status === 'complete';
  const lastResult = useTimeSlicedResult(
    useCallback(
      function* () {
        const minMagnitude = part ? ARCHIVE_PARTS[part].minMagnitude : Infinity;
        const sources = includesEmsc ? SOURCES : USGS_ONLY;
        const events = yield* combineEvents(known, { fromUtc, minMagnitude, sources });
        return { part, events, isComplete };
      },
      [part, known, fromUtc, includesEmsc, isComplete],
    ),
    { isPaused: part === null },
  );
  const result = lastResult?.part === part ? lastResult : null;
  return {
    ...load,
    status: isComplete && !result?.isComplete ? 'loading' : load.status,
    events: result?.events ?? NO_EVENTS,
  };
}
