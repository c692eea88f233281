import { expect, type Page } from '@playwright/test';

import { getWindowRange } from '@/domain/playback/playbackWindow';

import { createSampleReports } from '../../../dev/agency/sample/sampleCatalog';
import { openApp } from '../../e2e/support/openApp';
import { defineScene } from '../defineScene';

async function openSlice(page: Page, presetName: string): Promise<void> {
  await page.getByRole('button', { name: 'Depth view' }).click();
  await page.getByRole('button', { name: presetName }).click();
}

for (const [name, presetName, angleName] of [
  ['tonga', 'Tonga', 'Tilted'],
  ['japan-above', 'Japan', 'From above'],
  ['chile-side', 'Chile', 'From the side'],
]) {
  defineScene(`depth-${name}`, async ({ page }) => {
    await openApp(page, { tier: 'pro' });
    await openSlice(page, presetName);
    await page.getByRole('radio', { name: angleName }).click();
    await expect(page.getByText('They trace')).toBeVisible();
  });
}

defineScene('depth-empty', async ({ page, agencyUrl }) => {
  await openApp(page, { tier: 'pro', agencyUrl });
  await page.getByRole('button', { name: 'Depth view' }).click();
});

for (const [name, fault] of [
  ['loading', 'hang'],
  ['offline', 'offline'],
] as const) {
  defineScene(`depth-${name}`, async ({ page, agency, agencyUrl }) => {
    agency.publishReports(createSampleReports(getWindowRange('month', Date.now())));
    await openApp(page, { tier: 'pro', agencyUrl });
    agency.setFault('US', fault);
    await openSlice(page, 'Tonga');
  });
}
