import { getCoverage } from '@/domain/catalog/coverage';
import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { CatalogFixture, createReportSeries, getIds } from '../../support/catalogFixture';
import { createReport, NOW_UTC } from '../../support/factories';

const PAST_YEAR = {
  fromUtc: NOW_UTC - 365 * DAY_MS,
  toUtc: NOW_UTC,
  minMagnitude: 2.5,
  sources: SOURCES,
};

it("merges both agencies' reports of any date", async () => {
  const timeUtc = Date.parse('2011-03-11T05:46:24Z');
  const [usgsReport, emscReport] = SOURCES.map(source => createReport({ source, timeUtc }));
  const catalog = new CatalogFixture([usgsReport, emscReport, createReport()]);

  const { events } = await catalog.loadRange({
    ...PAST_YEAR,
    fromUtc: timeUtc - DAY_MS,
    toUtc: timeUtc,
  });

  expect(events).toMatchObject([{ id: usgsReport.id, mergedWith: emscReport.id }]);
});

it('leaves the cache alone', async () => {
  const catalog = new CatalogFixture([createReport()]);

  await catalog.loadRange(PAST_YEAR);

  expect(catalog.eventIds).toEqual([]);
  expect(catalog.cacheStorage.getAllKeys()).toEqual([]);
});

it.each(SOURCES)("loads more than %s's limit of 20,000 events", async source => {
  const reports = createReportSeries(20_100, MINUTE_MS + 1, { source });

  const { events } = await new CatalogFixture(reports).loadRange(PAST_YEAR);

  expect(getIds(events)).toEqual(getIds(reports));
});

it('loads more than a page of reports that share one timestamp', async () => {
  const catalog = new CatalogFixture(createReportSeries(600, 0));

  const { events } = await catalog.loadRange(PAST_YEAR);

  expect(events).toHaveLength(600);
});

it('publishes each page, newest first, with the range that it completes', async () => {
  const catalog = new CatalogFixture(createReportSeries(4 * 365, 6 * HOUR_MS));
  const request = { ...PAST_YEAR, sources: ['US'] };
  const pages = [];

  await catalog.loadRange(request, {
    onPage: ({ events, loadedRanges }) =>
      pages.push([events.length, getCoverage(loadedRanges, request).loadedFraction]),
  });

  expect(pages).toEqual([
    [500, expect.closeTo(0.34)],
    [999, expect.closeTo(0.68)],
    [1460, 1],
  ]);
});

it('resumes from the last page of an earlier result', async () => {
  const catalog = new CatalogFixture(createReportSeries(1200, HOUR_MS));
  const request = { ...PAST_YEAR, sources: ['US'] };
  const results = [];
  await catalog.loadRange(request, { onPage: result => results.push(result) });
  catalog.takeRequests();

  const { events } = await catalog.loadRange(request, { previousResult: results[1] });

  expect(events).toHaveLength(1200);
  expect(catalog.takeRequests()).toHaveLength(1);
});

it('sends no further request after an abort', async () => {
  const catalog = new CatalogFixture(createReportSeries(1200, HOUR_MS));
  const controller = new AbortController();

  const load = catalog.loadRange(
    { ...PAST_YEAR, sources: ['US'] },
    { signal: controller.signal, onPage: () => controller.abort(new Error('Cancelled')) },
  );

  await expect(load).rejects.toThrow('Cancelled');
  expect(catalog.takeRequests()).toHaveLength(1);
});

it.each([
  ['offline', 'unreachable'],
  ['http429', 'rateLimited'],
  ['http500', 'unavailable'],
  ['html', 'malformed'],
])('names the source and gives the fault %s as %s', async (fault, reason) => {
  const catalog = new CatalogFixture();
  catalog.agency.setFault('EU', fault);

  const load = catalog.loadRange({ ...PAST_YEAR, sources: ['EU'] });

  await expect(load).rejects.toThrow(`source EU failed (${reason})`);
});

it.each([
  ['US', 'EU'],
  ['EU', 'US'],
])(
  'rejects for a failed %s after it has published the events of %s',
  async (failedSource, source) => {
    const catalog = new CatalogFixture([createReport(), createReport({ source: 'EU' })]);
    catalog.agency.setFault(failedSource, 'http500');

    const onPage = jest.fn();

    await expect(catalog.loadRange(PAST_YEAR, { onPage })).rejects.toThrow(
      `source ${failedSource}`,
    );
    expect(onPage.mock.lastCall[0].events).toMatchObject([{ source, mergedWith: null }]);
  },
);

it('refuses a range that ends before it starts', async () => {
  const load = new CatalogFixture().loadRange({ ...PAST_YEAR, fromUtc: 2, toUtc: 1 });

  await expect(load).rejects.toThrow('fromUtc must be less than toUtc, received 2 and 1');
});
