import type { Page } from '@playwright/test';

import type { Report } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import type { PreviewQuery } from '../../../dev/preview/previewOptions';
import { openApp } from '../../e2e/support/openApp';
import { createReport } from '../../support/factories';
import { defineScene, type SceneFixtures } from '../defineScene';

const ISTANBUL = '41.01,28.96';
const MARMARA = {
  place: '24 km SE of Marmara Ereğlisi, Turkey',
  latitude: 40.83,
  longitude: 28.19,
  depthKm: 12,
};
const SAVED_PLACES = [
  { name: 'Tekirdağ', countryName: 'Türkiye', latitude: 40.98, longitude: 27.51 },
  { name: 'Lisbon', countryName: 'Portugal', latitude: 38.73, longitude: -9.15 },
  { name: 'Petropavlovsk-Kamchatsky', countryName: 'Russia', latitude: 53.04, longitude: 158.65 },
].map(place => ({ ...place, id: place.name, townName: place.name, provinceName: null }));
const WHOLE_PAGE_HEIGHT = 1450;

/** An M6.2 three days ago, and aftershocks that thin out until a few hours ago. */
function createSequence(): Report[] {
  return Array.from({ length: 48 }, (_, index) =>
    createReport({
      ...MARMARA,
      magnitude: index === 0 ? 6.2 : 2.5 + Math.round(((index * 7) % 25) * (1 - index / 50)) / 10,
      latitude: MARMARA.latitude + 0.01 * (index % 5),
      longitude: MARMARA.longitude + 0.03 * (index % 11),
      timeUtc: Date.now() - 3 * DAY_MS + Math.round(0.03 * index ** 2 * HOUR_MS),
    }),
  );
}

function openHome(
  { page, agency, agencyUrl }: SceneFixtures,
  reports: Report[],
  query: PreviewQuery = {},
): Promise<void> {
  agency.publishReports([createReport({ timeUtc: Date.now() - 19 * HOUR_MS }), ...reports]);
  return openApp(page, { agencyUrl, globe: 'list', location: ISTANBUL, ...query });
}

function createFeltReport(magnitude: number): Report {
  return createReport({ ...MARMARA, magnitude, timeUtc: Date.now() - 9 * MINUTE_MS });
}

async function openPlaces(fixtures: SceneFixtures, query?: PreviewQuery): Promise<void> {
  await openHome(fixtures, createSequence(), query);
  await fixtures.page.evaluate(
    places => places.forEach(window.preview.stores.savedLocations.getState().addLocation),
    SAVED_PLACES,
  );
  await fixtures.page.getByTestId('open-places').click();
}

async function showWholePage(page: Page, name: string): Promise<void> {
  await page.setViewportSize({ width: page.viewportSize()!.width, height: WHOLE_PAGE_HEIGHT });
  await page.getByTestId('place-card').filter({ hasText: name }).click();
  await page.getByRole('button', { name: 'Show more' }).click();
}

defineScene('near-you-event', fixtures => openHome(fixtures, createSequence(), { globe: '3d' }));

defineScene('near-you-none', fixtures => openHome(fixtures, []));

defineScene('near-you-no-position', fixtures => openHome(fixtures, [], { location: 'denied' }));

defineScene('felt-card-globe', fixtures =>
  openHome(fixtures, [createFeltReport(6.2)], { globe: '3d', tier: 'pro' }),
);

defineScene('felt-card-coast', fixtures => openHome(fixtures, [createFeltReport(7.2)]));

defineScene('places-cards', openPlaces);

defineScene('places-partly-loaded', async fixtures => {
  fixtures.agency.setFault('US', 'olderDays503');
  await openPlaces(fixtures, { location: 'denied' });
});

defineScene('place-page-globe', async fixtures => {
  await openPlaces(fixtures, { globe: '3d', tier: 'pro' });
  await fixtures.page.getByTestId('place-card').filter({ hasText: 'Tekirdağ' }).click();
});

defineScene('place-page-free', async fixtures => {
  await openPlaces(fixtures);
  await showWholePage(fixtures.page, 'Near me');
});

defineScene('place-page-no-events', async fixtures => {
  await openPlaces(fixtures, { tier: 'pro' });
  await showWholePage(fixtures.page, 'Lisbon');
});
