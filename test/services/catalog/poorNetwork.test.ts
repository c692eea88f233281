import { DAY_MS, SECOND_MS, YEAR_MS } from '@/domain/time';
import { waitForDelay } from '@/services/waitForDelay';
import { createStores } from '@/store/createStores';

import { NETWORK_PROFILES } from '../../../dev/agency/SimulatedNetwork';
import { createReportSeries } from '../../support/catalogFixture';
import { createTestServices } from '../../support/createTestServices';
import { createReport, NOW_UTC } from '../../support/factories';
import { advanceMinutes, advanceSeconds, createTimedCatalog } from '../../support/timedCatalog';

beforeEach(() => jest.useFakeTimers({ now: NOW_UTC }));
afterEach(() => jest.useRealTimers());

/** Reports that are spread over `durationMs` and never merge. */
function createReports(durationMs, usgsCount, emscCount) {
  return [
    ...createReportSeries(usgsCount, Math.floor(durationMs / usgsCount)),
    ...createReportSeries(emscCount, Math.floor(durationMs / emscCount), {
      source: 'EU',
      latitude: 0,
    }),
  ];
}

function getLimits({ requestUrls }) {
  return requestUrls
    .filter(url => url.includes('/usgs/'))
    .map(url => Number(new URL(url).searchParams.get('limit')));
}

describe.each([1, 2])('when 15%% of requests fail (seed %i)', seed => {
  it("loads a free user's month within 2 minutes", async () => {
    const reports = createReports(29 * DAY_MS, 2230, 6354);
    const { agency, store, startPolling } = createTimedCatalog('free', reports);
    agency.setNetwork(NETWORK_PROFILES.unreliable, seed);

    startPolling();
    await advanceMinutes(2);

    expect(store.getState().events).toHaveLength(reports.length);
  });

  it("loads the archive's year", async () => {
    const { agency } = createTimedCatalog('pro', createReports(YEAR_MS, 7500, 0));
    agency.setNetwork(NETWORK_PROFILES.unreliable, seed);
    const { archive } = createStores({
      ...createTestServices(),
      clock: { getNowUtc: () => Date.now() },
      httpClient: agency.httpClient,
      waitForDelay,
    });

    await Promise.all([archive.getState().loadPart('year'), advanceMinutes(5)]);

    expect(archive.getState().content.m4.events).toHaveLength(7500);
  });
});

describe('a busy day at 400 kbit/s', () => {
  const reports = createReports(DAY_MS, 685, 812);

  function createSlowCatalog() {
    const catalog = createTimedCatalog('free', reports);
    catalog.agency.setNetwork(NETWORK_PROFILES.slow);
    return catalog;
  }

  it('has markers within 30 s', async () => {
    const { store, startPolling } = createSlowCatalog();

    startPolling();
    await advanceSeconds(30);

    expect(store.getState().events.length).toBeGreaterThanOrEqual(500);
  });

  it('is complete within a minute', async () => {
    const { store, startPolling } = createSlowCatalog();

    startPolling();
    await advanceMinutes(1);

    expect(store.getState().events).toHaveLength(reports.length);
  });

  it('gives a background check its newest events within 25 s', async () => {
    const { store } = createSlowCatalog();
    const onSettled = jest.fn();

    store.getState().refreshInBackground().then(onSettled);
    await advanceSeconds(25);

    expect(onSettled).toHaveBeenCalled();
    expect(store.getState().events.length).toBeGreaterThanOrEqual(500);
  });
});

describe('a hang', () => {
  function startHungPoll(reports = []) {
    const catalog = createTimedCatalog('free', reports);
    catalog.agency.setFault('US', 'hang');
    catalog.startPolling();
    return catalog;
  }

  it('shows its note after 10 s, while the retries continue', async () => {
    const { getStatus, store } = startHungPoll();

    await advanceSeconds(10);

    expect(getStatus()).toMatchObject({ kind: 'partial', failedSource: 'US' });
    expect(store.getState()).toMatchObject({ isRefreshing: false, activities: { US: 'retrying' } });
  });

  it('halves the page after each timeout, down to 50', async () => {
    const { agency } = startHungPoll();

    await advanceMinutes(2);

    expect(getLimits(agency)).toEqual([500, 250, 125, 63, 50]);
  });

  it('is followed by full pages again once they arrive quickly', async () => {
    const { agency } = startHungPoll(createReports(DAY_MS, 600, 0));
    await advanceSeconds(15);
    agency.setFault('US', null);

    await advanceSeconds(15);

    expect(getLimits(agency).slice(0, 5)).toEqual([500, 250, 125, 250, 500]);
  });
});

it('doubles the delay before each retry', async () => {
  const { agency, startPolling } = createTimedCatalog('free');
  const requestSeconds = [];
  agency.setFault(
    'US',
    'http503',
    () => requestSeconds.push((Date.now() - NOW_UTC) / SECOND_MS) > 0,
  );

  startPolling();
  await advanceMinutes(1);

  expect(requestSeconds).toEqual([0, 0.5, 1.5, 3.5, 7.5]);
});

describe('Retry-After: 90', () => {
  async function receiveRetryAfter() {
    const catalog = createTimedCatalog('pro', [createReport()]);
    catalog.agency.setFault('US', 'retryAfter');
    catalog.startPolling();
    await advanceSeconds(0);
    catalog.agency.setFault('US', null);
    return catalog;
  }

  it('holds back retries, polls and manual refreshes', async () => {
    const { agency, store } = await receiveRetryAfter();

    await store.getState().refreshCatalog();
    await advanceSeconds(89);

    expect(getLimits(agency)).toHaveLength(1);
  });

  it('is followed by a retry as soon as it ends', async () => {
    const { store } = await receiveRetryAfter();

    await advanceSeconds(91);

    expect(store.getState().events).toHaveLength(1);
  });
});
