import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '@/components/ui/Dialog';
import { TextField } from '@/components/ui/TextField';
import type { PresetNameError } from '@/domain/filters/filterValidation';
import { useActiveRegion } from '@/hooks/filters/useActiveFilter';
import { useFilterSummary } from '@/hooks/filters/useFilterSummary';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { joinDetails } from '@/i18n/textFormat';

export function SavePresetDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatRegionName } = useFormatters();
  const savePreset = useAppStore('filter', state => state.savePreset);
  const summary = useFilterSummary();
  const region = useActiveRegion();
  const [name, setName] = useState('');
  const [error, setError] = useState<PresetNameError | null>(null);

  function handleNameChange(text: string): void {
    setName(text);
    setError(null);
  }

  function handleConfirm(): void {
    const nameError = savePreset(name);
    if (nameError) {
      setError(nameError);
    } else {
      onClose();
    }
  }

  return (
    <Dialog
      title={t('filters.presets.save')}
      message={joinDetails(region && formatRegionName(region), summary)}
      confirmLabel={t('common.save')}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <TextField
        label={t('filters.presets.name')}
        placeholder={t('filters.presets.namePlaceholder')}
        value={name}
        errorMessage={error && t(`filters.errors.${error}`)}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onChangeText={handleNameChange}
        onSubmitEditing={handleConfirm}
      />
    </Dialog>
  );
}
