import { QueryCache, QueryClient } from '@tanstack/react-query';

import type { LogError } from '@/services/device';

/** The keyed loader for everything that loads on demand. Catalog sync does not use it. */
export function createQueryClient(logError: LogError): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({
      // The rest of a key can hold a position or a search text, which stay out of the log.
      onError: (error, { queryKey }) => logError(`Query ${queryKey[0]} failed`, error),
    }),
    defaultOptions: {
      queries: {
        // The agency clients retry each request themselves.
        retry: false,
        // A request's own failure tells that the device is offline.
        networkMode: 'always',
        staleTime: Infinity,
        // Results hold thousands of events, which a deep comparison would visit in one task.
        structuralSharing: false,
      },
    },
  });
}
