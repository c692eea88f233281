import { SOURCES, type Source } from '../quakeEvent';

/** The outcome of an agency's requests for the last 24 hours. */
export interface FetchState {
  source: Source;
  lastSuccessAt: number | null;
  /** Technical description of the last failure; null after a success. Not user text. */
  lastError: string | null;
}

export type FetchStates = Record<Source, FetchState>;

/** `refreshing` and `retrying` concern the last 24 hours, before and after a failed attempt. */
export type SyncActivity = 'idle' | 'refreshing' | 'retrying' | 'loadingOlderDays';

export interface CatalogActivity {
  activities: Record<Source, SyncActivity>;
  /** True from a launch until the older days have been read from storage. */
  hasUnreadDays: boolean;
}

/** Whether more reports of `sources` are expected without any action by the user. */
export function isCatalogLoading(
  { activities, hasUnreadDays }: CatalogActivity,
  sources: readonly Source[] = SOURCES,
): boolean {
  return (
    hasUnreadDays ||
    sources.some(source => ['refreshing', 'loadingOlderDays'].includes(activities[source]))
  );
}

/** `ageMs` is the time since the last successful refresh. */
export type CatalogStatus =
  | { kind: 'loading' }
  | { kind: 'updated'; ageMs: number }
  | { kind: 'partial'; ageMs: number; failedSource: Source }
  | { kind: 'offline'; ageMs: number }
  | { kind: 'error' };

export function getLastSuccessUtc(
  states: Record<Source, Pick<FetchState, 'lastSuccessAt'>>,
): number | null {
  const successTimes = SOURCES.flatMap(source => states[source].lastSuccessAt ?? []);
  return successTimes.length > 0 ? Math.max(...successTimes) : null;
}

export function getCatalogStatus(fetchStates: FetchStates, nowUtc: number): CatalogStatus {
  const failedSources = SOURCES.filter(source => fetchStates[source].lastError !== null);
  const hasEverySourceFailed = failedSources.length === SOURCES.length;
  const lastSuccessAt = getLastSuccessUtc(fetchStates);
  if (lastSuccessAt === null) {
    return { kind: hasEverySourceFailed ? 'error' : 'loading' };
  }
  const ageMs = Math.max(0, nowUtc - lastSuccessAt);
  if (hasEverySourceFailed) {
    return { kind: 'offline', ageMs };
  }
  return failedSources.length > 0
    ? { kind: 'partial', ageMs, failedSource: failedSources[0] }
    : { kind: 'updated', ageMs };
}

/**
 * Periods count back from the last successful refresh, so that a day-old cache still shows and
 * nothing is redrawn between refreshes.
 */
export function getReferenceTimeUtc(fetchStates: FetchStates, nowUtc: number): number {
  return getLastSuccessUtc(fetchStates) ?? nowUtc;
}
