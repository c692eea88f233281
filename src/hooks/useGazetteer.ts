import { useEffect, useMemo } from 'react';

import { loadRegions } from '@/data/regions';
import type { Coordinates } from '@/domain/geodesy';
import type { Gazetteer } from '@/domain/geography/Gazetteer';
import { isKnownTimeZone } from '@/domain/timeZone';

import { useAppStore } from './useAppContext';

/** Starts loading the towns, and is null until they have loaded. */
export function useGazetteer(): Gazetteer | null {
  const loadGazetteer = useAppStore('locale', state => state.loadGazetteer);
  useEffect(() => {
    loadGazetteer();
  }, [loadGazetteer]);
  return useAppStore('locale', state => state.gazetteer);
}

/** Null while the towns load, and for a zone that is newer than the zone database of the OS. */
export function useEpicenterTimeZone({ latitude, longitude }: Coordinates): string | null {
  const gazetteer = useGazetteer();
  return useMemo(() => {
    const timeZone = gazetteer?.findTimeZone({ latitude, longitude }, loadRegions());
    return timeZone && isKnownTimeZone(timeZone) ? timeZone : null;
  }, [gazetteer, latitude, longitude]);
}
