import { skipToken, useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { ARCHIVE_PARTS, TOP_UP_INTERVAL_MS, type ArchivePart } from '@/domain/archive/archiveParts';
import { combineEvents, type KnownEvents } from '@/domain/archive/combineEvents';
import { getPartCoverage, type PartCoverage } from '@/domain/archive/partCoverage';
import { SOURCES, type QuakeEvent, type Source } from '@/domain/quakeEvent';
import type { TimeRange } from '@/domain/time';
import type { Steps } from '@/scheduling/steps';
import { ARCHIVE_QUERY_NAME } from '@/store/archiveStore';

import { useAppStore, useStores } from './useAppContext';
import { useNowUtc } from './useNowUtc';
import { useTimeSlicedResult } from './useTimeSlicedResult';

export interface ArchiveLoad extends Pick<PartCoverage, 'range' | 'progress'> {
  /** `complete` also holds offline, once the part has been downloaded. `paused` follows a cancel. */
  status: 'loading' | 'paused' | 'failed' | 'complete';
  resumeLoad: () => void;
  cancelLoad: () => void;
}

export interface ArchiveResult<Result> extends ArchiveLoad {
  /** From the events that have arrived so far. */
  result: Result | undefined;
}

interface ArchiveOptions {
  /** Adds the events of the last 30 days that only EMSC reported. */
  includesEmsc?: boolean;
  /** After `selectResult` changes, returns the former result until the new one is ready. */
  keepsPreviousResult?: boolean;
}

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
  const nowUtc = useNowUtc();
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

/** Loads `part`, and runs the memoized `selectResult` in time slices whenever its events change. */
export function useArchiveResult<Result>(
  part: ArchivePart | null,
  selectResult: (events: readonly QuakeEvent[], range: TimeRange) => Steps<Result>,
  { includesEmsc = false, keepsPreviousResult = false }: ArchiveOptions = {},
): ArchiveResult<Result> {
  const load = useArchiveLoad(part);
  const known = useKnownEvents();
  const { fromUtc, toUtc } = load.range;
  const isComplete = load.status === 'complete';
  const lastRun = useTimeSlicedResult(
    useCallback(
      function* () {
        const minMagnitude = part ? ARCHIVE_PARTS[part].minMagnitude : Infinity;
        const sources = includesEmsc ? SOURCES : USGS_ONLY;
        const events = yield* combineEvents(known, { fromUtc, minMagnitude, sources });
        const result = yield* selectResult(events, { fromUtc, toUtc });
        return { part, selectResult, isComplete, result };
      },
      [part, selectResult, known, fromUtc, toUtc, includesEmsc, isComplete],
    ),
    { isPaused: part === null },
  );
  const isUsable =
    lastRun?.part === part && (keepsPreviousResult || lastRun.selectResult === selectResult);
  const run = isUsable ? lastRun : null;
  return {
    ...load,
    status: isComplete && !run?.isComplete ? 'loading' : load.status,
    result: run?.result,
  };
}
