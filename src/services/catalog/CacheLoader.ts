import { clipRanges } from '@/domain/catalog/timeRanges';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import type { Report, Source } from '@/domain/quakeEvent';
import { DAY_MS, getDurationMs, MINUTE_MS, type TimeRange } from '@/domain/time';
import { forEachInSteps, type Steps } from '@/scheduling/steps';
import type { AgencyClient, ReportPage } from '@/services/agencies/AgencyClient';
import { AgencyError } from '@/services/agencies/AgencyError';
import type { AgencyQuery } from '@/services/agencies/agencyQuery';
import type { RequestContext } from '@/services/agencies/requestContext';
import type { CorrectedClock } from '@/services/CorrectedClock';

import type { EventCache } from './EventCache';

/** A change can become searchable some minutes after its timestamp. */
export const CURSOR_OVERLAP_MS = 10 * MINUTE_MS;

/** Widens a query, so that a time revised to just outside its range is not a withdrawal. */
const REVISION_MARGIN_MS = MINUTE_MS;

/** An agency's M4.95 is the app's M5.0. */
const ROUNDING_MARGIN = 0.05;

/** The longest time for which a withdrawal can go unnoticed after an event's first day. */
const VERIFICATION_DURATION_MS = 14 * DAY_MS;

/** An empty response for a range with this many cached reports is an agency's error. */
export const MIN_IMPLAUSIBLE_WITHDRAWAL_COUNT = 20;

export interface CacheLoaderOptions {
  client: AgencyClient;
  cache: EventCache;
  clock: CorrectedClock;
  /** Merges, publishes and stores what a page changed. */
  commitChanges(): Steps;
}

export function createQuery(range: TimeRange, minMagnitude: number): AgencyQuery {
  return {
    fromUtc: range.fromUtc - REVISION_MARGIN_MS,
    toUtc: range.toUtc + REVISION_MARGIN_MS,
    minMagnitude: Math.max(MIN_MAGNITUDE, minMagnitude - ROUNDING_MARGIN),
  };
}

/**
 * Loads ranges from one agency into the cache, committing each page as it arrives. Each load
 * resolves with the reports that it received, and rejects when a request fails.
 */
export class CacheLoader {
  private readonly source: Source;

  constructor(private readonly options: CacheLoaderOptions) {
    this.source = options.client.source;
  }

  /** Loads the reports of `range` that were added or revised after `cursorUtc`. */
  loadChanges(range: TimeRange, cursorUtc: number, context: RequestContext): Promise<Report[]> {
    const { client, cache } = this.options;
    const updatedAfterUtc = cursorUtc - CURSOR_OVERLAP_MS;
    const query = { ...createQuery(range, cache.getMinMagnitude(range)), updatedAfterUtc };
    // A report is published after its origin time, so the changes include every later event.
    const newRange = { ...range, fromUtc: Math.max(range.fromUtc, updatedAfterUtc) };
    return client.fetchReports(query, context, page => this.applyPage(page, newRange));
  }

  /** Loads the reports of `range` from `minMagnitude` up, and withdraws none. */
  loadStrongReports(
    range: TimeRange,
    minMagnitude: number,
    context: RequestContext,
  ): Promise<Report[]> {
    const query = createQuery(range, minMagnitude);
    return this.options.client.fetchReports(query, context, page => this.applyPage(page, null));
  }

  /** Loads all of `range`, and withdraws the cached reports that the agency no longer lists. */
  reloadRange(range: TimeRange, context: RequestContext): Promise<Report[]> {
    const { client, cache } = this.options;
    const cachedReports = cache.reportCaches[this.source].getReports(range);
    const unlistedReports = new Map(cachedReports.map(report => [report.id, report]));
    return client.fetchReports(createQuery(range, cache.getMinMagnitude(range)), context, page =>
      this.applyReloadPage(page, range, unlistedReports),
    );
  }

  private *applyPage(page: ReportPage, loadedRange: TimeRange | null): Steps {
    const { cache, commitChanges } = this.options;
    yield* forEachInSteps(page.reports, report => cache.upsertReport(report));
    if (loadedRange) {
      this.recordLoadedPart(loadedRange, page.completeFromUtc);
    }
    yield* commitChanges();
  }

  private *applyReloadPage(
    page: ReportPage,
    range: TimeRange,
    unlistedReports: Map<string, Report>,
  ): Steps {
    const { cache, clock, commitChanges } = this.options;
    const isEmpty = page.recordCount === 0;
    if (isEmpty && unlistedReports.size >= MIN_IMPLAUSIBLE_WITHDRAWAL_COUNT) {
      const detail = `no records for a range with ${unlistedReports.size} cached reports`;
      throw new AgencyError(this.source, 'malformed', detail);
    }
    yield* forEachInSteps(page.reports, report => {
      cache.upsertReport(report);
      unlistedReports.delete(report.id);
    });
    page.skippedIds.forEach(id => unlistedReports.delete(id));
    if (page.hasUnidentifiedRecord || page.isOutdated) {
      unlistedReports.clear();
    }

    const verifiedFromUtc = page.completeFromUtc + REVISION_MARGIN_MS;
    for (const report of unlistedReports.values()) {
      if (report.timeUtc >= verifiedFromUtc) {
        unlistedReports.delete(report.id);
        cache.withdrawReport(report);
        yield;
      }
    }

    // No real day is empty, so such a response is checked again on the next day.
    const isDoubtful = isEmpty && getDurationMs(range) >= DAY_MS;
    const expiryUtc = clock.getNowUtc() + (isDoubtful ? DAY_MS : VERIFICATION_DURATION_MS);
    const verifiedRange = this.recordLoadedPart(range, verifiedFromUtc);
    if (verifiedRange) {
      cache.syncTrackers[this.source].addVerifiedRange(verifiedRange, expiryUtc);
    }
    yield* commitChanges();
  }

  /** Records and returns the part of `range` between `fromUtc` and the present, if it has one. */
  private recordLoadedPart(range: TimeRange, fromUtc: number): TimeRange | undefined {
    const tracker = this.options.cache.syncTrackers[this.source];
    const nowUtc = this.options.clock.getNowUtc();
    const loadedPart = clipRanges([range], { fromUtc, toUtc: nowUtc }).at(0);
    if (loadedPart) {
      tracker.addLoadedRange(loadedPart);
    }
    if (range.toUtc >= nowUtc) {
      tracker.recordSuccess(nowUtc);
    }
    return loadedPart;
  }
}
