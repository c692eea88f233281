import { isInsideCircle, type Circle } from '../geodesy';
import type { Report } from '../quakeEvent';
import { DAY_MS } from '../time';
import type { Delivery } from './alertLog';
import { getAlertReport, type TrackedEvent } from './trackedEvent';

/** A summary takes new events for this long. The area then starts another. */
const SUMMARY_DURATION_MS = DAY_MS;

interface Assignment extends Omit<Delivery, 'magnitude'> {
  report: Report;
}

/** The earthquakes that are in a notification, sent or planned. */
export class AssignmentIndex {
  private readonly assignmentsById = new Map<string, Assignment>();
  private readonly singles: Assignment[] = [];
  private readonly swarmMembers: Assignment[] = [];
  private readonly closedSummaryIds = new Set<string>();

  constructor(private readonly nowUtc: number) {}

  addAssignment(
    tracked: TrackedEvent,
    { notificationId, kind, sentUtc }: Omit<Delivery, 'magnitude'>,
  ): void {
    const assignment = { notificationId, kind, sentUtc, report: getAlertReport(tracked) };
    this.assignmentsById.set(tracked.id, assignment);
    if (kind === 'single') {
      this.singles.push(assignment);
    } else if (kind === 'swarm') {
      this.swarmMembers.push(assignment);
      if (this.nowUtc - sentUtc > SUMMARY_DURATION_MS) {
        this.closedSummaryIds.add(notificationId);
      }
    }
  }

  findAssignment({ id }: TrackedEvent): Assignment | undefined {
    return this.assignmentsById.get(id);
  }

  hasSingleNotification(id: string): boolean {
    return this.singles.some(({ notificationId }) => notificationId === id);
  }

  /** The reports in `area` that have had a notification of their own after `sinceUtc`. */
  listNotifiedReports(area: Circle, sinceUtc: number): Report[] {
    return this.singles
      .filter(({ sentUtc, report }) => sentUtc > sinceUtc && isInsideCircle(report, area))
      .map(({ report }) => report);
  }

  /** The summary of the latest member in `area`, among those that still take events. */
  findOpenSummaryId(area: Circle): string | undefined {
    return [...this.swarmMembers]
      .reverse()
      .find(
        ({ notificationId, report }) =>
          !this.closedSummaryIds.has(notificationId) && isInsideCircle(report, area),
      )?.notificationId;
  }
}
