import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import {
  hasProduct,
  isIndexOutdated,
  type DetailPartName,
  type DetailParts,
  type ProductFiles,
} from '@/domain/impact/eventDetails';
import type { Report } from '@/domain/quakeEvent';
import { MINUTE_MS } from '@/domain/time';
import { yieldToEventLoop } from '@/scheduling/timeSlicing';
import { fetchDetailPart, getProductIndexUrl } from '@/services/eventDetails/fetchDetailPart';
import { PRODUCT_FILES } from '@/services/eventDetails/parseProductIndex';
import { EventDetailsStorage } from '@/storage/EventDetailsStorage';

import { useServices, useStores } from '../useAppContext';

export interface DetailPart<Data> {
  /** The stored version stands in while a newer one loads or has failed. */
  data: Data | null;
  isLoading: boolean;
  /** Non-null after a failure. */
  retry: (() => void) | null;
}

export type EventDetails = { [Name in DetailPartName]: DetailPart<DetailParts[Name]> };

/** USGS can serve an event's previous response for this long after it is updated. */
const RESPONSE_CACHE_MS = MINUTE_MS;

interface PartRequest<Data> {
  report: Report;
  url: string;
  revision: string;
  /** Outdated data is requested again at each opening, and once after `RESPONSE_CACHE_MS`. */
  isOutdated?: (data: Data) => boolean;
}

function useDetailPart<Name extends DetailPartName>(
  name: Name,
  request: PartRequest<DetailParts[Name]> | null,
): DetailPart<DetailParts[Name]> {
  const { agencyUrls, cacheStorage, logError } = useServices();
  const { transport } = useStores().agencyClients.US;
  const storage = useMemo(
    () => new EventDetailsStorage(cacheStorage, logError),
    [cacheStorage, logError],
  );
  const stored = useMemo(
    () => request && storage.readPart(request.report, name),
    [name, request, storage],
  );
  const storedData = stored?.data ?? undefined;

  async function loadPart(
    { report, url, revision }: PartRequest<DetailParts[Name]>,
    signal: AbortSignal,
  ): Promise<DetailParts[Name] | null> {
    const data = await fetchDetailPart(name, url, {
      transport,
      usgsQueryUrl: agencyUrls.US,
      signal,
    });
    // Parsing and storing a large grid together can exceed a frame.
    await yieldToEventLoop();
    storage.writePart(report, name, { revision, data });
    return data;
  }

  function isOutdated(data: DetailParts[Name] | null | undefined): boolean {
    return Boolean(data && request?.isOutdated?.(data));
  }

  const {
    data = storedData ?? null,
    isFetching,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['eventDetails', name, request?.url, request?.revision],
    queryFn: request ? ({ signal }) => loadPart(request, signal) : skipToken,
    initialData: stored?.revision === request?.revision ? storedData : undefined,
    staleTime: ({ state }) => (isOutdated(state.data) ? 0 : Infinity),
    refetchInterval: ({ state }) =>
      isOutdated(state.data) && state.dataUpdateCount < 2 ? RESPONSE_CACHE_MS : false,
  });
  return { data, isLoading: isFetching, retry: isError && !isFetching ? refetch : null };
}

function useProductFile<Name extends keyof ProductFiles>(
  name: Name,
  report: Report | null,
  index: EventDetails['index'],
): DetailPart<DetailParts[Name]> {
  const url = index.data?.fileUrls[name];
  const request = useMemo(
    () => (report && url ? { report, url, revision: url } : null),
    [report, url],
  );
  const part = useDetailPart(name, request);
  const isListed = report !== null && hasProduct(report, PRODUCT_FILES[name].productType);
  return { ...part, isLoading: part.isLoading || (isListed && index.isLoading && !url) };
}

/**
 * USGS's products for `report`, loaded again when it is updated. Callers share each request.
 * A request tells USGS which event the user opened, so pass no other event.
 */
export function useEventDetails(report: Report | null): EventDetails {
  const { agencyUrls } = useServices();
  const request = useMemo(() => {
    const url = report && getProductIndexUrl(report, agencyUrls.US);
    if (!url) {
      return null;
    }
    const isOutdated = (data: DetailParts['index']): boolean => isIndexOutdated(data, report);
    return { report, url, revision: String(report.updatedUtc), isOutdated };
  }, [agencyUrls, report]);
  const index = useDetailPart('index', request);
  return {
    index,
    grid: useProductFile('grid', report, index),
    rupture: useProductFile('rupture', report, index),
    exposure: useProductFile('exposure', report, index),
    forecast: useProductFile('forecast', report, index),
  };
}
