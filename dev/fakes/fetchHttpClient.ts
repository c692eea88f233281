import type { HttpClient } from '@/services/httpClient';

/** The `HttpClient` of the preview and of tests over HTTP. */
export const fetchHttpClient: HttpClient = {
  async fetchText(url, { timeoutMs, signal }) {
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const timer = setTimeout(
      () => controller.abort(new Error(`Request timed out after ${timeoutMs} ms`)),
      timeoutMs,
    );
    signal?.addEventListener('abort', abortRequest);
    try {
      const response = await fetch(url, { signal: controller.signal });
      const body = await response.text();
      return { status: response.status, body, getHeader: name => response.headers.get(name) };
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abortRequest);
    }
  },
};
