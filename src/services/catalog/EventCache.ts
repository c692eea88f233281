import { getLastSuccessAt } from '@/domain/catalog/catalogStatus';
import { findPartner, remergeEvents } from '@/domain/catalog/remergeEvents';
import {
  getEventReports,
  SOURCES,
  type QuakeEvent,
  type Report,
  type Source,
} from '@/domain/quakeEvent';
import type { TimeRange } from '@/domain/time';
import { getDayIndex } from '@/domain/utcDay';
import { runToCompletion, type Steps } from '@/scheduling/steps';
import type { Clock } from '@/services/device';
import { CatalogStorage, type SyncState } from '@/storage/CatalogStorage';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

import {
  CACHE_DURATION_MS,
  FUTURE_MARGIN_MS,
  MAX_CACHED_EVENT_COUNT,
  RECENT_DURATION_MS,
} from './cacheLimits';
import { CorrectedClock } from './CorrectedClock';
import { ReportCache } from './ReportCache';

export interface Withdrawal {
  report: Report;
  /** The other agency's report that `report` was merged with when it was withdrawn. */
  partner: Report | null;
}

/**
 * Both agencies' reports and the events derived from them. Pending work is kept in fields, not in
 * the generators, so that the agencies' steps can interleave and an abandoned run loses nothing.
 */
export class EventCache {
  readonly clock: CorrectedClock;
  readonly syncStates: Record<Source, SyncState>;
  readonly reportCaches: Record<Source, ReportCache>;
  /** Newest first. Consistent with the reports whenever `mergeChanges` has just finished. */
  events: readonly QuakeEvent[] = [];

  private readonly storage: CatalogStorage;
  private readonly changedRangesByDay = new Map<number, TimeRange>();
  private withdrawals: Withdrawal[] = [];

  /** Reads and merges the 24 hours before the last successful refresh. */
  constructor(cacheStorage: KeyValueStorage, deviceClock: Clock) {
    this.storage = new CatalogStorage(cacheStorage);
    const { clockOffsetMs, syncStates } = this.storage.openManifest();
    this.clock = new CorrectedClock(deviceClock, clockOffsetMs);
    this.syncStates = syncStates;
    this.reportCaches = { US: this.createReportCache('US'), EU: this.createReportCache('EU') };

    const lastSuccessAt = getLastSuccessAt(syncStates) ?? this.clock.getNowMs();
    const fromUtc = lastSuccessAt - RECENT_DURATION_MS;
    runToCompletion(this.readStoredDays(getDayIndex(fromUtc)));
    // The earlier part of the first day is left to the next `mergeChanges`.
    this.remergeRange({ fromUtc, toUtc: lastSuccessAt + FUTURE_MARGIN_MS });
  }

  *readStoredDays(firstDayIndex = -Infinity): Steps {
    for (const reportCache of Object.values(this.reportCaches)) {
      for (const dayIndex of reportCache.listUnreadDays()) {
        if (dayIndex >= firstDayIndex) {
          reportCache.readDay(dayIndex);
          yield;
        }
      }
    }
  }

  withdrawReport(report: Report): void {
    this.withdrawals.push({ report, partner: findPartner(this.events, report) });
    this.reportCaches[report.source].removeReport(report.id);
  }

  /** Returns the withdrawals since the previous call. */
  takeWithdrawals(): Withdrawal[] {
    return this.withdrawals.splice(0);
  }

  *mergeChanges(): Steps {
    // A Map iterator also visits the entries that are added while this generator is suspended.
    for (const [dayIndex, changedRange] of this.changedRangesByDay) {
      this.changedRangesByDay.delete(dayIndex);
      this.remergeRange(changedRange);
      yield;
    }
  }

  /** Call only after a successful response, which has verified the clock. */
  *evictOldEvents(): Steps {
    yield* this.mergeChanges();
    const cutoffUtc = this.clock.getNowMs() - CACHE_DURATION_MS;
    for (const source of SOURCES) {
      this.reportCaches[source].removeUnreadDaysBefore(getDayIndex(cutoffUtc));
    }
    const { events } = this;
    for (let index = events.length - 1; index >= 0; index -= 1) {
      if (index < MAX_CACHED_EVENT_COUNT && events[index].timeUtc >= cutoffUtc) {
        break;
      }
      for (const { source, id } of getEventReports(events[index])) {
        this.reportCaches[source].removeReport(id);
      }
      yield;
    }
  }

  /** Writes the manifest last, so that a stored cursor is never ahead of the stored reports. */
  *saveChanges(): Steps {
    for (const source of SOURCES) {
      yield* this.reportCaches[source].saveDays();
    }
    if (!SOURCES.some(source => this.reportCaches[source].hasUnsavedDays())) {
      const { clock, syncStates } = this;
      this.storage.writeManifest({ clockOffsetMs: clock.offsetMs, syncStates });
    }
  }

  private remergeRange(changedRange: TimeRange): void {
    const { US, EU } = this.reportCaches;
    this.events = remergeEvents(this.events, changedRange, range =>
      US.getReports(range).concat(EU.getReports(range)),
    );
  }

  private createReportCache(source: Source): ReportCache {
    return new ReportCache(source, this.storage, {
      onReportsChanged: range => this.addChangedRange(range),
      onCorruptDay: dayIndex => delete this.syncStates[source].dayLoadedAt[dayIndex],
    });
  }

  /** `range` lies within one UTC day. */
  private addChangedRange(range: TimeRange): void {
    const dayIndex = getDayIndex(range.fromUtc);
    const pendingRange = this.changedRangesByDay.get(dayIndex) ?? range;
    this.changedRangesByDay.set(dayIndex, {
      fromUtc: Math.min(pendingRange.fromUtc, range.fromUtc),
      toUtc: Math.max(pendingRange.toUtc, range.toUtc),
    });
  }
}
