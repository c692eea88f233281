import { expect } from '@playwright/test';

import { startPreviewServer } from '../../dev/preview/previewServer';
import { DEFAULT_LAUNCH_OPTIONS } from './support/chromium';
import { test } from './support/fixtures';
import { openApp } from './support/openApp';

const PORT = 5191;

// The other browser tests use a production build on WebGPU. These use `npm run dev`'s server in a
// desktop Chromium with no flags.
test.use({
  baseURL: `http://127.0.0.1:${PORT}`,
  launchOptions: DEFAULT_LAUNCH_OPTIONS,
  viewport: { width: 1100, height: 900 },
  hasTouch: false,
  isMobile: false,
});

let server: Awaited<ReturnType<typeof startPreviewServer>>;

test.beforeAll(async () => {
  server = await startPreviewServer({ port: PORT, isProduction: false });
});

test.afterAll(() => server.close());

test('the preview shows the globe with sample events', async ({ page }) => {
  await openApp(page);

  expect(await page.evaluate(() => window.preview.stores.globe.getState().status)).toBe('ready');
  await expect(page.getByTestId('event-count')).toHaveText(/^\d{3} earthquakes$/);
});

test('the controls inject an event near the user', async ({ page }) => {
  await openApp(page, { location: '48.85,2.35', globe: 'list' });

  await page.getByRole('button', { name: 'Inject a nearby event' }).click();

  await expect(page.getByTestId('felt-event')).toContainText(/80 km \w+ of you/);
});
