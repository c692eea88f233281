import { clipRanges, splitRange, subtractRanges } from '@/domain/catalog/timeRanges';
import type { Report } from '@/domain/quakeEvent';
import { DAY_MS, getElapsedMs, HOUR_MS, MINUTE_MS, SECOND_MS, type TimeRange } from '@/domain/time';
import { getDayIndex } from '@/domain/utcDay';
import type { RequestContext } from '@/services/agencies/requestContext';
import type { CorrectedClock } from '@/services/CorrectedClock';

import { CACHE_DURATION_MS, getRecentRange, RECENT_RELOAD_INTERVAL_MS } from './cacheLimits';
import { CacheLoader, CURSOR_OVERLAP_MS, type CacheLoaderOptions } from './CacheLoader';
import type { SyncTracker } from './SyncTracker';

/** The same for every user, so that no request depends on an alert rule. */
export const STRONG_RELOAD = { minMagnitude: 5, intervalMs: HOUR_MS };

const OLDER_CHANGES_INTERVAL_MS = 5 * MINUTE_MS;

/** A poll or a background check can start this much before or after its nominal time. */
const SCHEDULE_TOLERANCE_MS = 30 * SECOND_MS;

/** Each slice asks only for the magnitudes that a full cache still keeps. */
const MAX_SLICE_DURATION_MS = 8 * DAY_MS;

/** At most `maxUtc`, so that one record with a wrong timestamp cannot hide later changes. */
function getLatestUpdateUtc(reports: readonly Report[], maxUtc: number): number {
  const latestUtc = reports.reduce((latest, report) => Math.max(latest, report.updatedUtc), 0);
  return Math.min(latestUtc, maxUtc);
}

/** Decides what to request from one agency. Each update rejects when a request fails. */
export class AgencySync {
  private readonly loader: CacheLoader;
  private readonly tracker: SyncTracker;
  private readonly clock: CorrectedClock;
  private olderChangesLoadedUtc: number | null = null;

  constructor(private readonly options: CacheLoaderOptions) {
    const { client, cache, clock } = options;
    this.loader = new CacheLoader(options);
    this.tracker = cache.syncTrackers[client.source];
    this.clock = clock;
    client.transport.retryAfterUtc = this.tracker.getState().retryAfterUtc;
  }

  recordFailure(error: unknown): void {
    this.tracker.recordFailure(error);
    this.recordRetryAfter();
  }

  /** True when the reload of the last 24 hours cannot wait for a poll in `pollIntervalMs`. */
  isRecentReloadDue(pollIntervalMs: number): boolean {
    const ageAtNextPollMs =
      this.getAgeMs(this.tracker.getState().recentReloadedUtc) + pollIntervalMs;
    return ageAtNextPollMs > RECENT_RELOAD_INTERVAL_MS + SCHEDULE_TOLERANCE_MS;
  }

  /** Loads the changes to the last 24 hours, or all of them. */
  async updateRecent(isFullReload: boolean, context: RequestContext): Promise<void> {
    const { offsetMs } = this.clock;
    const cursorUtc = this.getUsableCursorUtc();
    if (isFullReload || cursorUtc === null) {
      await this.reloadRecent(context);
    } else {
      await this.loadRecentChanges(cursorUtc, context);
    }
    if (this.clock.offsetMs !== offsetMs) {
      // A response corrected the clock, so the requested range was not the last 24 hours.
      this.tracker.clearRecentCursor();
      await this.reloadRecent(context);
    }
  }

  /** A failed verification leaves the fetch state alone, since the last 24 hours are up to date. */
  async updateInBackground(isFullReload: boolean, context: RequestContext): Promise<void> {
    try {
      await this.updateRecent(isFullReload, context);
    } catch (error) {
      this.recordFailure(error);
      throw error;
    }
    await this.verifyStrongReports(context).finally(() => this.recordRetryAfter());
  }

