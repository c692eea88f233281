import type { Page } from '@playwright/test';

import { navigateToApp } from '../../e2e/support/openApp';
import { createRuleInput } from '../../support/alertFactories';
import { defineScene } from '../defineScene';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).first().click();
}

async function searchCity(page: Page, query: string): Promise<void> {
  await clickButton(page, 'Add a place');
  await page.getByRole('textbox').fill(query);
}

async function openSavedLocations(page: Page, cityNames: string[]): Promise<void> {
  await navigateToApp(page, { globe: 'list' });
  await page.getByTestId('open-places').click();
  for (const cityName of cityNames) {
    await searchCity(page, cityName);
    await page.getByTestId('town-row').first().click();
  }
}

defineScene('places-empty', ({ page }) => openSavedLocations(page, []));

defineScene('places-edit', async ({ page }) => {
  await openSavedLocations(page, [
    'Tokyo',
    'Portland, ME',
    'Portland, OR',
    'Petropavlovsk-Kamchatsky',
  ]);
  await clickButton(page, 'Edit');
});

for (const [name, query] of [
  ['start', ''],
  ['results', 'Sant'],
  ['correction', 'Istnabul'],
  ['coordinates', '42.7 N 13.2 E'],
  ['out-of-range', '139.69, 35.68'],
  ['no-results', 'qqqq'],
]) {
  defineScene(`places-search-${name}`, async ({ page }) => {
    await openSavedLocations(page, ['Santiago']);
    await searchCity(page, query);
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  });
}

defineScene('places-rename', async ({ page }) => {
  await openSavedLocations(page, ['Amatrice']);
  await clickButton(page, 'Edit');
  await clickButton(page, 'Rename Amatrice');
});

defineScene('places-delete-watched', async ({ page }) => {
  await openSavedLocations(page, ['Tokyo']);
  await page.evaluate(
    rule => {
      const { alerts, savedLocations } = window.preview.stores;
      alerts
        .getState()
        .addRule({ ...rule, savedLocationId: savedLocations.getState().locations[0].id });
    },
    createRuleInput({ name: 'Parents', areaType: 'savedLocation', radiusKm: 300 }),
  );
  await clickButton(page, 'Edit');
  await clickButton(page, 'Delete Tokyo');
});

defineScene('places-event', async ({ page }) => {
  await openSavedLocations(page, ['Tokyo', 'Sendai']);
  await clickButton(page, 'Back');
  await page.getByTestId('felt-event').click();
});
