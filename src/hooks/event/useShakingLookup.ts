import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { ShakingLookup } from '@/domain/event/feltEvent';
import { getIntensityAt } from '@/domain/event/shaking';
import { hasProduct } from '@/domain/impact/eventDetails';
import type { IntensityGrid } from '@/domain/impact/intensityGrid';
import type { Report } from '@/domain/quakeEvent';
import type { Services } from '@/services/services';
import { EventDetailsStorage } from '@/storage/EventDetailsStorage';

import { useServices } from '../useAppContext';

function createShakingLookup({ cacheStorage, logError }: Services): ShakingLookup {
  const storage = new EventDetailsStorage(cacheStorage, logError);
  const gridsByReportId = new Map<string, IntensityGrid | null>();

  function readGrid(report: Report): IntensityGrid | null {
    // A grid stays in storage after USGS deletes its ShakeMap.
    const isListed = storage.readPart(report, 'index')?.data?.fileUrls.grid;
    return isListed ? (storage.readPart(report, 'grid')?.data ?? null) : null;
  }

  return (report, site) => {
    if (hasProduct(report, 'shakemap') && !gridsByReportId.has(report.id)) {
      gridsByReportId.set(report.id, readGrid(report));
    }
    return getIntensityAt(report, site, gridsByReportId.get(report.id));
  };
}

/**
 * Returns a function that gives the shaking as the Event sheet does, from a stored ShakeMap or else
 * by estimate. It makes no request, and is replaced when a sheet stores a new index or grid.
 */
export function useShakingLookup(): ShakingLookup {
  const services = useServices();
  const queryClient = useQueryClient();
  const [getShaking, setGetShaking] = useState(() => createShakingLookup(services));
  useEffect(
    () =>
      queryClient.getQueryCache().subscribe(change => {
        const hasLoaded = change.type === 'updated' && change.action.type === 'success';
        const [queryName, partName] = change.query.queryKey;
        if (hasLoaded && queryName === 'eventDetails' && ['index', 'grid'].includes(partName)) {
          setGetShaking(() => createShakingLookup(services));
        }
      }),
    [queryClient, services],
  );
  return getShaking;
}
