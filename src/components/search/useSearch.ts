import { useCallback, useMemo } from 'react';

import { loadRegionIndex, loadRegions } from '@/data/regions';
import { buildEventIndex } from '@/domain/search/eventIndex';
import { createPlaceLookup } from '@/domain/search/placeIndex';
import { findMostActiveRegions } from '@/domain/search/regionActivity';
import { EMPTY_RESULTS, searchCatalog, type SearchResults } from '@/domain/search/searchCatalog';
import { useFilterResultWith } from '@/hooks/filters/useFilteredEvents';
import { useTownIndex } from '@/hooks/search/useTownIndex';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useGazetteer } from '@/hooks/useGazetteer';
import { useTimeSlicedResult } from '@/hooks/useTimeSlicedResult';

interface SearchState {
  /** Null while the indexes load. For a blank query, `regions` are the most active ones. */
  results: SearchResults | null;
  /** Set when the towns failed to load. Regions and events are still searched. */
  retryTownLoad: (() => void) | null;
}

const WORLDWIDE = { regionId: null };

/** Region counts follow the active filter, as the globe will. */
export function useSearch(query: string): SearchState {
  const { language } = useFormatters().locale;
  const loadedEvents = useAppStore('filteredEvents', state => state.inputs.loadedEvents);
  const filteredEvents = useFilterResultWith(WORLDWIDE).events;
  const gazetteer = useGazetteer();
  const { townIndex, hasFailed, retryLoad } = useTownIndex();
  const regionIndex = loadRegionIndex(language);
  const getPlace = useMemo(() => createPlaceLookup(regionIndex), [regionIndex]);

  const activeRegions = useTimeSlicedResult(
    useCallback(() => findMostActiveRegions(filteredEvents, loadRegions()), [filteredEvents]),
  );
  const eventIndex = useTimeSlicedResult(
    useCallback(
      () => buildEventIndex({ filteredEvents, loadedEvents }, getPlace),
      [filteredEvents, loadedEvents, getPlace],
    ),
  );

  const results = useMemo(() => {
    if (query === '') {
      return activeRegions && { ...EMPTY_RESULTS, regions: activeRegions };
    }
    return eventIndex && (townIndex || hasFailed)
      ? searchCatalog({ language, eventIndex, regionIndex, townIndex, gazetteer }, query)
      : null;
  }, [query, activeRegions, language, eventIndex, regionIndex, townIndex, gazetteer, hasFailed]);

  return { results, retryTownLoad: hasFailed ? retryLoad : null };
}
