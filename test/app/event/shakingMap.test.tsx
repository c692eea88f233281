import { act, screen, waitFor } from '@testing-library/react-native';

import { isInsideBox } from '@/domain/boundingBox';

import { createDetailsRoute } from '../../../dev/agency/details/detailsRoute';
import { createShakeMapProduct, formatGridFile } from '../../../dev/agency/details/productFiles';
import { pressMarker } from '../../support/eventSheet';
import { createReport, NOW_UTC } from '../../support/factories';
import { pressButton } from '../../support/renderApp';
import { renderWithGlobeProps } from '../../support/renderWithGlobeProps';

const ANKARA = { latitude: 39.93, longitude: 32.86 };
const REPORT = createReport({ magnitude: 6.8, latitude: 40.83, longitude: 28.2, depthKm: 10 });
const BOUNDS = { west: 27, east: 30, south: 40, north: 42, columnCount: 4, rowCount: 4 };
const RUPTURE = [[REPORT, { ...REPORT, longitude: 28.6 }, { ...REPORT, depthKm: 20 }, REPORT]];
const SHAKE_MAP = createShakeMapProduct(
  formatGridFile(BOUNDS, () => 8),
  RUPTURE,
);

async function launchWithReport(options = {}) {
  const app = await renderWithGlobeProps({ reports: [REPORT], ...options });
  app.services.agency.addRoute(createDetailsRoute(() => ({ shakemap: SHAKE_MAP })));
  const { controller } = app.stores.globe.getState();
  return { ...app, controller, fitBox: jest.spyOn(controller, 'fitBox') };
}

async function openSheet(options) {
  const app = await launchWithReport(options);
  await pressMarker(REPORT.id);
  return app;
}

async function publishShakeMap({ services, stores }) {
  services.agency.publishReports([
    { ...REPORT, modeledIntensity: 8.6, productTypes: ['shakemap'], updatedUtc: NOW_UTC },
  ]);
  await act(() => stores.catalog.getState().refreshCatalog());
  await screen.findByLabelText('The map shows USGS’s shaking, from intensity 4 to 9 of 10.');
}

it('draws rings, labelled as estimated, until a ShakeMap exists', async () => {
  const { getGlobeProps } = await openSheet();

  expect(getGlobeProps().shakingMap.grid).toBeNull();
  expect(screen.getByText('Estimated shaking')).toBeVisible();
});

it('replaces the rings with the ShakeMap and its rupture', async () => {
  const app = await openSheet();

  await publishShakeMap(app);

  await waitFor(() => expect(app.getGlobeProps().shakingMap.rupture).toHaveLength(1));
  expect(screen.queryByText('Estimated shaking')).toBeNull();
  expect(app.getGlobeProps().shakingMap.grid).not.toBeNull();
});

it('frames the epicenter and a user who was shaken', async () => {
  const { fitBox } = await openSheet({ location: ANKARA });

  const [box] = fitBox.mock.lastCall;

  expect([REPORT, ANKARA].map(point => isInsideBox(point, box))).toEqual([true, true]);
});

it('frames the ShakeMap when it arrives', async () => {
  const app = await openSheet();
  const [ringBox] = app.fitBox.mock.lastCall;

  await publishShakeMap(app);

  expect(app.fitBox).not.toHaveBeenLastCalledWith(ringBox);
});

it('leaves a camera that the user has moved when the ShakeMap arrives', async () => {
  const app = await openSheet();
  await act(() => app.controller.zoomBy(2));
  const expectedPose = app.controller.getCameraPose();

  await publishShakeMap(app);

  expect(app.controller.getCameraPose()).toBe(expectedPose);
});

it('returns to the previous view on Close', async () => {
  const { controller } = await launchWithReport();
  const expectedPose = controller.getCameraPose();
  await pressMarker(REPORT.id);

  await pressButton('Close');

  expect(controller.getCameraPose()).toEqual(expectedPose);
});

it('keeps the view of Fly to on Close', async () => {
  const { controller } = await openSheet();
  await pressButton('Fly to');
  const expectedPose = controller.getCameraPose();

  await pressButton('Close');

  expect(controller.getCameraPose()).toBe(expectedPose);
});

it.each([
  ['Playback', ['Playback']],
  ['the depth view', ['Layers', 'Look beneath']],
])('keeps the camera of %s', async (_mode, buttonNames) => {
  const { services, controller } = await launchWithReport({ tier: 'pro' });
  for (const name of buttonNames) {
    await pressButton(name);
  }
  const expectedPose = controller.getCameraPose();

  await act(() => services.notifier.tapNotification({ eventId: REPORT.id }));
  await screen.findByRole('button', { name: 'About these figures' });

  expect(controller.getCameraPose()).toEqual(expectedPose);
});
