import { screen, waitFor } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createDetailsRoute } from '../../../dev/agency/details/detailsRoute';
import {
  createForecastProduct,
  createMechanismProduct,
  createPagerProduct,
  createShakeMapProduct,
  formatGridFile,
} from '../../../dev/agency/details/productFiles';
import { createTestServices } from '../../support/createTestServices';
import { getEventSheet, pressMarker, renderEventSheet } from '../../support/eventSheet';
import { createReport, NOW_UTC } from '../../support/factories';
import { launchApp, pressButton, relaunchApp } from '../../support/renderApp';

const ANTAKYA = { latitude: 36.21, longitude: 36.16 };
const BOUNDS = { west: 35.9, east: 36.5, south: 36, north: 36.7, columnCount: 4, rowCount: 4 };
const EXPOSURE = { peopleCounts: [0, 0, 0, 0, 14e6, 2e6, 0, 0, 7e5, 0], maxBorderIntensity: 4.9 };

function createShakeMap(intensity) {
  return createShakeMapProduct(formatGridFile(BOUNDS, () => intensity));
}

const PRODUCTS = {
  shakemap: createShakeMap(8.7),
  losspager: createPagerProduct('red', EXPOSURE),
  oaf: createForecastProduct(NOW_UTC, magnitude => 43 / 10 ** (magnitude - 1), 'See <b>AFAD</b>.'),
  'moment-tensor': createMechanismProduct({ strike: 228, dip: 89, rake: -1 }),
};
const REPORT = createReport({
  magnitude: 7.8,
  latitude: 37.23,
  longitude: 37.01,
  depthKm: 10,
  modeledIntensity: 9.4,
  productTypes: Object.keys(PRODUCTS),
});

async function launchInAntakya(productOverrides = {}) {
  const products = { ...PRODUCTS, ...productOverrides };
  const services = createTestServices({ reports: [REPORT], location: ANTAKYA });
  services.agency.addRoute(createDetailsRoute(() => products));
  return { ...(await launchApp(services)), products };
}

async function openSheet({ stores }) {
  await pressMarker(REPORT.id);
  await waitFor(() => {
    expect(getEventSheet().queryAllByRole('progressbar')).toHaveLength(0);
    expect(stores.queryClient.isFetching()).toBe(0);
  });
}

async function renderLoadedSheet(productOverrides) {
  const app = await launchInAntakya(productOverrides);
  await openSheet(app);
  return app;
}

function listDetailRequests({ agency }) {
  return agency.requestUrls.filter(url => /eventid|product/.test(url));
}

it('shows a section for each product', async () => {
  await renderLoadedSheet();

  expect(screen.getByText('Violent in Antakya')).toBeVisible();
  expect(screen.getByText('Red impact level')).toBeVisible();
  expect(screen.getByText('About 2.7 million had strong shaking or more')).toBeVisible();
  expect(screen.getByText('at least 14 million')).toBeVisible();
  expect(screen.getByLabelText(/^Antakya · Violent shaking/)).toBeVisible();
  expect(screen.getByLabelText('Magnitude 3 or more: 43%')).toBeVisible();
  expect(screen.getByText('Rock on each side of a fault slid sideways')).toBeVisible();
});

it('shows the caveat of the forecast as plain text', async () => {
  await renderLoadedSheet();

  await pressButton('About these figures');

  expect(screen.getByText(/See <b>AFAD<\/b>\.$/)).toBeOnTheScreen();
});

it('shows no figures for a pending impact level', async () => {
  await renderLoadedSheet({ losspager: createPagerProduct('pending', EXPOSURE) });

  expect(screen.getByText('Impact under review')).toBeVisible();
  expect(screen.queryByText(/million|Main towns/)).toBeNull();
});

it('hides a forecast whose windows have ended', async () => {
  await renderLoadedSheet({ oaf: createForecastProduct(NOW_UTC - 366 * DAY_MS, () => 0.5) });

  expect(screen.queryByText('Aftershocks')).toBeNull();
});

