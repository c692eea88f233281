import {
  applyStoreEntitlement,
  getSubscriptionStatus,
  getTier,
  INITIAL_ENTITLEMENT,
  NO_SUBSCRIPTION,
} from '@/domain/entitlement';
import { DAY_MS, HOUR_MS } from '@/domain/time';

const VERIFIED_UTC = Date.UTC(2026, 9, 10);
const PRO = { isPro: true, plan: 'monthly', expiresAt: null, lastVerifiedAt: VERIFIED_UTC };

it.each([
  ['exactly 7 days after', 7 * DAY_MS, 'pro'],
  ['just over 7 days after', 7 * DAY_MS + 1, 'free'],
  ['hours before', -5 * HOUR_MS, 'pro'],
  ['a year before', -365 * DAY_MS, 'free'],
])('with the clock %s the last verification, gives the tier', (_when, offsetMs, expectedTier) => {
  expect(getTier(PRO, VERIFIED_UTC + offsetMs)).toBe(expectedTier);
});

it('keeps Pro past the renewal date within the grace period', () => {
  const entitlement = { ...PRO, expiresAt: VERIFIED_UTC + DAY_MS };

  expect(getTier(entitlement, VERIFIED_UTC + 2 * DAY_MS)).toBe('pro');
});

it('reports a lapsed grace period as unverified, not expired', () => {
  expect(getSubscriptionStatus(PRO, VERIFIED_UTC + 8 * DAY_MS)).toBe('unverified');
});

it.each([
  ['a subscriber', PRO, 'expired'],
  ['a user who never subscribed', INITIAL_ENTITLEMENT, 'none'],
])('applies a "no subscription" answer to %s at once', (_who, cached, expectedStatus) => {
  const entitlement = applyStoreEntitlement(cached, NO_SUBSCRIPTION, VERIFIED_UTC + 1);

  expect(getSubscriptionStatus(entitlement, VERIFIED_UTC + 1)).toBe(expectedStatus);
});
