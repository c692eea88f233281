import type { Page } from '@playwright/test';

import type { FilterCriteria } from '@/domain/filters/filter';
import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';

import { createSampleReports } from '../../../dev/agency/sample/sampleCatalog';
import type { PreviewQuery } from '../../../dev/preview/previewOptions';
import {
  dragMinimumMagnitude,
  pressDialogButtons,
  savePreset,
} from '../../e2e/support/filterActions';
import { openApp } from '../../e2e/support/openApp';
import { defineScene } from '../defineScene';

const RANGE_START_UTC = Date.parse('2011-03-09T12:00:00Z');
const CUSTOM_RANGE = {
  period: 'custom',
  fromUtc: RANGE_START_UTC,
  toUtc: RANGE_START_UTC + 10 * DAY_MS,
} as const;

async function openFilters(page: Page, query: PreviewQuery = {}): Promise<void> {
  await openApp(page, { globe: 'list', tier: 'pro', ...query });
  await page.getByTestId('open-filters').click();
}

async function updateFilter(page: Page, changes: Partial<FilterCriteria>): Promise<void> {
  await page.evaluate(
    values => window.preview.stores.filter.getState().updateFilter(values),
    changes,
  );
}

async function savePresets(page: Page): Promise<void> {
  await updateFilter(page, { period: '1h' });
  await savePreset(page, 'Last hour');
  await updateFilter(page, { period: '30d', magMin: 6 });
  await savePreset(page, 'Big ones');
}

async function openSearch(page: Page, text: string, query: PreviewQuery = {}): Promise<void> {
  await openApp(page, { globe: 'list', tier: 'pro', ...query });
  await page.getByTestId('open-search').click();
  await page.getByRole('textbox').fill(text);
}

defineScene('filters-free', async ({ page }) => {
  await openFilters(page, { tier: 'free' });
  await dragMinimumMagnitude(page, 4.5);
});

defineScene('filters-presets', async ({ page }) => {
  await openFilters(page);
  await savePresets(page);
});

defineScene('filters-expired', async ({ page }) => {
  await openFilters(page);
  await savePresets(page);
  await page.evaluate(() => {
    window.preview.services.billing.setTier('free');
    return window.preview.stores.entitlement.getState().verifyEntitlement();
  });
});

defineScene('filters-preset-name-error', async ({ page }) => {
  await openFilters(page);
  await savePresets(page);
  await savePreset(page, 'big ones');
});

defineScene('filters-preset-delete', async ({ page }) => {
  await openFilters(page);
  await savePresets(page);
  await page.getByRole('button', { name: 'Delete Big ones' }).click();
});

defineScene('filters-magnitude-error', async ({ page }) => {
  await openFilters(page);
  await page.getByRole('button', { name: 'type exact magnitudes' }).click();
  await page.getByRole('textbox', { name: 'Minimum' }).fill('6');
  await page.getByRole('textbox', { name: 'Maximum' }).fill('5');
  await pressDialogButtons(page, 'Apply');
});

defineScene('filters-no-matches', async ({ page }) => {
  await openFilters(page);
  await updateFilter(page, { regionId: 'country:IRL', depthMinKm: 70, depthMaxKm: 300 });
});

defineScene('filters-calendar', async ({ page }) => {
  await openFilters(page);
  await updateFilter(page, CUSTOM_RANGE);
  await page.getByRole('button', { name: 'Dates' }).click();
});

defineScene('filters-calendar-too-long', async ({ page }) => {
  await openFilters(page);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await pressDialogButtons(page, 'Previous month', 'Previous month');
  await page.getByRole('dialog').getByText('5', { exact: true }).click();
  await pressDialogButtons(page, 'Next month');
  await page.getByRole('dialog').getByText('20', { exact: true }).click();
});

defineScene('filters-calendar-years', async ({ page }) => {
  await openFilters(page);
  await page.getByRole('radio', { name: 'Custom' }).click();
  await page.getByRole('button', { name: /^\w+ \d{4}$/ }).click();
});

defineScene('filters-range-loading', async ({ page, agency, agencyUrl }) => {
  await openFilters(page, { agencyUrl });
  agency.setFault('EU', 'hang');
  await updateFilter(page, CUSTOM_RANGE);
});

for (const [name, failedSources] of [
  ['failed', SOURCES],
  ['partial', ['EU']],
] as const) {
  defineScene(`filters-range-${name}`, async ({ page, agency, agencyUrl }) => {
    agency.publishReports(createSampleReports(CUSTOM_RANGE));
    await openFilters(page, { agencyUrl });
    failedSources.forEach(source => agency.setFault(source, 'http500'));
    await updateFilter(page, CUSTOM_RANGE);
    await page.getByTestId('filters-sheet').getByRole('button', { name: 'Retry' }).waitFor();
  });
}

defineScene('filters-region-picker', async ({ page }) => {
  await openFilters(page);
  await updateFilter(page, { regionId: 'country:JPN' });
  await page.getByRole('button', { name: 'Region, Japan' }).click();
});

defineScene('search-most-active', ({ page }) => openSearch(page, ''));
defineScene('search-no-events', ({ page, agencyUrl }) => openSearch(page, '', { agencyUrl }));
defineScene('search-results', ({ page }) => openSearch(page, 'Japn'));
defineScene('search-city', ({ page }) => openSearch(page, 'istanbul'));
defineScene('search-no-results', ({ page }) => openSearch(page, 'Xanadu'));

defineScene('search-region-on-globe', async ({ page }) => {
  await openApp(page, { tier: 'pro' });
  await page.getByTestId('open-search').click();
  await page.getByRole('textbox').fill('new zealand');
  await page.getByRole('button', { name: /^New Zealand/ }).click();
});
