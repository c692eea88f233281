import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

import { createReport, NOW_UTC } from '../../support/factories';
import { advanceMinutes, createTimedCatalog } from '../../support/timedCatalog';

beforeEach(() => jest.useFakeTimers({ now: NOW_UTC }));
afterEach(() => jest.useRealTimers());

function createCatalog(tier) {
  const catalog = createTimedCatalog(tier);
  const getLastPollMinute = () =>
    (catalog.store.getState().fetchStates.US.lastSuccessAt - NOW_UTC) / MINUTE_MS;
  return { ...catalog, getLastPollMinute };
}

it.each([
  ['free', 10],
  ['pro', 13],
])('after 13.5 minutes the %s tier last polled at minute %i', async (tier, expectedMinute) => {
  const { startPolling, getLastPollMinute } = createCatalog(tier);

  startPolling();
  await advanceMinutes(13.5);

  expect(getLastPollMinute()).toBe(expectedMinute);
});

it('polls at the Pro interval as soon as the user subscribes', async () => {
  const { entitlement, startPolling, getLastPollMinute } = createCatalog('free');
  startPolling();
  await advanceMinutes(0.5);

  entitlement.setState({ tier: 'pro' });
  await advanceMinutes(0.5);

  expect(getLastPollMinute()).toBe(1);
});

it('does not poll in the background', async () => {
  const { startPolling, getLastPollMinute } = createCatalog('pro');
  const stopPolling = startPolling();
  await advanceMinutes(0);

  stopPolling();
  await advanceMinutes(60);

  expect(getLastPollMinute()).toBe(0);
});

it.each([
  [0.5, 0],
  [4, 4],
])(
  'on a return after %d minutes the last poll is at minute %i',
  async (minutes, expectedMinute) => {
    const { startPolling, getLastPollMinute } = createCatalog('free');
    const stopPolling = startPolling();
    await advanceMinutes(0);
    stopPolling();
    await advanceMinutes(minutes);

    startPolling();
    await advanceMinutes(0);

    expect(getLastPollMinute()).toBe(expectedMinute);
  },
);

describe('leaving the app during a refresh', () => {
  async function interruptRefresh() {
    const catalog = createCatalog('free');
    SOURCES.forEach(source => catalog.agency.setFault(source, 'hang'));
    const stopPolling = catalog.startPolling();
    stopPolling();
    await advanceMinutes(1);
    SOURCES.forEach(source => catalog.agency.setFault(source, null));
    return catalog;
  }

  it('records no failure', async () => {
    const { store } = await interruptRefresh();

    expect(store.getState()).toMatchObject({
      isRefreshing: false,
      fetchStates: { US: { lastError: null } },
    });
  });

  it('repeats the refresh on return', async () => {
    const { startPolling, getLastPollMinute } = await interruptRefresh();

    startPolling();
    await advanceMinutes(0);

    expect(getLastPollMinute()).toBe(1);
  });
});

it('resumes an interrupted first load on return', async () => {
  const { agency, store, startPolling } = createCatalog('free');
  agency.publishReports([createReport({ timeUtc: NOW_UTC - 20 * DAY_MS })]);
  const unsubscribe = store.getState().subscribeToSyncs(() => agency.setFault('US', 'hang'));
  const stopPolling = startPolling();
  await advanceMinutes(0);
  stopPolling();
  unsubscribe();
  agency.setFault('US', null);

  startPolling();
  await advanceMinutes(0);

  expect(store.getState().events).toHaveLength(1);
});

it('retries a failed agency on return', async () => {
  const { agency, startPolling, getLastPollMinute } = createCatalog('free');
  agency.setFault('US', 'offline');
  const stopPolling = startPolling();
  await advanceMinutes(1);
  stopPolling();
  agency.setFault('US', null);

  startPolling();
  await advanceMinutes(0);

  expect(getLastPollMinute()).toBe(1);
});

it('shows a new M6.5 at the next poll', async () => {
  const { agency, store, startPolling } = createCatalog('free');
  agency.enableUsgsCache();
  startPolling();
  await advanceMinutes(2);
  agency.publishReports([createReport({ magnitude: 6.5, timeUtc: NOW_UTC })]);

  await advanceMinutes(3);

  expect(store.getState().events).toMatchObject([{ magnitude: 6.5 }]);
});

it('shows a withdrawal within 15 minutes when a return has shifted the polls', async () => {
  const report = createReport();
  const { agency, store, startPolling } = createCatalog('free');
  agency.publishReports([report]);
  const stopPolling = startPolling();
  await advanceMinutes(0);
  agency.withdrawReport(report.id);
  await advanceMinutes(4);
  stopPolling();

  startPolling();
  await advanceMinutes(11);

  expect(store.getState().events).toEqual([]);
});
