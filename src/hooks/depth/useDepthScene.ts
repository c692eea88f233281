import { useMemo } from 'react';

import { getDipSign, type DepthPattern } from '@/domain/depth/depthPattern';
import { getRulerTicks } from '@/domain/depth/depthRuler';
import type { DepthSection } from '@/domain/depth/depthSection';
import { getSliceOffset } from '@/domain/depthSlice';
import type { DistanceUnit } from '@/domain/units';
import type { DepthLabels, DepthScene } from '@/globe/globeView.types';
import { useModeScene } from '@/hooks/useModeScene';
import { useSetting } from '@/hooks/useSetting';
import { i18n } from '@/i18n/i18n';

// The slab's label sits in the empty wedge under it, at these fractions of the slice's extent.
const SLAB_LABEL_DOWN_DIP_RATIO = 0.1;
const SLAB_LABEL_DEPTH_RATIO = 0.65;

function createLabels(
  { crossing, slice }: DepthSection,
  pattern: DepthPattern,
  units: DistanceUnit,
): DepthLabels {
  const boundaryAcrossKm = getSliceOffset(slice, crossing.point).acrossKm;
  const unit = i18n.t(`formats.unit.${units}`);
  const rulerTicks = getRulerTicks(slice.maxDepthKm, units).map(
    ({ depth, depthKm }, index, ticks) => ({
      text:
        index === ticks.length - 1
          ? i18n.t('formats.distance', { value: depth, unit })
          : String(depth),
      acrossKm: -slice.widthKm / 2,
      depthKm,
    }),
  );
  const boundary = { text: crossing.boundaryName, acrossKm: boundaryAcrossKm, depthKm: 0 };
  if (pattern.kind !== 'slab') {
    return { rulerTicks, boundary, slab: null };
  }
  const dipSign = getDipSign(pattern.subduction, crossing.strikeDegrees);
  const slab = {
    text: i18n.t('depth.slabLabel', { plate: pattern.subduction.sinkingPlateName }).toUpperCase(),
    acrossKm: boundaryAcrossKm + dipSign * slice.widthKm * SLAB_LABEL_DOWN_DIP_RATIO,
    depthKm: slice.maxDepthKm * SLAB_LABEL_DEPTH_RATIO,
  };
  return { rulerTicks, boundary, slab };
}

export function useDepthScene(section: DepthSection, pattern: DepthPattern): void {
  const units = useSetting('units');
  const scene = useMemo<DepthScene>(
    () => ({
      kind: 'depth',
      events: section.hypocenters.map(({ event }) => event),
      slice: section.slice,
      labels: createLabels(section, pattern, units),
    }),
    [section, pattern, units],
  );
  useModeScene(scene);
}
