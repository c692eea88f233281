import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { getDestination } from '@/domain/geodesy';
import type { Report } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';

import { createReport, NOW_UTC } from '../support/factories';
import { pressButton, pressControl } from '../support/renderApp';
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

async function launchOverChile(reports: Report[] = SLAB_REPORTS) {
  const app = await renderWithGlobeProps({ tier: 'pro', reports });
  const controller = app.stores.globe.getState().controller!;
  await act(() => controller.flyTo({ target: CHILE_TRENCH }));
  return { ...app, controller };
}

async function openDepthView() {
  await pressButton('Depth view');
  await screen.findByText(/^Past year/);
  // The globe receives the scene one render after the controls.
  await act(async () => {});
}

describe('the slice', () => {
  it('crosses the boundary nearest to where the user is looking', async () => {
    await launchOverChile();

    await openDepthView();

    expect(screen.getByRole('heading', { name: /^Peru–Chile Trench/ })).toBeVisible();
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
      labels: { rulerTicks: ['0', '50', '100', '150', '200 mi'].map(text => ({ text })) },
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
      labels: { boundary: { text: boundaryName } },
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
    ['They trace the Nazca Plate as it sinks east from the Peru–Chile Trench.', SLAB_REPORTS],
    ['2 of them are more than 70 km deep.', [createSlabReport(10, 1), ...SLAB_REPORTS.slice(0, 2)]],
    ['All are shallow, within 70 km of the surface.', [createSlabReport(10, 1)]],
    ['USGS recorded none in this slice. Try Tonga, Japan or Chile.', []],
  ])('says "%s" when the events show it', async (expectedCaption, reports) => {
    await launchOverChile(reports);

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
    const { controller } = await launchOverChile([...SLAB_REPORTS, createSlabReport(400, 1)]);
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
  it('requests a box too coarse to locate the user', async () => {
    const { services } = await launchOverChile();

    await openDepthView();

    const { searchParams } = new URL(services.agency.requestUrls.at(-1)!);
    for (const edge of ['minlatitude', 'maxlatitude', 'minlongitude', 'maxlongitude']) {
      expect(searchParams.get(edge)).toMatch(/^-?\d*[05]$/);
    }
  });

  it('shows progress', async () => {
    const { services } = await launchOverChile();
    services.agency.setFault('US', 'hang');

    await pressButton('Depth view');

    expect(screen.getByRole('progressbar', { name: 'Loading the past year…' })).toBeVisible();
  });

  it('falls back to the cache when offline, and says so', async () => {
    const { services } = await launchOverChile();
    services.agency.setFault('US', 'offline');

    await pressButton('Depth view');

    expect(await screen.findByText(/Showing cached earthquakes/)).toBeVisible();
    expect(screen.getAllByTestId('marker')).toHaveLength(1);
  });

  it('can be retried', async () => {
    const { services } = await launchOverChile();
    services.agency.setFault('US', 'offline');
    await pressButton('Depth view');
    await screen.findByRole('button', { name: 'Retry' });
    services.agency.setFault('US', null);

    await pressButton('Retry');

    expect(await screen.findByText('Past year, down to 300 km')).toBeVisible();
  });
});
