import { Mutex } from 'async-mutex';

import { type AlertIssue } from '@/domain/alerts/alertIssues';
import type { AlertLog } from '@/domain/alerts/alertLog';
import type { AlertQuery } from '@/domain/alerts/alertQueue';
import type { AlertRule } from '@/domain/alerts/alertRule';
import { MatchCache } from '@/domain/alerts/MatchCache';
import { isInQuietHours, toTimeOfDay } from '@/domain/alerts/quietHours';
import { isActiveRule, resolveRules, type ResolvedRule } from '@/domain/alerts/ruleStatus';
import type { Report } from '@/domain/quakeEvent';
import { DAY_MS, getElapsedMs, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { getWallClockUtc } from '@/domain/timeZone';
import { createTimeSlicerUntil } from '@/scheduling/timeSlicing';
import { BACKGROUND_CONTEXT } from '@/services/agencies/requestContext';
import { BACKGROUND_CHECK_INTERVAL_MINUTES } from '@/services/backgroundScheduler';
import type { NotificationChannel, NotificationPermission } from '@/services/notifier';
import { ALERT_RULE_RECORD, type CheckStatus } from '@/storage/records/alertRecords';

import { AlertDispatcher } from './AlertDispatcher';
import type { AlertEnvironment } from './alertEnvironment';
import { AlertLogRepository } from './AlertLogRepository';
import { DeliveryMonitor } from './DeliveryMonitor';
import { createTestMessage } from './notificationMessages';
import { RuleRepository } from './RuleRepository';

/** A cold launch delays its check by seconds, which shortens the interval to the next check. */
const LAUNCH_TOLERANCE_MS = 30 * SECOND_MS;
const MIN_CHECK_INTERVAL_MS = BACKGROUND_CHECK_INTERVAL_MINUTES * MINUTE_MS - LAUNCH_TOLERANCE_MS;

const ENTITLEMENT_CHECK_INTERVAL_MS = DAY_MS;

export interface AlertSnapshot {
  /** In order of creation. */
  rules: readonly AlertRule[];
  resolvedRules: readonly ResolvedRule[];
  log: AlertLog;
  /** Null until it has been read. */
  permission: NotificationPermission | null;
  blockedChannels: readonly NotificationChannel[];
  checkStatus: CheckStatus;
  /** The most serious first. */
  issues: readonly AlertIssue[];
  /** True if the notifier failed in the last check. The next check tries again. */
  hasNotifierFailed: boolean;
}

export type TestNotificationResult = 'sent' | 'blocked' | 'failed';

/** The alert checks of both the foreground and the background. No method rejects. */
export class AlertService {
  readonly ruleRepository: RuleRepository;
  private readonly logRepository: AlertLogRepository;
  private readonly monitor: DeliveryMonitor;
  private readonly checkMutex = new Mutex();
  private readonly matchCache = new MatchCache();
  /** Aborts when the app leaves the foreground. */
  private foregroundSignal: AbortSignal | null = null;
  private readonly deviceLaunchUtc: number;
  private hasNotifierFailed = false;
  private isRefreshingInBackground = false;

  constructor(
    private readonly environment: AlertEnvironment,
    private readonly onChange: () => void,
  ) {
    this.ruleRepository = new RuleRepository(environment, () => {
      onChange();
      this.updateBackgroundSchedule();
      this.checkAlerts();
    });
    this.deviceLaunchUtc = environment.services.clock.getNowUtc();
    this.logRepository = new AlertLogRepository(environment.records);
    this.monitor = new DeliveryMonitor(environment, () => this.resolveRules());
  }

  getSnapshot(): AlertSnapshot {
    return {
      rules: this.ruleRepository.rules,
      resolvedRules: this.resolveRules(),
      log: this.logRepository.log,
      permission: this.monitor.permission,
      blockedChannels: this.monitor.blockedChannels,
      checkStatus: this.monitor.status,
      issues: this.monitor.getIssues(),
      hasNotifierFailed: this.hasNotifierFailed,
    };
  }

  /** Notifies the loaded events that are due. Checks run one at a time. */
  checkAlerts(withdrawnReports: readonly Report[] = []): Promise<void> {
    // Stored at once: the catalog next drops these reports, and reports no withdrawal twice.
    this.logRepository.recordWithdrawals(withdrawnReports);
    return this.checkMutex.runExclusive(async () => {
      this.ruleRepository.correctRuleStarts();
      this.hasNotifierFailed = !(await this.runLogged('send alerts', () => this.dispatchAlerts()));
      this.monitor.recordCheckOutcome();
      this.onChange();
    });
  }

  /** Runs checks in time slices. Call the returned function as the app leaves the foreground. */
  startTimeSlicing(): () => void {
    const controller = new AbortController();
    this.foregroundSignal = controller.signal;
    return () => controller.abort();
  }

  /** Reads what the system settings allow, without a prompt. */
  async refreshDeliveryStatus(): Promise<void> {
    await this.runLogged('read the notification settings', async () => {
      await this.environment.services.notifier.updateChannels();
      await this.monitor.readSystemSettings();
    });
    this.onChange();
  }

  /** Prompts only if the user has never answered. */
  async requestPermission(): Promise<void> {
    const { notifier } = this.environment.services;
    await this.runLogged('request the notification permission', async () => {
      if ((await notifier.getPermissionStatus()) === 'undetermined') {
        await notifier.requestPermission();
      }
    });
    await this.checkAlerts();
  }

  async sendTestNotification(): Promise<TestNotificationResult> {
    const notification = { ...createTestMessage(), id: 'test', isSilent: false };
    await this.requestPermission();
    if (!this.monitor.getAllowedChannels().includes(notification.channel)) {
      return 'blocked';
    }
    const isSent = await this.runLogged('send the test notification', () =>
      this.environment.services.notifier.scheduleNotification(notification),
    );
    return isSent ? 'sent' : 'failed';
  }

  /** Takes `issue` off Home and prevents its notification, until it recurs. */
  dismissIssue({ keys }: AlertIssue): void {
    const { dismissedIssueKeys, notifiedIssueKeys } = this.monitor.status;
    this.monitor.updateStatus({
      dismissedIssueKeys: [...dismissedIssueKeys, ...keys],
      notifiedIssueKeys: [...notifiedIssueKeys, ...keys],
    });
    this.onChange();
  }

  /** Schedules background checks while there is a rule to run or a loss of rules to report. */
  async updateBackgroundSchedule(): Promise<void> {
    const { records, services } = this.environment;
    const isNeeded =
      this.ruleRepository.rules.some(rule => rule.enabled) ||
      records.wasUnreadable(ALERT_RULE_RECORD);
    this.monitor.isBackgroundAllowed = await this.runLogged('schedule background checks', () =>
      isNeeded
        ? services.backgroundScheduler.startChecks(() => this.runBackgroundCheck())
        : services.backgroundScheduler.stopChecks(),
    );
    this.onChange();
  }

  private async runBackgroundCheck(): Promise<void> {
    const { services, getInputs, refreshLocationPermission, verifyEntitlement } = this.environment;
    const deviceNowUtc = services.clock.getNowUtc();
    if (
      getElapsedMs(this.monitor.status.backgroundStartUtc ?? 0, deviceNowUtc) <
      MIN_CHECK_INTERVAL_MS
    ) {
      return;
    }
    this.monitor.updateStatus({ backgroundStartUtc: deviceNowUtc });
    await this.runLogged('read the location permission', refreshLocationPermission);
    const isEntitlementStale =
      getElapsedMs(getInputs().entitlementVerifiedUtc, deviceNowUtc) >=
      ENTITLEMENT_CHECK_INTERVAL_MS;
    // In parallel, so that a slow app store cannot use up the time that the OS allows.
    await Promise.all([this.refreshAndCheckAlerts(), isEntitlementStale && verifyEntitlement()]);
    await this.runLogged('report stopped alerts', () =>
      this.monitor.notifyIssues({ isInQuietHours: this.getQuietRuleIds().length > 0 }),
    );
    this.onChange();
  }

  private async refreshAndCheckAlerts(): Promise<void> {
    if (this.resolveRules().some(isActiveRule)) {
      const quietRuleIds = this.getQuietRuleIds();
      const isDeferredAlertDue = this.logRepository.log.queue.some(
        alert => !alert.isDue && alert.pendingRuleIds.some(id => !quietRuleIds.includes(id)),
      );
      this.isRefreshingInBackground = true;
      await this.environment.refreshCatalog({ isFullReload: isDeferredAlertDue });
      this.isRefreshingInBackground = false;
      const { hasEveryAgencyFailed, nowUtc } = this.environment.getInputs();
      if (!hasEveryAgencyFailed) {
        this.monitor.updateStatus({ backgroundSuccessUtc: nowUtc });
      }
    }
    // Waits for the checks that the responses started, and sends deferred alerts, offline too.
    await this.checkAlerts();
  }

  private async dispatchAlerts(): Promise<void> {
    await this.monitor.readSystemSettings();
    const inputs = this.environment.getInputs();
    const query: AlertQuery = {
      events: inputs.events,
      activeRules: this.resolveRules().filter(isActiveRule),
      areaContext: inputs,
      nowUtc: inputs.nowUtc,
      timeOfDay: this.getTimeOfDay(),
      holdsDeferredAlerts: inputs.isRefreshing || this.isRefreshingInBackground,
    };
    const { environment, foregroundSignal } = this;
    const uptimeMs = getElapsedMs(this.deviceLaunchUtc, environment.services.clock.getNowUtc());
    const dispatcher = new AlertDispatcher(environment, this.logRepository, {
      query,
      matchCache: this.matchCache,
      allowedChannels: this.monitor.getAllowedChannels(),
      earlierProcessUtc: inputs.nowUtc - uptimeMs - MIN_CHECK_INTERVAL_MS,
      runSteps: foregroundSignal
        ? createTimeSlicerUntil(foregroundSignal)
        : BACKGROUND_CONTEXT.runSteps,
    });
    await dispatcher.dispatchAlerts();
  }

  private resolveRules(): ResolvedRule[] {
    const inputs = this.environment.getInputs();
    return resolveRules(this.ruleRepository.rules, inputs.tier, inputs);
  }

  /** Quiet hours follow the time that the device shows, even when it is wrong. */
  private getTimeOfDay(): string {
    const { clock, deviceLocale } = this.environment.services;
    return toTimeOfDay(getWallClockUtc(clock.getNowUtc(), deviceLocale.getTimeZone()));
  }

  private getQuietRuleIds(): string[] {
    const timeOfDay = this.getTimeOfDay();
    return this.ruleRepository.rules
      .filter(rule => rule.enabled && isInQuietHours(rule, timeOfDay))
      .map(rule => rule.id);
  }

  /** Resolves to false, and logs the error, if `run` fails. */
  private async runLogged(operation: string, run: () => Promise<void>): Promise<boolean> {
    try {
      await run();
      return true;
    } catch (error) {
      this.environment.services.logError(`Cannot ${operation}`, error);
      return false;
    }
  }
}
