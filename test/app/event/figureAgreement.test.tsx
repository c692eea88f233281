import { act, fireEvent, screen } from '@testing-library/react-native';
import { Button } from 'react-native';

import { HOUR_MS, MINUTE_MS } from '@/domain/time';

import { createAlertServices, getTray, runHeadlessCheck } from '../../support/alertDriver';
import { createTestServices } from '../../support/createTestServices';
import { getEventSheet } from '../../support/eventSheet';
import { createReport } from '../../support/factories';
import { launchApp, pressButton, renderApp } from '../../support/renderApp';
import { createNearbyReport, ISTANBUL } from '../places/placeFixtures';

async function findLastFeltRow() {
  await pressButton('Places');
  await pressButton(/^Near me/);
  return screen.findByRole('button', { name: /^Last felt/ });
}

it('gives one magnitude and intensity in a notification, the card, the place page and the sheet', async () => {
  const services = await createAlertServices({ location: ISTANBUL });
  const { refreshCatalog } = await launchApp(services);
  services.clock.advanceBy(2 * MINUTE_MS);
  services.agency.publishReports([createNearbyReport(6.2, 72, -MINUTE_MS)]);

  await refreshCatalog();

  const [{ title, body }] = getTray(services);
  expect(`${title} ${body}`).toMatch(/^M6.2 .* Moderate · 72 km/);
  expect(screen.getByTestId('felt-event')).toHaveTextContent(/^6.2.*72 km.*Moderate/);
  const lastFeltRow = await findLastFeltRow();
  expect(lastFeltRow).toHaveTextContent(/^6.2.*Moderate.*72 km/);
  await fireEvent.press(lastFeltRow);
  expect(screen.getByTestId('event-sheet')).toHaveTextContent(/^6.2.*72 km.*Moderate in/);
});

it('calls a rough estimate rough on the place page', async () => {
  await renderApp({ location: ISTANBUL, reports: [createNearbyReport(4.6, 20, HOUR_MS)] });

  expect(await findLastFeltRow()).toHaveTextContent(/Roughly estimated/);
});

it('explains a heading that differs by 0.1 from the notification', async () => {
  const services = await createAlertServices();
  await runHeadlessCheck(services, [createReport({ source: 'EU', magnitude: 5.2 })]);
  services.agency.publishReports([createReport({ magnitude: 5.1 })]);
  await launchApp(services);

  await act(async () => services.notifier.tapNotification(getTray(services)[0]));

  expect(await screen.findByText(/^EMSC gives M5.2 and USGS M5.1/)).toBeVisible();
});

it('gives the magnitude of EMSC for another marker under the tap when the source is EMSC', async () => {
  const reports = [
    createNearbyReport(5.1, 0, HOUR_MS, { source: 'EU' }),
    createNearbyReport(4.4, 0, 3 * HOUR_MS, { source: 'EU' }),
    createNearbyReport(4.2, 0, 3 * HOUR_MS),
  ];
  const { stores } = await launchApp(createTestServices({ reports }), {
    GlobeView: ({ scene, onEventsPress }) => (
      <Button title="Markers" onPress={() => onEventsPress(scene.events)} />
    ),
  });
  await act(() => stores.filter.getState().updateFilter({ sources: ['EU'] }));

  await pressButton('Markers');

  expect(getEventSheet().getByRole('button', { name: /3 h ago$/ })).toHaveAccessibleName(/^M4.4/);
});
