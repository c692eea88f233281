export interface HttpRequestOptions {
  /** Covers the whole exchange, the response body included. */
  timeoutMs: number;
  /** A longer body, after decompression, is abandoned while it arrives. */
  maxBodyBytes: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
  getHeader(name: string): string | null;
}

/** A request exceeded `timeoutMs` or `maxBodyBytes`, whose value is `limit`. */
export class HttpLimitError extends Error {
  override readonly name = 'HttpLimitError';

  constructor(
    readonly reason: 'timeout' | 'tooLarge',
    limit: number,
  ) {
    super(
      reason === 'timeout'
        ? `Request timed out after ${limit} ms`
        : `Response body exceeds ${limit} bytes`,
    );
  }
}

export interface HttpClient {
  /** Resolves for every HTTP status. Rejects on a network failure, an exceeded limit or an abort. */
  fetchText(url: string, options: HttpRequestOptions): Promise<HttpResponse>;
}
