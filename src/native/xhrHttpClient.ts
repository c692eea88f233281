import type { HttpClient, HttpRequestOptions, HttpResponse } from '@/services/httpClient';

function fetchText(url: string, { timeoutMs, signal }: HttpRequestOptions): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const failRequest = (reason: string): void => {
      reject(new Error(`GET ${url} ${reason}`));
      request.abort();
    };
    const handleAbort = (): void => failRequest('was aborted');
    const handleTimeout = (): void => failRequest(`timed out after ${timeoutMs} ms`);

    if (signal?.aborted) {
      handleAbort();
      return;
    }

    // Both timeouts are needed. On iOS the native one restarts whenever bytes arrive,
    // and on Android JavaScript timers stop in the background.
    const timer = setTimeout(handleTimeout, timeoutMs);
    request.open('GET', url);
    request.timeout = timeoutMs;
    request.ontimeout = handleTimeout;
    request.onerror = () => failRequest('failed with a network error');
    request.onload = () =>
      resolve({
        status: request.status,
        body: request.responseText,
        getHeader: name => request.getResponseHeader(name),
      });
    request.onloadend = () => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', handleAbort);
    };
    signal?.addEventListener('abort', handleAbort);
    request.send();
  });
}

/** React Native's `fetch` settles through a timer, so it hangs in the Android background. */
export const xhrHttpClient: HttpClient = { fetchText };
