import type { IncomingMessage, RequestListener } from 'node:http';

import { compareNewestFirst, SOURCES, type Report, type Source } from '@/domain/quakeEvent';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { Clock } from '@/services/device';
import { HttpLimitError, type HttpClient } from '@/services/httpClient';

import { runWithTimeout } from '../fakes/fetchHttpClient';
import {
  applyFault,
  createOverLimitResponse,
  createTextResponse,
  type AgencyFault,
  type AgencyOutcome,
  type AgencyResponse,
} from './agencyFaults';
import { formatResponseBody } from './agencyFeatures';
import { getAgencyUrls } from './agencyUrls';
import { isQueryMatch, MAX_RESULT_COUNT, parseFdsnQuery, type FdsnQuery } from './fdsnQuery';
import { SimulatedNetwork, type NetworkProfile } from './SimulatedNetwork';

/** Returns at least the reports that match `query`. */
export type BaseCatalog = (query: FdsnQuery) => readonly Report[];

export interface AgencyRouteContext {
  /** The URL that the client put before `/usgs/` or `/emsc/`. */
  baseUrl: string;
  /** Finds a published report, or one of the base catalog's last 30 days, by its id or an alias. */
  findReport(id: string): Report | undefined;
}

/** Answers a request that is no search, or returns null. `url.pathname` omits the base URL's path. */
export type AgencyRoute = (url: URL, context: AgencyRouteContext) => AgencyResponse | null;

interface FakeAgencyServerOptions {
  clock: Clock;
  /** Served in addition to the published reports. */
  baseCatalog?: BaseCatalog;
}

interface FaultRule {
  fault: AgencyFault;
  isAffected(url: URL): boolean;
}

const IN_PROCESS_ORIGIN = 'https://agency.invalid';
const PATH_PREFIXES: Record<Source, string> = { US: '/usgs/', EU: '/emsc/' };
const USGS_CACHE_DURATION_MS = MINUTE_MS;

/** The fault `olderDays503` spares the searches that start within this time. */
const RECENT_SEARCH_DURATION_MS = 25 * HOUR_MS;

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Connect removes the mount path from `url`, and keeps it in `originalUrl`. */
function getBaseUrl({
  headers,
  url = '',
  originalUrl = url,
}: IncomingMessage & { originalUrl?: string }): string {
  return `http://${headers.host}${originalUrl.slice(0, -url.length)}`;
}

/** Speaks the FDSN event protocols of USGS and EMSC, in process and over HTTP. */
export class FakeAgencyServer {
  /** The endpoints that `httpClient` serves. */
  readonly agencyUrls = getAgencyUrls(IN_PROCESS_ORIGIN);
  readonly requestUrls: string[] = [];

  private readonly recordsById = new Map<string, Report>();
  private readonly withdrawnIds = new Set<string>();
  private readonly routes: AgencyRoute[] = [];
  private readonly faultRules: Record<Source, FaultRule | null> = { US: null, EU: null };
  private network: SimulatedNetwork | null = null;
  private usgsCache: Map<string, { response: AgencyResponse; expiryUtc: number }> | null = null;

  constructor(private readonly options: FakeAgencyServerOptions) {}

  readonly httpClient: HttpClient = {
    fetchText: async (url, options) => {
      const outcome = this.handleRequest(url, IN_PROCESS_ORIGIN);
      // With no network profile, a response needs no timer.
      if (outcome === 'hang' || this.network) {
        await runWithTimeout(options, signal =>
          this.transmitOutcome(outcome, signal, options.maxBodyBytes),
        );
      }
      if (typeof outcome === 'string') {
        throw new Error('Network request failed');
      }
      const { status, body } = outcome;
      if (body.length > options.maxBodyBytes) {
        throw new HttpLimitError('tooLarge', options.maxBodyBytes);
      }
      const headers = this.createHeaders(outcome);
      return { status, body, getHeader: name => headers[name.toLowerCase()] ?? null };
    },
  };

  readonly requestListener: RequestListener = (request, response) => {
    const outcome = this.handleRequest(request.url ?? '/', getBaseUrl(request));
    const controller = new AbortController();
    response.on('close', () => controller.abort());
    this.transmitOutcome(outcome, controller.signal).then(
      () =>
        typeof outcome === 'string'
          ? response.destroy()
          : response.writeHead(outcome.status, this.createHeaders(outcome)).end(outcome.body),
      () => response.destroy(),
    );
  };

  /** Adds or revises `reports`, updated now. A report replaces those under its `aliasIds`. */
  publishReports(reports: readonly Report[]): void {
    const updatedUtc = this.options.clock.getNowUtc();
    for (const report of reports) {
      report.aliasIds.forEach(aliasId => this.recordsById.delete(aliasId));
      this.recordsById.set(report.id, { ...report, updatedUtc });
      this.withdrawnIds.delete(report.id);
    }
  }

  /** The report disappears from every search; no response lists the deletion. */
  withdrawReport(id: string): void {
    if (!this.findReport(id)) {
      throw new RangeError(`id must name a served report, received ${id}`);
    }
    this.withdrawnIds.add(id);
  }

  addRoute(route: AgencyRoute): void {
    this.routes.push(route);
  }

