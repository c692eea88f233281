import { compareStrongestFirst } from '../quakeEvent';
import type { PendingAlert } from './pendingAlerts';

const MAX_SEPARATE_ALERT_COUNT = 3;

/** The alerts of one notification, strongest first. More than one makes it a summary. */
export type AlertBatch = PendingAlert[];

/** Splits the alerts that are due in one check into notifications. */
export function groupAlerts(alerts: readonly PendingAlert[]): AlertBatch[] {
  const sortedAlerts = [...alerts].sort((first, second) =>
    compareStrongestFirst(first.report, second.report),
  );
  const deferredAlerts = sortedAlerts.filter(alert => alert.wasDeferred);
  const newAlerts = sortedAlerts.filter(alert => !alert.wasDeferred);

  if (newAlerts.length > 0 && sortedAlerts.length > MAX_SEPARATE_ALERT_COUNT) {
    return [sortedAlerts.slice(0, 1), sortedAlerts.slice(1)];
  }
  const separateBatches = newAlerts.map(alert => [alert]);
  return deferredAlerts.length > 0 ? [deferredAlerts, ...separateBatches] : separateBatches;
}
