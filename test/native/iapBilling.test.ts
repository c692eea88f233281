import { Platform } from 'react-native';
import { resetListenerState } from 'react-native-iap';

import { NO_SUBSCRIPTION } from '@/domain/entitlement';
import { HOUR_MS } from '@/domain/time';
import { createIapBilling } from '@/native/billing/iapBilling';
import { PRODUCT_IDS } from '@/native/billing/storeProducts';

import { FakeIapModule } from './fakes/FakeIapModule';

const mockStore = new FakeIapModule([]);
jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockStore },
}));

const NOW_UTC = Date.UTC(2026, 9, 10);
const { yearly: YEARLY, monthly: MONTHLY } = PRODUCT_IDS;
const YEARLY_PLAN = { id: 'yearly', displayPrice: '€21,99', price: 21.99, currency: 'EUR' };
const APPLE_PRODUCT = {
  ...YEARLY_PLAN,
  id: YEARLY,
  title: 'Pro',
  description: 'Pro',
  type: 'subs',
  platform: 'ios',
};
const PLAY_PRODUCT = {
  ...APPLE_PRODUCT,
  platform: 'android',
  displayPrice: 'Free',
  price: 0,
  subscriptionOffers: JSON.stringify([
    createPlayOffer('trial-token', { displayPrice: 'Free', price: 0 }, 2),
    createPlayOffer('base-token', YEARLY_PLAN, 1),
  ]),
};

let billing;

function createPlayOffer(offerTokenAndroid, { displayPrice, price }, phaseCount) {
  const pricingPhasesAndroid = { pricingPhaseList: Array(phaseCount).fill({}) };
  return { offerTokenAndroid, displayPrice, price, pricingPhasesAndroid };
}

function createNativeError(code) {
  return new Error(JSON.stringify({ code, message: code }));
}

