import type { FetchStates } from '@/domain/catalog/catalogStatus';
import { SOURCES, type QuakeEvent, type Source } from '@/domain/quakeEvent';
import type { Steps } from '@/scheduling/steps';
import type { AgencyServices } from '@/services/agencies/AgencyClient';
import {
  BACKGROUND_CONTEXT,
  createForegroundContext,
  type RequestContext,
} from '@/services/agencies/requestContext';
import type { Services } from '@/services/services';

import { AgencySync } from './AgencySync';
import { getLoadedDayFraction } from './backfillPlan';
import { EventCache, type Withdrawal } from './EventCache';

export type CatalogServices = AgencyServices & Pick<Services, 'cacheStorage'>;

export interface CatalogSnapshot {
  /** Merged, newest first. The array and each event keep their identity until they change. */
  events: readonly QuakeEvent[];
  fetchStates: FetchStates;
  isRefreshing: boolean;
  /** From 0 to 1 while older days load for the first time; otherwise null. */
  backfillProgress: number | null;
}

export interface SyncResult {
  withdrawals: readonly Withdrawal[];
}

interface CatalogSyncListener {
  onSnapshot(snapshot: CatalogSnapshot): void;
  /**
   * Called after each response that changes the events, and after a foreground refresh that had
   * none. Follows the `onSnapshot` call whose events reflect `result`.
   */
  onSync(result: SyncResult): void;
}

/** Runs each agency's loads independently of the other's, and publishes their results. */
export class CatalogSync {
  private readonly cache: EventCache;
  private readonly agencySyncs: Record<Source, AgencySync>;
  private readonly runningRefreshes = new Map<Source, Promise<void>>();
  private readonly runningBackfills = new Map<Source, { hasMissingDays: boolean }>();
  private abortController = new AbortController();
  private publishedEvents: readonly QuakeEvent[];
  /** The events of the last `onSync` call. */
  private syncedEvents: readonly QuakeEvent[] | null = null;

  constructor(
    services: CatalogServices,
    private readonly listener: CatalogSyncListener,
  ) {
    const cache = new EventCache(services.cacheStorage, services.clock);
    const options = { services, cache, commitChanges: () => this.commitChanges() };
    this.cache = cache;
    this.publishedEvents = cache.events;
    this.agencySyncs = {
      US: new AgencySync({ ...options, source: 'US' }),
      EU: new AgencySync({ ...options, source: 'EU' }),
    };
  }

  getNowMs(): number {
    return this.cache.clock.getNowMs();
  }

  getSnapshot(): CatalogSnapshot {
    const { US, EU } = this.agencySyncs;
    return {
      events: this.publishedEvents,
      fetchStates: { US: US.getFetchState(), EU: EU.getFetchState() },
      isRefreshing: this.runningRefreshes.size > 0,
      backfillProgress: this.getBackfillProgress(),
    };
  }

  /** Joins an agency's running refresh. Older days continue to load after this resolves. */
  async refresh(): Promise<void> {
    const { syncedEvents } = this;
    for (const source of SOURCES) {
      if (!this.runningRefreshes.has(source)) {
        this.runningRefreshes.set(source, this.refreshAgency(source));
      }
    }
    this.publishSnapshot();
    await Promise.all(Array.from(this.runningRefreshes.values()));
    if (this.syncedEvents === syncedEvents) {
      this.listener.onSync({ withdrawals: [] });
    }
  }

  /** Never joins a foreground refresh, which can be waiting on a suspended timer. */
  async refreshInBackground(): Promise<void> {
    await Promise.all(
      Object.values(this.agencySyncs).map(agencySync =>
        agencySync.reloadRecent(BACKGROUND_CONTEXT).catch(error => agencySync.recordFailure(error)),
      ),
    );
    this.publishSnapshot();
  }

  /** Abandons the running refreshes and backfills without recording a failure. */
  abortForegroundLoads(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.runningRefreshes.clear();
    this.runningBackfills.clear();
    this.publishSnapshot();
  }

  *loadCachedDays(): Steps {
    yield* this.cache.readStoredDays();
    yield* this.publishEvents({ isResponseApplied: false });
  }

  private refreshAgency(source: Source): Promise<void> {
    const agencySync = this.agencySyncs[source];
    const load = async (context: RequestContext): Promise<void> => {
      const cursorUtc = agencySync.getUsableCursorUtc();
      if (cursorUtc === null || agencySync.isRecentReloadDue()) {
        await agencySync.reloadRecent(context);
      }
      await context.runSteps(this.loadCachedDays());
      if (cursorUtc !== null) {
        await agencySync.loadChanges(cursorUtc, context);
      }
      context.signal?.throwIfAborted();
      this.startBackfill(source);
    };
    return this.runInForeground(source, load, () => this.runningRefreshes.delete(source));
  }

  private startBackfill(source: Source): void {
    if (!this.runningBackfills.has(source)) {
      this.runningBackfills.set(source, { hasMissingDays: this.getLoadedFraction(source) < 1 });
      this.runInForeground(
        source,
        context => this.agencySyncs[source].loadOlderDays(context),
        () => this.runningBackfills.delete(source),
      );
    }
  }

  /** Never rejects: a failure of `load` becomes the fetch state of `source`. */
  private async runInForeground(
    source: Source,
    load: (context: RequestContext) => Promise<void>,
    onSettled: () => void,
  ): Promise<void> {
    const { signal } = this.abortController;
    await load(createForegroundContext(signal)).catch(error => {
      if (!signal.aborted) {
        this.agencySyncs[source].recordFailure(error);
      }
    });
    if (!signal.aborted) {
      onSettled();
      this.publishSnapshot();
    }
  }

  private *commitChanges(): Steps {
    yield* this.cache.evictOldEvents();
    yield* this.publishEvents({ isResponseApplied: true });
    yield* this.cache.saveChanges();
  }

  private *publishEvents({ isResponseApplied }: { isResponseApplied: boolean }): Steps {
    yield* this.cache.mergeChanges();
    const withdrawals = this.cache.takeWithdrawals();
    this.publishedEvents = this.cache.events;
    this.publishSnapshot();
    const hasNewEvents = isResponseApplied && this.publishedEvents !== this.syncedEvents;
    // Steps interleave, so any caller can be the first to publish a response's withdrawals.
    if (hasNewEvents || withdrawals.length > 0) {
      this.syncedEvents = this.publishedEvents;
      this.listener.onSync({ withdrawals });
    }
  }

  private publishSnapshot(): void {
    this.listener.onSnapshot(this.getSnapshot());
  }

  private getBackfillProgress(): number | null {
    const backfills = Array.from(this.runningBackfills.values());
    return backfills.some(({ hasMissingDays }) => hasMissingDays)
      ? (this.getLoadedFraction('US') + this.getLoadedFraction('EU')) / SOURCES.length
      : null;
  }

  private getLoadedFraction(source: Source): number {
    return getLoadedDayFraction(this.cache.syncStates[source], this.getNowMs());
  }
}
