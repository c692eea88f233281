import { getLastSuccessUtc } from '@/domain/catalog/catalogStatus';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { CatalogFixture, createLoadedCatalog, getIds } from '../../support/catalogFixture';
import { createReport, NOW_UTC } from '../../support/factories';

const REPORTS = [
  createReport({ timeUtc: NOW_UTC - 10 * MINUTE_MS }),
  createReport({ source: 'EU', timeUtc: NOW_UTC - 2 * HOUR_MS }),
  createReport({ timeUtc: NOW_UTC - 22 * HOUR_MS }),
  createReport({ source: 'EU', timeUtc: NOW_UTC - 23 * HOUR_MS }),
  createReport({ timeUtc: NOW_UTC - 30 * DAY_MS + 2 * HOUR_MS }),
];

describe.each([-9000, -30, -5, 5, 30, 9000])('a device clock that is %i hours wrong', hours => {
  function createCatalog() {
    const catalog = new CatalogFixture(REPORTS);
    catalog.deviceClockErrorMs = hours * HOUR_MS;
    return catalog;
  }

  it('loads every event of the month', async () => {
    const catalog = createCatalog();

    await catalog.refreshManually();

    expect(catalog.eventIds).toEqual(getIds(REPORTS));
  });

  it('loads the true last 24 hours in the background', async () => {
    const catalog = createCatalog();

    await catalog.state.refreshInBackground();

    expect(catalog.eventIds.slice(0, 4)).toEqual(getIds(REPORTS.slice(0, 4)));
  });

  it('counts periods back from the true time', async () => {
    const catalog = createCatalog();

    await catalog.refreshManually();

    expect(getLastSuccessUtc(catalog.state.fetchStates)).toBe(NOW_UTC);
  });

  it('stays corrected after a relaunch', async () => {
    const catalog = createCatalog();
    await catalog.refreshManually();

    catalog.relaunchApp();

    expect(catalog.dependencies.clock.getNowUtc()).toBe(NOW_UTC);
  });

  it('loses and withdraws nothing when it goes wrong between polls', async () => {
    const catalog = await createLoadedCatalog(REPORTS);
    const newReport = createReport({ timeUtc: NOW_UTC });
    catalog.agency.publishReports([newReport]);
    catalog.deviceClockErrorMs = hours * HOUR_MS;

    await catalog.pollAfter();

    expect(catalog.eventIds).toEqual(getIds([newReport, ...REPORTS]));
    expect(catalog.withdrawals).toEqual([]);
  });

  it('is trusted again once the user has set it right', async () => {
    const catalog = createCatalog();
    await catalog.refreshManually();
    catalog.deviceClockErrorMs = 0;

    await catalog.refreshManually();

    expect(catalog.dependencies.clock.getNowUtc()).toBe(NOW_UTC);
  });
});

it('ignores a difference that a cached response could explain', async () => {
  const catalog = new CatalogFixture();
  catalog.deviceClockErrorMs = MINUTE_MS;

  await catalog.refreshManually();

  expect(catalog.dependencies.clock.getNowUtc()).toBe(NOW_UTC + MINUTE_MS);
});

it('ignores the Date header of a captive portal', async () => {
  const catalog = new CatalogFixture();
  catalog.deviceClockErrorMs = HOUR_MS;
  catalog.agency.setFault('US', 'html');
  catalog.agency.setFault('EU', 'html');

  await catalog.refreshManually();

  expect(catalog.dependencies.clock.getNowUtc()).toBe(NOW_UTC + HOUR_MS);
});
