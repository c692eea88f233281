import type { Page } from '@playwright/test';

/** Opens the Event sheet fully, once its event has loaded. */
export async function expandSheet(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Share', exact: true }).waitFor();
  const handle = page.getByRole('button', { name: 'Show more' });
  // A sheet in landscape has only one height.
  if (await handle.isVisible()) {
    await handle.click();
  }
}
