import type { Page } from '@playwright/test';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import type { AgencyFault } from '../../../dev/agency/agencyFaults';
import { openApp } from '../../e2e/support/openApp';
import { createReport } from '../../support/factories';
import { defineScene, type SceneFixtures } from '../defineScene';
import { expandSheet } from '../expandSheet';

const WHOLE_TRENDS_HEIGHT = 1700;

async function openTrends(page: Page): Promise<void> {
  await page.getByTestId('open-list').click();
  await page.getByRole('button', { name: 'Trends', exact: true }).click();
}

async function openWithFault(
  { page, agency, agencyUrl }: SceneFixtures,
  fault: AgencyFault,
): Promise<void> {
  await openApp(page, { agencyUrl, tier: 'pro', globe: 'list' });
  agency.setFault('US', fault, url => url.searchParams.has('maxmagnitude'));
  await openTrends(page);
}

async function searchPastYear({ page, agency, agencyUrl }: SceneFixtures): Promise<void> {
  const magnitudesByYear = { 1923: 8.1, 1938: 7.7, 1953: 7.9, 1972: 7.2, 1987: 6.7, 2011: 7.9 };
  agency.publishReports([
    ...Object.entries(magnitudesByYear).map(([year, magnitude], index) =>
      createReport({ magnitude, timeUtc: Date.UTC(Number(year), 2, 11), latitude: 35 + index / 4 }),
    ),
    createReport({ magnitude: 6.4, timeUtc: Date.UTC(2011, 3, 2), latitude: 36.3 }),
  ]);
  await openApp(page, { agencyUrl, tier: 'pro', globe: 'list' });
  await page.getByTestId('open-search').click();
  await page.getByLabel('Search places and regions').fill('Japan 2011');
  await page.getByText('Earthquakes of 2011').waitFor();
}

async function showHistory(fixtures: SceneFixtures): Promise<void> {
  const { page } = fixtures;
  await searchPastYear(fixtures);
  await page.getByRole('button', { name: /^Magnitude 7.9/ }).click();
  await expandSheet(page);
  await page.getByText('This was the mainshock').waitFor();
  await page.getByRole('button', { name: /^See all/ }).evaluate(row => row.scrollIntoView(false));
}

defineScene('trends', async ({ page }) => {
  await page.setViewportSize({ ...page.viewportSize()!, height: WHOLE_TRENDS_HEIGHT });
  await openApp(page, { tier: 'pro', globe: 'unsupported' });
  await openTrends(page);
  await page.getByText('Is this unusual?').waitFor();
});

defineScene('trends-loading', fixtures => openWithFault(fixtures, 'hang'));

defineScene('trends-offline', async fixtures => {
  await openWithFault(fixtures, 'offline');
  await fixtures.page.getByText('Can’t load the history').waitFor();
});

defineScene('history-search', searchPastYear);

defineScene('history-event', showHistory);

defineScene('history-list', async fixtures => {
  await showHistory(fixtures);
  await fixtures.page.getByRole('button', { name: /^See all/ }).click();
});

defineScene('archive-settings', async fixtures => {
  const { page } = fixtures;
  await searchPastYear(fixtures);
  await page.reload();
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name: 'Clear' }).scrollIntoViewIfNeeded();
});

defineScene('playback-too-many', async ({ page, agency, agencyUrl }) => {
  agency.publishReports(
    Array.from({ length: 5911 }, (_, index) =>
      createReport({ magnitude: 3, timeUtc: Date.now() - 25 * HOUR_MS - index * MINUTE_MS }),
    ),
  );
  await openApp(page, { agencyUrl, tier: 'pro', globe: 'list' });
  await page.getByRole('button', { name: 'Playback', exact: true }).click();
});
