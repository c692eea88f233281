import { TIER_LIMITS, type ProFeature, type Tier } from '../tiers';
import type { AlertRule, RuleCriteria } from './alertRule';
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

export function isMagnitudeAllowed({ magMin }: RuleCriteria, tier: Tier): boolean {
  return magMin >= TIER_LIMITS[tier].minRuleMagnitude;
}

export function isAtRuleLimit(rules: readonly AlertRule[], tier: Tier): boolean {
  return rules.length >= TIER_LIMITS[tier].maxRuleCount;
}

/** The Pro feature that `tier` lacks to add `criteria` to `rules`, or null. */
export function getMissingFeature(
  criteria: RuleCriteria,
  rules: readonly AlertRule[],
  tier: Tier,
): ProFeature | null {
  if (!isMagnitudeAllowed(criteria, tier)) {
    return 'lowAlertMagnitude';
  }
  return isAtRuleLimit(rules, tier) && !isAtRuleLimit(rules, 'pro') ? 'moreRules' : null;
}

function resolveRule(rule: AlertRule, tier: Tier, context: AreaContext): ResolvedRule {
  const area = resolveArea(rule, context);
  if (!rule.enabled || !isMagnitudeAllowed(rule, tier)) {
    return { rule, area, status: rule.enabled ? 'locked' : 'off' };
  }
  return area ? { rule, area, status: 'active' } : { rule, area, status: 'paused' };
}

/**
 * The status is derived, never stored, so a renewal or a granted permission restores the rule.
 * Of the rules that can run, the tier's slots go to the preferred one, then to the oldest.
 */
export function resolveRules(
  rules: readonly AlertRule[],
  tier: Tier,
  context: AreaContext,
): ResolvedRule[] {
  const resolvedRules = rules.map(rule => resolveRule(rule, tier, context));
  const excessRules: ResolvedRule[] = resolvedRules
    .filter(isActiveRule)
    .sort((first, second) => Number(second.rule.isPreferred) - Number(first.rule.isPreferred))
    .slice(TIER_LIMITS[tier].maxRuleCount);
  return resolvedRules.map(resolvedRule =>
    excessRules.includes(resolvedRule) ? { ...resolvedRule, status: 'locked' } : resolvedRule,
  );
}

export function isActiveRule(resolvedRule: ResolvedRule): resolvedRule is ActiveRule {
  return resolvedRule.status === 'active';
}
