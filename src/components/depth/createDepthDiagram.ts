import type { DepthAxis } from '@/domain/depth/depthFraming';
import { getRulerTicks } from '@/domain/depth/depthRuler';
import type { DepthSection } from '@/domain/depth/depthSection';
import { getSliceOffset } from '@/domain/depth/depthSlice';
import type { Coordinates } from '@/domain/geodesy';
import type { Town } from '@/domain/geography/TownTable';
import type { DistanceUnit } from '@/domain/units';
import type { DepthDiagram, SurfaceLabel } from '@/globe/depth/depthDiagram';
import type { Formatters } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { formatBoundaryName, formatMapCapitals } from '@/i18n/tectonicFormat';

interface DiagramOptions extends DepthAxis {
  towns: readonly Town[];
  units: DistanceUnit;
  formatters: Formatters;
}

export function createDepthDiagram(
  { slice, slabs, boundary }: DepthSection,
  { maxDepthKm, depthScale, towns, units, formatters }: DiagramOptions,
): DepthDiagram {
  const { formatDistance, formatDistanceValue, formatCompassPoint, locale } = formatters;
  const createLabel = (text: string, point: Coordinates): SurfaceLabel => ({
    text,
    ...getSliceOffset(slice, point),
  });
  return {
    maxDepthKm,
    depthScale,
    levels: getRulerTicks(maxDepthKm, units).map(({ depthKm }, index, ticks) => ({
      depthKm,
      tickText: (index < ticks.length - 1 ? formatDistanceValue : formatDistance)(depthKm),
      contourText: formatDistance(depthKm),
    })),
    slabs: slabs.map(slab => ({
      ...slab,
      text: formatMapCapitals(i18n.t(`depth.slabs.${slab.id}`), locale.language),
    })),
    boundary: boundary && createLabel(formatBoundaryName(boundary.id), boundary.point),
    towns: towns.map(town => createLabel(town.name, town)),
    northText: formatCompassPoint(0),
  };
}
