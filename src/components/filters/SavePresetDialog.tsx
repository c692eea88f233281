import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveRegion } from '@/hooks/filters/useActiveFilter';
import { useFilterSummary } from '@/hooks/filters/useFilterSummary';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/textFormat';

import { NameDialog } from '../ui/NameDialog';

export function SavePresetDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatRegionName } = useFormatters();
  const savePreset = useAppStore('filter', state => state.savePreset);
  const summary = useFilterSummary();
  const region = useActiveRegion();

  function saveName(name: string): string | null {
    const error = savePreset(name);
    return error && t(`filters.errors.${error}`);
  }

  return (
    <NameDialog
      title={t('filters.presets.save')}
      message={joinDetails(region && formatRegionName(region), summary)}
      label={t('filters.presets.name')}
      placeholder={t('filters.presets.namePlaceholder')}
      onSave={saveName}
      onClose={onClose}
    />
  );
}
