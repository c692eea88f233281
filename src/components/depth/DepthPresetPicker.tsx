import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { GlassCapsule } from '@/components/ui/GlassCapsule';
import { DEPTH_PRESETS, type DepthPreset } from '@/domain/depth/depthPresets';
import { spacing } from '@/theme/tokens';

interface DepthPresetPickerProps {
  /** The label of the slice that the view opened with. */
  ownSliceName: string;
  /** Null stands for that slice. */
  selectedPreset: DepthPreset | null;
  onSelect: (preset: DepthPreset | null) => void;
}

export function DepthPresetPicker({
  ownSliceName,
  selectedPreset,
  onSelect,
}: DepthPresetPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <GlassCapsule style={styles.capsule}>
      <View style={styles.ownSlice}>
        <Chip
          label={ownSliceName}
          isSelected={selectedPreset === null}
          onPress={() => onSelect(null)}
        />
      </View>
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
    maxWidth: '100%',
    gap: spacing.xs,
    alignSelf: 'center',
    paddingHorizontal: spacing.xs + spacing.xxs,
  },
  ownSlice: { flexShrink: 1 },
});
