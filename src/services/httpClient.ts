export interface HttpRequestOptions {
  /** Covers the whole exchange, the response body included. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  body: string;
  getHeader(name: string): string | null;
}

export interface HttpClient {
  /** Resolves for every HTTP status. Rejects on a network failure, a timeout or an abort. */
  fetchText(url: string, options: HttpRequestOptions): Promise<HttpResponse>;
}
