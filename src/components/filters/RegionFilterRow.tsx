import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RegionPicker } from '@/components/regions/RegionPicker';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { useActiveRegion } from '@/hooks/filters/useActiveFilter';
import { useFilterChange } from '@/hooks/filters/useFilterChange';
import { useFormatters } from '@/hooks/useFormatters';
import { useProAccess } from '@/hooks/useProAccess';

export function RegionFilterRow(): ReactElement {
  const { t } = useTranslation();
  const { formatRegionName } = useFormatters();
  const { isPro, runWithPro } = useProAccess();
  const activeRegion = useActiveRegion();
  const changeFilter = useFilterChange();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="globe"
          title={t('filters.region.title')}
          value={activeRegion ? formatRegionName(activeRegion) : t('search.regionPicker.worldwide')}
          isLocked={!isPro}
          onPress={() => runWithPro('regionFilter', () => setIsPickerVisible(true))}
        />
      </RowGroup>
      <RegionPicker
        isVisible={isPickerVisible}
        selectedRegionId={activeRegion?.id ?? null}
        onSelect={region => changeFilter({ regionId: region.id })}
        onClear={() => changeFilter({ regionId: null })}
        onClose={() => setIsPickerVisible(false)}
      />
    </>
  );
}
