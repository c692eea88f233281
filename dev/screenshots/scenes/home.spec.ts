import { openApp } from '../../../test/e2e/support/openApp';
import { defineScene } from '../defineScene';

defineScene('home-free', ({ page }) => openApp(page, { location: '37.77,-122.42' }));

defineScene('home-data-sources', async ({ page }) => {
  await openApp(page, { globe: 'list' });
  await page.getByTestId('status-pill').click();
});
