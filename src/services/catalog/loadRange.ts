import { isInsideBox, type BoundingBox } from '@/domain/boundingBox';
import { mergeReportsInSteps } from '@/domain/catalog/mergeReports';
import type { QuakeEvent, Report, Source } from '@/domain/quakeEvent';
import { DAY_MS, type TimeRange } from '@/domain/time';
import type { Steps } from '@/scheduling/steps';
import { AgencyClient, type AgencyServices } from '@/services/agencies/AgencyClient';
import type { AgencyQuery } from '@/services/agencies/agencyQuery';
import { createForegroundContext } from '@/services/agencies/requestContext';

export interface RangeRequest extends TimeRange {
  minMagnitude: number;
  sources: readonly Source[];
  /** May cross the 180° meridian. */
  box?: BoundingBox;
}

export interface RangeLoadOptions {
  signal?: AbortSignal;
  /** Receives a fraction that rises to 1. */
  onProgress?: (fraction: number) => void;
}

export interface RangeResult {
  /** Merged, newest first. */
  events: QuakeEvent[];
  /** The agency whose reports are missing from `events` because a request to it failed. */
  failedSource: Source | null;
}

/** Bounds the agency's search time. The page size bounds the transfer time. */
const MAX_QUERY_DURATION_MS = 10 * 366 * DAY_MS;

/** A box can be centred on the user, so requests carry only the grid cells that it touches. */
const BOX_GRID_DEGREES = 5;

/** FDSN defines longitudes in [-180, 180], so a box across the meridian takes two queries. */
function getQueryBoxes(box: BoundingBox): BoundingBox[] {
  const [west, south, east, north] = box.map((degrees, index) => {
    const roundOutward = index < 2 ? Math.floor : Math.ceil;
    return roundOutward(degrees / BOX_GRID_DEGREES) * BOX_GRID_DEGREES;
  });
  if (box[0] <= box[2]) {
    return [[west, south, east, north]];
  }
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

function planQueries({ fromUtc, toUtc, minMagnitude, box }: RangeRequest): AgencyQuery[] {
  const queries: AgencyQuery[] = [];
  for (let endUtc = toUtc; endUtc > fromUtc; endUtc -= MAX_QUERY_DURATION_MS) {
    const startUtc = Math.max(fromUtc, endUtc - MAX_QUERY_DURATION_MS);
    for (const queryBox of box ? getQueryBoxes(box) : [undefined]) {
      queries.push({ fromUtc: startUtc, toUtc: endUtc, minMagnitude, box: queryBox });
    }
  }
  return queries;
}

/** Queries overlap and exceed `request`, so this removes duplicates and the excess. */
function* selectEvents(request: RangeRequest, batches: Report[][]): Steps<QuakeEvent[]> {
  const { fromUtc, toUtc, box } = request;
  const reportsById = new Map<string, Report>();
  for (const reports of batches) {
    for (const report of reports) {
      if (
        report.timeUtc >= fromUtc &&
        report.timeUtc <= toUtc &&
        (!box || isInsideBox(report, box))
      ) {
        reportsById.set(report.id, report);
      }
      yield;
    }
  }
  return yield* mergeReportsInSteps(Array.from(reportsById.values()));
}

/**
 * Loads the events of `request` without touching the cache. Rejects with `AgencyError` when every
 * source fails, and with the abort reason when `signal` aborts.
 */
export async function loadRange(
  services: AgencyServices,
  request: RangeRequest,
  { signal, onProgress }: RangeLoadOptions = {},
): Promise<RangeResult> {
  if (!(request.fromUtc < request.toUtc)) {
    throw new RangeError(
      `fromUtc must be less than toUtc, received ${request.fromUtc} and ${request.toUtc}`,
    );
  }
  const queries = planQueries(request);
  const completedQueryCounts = request.sources.map(() => 0);
  const context = createForegroundContext(signal);

  async function loadSource(source: Source, sourceIndex: number): Promise<Report[][]> {
    const client = new AgencyClient(source, services);
    const batches: Report[][] = [];
    for (const [queryIndex, query] of queries.entries()) {
      const response = await client.fetchReports(query, context, completeFromUtc => {
        const queryFraction = (query.toUtc - completeFromUtc) / (query.toUtc - query.fromUtc);
        completedQueryCounts[sourceIndex] = queryIndex + Math.min(1, queryFraction);
        const completedCount = completedQueryCounts.reduce((sum, count) => sum + count);
        onProgress?.(completedCount / (queries.length * request.sources.length));
      });
      batches.push(response.reports);
    }
    return batches;
  }

  const outcomes = await Promise.allSettled(request.sources.map(loadSource));
  const failures = outcomes.filter(outcome => outcome.status === 'rejected');
  if (failures.length === outcomes.length) {
    throw failures[0].reason;
  }
  const batches = outcomes.flatMap(outcome =>
    outcome.status === 'fulfilled' ? outcome.value : [],
  );
  return {
    events: await context.runSteps(selectEvents(request, batches)),
    failedSource: request.sources.find((_, index) => outcomes[index].status === 'rejected') ?? null,
  };
}
