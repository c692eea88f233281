import { openApp } from '../../e2e/support/openApp';
import { defineScene } from '../defineScene';

defineScene('panel-from-list', async ({ page }) => {
  await openApp(page, { tier: 'pro' });
  await page.getByTestId('open-list').click();
  await page.getByTestId('event-row').first().click();
});

defineScene('panel-without-globe', async ({ page }) => {
  await openApp(page, { globe: 'unsupported' });
  await page.getByTestId('open-list').click();
  await page.getByTestId('event-row').first().click();
});
