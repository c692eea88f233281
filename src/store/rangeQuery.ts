import type { QueryClient, QueryKey, UseQueryOptions } from '@tanstack/react-query';
import { skipToken } from '@tanstack/react-query';

import type { ReportScope } from '@/domain/catalog/coverage';
import type { AgencyClients } from '@/services/agencies/AgencyClient';
import { isRangeLoaded, loadRange, type RangeResult } from '@/services/catalog/loadRange';

const QUERY_NAME = 'range';

function getQueryKey(request: ReportScope | null): QueryKey {
  return [QUERY_NAME, request];
}

/** What has arrived of `request` so far, also after a failure or a cancellation. */
export function getRangeResult(
  queryClient: QueryClient,
  request: ReportScope,
): RangeResult | undefined {
  return queryClient.getQueryData(getQueryKey(request));
}

/** The query's data grows with each page, and a refetch loads only what it lacks. */
export function getRangeQueryOptions(
  agencyClients: AgencyClients,
  request: ReportScope | null,
): UseQueryOptions<RangeResult> {
  const queryKey = getQueryKey(request);
  if (request === null) {
    return { queryKey, queryFn: skipToken };
  }
  return {
    queryKey,
    queryFn: ({ client, signal }) =>
      loadRange(agencyClients, request, {
        signal,
        previousResult: getRangeResult(client, request),
        onPage: result => client.setQueryData(queryKey, result),
      }),
    staleTime: ({ state }) => (isRangeLoaded(request, state.data) ? Infinity : 0),
  };
}

/** Resumes each range that a screen shows and that has not loaded in full. */
export function resumeRangeQueries(queryClient: QueryClient): void {
  queryClient.refetchQueries(
    { queryKey: [QUERY_NAME], type: 'active', stale: true },
    { cancelRefetch: false },
  );
}
