import { expect } from '@playwright/test';

import { DEFAULT_LAUNCH_OPTIONS } from './support/chromium';
import { test } from './support/globeMarker';

test.use({ launchOptions: DEFAULT_LAUNCH_OPTIONS });

test('a Chromium with no WebGPU flags draws a marker that can be tapped', async ({
  page,
  openGlobeWithMarker,
}) => {
  const marker = await openGlobeWithMarker();

  await page.touchscreen.tap(marker.x, marker.y);

  await expect(page.getByTestId('event-sheet')).toBeVisible();
});
