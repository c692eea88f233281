import type { Page } from '@playwright/test';

import type { Report } from '@/domain/quakeEvent';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createDetailsRoute } from '../../../dev/agency/details/detailsRoute';
import { createSampleProducts } from '../../../dev/agency/details/sampleProducts';
import type { PreviewQuery } from '../../../dev/preview/previewOptions';
import { openGlobeWithMarker } from '../../e2e/support/globeMarker';
import { navigateToApp, openApp } from '../../e2e/support/openApp';
import { createReport } from '../../support/factories';
import { defineScene, type SceneFixtures } from '../defineScene';
import { expandSheet } from '../expandSheet';

const SENDAI = '38.27,140.87';
const OFF_SENDAI = {
  magnitude: 7.1,
  place: '29 km ESE of Ishinomaki, Japan',
  latitude: 38.28,
  longitude: 141.59,
};
const PUBLISHED_PRODUCTS = {
  modeledIntensity: 7.2,
  productTypes: ['shakemap', 'losspager', 'oaf', 'moment-tensor'],
};
const WHOLE_SHEET_HEIGHT = 2500;

/** Opens the sheet as a notification tap does. */
function openEvent(page: Page, eventId: string): Promise<void> {
  return page.evaluate(id => {
    const message = { title: '', body: '', channel: 'distant' } as const;
    window.preview.services.notifier.tapNotification({
      ...message,
      id,
      eventId: id,
      ruleName: null,
    });
  }, eventId);
}

/** Opens the newest event of the sample catalog's Kamchatka sequence from `minMagnitude` up. */
async function openKamchatkaEvent(page: Page, minMagnitude: number): Promise<void> {
  const [eventId] = await page.evaluate(
    magnitude =>
      window.preview.stores.catalog
        .getState()
        .events.filter(
          event =>
            event.magnitude >= magnitude &&
            Math.abs(event.longitude - 160) < 2 &&
            event.latitude > 50,
        )
        .map(event => event.id),
    minMagnitude,
  );
  await openEvent(page, eventId);
}

async function openReport(
  { page, agency, agencyUrl }: SceneFixtures,
  overrides: Partial<Report>,
  query: PreviewQuery = { globe: 'list' },
): Promise<Report> {
  const report = createReport({ timeUtc: Date.now() - 12 * MINUTE_MS, ...overrides });
  agency.publishReports([report]);
  agency.addRoute(createDetailsRoute(createSampleProducts));
  await openApp(page, { agencyUrl, location: SENDAI, ...query });
  await openEvent(page, report.id);
  await page.getByRole('button', { name: 'Fly to' }).waitFor();
  return report;
}

async function showSequence(page: Page): Promise<void> {
  await expandSheet(page);
  await page.getByRole('button', { name: 'Replay on the globe' }).scrollIntoViewIfNeeded();
}

/** Lengthens the window, so that one picture holds every section. */
async function showWholeSheet(page: Page): Promise<void> {
  await page.setViewportSize({ ...page.viewportSize()!, height: WHOLE_SHEET_HEIGHT });
  await expandSheet(page);
  await page.waitForFunction(() => window.preview.stores.queryClient.isFetching() === 0);
}

defineScene('event-whole', async ({ page }) => {
  await openApp(page, { globe: 'list', location: '53.04,158.65' });
  await openKamchatkaEvent(page, 8);
  await showWholeSheet(page);
});

defineScene('event-ordinary', async fixtures => {
  await openReport(fixtures, {
    place: '88 km S of Wonosari, Indonesia',
    latitude: -8.757,
    longitude: 110.718,
  });
  await expandSheet(fixtures.page);
});

for (const [name, overrides, legendLabel] of [
  [
    'shake-map',
    { ...PUBLISHED_PRODUCTS, modeledIntensity: 7.9, magnitude: 7.8 },
    'The map shows USGS',
  ],
  ['estimated-rings', { magnitude: 5.2 }, 'The map shows estimated'],
] as const) {
  defineScene(`event-${name}`, async fixtures => {
    await openReport(
      fixtures,
      { ...OFF_SENDAI, timeUtc: Date.now() - 2 * HOUR_MS, ...overrides },
      {},
    );
    await fixtures.page.getByLabel(legendLabel).waitFor();
  });
}

defineScene('event-normal-fault', async fixtures => {
  const onRidge = { place: 'Reykjanes Ridge', latitude: 62, longitude: -26.6, magnitude: 5.8 };
  await openReport(fixtures, { ...onRidge, productTypes: ['moment-tensor'] });
  await expandSheet(fixtures.page);
  await fixtures.page.getByText('How it moved').scrollIntoViewIfNeeded();
});

defineScene('event-coast', async fixtures => {
  await openReport(fixtures, OFF_SENDAI);
  await expandSheet(fixtures.page);
});

