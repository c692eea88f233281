import * as iap from 'react-native-iap';

import { NO_SUBSCRIPTION } from '@/domain/entitlement';
import { createIapBilling } from '@/native/billing/iapBilling';
import { PRODUCT_IDS } from '@/native/billing/storeProducts';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-iap', () => require('../fakes/fakeIapModule'));

const NOW_MS = Date.UTC(2026, 9, 10);
const YEARLY = PRODUCT_IDS.yearly;
const YEARLY_PLAN = { id: 'yearly', displayPrice: '€21,99', price: 21.99, currency: 'EUR' };
const APPLE_PRODUCT = { ...YEARLY_PLAN, id: YEARLY, type: 'subs', platform: 'ios' };
const PLAY_PRODUCT = {
  ...APPLE_PRODUCT,
  platform: 'android',
  displayPrice: 'Free',
  price: 0,
  subscriptionOffers: [
    createPlayOffer('trial-token', { displayPrice: 'Free', price: 0 }, 2),
    createPlayOffer('base-token', YEARLY_PLAN, 1),
  ],
};
const PURCHASE = { productId: YEARLY, purchaseState: 'purchased' };
const PENDING_PURCHASE = { ...PURCHASE, purchaseState: 'pending' };

function createPlayOffer(offerTokenAndroid, { displayPrice, price }, phaseCount) {
  const pricingPhasesAndroid = { pricingPhaseList: Array(phaseCount).fill({}) };
  return { offerTokenAndroid, displayPrice, price, pricingPhasesAndroid };
}

function respondToPurchase(eventName, payload) {
  iap.requestPurchase.mockImplementation(async () => iap.storeEvents.emit(eventName, payload));
}

let billing;

beforeEach(() => {
  jest.useFakeTimers();
  iap.resetStore([APPLE_PRODUCT]);
  billing = createIapBilling({ getNowMs: () => NOW_MS });
});

describe('loadPlans', () => {
  it.each([
    ['the App Store price', APPLE_PRODUCT],
    ['the Google Play base plan, not its trial', PLAY_PRODUCT],
  ])('returns %s', async (_description, product) => {
    iap.fetchProducts.mockResolvedValue([product]);

    await expect(billing.loadPlans()).resolves.toEqual([YEARLY_PLAN]);
  });

  it.each([
    ['an empty product list', []],
    ['a product that Google Play did not find', [{ ...PLAY_PRODUCT, subscriptionOffers: [] }]],
  ])('rejects for %s', async (_description, products) => {
    iap.fetchProducts.mockResolvedValue(products);

    await expect(billing.loadPlans()).rejects.toThrow('no offer');
  });
});

