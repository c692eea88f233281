import { shallow } from 'zustand/vanilla/shallow';

import {
  addNotifiedEvents,
  EMPTY_LOG,
  findNotificationEntries,
  needsCorrection,
  recordCorrection,
  recordSentAlerts,
  recordUnsentAlerts,
  recordWithdrawals,
  type AlertLog,
  type NotificationIdentity,
  type NotifiedEvent,
  type QueuedAlert,
} from '@/domain/alerts/alertLog';
import { isExpired, updateQueue, type AlertQuery } from '@/domain/alerts/alertQueue';
import { MatchCache } from '@/domain/alerts/MatchCache';
import { planNotifications, type PlannedNotification } from '@/domain/alerts/notificationPlan';
import { getAlertReport } from '@/domain/alerts/trackedEvent';
import type { Report } from '@/domain/quakeEvent';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import type { NotificationChannel } from '@/services/notifier';
import { ALERT_LOG_RECORD, NOTIFIED_EVENT_RECORD } from '@/storage/records/alertRecords';

import type { AlertEnvironment } from './alertEnvironment';
import { createAlertMessage, getAlertChannel } from './notificationMessages';

/** A report within these ages is one that the previous background check cannot have seen. */
const NEW_REPORT = { maxUpdateAgeMs: 25 * MINUTE_MS, maxOriginAgeMs: 2 * HOUR_MS };

interface DispatchOptions {
  allowedChannels: readonly NotificationChannel[];
  /** True while a refresh could still reveal that a deferred event was withdrawn. */
  holdsDeferredAlerts: boolean;
}

function hasNewReport(alert: QueuedAlert, nowUtc: number): boolean {
  const { updatedUtc, timeUtc } = getAlertReport(alert);
  return (
    nowUtc - updatedUtc <= NEW_REPORT.maxUpdateAgeMs &&
    nowUtc - timeUtc <= NEW_REPORT.maxOriginAgeMs
  );
}

/**
 * Owns the queue and the history. A match is stored in the queue, then sent, and only then moved
 * to the history, so a failure or a kill at any point loses nothing.
 */
export class AlertDispatcher {
  log: AlertLog;
  private notifiedEvents: readonly NotifiedEvent[];
  private readonly matchCache = new MatchCache();

  constructor(private readonly environment: AlertEnvironment) {
    this.log = environment.records.readRecord(ALERT_LOG_RECORD) ?? EMPTY_LOG;
    this.notifiedEvents = environment.records.readList(NOTIFIED_EVENT_RECORD);
  }

  recordWithdrawals(reports: readonly Report[]): void {
    this.saveLog(recordWithdrawals(this.log, reports));
  }

  /** Calls must not overlap. Rejects if the notifier fails; the next call sends the rest. */
  async dispatchAlerts(query: AlertQuery, options: DispatchOptions): Promise<void> {
    const { nowUtc, areaContext } = query;
    const log = updateQueue(this.log, this.notifiedEvents, query, this.matchCache);
    const dueAlerts = log.queue.filter(
      alert => alert.isDue && !(alert.wasDeferred && options.holdsDeferredAlerts),
    );
    const isAllowed = (alert: QueuedAlert): boolean =>
      options.allowedChannels.includes(getAlertChannel(alert, areaContext));
    const expiredAlerts = dueAlerts.filter(alert => !isAllowed(alert) && isExpired(alert, nowUtc));
    this.saveLog(recordUnsentAlerts(log, expiredAlerts, nowUtc));

    await this.sendAlerts(dueAlerts.filter(isAllowed), query);
    await this.sendCorrections();
  }

  private async sendAlerts(alerts: readonly QueuedAlert[], query: AlertQuery): Promise<void> {
    if (alerts.length === 0) {
      return;
    }
    await this.environment.loadGazetteer();
    const displayedIds = await this.environment.services.notifier.getDisplayedIds();
    const { history } = this.log;
    for (const plan of planNotifications(alerts, { ...query, history, displayedIds })) {
      await this.sendNotification(plan, displayedIds.includes(plan.notificationId), query.nowUtc);
      const previous = history.find(({ id }) => id === plan.alerts[0].id)?.delivery;
      if (previous && previous.notificationId !== plan.notificationId) {
        // The event has left that summary.
        await this.rewriteNotification(previous);
      }
    }
  }

  private async sendNotification(
    plan: PlannedNotification,
    isDisplayed: boolean,
    nowUtc: number,
  ): Promise<void> {
    const { records, services, getInputs } = this.environment;
    const { notificationId: id, kind, alerts } = plan;
    const recordedCount = findNotificationEntries(this.log, id).length;
    const entries = findNotificationEntries(recordSentAlerts(this.log, alerts, plan, nowUtc), id);
    const message = createAlertMessage(kind, entries, getInputs());
    // With storage full, nothing tells whether an earlier process sent a dismissed notification.
    const mayBeRepeat =
      records.hasPendingWrites() && !alerts.some(alert => hasNewReport(alert, nowUtc));
    const isUnrecordedRepeat = isDisplayed && recordedCount === 0;
    const isDismissedSummary = kind === 'swarm' && !isDisplayed && entries.length === recordedCount;

    if (message && !isDismissedSummary) {
      await services.notifier.scheduleNotification({
        ...message,
        id,
        channel: mayBeRepeat && !isDisplayed ? 'silent' : message.channel,
        isSilent: kind === 'swarm' || mayBeRepeat || isUnrecordedRepeat,
      });
    }
    this.saveLog(recordSentAlerts(this.log, alerts, plan, nowUtc));
    this.notifiedEvents = addNotifiedEvents(this.notifiedEvents, alerts, nowUtc);
    records.writeList(NOTIFIED_EVENT_RECORD, this.notifiedEvents);
  }

  private async sendCorrections(): Promise<void> {
    const deliveries = this.log.history
      .filter(needsCorrection)
      .flatMap(entry => entry.delivery ?? []);
    const deliveriesById = new Map(deliveries.map(delivery => [delivery.notificationId, delivery]));
    for (const delivery of deliveriesById.values()) {
      await this.rewriteNotification(delivery);
    }
  }

  /** Silently brings the notification up to date, if it is still displayed. */
  private async rewriteNotification({
    notificationId: id,
    kind,
  }: NotificationIdentity): Promise<void> {
    const { notifier } = this.environment.services;
    await this.environment.loadGazetteer();
    if ((await notifier.getDisplayedIds()).includes(id)) {
      const entries = findNotificationEntries(this.log, id);
      const message = createAlertMessage(kind, entries, this.environment.getInputs());
      await (message
        ? notifier.scheduleNotification({ ...message, id, isSilent: true })
        : notifier.cancelNotification(id));
    }
    this.saveLog(recordCorrection(this.log, id));
  }

  private saveLog(log: AlertLog): void {
    // Each check builds the queue anew, while an unchanged history entry keeps its identity.
    const isUnchanged =
      shallow(log.history, this.log.history) &&
      JSON.stringify(log.queue) === JSON.stringify(this.log.queue);
    if (!isUnchanged) {
      this.log = log;
      this.environment.records.writeRecord(ALERT_LOG_RECORD, log);
    }
  }
}
