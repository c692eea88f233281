import { expect, type Page } from '@playwright/test';

import type { Coordinates } from '@/domain/geodesy';
import { getWindowRange } from '@/domain/playback/playbackWindow';

import { createSampleReports } from '../../../dev/agency/sample/sampleCatalog';
import { openApp } from '../../e2e/support/openApp';
import { defineScene } from '../defineScene';

const SEATTLE = { latitude: 47.61, longitude: -122.33 };
const MINDANAO = { latitude: 7.07, longitude: 125.6 };
const YEAR_TIMEOUT_MS = 90_000;

async function openDepthView(page: Page, target: Coordinates): Promise<void> {
  await page.evaluate(
    point => window.preview.stores.globe.getState().setMode({ kind: 'depth', target: point }),
    target,
  );
}

async function waitForYear(page: Page): Promise<void> {
  await expect(page.getByText(/^Past year/)).toBeVisible({ timeout: YEAR_TIMEOUT_MS });
}

for (const [name, chipName, angleName] of [
  ['tonga', 'Tonga', 'Tilted'],
  ['japan-above', 'Japan', 'From above'],
  ['chile-side', 'Chile', 'From the side'],
  ['mindanao', 'Davao', 'Tilted'],
]) {
  defineScene(`depth-${name}`, async ({ page }) => {
    await openApp(page, { tier: 'pro' });
    await openDepthView(page, MINDANAO);
    await page.getByRole('button', { name: chipName }).click();
    await page.getByRole('radio', { name: angleName }).click();
    await waitForYear(page);
  });
}

defineScene('depth-empty', async ({ page, agencyUrl }) => {
  await openApp(page, { tier: 'pro', agencyUrl });
  await openDepthView(page, { latitude: 37.77, longitude: -122.42 });
  await waitForYear(page);
});

for (const [name, fault, buttonName] of [
  ['loading', 'hang', 'Cancel'],
  ['offline', 'offline', 'Retry'],
] as const) {
  defineScene(`depth-${name}`, async ({ page, agency, agencyUrl }) => {
    agency.publishReports(createSampleReports(getWindowRange('month', Date.now())));
    await openApp(page, { tier: 'pro', agencyUrl });
    agency.setFault('US', fault);
    await openDepthView(page, SEATTLE);
    await expect(page.getByRole('button', { name: buttonName })).toBeVisible();
  });
}
