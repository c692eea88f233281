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
  await page.getByTestId('open-settings').click();
  await clickButton(page, 'Saved places');
  for (const cityName of cityNames) {
    await searchCity(page, cityName);
    await clickButton(page, new RegExp(`^${cityName},`));
  }
}

defineScene('places-empty', ({ page }) => openSavedLocations(page, []));

defineScene('places-list', ({ page }) =>
  openSavedLocations(page, ['Tokyo', 'San Francisco', 'Petropavlovsk-Kamchatsky']),
);

for (const [name, query] of [
  ['start', ''],
  ['results', 'san jo'],
  ['no-results', 'qqqq'],
]) {
  defineScene(`places-search-${name}`, async ({ page }) => {
    await openSavedLocations(page, ['San Jose']);
    await searchCity(page, query);
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  });
}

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
  await clickButton(page, 'Delete Tokyo');
});

defineScene('places-event', async ({ page }) => {
  await openSavedLocations(page, ['Tokyo', 'Sendai']);
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
  await page.getByTestId('felt-event').click();
});
