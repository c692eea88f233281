import type { QueryClient } from '@tanstack/react-query';

import type { CorrectedClock } from '@/services/CorrectedClock';
import type { Services } from '@/services/services';
import type { RecordStorage } from '@/storage/RecordStorage';

export interface StoreDependencies {
  services: Services;
  records: RecordStorage;
  clock: CorrectedClock;
  queryClient: QueryClient;
}
