import { DAY_MS } from '../time';
import { isActiveRule, type ResolvedRule } from './ruleStatus';

const REPORTED_FAILURE_DURATION_MS = DAY_MS;

/** The most serious first. */
export const ALERT_ISSUE_KINDS = [
  'rulesUnreadable',
  'notificationsOff',
  'checksFailing',
  'locationMissing',
  'areaMissing',
  'proRequired',
  'backgroundBlocked',
  'timeZoneChanged',
] as const;
export type AlertIssueKind = (typeof ALERT_ISSUE_KINDS)[number];

/** A reason why alerts that the user expects do not arrive. */
export interface AlertIssue {
  kind: AlertIssueKind;
  /** One per affected rule, or one for the occurrence. The user is told of each key once. */
  keys: string[];
}

export interface IssueContext {
  resolvedRules: readonly ResolvedRule[];
  areRulesUnreadable: boolean;
  areNotificationsOff: boolean;
  isBackgroundAllowed: boolean;
  /** The time since the last successful check, if the latest one failed. Otherwise null. */
  failureDurationMs: number | null;
  /** The device's time zone when the position was taken, if known. */
  positionTimeZone: string | null;
  timeZone: string;
}

function getRuleIssueKind({ rule, status }: ResolvedRule): AlertIssueKind | null {
  if (status === 'paused') {
    return rule.areaType === 'nearMe' ? 'locationMissing' : 'areaMissing';
  }
  return status === 'locked' ? 'proRequired' : null;
}

export function findAlertIssues(context: IssueContext): AlertIssue[] {
  const { resolvedRules, failureDurationMs, positionTimeZone, timeZone } = context;
  const activeRules = resolvedRules.filter(isActiveRule);
  const hasActiveRule = activeRules.length > 0;
  const isFailing = (failureDurationMs ?? 0) >= REPORTED_FAILURE_DURATION_MS;
  const hasTraveled =
    activeRules.some(({ rule }) => rule.areaType === 'nearMe') &&
    positionTimeZone !== null &&
    positionTimeZone !== timeZone;

  const presenceByKind: Partial<Record<AlertIssueKind, boolean>> = {
    rulesUnreadable: context.areRulesUnreadable,
    notificationsOff: hasActiveRule && context.areNotificationsOff,
    checksFailing: hasActiveRule && isFailing,
    backgroundBlocked: hasActiveRule && !context.isBackgroundAllowed,
    timeZoneChanged: hasTraveled,
  };

  return ALERT_ISSUE_KINDS.flatMap(kind => {
    const stoppedRules = resolvedRules.filter(item => getRuleIssueKind(item) === kind);
    const keys = presenceByKind[kind] ? [kind] : stoppedRules.map(({ rule }) => rule.id);
    return keys.length > 0 ? { kind, keys } : [];
  });
}

/** The issues with a key that is not among `knownKeys`. */
export function findNewIssues(
  issues: readonly AlertIssue[],
  knownKeys: readonly string[],
): AlertIssue[] {
  return issues.filter(({ keys }) => keys.some(key => !knownKeys.includes(key)));
}
