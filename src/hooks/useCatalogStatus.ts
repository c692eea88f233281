import { getCatalogStatus, type CatalogStatus } from '@/domain/catalog/catalogStatus';

import { useAppStore } from './useAppContext';
import { useNowUtc } from './useNowUtc';

export function useCatalogStatus(): CatalogStatus {
  const fetchStates = useAppStore('catalog', state => state.fetchStates);
  return getCatalogStatus(fetchStates, useNowUtc());
}
