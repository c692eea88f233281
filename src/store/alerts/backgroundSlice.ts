import { isActiveRule, isStoppedRule } from '@/domain/alerts/ruleStatus';
import { DAY_MS, getElapsedMs, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { createStoppedRulesMessage } from '@/services/alerts/notificationMessages';
import { BACKGROUND_CHECK_INTERVAL_MINUTES } from '@/services/backgroundScheduler';
import {
  BACKGROUND_CHECK_RECORD,
  type BackgroundCheckRecord,
} from '@/storage/records/alertRecords';

import type { AlertsDependencies, AlertsSliceCreator } from '../alertsStore';

/** A cold launch starts its check seconds late, so the next, punctual one would seem early. */
const LAUNCH_TOLERANCE_MS = 30 * SECOND_MS;
const MIN_CHECK_INTERVAL_MS = BACKGROUND_CHECK_INTERVAL_MINUTES * MINUTE_MS - LAUNCH_TOLERANCE_MS;

const ENTITLEMENT_CHECK_INTERVAL_MS = DAY_MS;

export interface BackgroundSlice {
  /** False when the OS refused the schedule, as iOS does without Background App Refresh. */
  isBackgroundAllowed: boolean;
  lastBackgroundCheck: BackgroundCheckRecord | null;
  /** Schedules background checks while a rule is enabled, and cancels them otherwise. */
  updateBackgroundSchedule: () => Promise<void>;
}

export function createBackgroundSlice(
  dependencies: AlertsDependencies,
): AlertsSliceCreator<BackgroundSlice> {
  const { services, records, catalog, entitlement, location } = dependencies;
  const { backgroundScheduler, clock, notifier } = services;

  function hasElapsed(durationMs: number, sinceMs: number): boolean {
    return getElapsedMs(sinceMs, clock.getNowMs()) >= durationMs;
  }

  async function verifyEntitlementIfDue(): Promise<void> {
    const { lastVerifiedAt } = entitlement.getState().entitlement;
    if (hasElapsed(ENTITLEMENT_CHECK_INTERVAL_MS, lastVerifiedAt)) {
      await entitlement.getState().verifyEntitlement();
    }
  }

  return (set, get) => {
    function saveCheck(lastBackgroundCheck: BackgroundCheckRecord): void {
      records.writeRecord(BACKGROUND_CHECK_RECORD, lastBackgroundCheck);
      set({ lastBackgroundCheck });
    }

    async function checkAgencies(): Promise<void> {
      if (get().getResolvedRules().some(isActiveRule)) {
        await catalog.getState().refreshRecent();
        // Waits for the checks that the responses started, and sends deferred alerts when offline.
        await get().checkAlerts();
      }
    }

    async function notifyStoppedRules(check: BackgroundCheckRecord): Promise<void> {
      const stoppedRules = get()
        .getResolvedRules()
        .filter(isStoppedRule)
        .map(({ rule }) => rule);
      if (stoppedRules.some(rule => !check.stoppedRuleIds.includes(rule.id))) {
        await notifier.scheduleSummary('stoppedRules', createStoppedRulesMessage(stoppedRules));
      }
      saveCheck({ ...check, stoppedRuleIds: stoppedRules.map(rule => rule.id) });
    }

    async function runBackgroundCheck(): Promise<void> {
      const lastCheck = get().lastBackgroundCheck;
      if (lastCheck && !hasElapsed(MIN_CHECK_INTERVAL_MS, lastCheck.startedAt)) {
        return;
      }
      const check = {
        startedAt: clock.getNowMs(),
        stoppedRuleIds: lastCheck?.stoppedRuleIds ?? [],
      };
      saveCheck(check);

      await location.getState().refreshPermission();
      // In parallel, so that a slow app store cannot use up the time that the OS allows.
      await Promise.all([checkAgencies(), verifyEntitlementIfDue()]);
      await notifyStoppedRules(check);
    }

    return {
      isBackgroundAllowed: true,
      lastBackgroundCheck: records.readRecord(BACKGROUND_CHECK_RECORD) ?? null,

      updateBackgroundSchedule: async () => {
        try {
          if (get().rules.some(rule => rule.enabled)) {
            await backgroundScheduler.startChecks(runBackgroundCheck);
          } else {
            await backgroundScheduler.stopChecks();
          }
          set({ isBackgroundAllowed: true });
        } catch {
          set({ isBackgroundAllowed: false });
        }
      },
    };
  };
}
