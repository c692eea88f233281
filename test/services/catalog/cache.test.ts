import fc from 'fast-check';

import { getCoverage } from '@/domain/catalog/coverage';
import { mergeReports } from '@/domain/catalog/mergeReports';
import { roundMagnitude } from '@/domain/magnitude';
import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import storedFormat1 from '../../fixtures/storedFormat1.json';
import {
  CatalogFixture,
  createLoadedCatalog,
  createReportSeries,
  getIds,
} from '../../support/catalogFixture';
import { createReport, NOW_UTC } from '../../support/factories';

const MIDNIGHT_UTC = Date.parse('2026-10-10T00:00:00Z');

const MONTH_REPORTS = [
  createReport({
    aliasIds: ['us:ak1'],
    feltReportCount: 3,
    impactLevel: 'green',
    reviewStatus: 'reviewed',
    productTypes: ['origin', 'shakemap'],
  }),
  createReport({ source: 'EU', timeUtc: NOW_UTC - 2 * HOUR_MS, place: null, depthKm: null }),
  createReport({ timeUtc: NOW_UTC - 30 * HOUR_MS, reportedIntensity: 4.2, modeledIntensity: 5.1 }),
  createReport({ timeUtc: NOW_UTC - 9 * DAY_MS, kind: 'explosion' }),
  createReport({ source: 'EU', timeUtc: NOW_UTC - 20 * DAY_MS }),
];

/** The cursors have passed `MONTH_REPORTS`, so a request for changes cannot restore them. */
async function createCatalogWithLaterCursors() {
  const catalog = await createLoadedCatalog(MONTH_REPORTS);
  catalog.clock.advanceBy(HOUR_MS);
  catalog.agency.publishReports(SOURCES.map(source => createReport({ source, timeUtc: NOW_UTC })));
  await catalog.refreshManually();
  return catalog;
}

describe('a relaunch', () => {
  it('has the last 24 hours at once, however old the cache is', async () => {
    const catalog = await createLoadedCatalog(MONTH_REPORTS);
    catalog.clock.advanceBy(40 * DAY_MS);

    catalog.relaunchApp();

    expect(catalog.eventIds).toEqual(getIds(MONTH_REPORTS.slice(0, 2)));
  });

  it('restores every field of every event', async () => {
    const catalog = await createLoadedCatalog(MONTH_REPORTS);
    const { events } = catalog.state;

    catalog.relaunchApp();
    await catalog.state.loadCachedDays();

    expect(catalog.state.events).toEqual(events);
  });

  it('reads the older days within a second of polling while offline', async () => {
    const catalog = await createLoadedCatalog(MONTH_REPORTS);
    SOURCES.forEach(source => catalog.agency.setFault(source, 'offline'));
    catalog.relaunchApp();
    jest.useFakeTimers();

    const stopPolling = catalog.state.startPolling();
    await jest.advanceTimersByTimeAsync(SECOND_MS);
    stopPolling();
    jest.useRealTimers();

    expect(catalog.eventIds).toEqual(getIds(MONTH_REPORTS));
  });

  it('downloads only the last 24 hours and the changes', async () => {
    const catalog = await createLoadedCatalog(MONTH_REPORTS);
    catalog.takeRequests();

    catalog.relaunchApp();
    await catalog.pollAfter(HOUR_MS);

    expect(catalog.takeRequests()).toHaveLength(2 * SOURCES.length);
  });

  it.each([
    ['a day that is in memory', MIDNIGHT_UTC],
    ['a day that has not been read', MIDNIGHT_UTC - DAY_MS],
  ])('has one copy of a report whose time was revised out of %s', async (_name, midnightUtc) => {
    const report = createReport({ timeUtc: midnightUtc - SECOND_MS });
    const catalog = await createLoadedCatalog([report]);
    catalog.agency.publishReports([{ ...report, timeUtc: MIDNIGHT_UTC }]);
    catalog.relaunchApp();
    await catalog.state.refreshInBackground();

    catalog.relaunchApp();
    await catalog.state.loadCachedDays();

    expect(catalog.state.events).toMatchObject([{ timeUtc: MIDNIGHT_UTC }]);
  });
});

