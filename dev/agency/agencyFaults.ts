import { MAX_RESULT_COUNT } from './fdsnQuery';

export const AGENCY_FAULTS = [
  'http500',
  'http503',
  'olderDays503',
  'http429',
  'retryAfter',
  'http204',
  'garbage',
  'html',
  'halfBody',
  'textMagnitudes',
  'oversized',
  'overLimit',
  'hang',
  'offline',
] as const;

export type AgencyFault = (typeof AGENCY_FAULTS)[number];

export interface AgencyResponse {
  status: number;
  contentType: string;
  body: string;
  /** Further headers, with lowercase names. */
  headers?: Record<string, string>;
}

const RETRY_AFTER_SECONDS = 90;
const OVERSIZED_BODY_LENGTH = 100_000_000;

/** `hang` never responds; `offline` drops the connection. */
export type AgencyOutcome = AgencyResponse | 'hang' | 'offline';

export function createTextResponse(status: number, body = ''): AgencyResponse {
  return { status, contentType: 'text/plain', body };
}

export function createOverLimitResponse(matchCount: number): AgencyResponse {
  return createTextResponse(
    400,
    `Error 400: Bad Request\n\n${matchCount} matching events exceeds search limit of ${MAX_RESULT_COUNT}.`,
  );
}

export function applyFault(response: AgencyResponse, fault: AgencyFault): AgencyOutcome {
  switch (fault) {
    case 'http500':
      return createTextResponse(500, 'Error 500: Internal Server Error');
    case 'http503':
    case 'olderDays503':
      return createTextResponse(503, 'Error 503: Service Unavailable');
    case 'retryAfter':
      return { ...createTextResponse(429), headers: { 'retry-after': `${RETRY_AFTER_SECONDS}` } };
    case 'http429':
      return createTextResponse(429, 'Error 429: Too Many Requests');
    case 'http204':
      return createTextResponse(204);
    case 'garbage':
      return { status: 200, contentType: 'application/json', body: '\u001f\ufffd\b}{"features' };
    case 'html':
      return { status: 200, contentType: 'text/html', body: '<!doctype html><h1>Sign in</h1>' };
    case 'halfBody':
      return { ...response, status: 200, body: response.body.slice(0, response.body.length / 2) };
    case 'textMagnitudes':
      return { ...response, body: response.body.replace(/"mag": ?([\d.]+)/g, '"mag":"$1"') };
    case 'oversized':
      return { ...response, status: 200, body: response.body.padEnd(OVERSIZED_BODY_LENGTH) };
    case 'overLimit':
      return createOverLimitResponse(MAX_RESULT_COUNT + 1);
    case 'hang':
    case 'offline':
      return fault;
  }
}
