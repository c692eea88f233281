import {
  addNotifiedEvents,
  EMPTY_LOG,
  recordWithdrawals,
  type AlertLog,
  type NotifiedEvent,
  type QueuedAlert,
} from '@/domain/alerts/alertLog';
import type { TrackedEvent } from '@/domain/alerts/trackedEvent';
import type { Report } from '@/domain/quakeEvent';
import { mapInSteps, type Steps } from '@/scheduling/steps';
import {
  ALERT_LOG_RECORD,
  encodeTrackedEvent,
  NOTIFIED_EVENT_RECORD,
} from '@/storage/records/alertRecords';
import type { RecordStorage } from '@/storage/RecordStorage';

/** Each check builds the queue anew, while an unchanged history entry keeps its identity. */
function hasSameEntries(first: readonly TrackedEvent[], second: readonly TrackedEvent[]): boolean {
  return (
    first.length === second.length &&
    first.every(
      (tracked, index) =>
        tracked === second[index] ||
        encodeTrackedEvent(tracked) === encodeTrackedEvent(second[index]),
    )
  );
}

/** The stored queue, history and `NotifiedEvent` records. */
export class AlertLogRepository {
  log: AlertLog;
  notifiedEvents: readonly NotifiedEvent[];
  /** The running check read its events before these reports were withdrawn. */
  private newWithdrawals: readonly Report[] = [];

  constructor(private readonly records: RecordStorage) {
    this.log = records.readRecord(ALERT_LOG_RECORD) ?? EMPTY_LOG;
    this.notifiedEvents = records.readList(NOTIFIED_EVENT_RECORD);
  }

  /** Call as a check reads its events. */
  startCheck(): void {
    this.newWithdrawals = [];
  }

  isCheckOutdated(): boolean {
    return this.newWithdrawals.length > 0;
  }

  /** The only change that can happen during a check. */
  recordWithdrawals(reports: readonly Report[]): void {
    this.newWithdrawals = [...this.newWithdrawals, ...reports];
    this.writeLog(recordWithdrawals(this.log, reports));
  }

  *saveLog(log: AlertLog): Steps {
    yield* mapInSteps([...log.queue, ...log.history], encodeTrackedEvent);
    this.writeLog(recordWithdrawals(log, this.newWithdrawals));
  }

  *saveNotifiedEvents(alerts: readonly QueuedAlert[], nowUtc: number): Steps {
    this.notifiedEvents = yield* addNotifiedEvents(this.notifiedEvents, alerts, nowUtc);
    this.records.writeList(NOTIFIED_EVENT_RECORD, this.notifiedEvents);
  }

  private writeLog(log: AlertLog): void {
    const { queue, history } = this.log;
    if (
      log !== this.log &&
      !(hasSameEntries(log.queue, queue) && hasSameEntries(log.history, history))
    ) {
      this.log = log;
      this.records.writeRecord(ALERT_LOG_RECORD, log);
    }
  }
}
