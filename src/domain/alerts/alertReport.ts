import type { Report } from '../quakeEvent';

/** The part of a report that an alert stores, so that it outlives the catalog's copy. */
export type AlertReport = Pick<
  Report,
  'id' | 'aliasIds' | 'source' | 'magnitude' | 'place' | 'latitude' | 'longitude' | 'timeUtc'
>;

export function toAlertReport(report: AlertReport): AlertReport {
  const { id, aliasIds, source, magnitude, place, latitude, longitude, timeUtc } = report;
  return { id, aliasIds, source, magnitude, place, latitude, longitude, timeUtc };
}

export function getReportIds(report: AlertReport): string[] {
  return [report.id, ...report.aliasIds];
}
