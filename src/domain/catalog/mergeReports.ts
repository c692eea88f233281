import { runToCompletion } from '@/scheduling/steps';

import { type QuakeEvent, type Report } from '../quakeEvent';
import { EventMerger } from './EventMerger';

/** The events of `reports`, newest first. */
export function mergeReports(reports: readonly Report[]): QuakeEvent[] {
  const merger = new EventMerger();
  reports.forEach(report => merger.addReport(report));
  runToCompletion(merger.mergeChanges());
  return merger.events.slice();
}
