import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { isInsideBox } from '@/domain/boundingBox';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createDetailsRoute } from '../../../dev/agency/details/detailsRoute';
import { createShakeMapProduct, formatGridFile } from '../../../dev/agency/details/productFiles';
import { FakeGlobeController } from '../../../dev/fakes/FakeGlobeController';
import { leaveAndReturnToApp } from '../../support/appState';
import { createTestServices } from '../../support/createTestServices';
import { getEventSheet, pressMarker } from '../../support/eventSheet';
import { createReport } from '../../support/factories';
import { launchApp, pressButton, relaunchApp, renderApp } from '../../support/renderApp';
import { renderWithGlobeProps } from '../../support/renderWithGlobeProps';
import { createNearbyReport, ISTANBUL } from './placeFixtures';

const MAINSHOCK = createNearbyReport(6.2, 72, 9 * MINUTE_MS, { id: 'us:us7000pufs' });
const PANAMA_REPORT = createReport({ magnitude: 7.5, latitude: 7.4, longitude: -80.6 });

const getCard = () => screen.getByTestId('felt-event');

function renderInIstanbul(reports = [MAINSHOCK]) {
  return renderApp({ location: ISTANBUL, reports });
}

/** Publishes the mainshock as if it happened `elapsedMs` from now. */
function publishMainshockAfter({ agency, clock }, elapsedMs) {
  clock.advanceBy(elapsedMs);
  agency.publishReports([
    { ...MAINSHOCK, timeUtc: clock.getNowUtc(), updatedUtc: clock.getNowUtc() },
  ]);
}

it('leads with the felt event, ahead of its aftershock and a stronger distant event', async () => {
  await renderInIstanbul([MAINSHOCK, createNearbyReport(5, 60, 2 * MINUTE_MS), PANAMA_REPORT]);

  await waitFor(() =>
    expect(getCard()).toHaveTextContent(
      /^6.2Silivri, Turkey9 min ago · 72 km WSW of you.*Moderate shaking where you areEstimated for .stanbul$/,
    ),
  );
});

it('keeps the M8.8 in Petropavlovsk two hours later', async () => {
  const source = { latitude: 52.5, longitude: 160.24, depthKm: 35 };
  const reports = [
    createNearbyReport(8.8, 0, 2 * HOUR_MS, source),
    createNearbyReport(5.7, 0, 5 * MINUTE_MS, source),
  ];

  await renderApp({ location: { latitude: 53.04, longitude: 158.65 }, reports });

  expect(getCard()).toHaveAccessibleName(/^Magnitude 8.8/);
});

it('ignores the display filter', async () => {
  const { stores } = await renderInIstanbul();

  await act(() => stores.filter.getState().updateFilter({ magMin: 7 }));

  expect(getCard()).toHaveAccessibleName(/^Magnitude 6.2/);
});

it('gives the same magnitude as its sheet when the source is EMSC', async () => {
  const emscReport = createNearbyReport(5.7, 72, 9 * MINUTE_MS, { source: 'EU' });
  const { stores } = await renderInIstanbul([MAINSHOCK, emscReport]);

  await act(() => stores.filter.getState().updateFilter({ sources: ['EU'] }));

  expect(getCard()).toHaveAccessibleName(/^Magnitude 5.7/);
  await fireEvent.press(getCard());
  expect(getEventSheet().getByLabelText(/^Magnitude 5.7/)).toBeVisible();
});

it('shows while the globe is loading', async () => {
  const services = createTestServices({ location: ISTANBUL, reports: [MAINSHOCK] });

  await launchApp(services, { GlobeView: () => null });

  expect(getCard()).toBeVisible();
});

it('names the town of a position that is over a day old', async () => {
  const { services } = await renderInIstanbul([]);
  services.locationProvider.position = null;
  publishMainshockAfter(services, 2 * DAY_MS);

  await relaunchApp(services);

  expect(await screen.findByText(/^Moderate shaking in .stanbul$/)).toBeVisible();
});

describe('the actions', () => {
  it('open the safety steps on After', async () => {
    await renderInIstanbul();

    await pressButton('What to do');

    expect(screen.getByText('Expect aftershocks')).toBeVisible();
  });

  it('open the felt report form', async () => {
    const { services } = await renderInIstanbul();

    await pressButton('I felt it');

    expect(services.device.openedUrls).toEqual([expect.stringMatching(/us7000pufs\/tellus$/)]);
  });
});

