import { MAX_RESULT_COUNT } from './fdsnQuery';

export const AGENCY_FAULTS = [
  'http500',
  'http429',
  'http204',
  'garbage',
  'html',
  'halfBody',
  'overLimit',
  'hang',
  'offline',
] as const;

export type AgencyFault = (typeof AGENCY_FAULTS)[number];

export interface AgencyResponse {
  status: number;
  contentType: string;
  body: string;
}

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
    case 'overLimit':
      return createOverLimitResponse(MAX_RESULT_COUNT + 1);
    case 'hang':
    case 'offline':
      return fault;
  }
}
