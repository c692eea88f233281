import type { Page } from '@playwright/test';

import type { StoreConnection } from '../../../dev/fakes/FakeBilling';
import type { PreviewQuery } from '../../../dev/preview/previewOptions';
import { openApp } from '../../e2e/support/openApp';
import { defineScene } from '../defineScene';

function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name }).click();
}

function setStoreConnection(page: Page, connection: StoreConnection): Promise<void> {
  return page.evaluate(value => window.preview.services.billing.setConnection(value), connection);
}

function defineSettingsScene(
  name: string,
  setUpScene: (page: Page) => Promise<unknown>,
  query: PreviewQuery = {},
): void {
  defineScene(name, async ({ page, agencyUrl }) => {
    await openApp(page, { agencyUrl, globe: 'list', ...query });
    await page.getByTestId('open-settings').click();
    await setUpScene(page);
  });
}

function openPaywall(page: Page): Promise<void> {
  return pressButton(page, /^Subscription/);
}

defineSettingsScene('settings', page => page.getByText('Display').waitFor());

defineSettingsScene('settings-language', page => pressButton(page, /^Language/));

defineSettingsScene('settings-about', page =>
  page.getByText('Earthquakes, live on a globe').scrollIntoViewIfNeeded(),
);

defineSettingsScene(
  'settings-location-blocked',
  page => page.getByRole('switch', { name: 'Use my location' }).click(),
  { location: 'denied' },
);

defineSettingsScene('settings-restored', page => pressButton(page, 'Restore purchases'), {
  tier: 'pro',
});

defineSettingsScene('settings-privacy', page => pressButton(page, 'Privacy'));
defineSettingsScene('settings-terms', page => pressButton(page, 'Terms of use'));
defineSettingsScene('settings-credits', page => pressButton(page, 'Data credits'));

defineSettingsScene('settings-credits-model-written', async page => {
  await pressButton(page, 'Data credits');
  await page.getByText(/^These are approximate/).scrollIntoViewIfNeeded();
});

defineSettingsScene('settings-licenses', async page => {
  await pressButton(page, 'Open-source licences');
  await pressButton(page, '@callstack/liquid-glass');
});

defineSettingsScene('paywall', openPaywall);
defineSettingsScene('paywall-subscribed', openPaywall, { tier: 'pro' });

for (const control of ['playback', 'search']) {
  defineScene(`paywall-locked-${control}`, async ({ page, agencyUrl }) => {
    await openApp(page, { agencyUrl, globe: 'list' });
    await page.getByTestId(`open-${control}`).click();
  });
}

defineScene('paywall-locked-depth', async ({ page, agencyUrl }) => {
  await openApp(page, { agencyUrl, globe: 'list' });
  await page.getByTestId('open-layers').click();
  await pressButton(page, /^Look beneath/);
});

for (const [name, connection] of [
  ['loading', 'stalled'],
  ['unreachable', 'unreachable'],
] as const) {
  defineSettingsScene(`paywall-${name}`, async page => {
    await setStoreConnection(page, connection);
    await openPaywall(page);
  });
}

defineSettingsScene('paywall-purchasing', async page => {
  await openPaywall(page);
  await page.getByRole('radio', { name: /^Monthly/ }).click();
  await setStoreConnection(page, 'stalled');
  await pressButton(page, /^Subscribe/);
});

for (const outcome of ['purchased', 'pending', 'canceled', 'refused'] as const) {
  defineSettingsScene(`paywall-${outcome}`, async page => {
    await page.evaluate(
      value => (window.preview.services.billing.purchaseOutcome = value),
      outcome,
    );
    await openPaywall(page);
    await pressButton(page, /^Subscribe/);
  });
}

defineSettingsScene('paywall-nothing-to-restore', async page => {
  await openPaywall(page);
  await pressButton(page, 'Restore purchases');
});

for (const status of ['expired', 'unverified'] as const) {
  defineSettingsScene(`paywall-${status}`, async page => {
    await page.evaluate(state => window.preview.stores.entitlement.setState(state), { status });
    await openPaywall(page);
  });
}
