import { act, screen } from '@testing-library/react-native';

import { DAY_MS, HOUR_MS } from '@/domain/time';

import { getEventSheet, pressMarker } from '../../support/eventSheet';
import { createReport, NOW_UTC } from '../../support/factories';
import { pressButton, renderApp } from '../../support/renderApp';

/** Covers the opening animation of the sheet. */
const WAIT_OPTIONS = { timeout: 10_000 };

const mainshock = createReport({ magnitude: 8.8, timeUtc: NOW_UTC - 150 * DAY_MS });
const earlyAftershock = createReport({ magnitude: 4.5, timeUtc: NOW_UTC - 149 * DAY_MS });
const weakAftershock = createReport({ magnitude: 4.5, timeUtc: NOW_UTC - 2 * HOUR_MS });
const lateAftershock = createReport({ magnitude: 7.8 });
const reports = [mainshock, earlyAftershock, weakAftershock, lateAftershock];

function findText(text) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

async function openMainshock(tier) {
  const app = await renderApp({ reports, tier });
  await pressMarker(lateAftershock.id);
  await findText('This was an aftershock');
  await pressButton(/^M8.8 mainshock/);
  return app;
}

it('finds a mainshock that is older than the catalog and outside the filter', async () => {
  const { stores } = await renderApp({ reports });
  await act(() => stores.filter.getState().updateFilter({ magMin: 6, magMax: 8 }));

  await pressMarker(lateAftershock.id);

  expect(await findText('This was an aftershock')).toBeVisible();
  expect(screen.getByText('Before 10 Sept 2026, only M6+ are counted.')).toBeVisible();
});

it('loads only the recent M6+ on the free tier', async () => {
  const { stores } = await openMainshock('free');

  await findText('This was the mainshock');

  expect(stores.archive.getState().content).toEqual({
    m6: expect.objectContaining({ loadedRange: { fromUtc: Date.UTC(2023, 9, 2), toUtc: NOW_UTC } }),
  });
});

it('counts, charts and replays the same events on Pro', async () => {
  const { stores } = await openMainshock('pro');
  await findText('3 within 565 km');
  expect(screen.getByRole('img', { name: /^Chart of 4 earthquakes by magnitude/ })).toBeVisible();

  await pressButton('Replay on the globe');

  expect(stores.globe.getState().mode.sequence.events).toHaveLength(4);
});

it('names no role while earlier mainshocks cannot be loaded', async () => {
  const { services } = await renderApp({ reports });
  services.agency.setFault('US', 'offline');

  await pressMarker(lateAftershock.id);

  expect(await findText('This is part of a sequence')).toBeVisible();
  expect(await findText('Can’t load the history')).toBeVisible();
});

it('keeps the sheet of an archived event when Pro ends, and says so', async () => {
  const { services, stores } = await openMainshock('pro');

  services.billing.setTier('free');
  await act(() => stores.entitlement.getState().verifyEntitlement());

  expect(await findText('Your Pro subscription has ended.')).toBeVisible();
  expect(getEventSheet().getByRole('heading', { name: /^Magnitude 8.8/ })).toBeVisible();
});

it('reports the withdrawal of an event that the archive still has', async () => {
  const { services, refreshCatalog } = await renderApp({ reports });
  await pressMarker(lateAftershock.id);
  await findText('This was an aftershock');

  services.agency.withdrawReport(lateAftershock.id);
  await refreshCatalog();

  expect(await findText(/has withdrawn this report/)).toBeVisible();
});
