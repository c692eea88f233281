import { expect, type Page } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createReport } from '../support/factories';
import { test, type Fixtures } from './support/fixtures';
import { findMarker, openGlobeWithMarker } from './support/globeMarker';
import { openApp } from './support/openApp';
import { dragFingers } from './support/touches';

type PageFixtures = Fixtures & { page: Page };

const REST_DURATION_MS = 500;

/** Waits until the camera has been still for `REST_DURATION_MS`, and returns its pose. */
async function waitForCameraRest(page: Page) {
  const getPose = () =>
    page.evaluate(() => window.preview.stores.globe.getState().controller!.getCameraPose());
  await expect(async () => {
    const pose = await getPose();
    await page.waitForTimeout(REST_DURATION_MS);
    expect(await getPose()).toEqual(pose);
    expect(await page.evaluate(() => window.preview.stores.globe.getState().idlePose)).toEqual(
      pose,
    );
  }).toPass();
  return getPose();
}

function closePanel(page: Page) {
  return page.getByRole('button', { name: 'Close', exact: true }).tap();
}

test.describe('above the Event sheet', () => {
  // These tests start from the end of the flight to the event.
  test.use({ contextOptions: { reducedMotion: 'reduce' } });

  async function openSheetOverGlobe(fixtures: PageFixtures) {
    const { page } = fixtures;
    const marker = await openGlobeWithMarker(fixtures);
    await page.touchscreen.tap(marker.x, marker.y);
    await expect(page.getByTestId('event-sheet')).toBeVisible();
    return waitForCameraRest(page);
  }

  test('a drag turns the globe', async ({ page, agency, agencyUrl }) => {
    await openSheetOverGlobe({ page, agency, agencyUrl });
    const from = await findMarker(page);
    const to = { x: from.x - 80, y: from.y + 60 };

    await dragFingers(page, [{ from, to }]);

    await waitForCameraRest(page);
    const marker = await findMarker(page);
    expect(Math.hypot(marker.x - to.x, marker.y - to.y)).toBeLessThan(6);
    await expect(page.getByTestId('event-sheet')).toBeVisible();
  });

  test('a pinch zooms the globe', async ({ page, agency, agencyUrl }) => {
    const { distanceKm } = await openSheetOverGlobe({ page, agency, agencyUrl });

    await dragFingers(page, [
      { from: { x: 165, y: 220 }, to: { x: 115, y: 220 } },
      { from: { x: 225, y: 220 }, to: { x: 275, y: 220 } },
    ]);

    expect((await waitForCameraRest(page)).distanceKm).toBeLessThan(distanceKm / 1.2);
  });

  test('a tap on another marker shows that event', async ({ page, agency, agencyUrl }) => {
    const timeUtc = Date.now() - 3 * HOUR_MS;
    agency.publishReports([
      createReport({ magnitude: 6.4, latitude: 41, longitude: 144.5, timeUtc }),
    ]);
    await openSheetOverGlobe({ page, agency, agencyUrl });
    const marker = await findMarker(page, { magnitude: 6.4, minPixelCount: 10 });

    await page.touchscreen.tap(marker.x, marker.y);

    await expect(page.getByRole('heading', { name: /^Magnitude 6.4/ })).toBeVisible();
  });
});

test('the depth view keeps its zoom when an event opens and closes', async ({
  page,
  agency,
  agencyUrl,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openGlobeWithMarker({ page, agency, agencyUrl }, { tier: 'pro' });
  await page.getByTestId('open-layers').tap();
  await page.getByRole('button', { name: 'Look beneath' }).tap();
  await page.getByRole('button', { name: 'Japan', exact: true }).tap();
  await page.getByText(/^Past year/).waitFor();
  await dragFingers(page, [
    { from: { x: 165, y: 300 }, to: { x: 135, y: 300 } },
    { from: { x: 225, y: 300 }, to: { x: 255, y: 300 } },
  ]);
  const zoomedPose = await waitForCameraRest(page);

  await page.evaluate(() => {
    const { services, stores } = window.preview;
    services.notifier.tapNotification({ eventId: stores.catalog.getState().events[0].id });
  });
  await closePanel(page);

  await page.getByText(/^Past year/).waitFor();
  expect(await waitForCameraRest(page)).toEqual(zoomedPose);
});

test.describe('the List', () => {
  function createRowReport(index: number, place = `Row ${index}`) {
    const timeUtc = Date.now() - HOUR_MS - index * 5 * MINUTE_MS;
    return createReport({ place, timeUtc, updatedUtc: Date.now() });
  }

  async function openList({ page, agency, agencyUrl }: PageFixtures) {
    agency.publishReports(Array.from({ length: 60 }, (_, index) => createRowReport(index)));
    await openApp(page, { agencyUrl, globe: 'list' });
    await page.getByTestId('open-list').tap();
    await page.getByTestId('event-row').first().waitFor();
  }

  /** Returns a row that is in view only after the scroll, and its position. */
  async function openScrolledList(fixtures: PageFixtures) {
    const { page } = fixtures;
    await openList(fixtures);
    await dragFingers(page, [{ from: { x: 200, y: 780 }, to: { x: 200, y: 100 } }]);
    const row = page.getByTestId('event-row').filter({ has: page.getByText('Row 12') });
    return { row, rowBox: await row.boundingBox() };
  }

  async function refreshWithNewEvents({ page, agency }: Omit<PageFixtures, 'agencyUrl'>) {
    agency.publishReports([-1, -2, -3].map(index => createRowReport(index, `New ${-index}`)));
    await page.evaluate(() => window.preview.stores.catalog.getState().refreshCatalog());
    await page.waitForFunction(() => window.preview.stores.catalog.getState().events.length === 63);
  }

  test('keeps its scroll position after Fly to', async ({ page, agency, agencyUrl }) => {
    const { row, rowBox } = await openScrolledList({ page, agency, agencyUrl });
    await row.tap();
    await page.getByRole('button', { name: 'Fly to' }).tap();

    await closePanel(page);

    await expect(row).toBeVisible();
    expect(await row.boundingBox()).toEqual(rowBox);
  });

  test('keeps its rows in place after a refresh', async ({ page, agency, agencyUrl }) => {
    const { row, rowBox } = await openScrolledList({ page, agency, agencyUrl });

    await refreshWithNewEvents({ page, agency });

    await page.waitForTimeout(REST_DURATION_MS);
    expect(await row.boundingBox()).toEqual(rowBox);
  });

  test('keeps its rows in place after a refresh under a panel', async ({
    page,
    agency,
    agencyUrl,
  }) => {
    const { row, rowBox } = await openScrolledList({ page, agency, agencyUrl });
    await row.tap();
    await refreshWithNewEvents({ page, agency });

    await closePanel(page);

    await page.waitForTimeout(2 * REST_DURATION_MS);
    expect(await row.boundingBox()).toEqual(rowBox);
  });

  test('shows new events while it is at the top', async ({ page, agency, agencyUrl }) => {
    await openList({ page, agency, agencyUrl });

    await refreshWithNewEvents({ page, agency });

    await expect(page.getByTestId('event-list').getByText('New 3')).toBeInViewport();
  });
});
