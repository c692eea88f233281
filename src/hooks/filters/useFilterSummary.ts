import { formatFilterSummary } from '@/i18n/filterFormat';

import { useFormatters } from '../useFormatters';
import { useActiveFilter } from './useActiveFilter';

/** "Past 24 hours · M2.5+". The region is left to `RegionFilterChip`. */
export function useFilterSummary(): string {
  return formatFilterSummary(useActiveFilter(), useFormatters());
}
