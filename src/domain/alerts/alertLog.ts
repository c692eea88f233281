import { mapInSteps, type Steps } from '@/scheduling/steps';

import { findEventById, type QuakeEvent, type Report } from '../quakeEvent';
import { DAY_MS, HOUR_MS } from '../time';
import { MAX_ALERT_AGE_MS } from './alertRule';
import {
  getAlertReport,
  getMagnitudeDifference,
  getReportIds,
  updateTrackedEvent,
  type TrackedEvent,
} from './trackedEvent';

export const MAX_HISTORY_LENGTH = 200;

/** Entries this recent stay beyond `MAX_HISTORY_LENGTH`, since summaries and duplicates need them. */
const RECENT_ENTRY_RETENTION_MS = MAX_ALERT_AGE_MS + HOUR_MS;

/** Well beyond `MAX_ALERT_AGE_MS`, to allow for clock changes. */
const NOTIFIED_EVENT_RETENTION_MS = 3 * DAY_MS;

/** The records only back up the history, and are written in one task. */
const MAX_NOTIFIED_EVENT_COUNT = 3000;

const MIN_CORRECTED_DIFFERENCE = 0.3;

/** `single` is a notification for one event. The others are summaries. */
export const NOTIFICATION_KINDS = ['single', 'swarm', 'quietHours'] as const;

export interface NotificationIdentity {
  notificationId: string;
  kind: (typeof NOTIFICATION_KINDS)[number];
}

export interface Delivery extends NotificationIdentity {
  sentUtc: number;
  /** The magnitude when the notification was last written. Null if the event was withdrawn. */
  magnitude: number | null;
}

export interface HistoryEntry extends TrackedEvent {
  notifiedRuleIds: string[];
  /** Null if the event expired or was withdrawn before it could be sent. */
  delivery: Delivery | null;
}

/** A match that waits for the notifier, or for the end of quiet hours. */
export interface QueuedAlert extends TrackedEvent {
  pendingRuleIds: string[];
  /** False while quiet hours defer it for each of `pendingRuleIds`. */
  isDue: boolean;
  wasDeferred: boolean;
}

/** An earthquake is in both lists when one rule has notified it and another is pending. */
export interface AlertLog {
  queue: readonly QueuedAlert[];
  /** Newest event first. */
  history: readonly HistoryEntry[];
}

export interface NotifiedEvent {
  eventId: string;
  ruleId: string;
  sentAt: number;
}

export const EMPTY_LOG: AlertLog = { queue: [], history: [] };

export function compareNewestFirst(first: TrackedEvent, second: TrackedEvent): number {
  return second.event.timeUtc - first.event.timeUtc;
}

/** Finds the earthquake by any id of its reports, or by the id that first matched. */
export function findTrackedEvent(log: AlertLog, reportId: string): TrackedEvent | undefined {
  return [...log.history, ...log.queue].find(
    ({ id, event }) => id === reportId || findEventById([event], reportId),
  );
}

export function* updateLogEvents(log: AlertLog, events: readonly QuakeEvent[]): Steps<AlertLog> {
  return {
    queue: yield* mapInSteps(log.queue, alert => updateTrackedEvent(alert, events)),
    history: yield* mapInSteps(log.history, entry => updateTrackedEvent(entry, events)),
  };
}

export function recordWithdrawals(log: AlertLog, reports: readonly Report[]): AlertLog {
  const withdrawnIds = new Set(reports.flatMap(getReportIds));
  function markEvent<Tracked extends TrackedEvent>(tracked: Tracked): Tracked {
    return withdrawnIds.has(tracked.reportId) ? { ...tracked, isWithdrawn: true } : tracked;
  }
  return reports.length === 0
    ? log
    : { queue: log.queue.map(markEvent), history: log.history.map(markEvent) };
}

function createUnsentEntry(alert: QueuedAlert): HistoryEntry {
  const { id, reportId, event, firstMagnitude, isWithdrawn, rule } = alert;
  const tracked = { id, reportId, event, firstMagnitude, isWithdrawn, rule };
  return { ...tracked, notifiedRuleIds: [], delivery: null };
}

