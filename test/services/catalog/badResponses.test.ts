import { getCatalogStatus } from '@/domain/catalog/catalogStatus';
import { getCoverage } from '@/domain/catalog/coverage';
import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createAlertServices, runHeadlessCheck } from '../../support/alertDriver';
import {
  CatalogFixture,
  createLoadedCatalog,
  createReportSeries,
} from '../../support/catalogFixture';
import { createReport, NOW_UTC } from '../../support/factories';

const MONTH = {
  fromUtc: NOW_UTC - 30 * DAY_MS,
  toUtc: NOW_UTC,
  sources: SOURCES,
  minMagnitude: 2.5,
};

function getStatus({ state, clock }) {
  return getCatalogStatus(state.fetchStates, clock.getNowUtc());
}

function isLaterPage(url) {
  return Date.parse(`${url.searchParams.get('endtime')}Z`) < NOW_UTC;
}

describe('a 503 for page 2 of the last day', () => {
  it('keeps page 1', async () => {
    const catalog = new CatalogFixture(createReportSeries(685, MINUTE_MS));
    catalog.agency.setFault('US', 'http503', isLaterPage);

    await catalog.refreshManually();

    expect(catalog.state.events).toHaveLength(500);
  });

  it('alerts for page 1', async () => {
    const services = await createAlertServices({ reports: createReportSeries(685, MINUTE_MS) });
    services.agency.setFault('US', 'http503', isLaterPage);
    const report = createReport({ magnitude: 6.2, timeUtc: NOW_UTC + MINUTE_MS });

    await runHeadlessCheck(services, [report]);

    expect(services.notifier.notifications).toMatchObject([{ eventId: report.id }]);
  });
});

describe('a 503 for the older days', () => {
  async function loadLastDay() {
    const catalog = new CatalogFixture([
      createReport(),
      createReport({ timeUtc: NOW_UTC - 9 * DAY_MS }),
    ]);
    SOURCES.forEach(source => catalog.agency.setFault(source, 'olderDays503'));
    await catalog.refreshManually();
    return catalog;
  }

  it('leaves the status updated, at later polls too', async () => {
    const catalog = await loadLastDay();

    await catalog.pollAfter(5 * MINUTE_MS);

    expect(getStatus(catalog)).toEqual({ kind: 'updated', ageMs: 0 });
  });

  it('leaves those days out of the loaded ranges', async () => {
    const { state } = await loadLastDay();

    expect(getCoverage(state.getLoadedRanges(), MONTH).gaps).toEqual([
      { fromUtc: MONTH.fromUtc, toUtc: NOW_UTC - DAY_MS - 15 * MINUTE_MS - 1 },
    ]);
  });

  it('is made up for at the next poll', async () => {
    const catalog = await loadLastDay();
    SOURCES.forEach(source => catalog.agency.setFault(source, null));

    await catalog.pollAfter();

    expect(getCoverage(catalog.state.getLoadedRanges(), MONTH).loadedFraction).toBe(1);
  });
});

describe.each(SOURCES)('a reload from %s', source => {
  it.each([
    ['textMagnitudes', 'no valid record'],
    ['http204', 'no records for a range with 20 cached reports'],
    ['oversized', 'exceeds 4000000 bytes'],
  ])('fails with the fault %s, and removes nothing', async (fault, expectedError) => {
    const catalog = await createLoadedCatalog(createReportSeries(20, HOUR_MS, { source }));
    catalog.agency.setFault(source, fault);

    await catalog.refreshManually();

    expect(catalog.state.fetchStates[source].lastError).toContain(expectedError);
    expect(catalog.state.events).toHaveLength(20);
  });
});

it('removes nothing when a later page is a wrong 204', async () => {
  const catalog = await createLoadedCatalog(createReportSeries(510, MINUTE_MS));
  catalog.agency.setFault('US', 'http204', isLaterPage);

  await catalog.refreshManually();

  expect(catalog.state.events).toHaveLength(510);
});

it('asks again on the next day for older days that first came back empty', async () => {
  const catalog = new CatalogFixture([
    createReport({ source: 'EU', timeUtc: NOW_UTC - 9 * DAY_MS }),
  ]);
  catalog.agency.setFault('EU', 'http204');
  await catalog.pollAfter(HOUR_MS);
  catalog.agency.setFault('EU', null);

  await catalog.pollAfter(DAY_MS);

  expect(catalog.state.events).toHaveLength(1);
});

describe('a report from the future', () => {
  it.each([
    [10, 1],
    [11, 0],
  ])('dated %i minutes ahead gives %i event(s)', async (minutes, expectedCount) => {
    const { state } = await createLoadedCatalog([
      createReport({ timeUtc: NOW_UTC + minutes * MINUTE_MS }),
    ]);

    expect(state.events).toHaveLength(expectedCount);
  });

  it('sends no alert', async () => {
    const services = await createAlertServices();

    await runHeadlessCheck(services, [
      createReport({ magnitude: 6.8, timeUtc: NOW_UTC + 9 * HOUR_MS }),
    ]);

    expect(services.notifier.notifications).toEqual([]);
  });
});
