import type { ReactElement } from 'react';

import { CoverageNotice } from '@/components/events/CoverageNotice';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useFilterCoverage } from '@/hooks/filters/useFilterCoverage';
import { useCatalogStatus } from '@/hooks/useCatalogStatus';

/** What the active filter's period lacks, unless the status pill and the error state say it. */
export function FilterLoadStatus(): ReactElement | null {
  const { period } = useActiveFilter();
  const coverage = useFilterCoverage();
  const isErrorState = useCatalogStatus().kind === 'error' && coverage.status === 'incomplete';
  const isLoadingLastDay = coverage.status === 'loading' && (period === '1h' || period === '24h');
  return isErrorState || isLoadingLastDay ? null : <CoverageNotice coverage={coverage} />;
}
