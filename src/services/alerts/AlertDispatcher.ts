import {
  findNotificationEntries,
  needsCorrection,
  recordCorrection,
  recordSentAlerts,
  recordUnsentAlerts,
  type NotificationIdentity,
  type QueuedAlert,
} from '@/domain/alerts/alertLog';
import { isExpired, updateQueue, type AlertQuery } from '@/domain/alerts/alertQueue';
import type { MatchCache } from '@/domain/alerts/MatchCache';
import { planNotifications, type PlannedNotification } from '@/domain/alerts/notificationPlan';
import { getAlertReport } from '@/domain/alerts/trackedEvent';
import { MINUTE_MS } from '@/domain/time';
import { filterInSteps, type Steps } from '@/scheduling/steps';
import type { StepRunner } from '@/scheduling/timeSlicing';
import type { NotificationChannel } from '@/services/notifier';

import type { AlertEnvironment } from './alertEnvironment';
import type { AlertLogRepository } from './AlertLogRepository';
import { createAlertMessage, getAlertChannel } from './notificationMessages';

/** A later change to a report is taken for a revision, not for its publication. */
const MAX_PUBLICATION_DELAY_MS = 30 * MINUTE_MS;

interface DispatchOptions {
  query: AlertQuery;
  matchCache: MatchCache;
  allowedChannels: readonly NotificationChannel[];
  /** No earlier process ran a background check after this time. */
  earlierProcessUtc: number;
  runSteps: StepRunner;
}

function estimatePublicationUtc(alert: QueuedAlert): number {
  const { updatedUtc, timeUtc } = getAlertReport(alert);
  return Math.min(updatedUtc, timeUtc + MAX_PUBLICATION_DELAY_MS);
}

/**
 * Sends the notifications of one check. A match is stored in the queue, then sent, and only then
 * moved to the history, so a failure or a kill at any point loses nothing.
 */
export class AlertDispatcher {
  constructor(
    private readonly environment: AlertEnvironment,
    private readonly repository: AlertLogRepository,
    private readonly options: DispatchOptions,
  ) {}

  /** Checks must not overlap. Rejects if the notifier fails; the next check sends the rest. */
  async dispatchAlerts(): Promise<void> {
    this.repository.startCheck();
    const alerts = await this.options.runSteps(this.queueMatches());
    if (alerts.length > 0) {
      await this.sendAlerts(alerts);
    }
    await this.sendCorrections();
  }

  /** Returns the alerts to send now. */
  private *queueMatches(): Steps<QueuedAlert[]> {
    const { repository } = this;
    const { query, matchCache, allowedChannels } = this.options;
    const log = yield* updateQueue(repository.log, repository.notifiedEvents, query, matchCache);
    const dueAlerts = log.queue.filter(alert => alert.isDue);
    const isAllowed = (alert: QueuedAlert): boolean =>
      allowedChannels.includes(getAlertChannel(alert, query.areaContext));
    const expiredAlerts = yield* filterInSteps(
      dueAlerts,
      alert => isExpired(alert, query.nowUtc) && !isAllowed(alert),
    );
    yield* repository.saveLog(yield* recordUnsentAlerts(log, expiredAlerts, query.nowUtc));
    return yield* filterInSteps(dueAlerts, isAllowed);
  }

  private async sendAlerts(alerts: readonly QueuedAlert[]): Promise<void> {
    const { query, runSteps } = this.options;
    await this.environment.loadGazetteer();
    const displayedIds = await this.environment.services.notifier.getDisplayedIds();
    const { history } = this.repository.log;
    const plans = await runSteps(planNotifications(alerts, { ...query, history, displayedIds }));
    for (const plan of plans) {
      if (this.repository.isCheckOutdated()) {
        // The withdrawal has started another check, which sends the rest.
        return;
      }
      await this.sendNotification(plan, displayedIds.includes(plan.notificationId));
      const previous = history.find(({ id }) => id === plan.alerts[0].id)?.delivery;
      if (previous && previous.notificationId !== plan.notificationId) {
        // The event has left that summary.
        await this.rewriteNotification(previous);
      }
    }
  }

  private async sendNotification(plan: PlannedNotification, isDisplayed: boolean): Promise<void> {
    const { repository } = this;
    const { records, services, getInputs } = this.environment;
    const { query, earlierProcessUtc, runSteps } = this.options;
    const { notificationId: id, kind, alerts } = plan;
    const recordedCount = findNotificationEntries(repository.log, id).length;
    const sentLog = await runSteps(recordSentAlerts(repository.log, alerts, plan, query.nowUtc));
    const entries = findNotificationEntries(sentLog, id);
    const message = await runSteps(createAlertMessage(kind, entries, getInputs()));
    // With storage full, nothing tells whether an earlier process sent a dismissed notification.
    const mayBeRepeat =
      records.hasPendingWrites() &&
      alerts.every(alert => estimatePublicationUtc(alert) <= earlierProcessUtc);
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
    await runSteps(repository.saveLog(sentLog));
    await runSteps(repository.saveNotifiedEvents(alerts, query.nowUtc));
  }

  private async sendCorrections(): Promise<void> {
    const { history } = this.repository.log;
    const entries = await this.options.runSteps(filterInSteps(history, needsCorrection));
    const deliveries = entries.flatMap(entry => entry.delivery ?? []);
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
    const { repository } = this;
    const { services, getInputs, loadGazetteer } = this.environment;
    const { runSteps } = this.options;
    await loadGazetteer();
    if ((await services.notifier.getDisplayedIds()).includes(id)) {
      const entries = findNotificationEntries(repository.log, id);
      const message = await runSteps(createAlertMessage(kind, entries, getInputs()));
      await (message
        ? services.notifier.scheduleNotification({ ...message, id, isSilent: true })
        : services.notifier.cancelNotification(id));
    }
    const correctedLog = await runSteps(recordCorrection(repository.log, id));
    await runSteps(repository.saveLog(correctedLog));
  }
}
