import { useCallback, useMemo } from 'react';

import { loadCities } from '@/data/cities';
import type { City } from '@/domain/mapFeatures';
import { buildCityIndex, searchCities } from '@/domain/search/cityIndex';
import { useTimeSlicedResult } from '@/hooks/useTimeSlicedResult';

/** Null while the cities are being indexed. */
export function useCitySearch(query: string): City[] | null {
  const cityIndex = useTimeSlicedResult(useCallback(() => buildCityIndex(loadCities()), []));
  return useMemo(() => cityIndex && searchCities(cityIndex, query), [cityIndex, query]);
}
