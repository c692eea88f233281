import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { GlassCapsule } from '@/components/ui/GlassCapsule';
import { DEPTH_PRESETS, type DepthPreset } from '@/domain/depth/depthPresets';
import { spacing } from '@/theme/tokens';

interface DepthPresetPickerProps {
  selectedPreset: DepthPreset | null;
  onSelect: (preset: DepthPreset) => void;
}

export function DepthPresetPicker({
  selectedPreset,
  onSelect,
}: DepthPresetPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GlassCapsule style={styles.capsule}>
      {DEPTH_PRESETS.map(preset => (
        <Chip
          key={preset}
          label={t(`depth.presets.${preset}`)}
          isSelected={preset === selectedPreset}
          onPress={() => onSelect(preset)}
        />
      ))}
    </GlassCapsule>
  );
}

const styles = StyleSheet.create({
  capsule: {
    gap: spacing.xs,
    alignSelf: 'center',
    paddingHorizontal: spacing.xs + spacing.xxs,
  },
});