it('opens a cache of format 1 as a whole month', async () => {
  const catalog = new CatalogFixture();
  Object.entries(storedFormat1.cacheStorage).forEach(([key, text]) =>
    catalog.cacheStorage.setString(key, text),
  );
  const month = {
    fromUtc: NOW_UTC - 30 * DAY_MS,
    toUtc: NOW_UTC - HOUR_MS,
    sources: SOURCES,
    minMagnitude: 2.5,
  };

  catalog.relaunchApp();
  await catalog.state.loadCachedDays();

  expect(getCoverage(catalog.state.getLoadedRanges(), month).loadedFraction).toBe(1);
});

it('rewrites only the day that changed', async () => {
  const catalog = await createLoadedCatalog(MONTH_REPORTS);
  const setStringSpy = jest.spyOn(catalog.cacheStorage, 'setString');
  catalog.agency.publishReports([createReport({ timeUtc: NOW_UTC })]);

  await catalog.pollAfter();

  const writtenKeys = new Set(setStringSpy.mock.calls.map(([key]) => key));
  expect(writtenKeys).toEqual(new Set([`reports/US/${MIDNIGHT_UTC / DAY_MS}`, 'manifest']));
});

describe('limits', () => {
  it('evicts an event after 30 days, which is no withdrawal', async () => {
    const catalog = await createLoadedCatalog([createReport({ timeUtc: NOW_UTC - 30 * DAY_MS })]);

    await catalog.pollAfter();

    expect(catalog.eventIds).toEqual([]);
    expect(catalog.withdrawals).toEqual([]);
  });

  it('deletes expired days in the background too', async () => {
    const catalog = await createLoadedCatalog(MONTH_REPORTS);
    catalog.clock.advanceBy(31 * DAY_MS);
    catalog.relaunchApp();

    await catalog.state.refreshInBackground();

    expect(catalog.cacheStorage.getAllKeys()).toEqual(['manifest']);
  });
});

describe('a month with twice the events that the cache holds', () => {
  // Each whole magnitude has a tenth of the events of the one below, as in nature.
  const reports = createReportSeries(40_000, MINUTE_MS).map((report, index) => ({
    ...report,
    magnitude: roundMagnitude(2.5 - Math.log10((((index * 7919) % 40_000) + 1) / 40_000)),
  }));
  const isStrong = ({ magnitude }) => magnitude >= 6;
  let catalog;

  beforeAll(async () => {
    catalog = new CatalogFixture(reports);
    catalog.clock.advanceBy(HOUR_MS);
    catalog.agency.publishReports([createReport({ timeUtc: NOW_UTC })]);
    await catalog.refreshManually();
    catalog.relaunchApp();
    await catalog.state.loadCachedDays();
  });

  it('is reduced to 20,000 events', () => {
    expect(catalog.state.events.length).toBeLessThanOrEqual(20_000);
  });

  it('keeps every M6+', () => {
    expect(getIds(catalog.state.events.filter(isStrong))).toEqual(getIds(reports.filter(isStrong)));
  });

  it('is complete from the magnitude that its loaded ranges state', () => {
    const floor = Math.max(...catalog.state.getLoadedRanges().map(range => range.minMagnitude));
    const eventIds = new Set(catalog.eventIds);

    expect(floor).toBeLessThanOrEqual(3);
    expect(reports.filter(({ id, magnitude }) => magnitude >= floor && !eventIds.has(id))).toEqual(
      [],
    );
  });

  it('is not downloaded again on the next day', async () => {
    catalog.takeRequests();

    await catalog.pollAfter(DAY_MS);

    expect(catalog.takeRequests().filter(({ format }) => format === 'geojson')).toHaveLength(2);
  });
});

