import { openApp } from '../../e2e/support/openApp';
import { defineScene } from '../defineScene';

for (const [name, query] of [
  ['landmark', 'Santorini'],
  ['coordinates', '38.3, 142.4'],
]) {
  defineScene(`search-${name}`, async ({ page }) => {
    await openApp(page, { globe: 'list', tier: 'pro' });
    await page.getByTestId('open-search').click();
    await page.getByRole('textbox').fill(query);
    await page.getByTestId('town-row').first().waitFor();
  });
}
