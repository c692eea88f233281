import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { TownIndex } from '@/domain/search/TownIndex';
import { getTownIndexFileQuery, getTownTableQuery } from '@/services/gazetteer/gazetteerQueries';

import { useAppStore, useServices } from '../useAppContext';
import { useFormatters } from '../useFormatters';

interface TownIndexState {
  /** Null while the files load, and after a failure. */
  townIndex: TownIndex | null;
  hasFailed: boolean;
  retryLoad: () => void;
}

export function useTownIndex(): TownIndexState {
  const services = useServices();
  const { language } = useFormatters().locale;
  const loadGazetteer = useAppStore('locale', state => state.loadGazetteer);
  const table = useQuery(getTownTableQuery(services));
  const file = useQuery(getTownIndexFileQuery(services));
  const townIndex = useMemo(
    () => (file.data && table.data ? new TownIndex(file.data, table.data, language) : null),
    [file.data, table.data, language],
  );

  function retryLoad(): void {
    loadGazetteer();
    file.refetch();
  }

  return { townIndex, hasFailed: table.isError || file.isError, retryLoad };
}
