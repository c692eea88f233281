import { expect, type Page } from '@playwright/test';

import { getWindowRange } from '@/domain/playback/playbackWindow';

import { createSampleReports } from '../../../dev/agency/sample/sampleCatalog';
import { openPlayback, seekToFraction } from '../../e2e/support/playbackActions';
import { defineScene } from '../defineScene';
import { expandSheet } from '../expandSheet';

async function selectWindow(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Time window' }).click();
  await page.getByRole('radio', { name: `${name},` }).click();
}

defineScene('playback-start', ({ page }) => openPlayback(page));

defineScene('playback-caption', async ({ page }) => {
  await openPlayback(page);
  await page.getByRole('button', { name: 'Go to magnitude 8' }).click();
  await seekToFraction(page, 0.45);
});

defineScene('playback-windows', async ({ page }) => {
  await openPlayback(page);
  await page.getByRole('button', { name: 'Time window' }).click();
});

defineScene('playback-speeds', async ({ page }) => {
  await openPlayback(page);
  await page.getByRole('button', { name: 'Speed' }).click();
});

defineScene('playback-month-ended', async ({ page }) => {
  await openPlayback(page);
  await selectWindow(page, 'Month');
  await seekToFraction(page, 1.01);
});

defineScene('playback-since-1900', async ({ page }) => {
  await openPlayback(page);
  await selectWindow(page, 'Since 1900');
  await expect(page.getByText('Jan 1900')).toBeVisible();
  await seekToFraction(page, 0.8);
});

defineScene('playback-sequence', async ({ page }) => {
  await openPlayback(page);
  await page.getByRole('button', { name: 'Go to magnitude 8' }).click();
  await page.getByRole('button', { name: /^Magnitude 8/ }).click();
  await expandSheet(page);
  await page.getByRole('button', { name: /^Replay/ }).click();
  await expect(page.getByRole('button', { name: 'Time window, Sequence' })).toBeVisible();
  await seekToFraction(page, 0.75);
});

defineScene('playback-empty', ({ page, agencyUrl }) => openPlayback(page, { agencyUrl }));

for (const [name, fault, notice] of [
  ['loading', 'hang', 'Loading the past year'],
  ['failed', 'http500', 'Couldn’t load the past year'],
] as const) {
  defineScene(`playback-year-${name}`, async ({ page, agency, agencyUrl }) => {
    agency.publishReports(createSampleReports(getWindowRange('week', Date.now())));
    await openPlayback(page, { agencyUrl });
    agency.setFault('US', fault);
    await selectWindow(page, 'Year');
    await expect(page.getByText(notice)).toBeVisible();
  });
}