describe('when the coast rule applies', () => {
  beforeEach(() => renderInIstanbul([{ ...MAINSHOCK, magnitude: 7.2 }]));

  it('carries the advice', () => {
    expect(screen.getByText(/^Move to high ground or inland now/)).toBeVisible();
  });

  it('opens the safety steps on On the coast', async () => {
    await pressButton('What to do');

    expect(screen.getByText('Go to high ground')).toBeVisible();
  });
});

it('keeps the coast advice when a nearer, smaller event shakes the user more', async () => {
  const offshoreReport = createNearbyReport(6.6, 110, 20 * MINUTE_MS);

  await renderInIstanbul([offshoreReport, createNearbyReport(5.8, 15, 5 * MINUTE_MS)]);

  expect(getCard()).toHaveAccessibleName(/^Magnitude 5.8/);
  expect(screen.getByText(/^Move to high ground or inland now/)).toBeVisible();
});

describe('when USGS has a ShakeMap', () => {
  function launchWithShakeMap() {
    const report = { ...MAINSHOCK, modeledIntensity: 7, productTypes: ['shakemap'] };
    const services = createTestServices({ location: ISTANBUL, reports: [report] });
    const bounds = { west: 27, east: 30, south: 40, north: 42, columnCount: 2, rowCount: 2 };
    const shakemap = createShakeMapProduct(formatGridFile(bounds, () => 7));
    services.agency.addRoute(createDetailsRoute(() => ({ shakemap })));
    return launchApp(services);
  }

  it('requests no details', async () => {
    const { services } = await launchWithShakeMap();

    expect(services.agency.requestUrls.filter(url => url.includes('us7000pufs'))).toEqual([]);
  });

  it('uses the map once the sheet has stored it', async () => {
    await launchWithShakeMap();
    await fireEvent.press(getCard());
    await getEventSheet().findByLabelText(/Intensity 7 of 10 · Where you are/);

    await pressButton('Close');

    expect(getCard()).toHaveAccessibleName(/Very strong shaking where you are.*USGS ShakeMap/);
  });
});

describe('the globe', () => {
  let fitBox;
  beforeEach(() => {
    fitBox = jest.spyOn(FakeGlobeController.prototype, 'fitBox');
  });
  afterEach(() => fitBox.mockRestore());

  it.each([
    ['at the next launch', ({ services }) => relaunchApp(services)],
    ['after a refresh', ({ refreshCatalog }) => refreshCatalog()],
    ['on return to the app', ({ waitForCatalog }) => leaveAndReturnToApp().then(waitForCatalog)],
  ])('frames the user and the epicenter %s', async (_case, receiveReport) => {
    const app = await renderInIstanbul([PANAMA_REPORT]);
    publishMainshockAfter(app.services, HOUR_MS);

    await receiveReport(app);

    const [box] = fitBox.mock.lastCall;
    expect([ISTANBUL, MAINSHOCK].map(point => isInsideBox(point, box))).toEqual([true, true]);
  });

  it('frames an event once', async () => {
    const { services, refreshCatalog } = await renderInIstanbul();
    services.clock.advanceBy(MINUTE_MS);

    await refreshCatalog();

    expect(fitBox).toHaveBeenCalledTimes(1);
  });

  it('does not move under an open sheet', async () => {
    const { services, stores, refreshCatalog } = await renderInIstanbul([PANAMA_REPORT]);
    await pressMarker(PANAMA_REPORT.id);
    const { idlePose } = stores.globe.getState();
    publishMainshockAfter(services, MINUTE_MS);

    await refreshCatalog();

    expect(stores.globe.getState().idlePose).toEqual(idlePose);
  });

  it('joins the epicenter to the user', async () => {
    const { getGlobeProps } = await renderWithGlobeProps({
      location: ISTANBUL,
      reports: [MAINSHOCK],
    });

    expect(getGlobeProps()).toMatchObject({
      selectedEvent: { id: MAINSHOCK.id },
      distanceLabel: '72 km',
    });
  });
});

describe('for a screen reader', () => {
  it('is the first control', async () => {
    await renderInIstanbul();

    expect(screen.getAllByRole('button')[0]).toBe(getCard());
  });

  it('has the direction and the intensity in words', async () => {
    await renderInIstanbul();

    expect(getCard()).toHaveAccessibleName(/72 km west-southwest of you.*Intensity 5 of 10/);
  });

  it('announces a new event once', async () => {
    const { services, refreshCatalog } = await renderInIstanbul([PANAMA_REPORT]);
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();
    publishMainshockAfter(services, MINUTE_MS);

    await refreshCatalog();
    await refreshCatalog();

    expect(announce.mock.calls).toEqual([[expect.stringMatching(/^Earthquake · Magnitude 6.2/)]]);
  });
});
