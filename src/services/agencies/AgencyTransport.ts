import type { Source } from '@/domain/quakeEvent';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { HttpLimitError, type HttpResponse } from '@/services/httpClient';
import type { Services } from '@/services/services';

import { AgencyError, type AgencyErrorReason } from './AgencyError';
import { createForegroundContext, type RequestContext } from './requestContext';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const DEFAULT_MAX_BODY_BYTES = 4_000_000;

const RETRY_DELAYS_MS = [500, 1000, 2000, 4000];
/** A load fails rather than wait longer than this for Retry-After. */
const MAX_RETRY_WAIT_MS = 2 * MINUTE_MS;
/** Keeps one wrong header from stopping alerts for days. */
const MAX_RETRY_AFTER_MS = HOUR_MS;

const HTTP_OK = 200;
export const HTTP_NO_CONTENT = 204;
const HTTP_TOO_MANY_REQUESTS = 429;
const HTTP_SERVER_ERROR = 500;

export type AgencyServices = Pick<Services, 'agencyUrls' | 'httpClient' | 'clock' | 'waitForDelay'>;

interface TextRequestOptions {
  signal?: AbortSignal;
  maxBodyBytes?: number;
}

function getStatusReason(status: number): AgencyErrorReason {
  if (status === HTTP_TOO_MANY_REQUESTS) {
    return 'rateLimited';
  }
  return status >= HTTP_SERVER_ERROR ? 'unavailable' : 'refused';
}

function isTransientError(error: unknown): boolean {
  return error instanceof AgencyError && error.reason !== 'refused' && error.reason !== 'tooLarge';
}

/** Null when the header is missing or invalid. */
export function readDateHeader(response: HttpResponse, name: string): number | null {
  return Date.parse(response.getHeader(name) ?? '') || null;
}

/** Retry-After holds a number of seconds or a date. Returns 0 when it is missing. */
function readRetryAfterMs(response: HttpResponse, nowUtc: number): number {
  const seconds = Number(response.getHeader('retry-after'));
  if (!Number.isNaN(seconds)) {
    return seconds * SECOND_MS;
  }
  const servedUtc = readDateHeader(response, 'date') ?? nowUtc;
  return (readDateHeader(response, 'retry-after') ?? servedUtc) - servedUtc;
}

/** Every request to one agency: its timeout, size limit, retries and Retry-After. */
export class AgencyTransport {
  /** No request is sent before this time on the device's clock. */
  retryAfterUtc = 0;

  constructor(
    private readonly source: Source,
    private readonly services: AgencyServices,
  ) {}

  /** Foreground only. Rejects with `AgencyError`, or with the reason of an abort. */
  async requestText(
    url: string,
    { signal, maxBodyBytes }: TextRequestOptions = {},
  ): Promise<string> {
    const context = createForegroundContext(signal);
    const response = await this.runWithRetries(
      () => this.sendRequest(url, context, maxBodyBytes),
      context,
    );
    return response.body;
  }

  /** Calls `runAttempt` again after each transient `AgencyError`, with exponential backoff. */
  async runWithRetries<Result>(
    runAttempt: () => Promise<Result>,
    context: RequestContext,
  ): Promise<Result> {
    for (let retryIndex = 0; ; retryIndex += 1) {
      try {
        return await runAttempt();
      } catch (error) {
        if (!isTransientError(error) || !this.canRetry(retryIndex, context)) {
          throw error;
        }
        context.onRetry?.(error);
      }
      if (!context.isBackground) {
        const delayMs = this.getRetryAfterMs() + RETRY_DELAYS_MS[retryIndex];
        await this.services.waitForDelay(delayMs, context.signal);
      }
    }
  }

  /** One attempt. Resolves only for status 200 or 204. */
  async sendRequest(
    url: string,
    { signal, deadlineUtc = Infinity }: RequestContext,
    maxBodyBytes = DEFAULT_MAX_BODY_BYTES,
  ): Promise<HttpResponse> {
    const { source } = this;
    const { clock, httpClient } = this.services;
    signal?.throwIfAborted();
    if (this.getRetryAfterMs() > 0) {
      const detail = `Retry-After ends in ${this.getRetryAfterMs()} ms`;
      throw new AgencyError(source, 'rateLimited', detail);
    }
    const timeoutMs = Math.min(REQUEST_TIMEOUT_MS, deadlineUtc - clock.getNowUtc());
    if (timeoutMs <= 0) {
      throw new AgencyError(source, 'timeout', `deadlineUtc passed ${-timeoutMs} ms ago`);
    }

    const response = await httpClient
      .fetchText(url, { timeoutMs, maxBodyBytes, signal })
      .catch((error: unknown) => {
        signal?.throwIfAborted();
        const reason = error instanceof HttpLimitError ? error.reason : 'unreachable';
        throw new AgencyError(source, reason, String(error));
      });
    const { status } = response;
    if (status !== HTTP_OK && status !== HTTP_NO_CONTENT) {
      this.recordRetryAfter(response);
      throw new AgencyError(source, getStatusReason(status), `HTTP status ${status}`, status);
    }
    return response;
  }

  private recordRetryAfter(response: HttpResponse): void {
    const nowUtc = this.services.clock.getNowUtc();
    const retryAfterMs = readRetryAfterMs(response, nowUtc);
    if (retryAfterMs > 0) {
      this.retryAfterUtc = nowUtc + Math.min(retryAfterMs, MAX_RETRY_AFTER_MS);
    }
  }

  /** The background cannot wait, so it retries once and at once. */
  private canRetry(retryIndex: number, { isBackground }: RequestContext): boolean {
    return isBackground
      ? retryIndex === 0 && this.getRetryAfterMs() === 0
      : retryIndex < RETRY_DELAYS_MS.length && this.getRetryAfterMs() <= MAX_RETRY_WAIT_MS;
  }

  private getRetryAfterMs(): number {
    const remainingMs = this.retryAfterUtc - this.services.clock.getNowUtc();
    // More than the maximum means that the device's clock was set back.
    return remainingMs > 0 && remainingMs <= MAX_RETRY_AFTER_MS ? remainingMs : 0;
  }
}
