import { act, screen } from '@testing-library/react-native';

import { findNearestBoundary, loadBoundaryLines } from '@/data/plateBoundaries';
import { findNearestPoint } from '@/domain/tectonics/boundaryPoint';
import { DAY_MS } from '@/domain/time';

import { ListGlobeView } from '../../dev/fakes/ListGlobeView';
import { createTestServices, type TestServicesOptions } from '../support/createTestServices';
import { createReport, NOW_UTC } from '../support/factories';
import { launchApp, pressButton, pressControl, relaunchApp } from '../support/renderApp';
import { renderWithGlobeProps } from '../support/renderWithGlobeProps';

const JAPAN_TRENCH = findNearestBoundary({ latitude: 38, longitude: 144 });

async function openLayers(options?: TestServicesOptions) {
  const app = await renderWithGlobeProps(options);
  await pressButton('Layers');
  return app;
}

async function openBoundaryCard(options?: TestServicesOptions, boundary = JAPAN_TRENCH) {
  const app = await renderWithGlobeProps(options);
  await act(() => app.getGlobeProps().onBoundaryPress(boundary));
  return app;
}

describe('the Layers panel', () => {
  it('starts with the five magnitude ranges', async () => {
    await openLayers();

    expect(screen.getByTestId('layers-sheet')).toHaveTextContent(
      /2\.5–3\.9.*4–4\.9.*5–5\.9.*6–6\.9.*7\+/,
    );
  });

  it('colours the markers by age, on the free tier', async () => {
    const { getGlobeProps } = await openLayers();

    await pressControl('radio', 'Age');

    expect(getGlobeProps().markerColoring).toEqual({ mode: 'age', nowUtc: NOW_UTC });
    expect(screen.getByText('Past week')).toBeVisible();
  });

  it('leaves Home’s legend on depth after a relaunch', async () => {
    const { services } = await openLayers();
    await pressControl('radio', 'Depth');

    await relaunchApp(services);

    expect(screen.getByText('300+ km', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('switches the plate motion arrows on', async () => {
    const { getGlobeProps } = await openLayers();

    await pressControl('switch', /^Plate motion/);

    expect(getGlobeProps().plateMotionVisible).toBe(true);
  });

  it('opens a Legend with the three boundary types', async () => {
    await openLayers();

    await pressButton('Legend');

    expect(await screen.findAllByText(/^(Convergent|Divergent|Transform) boundary$/)).toHaveLength(
      3,
    );
  });
});

describe('the boundary card', () => {
  it('says which plate sinks, and how fast', async () => {
    await openBoundaryCard();

    expect(screen.getByRole('heading', { name: 'Japan Trench' })).toBeVisible();
    expect(screen.getByText('The Pacific Plate sinks beneath the Okhotsk Plate.')).toBeVisible();
    expect(screen.getByLabelText(/^Closing at · 9\d mm · a year$/)).toBeVisible();
  });

  it('counts the month’s earthquakes near the boundary, whatever the filter', async () => {
    const timeUtc = NOW_UTC - 20 * DAY_MS;
    await openBoundaryCard({
      reports: [
        createReport({ latitude: 39, longitude: 143, magnitude: 6.4, timeUtc }),
        createReport({ latitude: -33, longitude: -72, magnitude: 7 }),
      ],
    });

    expect(await screen.findByLabelText('Past 30 days · 1 · within 200 km')).toBeVisible();
    expect(screen.getByLabelText(/^Largest · M6.4/)).toBeVisible();
  });

  it('claims no count when the month did not load', async () => {
    const services = createTestServices();
    services.agency.setFault('US', 'http500');
    services.agency.setFault('EU', 'http500');
    const GlobeView = jest.fn(ListGlobeView);
    await launchApp(services, { GlobeView });

    await act(() => GlobeView.mock.lastCall![0].onBoundaryPress(JAPAN_TRENCH));

    expect(await screen.findByLabelText('Largest · – · Not loaded')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });

  it('gives a fault no speed, and calls its trace approximate', async () => {
    await openBoundaryCard(
      {},
      findNearestPoint(loadBoundaryLines(), { latitude: 37.87, longitude: -122.25 }),
    );

    expect(screen.getByText('Strike-slip fault · Approximate trace')).toBeVisible();
    expect(screen.queryByText('a year')).toBeNull();
  });

  it('highlights the boundary until it closes', async () => {
    const { getGlobeProps } = await openBoundaryCard();
    expect(getGlobeProps().selectedBoundary?.id).toBe('japanTrench');

    await pressButton('Close');

    expect(getGlobeProps().selectedBoundary).toBeNull();
  });

  it('looks beneath its boundary on Pro', async () => {
    const { getGlobeProps } = await openBoundaryCard({ tier: 'pro' });

    await pressButton('Look beneath');

    expect(getGlobeProps()).toMatchObject({
      scene: { kind: 'depth', diagram: { boundary: { text: 'Japan Trench' } } },
      selectedBoundary: null,
    });
  });
});
