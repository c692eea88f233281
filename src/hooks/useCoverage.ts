import { useQuery } from '@tanstack/react-query';

import { isCatalogLoading } from '@/domain/catalog/catalogStatus';
import { getCoverage, type Coverage, type ReportScope } from '@/domain/catalog/coverage';
import { getRangeQueryOptions } from '@/store/rangeQuery';

import { useAppStore, useStores } from './useAppContext';

export interface CoverageState extends Coverage {
  /** A view may say that it has no earthquakes only when this is `complete`. */
  status: 'complete' | 'loading' | 'incomplete';
  retryLoad: () => void;
}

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
  const toUtc = useAppStore('time', state => Math.min(scope.toUtc, state.nowUtc));
  const loadedRanges = useAppStore('catalog', state => state.getLoadedRanges());
  const refreshCatalog = useAppStore('catalog', state => state.refreshCatalog);
  const coverage = getCoverage(loadedRanges, { ...scope, toUtc });
  const isLoading = useAppStore('catalog', state =>
    isCatalogLoading(state, coverage.missingSources),
  );
  return createCoverageState(coverage, isLoading, refreshCatalog);
}

/** Loads `request` on demand. The load stops when no mounted component asks for it. */
export function useRangeCoverage(request: ReportScope | null): CoverageState | null {
  const { agencyClients } = useStores();
  const query = useQuery(getRangeQueryOptions(agencyClients, request));
  if (request === null) {
    return null;
  }
  const coverage = getCoverage(query.data?.loadedRanges ?? [], request);
  return createCoverageState(coverage, query.isFetching || !query.isError, () => query.refetch());
}
