import { act, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform, View } from 'react-native';

import { MINUTE_MS } from '@/domain/time';
import type { GlobeViewProps } from '@/globe/globeView.types';

import { ListGlobeView } from '../../dev/fakes/ListGlobeView';
import { UnsupportedGlobeView } from '../../dev/fakes/UnsupportedGlobeView';
import { leaveAndReturnToApp } from '../support/appState';
import { createTestServices } from '../support/createTestServices';
import { createReport, NOW_UTC } from '../support/factories';
import { launchApp, pressButton, pressControl, relaunchApp, renderApp } from '../support/renderApp';
import { renderWithGlobeProps } from '../support/renderWithGlobeProps';

const PANAMA = { latitude: 7.4, longitude: -80.6 };
const REPORTS = [
  createReport(),
  createReport({ magnitude: 6, place: '12 km S of La Tronosa, Panama', ...PANAMA }),
];

it('leads with the strongest event', async () => {
  await renderApp({ reports: REPORTS });

  expect(
    screen.getByRole('button', { name: 'Strongest · Magnitude 6.0 · Panama · 1 h ago' }),
  ).toBeVisible();
});

it('turns the globe to the strongest event at launch', async () => {
  const { stores } = await renderApp({ reports: REPORTS });

  expect(stores.globe.getState().idlePose?.target).toEqual(PANAMA);
});

it('turns the globe to the user at launch when there is a position', async () => {
  const reykjavik = { latitude: 64.15, longitude: -21.94 };

  const { stores } = await renderApp({ reports: REPORTS, location: reykjavik });

  expect(stores.globe.getState().idlePose?.target).toMatchObject(reykjavik);
});

it('summarizes the view of the globe in one sentence', async () => {
  const { getGlobeProps } = await renderWithGlobeProps({ reports: REPORTS });

  await waitFor(() =>
    expect(getGlobeProps().accessibility.label).toMatch(
      /^Globe centred near .*, Panama, with 2 earthquakes in all, up to magnitude 6.0.$/,
    ),
  );
});

it('opens Trends from the count', async () => {
  await renderApp({ tier: 'pro', reports: REPORTS });

  await pressButton(/^2 earthquakes/);

  expect(screen.getByTestId('trends-screen')).toBeVisible();
});

it.each([
  [2.5, 'us:felt'],
  [6, 'us:strongest'],
])('with a minimum magnitude of %p, the globe features %s', async (magMin, expectedId) => {
  const GlobeView = jest.fn(ListGlobeView);
  const reports = [
    createReport({ id: 'us:felt', magnitude: 5.8, timeUtc: NOW_UTC - MINUTE_MS, ...PANAMA }),
    createReport({ id: 'us:strongest', magnitude: 7 }),
  ];
  const { stores } = await launchApp(createTestServices({ reports, location: PANAMA }), {
    GlobeView,
  });

  await act(() => stores.filter.getState().updateFilter({ magMin }));

  expect(GlobeView.mock.lastCall![0].featuredEvent?.id).toBe(expectedId);
});

it('moves the camera closer on Zoom in', async () => {
  const { stores } = await renderApp();
  const controller = stores.globe.getState().controller!;
  const initialDistanceKm = controller.getCameraPose().distanceKm;

  await pressButton('Zoom in');

  expect(controller.getCameraPose().distanceKm).toBeLessThan(initialDistanceKm);
});

it('resets heading and tilt with the compass', async () => {
  const { stores } = await renderApp({ tier: 'pro' });
  const controller = stores.globe.getState().controller!;
  await act(() => controller.flyTo({ headingDegrees: -40, tiltDegrees: 30 }));

  await pressButton('Reset to north');

  expect(controller.getCameraPose()).toMatchObject({ headingDegrees: 0, tiltDegrees: 0 });
});

it('keeps the plate toggle after a relaunch', async () => {
  const { services } = await renderApp();
  await pressControl('switch', 'Plate boundaries');

  await relaunchApp(services);

  expect(screen.getByRole('switch', { name: 'Plate boundaries' })).not.toBeChecked();
});

it('explains each boundary type in the Legend', async () => {
  await renderApp();

  await pressButton('Legend');

  expect(screen.getAllByText(/^(Convergent|Divergent|Transform) boundary$/)).toHaveLength(3);
});

describe('with no WebGPU adapter', () => {
  beforeEach(() =>
    launchApp(createTestServices({ reports: REPORTS }), { GlobeView: UnsupportedGlobeView }),
  );

  it('says that the globe cannot run', () => {
    expect(screen.getByText('The globe can’t run on this phone')).toBeVisible();
  });

  it('still lists the events', async () => {
    await pressButton('List');

    expect(screen.getAllByTestId('event-row')).toHaveLength(2);
  });
});

it('returns to the globe after a render error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  let shouldThrow = true;
  function FailingGlobeView(props: GlobeViewProps) {
    if (shouldThrow) {
      throw new Error('render failure');
    }
    return <ListGlobeView {...props} />;
  }
  const services = createTestServices({ reports: REPORTS });
  const { waitForCatalog } = await launchApp(services, { GlobeView: FailingGlobeView });
  consoleError.mockRestore();
  shouldThrow = false;

  await pressButton('Back to the globe');
  await waitForCatalog();

  expect(screen.getByTestId('event-count')).toHaveTextContent('2 earthquakes');
});

it.each([true, false])(
  'with Reduce Transparency %p, uses a blur only if it is off',
  async isReduced => {
    jest.mocked(AccessibilityInfo.isReduceTransparencyEnabled).mockResolvedValue(isReduced);

    await launchApp(createTestServices(), { GlassBackdrop: () => <View testID="blur" /> });

    expect(screen.queryAllByTestId('blur').length > 0).toBe(!isReduced);
  },
);

it('leaves Playback on Android’s back button', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderApp({ tier: 'pro', reports: REPORTS });
  const platformOverride = jest.replaceProperty(Platform, 'OS', 'android');
  await pressButton('Playback');
  platformOverride.restore();
  const [, handleBackPress] = addListener.mock.lastCall!;

  await act(() => handleBackPress());

  expect(screen.getByTestId('status-pill')).toBeVisible();
});

it('leaves Playback when Pro expires', async () => {
  const { services } = await renderApp({ tier: 'pro', reports: REPORTS });
  await pressButton('Playback');
  services.billing.setTier('free');

  await leaveAndReturnToApp();

  expect(screen.getByTestId('status-pill')).toBeVisible();
});
