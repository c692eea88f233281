import { screen } from '@testing-library/react-native';

import { NearMeActions } from '@/components/places/PlaceActions';

import { createAlertServices } from '../../support/alertDriver';
import { NEAR_ME, TOKYO } from '../../support/alertFactories';
import { launchApp, pressButton } from '../../support/renderApp';

/** The free tier, with the button in the ad's slot on Home. */
async function launchWithButton(options) {
  return launchApp(await createAlertServices(options), { AdSlot: NearMeActions });
}

it.each([
  ['creates a rule', []],
  ['resumes a rule that is off', [{ ...NEAR_ME, enabled: false }]],
])('%s for the place, asking for location', async (_, rules) => {
  const { stores } = await launchWithButton({ rules });

  await pressButton('Alert me');

  expect(await screen.findByRole('button', { name: 'Alert on' })).toBeVisible();
  expect(stores.alerts.getState().rules).toHaveLength(1);
});

it('opens the running rule in the editor', async () => {
  await launchWithButton({ rules: [NEAR_ME], location: TOKYO });

  await pressButton('Alert on');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Worldwide');
});

it('opens the Paywall when another rule uses the free slot', async () => {
  await launchWithButton({});

  await pressButton('Alert me, needs Pro');

  expect(await screen.findByTestId('paywall')).toBeOnTheScreen();
});
