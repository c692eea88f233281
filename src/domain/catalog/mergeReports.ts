import { runToCompletion } from '@/scheduling/steps';

import { findEventById, sliceEvents, type QuakeEvent, type Report } from '../quakeEvent';
import { EventMerger } from './EventMerger';
import { MAX_PAIR_INTERVAL_MS } from './pairCost';

/** The events of `reports`, newest first. */
export function mergeReports(reports: readonly Report[]): QuakeEvent[] {
  const merger = new EventMerger();
  reports.forEach(report => merger.addReport(report));
  runToCompletion(merger.mergeChanges());
  return merger.events.slice();
}

/** The event that has `report`, among those near its time. `events` are sorted newest first. */
export function findEventOfReport(
  events: readonly QuakeEvent[],
  { id, timeUtc }: Pick<Report, 'id' | 'timeUtc'>,
): QuakeEvent | undefined {
  const range = { fromUtc: timeUtc - MAX_PAIR_INTERVAL_MS, toUtc: timeUtc + MAX_PAIR_INTERVAL_MS };
  return findEventById(sliceEvents(events, range), id);
}
