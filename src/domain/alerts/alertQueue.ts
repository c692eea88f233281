import {
  compareStrongestFirst,
  countEventsAfter,
  getEventReports,
  type QuakeEvent,
  type Report,
} from '../quakeEvent';
import {
  recordUnsentAlerts,
  updateLogEvents,
  type AlertLog,
  type HistoryEntry,
  type NotifiedEvent,
  type QueuedAlert,
} from './alertLog';
import { findCriteriaAt, getCriteria, MAX_ALERT_AGE_MS, type AlertRule } from './alertRule';
import type { MatchCache } from './MatchCache';
import { isInQuietHours, isQuietException } from './quietHours';
import { getAreaCenter, listWatchedSites, resolveArea, type AreaContext } from './ruleArea';
import { isEarthquake, isMatchingReport } from './ruleMatching';
import type { ActiveRule } from './ruleStatus';
import { getAlertReport, getReportIds, isSameEarthquake, type TrackedEvent } from './trackedEvent';

const ORIGIN_FIELDS = ['magnitude', 'latitude', 'longitude', 'depthKm'] as const;

export interface AlertQuery {
  /** Newest first. */
  events: readonly QuakeEvent[];
  activeRules: readonly ActiveRule[];
  areaContext: AreaContext;
  nowUtc: number;
  /** "HH:mm" on the device. */
  timeOfDay: string;
}

interface RuleMatch extends ActiveRule {
  report: Report;
}

export function isExpired({ event }: TrackedEvent, nowUtc: number): boolean {
  return nowUtc - event.timeUtc > MAX_ALERT_AGE_MS;
}

/** False for a report that is too old, or that `rule` did not cover at its origin time. */
function isEligibleReport(report: Report, rule: AlertRule, query: AlertQuery): boolean {
  const criteria = findCriteriaAt(rule, report.timeUtc);
  if (!criteria || query.nowUtc - report.timeUtc > MAX_ALERT_AGE_MS) {
    return false;
  }
  const area = resolveArea(criteria, query.areaContext);
  return area !== null && isMatchingReport(report, criteria.magMin, area);
}

function isMatchDue({ rule, area, report }: RuleMatch, query: AlertQuery): boolean {
  return (
    !isInQuietHours(rule, query.timeOfDay) ||
    (rule.hasQuietException && isQuietException(report, area, listWatchedSites(query.areaContext)))
  );
}

/** Null if no rule has yet to notify `event`. */
function createAlert(
  event: QuakeEvent,
  log: AlertLog,
  recordedRuleIds: readonly string[],
  query: AlertQuery,
): QueuedAlert | null {
  const queuedAlert = log.queue.find(alert => isSameEarthquake(alert, event));
  const entries = log.history.filter(entry => isSameEarthquake(entry, event));
  const tracked = queuedAlert ?? entries.at(0);
  const notifiedRuleIds = [...recordedRuleIds, ...entries.flatMap(entry => entry.notifiedRuleIds)];
  const reports = getEventReports(event);
  if (tracked?.reportId === event.mergedWith) {
    // The tracked report stays the same for as long as it matches.
    reports.reverse();
  }

  const matches = query.activeRules.flatMap(activeRule => {
    const { rule, area } = activeRule;
    const isPending = (report: Report): boolean =>
      queuedAlert?.pendingRuleIds.includes(rule.id) ||
      (!notifiedRuleIds.includes(rule.id) && isEligibleReport(report, rule, query));
    const report = reports.find(
      item => isMatchingReport(item, rule.magMin, area) && isPending(item),
    );
    return report ? { ...activeRule, report } : [];
  });
  if (matches.length === 0 || !isEarthquake(event)) {
    return null;
  }

  const dueMatches = matches.filter(match => isMatchDue(match, query));
  const isDue = dueMatches.length > 0;
  const candidates = isDue ? dueMatches : matches;
  // A rule with a center takes precedence, since it makes the event a nearby one.
  const { rule, report } = candidates.find(({ area }) => getAreaCenter(area)) ?? candidates[0];
  return {
    id: tracked?.id ?? report.id,
    reportId: report.id,
    event,
    firstMagnitude: tracked?.firstMagnitude ?? report.magnitude,
    isWithdrawn: false,
    rule: { name: rule.name, ...getCriteria(rule) },
    pendingRuleIds: matches.map(match => match.rule.id),
    isDue,
    wasDeferred: !isDue || (queuedAlert?.wasDeferred ?? false),
  };
}

