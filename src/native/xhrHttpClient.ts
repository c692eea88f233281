import {
  HttpLimitError,
  type HttpClient,
  type HttpRequestOptions,
  type HttpResponse,
} from '@/services/httpClient';

function fetchText(
  url: string,
  { timeoutMs, maxBodyBytes, signal }: HttpRequestOptions,
): Promise<HttpResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    const failRequest = (error: Error): void => {
      reject(error);
      request.abort();
    };
    const handleAbort = (): void => failRequest(new Error('Request was aborted'));
    const handleTimeout = (): void => failRequest(new HttpLimitError('timeout', timeoutMs));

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
    request.onerror = () => failRequest(new Error('Request failed with a network error'));
    request.onprogress = ({ loaded, total }) => {
      if (Math.max(loaded, total) > maxBodyBytes) {
        failRequest(new HttpLimitError('tooLarge', maxBodyBytes));
      }
    };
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
