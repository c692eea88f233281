import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  getPartStartUtc,
  listPartBands,
  MAGNITUDE_BANDS,
  type ArchiveContent,
  type ArchivePart,
} from '@/domain/archive/archiveParts';
import { createTimeSlicer } from '@/scheduling/timeSlicing';
import type { AgencyClients } from '@/services/agencies/AgencyClient';
import { BandLoader } from '@/services/archive/BandLoader';

import type { StoreDependencies } from './storeDependencies';

/** The first element of the key of each query that reads or downloads the archive. */
export const ARCHIVE_QUERY_NAME = 'archive';

interface ArchiveState {
  content: ArchiveContent;
  /** Reads every stored band into `content`. Sends no request. */
  readArchive(): Promise<void>;
  /** Reads the bands of `part`, then downloads what they lack. `content` grows with each page. */
  loadPart(part: ArchivePart, signal?: AbortSignal): Promise<void>;
  clearArchive(): Promise<void>;
}

export type ArchiveStore = StoreApi<ArchiveState>;

/** Reads nothing until a feature asks for it. */
export function createArchiveStore({
  services: { archiveStorage, logError },
  agencyClients,
  clock,
  queryClient,
}: StoreDependencies & { agencyClients: AgencyClients }): ArchiveStore {
  return createStore<ArchiveState>(set => {
    const loaders = MAGNITUDE_BANDS.map(
      band =>
        new BandLoader(band, {
          client: agencyClients.US,
          storage: archiveStorage,
          clock,
          logError,
          onChange: bandContent =>
            set(({ content }) => ({ content: { ...content, [band.id]: bandContent } })),
        }),
    );

    /** One at a time, because concurrent reads would each take a time slice of the same frame. */
    async function readBands(bandLoaders: readonly BandLoader[]): Promise<void> {
      const runSteps = createTimeSlicer();
      for (const loader of bandLoaders) {
        await loader.readStoredContent(runSteps);
      }
    }

    return {
      content: {},
      readArchive: () => readBands(loaders),
      loadPart: async (part, signal) => {
        const partLoaders = loaders.filter(({ band }) => listPartBands(part).includes(band));
        const fromUtc = getPartStartUtc(part, clock.getNowUtc());
        await readBands(partLoaders);
        for (const loader of partLoaders) {
          await loader.downloadFrom(fromUtc, signal);
        }
      },
      clearArchive: async () => {
        await queryClient.cancelQueries({ queryKey: [ARCHIVE_QUERY_NAME] });
        await Promise.all(loaders.map(loader => loader.resetContent()));
        await archiveStorage.removeAllKeys();
      },
    };
  });
}
