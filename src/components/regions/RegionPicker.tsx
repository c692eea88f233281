import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/ui/ModalSheet';
import type { Region } from '@/domain/geography/region';

import { RegionList, type RegionListProps } from './RegionList';

interface RegionPickerProps extends RegionListProps {
  isVisible: boolean;
  /** Also called after `onSelect` and `onClear`. */
  onClose: () => void;
}

/** A modal sheet with every bundled region and a search field. */
export function RegionPicker({
  isVisible,
  selectedRegionId,
  onSelect,
  onClear,
  onClose,
}: RegionPickerProps): ReactElement {
  const { t } = useTranslation();

  function handleSelect(region: Region): void {
    onSelect(region);
    onClose();
  }

  function handleClear(): void {
    onClear?.();
    onClose();
  }

  return (
    <ModalSheet
      title={t('search.regionPicker.title')}
      isVisible={isVisible}
      isFullHeight
      onClose={onClose}
    >
      <RegionList
        selectedRegionId={selectedRegionId}
        onSelect={handleSelect}
        onClear={onClear && handleClear}
      />
    </ModalSheet>
  );
}
