import { xhrHttpClient } from '@/native/xhrHttpClient';

const REQUEST_URL = 'https://agency.test/query';
const TIMEOUT_MS = 10_000;

class FakeXMLHttpRequest {
  static latest;

  open = jest.fn();
  send = jest.fn();
  abort = jest.fn(() => this.onloadend?.());
  getResponseHeader = name => ({ 'Retry-After': '30' })[name] ?? null;

  constructor() {
    FakeXMLHttpRequest.latest = this;
  }

  finishWithEvent(type, fields = {}) {
    Object.assign(this, fields);
    this[`on${type}`]();
    this.onloadend();
  }
}

function startRequest(signal?) {
  const response = xhrHttpClient.fetchText(REQUEST_URL, {
    timeoutMs: TIMEOUT_MS,
    maxBodyBytes: 1000,
    signal,
  });
  return { response, request: FakeXMLHttpRequest.latest };
}

beforeEach(() => {
  jest.useFakeTimers();
  global.XMLHttpRequest = FakeXMLHttpRequest;
});

it.each([200, 204, 500])('resolves for status %d', async status => {
  const { response, request } = startRequest();

  request.finishWithEvent('load', { status, responseText: 'body' });

  await expect(response).resolves.toMatchObject({ status, body: 'body' });
});

it('exposes response headers', async () => {
  const { response, request } = startRequest();

  request.finishWithEvent('load', { status: 429 });

  expect((await response).getHeader('Retry-After')).toBe('30');
});

it('leaves no timer after the response', async () => {
  const { response, request } = startRequest();

  request.finishWithEvent('load', { status: 200 });
  await response;

  expect(jest.getTimerCount()).toBe(0);
});

it('rejects on a network error', async () => {
  const { response, request } = startRequest();

  request.finishWithEvent('error');

  await expect(response).rejects.toThrow('network error');
});

it('times out natively while JavaScript timers are stopped', async () => {
  const { response, request } = startRequest();

  request.finishWithEvent('timeout');

  expect(request.timeout).toBe(TIMEOUT_MS);
  await expect(response).rejects.toThrow('timed out');
});

it('aborts a response body that is still arriving at the timeout', async () => {
  const { response, request } = startRequest();

  jest.advanceTimersByTime(TIMEOUT_MS);

  await expect(response).rejects.toThrow('timed out');
  expect(request.abort).toHaveBeenCalled();
});

it('aborts the request with its signal', async () => {
  const controller = new AbortController();
  const { response, request } = startRequest(controller.signal);

  controller.abort();

  await expect(response).rejects.toThrow('aborted');
  expect(request.abort).toHaveBeenCalled();
});

it('sends nothing when the signal is already aborted', async () => {
  const { response, request } = startRequest(AbortSignal.abort());

  await expect(response).rejects.toThrow('aborted');
  expect(request.send).not.toHaveBeenCalled();
});

it.each([
  ['declares', { loaded: 10, total: 1001 }],
  ['reaches', { loaded: 1001, total: -1 }],
])('aborts a body that %s more than maxBodyBytes', async (_name, progress) => {
  const { response, request } = startRequest();

  request.onprogress(progress);

  await expect(response).rejects.toMatchObject({ reason: 'tooLarge' });
  expect(request.abort).toHaveBeenCalled();
});