describe('purchasePlan', () => {
  it.each([
    ['update', PURCHASE, 'purchased'],
    ['update', PENDING_PURCHASE, 'pending'],
    ['failure', { code: 'deferred-payment' }, 'pending'],
    ['failure', { code: 'user-cancelled' }, 'canceled'],
    ['failure', { code: 'already-owned' }, 'purchased'],
    ['failure', { code: 'billing-unavailable' }, 'refused'],
  ])('maps the %s %j to %s', async (eventName, payload, expectedOutcome) => {
    respondToPurchase(eventName, payload);

    await expect(billing.purchasePlan('yearly')).resolves.toBe(expectedOutcome);
  });

  it('rejects when the request fails with a network error', async () => {
    iap.requestPurchase.mockRejectedValue({ code: 'network-error' });

    await expect(billing.purchasePlan('yearly')).rejects.toThrow('network-error');
  });

  it("sends Google Play the base plan's offer token", async () => {
    iap.fetchProducts.mockResolvedValue([PLAY_PRODUCT]);
    respondToPurchase('update', PURCHASE);

    await billing.purchasePlan('yearly');

    const [[{ request }]] = iap.requestPurchase.mock.calls;
    expect(request.google.subscriptionOffers).toEqual([{ sku: YEARLY, offerToken: 'base-token' }]);
  });

  it('requests nothing while the purchase of another plan is pending', async () => {
    iap.getAvailablePurchases.mockResolvedValue([
      { ...PENDING_PURCHASE, productId: PRODUCT_IDS.monthly },
    ]);

    await expect(billing.purchasePlan('yearly')).resolves.toBe('pending');
    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  it('removes its listeners afterwards', async () => {
    respondToPurchase('update', PURCHASE);

    await billing.purchasePlan('yearly');

    expect(iap.storeEvents.listenerCount('failure')).toBe(0);
  });
});

describe('finishing transactions', () => {
  it('finishes a purchase that is approved outside the payment sheet', () => {
    iap.storeEvents.emit('update', PURCHASE);

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  it('does not finish a pending purchase', () => {
    iap.storeEvents.emit('update', PENDING_PURCHASE);

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('acknowledges a Google Play purchase that completed while the app was closed', async () => {
    const purchase = { ...PURCHASE, isAcknowledgedAndroid: false };
    const acknowledgedPurchase = { ...PURCHASE, isAcknowledgedAndroid: true };
    iap.getAvailablePurchases.mockResolvedValue([purchase, acknowledgedPurchase]);

    await billing.getCurrentEntitlement();

    expect(iap.finishTransaction.mock.calls).toEqual([[{ purchase, isConsumable: false }]]);
  });
});

describe('getCurrentEntitlement', () => {
  it('returns the plan and its expiry', async () => {
    iap.getActiveSubscriptions.mockResolvedValue([
      { productId: YEARLY, isActive: true, expirationDateIOS: NOW_MS + 1 },
    ]);

    const entitlement = await billing.getCurrentEntitlement();

    expect(entitlement).toEqual({ isPro: true, plan: 'yearly', expiresAt: NOW_MS + 1 });
  });

  it.each([
    ['during', NOW_MS + 1, true],
    ['after', NOW_MS - 1, false],
  ])("follows Apple's access %s the billing grace period", async (_when, endMs, expectedIsPro) => {
    iap.getActiveSubscriptions.mockResolvedValue([
      { productId: YEARLY, isActive: false, renewalInfoIOS: { gracePeriodExpirationDate: endMs } },
    ]);

    expect((await billing.getCurrentEntitlement()).isPro).toBe(expectedIsPro);
  });

  it('treats an empty list as no subscription', async () => {
    await expect(billing.getCurrentEntitlement()).resolves.toEqual(NO_SUBSCRIPTION);
  });

  it('rejects when the connection does not open', async () => {
    iap.initConnection.mockResolvedValue(false);

    await expect(billing.getCurrentEntitlement()).rejects.toThrow('initConnection');
  });

  it('times out when the store does not answer', async () => {
    iap.getActiveSubscriptions.mockReturnValue(new Promise(() => {}));

    const entitlement = billing.getCurrentEntitlement();
    jest.runAllTimers();

    await expect(entitlement).rejects.toThrow('timed out');
  });
});

describe('restorePurchases', () => {
  it('queries the subscription after the store has synced', async () => {
    iap.restorePurchases.mockImplementation(async () => {
      iap.getActiveSubscriptions.mockResolvedValue([{ productId: YEARLY, isActive: true }]);
    });

    const entitlement = await billing.restorePurchases();

    expect(entitlement).toEqual({ isPro: true, plan: 'yearly', expiresAt: null });
  });

  it('still queries after a dismissed sign-in prompt', async () => {
    iap.restorePurchases.mockRejectedValue({ code: 'user-cancelled' });

    await expect(billing.restorePurchases()).resolves.toEqual(NO_SUBSCRIPTION);
  });

  it('rejects when the sync fails', async () => {
    iap.restorePurchases.mockRejectedValue({ code: 'sync-error' });

    await expect(billing.restorePurchases()).rejects.toEqual({ code: 'sync-error' });
  });
});
