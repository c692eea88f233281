import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@/domain/time';

import { getEventSheet, renderEventSheet } from '../../support/eventSheet';
import { NOW_UTC } from '../../support/factories';
import { pressButton, pressControl } from '../../support/renderApp';

const ISTANBUL = { latitude: 41.01, longitude: 28.98 };
const MARMARA_MAINSHOCK = {
  magnitude: 6.2,
  latitude: 40.85,
  longitude: 28.2,
  depthKm: 12,
  timeUtc: NOW_UTC - 15 * MINUTE_MS,
};

describe('the Event sheet', () => {
  it('shows the estimate at the position of the user', async () => {
    await renderEventSheet(MARMARA_MAINSHOCK, { location: ISTANBUL });

    expect(
      getEventSheet().getByLabelText(
        /^Moderate in .stanbul · Intensity 5 of 10 · Where you are · Estimated/,
      ),
    ).toBeVisible();
  });

  it('gives no estimate for an unknown depth', async () => {
    await renderEventSheet({ ...MARMARA_MAINSHOCK, depthKm: null }, { location: ISTANBUL });

    expect(getEventSheet().queryByText(/Peak shaking|Where you are/)).toBeNull();
  });

  it.each([
    [
      { id: 'us:us7000pufs' },
      'https://earthquake.usgs.gov/earthquakes/eventpage/us7000pufs/tellus',
    ],
    [{ source: 'EU' }, 'https://earthquake.usgs.gov/earthquakes/eventpage/tellus'],
  ])('opens the felt report form for %j', async (overrides, expectedUrl) => {
    const { services } = await renderEventSheet(
      { ...MARMARA_MAINSHOCK, ...overrides },
      { location: ISTANBUL },
    );

    await pressButton('I felt it');

    expect(services.device.openedUrls).toEqual([expectedUrl]);
  });

  it('shares that the user is safe', async () => {
    const { services } = await renderEventSheet(
      { ...MARMARA_MAINSHOCK, place: '24 km S of Silivri, Turkey' },
      { location: ISTANBUL },
    );

    await pressButton('I’m safe');

    expect(services.device.sharedTexts).toEqual([
      expect.stringMatching(/^I’m safe after the M6.2 earthquake \(24 km S of Silivri/),
    ]);
  });

  it.each([
    ['I felt it', 4],
    ['I’m safe', 5.5],
  ])('does not offer "%s" after an M%d', async (name, magnitude) => {
    await renderEventSheet({ ...MARMARA_MAINSHOCK, magnitude }, { location: ISTANBUL });

    expect(getEventSheet().queryByRole('button', { name })).toBeNull();
  });
});

describe('the safety steps of a past earthquake', () => {
  async function openSafetySteps() {
    const app = await renderEventSheet(MARMARA_MAINSHOCK, { location: ISTANBUL });
    await pressButton('What to do');
    return app;
  }

  it('open on After', async () => {
    await openSafetySteps();

    expect(screen.getByText('Expect aftershocks')).toBeVisible();
  });

  it('switch to During', async () => {
    await openSafetySteps();

    await pressControl('radio', 'During');

    expect(screen.getByText('Hold on')).toBeVisible();
  });

  it('lead from the note about the sea to On the coast', async () => {
    await openSafetySteps();

    await pressButton(/^Near the sea/);

    expect(screen.getByText('Go to high ground')).toBeVisible();
  });
});

describe('the coast card', () => {
  const TSUNAMI_SOURCE = { ...MARMARA_MAINSHOCK, magnitude: 7.2 };

  it.each([
    ['leads the sheet near the user', ISTANBUL, /near the coast\?.*Fly to/],
    ['leads the sheet when the position is unknown', 'denied', /near the coast\?.*Fly to/],
    [
      'follows the actions far from the user',
      { latitude: 0, longitude: 0 },
      /Fly to.*near the coast\?/,
    ],
  ])('%s', async (_case, location, expectedOrder) => {
    await renderEventSheet(TSUNAMI_SOURCE, { location });

    expect(screen.getByTestId('event-sheet')).toHaveTextContent(expectedOrder);
  });

  it('links to the warning center for that sea', async () => {
    const { services } = await renderEventSheet(TSUNAMI_SOURCE);

    await pressButton('Official tsunami bulletins');

    expect(services.device.openedUrls).toEqual([expect.stringContaining('koeri.boun.edu.tr')]);
  });

  it('opens the safety steps on On the coast', async () => {
    await renderEventSheet(TSUNAMI_SOURCE);

    await pressButton('What to do on the coast');

    expect(screen.getByText('Go to high ground')).toBeVisible();
  });
});
