import { Platform } from 'react-native';

/** react-native-iap's Nitro object, and the store behind it. It follows `Platform.OS`. */
export class FakeIapModule {
  isOnline = true;
  /** The payment sheet's result: `purchased`, `pending`, or an error code. */
  paymentResult = 'purchased';
  purchases = [];
  /** Purchases of the account that the device lists only after a sync. */
  unsyncedPurchases = [];
  readonly finishedIds = [];
  readonly paidOfferTokens = [];

  private readonly updateListeners = [];
  private readonly emittedIds = new Set();
  private readonly bufferedErrors = [];
  private errorListener = null;

  constructor(public products) {}

  async initConnection() {
    return true;
  }

  addPurchaseUpdatedListener(listener, options) {
    return this.updateListeners.push({ listener, ...options });
  }

  addPurchaseErrorListener(listener) {
    this.errorListener = listener;
    this.bufferedErrors.splice(0).forEach(listener);
  }

  async fetchProducts(skus) {
    if (!this.isOnline) {
      const error = { code: 'query-product', message: 'Offline' };
      if (Platform.OS === 'ios') {
        this.emitError(error);
      }
      throw new Error(JSON.stringify(error));
    }
    return this.products.filter(product => skus.includes(product.id));
  }

  /** Resolves normally whatever the result, which arrives later through the listeners. */
  async requestPurchase({ apple, google }) {
    const productId = apple?.sku ?? google.skus[0];
    this.paidOfferTokens.push(google?.subscriptionOffers[0].offerToken);
    setImmediate(() => {
      if (['purchased', 'pending'].includes(this.paymentResult)) {
        // StoreKit responds with the subscription group's current transaction, if it has one.
        const currentPurchase = apple && this.purchases[0];
        this.emitPurchase(
          currentPurchase ?? this.addPurchase({ productId, purchaseState: this.paymentResult }),
        );
      } else {
        this.emitError({ code: this.paymentResult, message: 'Payment failed', productId });
      }
    });
  }

  async finishTransaction({ ios, android }) {
    this.finishedIds.push(ios?.transactionId ?? android.purchaseToken);
    return true;
  }

  async getAvailablePurchases({ android }) {
    const purchases = android?.type === 'in-app' ? [] : this.purchases;
    return purchases.map(purchase => ({
      ...purchase,
      isAcknowledgedAndroid: this.finishedIds.includes(purchase.id),
    }));
  }

  async getActiveSubscriptions() {
    return this.purchases.filter(({ purchaseState }) => purchaseState === 'purchased');
  }

  async syncIOS() {
    this.purchases.push(...this.unsyncedPurchases.splice(0));
    return true;
  }

  addPurchase(fields) {
    const id = `purchase-${this.purchases.length}`;
    this.purchases.push({
      id,
      transactionId: id,
      purchaseToken: id,
      transactionDate: 0,
      store: Platform.OS === 'ios' ? 'apple' : 'google',
      purchaseState: 'purchased',
      quantity: 1,
      isAutoRenewing: true,
      isActive: true,
      ...fields,
    });
    return this.purchases.at(-1);
  }

  emitPurchase(purchase) {
    const isDuplicate = Platform.OS === 'ios' && this.emittedIds.has(purchase.id);
    this.emittedIds.add(purchase.id);
    this.updateListeners
      .filter(({ dedupeTransactionIOS = true }) => !(isDuplicate && dedupeTransactionIOS))
      .forEach(({ listener }) => listener(purchase));
  }

  emitError(error) {
    if (this.errorListener) {
      this.errorListener(error);
    } else {
      this.bufferedErrors.push(error);
    }
  }
}
