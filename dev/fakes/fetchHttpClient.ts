import { HttpLimitError, type HttpClient, type HttpRequestOptions } from '@/services/httpClient';

/** Calls `sendRequest` with a signal that aborts with `signal`, or at the timeout. */
export async function runWithTimeout<Result>(
  { timeoutMs, signal }: HttpRequestOptions,
  sendRequest: (requestSignal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort(signal?.reason);
  const timer = setTimeout(
    () => controller.abort(new HttpLimitError('timeout', timeoutMs)),
    timeoutMs,
  );
  signal?.addEventListener('abort', abortRequest);
  try {
    return await sendRequest(controller.signal);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

async function readBody({ body }: Response, maxBodyBytes: number): Promise<string> {
  if (body === null) {
    return '';
  }
  const reader = body.getReader();
  const decoder = new TextDecoder();
  let text = '';
  let byteCount = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    byteCount += chunk.value.length;
    if (byteCount > maxBodyBytes) {
      await reader.cancel();
      throw new HttpLimitError('tooLarge', maxBodyBytes);
    }
    text += decoder.decode(chunk.value, { stream: true });
  }
  return text;
}

/** The `HttpClient` of the preview and of tests over HTTP. */
export const fetchHttpClient: HttpClient = {
  fetchText: (url, options) =>
    runWithTimeout(options, async signal => {
      const response = await fetch(url, { signal });
      const body = await readBody(response, options.maxBodyBytes);
      return { status: response.status, body, getHeader: name => response.headers.get(name) };
    }),
};
