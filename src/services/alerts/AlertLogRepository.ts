import {
  addNotifiedEvents,
  compareNewestFirst,
  EMPTY_LOG,
  MAX_HISTORY_LENGTH,
  recordWithdrawals,
  type AlertLog,
  type HistoryEntry,
  type NotifiedEvent,
  type QueuedAlert,
} from '@/domain/alerts/alertLog';
import type { TrackedEvent } from '@/domain/alerts/trackedEvent';
import type { Report } from '@/domain/quakeEvent';
import { HOUR_MS } from '@/domain/time';
import { mapInSteps, type Steps } from '@/scheduling/steps';
import {
  ALERT_LOG_RECORD,
  encodeTrackedEvent,
  HISTORY_OVERFLOW_RECORDS,
  NOTIFIED_EVENT_RECORD,
} from '@/storage/records/alertRecords';
import type { RecordStorage } from '@/storage/RecordStorage';

interface StoredLog extends AlertLog {
  /** One list per member of `HISTORY_OVERFLOW_RECORDS`. */
  overflow: readonly (readonly HistoryEntry[])[];
}

/**
 * Sets the older members of a large swarm apart, so that a new one does not rewrite them all.
 * Their notification is silent, so a kill between two writes can repeat no sound.
 */
function splitLog({ queue, history: entries }: AlertLog): StoredLog {
  const history: HistoryEntry[] = [];
  const overflow = HISTORY_OVERFLOW_RECORDS.map((): HistoryEntry[] => []);
  entries.forEach((entry, index) => {
    if (index >= MAX_HISTORY_LENGTH && entry.delivery?.kind === 'swarm') {
      overflow[Math.floor(entry.event.timeUtc / HOUR_MS) % overflow.length].push(entry);
    } else {
      history.push(entry);
    }
  });
  return { queue, history, overflow };
}

/** After a kill between two writes, an entry can be in both `history` and `overflow`. */
function joinLog({ queue, history, overflow }: StoredLog): AlertLog {
  const entriesById = new Map([...history, ...overflow.flat()].map(entry => [entry.id, entry]));
  return { queue, history: [...entriesById.values()].sort(compareNewestFirst) };
}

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

function isSameLog(first: AlertLog, second: AlertLog): boolean {
  return hasSameEntries(first.queue, second.queue) && hasSameEntries(first.history, second.history);
}

/** The stored queue, history and `NotifiedEvent` records. */
export class AlertLogRepository {
  log: AlertLog;
  notifiedEvents: readonly NotifiedEvent[];
  private storedOverflow: StoredLog['overflow'];
  /** The running check read its events before these reports were withdrawn. */
  private newWithdrawals: readonly Report[] = [];

  constructor(private readonly records: RecordStorage) {
    const { queue, history } = records.readRecord(ALERT_LOG_RECORD) ?? EMPTY_LOG;
    this.storedOverflow = HISTORY_OVERFLOW_RECORDS.map(record => records.readRecord(record) ?? []);
    this.log = joinLog({ queue, history, overflow: this.storedOverflow });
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
    if (isSameLog(log, this.log)) {
      return;
    }
    const { queue, history, overflow } = splitLog(log);
    // The overflow is written first, so that a kill cannot lose an entry that moves there.
    overflow.forEach((entries, index) => {
      if (!hasSameEntries(entries, this.storedOverflow[index])) {
        this.records.writeRecord(HISTORY_OVERFLOW_RECORDS[index], entries);
      }
    });
    this.records.writeRecord(ALERT_LOG_RECORD, { queue, history });
    this.storedOverflow = overflow;
    this.log = log;
  }
}
