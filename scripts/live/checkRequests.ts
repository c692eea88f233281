import { getPartStartUtc, MAGNITUDE_BANDS } from '@/domain/archive/archiveParts';
import type { ReportScope } from '@/domain/catalog/coverage';
import type { DetailPartName } from '@/domain/impact/eventDetails';
import { MIN_MAGNITUDE } from '@/domain/magnitude';
import { compareStrongestFirst, SOURCES, type Source } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS, YEAR_MS } from '@/domain/time';
import { createAgencyClients, type AgencyClients } from '@/services/agencies/AgencyClient';
import type { AgencyQuery } from '@/services/agencies/agencyQuery';
import { createForegroundContext } from '@/services/agencies/requestContext';
import { fetchBand } from '@/services/archive/fetchBand';
import { STRONG_RELOAD } from '@/services/catalog/AgencySync';
import { CACHE_DURATION_MS, getRecentRange } from '@/services/catalog/cacheLimits';
import { createQuery } from '@/services/catalog/CacheLoader';
import { loadRange } from '@/services/catalog/loadRange';
import { CorrectedClock } from '@/services/CorrectedClock';
import { fetchDetailPart, getProductIndexUrl } from '@/services/eventDetails/fetchDetailPart';
import type { HttpClient, HttpResponse } from '@/services/httpClient';
import { waitForDelay } from '@/services/waitForDelay';

import { fetchHttpClient } from '../../dev/fakes/fetchHttpClient';

/** Resolves with a description of what was parsed. */
type RequestSender = (clients: AgencyClients, usgsQueryUrl: string) => Promise<string>;

interface CheckResult {
  summary: string;
  hasFailed: boolean;
}

function createSearch(source: Source, query: AgencyQuery): RequestSender {
  return async clients => {
    let recordCount = 0;
    const reports = await clients[source].fetchReports(
      query,
      createForegroundContext(),
      function* (page) {
        recordCount += page.recordCount;
        yield;
      },
    );
    return `${reports.length} of ${recordCount} records`;
  };
}

function createRangeLoad(request: ReportScope): RequestSender {
  return async clients => `${(await loadRange(clients, request)).events.length} events`;
}

/** Loads the product index and files of the strongest event that `query` finds. */
function createDetailsLoad(query: AgencyQuery): RequestSender {
  return async ({ US: client }, usgsQueryUrl) => {
    const reports = await client.fetchReports(query, createForegroundContext());
    const indexUrl = reports
      .sort(compareStrongestFirst)
      .map(report => getProductIndexUrl(report, usgsQueryUrl))
      .find(url => url !== null);
    if (indexUrl === undefined) {
      return 'no event with products';
    }
    const options = { transport: client.transport, usgsQueryUrl };
    const index = await fetchDetailPart('index', indexUrl, options);
    if (index === null) {
      throw new Error(`No product index at ${indexUrl}`);
    }
    const partNames = ['index'];
    for (const [name, url] of Object.entries(index.fileUrls)) {
      if (url !== null && (await fetchDetailPart(name as DetailPartName, url, options))) {
        partNames.push(name);
      }
    }
    return partNames.join(', ');
  };
}

function listRequests(nowUtc: number): Map<string, RequestSender> {
  const requests = new Map<string, RequestSender>();
  const recentRange = getRecentRange(nowUtc);
  const recentQuery = createQuery(recentRange, MIN_MAGNITUDE);
  const olderQuery = createQuery(
    { fromUtc: nowUtc - CACHE_DURATION_MS, toUtc: recentRange.fromUtc },
    MIN_MAGNITUDE,
  );
  const queries = {
    'last 24 hours': recentQuery,
    'recent changes': { ...recentQuery, updatedAfterUtc: nowUtc - HOUR_MS },
    'no changes': { ...recentQuery, updatedAfterUtc: nowUtc + HOUR_MS },
    'last 24 hours, M5+': createQuery(recentRange, STRONG_RELOAD.minMagnitude),
    'older days': olderQuery,
    'older changes': { ...olderQuery, updatedAfterUtc: nowUtc - DAY_MS },
  };
  const customRange = {
    fromUtc: nowUtc - YEAR_MS - DAY_MS,
    toUtc: nowUtc - YEAR_MS,
    minMagnitude: MIN_MAGNITUDE,
  };
  for (const source of SOURCES) {
    for (const [name, query] of Object.entries(queries)) {
      requests.set(`${source} ${name}`, createSearch(source, query));
    }
    requests.set(`${source} custom range`, createRangeLoad({ ...customRange, sources: [source] }));
  }
  for (const band of MAGNITUDE_BANDS) {
    const range = { fromUtc: getPartStartUtc(band.longestPart, nowUtc), toUtc: nowUtc };
    requests.set(
      `US archive, from M${band.minMagnitude}`,
      async clients => `${(await fetchBand(clients.US, band, range)).events.length} events`,
    );
  }
  return requests.set(
    'US event details',
    createDetailsLoad({ ...olderQuery, minMagnitude: STRONG_RELOAD.minMagnitude }),
  );
}

async function checkRequest(
  request: string,
  sendRequest: RequestSender,
  agencyUrls: Record<Source, string>,
): Promise<CheckResult> {
  const responses: HttpResponse[] = [];
  const durationsMs: number[] = [];
  const httpClient: HttpClient = {
    fetchText: async (url, options) => {
      const startUtc = Date.now();
      const response = await fetchHttpClient
        .fetchText(url, options)
        .finally(() => durationsMs.push(Date.now() - startUtc));
      responses.push(response);
      return response;
    },
  };
  const clock = { getNowUtc: Date.now };
  const clients = createAgencyClients(
    { agencyUrls, httpClient, clock, waitForDelay },
    new CorrectedClock(clock),
  );
  const [outcome] = await Promise.allSettled([sendRequest(clients, agencyUrls.US)]);

  const listDistinct = (getValue: (response: HttpResponse) => string | number): string =>
    Array.from(new Set(responses.map(getValue))).join(', ');
  const byteCount = responses.reduce((total, { body }) => total + Buffer.byteLength(body), 0);
  const details = [
    `status ${listDistinct(({ status }) => status)}`,
    `${durationsMs.length} request(s)`,
    `slowest ${Math.max(0, ...durationsMs)} ms`,
    `compression ${listDistinct(response => response.getHeader('content-encoding') ?? 'none')}`,
    `${Math.round(byteCount / 1000)} kB`,
    outcome.status === 'fulfilled' ? `parsed ${outcome.value}` : `FAILED: ${outcome.reason}`,
  ];
  return { summary: `${request}: ${details.join('; ')}`, hasFailed: outcome.status === 'rejected' };
}

/** Sends one kind of request at a time, with the app's timeout, paging and retries. */
export async function checkRequests(
  agencyUrls: Record<Source, string>,
  onResult: (result: CheckResult) => void,
): Promise<void> {
  for (const [request, sendRequest] of listRequests(Date.now())) {
    onResult(await checkRequest(request, sendRequest, agencyUrls));
  }
}
