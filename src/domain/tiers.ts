import { DEFAULT_CRITERIA, type FilterCriteria, type Period } from './filters/filter';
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
  | 'feltAlerts'
  | 'history'
  | 'placeHistory'
  | 'townPage'
  | 'trends'
  | 'export'
  | 'noAds';

interface TierLimits {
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

/** The free tier's minimum magnitude is the default, or this value and above. */
export const FREE_MIN_FILTER_MAGNITUDE = 4.5;

const PERIOD_FEATURES: Record<Period, ProFeature | null> = {
  '1h': null,
  '24h': null,
  '7d': 'longPeriod',
  '30d': 'longPeriod',
  custom: 'customRange',
};

/** The first feature that `criteria` needs and `tier` lacks, or null when `tier` allows it. */
export function getLockedFilterFeature(
  tier: Tier,
  criteria: Partial<FilterCriteria>,
): ProFeature | null {
  if (hasProFeatures(tier)) {
    return null;
  }
  const { period, magMin, regionId } = { ...DEFAULT_CRITERIA, ...criteria };
  if (magMin > MIN_MAGNITUDE && magMin < FREE_MIN_FILTER_MAGNITUDE) {
    return 'lowMagnitude';
  }
  return regionId === null ? PERIOD_FEATURES[period] : 'regionFilter';
}

/** The criteria in force: the default while `tier` does not allow the stored ones. */
export function getEffectiveCriteria(tier: Tier, criteria: FilterCriteria): FilterCriteria {
  return getLockedFilterFeature(tier, criteria) === null ? criteria : DEFAULT_CRITERIA;
}

/**
 * Carries a step of the minimum magnitude across the span that `tier` locks. A screen reader moves
 * one step at a time, and could not reach the far side otherwise.
 */
export function skipLockedMagnitudes(tier: Tier, previous: number, next: number): number {
  if (getLockedFilterFeature(tier, { magMin: next }) === null) {
    return next;
  }
  return next > previous ? FREE_MIN_FILTER_MAGNITUDE : MIN_MAGNITUDE;
}
