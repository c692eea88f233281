import { Platform } from 'react-native';
import {
  ErrorCode,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  type EventSubscription,
} from 'react-native-iap';

import type { PurchaseOutcome } from '@/services/billing';

import { PRODUCT_IDS, type StoreOffer } from './storeProducts';

const CONNECTION_ERROR_CODES = new Set([
  ErrorCode.ConnectionClosed,
  ErrorCode.InitConnection,
  ErrorCode.NetworkError,
  ErrorCode.NotPrepared,
  ErrorCode.ServiceDisconnected,
  ErrorCode.ServiceError,
  ErrorCode.ServiceTimeout,
]);

/** Any other code is a refusal. */
const OUTCOME_BY_ERROR_CODE: Partial<Record<ErrorCode, PurchaseOutcome>> = {
  [ErrorCode.AlreadyOwned]: 'purchased',
  [ErrorCode.DeferredPayment]: 'pending',
  [ErrorCode.Pending]: 'pending',
  [ErrorCode.UserCancelled]: 'canceled',
};

/** Shows the store's payment sheet. Has no timeout, since it waits for the user. */
export function purchaseOffer({ plan, offerToken }: StoreOffer): Promise<PurchaseOutcome> {
  const sku = PRODUCT_IDS[plan.id];
  const subscriptions: EventSubscription[] = [];

  return new Promise<PurchaseOutcome>((resolve, reject) => {
    const handleError = ({ code = ErrorCode.Unknown }: { code?: ErrorCode }): void => {
      if (CONNECTION_ERROR_CODES.has(code)) {
        reject(new Error(`The purchase of ${sku} failed with code ${code}`));
      } else {
        resolve(OUTCOME_BY_ERROR_CODE[code] ?? 'refused');
      }
    };

    // The outcome arrives through the listeners, not as the result of `requestPurchase`.
    subscriptions.push(
      purchaseErrorListener(({ code, productId }) => {
        // On iOS a product query that fails meanwhile also emits an error, with no product.
        const isQueryError = Platform.OS === 'ios' && code === ErrorCode.QueryProduct;
        if (productId ? productId === sku : !isQueryError) {
          handleError({ code });
        }
      }),
      // The App Store can respond with a transaction that it has already delivered, or with that
      // of the group's other plan. The app has no other products.
      purchaseUpdatedListener(
        ({ purchaseState }) => resolve(purchaseState === 'purchased' ? 'purchased' : 'pending'),
        { dedupeTransactionIOS: false },
      ),
    );
    requestPurchase({
      type: 'subs',
      request: {
        apple: { sku },
        google: { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] },
      },
    }).catch(handleError);
  }).finally(() => subscriptions.forEach(subscription => subscription.remove()));
}