  /** Applies `fault` to the requests to `source` for which `isAffected` is true. */
  setFault(
    source: Source,
    fault: AgencyFault | null,
    isAffected = (url: URL): boolean => fault !== 'olderDays503' || !this.isRecentSearch(url),
  ): void {
    this.faultRules[source] = fault && { fault, isAffected };
  }

  /** Adds latency, limited bandwidth and random failures. Until then every response is immediate. */
  setNetwork(profile: NetworkProfile, seed = 1): void {
    this.network = new SimulatedNetwork(profile, seed);
  }

  /** From now on USGS repeats its response to a URL for 60 s, as the real one does. */
  enableUsgsCache(): void {
    this.usgsCache = new Map();
  }

  private findReport(id: string): Report | undefined {
    const hasId = (report: Report): boolean => report.id === id || report.aliasIds.includes(id);
    const monthUrl = new URL('?format=geojson', IN_PROCESS_ORIGIN);
    const monthQuery = parseFdsnQuery('US', monthUrl, this.options.clock.getNowUtc());
    const report =
      Array.from(this.recordsById.values()).find(hasId) ??
      this.options.baseCatalog?.(monthQuery).find(hasId);
    return report && !this.withdrawnIds.has(report.id) ? report : undefined;
  }

  private isRecentSearch({ searchParams }: URL): boolean {
    const fromUtc = Date.parse(`${searchParams.get('starttime')}Z`);
    return this.options.clock.getNowUtc() - fromUtc <= RECENT_SEARCH_DURATION_MS;
  }

  private async transmitOutcome(
    outcome: AgencyOutcome,
    signal: AbortSignal,
    maxByteCount = Infinity,
  ): Promise<void> {
    if (outcome === 'hang') {
      return rejectOnAbort(signal);
    }
    const byteCount = outcome === 'offline' ? 0 : Math.min(outcome.body.length, maxByteCount);
    await this.network?.transferBytes(byteCount, signal);
  }

  private handleRequest(requestUrl: string, baseUrl: string): AgencyOutcome {
    const url = new URL(requestUrl, IN_PROCESS_ORIGIN);
    this.requestUrls.push(url.href);
    const source = SOURCES.find(candidate => url.pathname.startsWith(PATH_PREFIXES[candidate]));
    if (!source) {
      return createTextResponse(404, `Error 404: no agency at ${url.pathname}`);
    }
    if (source === 'US' && url.searchParams.has('includedeleted')) {
      // The real search takes about a minute, or ends in a 504.
      return 'hang';
    }
    const response = this.routeRequest(source, url, baseUrl);
    const rule = this.faultRules[source];
    const fault = rule?.isAffected(url) ? rule.fault : this.network?.drawFault();
    return fault ? applyFault(response, fault) : response;
  }

  private routeRequest(source: Source, url: URL, baseUrl: string): AgencyResponse {
    for (const route of this.routes) {
      const response = route(url, { baseUrl, findReport: id => this.findReport(id) });
      if (response) {
        return response;
      }
    }
    if (url.pathname !== getAgencyUrls('')[source]) {
      return createTextResponse(404, `Error 404: no endpoint at ${url.pathname}`);
    }
    const nowUtc = this.options.clock.getNowUtc();
    const cache = source === 'US' ? this.usgsCache : null;
    const cached = cache?.get(url.href);
    if (cached && cached.expiryUtc > nowUtc) {
      return cached.response;
    }
    const response = {
      ...this.searchCatalog(source, url),
      headers: { date: new Date(nowUtc).toUTCString() },
    };
    cache?.set(url.href, { response, expiryUtc: nowUtc + USGS_CACHE_DURATION_MS });
    return response;
  }

  private searchCatalog(source: Source, url: URL): AgencyResponse {
    let query: FdsnQuery;
    try {
      query = parseFdsnQuery(source, url, this.options.clock.getNowUtc());
    } catch (error) {
      return createTextResponse(400, `Error 400: Bad Request\n\n${String(error)}`);
    }
    const baseReports = this.options.baseCatalog?.(query) ?? [];
    const matches = baseReports
      .filter(report => isQueryMatch(report, query) && !this.recordsById.has(report.id))
      .concat(Array.from(this.recordsById.values()).filter(record => isQueryMatch(record, query)))
      .filter(report => !this.withdrawnIds.has(report.id))
      .sort(compareNewestFirst);
    if (source === 'US' && query.limit === undefined && matches.length > MAX_RESULT_COUNT) {
      return createOverLimitResponse(matches.length);
    }
    const startIndex = query.offset - 1;
    const page = matches.slice(startIndex, startIndex + (query.limit ?? MAX_RESULT_COUNT));
    if (source === 'EU' && page.length === 0) {
      return createTextResponse(204);
    }
    return { status: 200, contentType: 'application/json', body: formatResponseBody(source, page) };
  }

  private createHeaders({ contentType, headers }: AgencyResponse): Record<string, string> {
    return {
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'date, retry-after',
      'cache-control': 'no-store',
      'content-type': `${contentType}; charset=utf-8`,
      date: new Date(this.options.clock.getNowUtc()).toUTCString(),
      ...headers,
    };
  }
}
