import { useMemo, useState } from 'react';

import { loadPlateBoundaries } from '@/data/plateBoundaries';
import { findBoundaryCrossing } from '@/domain/depth/boundaryCrossing';
import { buildDepthSection, getSearchSlice, type DepthSection } from '@/domain/depth/depthSection';
import { getSliceBox } from '@/domain/depth/depthSlice';
import type { Coordinates } from '@/domain/geodesy';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import { YEAR_MS } from '@/domain/time';
import { useStores } from '@/hooks/useAppContext';
import { useRangeQuery } from '@/hooks/useCoverage';

export interface DepthSectionState {
  /** Holds the past year once `status` is `loaded`, and the cached events until then. */
  section: DepthSection;
  status: 'loading' | 'failed' | 'loaded';
  progress: number;
  retryLoad: () => void;
}

const SECTION_STATUSES = { complete: 'loaded', loading: 'loading', incomplete: 'failed' } as const;

/** The section across the boundary nearest to `target`, which must keep its identity. */
export function useDepthSection(target: Coordinates): DepthSectionState {
  const { catalog, clock } = useStores();
  const [toUtc] = useState(() => clock.getNowMs());
  const crossing = useMemo(() => findBoundaryCrossing(loadPlateBoundaries(), target), [target]);
  const box = useMemo(() => getSliceBox(getSearchSlice(crossing)), [crossing]);
  const { events, coverage } = useRangeQuery({
    fromUtc: toUtc - YEAR_MS,
    toUtc,
    minMagnitude: MIN_MAGNITUDE,
    sources: ['US'],
    box,
  });
  const yearEvents = coverage.status === 'complete' ? events : null;
  // Not subscribed to the catalog: a refresh would refit the slice and move the camera mid-gesture.
  const section = useMemo(
    () => buildDepthSection(crossing, yearEvents ?? catalog.getState().events),
    [crossing, yearEvents, catalog],
  );
  return {
    section,
    status: SECTION_STATUSES[coverage.status],
    progress: coverage.loadedFraction,
    retryLoad: coverage.retryLoad,
  };
}
