import type { Coordinates } from './geodesy';
import type { TimeRange } from './time';

export const SOURCES = ['US', 'EU'] as const;
export type Source = (typeof SOURCES)[number];

export function mapSources<Value>(getValue: (source: Source) => Value): Record<Source, Value> {
  return { US: getValue('US'), EU: getValue('EU') };
}

/** `other` is any remaining type, natural or not. */
export const EVENT_KINDS = [
  'earthquake',
  'explosion',
  'landslide',
  'iceQuake',
  'eruption',
  'other',
] as const;
export type EventKind = (typeof EVENT_KINDS)[number];

/** USGS PAGER level. */
export type ImpactLevel = 'green' | 'yellow' | 'orange' | 'red';

export type ReviewStatus = 'automatic' | 'reviewed';

/** One agency's record of an event. */
export interface Report extends Coordinates {
  /** Source-prefixed: "us:us7000abcd" or "eu:20261010_0000417". */
  id: string;
  /** Other source-prefixed ids of the same report (USGS `ids`); excludes `id`. */
  aliasIds: readonly string[];
  source: Source;
  kind: EventKind;
  /** Rounded to one decimal at parsing. */
  magnitude: number;
  magType: string | null;
  place: string | null;
  depthKm: number | null;
  timeUtc: number;
  updatedUtc: number;
  url: string | null;
  feltReportCount: number | null;
  /** Highest intensity reported by the public (USGS `cdi`). */
  reportedIntensity: number | null;
  /** Highest modelled intensity (USGS `mmi`); 0 when the ShakeMap covers only sea. */
  modeledIntensity: number | null;
  impactLevel: ImpactLevel | null;
  reviewStatus: ReviewStatus | null;
  /** The event's USGS products (`types`), such as "shakemap"; null when unknown. */
  productTypes: readonly string[] | null;
}

/** The primary report's fields, and the other agency's report when the two were merged. */
export interface QuakeEvent extends Report {
  mergedWith: string | null;
  mergedReport: Report | null;
}

/**
 * Lists each field, so that all events share one hidden class. With a spread, creating events and
 * every later pass over them is several times slower without a JIT.
 */
export function createQuakeEvent(report: Report, partner: Report | null): QuakeEvent {
  return {
    id: report.id,
    aliasIds: report.aliasIds,
    source: report.source,
    kind: report.kind,
    magnitude: report.magnitude,
    magType: report.magType,
    place: report.place,
    latitude: report.latitude,
    longitude: report.longitude,
    depthKm: report.depthKm,
    timeUtc: report.timeUtc,
    updatedUtc: report.updatedUtc,
    url: report.url,
    feltReportCount: report.feltReportCount,
    reportedIntensity: report.reportedIntensity,
    modeledIntensity: report.modeledIntensity,
    impactLevel: report.impactLevel,
    reviewStatus: report.reviewStatus,
    productTypes: report.productTypes,
    mergedWith: partner?.id ?? null,
    mergedReport: partner,
  };
}

export function getEventReports(event: QuakeEvent): Report[] {
  return event.mergedReport ? [event, event.mergedReport] : [event];
}

function hasReportId(report: Report, reportId: string): boolean {
  return report.id === reportId || report.aliasIds.includes(reportId);
}

/** Finds the event by the id or an alias of either of its reports. */
export function findEventById(
  events: readonly QuakeEvent[],
  reportId: string,
): QuakeEvent | undefined {
  return events.find(
    event =>
      hasReportId(event, reportId) ||
      (event.mergedReport !== null && hasReportId(event.mergedReport, reportId)),
  );
}

export function compareNewestFirst(first: Report, second: Report): number {
  return (
    second.timeUtc - first.timeUtc || Number(first.id > second.id) - Number(first.id < second.id)
  );
}

export function compareStrongestFirst(
  first: Pick<Report, 'magnitude'>,
  second: Pick<Report, 'magnitude'>,
): number {
  return second.magnitude - first.magnitude;
}

/** The first event in `events` with the highest magnitude. */
export function findStrongestEvent(events: readonly QuakeEvent[]): QuakeEvent | null {
  return events.reduce<QuakeEvent | null>(
    (strongest, event) => (strongest && strongest.magnitude >= event.magnitude ? strongest : event),
    null,
  );
}

/** Binary search in `events`, which are sorted newest first. */
export function countEventsAfter(events: readonly QuakeEvent[], timeUtc: number): number {
  let low = 0;
  let high = events.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (events[middle].timeUtc > timeUtc) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

/** Compares by identity. A loop, because `every` costs a call per event without a JIT. */
export function hasSameEvents(
  first: readonly QuakeEvent[],
  second: readonly QuakeEvent[],
): boolean {
  const { length } = first;
  if (length !== second.length) {
    return false;
  }
  for (let index = 0; index < length; index += 1) {
    if (first[index] !== second[index]) {
      return false;
    }
  }
  return true;
}

/** `events` are sorted newest first. */
export function sliceEvents(events: readonly QuakeEvent[], range: TimeRange): QuakeEvent[] {
  return events.slice(
    countEventsAfter(events, range.toUtc),
    countEventsAfter(events, range.fromUtc - 1),
  );
}
