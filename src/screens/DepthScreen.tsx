import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DepthCaption } from '@/components/depth/DepthCaption';
import { DepthPresetPicker } from '@/components/depth/DepthPresetPicker';
import { DepthSummary } from '@/components/depth/DepthSummary';
import { useDepthCamera } from '@/components/depth/useDepthCamera';
import { useDepthScene } from '@/components/depth/useDepthScene';
import { useDepthSection, useSlabGrids } from '@/components/depth/useDepthSection';
import { GlobeOverlay } from '@/components/globe/GlobeOverlay';
import { ModeTopBar } from '@/components/globe/ModeTopBar';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { findNearestBoundary } from '@/data/plateBoundaries';
import { DEPTH_ANGLES, type DepthAngle } from '@/domain/depth/depthFraming';
import { DEPTH_PRESET_TARGETS, type DepthPreset } from '@/domain/depth/depthPresets';
import type { SlabGrid } from '@/domain/depth/SlabGrid';
import { findTargetTown } from '@/domain/depth/sliceTowns';
import { MAX_BOUNDARY_DISTANCE_KM } from '@/domain/depth/transect';
import type { Coordinates } from '@/domain/geodesy';
import type { GlobeController } from '@/globe/globeView.types';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useGazetteer } from '@/hooks/useGazetteer';
import { formatBoundaryName } from '@/i18n/tectonicFormat';
import { spacing } from '@/theme/tokens';

/** From farther away, the middle of the screen is not a place that the user chose. */
const MAX_CHOICE_DISTANCE_KM = 20_000;

/** The camera's target or, if that is far inside a plate by chance, the nearest boundary. */
function getCameraTarget(controller: GlobeController | null): Coordinates {
  if (!controller) {
    return DEPTH_PRESET_TARGETS.tonga;
  }
  const { target, distanceKm } = controller.getCameraPose();
  if (distanceKm <= MAX_CHOICE_DISTANCE_KM) {
    return target;
  }
  const boundary = findNearestBoundary(target);
  return boundary.distanceKm > MAX_BOUNDARY_DISTANCE_KM ? boundary.point : target;
}

function DepthView({ slabGrids }: { slabGrids: readonly SlabGrid[] }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatNumber } = useFormatters();
  const controller = useAppStore('globe', state => state.controller);
  const modeTarget = useAppStore('globe', state => state.mode.target);
  const [ownTarget] = useState(() => modeTarget ?? getCameraTarget(controller));
  const [preset, setPreset] = useState<DepthPreset | null>(null);
  const [angle, setAngle] = useState<DepthAngle>('tilted');
  const sectionState = useDepthSection(
    preset ? DEPTH_PRESET_TARGETS[preset] : ownTarget,
    slabGrids,
  );
  const scene = useDepthScene(sectionState);
  const frameSlice = useDepthCamera(scene, angle);
  const gazetteer = useGazetteer();
  const ownTown = useMemo(
    () => gazetteer && findTargetTown(ownTarget, gazetteer),
    [ownTarget, gazetteer],
  );

  function formatTitle(): string {
    if (preset) {
      return t(`depth.presetTitles.${preset}`);
    }
    if (ownTown) {
      return t('depth.townTitle', { town: ownTown.name });
    }
    const { boundary } = sectionState.section;
    return boundary ? formatBoundaryName(boundary.id) : t('depth.title');
  }

  function formatSubtitle(): string {
    const width = formatDistance(scene.slice.widthKm);
    const { depthScale } = scene.diagram;
    if (angle === 'above') {
      return t('depth.subtitles.above', {
        width,
        thickness: formatDistance(scene.slice.thicknessKm),
      });
    }
    return depthScale > 1
      ? t('depth.subtitles.stretched', { width, scale: formatNumber(depthScale, 1) })
      : t('depth.subtitles.trueScale', { width });
  }

  return (
    <GlobeOverlay
      scene={scene}
      topBar={
        <ModeTopBar title={formatTitle()} subtitle={formatSubtitle()} closeLabel={t('depth.close')}>
          <IconButton
            icon="crosshair"
            variant="plain"
            label={t('depth.resetView')}
            onPress={frameSlice}
          />
        </ModeTopBar>
      }
    >
      <DepthPresetPicker
        ownSliceName={ownTown?.name ?? t('depth.ownSlice')}
        selectedPreset={preset}
        onSelect={setPreset}
      />
      <GlassPanel style={styles.panel}>
        <DepthSummary {...sectionState} />
        <DepthCaption {...sectionState} />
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

export function DepthScreen(): ReactElement {
  const slabGrids = useSlabGrids();
  return slabGrids ? <DepthView slabGrids={slabGrids} /> : <GlobeOverlay topBar={null} />;
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs, padding: spacing.lg, paddingBottom: spacing.md },
});
