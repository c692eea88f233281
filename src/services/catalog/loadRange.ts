import { isInsideBox, type BoundingBox } from '@/domain/boundingBox';
import { findGaps, type LoadedRange, type ReportScope } from '@/domain/catalog/coverage';
import { EventMerger } from '@/domain/catalog/EventMerger';
import { clipRanges, splitRange } from '@/domain/catalog/timeRanges';
import { getEventReports, type QuakeEvent, type Report, type Source } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';
import { forEachInSteps, type Steps } from '@/scheduling/steps';
import type { AgencyClients, ReportPage } from '@/services/agencies/AgencyClient';
import { createForegroundContext } from '@/services/agencies/requestContext';

export interface RangeRequest extends ReportScope {
  /** May cross the 180° meridian. */
  box?: BoundingBox;
}

export interface RangeResult {
  /** Merged, newest first. */
  events: readonly QuakeEvent[];
  loadedRanges: readonly LoadedRange[];
}

interface RangeLoadOptions {
  signal?: AbortSignal;
  /** An earlier result for the same magnitudes and box. Only the times that it lacks are loaded. */
  previousResult?: RangeResult;
  /** Receives the result so far after each page. */
  onPage?: (result: RangeResult) => void;
}

/** Bounds the agency's search time. The page size bounds the transfer time. */
const MAX_QUERY_DURATION_MS = 10 * 366 * DAY_MS;

/** A box can be centred on the user, so requests carry only the grid cells that it touches. */
const BOX_GRID_DEGREES = 5;

/** USGS takes a box across the 180° meridian as one whose east bound exceeds 180. */
function getQueryBox([west, south, east, north]: BoundingBox): BoundingBox {
  const roundDown = (degrees: number): number =>
    Math.floor(degrees / BOX_GRID_DEGREES) * BOX_GRID_DEGREES;
  const roundUp = (degrees: number): number => -roundDown(-degrees);
  return [
    roundDown(west),
    roundDown(south),
    roundUp(west <= east ? east : east + 360),
    roundUp(north),
  ];
}

export function isRangeLoaded(request: RangeRequest, result: RangeResult | undefined): boolean {
  const loadedRanges = result?.loadedRanges ?? [];
  return request.sources.every(source => findGaps(loadedRanges, source, request).length === 0);
}

/**
 * Loads the events of `request`, newest first, without touching the cache. When a source fails,
 * the others finish and the load then rejects with its `AgencyError`.
 */
export async function loadRange(
  clients: AgencyClients,
  request: RangeRequest,
  { signal, previousResult, onPage }: RangeLoadOptions = {},
): Promise<RangeResult> {
  const { fromUtc, toUtc, minMagnitude, box } = request;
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
    if (isInRange && !reportIds.has(report.id) && (!box || isInsideBox(report, box))) {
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
    for (const range of gaps.flatMap(gap => splitRange(gap, MAX_QUERY_DURATION_MS))) {
      const slice = { ...range, source, minMagnitude };
      const query = { ...slice, box: box && getQueryBox(box) };
      await clients[source].fetchReports(query, context, page => applyPage(page, slice));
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
