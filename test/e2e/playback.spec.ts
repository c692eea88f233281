import { expect, type Page } from '@playwright/test';

import { getMarkerRadius } from '@/domain/magnitude';
import { DAY_MS } from '@/domain/time';
import { getMagnitudeColor } from '@/theme/dataColors';

import { createReport } from '../support/factories';
import { test } from './support/fixtures';
import { captureGlobePixels, filterByColor } from './support/pixels';
import { getScrubberPoint, openPlayback, seekToFraction } from './support/playbackActions';
import { dragFingers } from './support/touches';

/** Purple, which appears nowhere on the map. */
const MAGNITUDE = 8.5;
/** Rings are translucent, so they differ more from the marker's colour. */
const RING_COLOR_TOLERANCE = 70;

const PACIFIC_CENTER = { latitude: 0, longitude: -150 };

/** The halves of the screen that show a marker. */
async function getMarkedSides(page: Page) {
  const pixels = filterByColor(await captureGlobePixels(page), getMagnitudeColor(MAGNITUDE));
  const centerX = page.viewportSize()!.width / 2;
  return { west: pixels.some(({ x }) => x < centerX), east: pixels.some(({ x }) => x > centerX) };
}

async function getRingWidth(page: Page) {
  const pixels = await captureGlobePixels(page);
  const ringXs = filterByColor(pixels, getMagnitudeColor(MAGNITUDE), RING_COLOR_TOLERANCE)
    .filter(({ rgb: [red, green] }) => red > green + 10)
    .map(({ x }) => x);
  return Math.max(...ringXs) - Math.min(...ringXs);
}

// The western event plays 2 seconds into the week, and the eastern one 25 seconds later.
test.beforeEach(async ({ page, agency, agencyUrl }) => {
  const report = { latitude: 0, magnitude: MAGNITUDE };
  agency.publishReports([
    createReport({ ...report, longitude: -175, timeUtc: Date.now() - 6.5 * DAY_MS }),
    createReport({ ...report, longitude: -125, timeUtc: Date.now() - 0.25 * DAY_MS }),
  ]);
  await openPlayback(page, { agencyUrl });
  await page.evaluate(
    target => window.preview.stores.globe.getState().controller!.fitEarth(target),
    PACIFIC_CENTER,
  );
  await page.waitForFunction(
    ({ longitude }) =>
      window.preview.stores.globe.getState().idlePose?.target.longitude === longitude,
    PACIFIC_CENTER,
  );
});

test('acceptance check 10: markers appear in time order, and dragging to the start clears them', async ({
  page,
}) => {
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(page.getByText('1 of 2 earthquakes')).toBeVisible();
  await page.getByRole('button', { name: 'Pause' }).dispatchEvent('click');
  await expect.poll(() => getMarkedSides(page)).toEqual({ west: true, east: false });

  await page.getByRole('button', { name: 'Speed' }).click();
  await page.getByRole('radio', { name: '1 day' }).click();
  await page.getByRole('button', { name: 'Play', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Play again' })).toBeVisible();
  await expect.poll(() => getMarkedSides(page)).toEqual({ west: true, east: true });

  await dragFingers(page, [
    { from: await getScrubberPoint(page, 1), to: await getScrubberPoint(page, 0) },
  ]);
  await expect.poll(() => getMarkedSides(page)).toEqual({ west: false, east: false });
});

test('acceptance check 10: rings expand from a marker as the playhead passes it', async ({
  page,
}) => {
  await seekToFraction(page, 0.09);
  // In a frame from before the seek, the distance between both markers would count as a ring.
  await expect.poll(() => getMarkedSides(page)).toEqual({ west: true, east: false });
  await expect.poll(() => getRingWidth(page)).toBeGreaterThan(3 * getMarkerRadius(MAGNITUDE));
  const earlierWidth = await getRingWidth(page);

  await seekToFraction(page, 0.13);

  await expect.poll(() => getRingWidth(page)).toBeGreaterThan(1.2 * earlierWidth);
});
