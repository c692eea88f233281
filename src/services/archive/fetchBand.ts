import type { BandContent, MagnitudeBand } from '@/domain/archive/archiveParts';
import { splitRange } from '@/domain/catalog/timeRanges';
import {
  compareNewestFirst,
  createQuakeEvent,
  sliceEvents,
  type QuakeEvent,
} from '@/domain/quakeEvent';
import { YEAR_MS, type TimeRange } from '@/domain/time';
import type { Steps } from '@/scheduling/steps';
import type { AgencyClient, ReportPage } from '@/services/agencies/AgencyClient';
import { createForegroundContext } from '@/services/agencies/requestContext';
import { createQuery } from '@/services/catalog/CacheLoader';

/** Bounds the agency's search time. The page size bounds the transfer time. */
const MAX_QUERY_DURATION_MS = 10 * YEAR_MS;

interface FetchOptions {
  signal?: AbortSignal;
  /** Receives consecutive ranges, newest first. */
  onPage?: (page: BandContent) => void;
}

/** Downloads the events of `band` in `range`, worldwide. */
export async function fetchBand(
  client: AgencyClient,
  { minMagnitude, maxMagnitude }: MagnitudeBand,
  range: TimeRange,
  { signal, onPage }: FetchOptions = {},
): Promise<BandContent> {
  const context = createForegroundContext(signal);
  let events: QuakeEvent[] = [];
  let { toUtc } = range;

  /** Pages overlap, and exceed the query in time and in magnitude. */
  function* applyPage({ reports, completeFromUtc }: ReportPage, queryRange: TimeRange): Steps {
    const loadedRange = { fromUtc: Math.max(queryRange.fromUtc, completeFromUtc), toUtc };
    if (loadedRange.fromUtc > toUtc) {
      return;
    }
    const bandEvents = reports
      .filter(({ magnitude }) => magnitude >= minMagnitude && magnitude < maxMagnitude)
      .map(report => createQuakeEvent(report, null));
    yield;
    const pageEvents = sliceEvents(bandEvents.sort(compareNewestFirst), loadedRange);
    events = events.concat(pageEvents);
    toUtc = loadedRange.fromUtc - 1;
    onPage?.({ events: pageEvents, loadedRange });
  }

  for (const queryRange of splitRange(range, MAX_QUERY_DURATION_MS)) {
    const query = { ...createQuery(queryRange, minMagnitude), maxMagnitude };
    await client.fetchReports(query, context, page => applyPage(page, queryRange));
  }
  return { events, loadedRange: range };
}
