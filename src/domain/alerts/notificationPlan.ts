import { mapInSteps, type Steps } from '@/scheduling/steps';

import { isAtLeastLevel } from '../event/shaking';
import { getDistanceKm, isInsideCircle } from '../geodesy';
import { getEventReports, type Report } from '../quakeEvent';
import { sortStrongestFirst } from '../sortStrongestFirst';
import { HOUR_MS } from '../time';
import type { HistoryEntry, NotificationIdentity, QueuedAlert } from './alertLog';
import type { AlertQuery } from './alertQueue';
import { DEFAULT_RADIUS_KM, hasCenter } from './alertRule';
import { AssignmentIndex } from './AssignmentIndex';
import { listWatchedSites, type AreaContext, type RuleArea } from './ruleArea';
import { estimateSiteShaking, findMostShakenSite, isMatchingReport } from './ruleMatching';
import { getAlertReport, getReportIds, type TrackedEvent } from './trackedEvent';

const SWARM = { radiusKm: 500, windowMs: 6 * HOUR_MS, maxNotificationCount: 3 };
const NEVER_SUMMARIZED = { minMagnitude: 6.5, minLevel: 'V' } as const;

export interface PlannedNotification extends NotificationIdentity {
  alerts: QueuedAlert[];
}

export interface PlanContext extends Pick<AlertQuery, 'activeRules' | 'areaContext' | 'nowUtc'> {
  history: readonly HistoryEntry[];
  /** The notifications that the OS still shows. */
  displayedIds: readonly string[];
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

function chooseNotification(
  alert: QueuedAlert,
  assignments: AssignmentIndex,
  context: PlanContext,
): NotificationIdentity {
  const report = getAlertReport(alert);
  const previous = assignments.findAssignment(alert);
  if (previous?.kind === 'single') {
    return previous;
  }
  const swarm = previous?.kind === 'swarm' ? previous : undefined;
  const area = { center: report, radiusKm: SWARM.radiusKm };
  // A revised member of a swarm is compared with the notifications that it followed.
  const sinceUtc = (swarm?.sentUtc ?? context.nowUtc) - SWARM.windowMs;
  if (needsOwnNotification(report, assignments.listNotifiedReports(area, sinceUtc), context)) {
    return { kind: 'single', notificationId: alert.id };
  }
  const summaryId = swarm?.notificationId ?? assignments.findOpenSummaryId(area);
  return { kind: 'swarm', notificationId: summaryId ?? `swarm:${alert.id}` };
}

/** A process that was killed, or had no free storage, can have sent an alert without recording it. */
function findUnrecordedNotificationId(
  alert: QueuedAlert,
  assignments: AssignmentIndex,
  displayedIds: readonly string[],
): string | undefined {
  return [alert.id, ...getEventReports(alert.event).flatMap(getReportIds)].find(
    id => displayedIds.includes(id) && !assignments.hasSingleNotification(id),
  );
}

/** Assigns each of `dueAlerts` to exactly one notification, new or existing. */
export function* planNotifications(
  dueAlerts: readonly QueuedAlert[],
  context: PlanContext,
): Steps<PlannedNotification[]> {
  const assignments = new AssignmentIndex(context.nowUtc);
  for (const entry of [...context.history].reverse()) {
    yield;
    if (entry.delivery && !entry.isWithdrawn) {
      assignments.addAssignment(entry, entry.delivery);
    }
  }

  const plansById = new Map<string, PlannedNotification>();
  const unassignedAlerts = new Set<QueuedAlert>();
  function assignAlert(alert: QueuedAlert, { notificationId, kind }: NotificationIdentity): void {
    const plan = plansById.get(notificationId) ?? { notificationId, kind, alerts: [] };
    plan.alerts.push(alert);
    plansById.set(notificationId, plan);
    assignments.addAssignment(alert, { notificationId, kind, sentUtc: context.nowUtc });
    unassignedAlerts.delete(alert);
  }

  const deferredGroups: Record<'nearby' | 'distant', QueuedAlert[]> = { nearby: [], distant: [] };
  const rankedAlerts = yield* mapInSteps(dueAlerts, alert => ({
    alert,
    magnitude: getAlertReport(alert).magnitude,
  }));
  for (const { alert } of yield* sortStrongestFirst(rankedAlerts)) {
    yield;
    unassignedAlerts.add(alert);
    const notificationId = findUnrecordedNotificationId(alert, assignments, context.displayedIds);
    if (notificationId) {
      assignAlert(alert, { kind: 'single', notificationId });
    } else if (alert.wasDeferred && !assignments.findAssignment(alert)) {
      deferredGroups[isNearbyAlert(alert, context.areaContext) ? 'nearby' : 'distant'].push(alert);
    }
  }
  for (const group of Object.values(deferredGroups).filter(({ length }) => length > 1)) {
    for (const alert of group) {
      yield;
      assignAlert(alert, { kind: 'quietHours', notificationId: `quietHours:${group[0].id}` });
    }
  }
  for (const alert of unassignedAlerts) {
    yield;
    assignAlert(alert, chooseNotification(alert, assignments, context));
  }
  return [...plansById.values()];
}
