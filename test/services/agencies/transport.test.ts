import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { AgencyTransport } from '@/services/agencies/AgencyTransport';

import { createTextResponse } from '../../../dev/agency/agencyFaults';
import { createTestServices } from '../../support/createTestServices';
import { NOW_UTC } from '../../support/factories';

const PRODUCT_URL = 'https://agency.invalid/usgs/test-product';

/** Answers with each of `responses` in turn, and then repeats the last. */
function createTransport(...responses) {
  const services = createTestServices();
  services.agency.addRoute(() => (responses.length > 1 ? responses.shift() : responses[0]));
  return {
    transport: new AgencyTransport('US', services),
    requestUrls: services.agency.requestUrls,
  };
}

it('returns the body of the attempt that succeeds', async () => {
  const { transport } = createTransport(createTextResponse(503), createTextResponse(200, 'body'));

  await expect(transport.requestText(PRODUCT_URL)).resolves.toBe('body');
});

it.each([
  [503, 'unavailable', 5],
  [429, 'rateLimited', 5],
  [404, 'refused', 1],
])('reports status %i as %s after %i attempt(s)', async (status, reason, expectedCount) => {
  const { transport, requestUrls } = createTransport(createTextResponse(status));

  await expect(transport.requestText(PRODUCT_URL)).rejects.toMatchObject({ reason, status });
  expect(requestUrls).toHaveLength(expectedCount);
});

it('refuses a body over maxBodyBytes without a retry', async () => {
  const { transport, requestUrls } = createTransport(createTextResponse(200, 'body'));

  await expect(transport.requestText(PRODUCT_URL, { maxBodyBytes: 3 })).rejects.toMatchObject({
    reason: 'tooLarge',
  });
  expect(requestUrls).toHaveLength(1);
});

it.each([
  ['600', 10 * MINUTE_MS],
  ['Sat, 10 Oct 2026 12:05:00 GMT', 5 * MINUTE_MS],
  ['9999999', HOUR_MS],
])('reads Retry-After: %s as %i ms', async (value, expectedMs) => {
  const { transport } = createTransport({
    ...createTextResponse(503),
    headers: { 'retry-after': value },
  });

  await expect(transport.requestText(PRODUCT_URL)).rejects.toThrow('503');
  expect(transport.retryAfterUtc).toBe(NOW_UTC + expectedMs);
});
