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

export interface RuleStart {
  /** When the rule was created, enabled or given other criteria. Earlier events never alert. */
  activeSinceUtc: number;
  /** True while `activeSinceUtc` is the device's time, because no agency had responded yet. */
  isStartUnverified: boolean;
}

export interface AlertRule extends RuleInput, RuleStart {
  id: string;
  enabled: boolean;
  createdAt: number;
}

export type RuleChanges = RuleInput | Pick<AlertRule, 'enabled'>;

const CRITERIA_FIELDS = ['magMin', 'areaType', 'radiusKm', 'regionId', 'savedLocationId'] as const;

export function hasRadius(areaType: AreaType): boolean {
  return areaType === 'nearMe' || areaType === 'savedLocation';
}

export function createRule(id: string, input: RuleInput, start: RuleStart): AlertRule {
  return { ...input, ...start, id, enabled: true, createdAt: start.activeSinceUtc };
}

export function applyRuleChanges(
  rule: AlertRule,
  changes: RuleChanges,
  start: RuleStart,
): AlertRule {
  const changedRule = { ...rule, ...changes };
  const isSwitchedOn = changedRule.enabled && !rule.enabled;
  const hasNewCriteria = CRITERIA_FIELDS.some(field => changedRule[field] !== rule[field]);
  return isSwitchedOn || hasNewCriteria ? { ...changedRule, ...start } : changedRule;
}

/** Converts the start of `rule` to the agencies' time `nowUtc`. Returns `rule` if it is correct. */
export function correctRuleStart(rule: AlertRule, nowUtc: number, deviceNowMs: number): AlertRule {
  if (!rule.isStartUnverified && rule.activeSinceUtc <= nowUtc) {
    return rule;
  }
  const clockOffsetMs = rule.isStartUnverified ? nowUtc - deviceNowMs : 0;
  const activeSinceUtc = Math.min(nowUtc, rule.activeSinceUtc + clockOffsetMs);
  return { ...rule, activeSinceUtc, isStartUnverified: false };
}

export function findRulesUsingLocation(
  rules: readonly AlertRule[],
  savedLocationId: string,
): AlertRule[] {
  return rules.filter(rule => rule.savedLocationId === savedLocationId);
}
