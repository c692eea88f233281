import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDestination, type Coordinates } from '@/domain/geodesy';
import type { Report } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';

import { PLACES } from '../domain/depth/sectionFixtures';
import { createTestServices } from '../support/createTestServices';
import { createReport, NOW_UTC } from '../support/factories';
import { launchApp, pressButton, pressControl } from '../support/renderApp';
import { renderWithGlobeProps } from '../support/renderWithGlobeProps';

const CHILE_TRENCH = { latitude: -23, longitude: -71.3 };

/** An event on a plane that dips east from the trench, 1 km down for every 2 km. */
function createSlabReport(depthKm: number, ageDays: number) {
  const timeUtc = NOW_UTC - ageDays * DAY_MS;
  return createReport({ ...getDestination(CHILE_TRENCH, 90, 2 * depthKm), depthKm, timeUtc });
}

/** Only the first is recent enough to be cached. */
const SLAB_REPORTS = Array.from({ length: 12 }, (_, index) =>
  createSlabReport(80 + 20 * index, 2 + 30 * index),
);

async function launchOver(target: Coordinates, reports: Report[] = []) {
  const app = await renderWithGlobeProps({ tier: 'pro', reports });
  const controller = app.stores.globe.getState().controller!;
  await act(() => controller.flyTo({ target }));
  return { ...app, controller };
}

function launchOverChile(reports: Report[] = SLAB_REPORTS) {
  return launchOver(CHILE_TRENCH, reports);
}

async function startDepthView() {
  await pressButton('Layers');
  await pressButton(/^Look beneath/);
  await screen.findByRole('button', { name: 'Close depth view' });
}

async function openDepthView() {
  await startDepthView();
  await screen.findByText(/^Past year/);
  // The globe receives the scene one render after the controls.
  await act(async () => {});
}

describe('the slice', () => {
  it('is named after the town where the user is looking', async () => {
    await launchOver(PLACES.Seattle);

    await openDepthView();

    expect(screen.getByRole('heading', { name: /^Beneath Seattle/ })).toBeVisible();
  });

  it('is named after its boundary at sea', async () => {
    await launchOverChile();

    await openDepthView();

    expect(screen.getByRole('heading', { name: /^Peru–Chile Trench/ })).toBeVisible();
  });

  it('states its width and its exaggeration', async () => {
    await launchOverChile();

    await openDepthView();

    expect(screen.getByText('960 km wide, depth drawn ×1.5')).toBeVisible();
  });

  it('returns from a preset with the first chip', async () => {
    await launchOver(PLACES.Seattle);
    await openDepthView();
    await pressButton('Tonga');

    await pressButton('Seattle');

    expect(await screen.findByText(/Juan de Fuca Plate/)).toBeVisible();
  });

  it('has earthquakes when the slabs cannot be read', async () => {
    const assetReader = { readBytes: () => Promise.reject(new Error('No such file')) };
    const { stores } = await launchApp(createTestServices({ tier: 'pro', reports: SLAB_REPORTS }), {
      assetReader,
    });
    await act(() => stores.globe.getState().controller!.flyTo({ target: SLAB_REPORTS[0] }));

    await openDepthView();

    expect(screen.getByText(/more than 70 km deep/)).toBeVisible();
  });

  it('holds the past year of events', async () => {
    await launchOverChile([...SLAB_REPORTS, createSlabReport(100, 366)]);

    await openDepthView();

    await waitFor(() => expect(screen.getAllByTestId('marker')).toHaveLength(12));
  });

  it('leaves out an event of unknown depth', async () => {
    await launchOverChile([...SLAB_REPORTS, createReport({ ...CHILE_TRENCH, depthKm: null })]);

    await openDepthView();

    expect(screen.getByText('12 earthquakes')).toBeVisible();
  });

  it('has a ruler in the user’s units', async () => {
    const { stores, getGlobeProps } = await launchOverChile();
    await act(() => stores.settings.getState().updateSettings({ units: 'mi' }));

    await openDepthView();

    expect(getGlobeProps().scene).toMatchObject({
      diagram: { levels: ['0', '100', '200', '300', '400 mi'].map(tickText => ({ tickText })) },
    });
  });

  it.each([
    ['Tonga', 'Tonga Trench'],
    ['Japan', 'Japan Trench'],
    ['Chile', 'Peru–Chile Trench'],
  ])('moves to %s in one press', async (presetName, boundaryName) => {
    const { getGlobeProps } = await renderWithGlobeProps({ tier: 'pro' });
    await openDepthView();

    await pressButton(presetName);
    await screen.findByText('Past year');

    expect(getGlobeProps().scene).toMatchObject({
      diagram: { boundary: { text: boundaryName } },
    });
  });

  it('opens the sheet of an event that is older than the cache', async () => {
    await launchOverChile([{ ...createSlabReport(100, 200), place: 'Calama, Chile' }]);
    await openDepthView();

    await fireEvent.press(await screen.findByTestId('marker'));

    expect(await screen.findByTestId('event-sheet')).toHaveTextContent(/Calama, Chile/);
  });
});

