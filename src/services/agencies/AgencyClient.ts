import type { Source } from '@/domain/quakeEvent';
import { SECOND_MS } from '@/domain/time';
import type { HttpResponse } from '@/services/httpClient';
import type { Services } from '@/services/services';

import { AgencyError } from './AgencyError';
import { formatQueryString, type AgencyQuery } from './agencyQuery';
import {
  combineResponses,
  createEmptyResponse,
  parseResponse,
  type ParsedResponse,
} from './parseResponse';
import type { RequestContext } from './requestContext';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

/** About 300 kB, which arrives within the timeout at 250 kbit/s and parses within a frame. */
const PAGE_SIZE = 500;

/** Both agencies' maximum `limit`. */
const MAX_PAGE_SIZE = 20_000;

const HTTP_OK = 200;
const HTTP_NO_CONTENT = 204;
const HTTP_TOO_MANY_REQUESTS = 429;

export type AgencyServices = Pick<Services, 'agencyUrls' | 'httpClient' | 'clock'>;

export class AgencyClient {
  constructor(
    private readonly source: Source,
    private readonly services: AgencyServices,
    /** Receives the agency's time minus the device's time after each valid response. */
    private readonly onClockOffset?: (offsetMs: number) => void,
  ) {}

  /**
   * Fetches every match of `query`, newest first. Rows shift between `offset` pages, so each page
   * ends where the previous one stopped; a report on that boundary is returned twice.
   * `onPage` receives the time back to which the result is complete.
   */
  async fetchReports(
    query: AgencyQuery,
    context: RequestContext,
    onPage?: (completeFromUtc: number) => void,
  ): Promise<ParsedResponse> {
    const pages: ParsedResponse[] = [];
    let { toUtc } = query;
    let limit = PAGE_SIZE;
    for (;;) {
      const page = await this.fetchPage({ ...query, toUtc }, limit, context);
      pages.push(page);
      if (page.recordCount !== limit) {
        onPage?.(query.fromUtc);
        return combineResponses(pages);
      }
      const oldestUtc = page.reports.at(-1)?.timeUtc ?? toUtc;
      if (oldestUtc < toUtc) {
        toUtc = oldestUtc;
        onPage?.(oldestUtc);
      } else if (limit < MAX_PAGE_SIZE) {
        // The whole page lies within one second, so only a larger page gets past it.
        limit = MAX_PAGE_SIZE;
      } else {
        throw new AgencyError(this.source, 'malformed', `over ${limit} records at time ${toUtc}`);
      }
    }
  }

  private async fetchPage(
    query: AgencyQuery,
    limit: number,
    { signal, runSteps }: RequestContext,
  ): Promise<ParsedResponse> {
    const response = await this.sendRequest(formatQueryString(this.source, query, limit), signal);
    const receivedAtMs = this.services.clock.getNowMs();
    if (response.status !== HTTP_OK && response.status !== HTTP_NO_CONTENT) {
      const reason = response.status === HTTP_TOO_MANY_REQUESTS ? 'rateLimited' : 'refused';
      throw new AgencyError(this.source, reason, `HTTP status ${response.status}`);
    }
    const page =
      response.status === HTTP_NO_CONTENT
        ? createEmptyResponse()
        : await runSteps(parseResponse(this.source, response.body));

    // Read after parsing, so that a captive portal's Date header is never used.
    const agencyTimeUtc = Date.parse(response.getHeader('date') ?? '');
    if (!Number.isNaN(agencyTimeUtc)) {
      this.onClockOffset?.(agencyTimeUtc - receivedAtMs);
    }
    return page;
  }

  private async sendRequest(queryString: string, signal?: AbortSignal): Promise<HttpResponse> {
    const { agencyUrls, httpClient } = this.services;
    signal?.throwIfAborted();
    try {
      const url = `${agencyUrls[this.source]}?${queryString}`;
      return await httpClient.fetchText(url, { timeoutMs: REQUEST_TIMEOUT_MS, signal });
    } catch (error) {
      signal?.throwIfAborted();
      throw new AgencyError(this.source, 'unreachable', String(error));
    }
  }
}