describe('faults', () => {
  it.each(['', '[["us:a",', 'null', '{"events":1}', '[null]', '[[1,2,3]]'])(
    'recovers every event with each key in turn set to %j',
    async corruptValue => {
      const keys = (await createCatalogWithLaterCursors()).cacheStorage.getAllKeys();
      expect(keys).toHaveLength(6);
      for (const key of keys) {
        const catalog = await createCatalogWithLaterCursors();
        const expectedIds = catalog.eventIds;
        catalog.cacheStorage.setString(key, corruptValue);

        catalog.relaunchApp();
        await catalog.pollAfter();

        expect(catalog.eventIds).toEqual(expectedIds);
      }
    },
  );

  it('keeps the other days when one is corrupt', async () => {
    const catalog = await createLoadedCatalog(MONTH_REPORTS);
    catalog.cacheStorage.setString(`reports/US/${MIDNIGHT_UTC / DAY_MS}`, '[[');

    catalog.relaunchApp();
    await catalog.state.loadCachedDays();

    expect(catalog.eventIds).toEqual(getIds(MONTH_REPORTS.slice(1)));
  });

  it('drops a cache of a newer format', async () => {
    const catalog = await createLoadedCatalog(MONTH_REPORTS);
    const manifest = JSON.parse(catalog.cacheStorage.getString('manifest'));
    catalog.cacheStorage.setString('manifest', JSON.stringify({ ...manifest, formatVersion: 3 }));

    catalog.relaunchApp();

    expect(catalog.eventIds).toEqual([]);
    expect(catalog.cacheStorage.getAllKeys()).toEqual([]);
  });

  it('shows every event and no error when storage is full', async () => {
    const catalog = new CatalogFixture(MONTH_REPORTS);
    catalog.cacheStorage.isFull = true;

    await catalog.refreshManually();

    expect(catalog.eventIds).toEqual(getIds(MONTH_REPORTS));
    expect(catalog.state.fetchStates.US.lastError).toBeNull();
  });

  it('stores the unsaved days once there is space again', async () => {
    const catalog = new CatalogFixture(MONTH_REPORTS);
    catalog.cacheStorage.isFull = true;
    await catalog.refreshManually();
    catalog.cacheStorage.isFull = false;
    await catalog.pollAfter();

    catalog.relaunchApp();
    await catalog.state.loadCachedDays();

    expect(catalog.eventIds).toEqual(getIds(MONTH_REPORTS));
  });

  it("converges on the agencies' data after any revisions, outages and relaunches", async () => {
    const change = fc.record({
      source: fc.constantFrom(...SOURCES),
      reportNumber: fc.nat(5),
      secondsFromMidnight: fc.integer({ min: -150, max: 150 }),
      condition: fc.constantFrom('online', 'offline', 'storageFull', 'relaunched'),
    });
    const property = fc.asyncProperty(
      fc.array(change, { maxLength: 20, size: 'max' }),
      async changes => {
        const catalog = await createLoadedCatalog([]);
        const reportsById = new Map();
        for (const { source, reportNumber, secondsFromMidnight, condition } of changes) {
          const id = `${source.toLowerCase()}:report${reportNumber}`;
          const midnightUtc = MIDNIGHT_UTC - (reportNumber % 2) * DAY_MS;
          reportsById.set(
            id,
            createReport({ id, source, timeUtc: midnightUtc + secondsFromMidnight * SECOND_MS }),
          );
          catalog.agency.publishReports([reportsById.get(id)]);
          catalog.agency.setFault(source, condition === 'offline' ? 'offline' : null);
          catalog.cacheStorage.isFull = condition === 'storageFull';
          if (condition === 'relaunched') {
            catalog.relaunchApp();
          }
          await catalog.pollAfter(11 * MINUTE_MS);
        }
        SOURCES.forEach(source => catalog.agency.setFault(source, null));

        await catalog.pollAfter(5 * MINUTE_MS);

        const expectedEvents = mergeReports([...reportsById.values()]);
        expect(catalog.state.events).toMatchObject(
          expectedEvents.map(({ id, timeUtc, mergedWith }) => ({ id, timeUtc, mergedWith })),
        );
      },
    );
    await fc.assert(property, { seed: 1 });
  });
});
