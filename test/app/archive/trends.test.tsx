import { screen, waitFor } from '@testing-library/react-native';
import { parse } from 'csv-parse/sync';

import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { createReport, NOW_UTC } from '../../support/factories';
import { pressButton, relaunchApp, renderApp } from '../../support/renderApp';

const WAIT_OPTIONS = { timeout: 10_000 };

const reports = [
  ...Array.from({ length: 73 }, (_, index) =>
    createReport({ magnitude: 5.5, timeUtc: NOW_UTC - HOUR_MS - index * 10 * DAY_MS }),
  ),
  createReport({
    source: 'EU',
    magnitude: 5.5,
    latitude: 38.42,
    longitude: 27.14,
    timeUtc: NOW_UTC - 2 * HOUR_MS,
  }),
];

function findText(text) {
  return screen.findByText(text, {}, WAIT_OPTIONS);
}

async function openTrends() {
  await pressButton('List');
  await pressButton(/^Trends/);
}

async function exportRows({ device }) {
  await pressButton('Export CSV');
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1), WAIT_OPTIONS);
  return parse(device.sharedFiles[0].text, { bom: true, columns: true });
}

it('compares USGS with USGS', async () => {
  await renderApp({ reports, tier: 'pro' });

  await openTrends();

  expect(await findText('No, it’s a normal month')).toBeVisible();
  expect(screen.getByText('3 earthquakes of M5+ in the past 30 days.')).toBeVisible();
});

it('opens the Paywall on the free tier', async () => {
  await renderApp({ reports });

  await openTrends();

  expect(await screen.findByTestId('paywall')).toBeVisible();
});

it('gives no verdict until a failed download is retried', async () => {
  const { services } = await renderApp({ reports, tier: 'pro' });
  services.agency.setFault('US', 'http503');
  await openTrends();
  await findText('Can’t load the history');
  expect(screen.queryByText('Is this unusual?')).toBeNull();
  services.agency.setFault('US', null);

  await pressButton('Retry');

  expect(await findText('Is this unusual?')).toBeVisible();
});

it('ends its period with the data when offline', async () => {
  const { services, stores } = await renderApp({ reports, tier: 'pro' });
  await stores.archive.getState().loadPart('twoYears');
  services.clock.advanceBy(20 * DAY_MS);
  SOURCES.forEach(source => services.agency.setFault(source, 'offline'));
  await relaunchApp(services);

  await openTrends();

  expect(await findText('3 earthquakes of M5+ in the 30 days to 10 Oct.')).toBeVisible();
});

it('exports the earthquakes that it counts', async () => {
  const { services } = await renderApp({ reports, tier: 'pro' });
  await openTrends();
  await findText('Is this unusual?');

  expect(await exportRows(services)).toHaveLength(73);
});

it('exports the List with the names that it shows', async () => {
  const { services } = await renderApp({ reports, tier: 'pro' });
  await pressButton('List');

  expect(await exportRows(services)).toMatchObject([
    { agency: 'USGS', place: '45 km SE of Honshu, Japan' },
    { agency: 'EMSC', place: expect.stringContaining('Türkiye') },
  ]);
});
