import { getLastSuccessUtc } from '@/domain/catalog/catalogStatus';
import type { LoadedRange } from '@/domain/catalog/coverage';
import { EventMerger } from '@/domain/catalog/EventMerger';
import { clipRanges, subtractRanges } from '@/domain/catalog/timeRanges';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import {
  countEventsAfter,
  getEventReports,
  mapSources,
  SOURCES,
  type QuakeEvent,
  type Report,
  type Source,
} from '@/domain/quakeEvent';
import { type TimeRange } from '@/domain/time';
import { getDayIndex, getDayRange, listDayIndices } from '@/domain/utcDay';
import { forEachInSteps, runToCompletion, type Steps } from '@/scheduling/steps';
import type { CorrectedClock } from '@/services/CorrectedClock';
import type { CatalogStorage } from '@/storage/CatalogStorage';

import {
  CACHE_DURATION_MS,
  getRecentRange,
  MAX_CACHED_EVENT_COUNT,
  planEviction,
} from './cacheLimits';
import { ReportCache } from './ReportCache';
import { SyncTracker } from './SyncTracker';

/**
 * Both agencies' reports and the events derived from them. Pending work is kept in fields, not in
 * the generators, so that the agencies' steps can interleave and an abandoned run loses nothing.
 */
export class EventCache {
  readonly syncTrackers: Record<Source, SyncTracker>;
  readonly reportCaches: Record<Source, ReportCache>;

  private readonly merger = new EventMerger();
  /** The lowest magnitude kept, by day index, on the days that a full cache has reduced. */
  private readonly magnitudeFloors: Map<number, number>;
  private readonly withdrawnReports: Report[] = [];
  /** The events lack the stored reports from before this time. */
  private readFromUtc: number;

  /** Reads and merges the 24 hours before the last successful refresh. */
  constructor(
    private readonly storage: CatalogStorage,
    private readonly clock: CorrectedClock,
  ) {
    const { syncStates, magnitudeFloors } = storage.openManifest();
    this.magnitudeFloors = new Map(magnitudeFloors);
    this.syncTrackers = mapSources(source => new SyncTracker(source, syncStates[source]));
    this.reportCaches = mapSources(source => this.createReportCache(source));

    this.readFromUtc = getRecentRange(getLastSuccessUtc(syncStates) ?? clock.getNowUtc()).fromUtc;
    runToCompletion(this.readStoredDays(getDayIndex(this.readFromUtc)));
    runToCompletion(this.merger.mergeChanges(this.readFromUtc));
  }

  /** Newest first. Consistent with the reports whenever `mergeChanges` has just finished. */
  getEvents(): readonly QuakeEvent[] {
    return this.merger.events;
  }

  hasUnreadDays(): boolean {
    return this.readFromUtc > -Infinity;
  }

  getLoadedRanges(): LoadedRange[] {
    const reducedDays = Array.from(this.magnitudeFloors, ([dayIndex, minMagnitude]) => ({
      ...getDayRange(dayIndex),
      minMagnitude,
    }));
    return SOURCES.flatMap(source => {
      const { loadedRanges } = this.syncTrackers[source].getState();
      return clipRanges(loadedRanges, { fromUtc: this.readFromUtc, toUtc: Infinity })
        .flatMap(range => [
          ...subtractRanges([{ ...range, minMagnitude: MIN_MAGNITUDE }], reducedDays),
          ...clipRanges(reducedDays, range),
        ])
        .map(range => ({ ...range, source }));
    });
  }

  /** The lowest magnitude that the cache keeps anywhere in `range`. */
  getMinMagnitude(range: TimeRange): number {
    const floors = listDayIndices(range).map(dayIndex => this.magnitudeFloors.get(dayIndex));
    return Math.min(...floors.map(floor => floor ?? MIN_MAGNITUDE));
  }

  *readStoredDays(firstDayIndex: number): Steps {
    for (const reportCache of Object.values(this.reportCaches)) {
      for (const dayIndex of reportCache.listUnreadDays()) {
        if (dayIndex >= firstDayIndex) {
          reportCache.readDay(dayIndex);
          yield;
        }
      }
    }
  }

  *readAllDays(): Steps {
    yield* this.readStoredDays(-Infinity);
    yield* this.mergeChanges();
    this.readFromUtc = -Infinity;
  }

