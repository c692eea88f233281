import { useCallback, useMemo, useState } from 'react';

import { loadRegionIndex } from '@/data/regions';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { createPlaceLookup } from '@/domain/search/placeIndex';
import {
  findMostActiveRegions,
  getRegionActivity,
  type RegionActivity,
} from '@/domain/search/regionActivity';
import { buildSearchIndex, searchCatalog } from '@/domain/search/searchCatalog';

import { useFilterResultWith } from '../filters/useFilteredEvents';
import { useAppStore } from '../useAppContext';
import { useTimeSlicedResult } from '../useTimeSlicedResult';

export interface RegionResult extends RegionActivity {
  /** The city for which the search found the region. */
  cityName?: string | null;
}

interface SearchState {
  /** `suggestions`: the query is blank, and `regions` are the most active ones. */
  status: 'indexing' | 'suggestions' | 'results';
  correction?: string | null;
  regions: readonly RegionResult[];
  events: readonly QuakeEvent[];
}

const WORLDWIDE = { regionId: null };

/** Searches every loaded event. Region counts follow the active filter, as the globe will. */
export function useSearch(query: string): SearchState {
  const loadedEvents = useAppStore('filteredEvents', state => state.inputs.loadedEvents);
  const worldwideEvents = useFilterResultWith(WORLDWIDE).events;
  const [getPlace] = useState(() => createPlaceLookup(loadRegionIndex()));

  const activeRegions = useTimeSlicedResult(
    useCallback(
      () => findMostActiveRegions(worldwideEvents, getPlace),
      [worldwideEvents, getPlace],
    ),
  );
  const index = useTimeSlicedResult(
    useCallback(
      () => buildSearchIndex(loadedEvents, loadRegionIndex(), getPlace),
      [loadedEvents, getPlace],
    ),
  );

  const isBlank = query.trim() === '';
  const results = useMemo(() => {
    if (isBlank || !index) {
      return null;
    }
    const { correction, regionMatches, events } = searchCatalog(index, query);
    const regions = regionMatches.map(({ region, cityName }) => ({
      cityName,
      ...getRegionActivity(region, worldwideEvents),
    }));
    return { correction, regions, events };
  }, [isBlank, index, query, worldwideEvents]);

  if (results) {
    return { status: 'results', ...results };
  }
  return isBlank && activeRegions
    ? { status: 'suggestions', regions: activeRegions, events: [] }
    : { status: 'indexing', regions: [], events: [] };
}
