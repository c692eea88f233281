import type { DepthPattern } from '@/domain/depth/depthPattern';
import { getRulerTicks } from '@/domain/depth/depthRuler';
import type { DepthSection } from '@/domain/depth/depthSection';
import { getSliceOffset, type DepthSlice } from '@/domain/depth/depthSlice';
import type { DistanceUnit } from '@/domain/units';
import type { DepthScene, SliceLabel } from '@/globe/globeView.types';
import { i18n } from '@/i18n/i18n';
import { formatBoundaryName, formatPlateName } from '@/i18n/tectonicFormat';

// The slab's label sits in the empty wedge under the trench, at these fractions of the trench's
// offset and of the slice's depth.
const SLAB_LABEL_OFFSET_RATIO = 0.7;
const SLAB_LABEL_DEPTH_RATIO = 0.62;

function createRulerLabels(slice: DepthSlice, units: DistanceUnit): SliceLabel[] {
  const unit = i18n.t(`formats.unit.${units}`);
  return getRulerTicks(slice.maxDepthKm, units).map(({ depth, depthKm }, index, ticks) => ({
    text:
      index < ticks.length - 1 ? `${depth}` : i18n.t('formats.distance', { value: depth, unit }),
    acrossKm: -slice.widthKm / 2,
    depthKm,
  }));
}

export function createDepthScene(
  { crossing, slice, hypocenters }: DepthSection,
  pattern: DepthPattern,
  units: DistanceUnit,
): DepthScene {
  const boundaryAcrossKm = getSliceOffset(slice, crossing.point).acrossKm;
  const slab = pattern.kind === 'slab' ? pattern : null;
  return {
    kind: 'depth',
    events: hypocenters.map(({ event }) => event),
    slice,
    slabTrace:
      slab && slab.trace.map(point => ({ ...point, acrossKm: boundaryAcrossKm + point.acrossKm })),
    labels: {
      rulerTicks: createRulerLabels(slice, units),
      boundary: {
        text: formatBoundaryName(crossing.boundaryId),
        acrossKm: boundaryAcrossKm,
        depthKm: 0,
      },
      slab: slab && {
        text: i18n
          .t('depth.slabLabel', { plate: formatPlateName(slab.subduction.subductingPlateId) })
          .toLocaleUpperCase(i18n.language),
        acrossKm: boundaryAcrossKm * SLAB_LABEL_OFFSET_RATIO,
        depthKm: slice.maxDepthKm * SLAB_LABEL_DEPTH_RATIO,
      },
    },
  };
}
