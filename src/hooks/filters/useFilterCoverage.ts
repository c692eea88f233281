import { getCustomRange, getFilterTimeRange } from '@/domain/filters/filter';

import { useAppStore } from '../useAppContext';
import { useCoverage, useRangeCoverage, type CoverageState } from '../useCoverage';

/** How much of the active filter's period, sources and magnitudes is loaded. */
export function useFilterCoverage(): CoverageState {
  const criteria = useAppStore('filteredEvents', state => state.inputs.criteria);
  const referenceTimeUtc = useAppStore('filteredEvents', state => state.inputs.referenceTimeUtc);
  const rangeCoverage = useRangeCoverage(
    useAppStore('filteredEvents', state => state.rangeRequest),
  );
  const catalogCoverage = useCoverage({
    fromUtc: getFilterTimeRange(criteria, referenceTimeUtc).fromUtc,
    toUtc: getCustomRange(criteria)?.toUtc ?? referenceTimeUtc,
    sources: criteria.sources,
    minMagnitude: criteria.magMin,
  });
  return rangeCoverage ?? catalogCoverage;
}
