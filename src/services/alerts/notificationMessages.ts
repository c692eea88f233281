import type { AlertBatch } from '@/domain/alerts/alertBatches';
import { DEFAULT_RADIUS_KM, type AlertRule } from '@/domain/alerts/alertRule';
import type { PendingAlert } from '@/domain/alerts/pendingAlerts';
import {
  getBearingDegrees,
  getCompassPoint,
  getDistanceKm,
  type Coordinates,
} from '@/domain/geodesy';
import type { Formatters } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { joinDetails } from '@/i18n/textFormat';
import type { NotificationChannel, NotificationMessage } from '@/services/notifier';

export interface MessageContext {
  formatters: Formatters;
  userPosition: Coordinates | null;
}

/** Nearby means inside the rule's radius or, whatever the rule, close to the user. */
export function getAlertChannel(
  { area, report }: PendingAlert,
  { userPosition }: MessageContext,
): NotificationChannel {
  const isNearUser = userPosition && getDistanceKm(userPosition, report) <= DEFAULT_RADIUS_KM;
  return area.kind === 'circle' || isNearUser ? 'nearby' : 'distant';
}

/** From the centre of the rule's area, or else from the user. Null when neither is known. */
function formatAlertDistance(
  { area, report }: PendingAlert,
  context: MessageContext,
): string | null {
  const origin = area.kind === 'circle' ? area.center : context.userPosition;
  if (!origin) {
    return null;
  }
  const centerName = area.kind === 'circle' ? area.centerName : null;
  return i18n.t('event.distance.fromLocation', {
    distance: context.formatters.formatDistance(getDistanceKm(origin, report)),
    direction: getCompassPoint(getBearingDegrees(origin, report)),
    name: centerName ?? i18n.t('notifications.user'),
  });
}

export function createAlertMessage(
  alert: PendingAlert,
  context: MessageContext,
): NotificationMessage {
  const { magnitude, timeUtc, source } = alert.report;
  return {
    title: i18n.t('notifications.alertTitle', {
      magnitude: context.formatters.formatMagnitude(magnitude),
      place: context.formatters.formatPlace(alert.report),
    }),
    body: joinDetails(
      formatAlertDistance(alert, context),
      context.formatters.formatDeviceTime(timeUtc, 'dayMonthClock'),
      i18n.t(`common.agency.${source}`),
    ),
    channel: getAlertChannel(alert, context),
  };
}

export function createSummaryMessage(
  batch: AlertBatch,
  context: MessageContext,
): NotificationMessage {
  const { title, body } = createAlertMessage(batch[0], context);
  const titleKey = batch.every(alert => alert.wasDeferred) ? 'deferredTitle' : 'swarmTitle';
  const hasNearbyAlert = batch.some(alert => getAlertChannel(alert, context) === 'nearby');
  return {
    title: i18n.t(`notifications.${titleKey}`, { count: batch.length }),
    body: joinDetails(i18n.t('notifications.strongest', { title }), body),
    channel: hasNearbyAlert ? 'nearby' : 'distant',
  };
}

export function createStoppedRulesMessage(rules: readonly AlertRule[]): NotificationMessage {
  return {
    title: i18n.t('notifications.stoppedTitle', { count: rules.length }),
    body: i18n.t('notifications.stoppedBody', {
      names: rules.map(rule => `“${rule.name}”`).join(', '),
    }),
    channel: 'status',
  };
}

export function createTestMessage(): NotificationMessage {
  return {
    title: i18n.t('notifications.testTitle'),
    body: i18n.t('notifications.testBody'),
    channel: 'nearby',
  };
}