defineScene('event-impact-pending', async fixtures => {
  await openReport(fixtures, { ...OFF_SENDAI, ...PUBLISHED_PRODUCTS });
  await showWholeSheet(fixtures.page);
});

for (const [name, expectedText] of [
  ['loading', 'Loading the map…'],
  ['failed', 'Can’t load more details'],
]) {
  defineScene(`event-details-${name}`, async fixtures => {
    await fixtures.page.route(
      /eventid=/,
      route => name === 'failed' && route.fulfill({ status: 403 }),
    );
    await openReport(fixtures, {
      ...OFF_SENDAI,
      ...PUBLISHED_PRODUCTS,
      magnitude: 6.4,
      impactLevel: 'green',
    });
    await fixtures.page.getByText(expectedText).waitFor();
    await expandSheet(fixtures.page);
  });
}

defineScene('event-about-figures', async fixtures => {
  await openReport(fixtures, { ...OFF_SENDAI, ...PUBLISHED_PRODUCTS, depthKm: 33 });
  await expandSheet(fixtures.page);
  await fixtures.page.getByRole('button', { name: 'About these figures' }).click();
});

defineScene('event-felt-card', ({ page }) => openApp(page, { location: SENDAI }));

defineScene('event-fly-to', async ({ page }) => {
  await openApp(page, { location: SENDAI, tier: 'pro' });
  await page.getByTestId('felt-event').click();
  await page.getByRole('button', { name: 'Fly to' }).click();
});

defineScene('event-fly-to-hypocenter', async ({ page }) => {
  await openApp(page, { tier: 'pro' });
  await page.getByTestId('open-layers').click();
  await page.getByRole('button', { name: 'Look beneath' }).click();
  await page.getByRole('button', { name: 'Tonga' }).click();
  await page.getByText(/^Past year/).waitFor();
  const deepEventId = await page.evaluate(() => {
    const { events } = window.preview.stores.catalog.getState();
    return events.find(event => event.depthKm! > 400 && Math.abs(event.latitude + 20) < 2)!.id;
  });
  await openEvent(page, deepEventId);
  await page.getByRole('button', { name: 'Fly to' }).click();
});

defineScene('event-expanded', async ({ page }) => {
  await openApp(page, { globe: 'list', location: '-33.45,-70.67' });
  await openKamchatkaEvent(page, 8);
  await expandSheet(page);
});

defineScene('event-mainshock', async ({ page }) => {
  await openApp(page, { globe: 'list', tier: 'pro' });
  await openKamchatkaEvent(page, 8);
  await showSequence(page);
});

defineScene('event-aftershock', async ({ page }) => {
  await openApp(page, { globe: 'list', location: 'denied' });
  await openKamchatkaEvent(page, 5);
  await showSequence(page);
});

defineScene('event-overlapping-markers', async ({ page, agency, agencyUrl }) => {
  agency.publishReports(
    [5.8, 4.9, 4.1, 3.3].map((magnitude, index) =>
      createReport({
        magnitude,
        latitude: 41.1,
        longitude: 142.4,
        timeUtc: Date.now() - (5 - index) * HOUR_MS,
      }),
    ),
  );
  const marker = await openGlobeWithMarker(
    { page, agency, agencyUrl },
    { location: '35.68,139.69' },
  );
  await page.touchscreen.tap(marker.x, marker.y);
  await page.getByText('Also here').waitFor();
});

defineScene('event-unknown-fields', fixtures =>
  openReport(fixtures, { place: null, depthKm: null, magType: null, url: null }),
);

defineScene('event-explosion', fixtures =>
  openReport(fixtures, {
    kind: 'explosion',
    magnitude: 3.1,
    depthKm: -1.2,
    place: '112 km WSW of Santa María Huazolotitlán, Oaxaca, Mexico',
  }),
);

defineScene('event-withdrawn', async fixtures => {
  const report = await openReport(fixtures, {});
  fixtures.agency.withdrawReport(report.id);
  await fixtures.page.evaluate(() => window.preview.stores.catalog.getState().refreshCatalog());
});

for (const [name, fault, expectedRole] of [
  ['loading', 'hang', 'progressbar'],
  ['offline', 'http500', 'heading'],
  ['not-found', null, 'heading'],
] as const) {
  defineScene(`event-${name}`, async ({ page, agency, agencyUrl }) => {
    agency.setFault('US', fault);
    await navigateToApp(page, { agencyUrl, globe: 'list' });
    await openEvent(page, 'us:missing');
    await page.getByTestId('event-sheet').getByRole(expectedRole).waitFor();
  });
}

for (const [name, topic] of [
  ['during', 'During'],
  ['after', 'After'],
  ['coast', 'On the coast'],
]) {
  defineScene(`safety-${name}`, async ({ page }) => {
    await navigateToApp(page, { globe: 'list', location: SENDAI });
    await page.getByRole('button', { name: 'What to do' }).click();
    await page.getByRole('radio', { name: topic }).click();
  });
}
