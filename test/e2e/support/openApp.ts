import { expect, type Page } from '@playwright/test';

import type {} from '../../../dev/preview/previewHandle';
import type { PreviewQuery } from '../../../dev/preview/previewOptions';

/** Returns while the app is still loading. */
export async function navigateToApp(page: Page, query: PreviewQuery = {}) {
  await page.goto(`/?${new URLSearchParams(query)}`);
  await expect(page.getByTestId('status-pill')).toBeVisible();
}

/** Opens the preview and waits for the globe and for the 30-day load to end or fail. */
export async function openApp(page: Page, query: PreviewQuery = {}) {
  await navigateToApp(page, query);
  await page.waitForFunction(() => {
    const { catalog, globe } = window.preview.stores;
    const isSettled = Object.values(catalog.getState().activities).every(
      activity => activity === 'idle' || activity === 'retrying',
    );
    return isSettled && globe.getState().status !== 'loading';
  });
}
