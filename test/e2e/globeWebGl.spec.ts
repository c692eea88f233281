import { expect } from '@playwright/test';

import { DEFAULT_LAUNCH_OPTIONS } from './support/chromium';
import { test } from './support/fixtures';
import { openGlobeWithMarker } from './support/globeMarker';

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
