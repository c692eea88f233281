import { getEventReports, type QuakeEvent } from '../quakeEvent';
import { DAY_MS } from '../time';
import type { AlertLog } from './alertLog';
import { getReportIds, type AlertReport } from './alertReport';
import type { AlertRule } from './alertRule';
import { isInQuietHours } from './quietHours';
import type { RuleArea } from './ruleArea';
import { isEarthquake, isMatchingReport } from './ruleMatching';
import type { ActiveRule } from './ruleStatus';

const MAX_ALERT_AGE_MS = DAY_MS;

interface RuleMatch {
  rule: AlertRule;
  area: RuleArea;
  /** The report that satisfies `rule`; the primary one when both do. */
  report: AlertReport;
}

/** An event that has yet to be notified, and the match that its notification describes. */
export interface PendingAlert extends RuleMatch {
  /** Every matching rule that has not notified the event, those in quiet hours included. */
  ruleIds: string[];
  /** False while every matching rule is in quiet hours. */
  isDue: boolean;
  /** True if an earlier check deferred it. */
  wasDeferred: boolean;
}

export interface AlertQuery {
  /** Newest first. */
  events: readonly QuakeEvent[];
  activeRules: readonly ActiveRule[];
  log: AlertLog;
  nowUtc: number;
  /** "HH:mm" on the device. */
  timeOfDay: string;
}

interface Candidate {
  reports: AlertReport[];
  deferredRuleIds: string[];
}

/** The events that are recent enough to alert, and the deferred ones of any age. */
function findCandidates({ events, log, nowUtc }: AlertQuery): Candidate[] {
  const deferredEntries = log.history.filter(entry => entry.status === 'deferred');
  const unmatchedEntries = new Map(deferredEntries.map(entry => [entry.report.id, entry]));
  const deferredTimes = deferredEntries.map(entry => entry.report.timeUtc);
  const fromUtc = Math.min(nowUtc - MAX_ALERT_AGE_MS, ...deferredTimes);

  function takeDeferredRuleIds(reportId: string): string[] {
    const ruleIds = unmatchedEntries.get(reportId)?.ruleIds ?? [];
    unmatchedEntries.delete(reportId);
    return ruleIds;
  }

  const candidates: Candidate[] = [];
  for (const event of events) {
    if (event.timeUtc < fromUtc) {
      break;
    }
    const reports = getEventReports(event);
    const deferredRuleIds =
      unmatchedEntries.size > 0 ? reports.flatMap(getReportIds).flatMap(takeDeferredRuleIds) : [];
    if (isEarthquake(event)) {
      candidates.push({ reports, deferredRuleIds });
    }
  }
  // A background launch loads only recent days, so an older deferred event is not in `events`.
  for (const { report, ruleIds } of unmatchedEntries.values()) {
    candidates.push({ reports: [report], deferredRuleIds: ruleIds });
  }
  return candidates;
}

export function findPendingAlerts(query: AlertQuery): PendingAlert[] {
  const { activeRules, log, nowUtc, timeOfDay } = query;
  const notifiedKeys = new Set(
    log.notifiedEvents.map(({ ruleId, eventId }) => `${ruleId} ${eventId}`),
  );

  function isNotified(rule: AlertRule, reports: AlertReport[]): boolean {
    return reports.some(report =>
      getReportIds(report).some(id => notifiedKeys.has(`${rule.id} ${id}`)),
    );
  }

  const oldestUtc = nowUtc - MAX_ALERT_AGE_MS;

  function findMatches({ reports, deferredRuleIds }: Candidate): RuleMatch[] {
    const matches: RuleMatch[] = [];
    // Indexed loops: without a JIT, an iterator and a closure are allocated for each rule.
    for (let ruleIndex = 0; ruleIndex < activeRules.length; ruleIndex += 1) {
      const { rule, area } = activeRules[ruleIndex];
      for (let reportIndex = 0; reportIndex < reports.length; reportIndex += 1) {
        const report = reports[reportIndex];
        if (
          isMatchingReport(report, rule.magMin, area) &&
          report.timeUtc >= rule.activeSinceUtc &&
          (report.timeUtc >= oldestUtc || deferredRuleIds.includes(rule.id)) &&
          !isNotified(rule, reports)
        ) {
          matches.push({ rule, area, report });
          break;
        }
      }
    }
    return matches;
  }

  const candidates = activeRules.length > 0 ? findCandidates(query) : [];
  return candidates.flatMap(candidate => {
    const matches = findMatches(candidate);
    if (matches.length === 0) {
      return [];
    }
    const dueMatches = matches.filter(({ rule }) => !isInQuietHours(rule, timeOfDay));
    const isDue = dueMatches.length > 0;
    return {
      ...selectPrimaryMatch(isDue ? dueMatches : matches),
      ruleIds: matches.map(({ rule }) => rule.id),
      isDue,
      wasDeferred: candidate.deferredRuleIds.length > 0,
    };
  });
}

/** A rule with a radius takes precedence, since it makes the event a nearby one. */
function selectPrimaryMatch(matches: readonly RuleMatch[]): RuleMatch {
  return matches.find(({ area }) => area.kind === 'circle') ?? matches[0];
}
