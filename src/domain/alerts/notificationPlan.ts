import { isAtLeastLevel } from '../event/shaking';
import { getDistanceKm, isInsideCircle } from '../geodesy';
import { getEventReports, type Report } from '../quakeEvent';
import { DAY_MS, HOUR_MS } from '../time';
import type { Delivery, HistoryEntry, NotificationIdentity, QueuedAlert } from './alertLog';
import type { AlertQuery } from './alertQueue';
import { DEFAULT_RADIUS_KM, hasCenter } from './alertRule';
import { listWatchedSites, type AreaContext, type RuleArea } from './ruleArea';
import { estimateSiteShaking, findMostShakenSite, isMatchingReport } from './ruleMatching';
import { getAlertReport, getReportIds, type TrackedEvent } from './trackedEvent';

const SWARM = { radiusKm: 500, windowMs: 6 * HOUR_MS, maxNotificationCount: 3 };
const NEVER_SUMMARIZED = { minMagnitude: 6.5, minLevel: 'V' } as const;

/** A summary takes new events for this long. The area then starts another. */
const SUMMARY_DURATION_MS = DAY_MS;

export interface PlannedNotification extends NotificationIdentity {
  alerts: QueuedAlert[];
}

export interface PlanContext extends Pick<AlertQuery, 'activeRules' | 'areaContext' | 'nowUtc'> {
  history: readonly HistoryEntry[];
  /** The notifications that the OS still shows. */
  displayedIds: readonly string[];
}

/** An earthquake that is in a notification, sent or planned. */
interface Assignment extends Omit<Delivery, 'magnitude'> {
  id: string;
  report: Report;
}

/** True for a rule with a center and, whatever the rule, close to the user or felt at a site. */
export function isNearbyAlert(tracked: TrackedEvent, context: AreaContext): boolean {
  const { userPosition } = context;
  const report = getAlertReport(tracked);
  return (
    hasCenter(tracked.rule.areaType) ||
    (userPosition !== null && getDistanceKm(userPosition, report) <= DEFAULT_RADIUS_KM) ||
    findMostShakenSite(report, listWatchedSites(context)) !== undefined
  );
}

function isAroundCenter(report: Report, area: RuleArea): boolean {
  return area.kind === 'circle'
    ? isInsideCircle(report, area)
    : area.kind === 'shaking' && isMatchingReport(report, -Infinity, area);
}

/** `notifiedReports` have had a notification of their own in the area of `report`. */
function needsOwnNotification(
  report: Report,
  notifiedReports: readonly Report[],
  { activeRules, areaContext }: PlanContext,
): boolean {
  if (
    notifiedReports.length < SWARM.maxNotificationCount ||
    report.magnitude >= NEVER_SUMMARIZED.minMagnitude ||
    notifiedReports.every(other => report.magnitude > other.magnitude)
  ) {
    return true;
  }
  const isFirstAroundCenter = activeRules.some(
    ({ area }) =>
      isAroundCenter(report, area) && !notifiedReports.some(other => isAroundCenter(other, area)),
  );
  const isSevereAtSite = listWatchedSites(areaContext).some(site => {
    const shaking = findMostShakenSite(report, [site])?.shaking;
    return (
      shaking !== undefined &&
      (isAtLeastLevel(shaking, NEVER_SUMMARIZED.minLevel) ||
        // Stronger but more distant events must not hide the one that the site felt most.
        !notifiedReports.some(other =>
          isAtLeastLevel(estimateSiteShaking(other, site), shaking.level),
        ))
    );
  });
  return isFirstAroundCenter || isSevereAtSite;
}

/** The summary of the area of `report` that still takes events. */
function findOpenSummaryId(
  report: Report,
  assignments: readonly Assignment[],
  nowUtc: number,
): string | undefined {
  const members = assignments.filter(({ kind }) => kind === 'swarm');
  const closedIds = new Set(
    members
      .filter(({ sentUtc }) => nowUtc - sentUtc > SUMMARY_DURATION_MS)
      .map(({ notificationId }) => notificationId),
  );
  return members.find(
    member =>
      !closedIds.has(member.notificationId) &&
      getDistanceKm(member.report, report) <= SWARM.radiusKm,
  )?.notificationId;
}