/** Moves `alerts` from the queue to the history, as the entries that `createEntry` returns. */
function* moveToHistory(
  log: AlertLog,
  alerts: readonly QueuedAlert[],
  nowUtc: number,
  createEntry: (alert: QueuedAlert, previousEntry: HistoryEntry | undefined) => HistoryEntry,
): Steps<AlertLog> {
  const movedIds = new Set<string>();
  const entriesById = new Map<string, HistoryEntry>();
  for (const entry of log.history) {
    yield;
    entriesById.set(entry.id, entry);
  }
  for (const alert of alerts) {
    yield;
    movedIds.add(alert.id);
    entriesById.set(alert.id, createEntry(alert, entriesById.get(alert.id)));
  }
  const isRecent = ({ delivery, event }: HistoryEntry): boolean =>
    nowUtc - (delivery?.sentUtc ?? event.timeUtc) <= RECENT_ENTRY_RETENTION_MS;
  return {
    queue: log.queue.filter(({ id }) => !movedIds.has(id)),
    history: [...entriesById.values()]
      .sort(compareNewestFirst)
      .filter((entry, index) => index < MAX_HISTORY_LENGTH || isRecent(entry)),
  };
}

export function* recordUnsentAlerts(
  log: AlertLog,
  alerts: readonly QueuedAlert[],
  nowUtc: number,
): Steps<AlertLog> {
  return alerts.length === 0
    ? log
    : yield* moveToHistory(
        log,
        alerts,
        nowUtc,
        (alert, entry) => entry ?? createUnsentEntry(alert),
      );
}

function getCurrentMagnitude(tracked: TrackedEvent): number | null {
  return tracked.isWithdrawn ? null : getAlertReport(tracked).magnitude;
}

export function recordSentAlerts(
  log: AlertLog,
  alerts: readonly QueuedAlert[],
  { notificationId, kind }: NotificationIdentity,
  nowUtc: number,
): Steps<AlertLog> {
  return moveToHistory(log, alerts, nowUtc, (alert, entry) => {
    const sentUtc = (kind === 'swarm' && entry?.delivery?.sentUtc) || nowUtc;
    return {
      ...createUnsentEntry(alert),
      notifiedRuleIds: [...new Set([...(entry?.notifiedRuleIds ?? []), ...alert.pendingRuleIds])],
      delivery: { notificationId, kind, sentUtc, magnitude: getAlertReport(alert).magnitude },
    };
  });
}

/** Also prunes the records that are too old to prevent a repeat. */
export function* addNotifiedEvents(
  notifiedEvents: readonly NotifiedEvent[],
  alerts: readonly QueuedAlert[],
  nowUtc: number,
): Steps<NotifiedEvent[]> {
  const records = notifiedEvents.filter(
    ({ sentAt }) => nowUtc - sentAt <= NOTIFIED_EVENT_RETENTION_MS,
  );
  for (const { reportId, pendingRuleIds } of alerts) {
    yield;
    records.push(...pendingRuleIds.map(ruleId => ({ eventId: reportId, ruleId, sentAt: nowUtc })));
  }
  return records.slice(-MAX_NOTIFIED_EVENT_COUNT);
}

/** True if the event was withdrawn, restored or revised by 0.3 since its notification was written. */
export function needsCorrection(entry: HistoryEntry): boolean {
  if (entry.delivery === null) {
    return false;
  }
  const magnitude = getCurrentMagnitude(entry);
  return magnitude === null || entry.delivery.magnitude === null
    ? magnitude !== entry.delivery.magnitude
    : getMagnitudeDifference(magnitude, entry.delivery.magnitude) >= MIN_CORRECTED_DIFFERENCE;
}

export function* recordCorrection(log: AlertLog, notificationId: string): Steps<AlertLog> {
  const history = yield* mapInSteps(log.history, entry => {
    const { delivery } = entry;
    const magnitude = getCurrentMagnitude(entry);
    return delivery?.notificationId === notificationId && delivery.magnitude !== magnitude
      ? { ...entry, delivery: { ...delivery, magnitude } }
      : entry;
  });
  return { ...log, history };
}

export function findNotificationEntries(log: AlertLog, notificationId: string): HistoryEntry[] {
  return log.history.filter(({ delivery }) => delivery?.notificationId === notificationId);
}
