import { act, screen, userEvent } from '@testing-library/react-native';

import { HouseAd } from '@/components/ads/HouseAd';
import { DAY_MS } from '@/domain/time';

import { leaveAndReturnToApp } from '../support/appState';
import { createTestServices } from '../support/createTestServices';
import { launchApp, pressButton, pressControl, relaunchApp, renderApp } from '../support/renderApp';

const SUBSCRIBE_LABEL = 'Subscribe for $19.99 a year';

async function openPaywall() {
  await pressButton('Settings');
  await pressButton(/^Subscription/);
}

async function renderPaywall(options?) {
  const { services } = await renderApp(options);
  await openPaywall();
  return services;
}

async function requestPendingMonthlyPlan(billing) {
  billing.purchaseOutcome = 'pending';
  await pressControl('radio', /^Monthly/);
  await pressButton(/^Subscribe/);
}

it('acceptance check 12: Restore unlocks Pro and removes the ad after a reinstall', async () => {
  const { billing } = await renderPaywall();
  await pressButton(SUBSCRIBE_LABEL);
  billing.simulateReinstall();
  await relaunchApp({ ...createTestServices(), billing });
  expect(screen.getByTestId('ad-slot')).toBeOnTheScreen();

  await pressButton('Settings');
  await pressButton('Restore purchases');

  expect(screen.getByRole('button', { name: /^Subscription.*Active/ })).toBeOnTheScreen();
  await pressButton('Back');
  expect(screen.queryByTestId('ad-slot')).toBeNull();
});

describe('Paywall', () => {
  it('names the feature that opened it', async () => {
    await launchApp(createTestServices(), { AdSlot: HouseAd });

    await pressButton(/See Pro/);

    expect(screen.getByRole('heading', { name: 'Just you and the planet' })).toBeOnTheScreen();
  });

  it('lists first the benefit of the feature that opened it', async () => {
    await launchApp(createTestServices(), { AdSlot: HouseAd });

    await pressButton(/See Pro/);

    expect(screen.getAllByRole('listitem')[0]).toHaveTextContent(/No ads/);
  });

  it('preselects the yearly plan, with its monthly price and saving', async () => {
    await renderPaywall();

    const name = 'Yearly · $19.99 · $1.67 a month · Save 44%';
    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it("formats the monthly price with the phone's separators", async () => {
    await renderPaywall({ languageTag: 'de-DE' });

    expect(screen.getByText(/^1,67\s\$ a month$/)).toBeOnTheScreen();
  });

  it('buys the selected plan', async () => {
    await renderPaywall();

    await pressControl('radio', /^Monthly/);
    await pressButton('Subscribe for $2.99 a month');

    expect(screen.getByRole('heading', { name: 'Welcome to Pro' })).toBeOnTheScreen();
    expect(screen.getByText('Monthly')).toBeOnTheScreen();
  });

  it('starts no second purchase while one is in progress', async () => {
    const { billing } = await renderPaywall();
    const purchasePlan = jest.spyOn(billing, 'purchasePlan');
    billing.setConnection('stalled');

    await pressButton(SUBSCRIBE_LABEL);
    await userEvent.press(screen.getByRole('button', { name: 'Waiting for the store' }));

    expect(purchasePlan).toHaveBeenCalledTimes(1);
  });

  it('loads the plans on Retry after the store was unreachable', async () => {
    const { services } = await renderApp();
    services.billing.setConnection('unreachable');
    await openPaywall();
    expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach the store/);

    services.billing.setConnection('reachable');
    await pressButton('Retry');

    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
  });

  it.each([
    ['canceled', /Purchase cancelled/],
    ['refused', /declined the purchase/],
    ['pending', /Waiting for approval/],
  ])('explains a %s purchase and stays free', async (outcome, expectedNotice) => {
    const { billing } = await renderPaywall();
    billing.purchaseOutcome = outcome;

    await pressButton(SUBSCRIBE_LABEL);

    expect(screen.getByRole('alert')).toHaveTextContent(expectedNotice);
    expect(screen.getByRole('button', { name: SUBSCRIBE_LABEL })).toBeOnTheScreen();
  });

  it('offers only the pending plan when it is opened again', async () => {
    const { billing } = await renderPaywall();
    await requestPendingMonthlyPlan(billing);

    await pressButton('Close');
    await pressButton(/^Subscription/);

    expect(screen.getByRole('radio', { name: /^Monthly/ })).toBeChecked();
    expect(screen.getByRole('radio', { name: /^Yearly/ })).toBeDisabled();
  });

  it('unlocks Pro when a pending purchase is approved', async () => {
    const { billing } = await renderPaywall();
    billing.purchaseOutcome = 'pending';
    await pressButton(SUBSCRIBE_LABEL);

    await act(async () => billing.approvePendingPurchase());

    expect(screen.getByRole('heading', { name: 'Welcome to Pro' })).toBeOnTheScreen();
  });

  it('offers both plans again once a pending purchase is declined', async () => {
    const { billing } = await renderPaywall();
    await requestPendingMonthlyPlan(billing);

    billing.declinePendingPurchase();
    await leaveAndReturnToApp();

    expect(screen.queryByText('Waiting for approval')).toBeNull();
    expect(screen.getByRole('radio', { name: /^Yearly/ })).toBeEnabled();
  });

  it('says when there is nothing to restore', async () => {
    await renderPaywall();

    await pressButton('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(/Nothing to restore/);
  });

  it("opens the store's page for a subscriber who wants to cancel", async () => {
    const { billing } = await renderPaywall({ tier: 'pro' });

    await pressButton('Manage or cancel');

    expect(billing.managementOpenCount).toBe(1);
  });

  it('shows an expiry that it finds on return to the app', async () => {
    const { billing } = await renderPaywall({ tier: 'pro' });

    billing.setTier('free');
    await leaveAndReturnToApp();

    expect(screen.getByRole('alert')).toHaveTextContent(/subscription has ended/);
  });
});

it('shows a pending purchase in Settings after a restart', async () => {
  const services = await renderPaywall();
  await requestPendingMonthlyPlan(services.billing);

  await relaunchApp(services);
  await pressButton('Settings');

  expect(screen.getByRole('button', { name: /^Subscription.*approv/ })).toBeOnTheScreen();
});

it.each([
  [7, 'pro'],
  [8, 'free'],
])('after %d days without the store, launches as %s', async (dayCount, expectedTier) => {
  const { services } = await renderApp({ tier: 'pro' });
  services.billing.setConnection('unreachable');
  services.clock.advanceBy(dayCount * DAY_MS);

  const { stores } = await relaunchApp(services);

  expect(stores.entitlement.getState().tier).toBe(expectedTier);
});
