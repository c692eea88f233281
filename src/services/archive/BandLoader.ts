import { Mutex } from 'async-mutex';

import {
  getPartStartUtc,
  TOP_UP_INTERVAL_MS,
  type BandContent,
  type MagnitudeBand,
} from '@/domain/archive/archiveParts';
import { clipRanges, splitRange, uniteRanges } from '@/domain/catalog/timeRanges';
import { sliceEvents } from '@/domain/quakeEvent';
import { DAY_MS, getElapsedMs, type TimeRange } from '@/domain/time';
import { createTimeSlicer } from '@/scheduling/timeSlicing';
import type { AgencyClient } from '@/services/agencies/AgencyClient';
import { AgencyError } from '@/services/agencies/AgencyError';
import { MIN_IMPLAUSIBLE_WITHDRAWAL_COUNT } from '@/services/catalog/CacheLoader';
import type { Clock, LogError } from '@/services/device';
import { BandStorage, type ArchiveStorage } from '@/storage/BandStorage';

import { fetchBand } from './fetchBand';

/** USGS adds and revises events for about this long, so a top-up loads this period again. */
const REVIEW_DURATION_MS = 90 * DAY_MS;
/** A top-up after a long absence is stored in parts of this length, and resumes after the last. */
const TOP_UP_PART_DURATION_MS = 120 * DAY_MS;

interface BandLoaderDependencies {
  client: AgencyClient;
  storage: ArchiveStorage;
  clock: Clock;
  logError: LogError;
  onChange: (content: BandContent | undefined) => void;
}

/** `addition` replaces the events in its range, which must overlap or adjoin that of `content`. */
function addContent(content: BandContent | undefined, addition: BandContent): BandContent {
  if (!content) {
    return addition;
  }
  const { fromUtc, toUtc } = addition.loadedRange;
  const newerEvents = sliceEvents(content.events, { fromUtc: toUtc + 1, toUtc: Infinity });
  const olderEvents = sliceEvents(content.events, { fromUtc: -Infinity, toUtc: fromUtc - 1 });
  return {
    events: newerEvents.concat(addition.events, olderEvents),
    loadedRange: uniteRanges([content.loadedRange, addition.loadedRange])[0],
  };
}

/** Keeps one band of the archive: a single range of time, which grows at both ends. */
export class BandLoader {
  private content: BandContent | undefined;
  private storedContentRead: Promise<void> | null = null;
  /** Later writes are skipped, since their manifest would include the chunk that is missing. */
  private hasWriteFailed = false;
  private readonly storage: BandStorage;
  private readonly downloadMutex = new Mutex();
  private readonly writeMutex = new Mutex();

  constructor(
    readonly band: MagnitudeBand,
    private readonly dependencies: BandLoaderDependencies,
  ) {
    this.storage = new BandStorage(dependencies.storage, band.id);
  }

  /** Reads once. A corrupt band counts as empty, and is downloaded again. */
  readStoredContent(runSteps = createTimeSlicer()): Promise<void> {
    this.storedContentRead ??= this.storage.readContent(runSteps).then(
      content => content && this.setContent(content),
      error => this.dependencies.logError(`Archive band ${this.band.id} is unreadable`, error),
    );
    return this.storedContentRead;
  }

  /** Downloads what the band lacks from `fromUtc` on. What arrived before a failure is kept. */
  async downloadFrom(fromUtc: number, signal?: AbortSignal): Promise<void> {
    await this.readStoredContent();
    // A short part does not wait for the download of a longer one that already includes it.
    if (!this.isTopUpDue() && !this.findOlderGap(fromUtc)) {
      return;
    }
    await this.downloadMutex.runExclusive(async () => {
      signal?.throwIfAborted();
      try {
        await this.topUpContent(signal);
        const gap = this.findOlderGap(fromUtc);
        if (gap) {
          const onPage = (page: BandContent): void => this.applyAddition(page);
          await fetchBand(this.dependencies.client, this.band, gap, { signal, onPage });
        }
      } finally {
        await this.writeMutex.waitForUnlock();
      }
    });
  }

  /** Empties the band in memory, once its reads and writes have ended. */
  async resetContent(): Promise<void> {
    await this.storedContentRead;
    await this.downloadMutex.waitForUnlock();
    this.hasWriteFailed = false;
    this.setContent(undefined);
  }

  private isTopUpDue(): boolean {
    const nowUtc = this.dependencies.clock.getNowUtc();
    return getElapsedMs(this.content?.loadedRange.toUtc ?? nowUtc, nowUtc) > TOP_UP_INTERVAL_MS;
  }

  private findOlderGap(fromUtc: number): TimeRange | null {
    const toUtc = this.content
      ? this.content.loadedRange.fromUtc - 1
      : this.dependencies.clock.getNowUtc();
    return fromUtc <= toUtc ? { fromUtc, toUtc } : null;
  }

  private async topUpContent(signal?: AbortSignal): Promise<void> {
    if (!this.content || !this.isTopUpDue()) {
      return;
    }
    const nowUtc = this.dependencies.clock.getNowUtc();
    const startUtc = getPartStartUtc(this.band.longestPart, nowUtc);
    const { events, loadedRange: storedRange } = this.content;
    const loadedRange = clipRanges([storedRange], { fromUtc: startUtc, toUtc: nowUtc }).at(0);
    this.setContent(loadedRange && { events: sliceEvents(events, loadedRange), loadedRange });
    this.queueWrite(() => this.storage.removeBefore(loadedRange?.fromUtc ?? Infinity, storedRange));
    if (!loadedRange) {
      return;
    }
    const fromUtc = Math.max(loadedRange.fromUtc, loadedRange.toUtc - REVIEW_DURATION_MS);
    for (const range of splitRange({ fromUtc, toUtc: nowUtc }, TOP_UP_PART_DURATION_MS).reverse()) {
      const addition = await fetchBand(this.dependencies.client, this.band, range, { signal });
      const storedCount = sliceEvents(events, range).length;
      if (addition.events.length === 0 && storedCount >= MIN_IMPLAUSIBLE_WITHDRAWAL_COUNT) {
        throw new AgencyError('US', 'malformed', `no records for ${storedCount} archived reports`);
      }
      this.applyAddition(addition);
    }
  }

  private applyAddition(addition: BandContent): void {
    const content = addContent(this.content, addition);
    this.setContent(content);
    this.queueWrite(() =>
      this.storage.writeContent(content, addition.loadedRange, createTimeSlicer()),
    );
  }

  private queueWrite(writeChange: () => Promise<void>): void {
    this.writeMutex.runExclusive(async () => {
      try {
        if (!this.hasWriteFailed) {
          await writeChange();
        }
      } catch (error) {
        this.hasWriteFailed = true;
        this.dependencies.logError(`Writing archive band ${this.band.id} failed`, error);
      }
    });
  }

  private setContent(content: BandContent | undefined): void {
    this.content = content;
    this.dependencies.onChange(content);
  }
}
