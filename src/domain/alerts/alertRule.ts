import { DAY_MS } from '../time';

export const AREA_TYPES = ['nearMe', 'savedLocation', 'region', 'anywhere'] as const;
export type AreaType = (typeof AREA_TYPES)[number];

export const RULE_INTENSITIES = ['III', 'IV', 'V', 'VI'] as const;
export type RuleIntensity = (typeof RULE_INTENSITIES)[number];

export const MAX_RULE_NAME_LENGTH = 40;
export const MIN_RADIUS_KM = 50;
export const MAX_RADIUS_KM = 2000;
export const DEFAULT_RADIUS_KM = 300;

/** An older event alerts only if quiet hours deferred it. */
export const MAX_ALERT_AGE_MS = DAY_MS;

/** The fields that decide which events a rule matches. */
export interface RuleCriteria {
  magMin: number;
  areaType: AreaType;
  /** An area with a center has either `radiusKm` or `intensityMin`. Other areas have neither. */
  radiusKm: number | null;
  /** The lowest estimated intensity at the center. */
  intensityMin: RuleIntensity | null;
  regionId: string | null;
  savedLocationId: string | null;
}

export interface NamedCriteria extends RuleCriteria {
  /** Null until the user types one. The name then follows the criteria and the language. */
  name: string | null;
}

/** The fields that the user edits. */
export interface RuleInput extends NamedCriteria {
  /** "HH:mm" in the device's time zone. `quietStart` and `quietEnd` are both set or both null. */
  quietStart: string | null;
  quietEnd: string | null;
  /** True if quiet hours do not defer strong shaking. */
  hasQuietException: boolean;
}

export interface RuleStart {
  /** When the criteria took effect: at creation, on enabling, or with an edit. */
  activeSinceUtc: number;
  /** True while `activeSinceUtc` is the device's time, because no agency had responded yet. */
  isStartUnverified: boolean;
}

export type CriteriaVersion = RuleCriteria & RuleStart;

export interface AlertRule extends RuleInput, RuleStart {
  id: string;
  enabled: boolean;
  createdAt: number;
  /** The criteria before the recent edits, newest first. */
  earlierVersions: CriteriaVersion[];
  /** True for the rule that the user chose to run when the tier cannot run them all. */
  isPreferred: boolean;
}

export type RuleChanges = RuleInput | Pick<AlertRule, 'enabled'>;

export function hasCenter(areaType: AreaType): boolean {
  return areaType === 'nearMe' || areaType === 'savedLocation';
}

export function getCriteria(criteria: RuleCriteria): RuleCriteria {
  const { magMin, areaType, radiusKm, intensityMin, regionId, savedLocationId } = criteria;
  return { magMin, areaType, radiusKm, intensityMin, regionId, savedLocationId };
}

export function hasSameCriteria(first: RuleCriteria, second: RuleCriteria): boolean {
  return JSON.stringify(getCriteria(first)) === JSON.stringify(getCriteria(second));
}

export function createRule(id: string, input: RuleInput, start: RuleStart): AlertRule {
  return {
    ...input,
    ...start,
    id,
    enabled: true,
    createdAt: start.activeSinceUtc,
    earlierVersions: [],
    isPreferred: false,
  };
}

/** The current criteria of `rule`, and the earlier ones whose events can still alert. */
function listRecentVersions(rule: AlertRule, nowUtc: number): CriteriaVersion[] {
  const { activeSinceUtc, isStartUnverified, earlierVersions } = rule;
  const versions = [
    { ...getCriteria(rule), activeSinceUtc, isStartUnverified },
    ...earlierVersions,
  ];
  return versions.filter(
    (_version, index) =>
      index === 0 || nowUtc - versions[index - 1].activeSinceUtc <= MAX_ALERT_AGE_MS,
  );
}

export function applyRuleChanges(
  rule: AlertRule,
  changes: RuleChanges,
  start: RuleStart,
): AlertRule {
  const changedRule = { ...rule, ...changes };
  if (changedRule.enabled && !rule.enabled) {
    return { ...changedRule, ...start, earlierVersions: [] };
  }
  if (hasSameCriteria(changedRule, rule)) {
    return changedRule;
  }
  const earlierVersions = listRecentVersions(rule, start.activeSinceUtc);
  return { ...changedRule, ...start, earlierVersions };
}

/** The criteria that `rule` had at `timeUtc`. Undefined if it was off or did not exist. */
export function findCriteriaAt(rule: AlertRule, timeUtc: number): RuleCriteria | undefined {
  return [rule, ...rule.earlierVersions].find(version => version.activeSinceUtc <= timeUtc);
}

/** Converts the start of `rule` to the agencies' time `nowUtc`. Returns `rule` if it is correct. */
export function correctRuleStart(rule: AlertRule, nowUtc: number, deviceNowUtc: number): AlertRule {
  function correctStart<Version extends RuleStart>(version: Version): Version {
    const clockOffsetMs = version.isStartUnverified ? nowUtc - deviceNowUtc : 0;
    const activeSinceUtc = Math.min(nowUtc, version.activeSinceUtc + clockOffsetMs);
    return { ...version, activeSinceUtc, isStartUnverified: false };
  }

  if (!rule.isStartUnverified && rule.activeSinceUtc <= nowUtc) {
    return rule;
  }
  return { ...correctStart(rule), earlierVersions: rule.earlierVersions.map(correctStart) };
}

export function findRulesUsingLocation(
  rules: readonly AlertRule[],
  savedLocationId: string,
): AlertRule[] {
  return rules.filter(rule => rule.savedLocationId === savedLocationId);
}
