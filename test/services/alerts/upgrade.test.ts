import { MINUTE_MS } from '@/domain/time';

import { MemoryStorage } from '../../fakes/MemoryStorage';
import storedFormat1 from '../../fixtures/storedFormat1.json';
import { getHistory, getNotificationIds, runHeadlessCheck } from '../../support/alertDriver';
import { createTestServices } from '../../support/createTestServices';
import { createReport, NOW_UTC } from '../../support/factories';

const ISTANBUL = { latitude: 41.01, longitude: 28.98 };

/** The fixture's rule "Home" has notified the USGS report of this earthquake. */
const ORIGIN = { latitude: 40.85, longitude: 28.2, timeUtc: NOW_UTC - 40 * MINUTE_MS };
const USGS_REPORT = createReport({ ...ORIGIN, id: 'us:us7000abce', magnitude: 5.1 });
const EMSC_REPORT = createReport({
  ...ORIGIN,
  id: 'eu:20261010_0000201',
  source: 'EU',
  magnitude: 5.2,
});

function createUpgradedServices() {
  return {
    ...createTestServices({ tier: 'pro', location: ISTANBUL }),
    userStorage: new MemoryStorage(storedFormat1.userStorage),
    cacheStorage: new MemoryStorage(storedFormat1.cacheStorage),
  };
}

describe('the first background check on stored format 1', () => {
  it('does not repeat an alert', async () => {
    const services = createUpgradedServices();

    await runHeadlessCheck(services, [USGS_REPORT, EMSC_REPORT]);

    expect(getNotificationIds(services)).toEqual([]);
  });

  it('does not repeat an alert whose report is withdrawn while its partner remains', async () => {
    const services = createUpgradedServices();

    await runHeadlessCheck(services, [EMSC_REPORT]);

    expect(getNotificationIds(services)).toEqual([]);
  });

  it('alerts for an earthquake that was published during the upgrade', async () => {
    const services = createUpgradedServices();
    const report = createReport({ ...ORIGIN, timeUtc: NOW_UTC - 35 * MINUTE_MS });

    await runHeadlessCheck(services, [USGS_REPORT, EMSC_REPORT, report]);

    expect(getNotificationIds(services)).toEqual([report.id]);
  });

  it('marks a sent alert withdrawn when both agencies have deleted it', async () => {
    const stores = await runHeadlessCheck(createUpgradedServices());

    expect(getHistory(stores)).toMatchObject([{ status: 'withdrawn' }]);
  });
});
