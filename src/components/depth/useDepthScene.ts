import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { getDepthScale, LANDSCAPE_HEIGHT_RATIO } from '@/domain/depth/depthFraming';
import { getRulerTicks } from '@/domain/depth/depthRuler';
import { getMaxDepthKm } from '@/domain/depth/depthSection';
import type { DepthScene } from '@/globe/globeView.types';
import { usePanelLayout } from '@/hooks/layout/usePanelLayout';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';

import { createDepthDiagram } from './createDepthDiagram';
import type { DepthSectionState } from './useDepthSection';

/**
 * The usual height of the top bar, the chips and the panel. A measured height would follow the
 * caption, and rescale the section when a download ends.
 */
const CONTROLS_HEIGHT = 290;

/** The height of the area that the controls leave free, divided by its width. */
function useFreeAspectRatio(): number {
  const frame = useSafeAreaFrame();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const { isLandscape, panelWidth } = usePanelLayout();
  const width = frame.width - left - right;
  const height = frame.height - top - bottom;
  return isLandscape
    ? (height * LANDSCAPE_HEIGHT_RATIO) / (width - (panelWidth ?? 0))
    : (height - CONTROLS_HEIGHT) / width;
}

export function useDepthScene({ section, towns, events }: DepthSectionState): DepthScene {
  const { slice, slabs } = section;
  const formatters = useFormatters();
  const units = useSetting('units');
  const maxDepthKm = useMemo(() => {
    const deepestKm = Math.max(...[events, ...slabs.map(slab => slab.profile)].map(getMaxDepthKm));
    return getMaxDepthKm(getRulerTicks(deepestKm, units));
  }, [events, slabs, units]);
  const depthScale = getDepthScale(slice, maxDepthKm, useFreeAspectRatio());
  const diagram = useMemo(
    () => createDepthDiagram(section, { towns, maxDepthKm, depthScale, units, formatters }),
    [section, towns, maxDepthKm, depthScale, units, formatters],
  );
  return useMemo(() => ({ kind: 'depth', events, slice, diagram }), [events, slice, diagram]);
}
