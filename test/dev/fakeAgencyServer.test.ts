import { SECOND_MS } from '@/domain/time';

import { SimulatedNetwork } from '../../dev/agency/SimulatedNetwork';
import { CatalogFixture, createReportSeries } from '../support/catalogFixture';

async function fetchStatus(reports, source, queryString) {
  const { httpClient, agencyUrls } = new CatalogFixture(reports).agency;
  const response = await httpClient.fetchText(`${agencyUrls[source]}?${queryString}`, {
    timeoutMs: SECOND_MS,
  });
  return response.status;
}

it.each([
  ['US', 'format=geojson', 200],
  ['US', 'format=geojson&color=red', 400],
  ['US', 'format=geojson&starttime=yesterday', 400],
  ['US', 'format=geojson&limit=20001', 400],
  ['EU', 'format=json', 204],
  ['EU', 'format=geojson', 400],
  ['EU', 'format=json&includedeleted=true', 400],
])('an empty %s catalog answers %s with status %i', async (source, queryString, expectedStatus) => {
  await expect(fetchStatus([], source, queryString)).resolves.toBe(expectedStatus);
});

it('refuses a USGS query with over 20,000 matches and no limit', async () => {
  const reports = createReportSeries(20_001, SECOND_MS);

  await expect(fetchStatus(reports, 'US', 'format=geojson')).resolves.toBe(400);
});

describe('on simulated time', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('never answers a USGS query with includedeleted', async () => {
    const status = fetchStatus([], 'US', 'format=geojson&includedeleted=true');

    jest.advanceTimersByTime(SECOND_MS);

    await expect(status).rejects.toThrow('timed out');
  });

  it('shares the bandwidth between concurrent responses', async () => {
    const network = new SimulatedNetwork(
      { latencyMs: 500, kilobitsPerSecond: 400, failureRate: 0 },
      1,
    );
    const startUtc = Date.now();

    [100_000, 100_000].forEach(byteCount =>
      network.transferBytes(byteCount, new AbortController().signal),
    );
    await jest.runAllTimersAsync();

    expect((Date.now() - startUtc) / SECOND_MS).toBeCloseTo(4.5, 0);
  });
});