  /** Needs every stored day read. Loads the changes, then the missing and expired ranges. */
  async updateOlderDays(context: RequestContext): Promise<void> {
    const nowUtc = this.clock.getNowUtc();
    const range = {
      fromUtc: nowUtc - CACHE_DURATION_MS,
      toUtc: getRecentRange(nowUtc).fromUtc - 1,
    };
    const verifiedRanges = clipRanges(this.tracker.getVerifiedRanges(nowUtc), range);
    if (this.isDue(this.olderChangesLoadedUtc, OLDER_CHANGES_INTERVAL_MS)) {
      await this.loadOlderChanges(verifiedRanges, context);
      this.olderChangesLoadedUtc = nowUtc;
    }
    for (const dueRange of subtractRanges([range], verifiedRanges)) {
      for (const slice of splitRange(dueRange, MAX_SLICE_DURATION_MS)) {
        await this.loader.reloadRange(slice, context);
      }
    }
  }

  /** Finds withdrawn strong events, which the changes do not list. Does nothing until it is due. */
  private async verifyStrongReports(context: RequestContext): Promise<void> {
    const { minMagnitude, intervalMs } = STRONG_RELOAD;
    if (!this.isDue(this.tracker.getState().strongReloadedUtc, intervalMs)) {
      return;
    }
    const { cache, client } = this.options;
    const startUtc = this.clock.getNowUtc();
    const range = getRecentRange(startUtc);
    const reports = await this.loader.loadStrongReports(range, minMagnitude, context);
    const listedIds = new Set(reports.map(report => report.id));
    const hasUnlistedReport = cache.reportCaches[client.source]
      .getReports(range)
      .some(report => report.magnitude >= minMagnitude && !listedIds.has(report.id));
    if (hasUnlistedReport) {
      // Only the whole day tells a withdrawal from a revision to below `minMagnitude`.
      await this.reloadRecent(context);
    }
    this.tracker.recordStrongReload(startUtc);
  }

  private async reloadRecent(context: RequestContext): Promise<void> {
    const startUtc = this.clock.getNowUtc();
    const range = getRecentRange(startUtc);
    await context.runSteps(this.options.cache.readStoredDays(getDayIndex(range.fromUtc)));
    const reports = await this.loader.reloadRange(range, context);
    // A response can set the clock back to before `startUtc`.
    const maxUtc = Math.min(startUtc, this.clock.getNowUtc());
    const cursorUtc = reports.length > 0 ? getLatestUpdateUtc(reports, maxUtc) : maxUtc;
    this.tracker.recordRecentReload(startUtc, cursorUtc);
    this.olderChangesLoadedUtc = null;
  }

  private async loadRecentChanges(cursorUtc: number, context: RequestContext): Promise<void> {
    const startUtc = this.clock.getNowUtc();
    const reports = await this.loader.loadChanges(getRecentRange(startUtc), cursorUtc, context);
    this.tracker.recordRecentChanges(Math.max(cursorUtc, getLatestUpdateUtc(reports, startUtc)));
  }

  /** The older cursor stops at the recent one, since a recent report later becomes an older one. */
  private async loadOlderChanges(ranges: TimeRange[], context: RequestContext): Promise<void> {
    const { olderCursorUtc, recentCursorUtc } = this.tracker.getState();
    if (olderCursorUtc === null) {
      return;
    }
    for (const range of ranges) {
      await this.loader.loadChanges(range, olderCursorUtc, context);
    }
    this.tracker.recordOlderChanges(recentCursorUtc ?? olderCursorUtc);
  }

  private recordRetryAfter(): void {
    this.tracker.recordRetryAfter(this.options.client.transport.retryAfterUtc);
  }

  /** Null when there is no cursor within the last 24 hours. */
  private getUsableCursorUtc(): number | null {
    const { recentCursorUtc } = this.tracker.getState();
    const ageMs = this.clock.getNowUtc() - (recentCursorUtc ?? -Infinity);
    return ageMs >= -CURSOR_OVERLAP_MS && ageMs <= DAY_MS ? recentCursorUtc : null;
  }

  private isDue(lastUtc: number | null, intervalMs: number): boolean {
    return this.getAgeMs(lastUtc) >= intervalMs - SCHEDULE_TOLERANCE_MS;
  }

  private getAgeMs(timeUtc: number | null): number {
    return getElapsedMs(timeUtc ?? -Infinity, this.clock.getNowUtc());
  }
}
