import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { openApp } from './support/openApp';

test('acceptance check 12: Restore unlocks Pro and removes the ad after a reinstall', async ({
  page,
  agencyUrl,
}) => {
  await openApp(page, { agencyUrl, globe: 'list' });
  await page.getByTestId('house-ad').click();
  await page.getByRole('button', { name: /^Subscribe for/ }).click();
  await expect(page.getByRole('heading', { name: 'Welcome to Pro' })).toBeVisible();
  await Promise.all([
    page.waitForEvent('load'),
    page.evaluate(() => window.preview.reinstallApp()),
  ]);
  await expect(page.getByTestId('house-ad')).toBeVisible();

  await page.getByTestId('open-settings').click();
  await page.getByRole('button', { name: 'Restore purchases' }).click();

  await expect(page.getByRole('button', { name: /^Subscription.*Active/ })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByTestId('status-pill')).toBeVisible();
  await expect(page.getByTestId('house-ad')).toHaveCount(0);
});
