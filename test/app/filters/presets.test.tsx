import { screen } from '@testing-library/react-native';

import type { Tier } from '@/domain/tiers';

import { leaveAndReturnToApp } from '../../support/appState';
import type { TestServices } from '../../support/createTestServices';
import { pressButton, pressControl, relaunchApp } from '../../support/renderApp';
import { openFilters, renderFilters, savePreset } from './filterActions';

function queryPreset(name: string) {
  return screen.queryByRole('button', { name });
}

it('acceptance check 7: a saved filter is listed, and is gone after a confirmed delete', async () => {
  await renderFilters();

  await savePreset('Big ones');
  expect(queryPreset('Big ones')).toBeOnTheScreen();

  await pressButton('Delete Big ones');
  await pressButton('Delete');
  expect(queryPreset('Big ones')).toBeNull();
});

it('keeps a preset when its deletion is cancelled', async () => {
  await renderFilters();
  await savePreset('Big ones');

  await pressButton('Delete Big ones');
  await pressButton('Cancel');

  expect(queryPreset('Big ones')).toBeOnTheScreen();
});

it('applies a preset that was saved before a relaunch', async () => {
  const { services } = await renderFilters();
  await pressControl('radio', '1 h');
  await savePreset(' Last hour ');
  await pressControl('radio', '24 h');
  await relaunchApp(services);
  await openFilters();

  await pressButton('Last hour');

  expect(screen.getByRole('radio', { name: '1 h' })).toBeChecked();
});

it('leaves an applied preset as it was when the filter changes', async () => {
  const { services } = await renderFilters();
  await savePreset('Default');
  await pressButton('Default');

  await pressControl('radio', '1 h');

  const { stores } = await relaunchApp(services);
  expect(stores.filter.getState().presets).toMatchObject([{ name: 'Default', period: '24h' }]);
});

it.each([
  ['  ', 'Enter a name.'],
  ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ['BIG ONES', 'You already have a filter with this name.'],
])('rejects the name "%s" at the field', async (name, message) => {
  const { stores } = await renderFilters();
  await savePreset('Big ones');

  await savePreset(name);

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  expect(stores.filter.getState().presets).toHaveLength(1);
});

it('loads the other presets when a stored one is invalid', async () => {
  const { services } = await renderFilters();
  await savePreset('Intact');
  await savePreset('Damaged');
  const storedValue = JSON.parse(services.userStorage.getString('filters')!);
  storedValue.data.find(({ name }: { name: string }) => name === 'Damaged').magMin = -1;
  services.userStorage.setString('filters', JSON.stringify(storedValue));

  const { stores } = await relaunchApp(services);

  expect(stores.filter.getState().presets).toMatchObject([{ name: 'Intact' }]);
});

describe('after the subscription expires', () => {
  let services: TestServices;

  async function changeTier(tier: Tier) {
    services.billing.setTier(tier);
    await leaveAndReturnToApp();
  }

  beforeEach(async () => {
    ({ services } = await renderFilters({ tier: 'pro' }));
    await pressControl('radio', '30 d');
    await savePreset('Month');
    await changeTier('free');
  });

  it('returns an active Pro filter to the default', () => {
    expect(screen.getByRole('radio', { name: '24 h' })).toBeChecked();
  });

  it('keeps a Pro preset, which opens the Paywall', async () => {
    await pressButton('Month, needs Pro');

    expect(screen.getByTestId('paywall')).toBeVisible();
  });

  it('restores the filter and the preset on renewal, after a save and a relaunch', async () => {
    await savePreset('Saved while expired');
    await relaunchApp(services);
    await openFilters();

    await changeTier('pro');

    expect(screen.getByRole('radio', { name: '30 d' })).toBeChecked();
    expect(queryPreset('Month')).toBeSelected();
  });
});
