import { createNotifiedEvents, type AlertLog } from '@/domain/alerts/alertLog';
import { getTimeOfDay } from '@/domain/alerts/quietHours';
import { isActiveRule } from '@/domain/alerts/ruleStatus';
import { getLastSuccessAt } from '@/domain/catalog/catalogStatus';
import { AlertChecker, type CheckContext } from '@/services/alerts/AlertChecker';
import type { Withdrawal } from '@/services/catalog/EventCache';
import { HISTORY_ENTRY_RECORD, NOTIFIED_EVENT_RECORD } from '@/storage/records/alertRecords';
import type { RecordStorage } from '@/storage/RecordStorage';

import type { AlertsDependencies, AlertsSliceCreator } from '../alertsStore';

export interface CheckSlice {
  log: AlertLog;
  /** True if the last check could not send an alert. The next check tries again. */
  hasCheckFailed: boolean;
  /** Notifies the loaded events that are due. Never rejects. */
  checkAlerts: (withdrawals?: readonly Withdrawal[]) => Promise<void>;
}

function readLog(records: RecordStorage, nowUtc: number): AlertLog {
  const history = records.readList(HISTORY_ENTRY_RECORD);
  const notifiedEvents = records.readList(NOTIFIED_EVENT_RECORD);
  // If the stored records are unreadable, the history still tells which events were sent.
  return notifiedEvents.length > 0
    ? { history, notifiedEvents }
    : { history, notifiedEvents: createNotifiedEvents(history, nowUtc) };
}

export function createCheckSlice(dependencies: AlertsDependencies): AlertsSliceCreator<CheckSlice> {
  const { services, records, catalog, locale, location } = dependencies;
  const { clock, deviceLocale, notifier } = services;

  /** Never before the last response, so that a clock set back offline makes no event recent. */
  function getNowUtc(): number {
    const { fetchStates, getNowMs } = catalog.getState();
    return Math.max(getNowMs(), getLastSuccessAt(fetchStates) ?? -Infinity);
  }

  return (set, get) => {
    function getContext(): CheckContext {
      const timeZone = deviceLocale.getTimeZone();
      return {
        events: catalog.getState().events,
        activeRules: get().getResolvedRules().filter(isActiveRule),
        nowUtc: getNowUtc(),
        // Quiet hours follow the time that the device shows, even when it is wrong.
        timeOfDay: getTimeOfDay(clock.getNowMs(), timeZone),
        formatters: locale.getState().formatters,
        userPosition: location.getState().position,
      };
    }

    function saveLog(log: AlertLog): void {
      const { notifiedEvents, history } = get().log;
      if (log.notifiedEvents !== notifiedEvents) {
        records.writeList(NOTIFIED_EVENT_RECORD, log.notifiedEvents);
      }
      if (log.history !== history) {
        records.writeList(HISTORY_ENTRY_RECORD, log.history);
      }
      set({ log });
    }

    const checker = new AlertChecker({ notifier, getContext, getLog: () => get().log, saveLog });

    return {
      log: readLog(records, getNowUtc()),
      hasCheckFailed: false,

      checkAlerts: async withdrawals => {
        get().correctRuleStarts(getNowUtc());
        try {
          await checker.checkAlerts(withdrawals);
          set({ hasCheckFailed: false });
        } catch {
          set({ hasCheckFailed: true });
        }
      },
    };
  };
}
