import { waitFor } from '@testing-library/react-native';

import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { getRecentRange } from '@/services/catalog/cacheLimits';

import { formatResponseBody } from '../../../dev/agency/agencyFeatures';
import { CatalogFixture, createLoadedCatalog } from '../../support/catalogFixture';
import { createReport, NOW_UTC } from '../../support/factories';

describe.each(SOURCES)('a report that %s deletes', source => {
  async function withdrawReport(overrides) {
    const report = createReport({ source, ...overrides });
    const catalog = await createLoadedCatalog([report]);
    catalog.agency.withdrawReport(report.id);
    return catalog;
  }

  it('is gone after a manual refresh', async () => {
    const catalog = await withdrawReport({ magnitude: 5.8 });

    await catalog.refreshManually();

    expect(catalog.eventIds).toEqual([]);
  });

  it('is gone after a manual refresh that starts during a poll', async () => {
    const catalog = await withdrawReport({});
    const poll = catalog.pollAfter();

    await Promise.all([catalog.refreshManually(), poll]);

    expect(catalog.eventIds).toEqual([]);
  });

  it('is gone within 15 minutes on its first day', async () => {
    const catalog = await withdrawReport({ timeUtc: NOW_UTC - DAY_MS + MINUTE_MS });

    await catalog.pollAfter(15 * MINUTE_MS);

    expect(catalog.eventIds).toEqual([]);
  });

  it('is gone within 14 days later on', async () => {
    const catalog = await withdrawReport({ timeUtc: NOW_UTC - 10 * DAY_MS });

    await catalog.pollAfter(14 * DAY_MS);

    expect(catalog.eventIds).toEqual([]);
  });

  it('is withdrawn within an hour in the background from M5.0', async () => {
    const catalog = await withdrawReport({ magnitude: 5 });

    await catalog.checkInBackground(HOUR_MS);

    expect(catalog.withdrawals).toHaveLength(1);
  });

  it('is withdrawn at any magnitude by a full reload in the background', async () => {
    const catalog = await withdrawReport({ magnitude: 3 });

    await catalog.state.refreshInBackground({ isFullReload: true });

    expect(catalog.withdrawals).toHaveLength(1);
  });
});

it('removes a report that was revised to below M2.5, within 15 minutes', async () => {
  const report = createReport({ magnitude: 2.6 });
  const catalog = await createLoadedCatalog([report]);
  catalog.agency.publishReports([{ ...report, magnitude: 2.2 }]);

  await catalog.pollAfter(15 * MINUTE_MS);

  expect(catalog.eventIds).toEqual([]);
});

it('does not withdraw a report that is revised to below M5.0 during a background check', async () => {
  const report = createReport({ magnitude: 5.1 });
  const catalog = await createLoadedCatalog([report]);
  catalog.interceptBodies(body => {
    catalog.agency.publishReports([{ ...report, magnitude: 4.8 }]);
    return body;
  });

  await catalog.checkInBackground(HOUR_MS);

  expect(catalog.state.events).toMatchObject([{ magnitude: 4.8 }]);
});

it("does not withdraw a report that is newer than USGS's cached response", async () => {
  const catalog = new CatalogFixture();
  catalog.agency.enableUsgsCache();
  await catalog.refreshManually();
  catalog.clock.advanceBy(20 * SECOND_MS);
  catalog.agency.publishReports([createReport()]);
  await catalog.state.refreshInBackground();

  await catalog.refreshManually();

  expect(catalog.state.events).toHaveLength(1);
});

it('replaces a renamed report without a withdrawal', async () => {
  const report = createReport({ id: 'us:us2000k9lf' });
  const catalog = await createLoadedCatalog([report]);
  catalog.agency.publishReports([{ ...report, id: 'us:ci37603458', aliasIds: [report.id] }]);

  await catalog.refreshManually();

  expect(catalog.eventIds).toEqual(['us:ci37603458']);
  expect(catalog.withdrawals).toEqual([]);
});

it('removes a former id that a stale response restored, at the next poll', async () => {
  const formerReport = createReport({ id: 'us:us2000k9lf' });
  const report = { ...formerReport, id: 'us:ci37603458', aliasIds: [formerReport.id] };
  const catalog = await createLoadedCatalog([report]);
  const staleBody = formatResponseBody('US', [formerReport]);
  catalog.interceptBodies((body, url) => (url.includes('/usgs/') ? staleBody : body));
  await catalog.pollAfter();
  catalog.interceptBodies(body => body);

  await catalog.pollAfter();

  expect(catalog.eventIds).toEqual([report.id]);
});

it.each([
  ['magnitude', body => body.replace('"mag":4.6', '"mag":null')],
  ['id', body => body.replace(/"id":"\w+"/, '"id":null')],
])('keeps a report whose record comes back with no %s', async (_field, transformBody) => {
  const report = createReport();
  const catalog = await createLoadedCatalog([report]);
  catalog.interceptBodies(transformBody);

  await catalog.refreshManually();

  expect(catalog.eventIds).toEqual([report.id]);
});

it('does not withdraw a report whose time was revised to just before the reloaded range', async () => {
  const report = createReport({ timeUtc: getRecentRange(NOW_UTC).fromUtc + SECOND_MS });
  const catalog = await createLoadedCatalog([report]);
  catalog.agency.publishReports([{ ...report, timeUtc: report.timeUtc - 5 * SECOND_MS }]);

  await catalog.refreshManually();

  expect(catalog.withdrawals).toEqual([]);
});

it('does not withdraw a report that arrived while an older response was in transit', async () => {
  const catalog = await createLoadedCatalog([]);
  const pendingDeliveries = [];
  catalog.interceptBodies(
    body => new Promise(resolve => pendingDeliveries.push(() => resolve(body))),
  );
  const slowRefresh = catalog.refreshManually();
  await waitFor(() => expect(pendingDeliveries).toHaveLength(SOURCES.length));
  catalog.interceptBodies(body => body);
  catalog.agency.publishReports([createReport()]);
  await catalog.state.refreshInBackground();

  pendingDeliveries.forEach(deliverBody => deliverBody());
  await slowRefresh;

  expect(catalog.withdrawals).toEqual([]);
});
