import { screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';

import { getEventSheet, pressMarker } from '../../support/eventSheet';
import { createReport } from '../../support/factories';
import { relaunchApp, renderApp } from '../../support/renderApp';

const ISTANBUL = { latitude: 41.01, longitude: 28.98 };
const MID_ATLANTIC = { latitude: 0, longitude: -20 };
const MARMARA_SOURCE = { magnitude: 7.2, latitude: 40.85, longitude: 28.2, depthKm: 12 };

async function openSheetTwoDaysAfterFix(location) {
  const { services } = await renderApp({ location });
  services.locationProvider.position = null;
  services.clock.advanceBy(2 * DAY_MS);
  const timeUtc = services.clock.getNowUtc();
  const report = createReport({ ...MARMARA_SOURCE, timeUtc, updatedUtc: timeUtc });
  services.agency.publishReports([report]);
  await relaunchApp(services);
  await pressMarker(report.id);
}

it.each([
  [ISTANBUL, /^WSW of .stanbul$/],
  [MID_ATLANTIC, 'NE of last position'],
])('gives the direction from an old position at %j as %s', async (location, expected) => {
  await openSheetTwoDaysAfterFix(location);

  expect(await getEventSheet().findByText(expected)).toBeVisible();
});

it('leads with the coast card when an old position is far away', async () => {
  await openSheetTwoDaysAfterFix(MID_ATLANTIC);

  expect(screen.getByTestId('event-sheet')).toHaveTextContent(/near the coast\?.*Fly to/);
});
