import type { Page } from '@playwright/test';

import { SOURCES, type Source } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';

import { createSampleReports } from '../../../dev/agency/sample/sampleCatalog';
import { navigateToApp, openApp } from '../../e2e/support/openApp';
import { defineScene, type SceneFixtures } from '../defineScene';

const SAN_FRANCISCO = '37.77,-122.42';

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openWithLaterFailure(
  { page, agency, agencyUrl }: SceneFixtures,
  sources: readonly Source[],
): Promise<void> {
  agency.publishReports(createSampleReports({ fromUtc: Date.now() - DAY_MS, toUtc: Date.now() }));
  await openApp(page, { agencyUrl });
  sources.forEach(source => agency.setFault(source, 'http500'));
  await page.evaluate(() => window.preview.stores.catalog.getState().refreshCatalog());
}

const DATA_STATES: Record<string, (fixtures: SceneFixtures) => Promise<void>> = {
  loaded: ({ page }) => openApp(page, { location: SAN_FRANCISCO }),
  empty: ({ page, agencyUrl }) => openApp(page, { agencyUrl }),
  offline: fixtures => openWithLaterFailure(fixtures, SOURCES),
  'agency-down': fixtures => openWithLaterFailure(fixtures, ['EU']),
  loading: async ({ page }) => {
    // Unlike an agency that hangs, these requests cannot time out before the capture.
    await page.addInitScript(() => {
      const fetchResource = window.fetch;
      window.fetch = (url, init) =>
        String(url).includes('/fdsnws/') ? new Promise(() => {}) : fetchResource(url, init);
    });
    await navigateToApp(page);
    await page.waitForFunction(() => window.preview.stores.globe.getState().status === 'ready');
  },
  error: ({ page, agency, agencyUrl }) => {
    SOURCES.forEach(source => agency.setFault(source, 'http500'));
    return openApp(page, { agencyUrl });
  },
};

for (const [stateName, openState] of Object.entries(DATA_STATES)) {
  defineScene(`home-${stateName}`, openState);
  defineScene(`list-${stateName}`, async fixtures => {
    await openState(fixtures);
    await fixtures.page.getByTestId('open-list').click();
  });
}

defineScene('list-strongest', async ({ page }) => {
  await openApp(page, { globe: 'list', tier: 'pro' });
  await page.getByTestId('open-list').click();
  await page.getByRole('radio', { name: 'Strongest' }).click();
});

defineScene('home-tilted', async ({ page }) => {
  await openApp(page, { tier: 'pro' });
  await page.evaluate(() =>
    window.preview.stores.globe.getState().controller?.flyTo({
      target: { latitude: 37, longitude: 139 },
      distanceKm: 3500,
      headingDegrees: -30,
      tiltDegrees: 50,
    }),
  );
});

defineScene('home-no-globe', ({ page }) => openApp(page, { globe: 'unsupported' }));

defineScene('home-location-blocked', async ({ page }) => {
  await openApp(page, { location: 'denied' });
  await pressButton(page, 'My location');
});

defineScene('home-storage-full', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => {
    window.preview.services.userStorage.setString = key => {
      throw new Error(`Cannot write key ${key}: storage is full`);
    };
  });
  await page.getByRole('switch', { name: 'Plate boundaries' }).click();
});

defineScene('home-data-sources', async fixtures => {
  await openWithLaterFailure(fixtures, ['EU']);
  await fixtures.page.getByTestId('status-pill').click();
});

defineScene('home-legend', async ({ page }) => {
  await openApp(page, { tier: 'pro' });
  await pressButton(page, 'Legend');
});

defineScene('home-render-error', async ({ page }) => {
  await openApp(page, { globe: 'list' });
  await page.evaluate(() => window.preview.stores.time.setState({ timeZone: 'Invalid/Zone' }));
  await page.getByTestId('open-list').click();
});