it.each([
  ['missing', {}],
  ['malformed', createShakeMapProduct('{"domain":')],
  [
    'oversized',
    createShakeMapProduct(
      formatGridFile({ ...BOUNDS, columnCount: 300, rowCount: 300 }, () => 8.7),
    ),
  ],
])('keeps the other sections when the ShakeMap is %s', async (_case, shakemap) => {
  await renderLoadedSheet({ shakemap });

  expect(screen.getByLabelText(/^Strong in Antakya .* Estimated/)).toBeVisible();
  expect(screen.getByText('at least 14 million')).toBeVisible();
});

it('shows the estimate and skeletons while USGS does not answer', async () => {
  const { services } = await launchInAntakya();
  services.agency.setFault('US', 'hang');

  await pressMarker(REPORT.id);

  expect(screen.getByText('Strong in Antakya')).toBeVisible();
  expect(getEventSheet().getAllByRole('progressbar')).not.toHaveLength(0);
});

it('loads the details on Retry', async () => {
  const { services } = await launchInAntakya();
  services.agency.setFault('US', 'offline');
  await pressMarker(REPORT.id);
  await screen.findByText('Can’t load more details');
  services.agency.setFault('US', null);

  await pressButton('Retry');

  expect(await screen.findByText('Violent in Antakya')).toBeVisible();
});

it.each([
  [1, { magnitude: 5.5 }],
  [0, { magnitude: 5.4 }],
  [0, { magnitude: 6, timeUtc: NOW_UTC - 3 * HOUR_MS }],
])('says %d times that %j has no shaking map yet', async (expectedCount, overrides) => {
  await renderEventSheet(overrides);

  expect(screen.queryAllByText('No shaking map yet')).toHaveLength(expectedCount);
});

describe('requests', () => {
  it('are not made before the sheet opens', async () => {
    const { services } = await launchInAntakya();

    expect(listDetailRequests(services)).toEqual([]);
  });

  it.each([{ productTypes: ['origin', 'dyfi'] }, { source: 'EU' }])(
    'are not made for %j',
    async overrides => {
      const { services } = await renderEventSheet(overrides);

      expect(listDetailRequests(services)).toEqual([]);
    },
  );

  it('are repeated when the event is updated', async () => {
    const { services, products, refreshCatalog } = await renderLoadedSheet();
    products.shakemap = createShakeMap(8);
    services.clock.advanceBy(MINUTE_MS);
    services.agency.publishReports([REPORT]);

    await refreshCatalog();

    expect(await screen.findByText('Severe in Antakya')).toBeVisible();
  });

  it('are not repeated after a relaunch', async () => {
    const { services } = await renderLoadedSheet();
    const requestUrls = listDetailRequests(services);

    await openSheet(await relaunchApp(services));

    expect(listDetailRequests(services)).toEqual(requestUrls);
  });
});

it('shows a released impact level while the stored details are still pending', async () => {
  const { services } = await renderLoadedSheet({
    losspager: createPagerProduct('pending', EXPOSURE),
  });
  services.clock.advanceBy(HOUR_MS);
  services.agency.publishReports([{ ...REPORT, impactLevel: 'red' }]);
  await relaunchApp(services);
  services.agency.setFault('US', 'offline');

  await pressMarker(REPORT.id);

  expect(await screen.findByText('Red impact level')).toBeVisible();
});

it('keeps the stored sections of an updated event while offline', async () => {
  const { services } = await renderLoadedSheet();
  services.clock.advanceBy(HOUR_MS);
  services.agency.publishReports([REPORT]);
  await relaunchApp(services);
  services.agency.setFault('US', 'offline');

  await pressMarker(REPORT.id);

  expect(await screen.findByText('Can’t load more details')).toBeVisible();
  expect(screen.getByText('Violent in Antakya')).toBeVisible();
});
