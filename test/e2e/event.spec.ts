import { expect } from '@playwright/test';

import { HOUR_MS } from '@/domain/time';

import { createReport } from '../support/factories';
import { test } from './support/fixtures';
import { findMarker, openGlobeWithMarker } from './support/globeMarker';
import { openApp } from './support/openApp';
import { dragFingers } from './support/touches';

test('acceptance check 3: from 35, 139 an event at 36, 140 is 143 km NE', async ({
  page,
  agency,
  agencyUrl,
}) => {
  agency.publishReports([
    createReport({ latitude: 36, longitude: 140, timeUtc: Date.now() - HOUR_MS }),
  ]);
  await openApp(page, { agencyUrl, globe: 'list', location: '35,139' });

  await page.getByTestId('marker').tap();

  await expect(page.getByTestId('event-sheet')).toContainText(/143\skm.*NE of you/);
});

test('Fly to from the List centers the marker above the sheet', async ({
  page,
  agency,
  agencyUrl,
}) => {
  await openGlobeWithMarker({ page, agency, agencyUrl });
  await page.getByTestId('open-list').tap();
  await page.getByTestId('event-row').tap();
  // The coast card fills the half sheet.
  await page.getByRole('button', { name: 'Show more' }).tap();

  await page.getByRole('button', { name: 'Fly to' }).tap();

  await expect(page.getByTestId('event-row')).toBeHidden();
  await expect(async () => {
    const sheet = (await page.getByTestId('event-sheet').boundingBox())!;
    const marker = await findMarker(page);
    expect(Math.hypot(marker.x - sheet.width / 2, marker.y - sheet.y / 2)).toBeLessThan(10);
  }).toPass();
});

test('dragging the sheet up reveals the sequence chart', async ({ page, agency, agencyUrl }) => {
  agency.publishReports([
    createReport({ magnitude: 6.5, timeUtc: Date.now() - 2 * HOUR_MS }),
    createReport({ magnitude: 4.5, timeUtc: Date.now() - HOUR_MS }),
  ]);
  await openApp(page, { agencyUrl, globe: 'list' });
  await page.getByTestId('marker').first().tap();
  const chart = page.getByRole('img', { name: /by magnitude and time/ });
  // Hovering waits for the sheet to stop moving.
  await page.getByRole('button', { name: 'Show more' }).hover();
  await expect(chart).not.toBeInViewport();

  await dragFingers(page, [{ from: { x: 60, y: 560 }, to: { x: 60, y: 150 } }]);

  await expect(chart).toBeInViewport();
});
