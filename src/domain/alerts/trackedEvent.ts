import { mergeReports } from '../catalog/mergeReports';
import { isSameReport } from '../catalog/reportFields';
import { getDistanceKm } from '../geodesy';
import { roundMagnitude } from '../magnitude';
import {
  countEventsAfter,
  findEventById,
  getEventReports,
  type QuakeEvent,
  type Report,
} from '../quakeEvent';
import { MINUTE_MS, SECOND_MS } from '../time';
import type { NamedCriteria } from './alertRule';

/** Two reports of one agency within these limits are one earthquake under two ids. */
export const DUPLICATE_LIMITS = {
  intervalMs: 5 * SECOND_MS,
  distanceKm: 30,
  magnitudeDifference: 0.5,
};

const MAX_TIME_REVISION_MS = 5 * MINUTE_MS;

/** An earthquake that matched a rule. It holds a copy of the event, which outlives the cache. */
export interface TrackedEvent {
  /** The id of the first report that matched. It never changes. */
  id: string;
  /**
   * The one report that identifies the earthquake. Its partner does not: the pair can be wrong
   * until a later report arrives, and the partner's own earthquake would then never alert.
   */
  reportId: string;
  event: QuakeEvent;
  firstMagnitude: number;
  isWithdrawn: boolean;
  /** A copy of the rule that the notification names. */
  rule: NamedCriteria;
}

export function getReportIds(report: Report): string[] {
  return [report.id, ...report.aliasIds];
}

export function getMagnitudeDifference(first: number, second: number): number {
  return roundMagnitude(Math.abs(first - second));
}

function getTrackedReport({ event, reportId }: TrackedEvent): Report {
  return event.mergedReport?.id === reportId ? event.mergedReport : event;
}

/** The report that a notification describes: the one that matched, unless the primary is as strong. */
export function getAlertReport(tracked: TrackedEvent): Report {
  const report = getTrackedReport(tracked);
  return report.magnitude > tracked.event.magnitude ? report : tracked.event;
}

function isDuplicateReport(first: Report, second: Report): boolean {
  return (
    first.source === second.source &&
    Math.abs(first.timeUtc - second.timeUtc) <= DUPLICATE_LIMITS.intervalMs &&
    getMagnitudeDifference(first.magnitude, second.magnitude) <=
      DUPLICATE_LIMITS.magnitudeDifference &&
    getDistanceKm(first, second) <= DUPLICATE_LIMITS.distanceKm
  );
}

/** `tracked` must be up to date, since a report is recognized as a duplicate of its own copy. */
export function isSameEarthquake(tracked: TrackedEvent, event: QuakeEvent): boolean {
  return getEventReports(tracked.event).some(trackedReport =>
    getEventReports(event).some(report => isDuplicateReport(trackedReport, report)),
  );
}

/** The event that `report`, which is not among `events`, would form with one of them. */
function findPairedEvent(report: Report, events: readonly QuakeEvent[]): QuakeEvent | undefined {
  const unpairedEvents = events.filter(event => event.mergedReport === null);
  const event = findEventById(mergeReports([report, ...unpairedEvents]), report.id);
  return event?.mergedReport ? event : undefined;
}

/** A withdrawn report can continue as its partner, or under a new id. */
function followWithdrawnEvent<Tracked extends TrackedEvent>(
  tracked: Tracked,
  events: readonly QuakeEvent[],
): Tracked {
  const lastEvent = findPairedEvent(getTrackedReport(tracked), events) ?? tracked.event;
  const event = events.find(other => isSameEarthquake({ ...tracked, event: lastEvent }, other));
  return event ? { ...tracked, event, reportId: event.id, isWithdrawn: false } : tracked;
}

function hasSameReports(first: QuakeEvent, second: QuakeEvent): boolean {
  if (first === second) {
    return true;
  }
  const secondReports = getEventReports(second);
  return (
    first.mergedWith === second.mergedWith &&
    getEventReports(first).every((report, index) => isSameReport(report, secondReports[index]))
  );
}

/** Updates the copy from `events`, which are newest first. Returns `tracked` if it is current. */
export function updateTrackedEvent<Tracked extends TrackedEvent>(
  tracked: Tracked,
  events: readonly QuakeEvent[],
): Tracked {
  const nearbyEvents = events.slice(
    countEventsAfter(events, tracked.event.timeUtc + MAX_TIME_REVISION_MS),
    countEventsAfter(events, tracked.event.timeUtc - MAX_TIME_REVISION_MS),
  );
  const loadedEvent = findEventById(nearbyEvents, tracked.reportId);
  if (tracked.isWithdrawn) {
    return loadedEvent
      ? { ...tracked, event: loadedEvent, isWithdrawn: false }
      : followWithdrawnEvent(tracked, nearbyEvents);
  }
  // After a lost cache, the other agency's report can load first.
  const event = loadedEvent ?? findPairedEvent(getTrackedReport(tracked), nearbyEvents);
  return event && !hasSameReports(event, tracked.event) ? { ...tracked, event } : tracked;
}
