import { createStore } from 'zustand/vanilla';

import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, MINUTE_MS } from '@/domain/time';
import { createCatalogStore } from '@/store/catalogStore';

import { FakeAgencyServer } from '../../../dev/agency/FakeAgencyServer';
import { MemoryStorage } from '../../fakes/MemoryStorage';
import { createReport, NOW_UTC } from '../../support/factories';

beforeEach(() => jest.useFakeTimers({ now: NOW_UTC }));
afterEach(() => jest.useRealTimers());

function createCatalog(tier) {
  const clock = { getNowMs: () => Date.now() };
  const agency = new FakeAgencyServer({ clock });
  const { agencyUrls, httpClient } = agency;
  const entitlement = createStore(() => ({ tier }));
  const services = { clock, agencyUrls, httpClient, cacheStorage: new MemoryStorage() };
  const store = createCatalogStore({ services, entitlement });
  return {
    agency,
    entitlement,
    store,
    startPolling: store.getState().startPolling,
    getLastPollMinute: () => (store.getState().fetchStates.US.lastSuccessAt - NOW_UTC) / MINUTE_MS,
  };
}

function advanceMinutes(minutes) {
  return jest.advanceTimersByTimeAsync(minutes * MINUTE_MS);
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
  [4, 0],
  [6, 6],
])(
  'on a return after %i minutes the last poll is at minute %i',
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
