import { MIN_MAGNITUDE } from './magnitude';
import { MINUTE_MS } from './time';

export type Tier = 'free' | 'pro';

/** A capability that the free tier lacks. The Paywall names the one that opened it. */
export type ProFeature =
  | 'longPeriod'
  | 'customRange'
  | 'lowMagnitude'
  | 'regionFilter'
  | 'search'
  | 'playback'
  | 'sequenceReplay'
  | 'tilt'
  | 'depthView'
  | 'moreRules'
  | 'lowAlertMagnitude'
  | 'noAds';

export interface TierLimits {
  refreshIntervalMs: number;
  maxRuleCount: number;
  minRuleMagnitude: number;
  hasGlassSheets: boolean;
}

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: {
    refreshIntervalMs: 5 * MINUTE_MS,
    maxRuleCount: 1,
    minRuleMagnitude: 5,
    hasGlassSheets: false,
  },
  pro: {
    refreshIntervalMs: MINUTE_MS,
    maxRuleCount: 10,
    minRuleMagnitude: MIN_MAGNITUDE,
    hasGlassSheets: true,
  },
};

export function hasProFeatures(tier: Tier): boolean {
  return tier === 'pro';
}
