import type { RequestListener } from 'node:http';

import { compareNewestFirst } from '@/domain/catalog/mergeReports';
import { SOURCES, type Report, type Source } from '@/domain/quakeEvent';
import type { Clock } from '@/services/device';
import type { HttpClient, HttpRequestOptions } from '@/services/httpClient';

import {
  applyFault,
  createOverLimitResponse,
  createTextResponse,
  type AgencyFault,
  type AgencyOutcome,
  type AgencyResponse,
} from './agencyFaults';
import { formatResponseBody, type AgencyRecord } from './agencyFeatures';
import { getAgencyUrls } from './agencyUrls';
import { isQueryMatch, MAX_RESULT_COUNT, parseFdsnQuery, type FdsnQuery } from './fdsnQuery';

/** Returns at least the reports that match `query`. */
export type BaseCatalog = (query: FdsnQuery) => readonly Report[];

interface FakeAgencyServerOptions {
  clock: Clock;
  /** Served in addition to the published reports. */
  baseCatalog?: BaseCatalog;
}

const IN_PROCESS_ORIGIN = 'https://agency.invalid';

function rejectOnTimeoutOrAbort({ timeoutMs, signal }: HttpRequestOptions): Promise<never> {
  return new Promise((_resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Request timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    signal?.addEventListener('abort', () => {
      clearTimeout(timer);
      reject(signal.reason);
    });
  });
}

/** Speaks the FDSN event protocols of USGS and EMSC, in process and over HTTP. */
export class FakeAgencyServer {
  /** The endpoints that `httpClient` serves. */
  readonly agencyUrls = getAgencyUrls(IN_PROCESS_ORIGIN);
  readonly requestUrls: string[] = [];

  private readonly options: FakeAgencyServerOptions;
  private readonly recordsById = new Map<string, AgencyRecord>();
  private readonly faults: Record<Source, AgencyFault | null> = { US: null, EU: null };

  constructor(options: FakeAgencyServerOptions) {
    this.options = options;
  }

  readonly httpClient: HttpClient = {
    fetchText: async (url, options) => {
      const outcome = this.handleRequest(url);
      if (outcome === 'hang') {
        return rejectOnTimeoutOrAbort(options);
      }
      if (outcome === 'offline') {
        throw new Error('Network request failed');
      }
      const headers = this.createHeaders(outcome);
      const { status, body } = outcome;
      return { status, body, getHeader: name => headers[name.toLowerCase()] ?? null };
    },
  };

  readonly requestListener: RequestListener = (request, response) => {
    const outcome = this.handleRequest(request.url ?? '/');
    if (outcome === 'offline') {
      response.destroy();
    } else if (outcome !== 'hang') {
      response.writeHead(outcome.status, this.createHeaders(outcome)).end(outcome.body);
    }
  };

  /** Adds or revises `reports`, updated now. A report replaces those under its `aliasIds`. */
  publishReports(reports: readonly Report[]): void {
    const updatedUtc = this.options.clock.getNowMs();
    for (const report of reports) {
      report.aliasIds.forEach(aliasId => this.recordsById.delete(aliasId));
      this.recordsById.set(report.id, { ...report, updatedUtc });
    }
  }

  withdrawReport(id: string): void {
    const record = this.recordsById.get(id);
    if (!record) {
      throw new RangeError(`id must name a published report, received ${id}`);
    }
    const updatedUtc = this.options.clock.getNowMs();
    this.recordsById.set(id, { ...record, updatedUtc, isDeleted: true });
  }

  setFault(source: Source, fault: AgencyFault | null): void {
    this.faults[source] = fault;
  }

  private handleRequest(requestUrl: string): AgencyOutcome {
    const url = new URL(requestUrl, IN_PROCESS_ORIGIN);
    this.requestUrls.push(url.href);
    const source = SOURCES.find(candidate => getAgencyUrls('')[candidate] === url.pathname);
    if (!source) {
      return createTextResponse(404, `Error 404: no endpoint at ${url.pathname}`);
    }
    const response = this.searchCatalog(source, url);
    const fault = this.faults[source];
    return fault ? applyFault(response, fault) : response;
  }

  private searchCatalog(source: Source, url: URL): AgencyResponse {
    let query: FdsnQuery;
    try {
      query = parseFdsnQuery(source, url, this.options.clock.getNowMs());
    } catch (error) {
      return createTextResponse(400, `Error 400: Bad Request\n\n${String(error)}`);
    }
    const baseReports = this.options.baseCatalog?.(query) ?? [];
    const matches = baseReports
      .filter(report => isQueryMatch(report, query) && !this.recordsById.has(report.id))
      .concat(Array.from(this.recordsById.values()).filter(record => isQueryMatch(record, query)))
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

  private createHeaders({ contentType }: AgencyResponse): Record<string, string> {
    return {
      'access-control-allow-origin': '*',
      'access-control-expose-headers': 'date',
      'cache-control': 'no-store',
      'content-type': `${contentType}; charset=utf-8`,
      date: new Date(this.options.clock.getNowMs()).toUTCString(),
    };
  }
}
