import { act, screen } from '@testing-library/react-native';

import { HOUR_MS } from '@/domain/time';

import { getEventSheet, pressMarker, renderEventSheet } from '../../support/eventSheet';
import { createReport, NOW_UTC } from '../../support/factories';
import { pressButton, renderApp } from '../../support/renderApp';

/** Covers the opening animation of the sheet. */
const WAIT_OPTIONS = { timeout: 10_000 };

const foreshock = createReport({ magnitude: 7.4, timeUtc: NOW_UTC - 9 * HOUR_MS });
const mainshock = createReport({ magnitude: 8.8, timeUtc: NOW_UTC - 5 * HOUR_MS });
const aftershock = createReport({ magnitude: 6.9, timeUtc: NOW_UTC - 4 * HOUR_MS });
const reports = [foreshock, mainshock, aftershock];

async function openSequence(report, tier = 'free') {
  const app = await renderApp({ reports, tier });
  await pressMarker(report.id);
  await screen.findByText('1 within 565 km', {}, WAIT_OPTIONS);
  return app;
}

it.each([
  ['This was a foreshock', foreshock],
  ['This is the mainshock so far', mainshock],
  ['This was an aftershock', aftershock],
])('says "%s"', async (name, report) => {
  await openSequence(report);

  expect(getEventSheet().getByRole('heading', { name })).toBeVisible();
});

it('counts the foreshocks and names the largest aftershock', async () => {
  await openSequence(mainshock);

  expect(getEventSheet().getByText('1 foreshock · Largest aftershock M6.9')).toBeVisible();
});

it('gives the magnitudes of the agency that the filter selects', async () => {
  const emscReport = createReport({ source: 'EU', magnitude: 8.6, timeUtc: mainshock.timeUtc });
  const { stores } = await renderApp({ reports: [...reports, emscReport] });
  await pressMarker(aftershock.id);

  await act(() => stores.filter.getState().updateFilter({ sources: ['EU'] }));

  expect(await screen.findByRole('button', { name: /^M8.6 mainshock/ })).toBeVisible();
});

it('leads with the trend once two periods have passed', async () => {
  await renderEventSheet(
    { magnitude: 7, timeUtc: NOW_UTC - 13 * HOUR_MS },
    { reports: [7, 8, 9].map(ageHours => createReport({ timeUtc: NOW_UTC - ageHours * HOUR_MS })) },
  );

  expect(
    await screen.findByText('Slowing: 0 in the past 6 hours, 3 in the 6 before', {}, WAIT_OPTIONS),
  ).toBeVisible();
});

it('links to the mainshock', async () => {
  await openSequence(foreshock);

  await pressButton(/^M8.8 mainshock/);

  expect(getEventSheet().getByRole('heading', { name: /^Magnitude 8.8/ })).toBeVisible();
});

it('opens the Paywall for a replay on the free tier', async () => {
  await openSequence(mainshock);

  await pressButton(/^Replay on the globe/);

  expect(await screen.findByTestId('paywall')).toBeVisible();
});

it('closes the sheet and replays the sequence on Pro', async () => {
  const { stores } = await openSequence(aftershock, 'pro');

  await pressButton('Replay on the globe');

  expect(screen.queryByTestId('event-sheet')).toBeNull();
  expect(stores.globe.getState().mode).toMatchObject({
    kind: 'playback',
    sequence: { mainshock: { id: mainshock.id }, events: { length: 3 } },
  });
});
