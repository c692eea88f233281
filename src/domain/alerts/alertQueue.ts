import { filterInSteps, type Steps } from '@/scheduling/steps';

import { countEventsAfter, getEventReports, type QuakeEvent, type Report } from '../quakeEvent';
import { sortStrongestFirst } from '../sortStrongestFirst';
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
import { getAlertReport, getReportIds, type TrackedEvent } from './trackedEvent';
import { TrackedEventIndex } from './TrackedEventIndex';

const ORIGIN_FIELDS = ['magnitude', 'latitude', 'longitude', 'depthKm'] as const;

export interface AlertQuery {
  /** Newest first. */
  events: readonly QuakeEvent[];
  activeRules: readonly ActiveRule[];
  areaContext: AreaContext;
  nowUtc: number;
  /** "HH:mm" on the device. */
  timeOfDay: string;
  /** True while a refresh could still reveal that a deferred event was withdrawn. */
  holdsDeferredAlerts: boolean;
}

interface LogIndex {
  queue: TrackedEventIndex<QueuedAlert>;
  history: TrackedEventIndex<HistoryEntry>;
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
  logIndex: LogIndex,
  recordedRuleIds: readonly string[],
  query: AlertQuery,
): QueuedAlert | null {
  const queuedAlert = logIndex.queue.findEvents(event).at(0);
  const entries = logIndex.history.findEvents(event);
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
      item => isPending(item) && isMatchingReport(item, rule.magMin, area),
    );
    return report ? { ...activeRule, report } : [];
  });
  if (matches.length === 0 || !isEarthquake(event)) {
    return null;
  }

  const isHeld = query.holdsDeferredAlerts && queuedAlert?.isDue === false;
  const dueMatches = isHeld ? [] : matches.filter(match => isMatchDue(match, query));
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
  return (
    entry !== previousEntry &&
    ORIGIN_FIELDS.some(
      field => getAlertReport(entry)[field] !== getAlertReport(previousEntry)[field],
    )
  );
}

/** Updates the events of `log`, and queues each revised member of a swarm to be judged again. */
function* applyRevisions(log: AlertLog, { events, nowUtc }: AlertQuery): Steps<AlertLog> {
  const { queue, history } = yield* updateLogEvents(log, events);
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
  return yield* recordUnsentAlerts({ queue: alerts, history }, endedAlerts, nowUtc);
}

function* indexTrackedEvents<Tracked extends TrackedEvent>(
  trackedEvents: readonly Tracked[],
): Steps<TrackedEventIndex<Tracked>> {
  const index = new TrackedEventIndex<Tracked>();
  for (const tracked of trackedEvents) {
    yield;
    index.addEvent(tracked);
  }
  return index;
}

/** Returns a function that lists the rules with a `NotifiedEvent` for any report of an event. */
function* indexNotifiedEvents(
  records: readonly NotifiedEvent[],
): Steps<(event: QuakeEvent) => string[]> {
  const ruleIdsByReportId = new Map<string, string[]>();
  for (const { eventId, ruleId } of records) {
    yield;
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
export function* updateQueue(
  previousLog: AlertLog,
  notifiedEvents: readonly NotifiedEvent[],
  query: AlertQuery,
  matchCache: MatchCache,
): Steps<AlertLog> {
  const { events, activeRules, nowUtc } = query;
  const log = yield* applyRevisions(previousLog, query);
  const getRecordedRuleIds = yield* indexNotifiedEvents(notifiedEvents);
  matchCache.setRules(activeRules);
  const recentEvents = events.slice(0, countEventsAfter(events, nowUtc - MAX_ALERT_AGE_MS));
  const newMatches = yield* filterInSteps(activeRules.length > 0 ? recentEvents : [], event => {
    const ruleIds = matchCache.getMatchingRuleIds(event);
    const recordedRuleIds = ruleIds.length > 0 ? getRecordedRuleIds(event) : [];
    return ruleIds.some(id => !recordedRuleIds.includes(id));
  });
  // A deferred event can be older than `MAX_ALERT_AGE_MS`, or not loaded at all.
  const candidates = [...new Set([...log.queue.map(alert => alert.event), ...newMatches])];
  if (candidates.length === 0) {
    return log;
  }

  const logIndex = {
    queue: yield* indexTrackedEvents(log.queue),
    history: yield* indexTrackedEvents(log.history),
  };
  const alertsById = new Map<string, QueuedAlert>();
  const alertIndex = new TrackedEventIndex<QueuedAlert>();
  for (const event of yield* sortStrongestFirst(candidates)) {
    yield;
    const alert = createAlert(event, logIndex, getRecordedRuleIds(event), query);
    if (alert && !alertsById.has(alert.id) && alertIndex.findEvents(event).length === 0) {
      alertsById.set(alert.id, alert);
      alertIndex.addEvent(alert);
    }
  }
  return { queue: [...alertsById.values()], history: log.history };
}
