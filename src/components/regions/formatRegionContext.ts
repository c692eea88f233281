import { findParentCountry } from '@/data/regions';
import type { RegionMatch } from '@/domain/search/regionIndex';
import type { Formatters } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';

/** The town for which a search found the region, or else a province's country. */
export function formatRegionContext(
  { region, townName }: RegionMatch,
  { formatRegionName }: Formatters,
): string | undefined {
  if (townName) {
    return i18n.t('search.includesTown', { townName });
  }
  const country = findParentCountry(region);
  return country && formatRegionName(country);
}
