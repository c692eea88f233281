import { SOURCES, type Source } from './quakeEvent';
import { TIER_LIMITS } from './tiers';
import { MINUTE_MS } from './time';

export interface FetchState {
  source: Source;
  lastSuccessAt: number | null;
  /** Technical description of the last failure; null after a success. Not user text. */
  lastError: string | null;
}

export type FetchStates = Record<Source, FetchState>;

/** `ageMs` is the time since the last successful refresh. */
export type CatalogStatus =
  | { kind: 'loading' }
  | { kind: 'updated'; ageMs: number }
  | { kind: 'partial'; ageMs: number; failedSource: Source }
  | { kind: 'offline'; ageMs: number }
  | { kind: 'error' };

/** Older data has missed a refresh on either tier. */
const MAX_LIVE_AGE_MS = TIER_LIMITS.free.refreshIntervalMs + MINUTE_MS;

export function getLastSuccessAt(
  states: Record<Source, Pick<FetchState, 'lastSuccessAt'>>,
): number | null {
  const successTimes = SOURCES.flatMap(source => states[source].lastSuccessAt ?? []);
  return successTimes.length > 0 ? Math.max(...successTimes) : null;
}

function getFailedSources(fetchStates: FetchStates): Source[] {
  return SOURCES.filter(source => fetchStates[source].lastError !== null);
}

export function getCatalogStatus(fetchStates: FetchStates, nowMs: number): CatalogStatus {
  const failedSources = getFailedSources(fetchStates);
  const hasEverySourceFailed = failedSources.length === SOURCES.length;
  const lastSuccessAt = getLastSuccessAt(fetchStates);
  if (lastSuccessAt === null) {
    return { kind: hasEverySourceFailed ? 'error' : 'loading' };
  }
  const ageMs = Math.max(0, nowMs - lastSuccessAt);
  if (hasEverySourceFailed) {
    return { kind: 'offline', ageMs };
  }
  return failedSources.length > 0
    ? { kind: 'partial', ageMs, failedSource: failedSources[0] }
    : { kind: 'updated', ageMs };
}

/**
 * The time that periods count back from: `nowMs` while the data is live, and otherwise the last
 * successful refresh, so that a day-old cache still shows.
 */
export function getReferenceTimeUtc(fetchStates: FetchStates, nowMs: number): number {
  const lastSuccessAt = getLastSuccessAt(fetchStates) ?? nowMs;
  const isLive =
    getFailedSources(fetchStates).length < SOURCES.length &&
    nowMs - lastSuccessAt <= MAX_LIVE_AGE_MS;
  return isLive ? Math.max(nowMs, lastSuccessAt) : lastSuccessAt;
}
