import { fireEvent, screen, within } from '@testing-library/react-native';

import { YEAR_MS } from '@/domain/time';

import { getEventSheet, renderEventSheet } from '../../support/eventSheet';
import { createReport } from '../../support/factories';
import { pressButton, renderApp } from '../../support/renderApp';
import { createNearbyReport, saveIstanbul } from '../places/placeFixtures';

const WAIT_OPTIONS = { timeout: 10_000 };

const reports = [
  createReport({ magnitude: 8.1, timeUtc: Date.UTC(1923, 8, 1) }),
  ...[1931, 1949, 1987].map(year => createReport({ magnitude: 6.5, timeUtc: Date.UTC(year, 5) })),
  createReport({
    magnitude: 9.1,
    place: '2011 Great Tohoku Earthquake, Japan',
    latitude: 38.3,
    longitude: 142.37,
    timeUtc: Date.UTC(2011, 2, 11),
  }),
];

function findText(text) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

async function searchFor(text) {
  await pressButton('Search');
  await fireEvent.changeText(await screen.findByLabelText('Search places and regions'), text);
}

describe('In history', () => {
  it('names the year of the last larger earthquake', async () => {
    await renderEventSheet({ magnitude: 7 }, { reports, tier: 'pro' });
    await pressButton('Show more');

    expect(await findText('The largest here since 1923')).toBeVisible();
  });

  it('leads to every earthquake within its radius', async () => {
    await renderEventSheet({ magnitude: 7 }, { reports, tier: 'pro' });
    await pressButton('Show more');

    await fireEvent.press(await findText('See all 5'));

    expect(await findText('5 found · M6+ within 250 km')).toBeVisible();
  });

  it('opens the Paywall on the free tier', async () => {
    await renderEventSheet({ magnitude: 7 }, { reports });
    await pressButton('Show more');

    await pressButton(/^Compare with a century/);

    expect(await screen.findByTestId('paywall')).toBeVisible();
  });

  it('is absent below M6', async () => {
    await renderEventSheet({ magnitude: 5.9 }, { reports, tier: 'pro' });
    await pressButton('Show more');

    expect(screen.queryByText('In history')).toBeNull();
  });
});

describe('Since 1900', () => {
  async function openIstanbulPage(options) {
    await saveIstanbul((await renderApp(options)).stores);
    await pressButton('Places');
    await fireEvent.press(screen.getByText('Istanbul'));
  }

  it('lists an earthquake with its distance from the place', async () => {
    await openIstanbulPage({ tier: 'pro', reports: [createNearbyReport(7.6, 82, 27 * YEAR_MS)] });

    expect(
      await screen.findByRole(
        'button',
        { name: /^Magnitude 7.6.* 1999 .*82 km away$/ },
        WAIT_OPTIONS,
      ),
    ).toBeVisible();
  });

  it('says when none is on record', async () => {
    await openIstanbulPage({ tier: 'pro', reports });

    expect(await findText('None of M6+ on record here')).toBeVisible();
  });

  it('is locked on the free tier', async () => {
    await openIstanbulPage({ reports });

    expect(await screen.findByRole('button', { name: /on record here, needs Pro$/ })).toBeVisible();
  });
});

describe('a search with a year', () => {
  it('opens a past earthquake', async () => {
    await renderApp({ reports, tier: 'pro' });
    await searchFor('Tohoku 2011');

    await fireEvent.press(await findText('2011 Great Tohoku Earthquake, Japan'));

    expect(getEventSheet().getByRole('heading', { name: /^Magnitude 9.1/ })).toBeVisible();
  });

  it('resumes a cancelled download', async () => {
    const { services } = await renderApp({ reports, tier: 'pro' });
    services.agency.setFault('US', 'hang');
    await searchFor('1923');
    await pressButton('Cancel');
    services.agency.setFault('US', null);

    await pressButton('Resume');

    expect(await findText('Earthquakes of 1923')).toBeVisible();
  });
});

it('shows the archive’s size in Settings until it is cleared', async () => {
  const { stores } = await renderApp({ reports, tier: 'pro' });
  await stores.archive.getState().loadPart('century');
  await pressButton('Settings');
  await findText('0.1 MB, kept for use offline');

  await pressButton('Clear');
  await fireEvent.press(
    within(screen.getByTestId('dialog')).getByRole('button', { name: 'Clear' }),
  );

  expect(await findText('Nothing downloaded yet')).toBeVisible();
});