describe('the caption', () => {
  it.each([
    [
      'Seattle',
      'The blue slab is the Juan de Fuca Plate, sinking east from the Cascadia Subduction Zone.',
    ],
    [
      'Anchorage',
      'The blue slab is the Pacific Plate, sinking north-west from the Aleutian Trench.',
    ],
    ['Tokyo', 'Two plates sink here, in blue: the Japan–Kuril slab and the Nankai–Ryukyu slab.'],
  ] as const)('names the slabs beneath %s', async (name, expectedCaption) => {
    await launchOver(PLACES[name]);

    await openDepthView();

    expect(screen.getByText(expectedCaption)).toBeVisible();
  });

  it.each([
    ['2 of them are more than 70 km deep.', [10, 80, 100]],
    ['All are shallow, within 70 km of the surface.', [70]],
    ['None was recorded in this slice. Try Tonga, Japan or Chile.', []],
  ])('says "%s" away from slabs', async (expectedCaption, depthsKm) => {
    const reports = depthsKm.map(depthKm => createReport({ ...PLACES.Istanbul, depthKm }));
    await launchOver(PLACES.Istanbul, reports);

    await openDepthView();

    expect(screen.getByText(expectedCaption)).toBeVisible();
  });
});

describe('the camera', () => {
  it.each([
    ['From above', 0],
    ['Tilted', 70],
    ['From the side', 88],
  ])('looks "%s" at a tilt of %d°', async (angleName, expectedDegrees) => {
    const { controller } = await launchOverChile();
    await openDepthView();

    await pressControl('radio', angleName);

    expect(controller.getCameraPose().tiltDegrees).toBe(expectedDegrees);
  });

  it('can be reset after a gesture', async () => {
    const { controller } = await launchOverChile();
    await openDepthView();
    const framedPose = controller.getCameraPose();
    await act(() => controller.flyTo({ headingDegrees: 120 }));

    await pressButton('Reset the view');

    expect(controller.getCameraPose()).toEqual(framedPose);
  });

  it('is restored on exit', async () => {
    const { controller } = await launchOverChile();
    const entryPose = controller.getCameraPose();
    await openDepthView();

    await pressButton('Close depth view');

    expect(controller.getCameraPose()).toEqual(entryPose);
  });
});

describe('loading the year', () => {
  async function startWithFault(fault: 'hang' | 'offline') {
    const app = await launchOverChile();
    app.services.agency.setFault('US', fault);
    await startDepthView();
    return app;
  }

  it('sends no position', async () => {
    const { services } = await launchOverChile();

    await openDepthView();

    expect(services.agency.requestUrls.join()).not.toMatch(/latitude|longitude/);
  });

  it('shows progress, and the cached events meanwhile', async () => {
    await startWithFault('hang');

    expect(await screen.findByText('So far, down to 80 km')).toBeVisible();
    expect(screen.getByRole('progressbar', { name: 'Loading the past year…' })).toBeVisible();
  });

  it('resumes after a cancel', async () => {
    const { services } = await startWithFault('hang');
    await pressButton('Cancel');
    await screen.findByText(/^Download stopped/);
    services.agency.setFault('US', null);

    await pressButton('Resume');

    expect(await screen.findByText('Past year, down to 300 km')).toBeVisible();
  });

  it('falls back to the cache when offline, and says so', async () => {
    await startWithFault('offline');

    expect(await screen.findByText(/^Can’t load the past year/)).toBeVisible();
    expect(await screen.findByText('1 earthquake')).toBeVisible();
  });

  it('keeps the camera still while a retry brings the year', async () => {
    const { services, controller } = await startWithFault('offline');
    await screen.findByRole('button', { name: 'Retry' });
    await act(() => controller.flyTo({ headingDegrees: 120 }));
    services.agency.setFault('US', null);

    await pressButton('Retry');

    expect(await screen.findByText('Past year, down to 300 km')).toBeVisible();
    expect(controller.getCameraPose().headingDegrees).toBe(120);
  });

  it('opens offline on a second launch', async () => {
    const { services } = await launchOverChile();
    await openDepthView();
    await screen.unmount();
    services.agency.setFault('US', 'offline');
    await launchApp(services);
    await startDepthView();

    await pressButton('Chile');

    expect(await screen.findByText('Past year, down to 300 km')).toBeVisible();
  });
});
