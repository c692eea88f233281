import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { SLIDER_INSET } from '@/components/ui/Slider';
import { DAY_MS } from '@/domain/time';

import { createAlertServices } from '../../support/alertDriver';
import { createReport, NOW_UTC } from '../../support/factories';
import { pressButton, pressControl } from '../../support/renderApp';
import {
  enterText,
  launchIntoAlerts,
  openAlerts,
  openRuleEditor,
  pickTime,
  saveRuleAs,
  subscribeOnPaywall,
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
    ['M5.0+ within 300 km of me', 'notRequested' as const],
    ['M6.5+ anywhere', 'denied' as const],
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
    const { services } = await openRuleEditor({ location: 'notRequested' });

    await pressControl('radio', 'Near me');

    expect(services.locationProvider.promptCount).toBe(1);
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

    expect(await screen.findByText('M5.0+ in Japan')).toBeVisible();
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
    await pressButton(/^Custom alert/);

    await enterText('Radius', '100');
    await saveRuleAs('Home');

    expect(stores.alerts.getState().rules[0].radiusKm).toBeCloseTo(160.9, 1);
  });

  it('has a name already', async () => {
    await openRuleEditor();

    await pressButton('Save alert');

    expect(await screen.findByRole('switch', { name: 'Near me' })).toBeChecked();
  });

  it('is not saved when the location prompt is refused', async () => {
    const { services, stores } = await openRuleEditor();
    services.locationProvider.promptAnswer = 'denied';

    await saveRuleAs('Home');

    expect(stores.alerts.getState().rules).toEqual([]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
  });

  it('moves to M6.5 when Anywhere is chosen', async () => {
    await openRuleEditor();

    await pressControl('radio', 'Anywhere');

    expect(screen.getByText('M6.5 and stronger')).toBeVisible();
  });

  it('can ask for an intensity', async () => {
    await openRuleEditor({ tier: 'pro' });

    await pressControl('radio', 'Shaking');
    await pressControl('radio', /^Moderate or more/);
    await pressButton('Save alert');

    expect(await screen.findByText('Intensity V+ where I am, from M2.5')).toBeVisible();
  });

  it('takes quiet hours from the time picker, with their exception', async () => {
    await openRuleEditor();

    await pressControl('switch', /^Quiet hours/);
    await pickTime(/^From/, '22:30');
    await pressControl('switch', /^Let strong shaking through/);
    await saveRuleAs('Home');

    expect(
      await screen.findByText('Quiet 22:30 to 07:00, except for strong shaking'),
    ).toBeVisible();
  });

  it('rejects quiet hours that end when they start', async () => {
    const { stores } = await openRuleEditor();

    await pressControl('switch', /^Quiet hours/);
    await pickTime(/^Until/, '22:00');
    await saveRuleAs('Home');

    expect(stores.toast.getState().toast?.message).toMatch(/^Quiet hours must end/);
  });

  it('opens no second editor after a double tap on Save', async () => {
    await openRuleEditor({ tier: 'pro', location: USER_POSITION });
    jest.useFakeTimers();

    await fireEvent.press(screen.getByTestId('save-rule'));
    await fireEvent.press(screen.getByTestId('add-rule'));
    jest.useRealTimers();

    expect(screen.queryByTestId('save-rule')).toBeNull();
  });

  it('is refused with the reason while the stored rules have a newer version', async () => {
    const services = await createAlertServices({ location: USER_POSITION });
    services.userStorage.setString('alertRules', '{"version":99,"data":[]}');
    const { stores } = await launchIntoAlerts(services);
    await pressButton(/^Custom alert/);

    await saveRuleAs('Home');

    expect(stores.toast.getState().toast?.message).toMatch(/saved by a newer Quakeglass/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Home');
  });
});

it.each([
  ['Name', '  ', 'Give this alert a name.'],
  ['Name', 'x'.repeat(41), 'Use 40 characters or fewer.'],
  ['Radius', '20', 'Enter a distance from 50 to 2,000 km.'],
])('rejects the %s "%s" with a message', async (label, text, expectedMessage) => {
  const { stores } = await openRuleEditor({ location: USER_POSITION });

  await enterText(label, text);
  await pressButton('Save alert');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(stores.alerts.getState().rules).toEqual([]);
});

it('counts the loaded events that the rule would have matched', async () => {
  const reports = [4.9, 5, 6].map((magnitude, index) =>
    createReport({ magnitude, timeUtc: NOW_UTC - index * DAY_MS }),
  );

  await openRuleEditor({ reports, location: USER_POSITION });

  expect(screen.getByText('Would have matched 2 earthquakes since 10 Sept')).toBeVisible();
});

describe('a free user who drags the magnitude from M6.5 to M4.0', () => {
  beforeEach(async () => {
    await openRuleEditor({ location: 'denied' });
    // At this width, a step of 0.1 is one point, from M2.5.
    await fireEvent(screen.getByTestId('rule-magnitude'), 'layout', {
      nativeEvent: { layout: { width: 65 } },
    });
    const positions = [40, 30, 15].map(x => ({ x: x + SLIDER_INSET }));
    await act(() => fireGestureHandler(getByGestureTestId('rule-magnitude'), positions));
  });

  it('has M4.0 after subscribing', async () => {
    await subscribeOnPaywall();

    expect(await screen.findByText('M4.0 and stronger')).toBeVisible();
  });

  it('has M6.5 after cancelling', async () => {
    await pressButton('Close');

    expect(await screen.findByText('M6.5 and stronger')).toBeVisible();
  });
});
