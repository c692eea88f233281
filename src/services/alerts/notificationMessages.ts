import type { AlertIssue } from '@/domain/alerts/alertIssues';
import type { NotificationIdentity } from '@/domain/alerts/alertLog';
import { isNearbyAlert } from '@/domain/alerts/notificationPlan';
import {
  getAreaCenter,
  getUserSite,
  listWatchedSites,
  resolveArea,
  type AreaContext,
  type WatchedSite,
} from '@/domain/alerts/ruleArea';
import { estimateSiteShaking, findMostShakenSite } from '@/domain/alerts/ruleMatching';
import { getAlertReport, type TrackedEvent } from '@/domain/alerts/trackedEvent';
import { getLevelIntensity } from '@/domain/event/shaking';
import { getBearingDegrees, getDistanceKm } from '@/domain/geodesy';
import { isPositionOutdated } from '@/domain/userLocation';
import { formatIssue, formatRuleName } from '@/i18n/alertFormat';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/textFormat';
import { mapInSteps, type Steps } from '@/scheduling/steps';
import type { NotificationChannel, NotificationMessage } from '@/services/notifier';

import type { AlertInputs } from './alertEnvironment';

export function getAlertChannel(tracked: TrackedEvent, context: AreaContext): NotificationChannel {
  return isNearbyAlert(tracked, context) ? 'nearby' : 'distant';
}

/** The rule's center, else the site that felt the event most, else the user. */
function findMessageSite(tracked: TrackedEvent, inputs: AlertInputs): WatchedSite | null {
  return (
    getAreaCenter(resolveArea(tracked.rule, inputs)) ??
    findMostShakenSite(getAlertReport(tracked), listWatchedSites(inputs))?.site ??
    getUserSite(inputs)
  );
}

function describeSite(
  site: WatchedSite,
  { userPosition, nowUtc, gazetteer }: AlertInputs,
): { siteKind: 'named' | 'user' | 'lastPosition'; name: string } {
  if (site.name === null && userPosition && !isPositionOutdated(userPosition, nowUtc)) {
    return { siteKind: 'user', name: '' };
  }
  const name = site.name ?? gazetteer?.findNamingTown(site)?.name ?? '';
  return { siteKind: name ? 'named' : 'lastPosition', name };
}

/** The estimated shaking at the site and the distance from it. Null without a site. */
function formatSiteDetails(tracked: TrackedEvent, inputs: AlertInputs): string | null {
  const site = findMessageSite(tracked, inputs);
  if (!site) {
    return null;
  }
  const report = getAlertReport(tracked);
  const shaking = estimateSiteShaking(report, site);
  const { siteKind, name } = describeSite(site, inputs);
  return joinDetails(
    shaking &&
      i18n.t(`notifications.shaking.${siteKind}`, {
        name,
        strength: i18n.t(`shaking.level.${shaking.level}`),
      }),
    i18n.t(`notifications.distance.${siteKind}`, {
      name,
      distance: inputs.formatters.formatDistance(getDistanceKm(site, report)),
      direction: inputs.formatters.formatCompassPoint(getBearingDegrees(site, report)),
    }),
  );
}

function createSingleMessage(tracked: TrackedEvent, inputs: AlertInputs): NotificationMessage {
  const { formatDeviceTime, formatMagnitude, formatPlace } = inputs.formatters;
  const { firstMagnitude, isWithdrawn } = tracked;
  const report = getAlertReport(tracked);
  const agency = i18n.t(`common.agency.${report.source}`);
  const time = formatDeviceTime(report.timeUtc, 'dayMonthClock');
  const revision =
    firstMagnitude !== report.magnitude &&
    i18n.t('alerts.firstMagnitude', { magnitude: formatMagnitude(firstMagnitude) });
  return {
    title: i18n.t(isWithdrawn ? 'notifications.withdrawnTitle' : 'notifications.alertTitle', {
      magnitude: formatMagnitude(report.magnitude),
      place: formatPlace(report),
    }),
    body: isWithdrawn
      ? joinDetails(i18n.t('notifications.withdrawnBody', { agency }), time)
      : joinDetails(formatSiteDetails(tracked, inputs), revision, time, agency),
    channel: getAlertChannel(tracked, inputs),
    ruleName: formatRuleName(tracked.rule, inputs, inputs.formatters),
    eventId: report.id,
  };
}

/** The event that shook a watched site most or, at the same level, has the highest magnitude. */
function* findStrongestEvent(
  events: readonly TrackedEvent[],
  inputs: AlertInputs,
): Steps<TrackedEvent> {
  const sites = listWatchedSites(inputs);
  const rankedEvents = yield* mapInSteps(events, tracked => {
    const report = getAlertReport(tracked);
    const level = findMostShakenSite(report, sites)?.shaking.level;
    return {
      tracked,
      magnitude: report.magnitude,
      intensity: level ? getLevelIntensity(level) : 0,
    };
  });
  return rankedEvents.reduce((strongest, other) =>
    (other.intensity - strongest.intensity || other.magnitude - strongest.magnitude) > 0
      ? other
      : strongest,
  ).tracked;
}

/** Null for a summary that has no event left. */
export function* createAlertMessage(
  kind: NotificationIdentity['kind'],
  events: readonly TrackedEvent[],
  inputs: AlertInputs,
): Steps<NotificationMessage | null> {
  const members = events.filter(({ isWithdrawn }) => kind === 'single' || !isWithdrawn);
  if (members.length === 0) {
    return null;
  }
  const message = createSingleMessage(yield* findStrongestEvent(members, inputs), inputs);
  if (kind === 'single') {
    return message;
  }
  return {
    title: i18n.t(`notifications.${kind}Title`, { count: members.length }),
    body: joinDetails(i18n.t('notifications.strongest', { title: message.title }), message.body),
    channel: kind === 'swarm' ? 'silent' : message.channel,
    ruleName: null,
    eventId: null,
  };
}

export function createIssueMessage(issue: AlertIssue): NotificationMessage {
  const { title, message } = formatIssue(issue);
  return { title, body: message, channel: 'status', ruleName: null, eventId: null };
}

export function createTestMessage(): NotificationMessage {
  return {
    title: i18n.t('notifications.testTitle'),
    body: i18n.t('notifications.testBody'),
    channel: 'nearby',
    ruleName: null,
    eventId: null,
  };
}
