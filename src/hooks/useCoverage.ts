import { useQuery } from '@tanstack/react-query';

import { isCatalogLoading } from '@/domain/catalog/catalogStatus';
import { getCoverage, type Coverage, type ReportScope } from '@/domain/catalog/coverage';
import type { RangeResult } from '@/services/catalog/loadRange';
import { getRangeQueryOptions } from '@/store/rangeQuery';

import { useAppStore, useStores } from './useAppContext';

export interface CoverageState extends Coverage {
  /** A view may say that it has no earthquakes only when this is `complete`. */
  status: 'complete' | 'loading' | 'incomplete';
  retryLoad: () => void;
}

interface RangeQueryState {
  /** What has arrived so far. */
  events: RangeResult['events'];
  coverage: CoverageState;
}

const EMPTY_RESULT: RangeResult = { events: [], loadedRanges: [] };

function createCoverageState(
  coverage: Coverage,
  isLoading: boolean,
  retryLoad: () => void,
): CoverageState {
  const missingStatus = isLoading ? 'loading' : 'incomplete';
  const status = coverage.missingSources.length === 0 ? 'complete' : missingStatus;
  return { ...coverage, status, retryLoad };
}

/** How much of `scope` the 30-day catalog holds. The future part of `scope` does not count. */
export function useCoverage(scope: ReportScope): CoverageState {
  const toUtc = useAppStore('time', state => Math.min(scope.toUtc, state.nowMs));
  const loadedRanges = useAppStore('catalog', state => state.getLoadedRanges());
  const refreshCatalog = useAppStore('catalog', state => state.refreshCatalog);
  const coverage = getCoverage(loadedRanges, { ...scope, toUtc });
  const isLoading = useAppStore('catalog', state =>
    isCatalogLoading(state, coverage.missingSources),
  );
  return createCoverageState(coverage, isLoading, refreshCatalog);
}

/** Loads `request` on demand. The load stops when no mounted component asks for it. */
export function useRangeQuery(request: ReportScope | null): RangeQueryState | null {
  const { agencyClients } = useStores();
  const query = useQuery(getRangeQueryOptions(agencyClients, request));
  if (request === null) {
    return null;
  }
  const { events, loadedRanges } = query.data ?? EMPTY_RESULT;
  const isLoading = query.isFetching || !query.isError;
  const coverage = getCoverage(loadedRanges, request);
  return { events, coverage: createCoverageState(coverage, isLoading, () => query.refetch()) };
}
