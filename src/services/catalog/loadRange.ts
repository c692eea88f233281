import { findGaps, type LoadedRange, type ReportScope } from '@/domain/catalog/coverage';
import { EventMerger } from '@/domain/catalog/EventMerger';
import { clipRanges } from '@/domain/catalog/timeRanges';
import { getEventReports, type QuakeEvent, type Report, type Source } from '@/domain/quakeEvent';
import { forEachInSteps, type Steps } from '@/scheduling/steps';
import type { AgencyClients, ReportPage } from '@/services/agencies/AgencyClient';
import { createForegroundContext } from '@/services/agencies/requestContext';

export interface RangeResult {
  /** Merged, newest first. */
  events: readonly QuakeEvent[];
  loadedRanges: readonly LoadedRange[];
}

interface RangeLoadOptions {
  signal?: AbortSignal;
  /** An earlier result for the same magnitudes. Only the times that it lacks are loaded. */
  previousResult?: RangeResult;
  /** Receives the result so far after each page. */
  onPage?: (result: RangeResult) => void;
}

export function isRangeLoaded(request: ReportScope, result: RangeResult | undefined): boolean {
  const loadedRanges = result?.loadedRanges ?? [];
  return request.sources.every(source => findGaps(loadedRanges, source, request).length === 0);
}

/**
 * Loads the events of `request`, newest first, without touching the cache. When a source fails,
 * the others finish and the load then rejects with its `AgencyError`.
 */
export async function loadRange(
  clients: AgencyClients,
  request: ReportScope,
  { signal, previousResult, onPage }: RangeLoadOptions = {},
): Promise<RangeResult> {
  const { fromUtc, toUtc, minMagnitude } = request;
  if (!(fromUtc < toUtc)) {
    throw new RangeError(`fromUtc must be less than toUtc, received ${fromUtc} and ${toUtc}`);
  }
  const context = createForegroundContext(signal);
  const merger = new EventMerger();
  const reportIds = new Set<string>();
  const loadedParts = new Map<LoadedRange, LoadedRange[]>();

  function getResult(): RangeResult {
    const previousRanges = previousResult?.loadedRanges ?? [];
    return { events: merger.events, loadedRanges: previousRanges.concat(...loadedParts.values()) };
  }

  /** Pages overlap and exceed `request`. */
  function addReport(report: Report): void {
    const isInRange = report.timeUtc >= fromUtc && report.timeUtc <= toUtc;
    if (isInRange && !reportIds.has(report.id)) {
      reportIds.add(report.id);
      merger.addReport(report);
    }
  }

  function* applyPage({ reports, completeFromUtc }: ReportPage, slice: LoadedRange): Steps {
    yield* forEachInSteps(reports, addReport);
    yield* merger.mergeChanges();
    loadedParts.set(slice, clipRanges([slice], { fromUtc: completeFromUtc, toUtc }));
    onPage?.(getResult());
  }

  async function loadSource(source: Source): Promise<void> {
    const gaps = findGaps(previousResult?.loadedRanges ?? [], source, request);
    for (const gap of gaps) {
      const slice = { ...gap, source, minMagnitude };
      await clients[source].fetchReports(slice, context, page => applyPage(page, slice));
    }
  }

  await context.runSteps(
    forEachInSteps(previousResult?.events ?? [], event =>
      getEventReports(event).forEach(addReport),
    ),
  );
  const outcomes = await Promise.allSettled(request.sources.map(loadSource));
  const failure = outcomes.find(outcome => outcome.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
  await context.runSteps(merger.mergeChanges());
  return getResult();
}
