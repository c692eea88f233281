import { MAX_CURRENT_AGE_MS } from '@/domain/catalog/coverage';
import { formatFilterSummary } from '@/i18n/filterFormat';

import { useAppStore } from '../useAppContext';
import { useFormatters } from '../useFormatters';
import { useActiveFilter } from './useActiveFilter';

/** "Past 24 hours · M2.5+". The region is left to `RegionFilterChip`. */
export function useFilterSummary(): string {
  const referenceTimeUtc = useAppStore('filteredEvents', state => state.inputs.referenceTimeUtc);
  const isCurrent = useAppStore(
    'time',
    state => state.nowUtc - referenceTimeUtc <= MAX_CURRENT_AGE_MS,
  );
  return formatFilterSummary(
    useActiveFilter(),
    useFormatters(),
    isCurrent ? null : referenceTimeUtc,
  );
}
