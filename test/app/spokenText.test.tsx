import { fireEvent, screen } from '@testing-library/react-native';

import { createAlertServices } from '../support/alertDriver';
import { createReport } from '../support/factories';
import { launchApp, pressButton, renderApp } from '../support/renderApp';
import { renderFilters } from './filters/filterActions';

async function openAlerts() {
  const rule = {
    name: 'Felt',
    areaType: 'nearMe',
    intensityMin: 'IV',
    radiusKm: null,
    magMin: 5,
    quietStart: '22:00',
    quietEnd: '07:00',
  } as const;
  const location = { latitude: 35, longitude: 139 };
  await launchApp(await createAlertServices({ tier: 'pro', location, rules: [rule] }));
  await pressButton(/^Alerts/);
}

it('speaks the compass point of a listed earthquake in words', async () => {
  await renderApp({ reports: [createReport({ place: '12 km WSW of Anza, CA' })] });

  await pressButton('List');

  expect(screen.getByTestId('event-row')).toHaveAccessibleName(/12 km west-southwest of Anza/);
});

it('speaks the intensity of an alert as a number', async () => {
  await openAlerts();

  const label = 'Intensity 4 or more where I am, from magnitude 5.0';
  expect(await screen.findByLabelText(label)).toBeOnTheScreen();
});

it('speaks the intensity that passes quiet hours as a number', async () => {
  await openAlerts();

  await fireEvent.press(await screen.findByText('Felt'));

  expect(await screen.findByRole('switch', { name: /From intensity 6 / })).toBeOnTheScreen();
});

it('summarizes the magnitude histogram', async () => {
  await renderFilters({
    reports: [createReport({ magnitude: 3 }), createReport({ magnitude: 6.2 })],
  });

  const name = 'Chart of 2 earthquakes by magnitude, up to 6.2';
  expect(await screen.findByRole('img', { name })).toBeOnTheScreen();
});
