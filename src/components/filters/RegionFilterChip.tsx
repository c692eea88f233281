import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveRegion } from '@/hooks/filters/useActiveFilter';
import { useFilterChange, useShowOnGlobe } from '@/hooks/filters/useFilterChange';
import { useFormatters } from '@/hooks/useFormatters';

import { RemovableChip } from './RemovableChip';

/** The filter's region, if it has one. Pressing it shows the whole region on the globe. */
export function RegionFilterChip({
  isOverGlobe = false,
}: {
  isOverGlobe?: boolean;
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatRegionName } = useFormatters();
  const region = useActiveRegion();
  const changeFilter = useFilterChange();
  const showOnGlobe = useShowOnGlobe();
  if (!region) {
    return null;
  }
  return (
    <RemovableChip
      icon="map"
      label={formatRegionName(region)}
      removeLabel={t('filters.region.remove', { name: formatRegionName(region) })}
      isGlass={isOverGlobe}
      onPress={() => showOnGlobe({ regionId: region.id })}
      onRemove={() => changeFilter({ regionId: null })}
    />
  );
}
