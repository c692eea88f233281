import type { Services } from '@/services/services';
import type { RecordStorage } from '@/storage/recordStorage';

export interface StoreDependencies {
  services: Services;
  records: RecordStorage;
}
