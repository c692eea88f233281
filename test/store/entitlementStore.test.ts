import { NO_SUBSCRIPTION } from '@/domain/entitlement';
import { DAY_MS } from '@/domain/time';
import { createStores } from '@/store/createStores';

import { createTestServices } from '../support/createTestServices';

async function createVerifiedStore(tier) {
  const services = createTestServices({ tier });
  const { getState } = createStores(services).entitlement;
  await getState().verifyEntitlement();
  return { ...services, getState };
}

it('ends the grace period in an app that stays running', async () => {
  const { billing, clock, getState } = await createVerifiedStore('pro');
  billing.setConnection('unreachable');
  clock.advanceBy(8 * DAY_MS);

  await getState().verifyEntitlement();

  expect(getState()).toMatchObject({ tier: 'free', status: 'unverified' });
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
    const { billing, getState } = await createVerifiedStore('free');
    const purchasePlan = jest.spyOn(billing, 'purchasePlan').mockResolvedValueOnce('pending');
    await getState().purchasePlan('monthly');
    return { getState, purchasePlan };
  }

  it('does not request the yearly plan from the app store', async () => {
    const { getState, purchasePlan } = await createPendingPurchase();

    await expect(getState().purchasePlan('yearly')).resolves.toBe('pending');

    expect(purchasePlan).not.toHaveBeenCalledWith('yearly');
  });

  it('can request the monthly plan again', async () => {
    const { getState } = await createPendingPurchase();

    await getState().purchasePlan('monthly');

    expect(getState()).toMatchObject({ tier: 'pro', pendingPlanId: null });
  });
});
