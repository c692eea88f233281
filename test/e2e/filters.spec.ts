import { expect, type Page } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '@/domain/time';
import { getMagnitudeColor, MAGNITUDE_COLORS } from '@/theme/dataColors';

import { createReport } from '../support/factories';
import { dragMinimumMagnitude, pressDialogButtons, savePreset } from './support/filterActions';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';
import { captureGlobePixels, filterByColor } from './support/pixels';

const MIN_MARKER_PIXEL_COUNT = 30;

async function getMarkerColors(page: Page) {
  const pixels = await captureGlobePixels(page);
  return MAGNITUDE_COLORS.filter(
    color => filterByColor(pixels, color).length >= MIN_MARKER_PIXEL_COUNT,
  );
}

test('acceptance check 5: 7 d opens the Paywall on the free tier', async ({ page, agencyUrl }) => {
  await openApp(page, { agencyUrl, globe: 'list' });
  await page.getByTestId('open-filters').click();

  await page.getByRole('radio', { name: '7 d' }).click();

  await page.getByTestId('paywall').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('radio', { name: '24 h' })).toBeChecked();
});

test('acceptance check 6: M6.0+ over 30 d applies to the globe and the List', async ({
  page,
  agency,
  agencyUrl,
}) => {
  agency.publishReports([
    createReport({ magnitude: 5.9, longitude: 170, timeUtc: Date.now() - 2 * HOUR_MS }),
    createReport({ magnitude: 6, longitude: 155, timeUtc: Date.now() - 20 * DAY_MS }),
    createReport({ magnitude: 7.5, longitude: -175, timeUtc: Date.now() - 31 * DAY_MS }),
  ]);
  await openApp(page, { agencyUrl, tier: 'pro' });
  await expect.poll(() => getMarkerColors(page)).toEqual([getMagnitudeColor(5.9)]);
  await page.getByTestId('open-filters').click();

  await dragMinimumMagnitude(page, 6);
  await page.getByRole('radio', { name: '30 d' }).click();
  await page.getByRole('button', { name: 'Show 1 earthquake' }).click();

  await expect.poll(() => getMarkerColors(page)).toEqual([getMagnitudeColor(6)]);
  await page.getByTestId('open-list').click();
  await expect(page.getByTestId('event-row')).toHaveText([/^6\.0/]);
});

test('acceptance check 7: a saved filter is listed, then deleted', async ({ page, agencyUrl }) => {
  await openApp(page, { agencyUrl, globe: 'list' });
  await page.getByTestId('open-filters').click();
  const preset = page.getByRole('button', { name: 'Big ones', exact: true });

  await savePreset(page, 'Big ones');
  await expect(preset).toBeVisible();

  await page.getByRole('button', { name: 'Delete Big ones' }).click();
  await pressDialogButtons(page, 'Delete');
  await expect(preset).toBeHidden();
});

for (const [timezoneId, utcOffset] of [
  ['Pacific/Honolulu', '-10:00'],
  ['Pacific/Auckland', '+13:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('the calendar loads the local days that were tapped', async ({
      page,
      agency,
      agencyUrl,
    }) => {
      const createReportAt = (magnitude: number, time: string) =>
        createReport({ magnitude, timeUtc: Date.parse(`2025-01-${time}${utcOffset}`) });
      agency.publishReports([
        createReportAt(3, '09T23:55'),
        createReportAt(4, '10T00:05'),
        createReportAt(5, '12T23:55'),
        createReportAt(6, '13T00:05'),
      ]);
      await openApp(page, { agencyUrl, globe: 'list', tier: 'pro' });
      await page.evaluate(range => window.preview.stores.filter.getState().updateFilter(range), {
        period: 'custom',
        fromUtc: Date.parse(`2025-01-01T00:00${utcOffset}`),
        toUtc: Date.parse(`2025-01-02T12:00${utcOffset}`),
      } as const);
      await page.getByTestId('open-filters').click();

      await page.getByRole('button', { name: 'Dates' }).click();
      await pressDialogButtons(page, 'Friday, 10 January 2025', 'Sunday, 12 January 2025', 'Apply');

      await expect(page.getByTestId('marker')).toHaveText([/M5\.0/, /M4\.0/]);
    });
  });
}