function launchOnPlatform(platform) {
  jest.replaceProperty(Platform, 'OS', platform);
  // The library logs each failure itself.
  jest.spyOn(console, 'error').mockImplementation();
  resetListenerState();
  // The library keeps its first native object for the life of the module.
  Object.assign(mockStore, new FakeIapModule([platform === 'ios' ? APPLE_PRODUCT : PLAY_PRODUCT]));
  billing = createIapBilling({ clock: { getNowUtc: () => NOW_UTC }, logError: jest.fn() });
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

describe.each(['android', 'ios'])('on %s', platform => {
  beforeEach(() => launchOnPlatform(platform));

  it('lists the regular price, not that of a trial', async () => {
    await expect(billing.loadPlans()).resolves.toEqual([YEARLY_PLAN]);
  });

  it('rejects an empty product list', async () => {
    mockStore.products = [];

    await expect(billing.loadPlans()).rejects.toThrow('no offer');
  });

  it.each([
    ['purchased', 'purchased'],
    [platform === 'ios' ? 'deferred-payment' : 'pending', 'pending'],
    ['user-cancelled', 'canceled'],
    ['already-owned', 'purchased'],
    ['billing-unavailable', 'refused'],
    ['query-product', 'refused'],
  ])('reports the payment result %s as %s', async (paymentResult, expectedOutcome) => {
    mockStore.paymentResult = paymentResult;

    await expect(billing.purchasePlan('yearly')).resolves.toBe(expectedOutcome);
  });

  it('rejects when the payment fails with a network error', async () => {
    mockStore.paymentResult = 'network-error';

    await expect(billing.purchasePlan('yearly')).rejects.toThrow('network-error');
  });

  it('completes a purchase after the plans failed to load offline', async () => {
    mockStore.isOnline = false;
    await expect(billing.loadPlans()).rejects.toThrow();
    mockStore.isOnline = true;

    await expect(billing.purchasePlan('yearly')).resolves.toBe('purchased');
  });

  it('finishes a purchase that is approved outside the payment sheet', () => {
    const purchase = mockStore.addPurchase({ productId: YEARLY });

    mockStore.emitPurchase(purchase);

    expect(mockStore.finishedIds).toEqual([purchase.id]);
  });

  it('treats an empty list as no subscription', async () => {
    await expect(billing.getCurrentEntitlement()).resolves.toEqual(NO_SUBSCRIPTION);
  });

  it('rejects when the connection does not open', async () => {
    jest.spyOn(mockStore, 'initConnection').mockResolvedValue(false);

    await expect(billing.getCurrentEntitlement()).rejects.toThrow('initConnection');
  });

  it('times out when the store does not respond', async () => {
    jest.useFakeTimers();
    jest.spyOn(mockStore, 'getActiveSubscriptions').mockReturnValue(new Promise(() => {}));

    const entitlement = billing.getCurrentEntitlement();
    jest.runAllTimers();

    await expect(entitlement).rejects.toThrow('timed out');
  });
});

describe('the App Store', () => {
  beforeEach(() => launchOnPlatform('ios'));

  it('does not apply an earlier error to the first purchase', async () => {
    mockStore.emitError({ code: 'transaction-validation-failed', message: 'Unverified' });

    await expect(billing.purchasePlan('yearly')).resolves.toBe('purchased');
  });

  it.each([
    ['a product query', { code: 'query-product' }],
    ['another product', { code: 'purchase-error', productId: MONTHLY }],
  ])('ignores the error of %s while the payment sheet is open', async (_origin, error) => {
    jest.spyOn(mockStore, 'requestPurchase').mockImplementation(async () => {
      mockStore.emitError(error);
      mockStore.emitPurchase(mockStore.addPurchase({ productId: YEARLY }));
    });

    await expect(billing.purchasePlan('yearly')).resolves.toBe('purchased');
  });

  it('settles on a transaction that it has already delivered', async () => {
    mockStore.emitPurchase(mockStore.addPurchase({ productId: YEARLY }));

    await expect(billing.purchasePlan('yearly')).resolves.toBe('purchased');
  });

  it("settles on a transaction for the group's other plan", async () => {
    mockStore.addPurchase({ productId: MONTHLY });

    await expect(billing.purchasePlan('yearly')).resolves.toBe('purchased');
  });

  it.each([
    [23, true],
    [25, false],
  ])('after %d hours, reports Ask to Buy as pending: %s', async (hourCount, expected) => {
    const purchase = { planId: 'yearly', requestedUtc: NOW_UTC - hourCount * HOUR_MS };

    await expect(billing.isPurchasePending(purchase)).resolves.toBe(expected);
  });

  it('returns the plan and its expiry', async () => {
    mockStore.addPurchase({ productId: YEARLY, expirationDateIOS: NOW_UTC + 1 });

    const entitlement = await billing.getCurrentEntitlement();

    expect(entitlement).toEqual({ isPro: true, plan: 'yearly', expiresAt: NOW_UTC + 1 });
  });

  it.each([
    ['during', NOW_UTC + 1, true],
    ['after', NOW_UTC - 1, false],
  ])("follows Apple's access %s the billing grace period", async (_when, endUtc, expectedIsPro) => {
    const renewalInfoIOS = { gracePeriodExpirationDate: endUtc };
    mockStore.addPurchase({ productId: YEARLY, isActive: false, renewalInfoIOS });

    expect((await billing.getCurrentEntitlement()).isPro).toBe(expectedIsPro);
  });

  it('restores a purchase that the device has not synced', async () => {
    mockStore.addPurchase({ productId: YEARLY });
    mockStore.unsyncedPurchases = mockStore.purchases.splice(0);

    expect((await billing.restorePurchases()).isPro).toBe(true);
  });

  it("restores the device's purchases after a dismissed sign-in prompt", async () => {
    mockStore.addPurchase({ productId: YEARLY });
    jest.spyOn(mockStore, 'syncIOS').mockRejectedValue(createNativeError('user-cancelled'));

    expect((await billing.restorePurchases()).isPro).toBe(true);
  });

  it('rejects a restore when the sync fails', async () => {
    jest.spyOn(mockStore, 'syncIOS').mockRejectedValue(createNativeError('sync-error'));

    await expect(billing.restorePurchases()).rejects.toMatchObject({ code: 'sync-error' });
  });
});

describe('Google Play', () => {
  const PENDING_FIELDS = { productId: MONTHLY, purchaseState: 'pending' };
  const OLD_REQUEST = { planId: 'monthly', requestedUtc: 0 };

  beforeEach(() => launchOnPlatform('android'));

  it('rejects a product that it did not find', async () => {
    mockStore.products = [{ ...PLAY_PRODUCT, subscriptionOffers: null }];

    await expect(billing.loadPlans()).rejects.toThrow('no offer');
  });

  it("is sent the base plan's offer token", async () => {
    await billing.purchasePlan('yearly');

    expect(mockStore.paidOfferTokens).toEqual(['base-token']);
  });

  it('is sent no purchase while that of another plan is pending', async () => {
    mockStore.addPurchase(PENDING_FIELDS);

    await expect(billing.purchasePlan('yearly')).resolves.toBe('pending');
    expect(mockStore.paidOfferTokens).toEqual([]);
  });

  it('does not finish a pending purchase', () => {
    mockStore.emitPurchase(mockStore.addPurchase(PENDING_FIELDS));

    expect(mockStore.finishedIds).toEqual([]);
  });

  it('reports a purchase as pending while it lists it', async () => {
    mockStore.addPurchase(PENDING_FIELDS);

    await expect(billing.isPurchasePending(OLD_REQUEST)).resolves.toBe(true);
  });

  it('reports a declined purchase as no longer pending', async () => {
    await expect(
      billing.isPurchasePending({ ...OLD_REQUEST, requestedUtc: NOW_UTC }),
    ).resolves.toBe(false);
  });

  it('acknowledges once a purchase that completed while the app was closed', async () => {
    const purchase = mockStore.addPurchase({ productId: YEARLY });

    await billing.getCurrentEntitlement();
    await billing.getCurrentEntitlement();

    expect(mockStore.finishedIds).toEqual([purchase.id]);
  });
});
