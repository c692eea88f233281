import { useQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { loadPlateBoundaries } from '@/data/plateBoundaries';
import { buildDepthSection, findSliceEvents, type DepthSection } from '@/domain/depth/depthSection';
import { parseSlabGrids, SLAB_FILE_PATH, type SlabGrid } from '@/domain/depth/SlabGrid';
import { findSliceTowns } from '@/domain/depth/sliceTowns';
import type { Coordinates } from '@/domain/geodesy';
import type { Town } from '@/domain/geography/TownTable';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useServices } from '@/hooks/useAppContext';
import { useArchiveResult, type ArchiveLoad } from '@/hooks/useArchive';
import { useGazetteer } from '@/hooks/useGazetteer';

const NO_GRIDS: readonly SlabGrid[] = [];
const NO_EVENTS: readonly QuakeEvent[] = [];

export interface DepthSectionState {
  section: DepthSection;
  towns: readonly Town[];
  /** Those of the past year that have arrived so far. */
  events: readonly QuakeEvent[];
  /** True until the known events have been searched once. */
  isSearching: boolean;
  load: ArchiveLoad;
}

/** Null while the asset loads. If it cannot be read, the view has earthquakes but no slabs. */
export function useSlabGrids(): readonly SlabGrid[] | null {
  const { assetReader } = useServices();
  const { data = NO_GRIDS, isPending } = useQuery({
    queryKey: ['slabGrids'],
    queryFn: async () => parseSlabGrids(await assetReader.readBytes(SLAB_FILE_PATH)),
    refetchOnWindowFocus: false,
  });
  return isPending ? null : data;
}

/** The section through `target`, which must keep its identity. */
export function useDepthSection(
  target: Coordinates,
  grids: readonly SlabGrid[],
): DepthSectionState {
  const section = useMemo(
    () => buildDepthSection(target, grids, loadPlateBoundaries()),
    [target, grids],
  );
  const gazetteer = useGazetteer();
  const towns = useMemo(
    () => (gazetteer ? findSliceTowns(section, gazetteer) : []),
    [section, gazetteer],
  );
  const { result, ...load } = useArchiveResult(
    'fullYear',
    useCallback(events => findSliceEvents(events, section.slice), [section]),
    { includesEmsc: true },
  );
  return { section, towns, events: result ?? NO_EVENTS, isSearching: !result, load };
}
