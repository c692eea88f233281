import { expect, type Page } from '@playwright/test';

import { findNearestBoundary } from '@/data/plateBoundaries';
import { HOUR_MS } from '@/domain/time';
import { MARKER_PALETTES } from '@/theme/dataColors';

import { createReport } from '../support/factories';
import { test, type Fixtures } from './support/fixtures';
import { findMarker } from './support/globeMarker';
import { openApp } from './support/openApp';
import { captureGlobePixels, filterByColor } from './support/pixels';

/** The trench runs nearly north to south here. */
const TRENCH_POINT = findNearestBoundary({ latitude: -23, longitude: -71.3 }).point;

test.use({ contextOptions: { reducedMotion: 'reduce' } });

/** Returns the centre of the one marker, which lies on the trench. */
async function openTrenchWithMarker({ page, agency, agencyUrl }: Fixtures & { page: Page }) {
  const timeUtc = Date.now() - 2 * HOUR_MS;
  agency.publishReports([createReport({ ...TRENCH_POINT, magnitude: 7.6, depthKm: 150, timeUtc })]);
  await openApp(page, { agencyUrl });
  await page.evaluate(
    target =>
      window.preview.stores.globe.getState().controller!.flyTo({ target, distanceKm: 5000 }),
    TRENCH_POINT,
  );
  return findMarker(page);
}

test('a tap on a boundary opens its card', async ({ page, agency, agencyUrl }) => {
  const marker = await openTrenchWithMarker({ page, agency, agencyUrl });

  await page.touchscreen.tap(marker.x, marker.y + 50);

  await expect(page.getByRole('heading', { name: 'Peru–Chile Trench' })).toBeVisible();
});

test('a marker wins a tap on a boundary', async ({ page, agency, agencyUrl }) => {
  const marker = await openTrenchWithMarker({ page, agency, agencyUrl });

  await page.touchscreen.tap(marker.x, marker.y + 18);

  await expect(page.getByTestId('event-sheet')).toBeVisible();
});

test('a marker takes the colour of its depth, then of its age', async ({
  page,
  agency,
  agencyUrl,
}) => {
  await openTrenchWithMarker({ page, agency, agencyUrl });

  for (const mode of ['depth', 'age'] as const) {
    await page.evaluate(
      markerColorMode =>
        window.preview.stores.settings.getState().updateSettings({ markerColorMode }),
      mode,
    );

    await expect
      .poll(
        async () => filterByColor(await captureGlobePixels(page), MARKER_PALETTES[mode][1]).length,
      )
      .toBeGreaterThan(200);
  }
});
