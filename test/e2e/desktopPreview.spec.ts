import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { navigateToApp } from './support/openApp';

test.use({
  viewport: { width: 1280, height: 900 },
  hasTouch: false,
  isMobile: false,
  contextOptions: { reducedMotion: 'reduce' },
});

test.beforeEach(async ({ page }) => {
  await navigateToApp(page, { globe: 'list' });
  await page.getByTestId('open-filters').click();
});

test('a dialog opens inside the phone frame', async ({ page }) => {
  await page.getByRole('button', { name: 'Save this filter' }).click();

  const frame = (await page.locator('.phone').boundingBox())!;
  const dialog = (await page.getByTestId('dialog').boundingBox())!;
  expect(dialog.x).toBeGreaterThan(frame.x);
  expect(dialog.x + dialog.width).toBeLessThan(frame.x + frame.width);
});

test('a mouse drag of a sheet does not press the control under the pointer', async ({ page }) => {
  const segment = page.getByRole('radio', { name: 'EMSC' });
  await segment.hover();
  const { x, y, width, height } = (await segment.boundingBox())!;

  await page.mouse.down();
  await page.mouse.move(x + width / 2, y + height - 8, { steps: 8 });
  await page.mouse.up();

  expect(
    await page.evaluate(() => window.preview.stores.filter.getState().criteria.sources),
  ).toEqual(['US', 'EU']);
});
