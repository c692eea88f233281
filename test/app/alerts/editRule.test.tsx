import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { NEAR_ME } from '../../support/alertFactories';
import { pressButton } from '../../support/renderApp';
import {
  adjustRuleMagnitude,
  enterText,
  openAlerts,
  openRuleEditor,
  saveRuleAs,
} from './alertActions';

it('lets a free user raise a rule from an expired subscription to M5.0', async () => {
  await openAlerts({ rules: [{ magMin: 4.8 }] });
  await pressButton(/Worldwide/);

  await adjustRuleMagnitude(2);
  await pressButton('Save alert');

  expect(await screen.findByRole('switch', { name: 'Worldwide' })).toBeChecked();
});

it('renames a near-me rule while location is denied', async () => {
  await openAlerts({ rules: [NEAR_ME], location: 'denied' });
  await pressButton(/Worldwide/);

  await saveRuleAs('Renamed');

  expect(await screen.findByRole('switch', { name: 'Renamed' })).toBeVisible();
});

describe('unsaved changes', () => {
  it('open the discard dialog on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openRuleEditor();
    await enterText('Name', 'Home');
    const [, handleBackPress] = addListener.mock.lastCall!;

    await act(() => handleBackPress());

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  it('open the discard dialog on iOS’s back swipe', async () => {
    await openRuleEditor();
    await enterText('Name', 'Home');
    const [nativeScreen] = screen.container.queryAll(({ props }) => props.preventNativeDismiss);

    await fireEvent(nativeScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('an existing rule', () => {
  beforeEach(async () => {
    await openAlerts();
    await pressButton(/Worldwide/);
  });

  it('is replaced by its edited version', async () => {
    await saveRuleAs('Renamed');

    expect(await screen.findByRole('switch')).toHaveAccessibleName('Renamed');
  });

  it('is deleted after confirmation', async () => {
    await pressButton('Delete alert');
    await pressButton('Delete');

    expect(await screen.findByText('Custom alert')).toBeVisible();
  });

  it('is kept when its deletion is cancelled', async () => {
    await pressButton('Delete alert');
    await pressButton('Cancel');
    await pressButton('Back');

    expect(await screen.findByRole('switch', { name: 'Worldwide' })).toBeVisible();
  });

  it('keeps typed text when the user goes back and then chooses to keep editing', async () => {
    await enterText('Name', 'Renamed');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Renamed');
  });

  it('is unchanged when its changes are discarded', async () => {
    await enterText('Name', 'Renamed');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await screen.findByRole('switch', { name: 'Worldwide' })).toBeVisible();
  });
});
