import { NO_SUBSCRIPTION } from '@/domain/entitlement';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import { createTestServices } from '../support/createTestServices';

async function createVerifiedStore(tier) {
  const services = createTestServices({ tier });
  const { getState } = createStores(services).entitlement;
  await getState().verifyEntitlement();
  return { ...services, getState };
}

describe('in an app that stays open', () => {
  async function createOpenApp() {
    const app = await createVerifiedStore('pro');
    app.getState().startVerifying();
    await jest.advanceTimersByTimeAsync(0);
    return app;
  }

  async function advanceTime(clock, durationMs) {
    clock.advanceBy(durationMs);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  }

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('locks Pro once the store has been unreachable for 7 days', async () => {
    const { billing, clock, getState } = await createOpenApp();
    billing.setConnection('unreachable');
    await advanceTime(clock, 7 * DAY_MS - 5 * MINUTE_MS);
    expect(getState().tier).toBe('pro');

    await advanceTime(clock, 6 * MINUTE_MS);

    expect(getState()).toMatchObject({ tier: 'free', status: 'unverified' });
  });

  it('keeps Pro past 7 days while the store is reachable', async () => {
    const { clock, getState } = await createOpenApp();

    await advanceTime(clock, 7.5 * DAY_MS);

    expect(getState().tier).toBe('pro');
  });

  it('finds an expiry within an hour', async () => {
    const { billing, clock, getState } = await createOpenApp();
    billing.setTier('free');

    await advanceTime(clock, HOUR_MS);

    expect(getState().status).toBe('expired');
  });
});

it('returns to Pro when an expired subscription is renewed', async () => {
  const { billing, getState } = await createVerifiedStore('pro');
  billing.setTier('free');
  await getState().verifyEntitlement();

  billing.setTier('pro');
  await getState().verifyEntitlement();

  expect(getState().tier).toBe('pro');
});

it('unlocks a purchase even if the next verification fails', async () => {
  const { billing, getState } = await createVerifiedStore('free');
  jest.spyOn(billing, 'getCurrentEntitlement').mockRejectedValue(new Error('unreachable'));

  await getState().purchasePlan('monthly');

  expect(getState().tier).toBe('pro');
});

it('ignores the late response to a verification that started before a purchase', async () => {
  const { billing, getState } = await createVerifiedStore('free');
  let resolveResponse;
  jest
    .spyOn(billing, 'getCurrentEntitlement')
    .mockReturnValueOnce(new Promise(resolve => (resolveResponse = resolve)));
  const verification = getState().verifyEntitlement();
  await getState().purchasePlan('monthly');

  resolveResponse(NO_SUBSCRIPTION);
  await verification;

  expect(getState().tier).toBe('pro');
});

it('keeps Pro when a restore cannot reach the store', async () => {
  const { billing, getState } = await createVerifiedStore('pro');
  billing.setConnection('unreachable');

  await expect(getState().restorePurchases()).resolves.toBe('unreachable');

  expect(getState().tier).toBe('pro');
});

describe('while a monthly purchase is pending', () => {
  async function createPendingPurchase() {
    const app = await createVerifiedStore('free');
    app.billing.purchaseOutcome = 'pending';
    await app.getState().purchasePlan('monthly');
    app.billing.purchaseOutcome = 'purchased';
    return app;
  }

  it('does not buy the yearly plan', async () => {
    const { getState } = await createPendingPurchase();

    await expect(getState().purchasePlan('yearly')).resolves.toBe('pending');
  });

  it('can request the monthly plan again', async () => {
    const { getState } = await createPendingPurchase();

    await getState().purchasePlan('monthly');

    expect(getState()).toMatchObject({ tier: 'pro', pendingPurchase: null });
  });

  it('clears it when a second request is refused', async () => {
    const { billing, getState } = await createPendingPurchase();
    billing.purchaseOutcome = 'refused';

    await getState().purchasePlan('monthly');

    expect(getState().pendingPurchase).toBeNull();
  });

  it.each(['reachable', 'unreachable'])(
    'keeps it when verifying with the store %s',
    async connection => {
      const { billing, getState } = await createPendingPurchase();
      billing.setConnection(connection);

      await getState().verifyEntitlement();

      expect(getState().pendingPurchase.planId).toBe('monthly');
    },
  );
});