function chooseNotification(
  alert: QueuedAlert,
  assignments: readonly Assignment[],
  context: PlanContext,
): NotificationIdentity {
  const report = getAlertReport(alert);
  const previous = assignments.find(({ id }) => id === alert.id);
  if (previous?.kind === 'single') {
    return previous;
  }
  const swarm = previous?.kind === 'swarm' ? previous : undefined;
  // A revised member of a swarm is compared with the notifications that it followed.
  const sinceUtc = (swarm?.sentUtc ?? context.nowUtc) - SWARM.windowMs;
  const notifiedReports = assignments
    .filter(({ kind, sentUtc }) => kind === 'single' && sentUtc > sinceUtc)
    .map(assignment => assignment.report)
    .filter(other => getDistanceKm(other, report) <= SWARM.radiusKm);
  if (needsOwnNotification(report, notifiedReports, context)) {
    return { kind: 'single', notificationId: alert.id };
  }
  const summaryId = swarm?.notificationId ?? findOpenSummaryId(report, assignments, context.nowUtc);
  return { kind: 'swarm', notificationId: summaryId ?? `swarm:${alert.id}` };
}

/** The deferred alerts that share a notification: the nearby ones, and apart from them the rest. */
function groupDeferredAlerts(
  alerts: readonly QueuedAlert[],
  context: PlanContext,
): QueuedAlert[][] {
  const deferredAlerts = alerts.filter(
    ({ id, wasDeferred }) =>
      wasDeferred && !context.history.some(entry => entry.id === id && entry.delivery),
  );
  return [true, false]
    .map(isNearby =>
      deferredAlerts.filter(alert => isNearbyAlert(alert, context.areaContext) === isNearby),
    )
    .filter(group => group.length > 1);
}

/** Assigns each of `dueAlerts` to exactly one notification, new or existing. */
export function planNotifications(
  dueAlerts: readonly QueuedAlert[],
  context: PlanContext,
): PlannedNotification[] {
  const plansById = new Map<string, PlannedNotification>();
  const assignments = context.history.flatMap<Assignment>(entry =>
    entry.delivery && !entry.isWithdrawn
      ? { ...entry.delivery, id: entry.id, report: getAlertReport(entry) }
      : [],
  );
  const unassignedAlerts = new Set(
    [...dueAlerts].sort(
      (first, second) => getAlertReport(second).magnitude - getAlertReport(first).magnitude,
    ),
  );

  function assignAlert(alert: QueuedAlert, { notificationId, kind }: NotificationIdentity): void {
    const alerts = [...(plansById.get(notificationId)?.alerts ?? []), alert];
    plansById.set(notificationId, { notificationId, kind, alerts });
    const report = getAlertReport(alert);
    assignments.push({ notificationId, kind, sentUtc: context.nowUtc, id: alert.id, report });
    unassignedAlerts.delete(alert);
  }

  // A process that was killed, or had no free storage, can have sent an alert without recording it.
  for (const alert of [...unassignedAlerts]) {
    const ids = [alert.id, ...getEventReports(alert.event).flatMap(getReportIds)];
    const notificationId = ids.find(
      id =>
        context.displayedIds.includes(id) &&
        !assignments.some(other => other.notificationId === id),
    );
    if (notificationId) {
      assignAlert(alert, { kind: 'single', notificationId });
    }
  }
  for (const group of groupDeferredAlerts([...unassignedAlerts], context)) {
    const notificationId = `quietHours:${group[0].id}`;
    group.forEach(alert => assignAlert(alert, { kind: 'quietHours', notificationId }));
  }
  for (const alert of [...unassignedAlerts]) {
    assignAlert(alert, chooseNotification(alert, assignments, context));
  }
  return [...plansById.values()];
}
