import { useEffect, useEffectEvent, useMemo, useState } from 'react';

import { loadPlateBoundaries } from '@/data/plateBoundaries';
import { findBoundaryCrossing } from '@/domain/depth/boundaryCrossing';
import { buildDepthSection, getSearchSlice, type DepthSection } from '@/domain/depth/depthSection';
import { getSliceBox } from '@/domain/depth/depthSlice';
import type { Coordinates } from '@/domain/geodesy';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import { YEAR_MS } from '@/domain/time';
import { useStores } from '@/hooks/useAppContext';
import { useRangeLoader } from '@/hooks/useRangeLoader';

export interface DepthSectionState {
  /** Holds the past year once `status` is `loaded`, and the cached events until then. */
  section: DepthSection;
  status: 'loading' | 'failed' | 'loaded';
  progress: number;
  retryLoad: () => void;
}

/** The section across the boundary nearest to `target`, which must keep its identity. */
export function useDepthSection(target: Coordinates): DepthSectionState {
  const { catalog } = useStores();
  const { pendingLoad, startLoad } = useRangeLoader<Coordinates>();
  const crossing = useMemo(() => findBoundaryCrossing(loadPlateBoundaries(), target), [target]);
  // Not subscribed: a refresh would refit the slice and move the camera under the user's finger.
  const cachedSection = useMemo(
    () => buildDepthSection(crossing, catalog.getState().events),
    [crossing, catalog],
  );
  const [yearSection, setYearSection] = useState<DepthSection | null>(null);

  async function loadYear(): Promise<void> {
    const nowMs = catalog.getState().getNowMs();
    const loadedRange = await startLoad(target, {
      fromUtc: nowMs - YEAR_MS,
      toUtc: nowMs,
      minMagnitude: MIN_MAGNITUDE,
      sources: ['US'],
      box: getSliceBox(getSearchSlice(crossing)),
    });
    if (loadedRange) {
      setYearSection(buildDepthSection(crossing, loadedRange.events));
    }
  }

  const handleCrossingChange = useEffectEvent(loadYear);
  useEffect(() => {
    handleCrossingChange();
  }, [crossing]);

  const isLoaded = yearSection?.crossing === crossing;
  return {
    section: isLoaded ? yearSection : cachedSection,
    status: isLoaded ? 'loaded' : (pendingLoad?.status ?? 'loading'),
    progress: pendingLoad?.progress ?? 0,
    retryLoad: loadYear,
  };
}
