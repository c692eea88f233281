import { fetchProducts, type ProductOrSubscription } from 'react-native-iap';

import { PLAN_IDS, type PlanId } from '@/domain/entitlement';
import type { Plan } from '@/domain/plans';

/** One product a plan, because a restored Google Play purchase does not name its base plan. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'com.quakeglass.app.pro.monthly',
  yearly: 'com.quakeglass.app.pro.yearly',
};

export interface StoreOffer {
  plan: Plan;
  /** Google Play requires it to start a purchase. */
  offerToken?: string | null;
}

function findOffer(planId: PlanId, products: ProductOrSubscription[]): StoreOffer | null {
  const product = products.find(({ id }) => id === PRODUCT_IDS[planId]);
  if (product?.type !== 'subs') {
    return null;
  }
  // On Android the product's price is that of its first offer, which can be a trial. The base
  // plan is the offer with one pricing phase. A product that Play did not find has no offers.
  const basePlan = product.subscriptionOffers?.find(
    offer => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const pricing = product.platform === 'android' ? basePlan : product;
  if (!pricing?.price) {
    return null;
  }
  const { displayPrice, price } = pricing;
  return {
    plan: { id: planId, displayPrice, price, currency: product.currency },
    offerToken: basePlan?.offerTokenAndroid,
  };
}

export async function fetchStoreOffers(): Promise<StoreOffer[]> {
  const skus = Object.values(PRODUCT_IDS);
  const products = (await fetchProducts({ skus, type: 'subs' })) ?? [];
  const offers = PLAN_IDS.flatMap(planId => findOffer(planId, products) ?? []);
  if (offers.length === 0) {
    throw new Error(`The store has no offer for the products ${skus.join(', ')}`);
  }
  return offers;
}
