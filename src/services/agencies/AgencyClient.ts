import type { Report, Source } from '@/domain/quakeEvent';
import { floorTime, MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { Steps } from '@/scheduling/steps';
import { CorrectedClock } from '@/services/CorrectedClock';

import { AgencyError } from './AgencyError';
import { formatQueryString, type AgencyQuery } from './agencyQuery';
import {
  AgencyTransport,
  HTTP_NO_CONTENT,
  readDateHeader,
  REQUEST_TIMEOUT_MS,
  type AgencyServices,
} from './AgencyTransport';
import {
  createEmptyResponse,
  parseResponse,
  skipReportsAfter,
  type ParsedResponse,
} from './parseResponse';
import type { RequestContext } from './requestContext';

/** The maximum is about 350 kB, which parses within a frame. */
const PAGE_SIZE = { minimum: 50, maximum: 500 };
/** For a page whose records all lie within one second, which no time bound can split. */
const DENSE_PAGE_SIZE = 2000;
/** A page of twice the size would still arrive well within the timeout. */
const FAST_PAGE_DURATION_MS = REQUEST_TIMEOUT_MS / 4;

const MAX_FUTURE_OFFSET_MS = 10 * MINUTE_MS;
/** USGS caches a URL for 60 s, and the phone can cache the response again. */
const MAX_CACHED_AGE_MS = 2 * MINUTE_MS;

interface AgencyResponse extends ParsedResponse {
  /** A cache served it from before an earlier response, so it can lack the newest reports. */
  isOutdated: boolean;
}

export interface ReportPage extends AgencyResponse {
  /** This page and those before it hold every match from this time on. */
  completeFromUtc: number;
}

export type AgencyClients = Record<Source, AgencyClient>;

/** Searches one agency's catalog. */
export class AgencyClient {
  readonly transport: AgencyTransport;
  private pageSize = PAGE_SIZE.maximum;
  private latestServedUtc = -Infinity;

  constructor(
    readonly source: Source,
    private readonly services: AgencyServices,
    private readonly clock = new CorrectedClock(services.clock),
  ) {
    this.transport = new AgencyTransport(source, services);
  }

  /**
   * Fetches every match of `query`, newest first, and runs `applyPage` as each page arrives. The
   * bounds are widened to whole minutes, so that USGS can cache the URL. Rows shift between
   * `offset` pages, so a page ends where the previous one stopped and repeats the reports there.
   */
  async fetchReports(
    query: AgencyQuery,
    context: RequestContext,
    applyPage?: (page: ReportPage) => Steps,
  ): Promise<Report[]> {
    const fromUtc = floorTime(query.fromUtc, MINUTE_MS);
    let toUtc = floorTime(query.toUtc, MINUTE_MS) + MINUTE_MS;
    let minLimit = 0;
    let reports: Report[] = [];
    for (let pageIndex = 0; ; pageIndex += 1) {
      const { response, limit } = await this.transport.runWithRetries(
        () => this.fetchPage({ ...query, fromUtc, toUtc }, minLimit, context),
        context,
      );
      this.validatePage(response, pageIndex);
      const oldestUtc = response.recordCount === limit ? response.reports.at(-1)!.timeUtc : null;
      const page = {
        ...skipReportsAfter(response, this.clock.getNowUtc() + MAX_FUTURE_OFFSET_MS),
        completeFromUtc: oldestUtc === null ? fromUtc : oldestUtc + 1,
      };
      reports = reports.concat(page.reports);
      if (applyPage) {
        await context.runSteps(applyPage(page));
      }
      if (oldestUtc === null) {
        return reports;
      }

      const nextToUtc = floorTime(oldestUtc, SECOND_MS) + SECOND_MS;
      if (nextToUtc >= toUtc && limit === DENSE_PAGE_SIZE) {
        throw new AgencyError(this.source, 'tooLarge', `over ${limit} records at time ${toUtc}`);
      }
      minLimit = nextToUtc < toUtc ? 0 : DENSE_PAGE_SIZE;
      toUtc = Math.min(toUtc, nextToUtc);
    }
  }

  /** A later page repeats the last report of the page before it, so it is never empty. */
  private validatePage({ reports, recordCount }: ParsedResponse, pageIndex: number): void {
    if (reports.length === 0 && (recordCount > 0 || pageIndex > 0)) {
      const detail = `page ${pageIndex + 1} has no valid record among ${recordCount}`;
      throw new AgencyError(this.source, 'malformed', detail);
    }
  }

  /** Halves the page size after a timeout, and doubles it after a full page that came quickly. */
  private async fetchPage(
    query: AgencyQuery,
    minLimit: number,
    context: RequestContext,
  ): Promise<{ response: AgencyResponse; limit: number }> {
    const limit = Math.max(this.pageSize, minLimit);
    const startUtc = this.services.clock.getNowUtc();
    try {
      const response = await this.fetchResponse(query, limit, context);
      const durationMs = this.services.clock.getNowUtc() - startUtc;
      if (response.recordCount === limit && durationMs <= FAST_PAGE_DURATION_MS) {
        this.pageSize = Math.min(PAGE_SIZE.maximum, this.pageSize * 2);
      }
      return { response, limit };
    } catch (error) {
      if (error instanceof AgencyError && error.reason === 'timeout') {
        this.pageSize = Math.max(PAGE_SIZE.minimum, Math.ceil(this.pageSize / 2));
      }
      throw error;
    }
  }

  private async fetchResponse(
    query: AgencyQuery,
    limit: number,
    context: RequestContext,
  ): Promise<AgencyResponse> {
    const { source, latestServedUtc } = this;
    const url = `${this.services.agencyUrls[source]}?${formatQueryString(source, query, limit)}`;
    const httpResponse = await this.transport.sendRequest(url, context);
    const receivedUtc = this.services.clock.getNowUtc();
    const response =
      httpResponse.status === HTTP_NO_CONTENT
        ? createEmptyResponse()
        : await context.runSteps(parseResponse(source, httpResponse.body));

    // Read after parsing, so that a captive portal's Date header is never used.
    const servedUtc = readDateHeader(httpResponse, 'date');
    if (servedUtc === null) {
      return { ...response, isOutdated: false };
    }
    this.clock.updateOffset(servedUtc - receivedUtc);
    this.latestServedUtc = Math.max(this.latestServedUtc, servedUtc);
    const lagMs = latestServedUtc - servedUtc;
    return { ...response, isOutdated: lagMs > 0 && lagMs <= MAX_CACHED_AGE_MS };
  }
}

/** One client per agency for the whole app, so that every load honours the same Retry-After. */
export function createAgencyClients(
  services: AgencyServices,
  clock: CorrectedClock,
): AgencyClients {
  return {
    US: new AgencyClient('US', services, clock),
    EU: new AgencyClient('EU', services, clock),
  };
}
