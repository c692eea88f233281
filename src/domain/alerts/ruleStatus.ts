import { TIER_LIMITS, type ProFeature, type Tier } from '../tiers';
import type { AlertRule } from './alertRule';
import { resolveArea, type AreaContext, type RuleArea } from './ruleArea';

export interface ActiveRule {
  rule: AlertRule;
  status: 'active';
  area: RuleArea;
}

interface InactiveRule {
  rule: AlertRule;
  /** `locked`: enabled, but beyond the tier's limits. `paused`: enabled, but `area` is null. */
  status: 'off' | 'locked' | 'paused';
  area: RuleArea | null;
}

export type ResolvedRule = ActiveRule | InactiveRule;

function isRuleMagnitudeAllowed(magMin: number, tier: Tier): boolean {
  return magMin >= TIER_LIMITS[tier].minRuleMagnitude;
}

export function isAtRuleLimit(rules: readonly AlertRule[], tier: Tier): boolean {
  return rules.length >= TIER_LIMITS[tier].maxRuleCount;
}

/** The oldest enabled rules that `tier` allows. `rules` is in order of creation. */
function getAllowedRules(rules: readonly AlertRule[], tier: Tier): AlertRule[] {
  return rules
    .filter(rule => rule.enabled && isRuleMagnitudeAllowed(rule.magMin, tier))
    .slice(0, TIER_LIMITS[tier].maxRuleCount);
}

/** The feature that `tier` lacks to run `rule` beside the rules that already run, or null. */
export function getMissingFeature(
  rule: AlertRule,
  rules: readonly AlertRule[],
  tier: Tier,
): ProFeature | null {
  if (!isRuleMagnitudeAllowed(rule.magMin, tier)) {
    return 'lowAlertMagnitude';
  }
  const otherRules = getAllowedRules(rules, tier).filter(({ id }) => id !== rule.id);
  return isAtRuleLimit(otherRules, tier) ? 'moreRules' : null;
}

/** The status is derived, never stored, so a renewal or a granted permission restores the rule. */
export function resolveRules(
  rules: readonly AlertRule[],
  tier: Tier,
  context: AreaContext,
): ResolvedRule[] {
  const allowedRules = getAllowedRules(rules, tier);
  return rules.map(rule => {
    const area = resolveArea(rule, context);
    if (!allowedRules.includes(rule)) {
      return { rule, area, status: rule.enabled ? 'locked' : 'off' };
    }
    return area ? { rule, area, status: 'active' } : { rule, area, status: 'paused' };
  });
}

export function isActiveRule(resolvedRule: ResolvedRule): resolvedRule is ActiveRule {
  return resolvedRule.status === 'active';
}

/** True for a rule that the user left on but that cannot run. */
export function isStoppedRule({ status }: ResolvedRule): boolean {
  return status === 'locked' || status === 'paused';
}
