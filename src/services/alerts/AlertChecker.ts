import { Mutex } from 'async-mutex';

import { groupAlerts, type AlertBatch } from '@/domain/alerts/alertBatches';
import {
  recordDeferredAlerts,
  recordSentAlerts,
  recordWithdrawal,
  revertWithdrawals,
  type AlertLog,
} from '@/domain/alerts/alertLog';
import {
  findPendingAlerts,
  type AlertQuery,
  type PendingAlert,
} from '@/domain/alerts/pendingAlerts';
import type { Withdrawal } from '@/services/catalog/EventCache';
import type { Notifier } from '@/services/notifier';

import {
  createAlertMessage,
  createSummaryMessage,
  getAlertChannel,
  type MessageContext,
} from './notificationMessages';

export type CheckContext = Omit<AlertQuery, 'log'> & MessageContext;

interface AlertCheckerOptions {
  notifier: Notifier;
  getContext(): CheckContext;
  getLog(): AlertLog;
  saveLog(log: AlertLog): void;
}

/** The alert check of both the foreground and the background. Checks run one at a time. */
export class AlertChecker {
  private readonly mutex = new Mutex();
  private readonly pendingWithdrawals: Withdrawal[] = [];

  constructor(private readonly options: AlertCheckerOptions) {}

  /**
   * Rejects if the notifier fails. An alert is recorded only after the notifier has accepted it,
   * so the next check sends the rest.
   */
  checkAlerts(withdrawals: readonly Withdrawal[] = []): Promise<void> {
    // Queued outside the mutex: a check that already waits for it will see events that lack the
    // withdrawn reports, and would notify their partners.
    this.pendingWithdrawals.push(...withdrawals);
    return this.mutex.runExclusive(() => this.runCheck());
  }

  private async runCheck(): Promise<void> {
    const { getContext, getLog, saveLog } = this.options;
    let log = getLog();
    for (const { report, partner } of this.pendingWithdrawals.splice(0)) {
      log = recordWithdrawal(log, report, partner);
    }

    const context = getContext();
    log = revertWithdrawals(log, context.events);
    const alerts = findPendingAlerts({ ...context, log });
    // A deferred alert that is due stays deferred until it is sent, which waives its age limit.
    const deferredAlerts = alerts.filter(alert => !alert.isDue || alert.wasDeferred);
    saveLog(recordDeferredAlerts(log, deferredAlerts));

    const dueAlerts = alerts.filter(alert => alert.isDue);
    if (dueAlerts.length > 0) {
      await this.sendAlerts(dueAlerts, context);
    }
  }

  private async sendAlerts(alerts: readonly PendingAlert[], context: CheckContext): Promise<void> {
    const { notifier } = this.options;
    // Android accepts a notification that it is not allowed to show.
    if ((await notifier.getPermissionStatus()) !== 'granted') {
      return;
    }
    const blockedChannels = await notifier.getBlockedChannels();
    const allowedAlerts = alerts.filter(
      alert => !blockedChannels.includes(getAlertChannel(alert, context)),
    );
    for (const batch of groupAlerts(allowedAlerts)) {
      await this.sendBatch(batch, context);
    }
  }

  private async sendBatch(batch: AlertBatch, context: CheckContext): Promise<void> {
    const { notifier, getLog, saveLog } = this.options;
    const [alert] = batch;
    if (batch.length === 1) {
      await notifier.scheduleAlert(alert.report, alert.rule, createAlertMessage(alert, context));
    } else {
      const summaryId = `summary:${alert.report.id}`;
      await notifier.scheduleSummary(summaryId, createSummaryMessage(batch, context));
    }
    saveLog(recordSentAlerts(getLog(), batch, context.nowUtc));
  }
}
