import {
  ALERT_ISSUE_KINDS,
  findAlertIssues,
  findNewIssues,
  type AlertIssue,
} from '@/domain/alerts/alertIssues';
import type { ResolvedRule } from '@/domain/alerts/ruleStatus';
import {
  NOTIFICATION_CHANNELS,
  type NotificationChannel,
  type NotificationPermission,
} from '@/services/notifier';
import {
  ALERT_RULE_RECORD,
  CHECK_STATUS_RECORD,
  INITIAL_CHECK_STATUS,
  type CheckStatus,
} from '@/storage/records/alertRecords';

import type { AlertEnvironment } from './alertEnvironment';
import { createIssueMessage } from './notificationMessages';

/** Tracks whether alerts can reach the user, and which issues the user has been told of. */
export class DeliveryMonitor {
  /** Null until it has been read. */
  permission: NotificationPermission | null = null;
  blockedChannels: readonly NotificationChannel[] = [];
  /** False when the OS refused the background schedule. */
  isBackgroundAllowed = true;
  status: CheckStatus;

  constructor(
    private readonly environment: AlertEnvironment,
    private readonly getResolvedRules: () => readonly ResolvedRule[],
  ) {
    this.status = environment.records.readRecord(CHECK_STATUS_RECORD) ?? INITIAL_CHECK_STATUS;
  }

  async readSystemSettings(): Promise<void> {
    const { notifier } = this.environment.services;
    this.permission = await notifier.getPermissionStatus();
    this.blockedChannels = await notifier.getBlockedChannels();
  }

  /** Android accepts a notification that it is not allowed to show, so a sender must ask first. */
  getAllowedChannels(): NotificationChannel[] {
    return NOTIFICATION_CHANNELS.filter(
      channel => this.permission === 'granted' && !this.blockedChannels.includes(channel),
    );
  }

  getIssues(): AlertIssue[] {
    const { records, services, getInputs } = this.environment;
    const { nowUtc, lastSuccessUtc, positionTimeZone } = getInputs();
    const { firstFailureUtc } = this.status;
    return findAlertIssues({
      resolvedRules: this.getResolvedRules(),
      areRulesUnreadable: records.wasUnreadable(ALERT_RULE_RECORD),
      areNotificationsOff: this.permission === 'denied',
      isBackgroundAllowed: this.isBackgroundAllowed,
      failureDurationMs:
        firstFailureUtc === null ? null : nowUtc - (lastSuccessUtc ?? firstFailureUtc),
      positionTimeZone,
      timeZone: services.deviceLocale.getTimeZone(),
    });
  }

  updateStatus(changes: Partial<CheckStatus>): void {
    const status = { ...this.status, ...changes };
    if (JSON.stringify(status) !== JSON.stringify(this.status)) {
      this.status = status;
      this.environment.records.writeRecord(CHECK_STATUS_RECORD, status);
    }
  }

  /** Records whether the agencies respond, and clears resolved issues so that they can recur. */
  recordCheckOutcome(): void {
    const { nowUtc, lastSuccessUtc, hasEveryAgencyFailed } = this.environment.getInputs();
    const firstFailureUtc = this.status.firstFailureUtc ?? nowUtc;
    if (hasEveryAgencyFailed) {
      this.updateStatus({ firstFailureUtc });
    } else if (lastSuccessUtc !== null && lastSuccessUtc >= firstFailureUtc) {
      this.updateStatus({ firstFailureUtc: null });
    }
    const currentKeys = this.getIssues().flatMap(({ keys }) => keys);
    this.updateStatus({
      notifiedIssueKeys: this.status.notifiedIssueKeys.filter(key => currentKeys.includes(key)),
      dismissedIssueKeys: this.status.dismissedIssueKeys.filter(key => currentKeys.includes(key)),
    });
  }

  /** Sends one notification for each issue that has had none, and removes those that are resolved. */
  async notifyIssues({ isInQuietHours }: { isInQuietHours: boolean }): Promise<void> {
    const { records, services } = this.environment;
    const issues = this.getIssues();
    const displayedIds = await services.notifier.getDisplayedIds();
    for (const kind of ALERT_ISSUE_KINDS) {
      if (displayedIds.includes(kind) && !issues.some(issue => issue.kind === kind)) {
        await services.notifier.cancelNotification(kind);
      }
    }

    // With storage full, each new process finds the same issues new.
    const isSilent = isInQuietHours || records.hasPendingWrites();
    const channel = isSilent ? 'silent' : 'status';
    if (!this.getAllowedChannels().includes(channel)) {
      return;
    }
    for (const issue of findNewIssues(issues, this.status.notifiedIssueKeys)) {
      const message = createIssueMessage(issue);
      await services.notifier.scheduleNotification({
        ...message,
        id: issue.kind,
        channel,
        isSilent,
      });
      this.updateStatus({ notifiedIssueKeys: [...this.status.notifiedIssueKeys, ...issue.keys] });
    }
  }
}
