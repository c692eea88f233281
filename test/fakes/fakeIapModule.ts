// The part of react-native-iap that the billing adapter uses, for `jest.mock`.
import { EventEmitter } from 'node:events';

export const { ErrorCode, isUserCancelledError } = jest.requireActual('react-native-iap');

/** Emits `update` with a purchase and `failure` with a purchase error. */
export const storeEvents = new EventEmitter();

function addListener(eventName, listener) {
  storeEvents.on(eventName, listener);
  return { remove: () => storeEvents.off(eventName, listener) };
}

export const purchaseUpdatedListener = listener => addListener('update', listener);
export const purchaseErrorListener = listener => addListener('failure', listener);
export const fetchProducts = jest.fn();
export const finishTransaction = jest.fn();
export const getActiveSubscriptions = jest.fn();
export const getAvailablePurchases = jest.fn();
export const initConnection = jest.fn();
export const requestPurchase = jest.fn();
export const restorePurchases = jest.fn();

/** A reachable store that sells `products` to an account with no purchases. */
export function resetStore(products) {
  jest.resetAllMocks();
  storeEvents.removeAllListeners();
  initConnection.mockResolvedValue(true);
  fetchProducts.mockResolvedValue(products);
  getActiveSubscriptions.mockResolvedValue([]);
  getAvailablePurchases.mockResolvedValue([]);
}