  upsertReport(report: Report): void {
    if (this.isBelowFloor(report)) {
      this.removeReport(report);
    } else {
      this.reportCaches[report.source].upsertReport(report);
    }
  }

  /** Does nothing when `report` has been replaced, since that version is newer than the caller's. */
  withdrawReport(report: Report): void {
    if (this.reportCaches[report.source].findReport(report.id) === report) {
      this.withdrawnReports.push(report);
      this.removeReport(report);
    }
  }

  /** Returns the reports that were withdrawn since the previous call. */
  takeWithdrawnReports(): Report[] {
    return this.withdrawnReports.splice(0);
  }

  *mergeChanges(): Steps {
    // The other agency's steps can add reports while this run is suspended.
    while (this.merger.hasPendingChanges()) {
      yield* this.merger.mergeChanges();
    }
  }

  /** Call only after a successful response, which has verified the clock. */
  *evictEvents(): Steps {
    const nowUtc = this.clock.getNowUtc();
    yield* this.evictEventsBefore(nowUtc - CACHE_DURATION_MS);
    yield* this.mergeChanges();
    if (this.getEvents().length > MAX_CACHED_EVENT_COUNT) {
      yield* this.evictWeakestEvents(nowUtc);
    }
  }

  *saveChanges(): Steps {
    for (const source of SOURCES) {
      yield* this.reportCaches[source].saveDays();
    }
    this.saveManifest();
  }

  /** Waits for every day to be saved, so that a stored cursor is never ahead of the reports. */
  saveManifest(): void {
    if (!SOURCES.some(source => this.reportCaches[source].hasUnsavedDays())) {
      this.storage.writeManifest({
        clockOffsetMs: this.clock.offsetMs,
        syncStates: mapSources(source => this.syncTrackers[source].getState()),
        magnitudeFloors: Array.from(this.magnitudeFloors),
      });
    }
  }

  private *evictEventsBefore(cutoffUtc: number): Steps {
    const firstDayIndex = getDayIndex(cutoffUtc);
    for (const source of SOURCES) {
      this.reportCaches[source].removeUnreadDaysBefore(firstDayIndex);
      this.syncTrackers[source].removeRange({ fromUtc: -Infinity, toUtc: cutoffUtc - 1 });
    }
    for (const dayIndex of this.magnitudeFloors.keys()) {
      if (dayIndex < firstDayIndex) {
        this.magnitudeFloors.delete(dayIndex);
      }
    }
    yield* this.mergeChanges();
    const events = this.getEvents();
    yield* this.removeReports(events.slice(countEventsAfter(events, cutoffUtc - 1)), () => true);
  }

  private *evictWeakestEvents(nowUtc: number): Steps {
    const { minMagnitude, toUtc } = planEviction(this.getEvents(), nowUtc);
    for (const dayIndex of listDayIndices({ fromUtc: nowUtc - CACHE_DURATION_MS, toUtc })) {
      const floor = this.magnitudeFloors.get(dayIndex) ?? MIN_MAGNITUDE;
      this.magnitudeFloors.set(dayIndex, Math.max(floor, minMagnitude));
    }
    yield* this.removeReports(this.getEvents(), report => this.isBelowFloor(report));
  }

  private removeReports(
    events: readonly QuakeEvent[],
    isMatch: (report: Report) => boolean,
  ): Steps {
    return forEachInSteps(events, event =>
      getEventReports(event)
        .filter(isMatch)
        .forEach(report => this.removeReport(report)),
    );
  }

  private removeReport({ source, id }: Report): void {
    this.reportCaches[source].removeReport(id);
  }

  private isBelowFloor({ magnitude, timeUtc }: Report): boolean {
    return magnitude < (this.magnitudeFloors.get(getDayIndex(timeUtc)) ?? -Infinity);
  }

  private createReportCache(source: Source): ReportCache {
    return new ReportCache(source, this.storage, {
      onReportAdded: report => this.merger.addReport(report),
      onReportRemoved: report => this.merger.removeReport(report),
      onCorruptDay: dayIndex => this.syncTrackers[source].recordCorruptRange(getDayRange(dayIndex)),
    });
  }
}
