import { expect } from '@playwright/test';

import { GROUND_COLORS } from '@/globe/map/vector/vectorStyles';

import { DEFAULT_LAUNCH_OPTIONS } from './support/chromium';
import { test } from './support/fixtures';
import { openGlobeWithMarker } from './support/globeMarker';
import { captureColors, showView } from './support/mapViews';
import { openApp } from './support/openApp';

test.use({ launchOptions: DEFAULT_LAUNCH_OPTIONS });

test('a Chromium with no WebGPU flags draws a marker that can be tapped', async ({
  page,
  agency,
  agencyUrl,
}) => {
  const marker = await openGlobeWithMarker({ page, agency, agencyUrl });

  await page.touchscreen.tap(marker.x, marker.y);

  await expect(page.getByTestId('event-sheet')).toBeVisible();
});

test('a Chromium with no WebGPU flags draws the vector map', async ({ page, agencyUrl }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await openApp(page, { agencyUrl });
  const nullarborPlain = { latitude: -31.3, longitude: 130 };
  const australianBight = { latitude: -31.7, longitude: 130 };

  const view = await showView(page, { latitude: -31.5, longitude: 130 }, 80);

  await expect
    .poll(() => captureColors(page, view, [nullarborPlain, australianBight]))
    .toEqual([GROUND_COLORS.land, GROUND_COLORS.flatSea]);
});
