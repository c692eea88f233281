import type { CatalogActivity, FetchStates } from '@/domain/catalog/catalogStatus';
import type { LoadedRange } from '@/domain/catalog/coverage';
import {
  mapSources,
  SOURCES,
  type QuakeEvent,
  type Report,
  type Source,
} from '@/domain/quakeEvent';
import { SECOND_MS } from '@/domain/time';
import type { Steps } from '@/scheduling/steps';
import type { AgencyClients } from '@/services/agencies/AgencyClient';
import { BACKGROUND_CONTEXT } from '@/services/agencies/requestContext';
import type { CorrectedClock } from '@/services/CorrectedClock';
import type { Services } from '@/services/services';
import { CatalogStorage } from '@/storage/CatalogStorage';

import { AgencySync } from './AgencySync';
import { EventCache } from './EventCache';
import { ForegroundSync } from './ForegroundSync';

/** A background check ends within 25 s, and needs the rest of that time to notify. */
const BACKGROUND_REQUEST_DURATION_MS = 22 * SECOND_MS;

export interface CatalogDependencies {
  services: Pick<Services, 'cacheStorage' | 'clock' | 'logError'>;
  agencyClients: AgencyClients;
  clock: CorrectedClock;
}

export interface CatalogSnapshot extends CatalogActivity {
  /** Merged, newest first. The array and each event keep their identity until they change. */
  events: readonly QuakeEvent[];
  fetchStates: FetchStates;
  /** True until each agency's last 24 hours have loaded or have failed once. */
  isRefreshing: boolean;
}

interface CatalogSyncListener {
  onSnapshot(snapshot: CatalogSnapshot): void;
  /**
   * Called after each page that changes the events, before they are stored, and after a foreground
   * refresh that had none. Follows the `onSnapshot` call whose events lack `withdrawnReports`.
   */
  onSync(withdrawnReports: readonly Report[]): void;
}

/** Runs each agency's loads independently of the other's, and publishes their results. */
export class CatalogSync {
  private readonly services: CatalogDependencies['services'];
  private readonly cache: EventCache;
  private readonly agencySyncs: Record<Source, AgencySync>;
  private readonly foregroundSyncs: Record<Source, ForegroundSync>;
  private publishedEvents: readonly QuakeEvent[];
  private publishedRanges: readonly LoadedRange[];
  /** The events of the last `onSync` call. */
  private syncedEvents: readonly QuakeEvent[] | null = null;

  constructor(
    { services, agencyClients, clock }: CatalogDependencies,
    private readonly listener: CatalogSyncListener,
  ) {
    const cache = new EventCache(
      new CatalogStorage(services.cacheStorage, services.logError),
      clock,
    );
    const commitChanges = (): Steps => this.commitChanges();
    this.services = services;
    this.cache = cache;
    this.publishedEvents = cache.getEvents();
    this.publishedRanges = cache.getLoadedRanges();
    this.agencySyncs = mapSources(
      source => new AgencySync({ client: agencyClients[source], cache, clock, commitChanges }),
    );
    this.foregroundSyncs = mapSources(
      source =>
        new ForegroundSync({
          agencySync: this.agencySyncs[source],
          loadCachedDays: () => this.loadCachedDays(),
          saveManifest: () => cache.saveManifest(),
          onChange: () => this.publishSnapshot(),
          onError: error => this.logFailure(source, error),
        }),
    );
  }

  getSnapshot(): CatalogSnapshot {
    const activities = mapSources(source => this.foregroundSyncs[source].getActivity());
    return {
      events: this.publishedEvents,
      fetchStates: mapSources(source => this.cache.syncTrackers[source].getFetchState()),
      activities,
      isRefreshing: SOURCES.some(source => activities[source] === 'refreshing'),
      hasUnreadDays: this.cache.hasUnreadDays(),
    };
  }

  /** What the published events cover. The array is replaced only before an `onSnapshot` call. */
  getLoadedRanges(): readonly LoadedRange[] {
    return this.publishedRanges;
  }

  /** Reloads the last 24 hours. Older days continue to load after this resolves. */
  refreshManually(): Promise<void> {
    return this.refreshInForeground(() => true);
  }

  /** Asks for changes, or reloads the last 24 hours when that cannot wait for the next poll. */
  pollAgencies(pollIntervalMs: number): Promise<void> {
    return this.refreshInForeground(source =>
      this.agencySyncs[source].isRecentReloadDue(pollIntervalMs),
    );
  }

  /** Never joins a foreground refresh, which can be waiting on a suspended timer. */
  async refreshInBackground(isFullReload: boolean): Promise<void> {
    const deadlineUtc = this.services.clock.getNowUtc() + BACKGROUND_REQUEST_DURATION_MS;
    const context = { ...BACKGROUND_CONTEXT, deadlineUtc };
    await Promise.all(
      SOURCES.map(source =>
        this.agencySyncs[source]
          .updateInBackground(isFullReload, context)
          .catch(error => this.logFailure(source, error)),
      ),
    );
    this.cache.saveManifest();
    this.publishSnapshot();
  }

  abortForegroundLoads(): void {
    SOURCES.forEach(source => this.foregroundSyncs[source].abortTasks());
  }

  *loadCachedDays(): Steps {
    yield* this.cache.readAllDays();
    yield* this.publishEvents({ isPageApplied: false });
  }

  private async refreshInForeground(isFullReload: (source: Source) => boolean): Promise<void> {
    const { syncedEvents } = this;
    await Promise.all(
      SOURCES.map(source => this.foregroundSyncs[source].refreshRecent(isFullReload(source))),
    );
    if (this.syncedEvents === syncedEvents) {
      this.listener.onSync([]);
    }
  }

  private *commitChanges(): Steps {
    yield* this.cache.evictEvents();
    yield* this.publishEvents({ isPageApplied: true });
    yield* this.cache.saveChanges();
  }

  private *publishEvents({ isPageApplied }: { isPageApplied: boolean }): Steps {
    yield* this.cache.mergeChanges();
    const withdrawnReports = this.cache.takeWithdrawnReports();
    this.publishedEvents = this.cache.getEvents();
    this.publishedRanges = this.cache.getLoadedRanges();
    this.publishSnapshot();
    const hasNewEvents = isPageApplied && this.publishedEvents !== this.syncedEvents;
    // Steps interleave, so any caller can be the first to publish a page's withdrawals.
    if (hasNewEvents || withdrawnReports.length > 0) {
      this.syncedEvents = this.publishedEvents;
      this.listener.onSync(withdrawnReports);
    }
  }

  private publishSnapshot(): void {
    this.listener.onSnapshot(this.getSnapshot());
  }

  private logFailure(source: Source, error: unknown): void {
    this.services.logError(`Catalog sync of source ${source} failed`, error);
  }
}
