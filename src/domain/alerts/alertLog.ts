import { findEventOfReport } from '../catalog/mergeReports';
import type { QuakeEvent } from '../quakeEvent';
import { DAY_MS } from '../time';
import { getReportIds, toAlertReport, type AlertReport } from './alertReport';
import type { PendingAlert } from './pendingAlerts';

/** Well beyond the 24 h after which an event no longer alerts, to allow for clock changes. */
const NOTIFIED_EVENT_RETENTION_MS = 3 * DAY_MS;

export const MAX_HISTORY_LENGTH = 200;

export const HISTORY_STATUSES = ['sent', 'deferred', 'withdrawn'] as const;

export interface NotifiedEvent {
  /**
   * The id of the one report that was notified. Its partner is not recorded: the pair can be
   * wrong until a later report arrives, and the partner's own event would then never alert.
   */
  eventId: string;
  ruleId: string;
  sentAt: number;
}

export interface HistoryEntry {
  report: AlertReport;
  status: (typeof HISTORY_STATUSES)[number];
  ruleIds: string[];
  /** The rule that the notification names. The entry outlives the rule. */
  ruleName: string;
}

export interface AlertLog {
  notifiedEvents: readonly NotifiedEvent[];
  /** One entry per report, newest event first. */
  history: readonly HistoryEntry[];
}

function createEntry(alert: PendingAlert, status: HistoryEntry['status']): HistoryEntry {
  const { report, rule, ruleIds } = alert;
  return { report: toAlertReport(report), status, ruleIds, ruleName: rule.name };
}

function upsertEntries(
  history: readonly HistoryEntry[],
  entries: readonly HistoryEntry[],
): HistoryEntry[] {
  const replacedIds = new Set(entries.flatMap(entry => getReportIds(entry.report)));
  return [...entries, ...history.filter(entry => !replacedIds.has(entry.report.id))]
    .sort((first, second) => second.report.timeUtc - first.report.timeUtc)
    .filter((entry, index) => index < MAX_HISTORY_LENGTH || entry.status === 'deferred');
}

/** One record per rule of each sent entry in `entries`. */
export function createNotifiedEvents(
  entries: readonly HistoryEntry[],
  sentAt: number,
): NotifiedEvent[] {
  return entries
    .filter(entry => entry.status === 'sent')
    .flatMap(({ report, ruleIds }) =>
      ruleIds.map(ruleId => ({ eventId: report.id, ruleId, sentAt })),
    );
}

/** Also prunes the records that are too old to prevent a repeat. */
export function recordSentAlerts(
  log: AlertLog,
  alerts: readonly PendingAlert[],
  nowUtc: number,
): AlertLog {
  const entries = alerts.map(alert => createEntry(alert, 'sent'));
  return {
    notifiedEvents: [
      ...log.notifiedEvents.filter(({ sentAt }) => nowUtc - sentAt <= NOTIFIED_EVENT_RETENTION_MS),
      ...createNotifiedEvents(entries, nowUtc),
    ],
    history: upsertEntries(log.history, entries),
  };
}

/** Replaces the deferred entries, so an event that no longer matches a rule stops waiting. */
export function recordDeferredAlerts(log: AlertLog, alerts: readonly PendingAlert[]): AlertLog {
  const otherEntries = log.history.filter(entry => entry.status !== 'deferred');
  if (alerts.length === 0 && otherEntries.length === log.history.length) {
    return log;
  }
  const entries = alerts.map(alert => createEntry(alert, 'deferred'));
  return { ...log, history: upsertEntries(otherEntries, entries) };
}

/** Moves the records of the withdrawn `report` to `partner`, or marks its entry withdrawn. */
export function recordWithdrawal(
  log: AlertLog,
  report: AlertReport,
  partner: AlertReport | null,
): AlertLog {
  const withdrawnIds = getReportIds(report);
  const isWithdrawnRecord = ({ eventId }: NotifiedEvent): boolean => withdrawnIds.includes(eventId);
  const entry = log.history.find(other => withdrawnIds.includes(other.report.id));
  let { notifiedEvents, history } = log;

  if (partner && notifiedEvents.some(isWithdrawnRecord)) {
    notifiedEvents = notifiedEvents.map(record =>
      isWithdrawnRecord(record) ? { ...record, eventId: partner.id } : record,
    );
  }
  if (entry) {
    const changedEntry: HistoryEntry = partner
      ? { ...entry, report: toAlertReport(partner) }
      : { ...entry, status: 'withdrawn' };
    history = upsertEntries(
      history.filter(other => other !== entry),
      [changedEntry],
    );
  }
  return { notifiedEvents, history };
}

/** Marks a withdrawn entry as sent again when its notified report is back in `events`. */
export function revertWithdrawals(log: AlertLog, events: readonly QuakeEvent[]): AlertLog {
  const isRestored = ({ status, report }: HistoryEntry): boolean =>
    status === 'withdrawn' &&
    findEventOfReport(events, report) !== undefined &&
    log.notifiedEvents.some(({ eventId }) => eventId === report.id);

  if (!log.history.some(isRestored)) {
    return log;
  }
  return {
    ...log,
    history: log.history.map(entry => (isRestored(entry) ? { ...entry, status: 'sent' } : entry)),
  };
}
