import { expect } from '@playwright/test';

import { HOUR_MS } from '@/domain/time';

import { createReport } from '../support/factories';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';

test.beforeEach(async ({ page, agency, agencyUrl }) => {
  agency.publishReports([
    createReport({ source: 'US', timeUtc: Date.now() - HOUR_MS }),
    createReport({ source: 'EU', timeUtc: Date.now() - 23 * HOUR_MS }),
    createReport({ source: 'EU', timeUtc: Date.now() - 25 * HOUR_MS }),
  ]);
  await openApp(page, { agencyUrl });
});

test('acceptance check 1: a fresh install shows the last 24 hours', async ({ page }) => {
  await expect(page.getByTestId('event-count')).toHaveText('2 earthquakes');
  await expect(page.getByTestId('status-pill')).toContainText('Updated just now');
});

test('acceptance check 9: an offline relaunch shows the cache', async ({ page, agency }) => {
  agency.setFault('US', 'offline');
  agency.setFault('EU', 'offline');

  await page.reload();

  await expect(page.getByTestId('status-pill')).toContainText('Offline – cached');
  await expect(page.getByTestId('event-count')).toHaveText('2 earthquakes');
});
