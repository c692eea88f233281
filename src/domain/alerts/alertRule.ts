export const AREA_TYPES = ['nearMe', 'savedLocation', 'region', 'anywhere'] as const;
export type AreaType = (typeof AREA_TYPES)[number];

export const MAX_RULE_NAME_LENGTH = 40;
export const MIN_RADIUS_KM = 50;
export const MAX_RADIUS_KM = 2000;
export const DEFAULT_RADIUS_KM = 300;

/** The fields that decide which events a rule matches. */
export interface RuleCriteria {
  magMin: number;
  areaType: AreaType;
  /** Set when `areaType` is `nearMe` or `savedLocation`. */
  radiusKm: number | null;
  regionId: string | null;
  savedLocationId: string | null;
}

/** The fields that the user edits. */
export interface RuleInput extends RuleCriteria {
  name: string;
  /** "HH:mm" in the device's time zone. `quietStart` and `quietEnd` are both set or both null. */
  quietStart: string | null;
  quietEnd: string | null;
}

export interface AlertRule extends RuleInput {
  id: string;
  enabled: boolean;
  createdAt: number;
  /** When the rule was created, enabled or given other criteria. Earlier events never alert. */
  activeSinceUtc: number;
}

export type RuleChanges = RuleInput | Pick<AlertRule, 'enabled'>;

const CRITERIA_FIELDS = ['magMin', 'areaType', 'radiusKm', 'regionId', 'savedLocationId'] as const;

export function hasRadius(areaType: AreaType): boolean {
  return areaType === 'nearMe' || areaType === 'savedLocation';
}

export function createRule(id: string, input: RuleInput, nowUtc: number): AlertRule {
  return { ...input, id, enabled: true, createdAt: nowUtc, activeSinceUtc: nowUtc };
}

export function applyRuleChanges(rule: AlertRule, changes: RuleChanges, nowUtc: number): AlertRule {
  const changedRule = { ...rule, ...changes };
  const isSwitchedOn = changedRule.enabled && !rule.enabled;
  const hasNewCriteria = CRITERIA_FIELDS.some(field => changedRule[field] !== rule[field]);
  return isSwitchedOn || hasNewCriteria ? { ...changedRule, activeSinceUtc: nowUtc } : changedRule;
}

export function findRulesUsingLocation(
  rules: readonly AlertRule[],
  savedLocationId: string,
): AlertRule[] {
  return rules.filter(rule => rule.savedLocationId === savedLocationId);
}
