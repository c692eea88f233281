import { act, screen } from '@testing-library/react-native';

import { DAY_MS } from '@/domain/time';

import { createReport, NOW_UTC } from '../../support/factories';
import { pressButton, pressControl } from '../../support/renderApp';
import {
  adjustRuleMagnitude,
  enterText,
  openAlerts,
  openRuleEditor,
  saveRuleAs,
} from './alertActions';

const USER_POSITION = { latitude: 35, longitude: 139 };

it('acceptance check 4: with location denied, Near me is disabled with an explanation', async () => {
  await openRuleEditor({ location: 'denied' });

  expect(screen.getByRole('radio', { name: 'Near me, Needs location' })).toBeDisabled();
  expect(screen.getByText(/Location permission is denied/)).toBeVisible();
});

describe('a new rule', () => {
  it.each([
    ['M5.0+ within 300 km of me', USER_POSITION],
    ['M5.0+ anywhere', 'notRequested' as const],
  ])('starts as %s when location is %j', async (sentence, location) => {
    await openRuleEditor({ location });

    await saveRuleAs('Home');

    expect(await screen.findByText(sentence)).toBeVisible();
  });

  it('prompts for notifications when it is saved', async () => {
    const { services } = await openRuleEditor({ notifications: 'undetermined' });

    await saveRuleAs('Home');

    expect(services.notifier.permission).toBe('granted');
  });

  it('is saved although notifications are refused', async () => {
    const { services } = await openRuleEditor({ notifications: 'undetermined' });
    services.notifier.promptAnswer = 'denied';

    await saveRuleAs('Home');

    expect(await screen.findByRole('switch', { name: 'Home' })).toBeChecked();
    expect(screen.getByText('Notifications are off')).toBeVisible();
  });

  it('prompts for location when Near me is chosen', async () => {
    await openRuleEditor({ location: 'notRequested' });

    await pressControl('radio', 'Near me');

    expect(screen.getByRole('radio', { name: 'Near me, 300 km' })).toBeChecked();
  });

  it('keeps an area that is chosen while the position fix is pending', async () => {
    const { services } = await openRuleEditor({ location: 'notRequested' });
    let resolveFix;
    services.locationProvider.getCurrentPosition = () =>
      new Promise(resolve => (resolveFix = resolve));
    await pressControl('radio', 'Near me');
    await pressControl('radio', 'Anywhere');

    await act(async () => resolveFix(USER_POSITION));

    expect(screen.getByRole('radio', { name: 'Anywhere' })).toBeChecked();
  });

  it('can watch a region on the free tier', async () => {
    await openRuleEditor();

    await pressControl('radio', 'In a region');
    await enterText('Search regions', 'japan');
    await pressControl('radio', 'Japan');
    await saveRuleAs('Trip');

    expect(await screen.findByText('M5.0+ in or near Japan')).toBeVisible();
  });

  it('asks for a first saved location and watches it', async () => {
    await openRuleEditor();

    await pressControl('radio', 'Near a saved place');
    await enterText('Search for a city', 'Tokyo');
    await pressButton(/^Tokyo/);
    await saveRuleAs('Family');

    expect(await screen.findByText('M5.0+ within 300 km of Tokyo')).toBeVisible();
  });

  it('takes its radius in miles when the user does', async () => {
    const { stores } = await openAlerts({ rules: [], location: USER_POSITION });
    await act(() => stores.settings.getState().updateSettings({ units: 'mi' }));
    await pressButton('New alert');

    await enterText('Radius', '100');
    await saveRuleAs('Home');

    expect(stores.alerts.getState().rules[0].radiusKm).toBeCloseTo(160.9, 1);
  });

  it('takes quiet hours as people type them', async () => {
    await openRuleEditor();

    await pressControl('switch', /^Quiet hours/);
    await enterText('From', '10.30 pm');
    await enterText('Until', '6');
    await saveRuleAs('Home');

    expect(await screen.findByText('Quiet 22:30 to 06:00')).toBeVisible();
  });
});

it.each([
  ['Name', '  ', 'Give this alert a name.'],
  ['Name', 'x'.repeat(41), 'Use 40 characters or fewer.'],
  ['Radius', '20', 'Enter a distance from 50 to 2,000 km.'],
  ['From', '25:00', 'Enter a time like 22:00 or 10 pm.'],
  ['Until', '22:00', 'Must differ from the start.'],
])('rejects the %s "%s" with a message', async (label, text, expectedMessage) => {
  const { stores } = await openRuleEditor({ location: USER_POSITION });
  await enterText('Name', 'Home');
  await pressControl('switch', /^Quiet hours/);

  await enterText(label, text);
  await pressButton('Save alert');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(stores.alerts.getState().rules).toEqual([]);
});

it('counts the loaded events that the rule would have matched', async () => {
  const reports = [4.9, 5, 6].map((magnitude, index) =>
    createReport({ magnitude, timeUtc: NOW_UTC - index * DAY_MS }),
  );

  await openRuleEditor({ reports });

  expect(screen.getByText('Would have matched 2 earthquakes since 8 Oct')).toBeVisible();
});

it('opens the Paywall and keeps M5.0 when a free user lowers the magnitude', async () => {
  await openRuleEditor();

  await adjustRuleMagnitude(-1);

  expect(await screen.findByTestId('paywall')).toBeOnTheScreen();
  expect(screen.getByText('M5.0 and stronger', { includeHiddenElements: true })).toBeOnTheScreen();
});
