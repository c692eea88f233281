import { act, screen } from '@testing-library/react-native';

import { getEventSheet, renderEventSheet } from '../../support/eventSheet';
import { createReport } from '../../support/factories';
import { pressButton } from '../../support/renderApp';

describe('acceptance check 2: tapping a marker', () => {
  it('gives a haptic tick', async () => {
    const { services } = await renderEventSheet();

    expect(services.device.hapticEffects).toEqual(['tick']);
  });

  it('shows magnitude, depth, coordinates, UTC time, local time and source', async () => {
    await renderEventSheet(
      {
        magnitude: 5.6,
        magType: 'mww',
        depthKm: 35.2,
        latitude: -33.4567,
        longitude: -70.6,
        timeUtc: Date.parse('2026-10-10T01:15:09Z'),
      },
      { timeZone: 'Asia/Kolkata' },
    );

    const sheet = getEventSheet();
    expect(
      sheet.getByRole('heading', { name: /^Magnitude 5.6 · moment magnitude · .* · USGS$/ }),
    ).toBeVisible();
    expect(sheet.getByText('35 km')).toBeVisible();
    expect(sheet.getByLabelText('Coordinates, 33.457° S, 70.600° W')).toBeVisible();
    expect(sheet.getByLabelText('UTC, 10 Oct 2026, 01:15:09 UTC')).toBeVisible();
    expect(sheet.getByLabelText('Local time, 9 Oct 2026, 22:15:09 UTC−3')).toBeVisible();
    expect(sheet.getByLabelText('Your time, 10 Oct 2026, 06:45:09 UTC+5:30')).toBeVisible();
  });
});

describe('distance', () => {
  it('acceptance check 3: from 35, 139 an event at 36, 140 is 143 km NE', async () => {
    await renderEventSheet(
      { latitude: 36, longitude: 140 },
      { location: { latitude: 35, longitude: 139 } },
    );

    expect(getEventSheet().getByText('143 km')).toBeVisible();
    expect(getEventSheet().getByText('NE of you')).toBeVisible();
  });

  it('takes the short way across 180°', async () => {
    await renderEventSheet(
      { latitude: -18, longitude: -179.5 },
      { location: { latitude: -18.14, longitude: 178.44 } },
    );

    expect(getEventSheet().getByText('218 km')).toBeVisible();
    expect(getEventSheet().getByText('E of you')).toBeVisible();
  });

  it('acceptance check 4: with location denied, no distance is shown', async () => {
    await renderEventSheet({}, { location: 'denied' });

    expect(getEventSheet().queryByText(/^Distance$|of you$|Use my location/)).toBeNull();
  });

  it('offers location when it was never requested', async () => {
    await renderEventSheet();

    await pressButton(/Use my location/);

    expect(await getEventSheet().findByText('NE of you')).toBeVisible();
  });
});

describe('time', () => {
  it.each([
    ['2026-10-25T00:30:00Z', '02:30:00 UTC+2'],
    ['2026-10-25T01:30:00Z', '02:30:00 UTC+1'],
  ])('shows %s in Rome as %s', async (isoTime, expected) => {
    await renderEventSheet(
      { timeUtc: Date.parse(isoTime) },
      { timeZone: 'Europe/Rome', nowUtc: Date.parse('2026-10-25T03:00:00Z') },
    );

    expect(getEventSheet().getByLabelText(`Your time, 25 Oct 2026, ${expected}`)).toBeVisible();
  });

  it('omits the time of the user when it equals the local time', async () => {
    await renderEventSheet({}, { timeZone: 'Asia/Tokyo' });

    expect(getEventSheet().queryByText('Your time')).toBeNull();
  });

  it('gives the offset of the nautical zone in the open ocean', async () => {
    await renderEventSheet({ latitude: 23, longitude: -45 });

    expect(getEventSheet().getByLabelText(/^Local time, .* UTC−3$/)).toBeVisible();
  });
});

describe('other fields', () => {
  it.each(['45 km SE of Honshu, Japan', '45km SE of Honshu, Japan'])(
    'converts "%s" to miles',
    async place => {
      const { stores } = await renderEventSheet({ place });

      await act(() => stores.settings.getState().updateSettings({ units: 'mi' }));

      expect(getEventSheet().getByText('28 mi SE of Honshu, Japan')).toBeVisible();
    },
  );

  it.each([
    [{ place: null }, /km \w+ of\s.*, Japan$/],
    [{ depthKm: null }, 'Unknown'],
    [{ depthKm: -1.2 }, 'Above sea level'],
    [{ depthKm: 550 }, 'Deep'],
    [{ kind: 'iceQuake' }, /^Ice quake/],
    [{ magnitude: 6.1, modeledIntensity: 0 }, 'The map covers only sea'],
    [{ kind: 'explosion' }, /^Explosion/],
    [{ kind: 'landslide' }, /^Landslide/],
    [{ feltReportCount: 1860 }, '1,860 felt reports'],
    [{ impactLevel: 'orange' }, 'Orange impact level'],
    [{ reviewStatus: 'automatic' }, /Only report · automatic$/],
    [{ modeledIntensity: 7.2 }, 'Very strong'],
  ])('shows %j as %s', async (overrides, expected) => {
    await renderEventSheet(overrides);

    expect(getEventSheet().getByText(expected)).toBeVisible();
  });
});

describe('About these figures', () => {
  it.each([
    [{ depthKm: 10 }, /^A depth of 10 km is often an agency’s default/],
    [{ depthKm: 33 }, /^A depth of 33 km is often an agency’s default/],
    [{ impactLevel: 'green' }, /It leaves out tsunamis/],
  ])('explains %j', async (overrides, expected) => {
    await renderEventSheet(overrides);

    await pressButton('About these figures');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

it.each([
  /^Magnitude .* 45 km southeast of Honshu/,
  'Distance · 143 km · northeast of you',
  'Peak shaking · Severe shaking · Intensity 8 of 10 · USGS ShakeMap',
])('tells a screen reader "%s"', async label => {
  await renderEventSheet({ modeledIntensity: 8.2 }, { location: { latitude: 35, longitude: 139 } });

  expect(getEventSheet().getByLabelText(label)).toBeVisible();
});

describe('a merged event', () => {
  const emscReport = createReport({
    source: 'EU',
    magnitude: 4.8,
    depthKm: 41,
    place: 'Eastern Honshu',
    latitude: 36.05,
  });

  it('shows the reports of both agencies', async () => {
    await renderEventSheet({}, { reports: [emscReport] });

    expect(
      getEventSheet().getByLabelText(/^USGS · M4.6 · body-wave magnitude · 35.2 km deep · Primary/),
    ).toBeVisible();
    expect(
      getEventSheet().getByLabelText(
        /^EMSC · M4.8 · .* · 41 km deep · Epicentre differs by 6 km · Eastern Honshu$/,
      ),
    ).toBeVisible();
  });

  it('explains a heading that differs from the magnitude of the other agency', async () => {
    await renderEventSheet({ magnitude: 3.8 }, { reports: [{ ...emscReport, magnitude: 4.4 }] });

    expect(getEventSheet().getByText(/^EMSC gives M4.4 and USGS M3.8/)).toBeVisible();
  });

  it('leads with the values of EMSC under the European source filter', async () => {
    const { stores } = await renderEventSheet({}, { reports: [emscReport] });

    await act(() => stores.filter.getState().updateFilter({ sources: ['EU'] }));

    expect(getEventSheet().getByRole('heading', { name: /^Magnitude 4.8 .* EMSC$/ })).toBeVisible();
  });
});
