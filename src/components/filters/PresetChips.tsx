import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { hasSameCriteria, type FilterPreset } from '@/domain/filters/filter';
import { getLockedFilterFeature } from '@/domain/tiers';
import { useActiveRegion } from '@/hooks/filters/useActiveFilter';
import { useFilterChange } from '@/hooks/filters/useFilterChange';
import { useFilterSummary } from '@/hooks/filters/useFilterSummary';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useProAccess } from '@/hooks/useProAccess';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { NameDialog } from '../ui/NameDialog';
import { RemovableChip } from './RemovableChip';

function SavePresetDialog({ onClose }: { onClose: () => void }): ReactElement {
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

export function PresetChips(): ReactElement {
  const { t } = useTranslation();
  const { tier } = useProAccess();
  const { criteria, presets, deletePreset } = useAppStore('filter', state => state);
  const changeFilter = useFilterChange();
  const [isSaveDialogVisible, setIsSaveDialogVisible] = useState(false);
  const [presetToDelete, setPresetToDelete] = useState<FilterPreset | null>(null);

  function handleDeleteConfirm(preset: FilterPreset): void {
    deletePreset(preset.id);
    setPresetToDelete(null);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
      >
        <Chip
          icon="plus"
          label={t('filters.presets.save')}
          isOutlined
          onPress={() => setIsSaveDialogVisible(true)}
        />
        {presets.map(preset => (
          <RemovableChip
            key={preset.id}
            label={preset.name}
            removeLabel={t('filters.presets.delete', { name: preset.name })}
            isSelected={hasSameCriteria(preset, criteria)}
            isLocked={getLockedFilterFeature(tier, preset) !== null}
            onPress={() => changeFilter(preset)}
            onRemove={() => setPresetToDelete(preset)}
          />
        ))}
      </ScrollView>
      {isSaveDialogVisible && <SavePresetDialog onClose={() => setIsSaveDialogVisible(false)} />}
      {presetToDelete && (
        <Dialog
          title={t('filters.presets.deleteTitle', { name: presetToDelete.name })}
          message={t('filters.presets.deleteMessage')}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={() => handleDeleteConfirm(presetToDelete)}
          onCancel={() => setPresetToDelete(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginTop: -spacing.sm },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
