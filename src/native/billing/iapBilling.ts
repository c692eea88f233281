import { Platform } from 'react-native';
import {
  deepLinkToSubscriptions,
  finishTransaction,
  getActiveSubscriptions,
  getAvailablePurchases,
  initConnection,
  isUserCancelledError,
  purchaseErrorListener,
  purchaseUpdatedListener,
  restorePurchases,
  type ActiveSubscription,
  type Purchase,
} from 'react-native-iap';

import { NO_SUBSCRIPTION, PLAN_IDS, type StoreEntitlement } from '@/domain/entitlement';
import { DAY_MS, getElapsedMs, SECOND_MS } from '@/domain/time';
import type { Billing } from '@/services/billing';
import type { Services } from '@/services/services';

import { purchaseOffer } from './purchaseOffer';
import { fetchStoreOffers, PRODUCT_IDS } from './storeProducts';

const ANDROID_PACKAGE_NAME = 'com.quakeglass.app';
const QUERY_TIMEOUT_MS = 10 * SECOND_MS;
/** The App Store deletes an unanswered Ask to Buy request, and never reports a declined one. */
const ASK_TO_BUY_TIMEOUT_MS = DAY_MS;

async function connectToStore(): Promise<void> {
  // `initConnection` is idempotent, so each operation calls it and a failed connection is retried.
  if (!(await initConnection())) {
    throw new Error('initConnection returned false');
  }
}

/** Runs a `query` that does not wait for the user. */
function queryStore<Result>(query: () => Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The store query timed out after ${QUERY_TIMEOUT_MS} ms`)),
      QUERY_TIMEOUT_MS,
    );
    connectToStore()
      .then(query)
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });
}

/** Only Google Play lists a purchase that is still waiting for payment. */
async function isPendingPurchaseListed(): Promise<boolean> {
  return (await getAvailablePurchases()).some(({ purchaseState }) => purchaseState === 'pending');
}

function subscribeToPurchases(listener: (purchase: Purchase) => void): () => void {
  const subscription = purchaseUpdatedListener(purchase => {
    if (purchase.purchaseState === 'purchased') {
      listener(purchase);
    }
  });
  return () => subscription.remove();
}

/** `isActive` is false in the App Store's billing grace period, when Apple still grants access. */
function isEntitled({ isActive, renewalInfoIOS }: ActiveSubscription, nowUtc: number): boolean {
  return isActive || (renewalInfoIOS?.gracePeriodExpirationDate ?? 0) > nowUtc;
}

export function createIapBilling({
  clock,
  logError,
}: Pick<Services, 'clock' | 'logError'>): Billing {
  subscribeToPurchases(finishPurchase);
  // While there is no listener, iOS buffers errors and would replay them to the next purchase.
  purchaseErrorListener(error => {
    if (!isUserCancelledError(error)) {
      logError('The app store reported an error', error);
    }
  });

  async function finishPurchase(purchase: Purchase): Promise<void> {
    try {
      await finishTransaction({ purchase, isConsumable: false });
    } catch (error) {
      // The App Store delivers it again, and `acknowledgePurchases` retries on Google Play.
      logError(`Cannot finish the purchase of ${purchase.productId}`, error);
    }
  }

  /** Google Play refunds a purchase that is not acknowledged within three days. */
  async function acknowledgePurchases(): Promise<void> {
    const unacknowledged = (await getAvailablePurchases()).filter(
      purchase =>
        purchase.purchaseState === 'purchased' &&
        'isAcknowledgedAndroid' in purchase &&
        purchase.isAcknowledgedAndroid === false,
    );
    await Promise.all(unacknowledged.map(finishPurchase));
  }

  async function fetchEntitlement(): Promise<StoreEntitlement> {
    await acknowledgePurchases();
    for (const subscription of await getActiveSubscriptions(Object.values(PRODUCT_IDS))) {
      const plan = PLAN_IDS.find(planId => PRODUCT_IDS[planId] === subscription.productId);
      if (plan && isEntitled(subscription, clock.getNowUtc())) {
        return { isPro: true, plan, expiresAt: subscription.expirationDateIOS ?? null };
      }
    }
    return NO_SUBSCRIPTION;
  }

  return {
    loadPlans: async () => (await queryStore(fetchStoreOffers)).map(offer => offer.plan),

    async purchasePlan(planId) {
      // Google Play treats the plans as unrelated products, and would charge for both.
      if (await queryStore(isPendingPurchaseListed)) {
        return 'pending';
      }
      const offer = (await queryStore(fetchStoreOffers)).find(({ plan }) => plan.id === planId);
      return offer ? purchaseOffer(offer) : 'refused';
    },

    async restorePurchases() {
      await connectToStore();
      try {
        await restorePurchases();
      } catch (error) {
        // After a dismissed sign-in prompt, the purchases known to the device still count.
        if (!isUserCancelledError(error)) {
          throw error;
        }
      }
      return queryStore(fetchEntitlement);
    },

    getCurrentEntitlement: () => queryStore(fetchEntitlement),

    isPurchasePending: async ({ requestedUtc }) =>
      Platform.OS === 'android'
        ? queryStore(isPendingPurchaseListed)
        : getElapsedMs(requestedUtc, clock.getNowUtc()) < ASK_TO_BUY_TIMEOUT_MS,

    subscribeToPurchases,

    async openSubscriptionManagement(planId) {
      await connectToStore();
      await deepLinkToSubscriptions({
        packageNameAndroid: ANDROID_PACKAGE_NAME,
        skuAndroid: PRODUCT_IDS[planId],
      });
    },
  };
}