function isRevised(entry: HistoryEntry, previousEntry: HistoryEntry): boolean {
  const report = getAlertReport(entry);
  const previousReport = getAlertReport(previousEntry);
  return ORIGIN_FIELDS.some(field => report[field] !== previousReport[field]);
}

/** Updates the events of `log`, and queues each revised member of a swarm to be judged again. */
function applyRevisions(log: AlertLog, { events, nowUtc }: AlertQuery): AlertLog {
  const { queue, history } = updateLogEvents(log, events);
  const revisedAlerts = history
    .filter(
      (entry, index) => entry.delivery?.kind === 'swarm' && isRevised(entry, log.history[index]),
    )
    .filter(entry => !queue.some(({ id }) => id === entry.id))
    .map(entry => ({
      ...entry,
      pendingRuleIds: entry.notifiedRuleIds,
      isDue: true,
      wasDeferred: false,
    }));
  const alerts = [...queue, ...revisedAlerts];
  const endedAlerts = alerts.filter(
    alert => alert.isWithdrawn || (!alert.wasDeferred && isExpired(alert, nowUtc)),
  );
  return recordUnsentAlerts({ queue: alerts, history }, endedAlerts, nowUtc);
}

/** Returns a function that lists the rules with a `NotifiedEvent` for any report of an event. */
function indexNotifiedEvents(records: readonly NotifiedEvent[]): (event: QuakeEvent) => string[] {
  const ruleIdsByReportId = new Map<string, string[]>();
  for (const { eventId, ruleId } of records) {
    const ruleIds = ruleIdsByReportId.get(eventId) ?? [];
    ruleIds.push(ruleId);
    ruleIdsByReportId.set(eventId, ruleIds);
  }
  return event =>
    getEventReports(event)
      .flatMap(getReportIds)
      .flatMap(id => ruleIdsByReportId.get(id) ?? []);
}

/** Returns the log with current events, and with a queue of exactly what has yet to be notified. */
export function updateQueue(
  previousLog: AlertLog,
  notifiedEvents: readonly NotifiedEvent[],
  query: AlertQuery,
  matchCache: MatchCache,
): AlertLog {
  const { events, activeRules, nowUtc } = query;
  const log = applyRevisions(previousLog, query);
  const getRecordedRuleIds = indexNotifiedEvents(notifiedEvents);
  matchCache.setRules(activeRules);
  const newMatches = events
    .slice(0, countEventsAfter(events, nowUtc - MAX_ALERT_AGE_MS))
    .filter(event => {
      const ruleIds = matchCache.getMatchingRuleIds(event);
      const recordedRuleIds = ruleIds.length > 0 ? getRecordedRuleIds(event) : [];
      return ruleIds.some(id => !recordedRuleIds.includes(id));
    });
  // A deferred event can be older than `MAX_ALERT_AGE_MS`, or not loaded at all.
  const candidates = new Set([...log.queue.map(alert => alert.event), ...newMatches]);

  const queue: QueuedAlert[] = [];
  for (const event of [...candidates].sort(compareStrongestFirst)) {
    const alert = createAlert(event, log, getRecordedRuleIds(event), query);
    if (alert && !queue.some(other => other.id === alert.id || isSameEarthquake(other, event))) {
      queue.push(alert);
    }
  }
  return { queue, history: log.history };
}
