import { compareNewestFirst, type AlertLog, type HistoryEntry } from './alertLog';
import type { TrackedEvent } from './trackedEvent';

export type AlertStatus = 'sent' | 'summarized' | 'deferred' | 'unsent' | 'withdrawn';

export interface HistoryItem extends TrackedEvent {
  status: AlertStatus;
}

function getEntryStatus({ isWithdrawn, delivery }: HistoryEntry): AlertStatus {
  if (isWithdrawn) {
    return 'withdrawn';
  }
  if (delivery === null) {
    return 'unsent';
  }
  return delivery.kind === 'swarm' ? 'summarized' : 'sent';
}

/** One item per earthquake, newest first. One that was sent stays sent while it is queued again. */
export function listHistoryItems({ history, queue }: AlertLog): HistoryItem[] {
  const itemsByEventId = new Map<string, HistoryItem>();
  for (const alert of queue) {
    itemsByEventId.set(alert.event.id, { ...alert, status: alert.isDue ? 'unsent' : 'deferred' });
  }
  for (const entry of history) {
    if (entry.delivery || !itemsByEventId.has(entry.event.id)) {
      itemsByEventId.set(entry.event.id, { ...entry, status: getEntryStatus(entry) });
    }
  }
  return [...itemsByEventId.values()].sort(compareNewestFirst);
}
