import type { FetchState } from '@/domain/catalog/catalogStatus';
import { subtractRanges, uniteRanges } from '@/domain/catalog/timeRanges';
import type { Source } from '@/domain/quakeEvent';
import { DAY_MS, floorTime, type TimeRange } from '@/domain/time';
import type { SyncState } from '@/storage/cacheManifest';

/** The only writer of one agency's sync state. */
export class SyncTracker {
  private lastError: string | null = null;

  constructor(
    private readonly source: Source,
    private state: SyncState,
  ) {}

  getState(): Readonly<SyncState> {
    return this.state;
  }

  getFetchState(): FetchState {
    const { source, lastError, state } = this;
    return { source, lastError, lastSuccessAt: state.lastSuccessAt };
  }

  /** The ranges that need no full reload yet, newest first. */
  getVerifiedRanges(nowUtc: number): TimeRange[] {
    return uniteRanges(this.state.verifiedRanges.filter(range => range.expiryUtc > nowUtc));
  }

  /** A page of the last 24 hours arrived. */
  recordSuccess(nowUtc: number): void {
    this.lastError = null;
    this.updateState({ lastSuccessAt: nowUtc });
  }

  /** A request for the last 24 hours failed. */
  recordFailure(error: unknown): void {
    this.lastError = String(error);
  }

  recordRetryAfter(retryAfterUtc: number): void {
    this.updateState({ retryAfterUtc });
  }

  recordRecentReload(startUtc: number, cursorUtc: number): void {
    this.updateState({
      recentReloadedUtc: startUtc,
      strongReloadedUtc: startUtc,
      recentCursorUtc: cursorUtc,
      olderCursorUtc: Math.min(this.state.olderCursorUtc ?? cursorUtc, cursorUtc),
    });
  }

  recordStrongReload(startUtc: number): void {
    this.updateState({ strongReloadedUtc: startUtc });
  }

  recordRecentChanges(cursorUtc: number): void {
    this.updateState({ recentCursorUtc: cursorUtc });
  }

  recordOlderChanges(cursorUtc: number): void {
    this.updateState({ olderCursorUtc: cursorUtc });
  }

  addLoadedRange(range: TimeRange): void {
    this.updateState({ loadedRanges: uniteRanges([...this.state.loadedRanges, range]) });
  }

  /** Rounds the expiry down to a UTC day, so that a day's reloads join into one range. */
  addVerifiedRange(range: TimeRange, latestExpiryUtc: number): void {
    const expiryUtc = floorTime(latestExpiryUtc, DAY_MS);
    const otherRanges = subtractRanges(this.state.verifiedRanges, [range]);
    const sameDayRanges = otherRanges.filter(other => other.expiryUtc === expiryUtc);
    this.updateState({
      verifiedRanges: [
        ...uniteRanges([...sameDayRanges, range]).map(united => ({ ...united, expiryUtc })),
        ...otherRanges.filter(other => other.expiryUtc !== expiryUtc),
      ],
    });
  }

  /** The cache no longer holds `range`. */
  removeRange(range: TimeRange): void {
    this.updateState({
      loadedRanges: subtractRanges(this.state.loadedRanges, [range]),
      verifiedRanges: subtractRanges(this.state.verifiedRanges, [range]),
    });
  }

  /** Makes `range` due for a full reload, whether it is recent or older. */
  recordCorruptRange(range: TimeRange): void {
    this.removeRange(range);
    this.clearRecentCursor();
  }

  /** Makes the last 24 hours due for a full reload. */
  clearRecentCursor(): void {
    this.updateState({ recentCursorUtc: null });
  }

  private updateState(changes: Partial<SyncState>): void {
    this.state = { ...this.state, ...changes };
  }
}
