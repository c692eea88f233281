import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { createDepthScene } from '@/components/depth/createDepthScene';
import { DepthCaption } from '@/components/depth/DepthCaption';
import { DepthPresetPicker } from '@/components/depth/DepthPresetPicker';
import { DepthSummary } from '@/components/depth/DepthSummary';
import { useDepthCamera } from '@/components/depth/useDepthCamera';
import { GlobeOverlay } from '@/components/globe/GlobeOverlay';
import { ModeTopBar } from '@/components/globe/ModeTopBar';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { DEPTH_ANGLES, type DepthAngle } from '@/domain/depth/depthFraming';
import { getDepthPattern } from '@/domain/depth/depthPattern';
import { DEPTH_PRESET_TARGETS, type DepthPreset } from '@/domain/depth/depthPresets';
import { useDepthSection } from '@/hooks/depth/useDepthSection';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';
import { formatBoundaryName } from '@/i18n/tectonicFormat';
import { spacing } from '@/theme/tokens';

export function DepthScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const controller = useAppStore('globe', state => state.controller);
  const modeTarget = useAppStore('globe', state => state.mode.target);
  const [entryTarget] = useState(
    () => modeTarget ?? controller?.getCameraPose().target ?? DEPTH_PRESET_TARGETS.tonga,
  );
  const [preset, setPreset] = useState<DepthPreset | null>(null);
  const [angle, setAngle] = useState<DepthAngle>('tilted');
  const sectionState = useDepthSection(preset ? DEPTH_PRESET_TARGETS[preset] : entryTarget);
  const { section, status } = sectionState;
  const pattern = useMemo(() => getDepthPattern(section), [section]);
  const units = useSetting('units');
  const scene = useMemo(() => createDepthScene(section, pattern, units), [section, pattern, units]);
  const frameSlice = useDepthCamera(section.slice, angle);

  return (
    <GlobeOverlay
      scene={scene}
      topBar={
        <ModeTopBar
          title={
            preset
              ? t('depth.presetTitle', { name: t(`depth.presets.${preset}`) })
              : formatBoundaryName(section.crossing.boundaryId)
          }
          subtitle={t('depth.subtitle', { thickness: formatDistance(section.slice.thicknessKm) })}
          closeLabel={t('depth.close')}
        >
          <IconButton
            icon="crosshair"
            variant="plain"
            label={t('depth.resetView')}
            onPress={frameSlice}
          />
        </ModeTopBar>
      }
    >
      <DepthPresetPicker selectedPreset={preset} onSelect={setPreset} />
      <GlassPanel style={styles.panel}>
        <DepthSummary
          hypocenters={section.hypocenters}
          period={status === 'loaded' ? 'year' : 'cache'}
        />
        <DepthCaption {...sectionState} pattern={pattern} />
        <SegmentedControl
          label={t('depth.angle')}
          options={DEPTH_ANGLES.map(value => ({ value, label: t(`depth.angles.${value}`) }))}
          value={angle}
          onChange={value => (value === angle ? frameSlice() : setAngle(value))}
        />
      </GlassPanel>
    </GlobeOverlay>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.md },
});
