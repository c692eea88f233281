import { waitFor } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { formatResponseBody } from '../../../dev/agency/agencyFeatures';
import { createLoadedCatalog, RELOAD_INTERVAL_MS } from '../../support/catalogFixture';
import { createReport, NOW_UTC } from '../../support/factories';

it('removes a report that USGS marks as deleted, at the next poll', async () => {
  const report = createReport({ timeUtc: NOW_UTC - 10 * DAY_MS });
  const catalog = await createLoadedCatalog([report]);
  catalog.agency.withdrawReport(report.id);

  await catalog.pollAfter();

  expect(catalog.eventIds).toEqual([]);
});

it('removes a false M7.0 that is gone from EMSC, within 15 minutes', async () => {
  const report = createReport({ source: 'EU', magnitude: 7 });
  const catalog = await createLoadedCatalog([report]);
  catalog.agency.withdrawReport(report.id);

  await catalog.pollAfter(15 * MINUTE_MS);

  expect(catalog.eventIds).toEqual([]);
});

it('removes a USGS report that was revised to below M2.5, within 30 minutes', async () => {
  const report = createReport({ magnitude: 2.6 });
  const catalog = await createLoadedCatalog([report]);
  catalog.agency.publishReports([{ ...report, magnitude: 2.2 }]);

  await catalog.pollAfter(30 * MINUTE_MS);

  expect(catalog.eventIds).toEqual([]);
});

it('removes an older EMSC report at the daily reload', async () => {
  const report = createReport({ source: 'EU', timeUtc: NOW_UTC - 10 * DAY_MS });
  const catalog = await createLoadedCatalog([report]);
  catalog.agency.withdrawReport(report.id);
  // A later change keeps the cursor fresh, so that only the daily reload covers the day.
  catalog.clock.advanceBy(12 * HOUR_MS);
  catalog.agency.publishReports([createReport({ source: 'EU' })]);
  await catalog.refreshManually();
  catalog.clock.advanceBy(12 * HOUR_MS);

  await catalog.refreshManually();

  await waitFor(() => expect(catalog.eventIds).not.toContain(report.id));
});

it.each([
  ['US', 'EU'],
  ['EU', 'US'],
])('names the partner of a withdrawn %s report', async (source, partnerSource) => {
  const report = createReport({ source });
  const partner = createReport({ source: partnerSource, timeUtc: report.timeUtc - MINUTE_MS });
  const catalog = await createLoadedCatalog([report, partner]);
  catalog.agency.withdrawReport(report.id);

  await catalog.reloadRecent();

  expect(catalog.withdrawals).toMatchObject([
    { report: { id: report.id }, partner: { id: partner.id } },
  ]);
});

it('replaces a renamed report without a withdrawal', async () => {
  const report = createReport({ id: 'us:us2000k9lf' });
  const catalog = await createLoadedCatalog([report]);
  catalog.agency.publishReports([{ ...report, id: 'us:ci37603458', aliasIds: [report.id] }]);

  await catalog.reloadRecent();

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

  await catalog.reloadRecent();

  expect(catalog.eventIds).toEqual([report.id]);
});

it('does not withdraw a report whose time was revised to just before the reloaded range', async () => {
  const report = createReport({ timeUtc: NOW_UTC + RELOAD_INTERVAL_MS - DAY_MS + SECOND_MS });
  const catalog = await createLoadedCatalog([report]);
  catalog.agency.publishReports([{ ...report, timeUtc: report.timeUtc - 5 * SECOND_MS }]);

  await catalog.reloadRecent();

  expect(catalog.withdrawals).toEqual([]);
});

it('does not withdraw a report that arrived while an older response was in transit', async () => {
  const catalog = await createLoadedCatalog([]);
  const pendingDeliveries = [];
  catalog.interceptBodies(
    body => new Promise(resolve => pendingDeliveries.push(() => resolve(body))),
  );
  const slowRefresh = catalog.reloadRecent();
  catalog.interceptBodies(body => body);
  catalog.agency.publishReports([createReport()]);
  await catalog.state.refreshRecent();

  pendingDeliveries.forEach(deliverBody => deliverBody());
  await slowRefresh;

  expect(catalog.withdrawals).toEqual([]);
});
