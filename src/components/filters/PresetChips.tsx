import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { Dialog } from '@/components/ui/Dialog';
import { hasSameCriteria, type FilterPreset } from '@/domain/filters/filter';
import { getLockedFilterFeature } from '@/domain/tiers';
import { useFilterChange } from '@/hooks/filters/useFilterChange';
import { useAppStore } from '@/hooks/useAppContext';
import { useProAccess } from '@/hooks/useProAccess';
import { spacing } from '@/theme/tokens';

import { RemovableChip } from './RemovableChip';
import { SavePresetDialog } from './SavePresetDialog';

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
