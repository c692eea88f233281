import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EventRowLayout } from '@/components/events/EventRowLayout';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import type { AlertStatus, HistoryItem } from '@/domain/alerts/historyItems';
import { getAlertReport } from '@/domain/alerts/trackedEvent';
import { useRuleNameFormatter } from '@/hooks/alerts/useAreaContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { joinDetails } from '@/i18n/textFormat';

import { IconCaption } from './IconCaption';

const STATUS_ICONS: Record<AlertStatus, IconName> = {
  sent: 'check',
  summarized: 'layers',
  deferred: 'moon',
  unsent: 'bell-off',
  withdrawn: 'slash',
};

export function HistoryRow({ item }: { item: HistoryItem }): ReactElement {
  const { t } = useTranslation();
  const openEvent = useOpenEvent();
  const formatName = useRuleNameFormatter();
  const { formatDeviceTime, formatMagnitude, formatPlaceParts } = useFormatters();
  const { event, firstMagnitude, rule, status } = item;
  const alertReport = getAlertReport(item);

  const placeName = formatPlaceParts(event).name;
  const details = joinDetails(
    formatDeviceTime(event.timeUtc, 'dayMonthClock'),
    formatName(rule),
    alertReport.magnitude !== event.magnitude &&
      t('alerts.history.otherAgencyMagnitude', {
        agency: t(`common.agency.${alertReport.source}`),
        magnitude: formatMagnitude(alertReport.magnitude),
      }),
    alertReport.magnitude !== firstMagnitude &&
      t('alerts.firstMagnitude', { magnitude: formatMagnitude(firstMagnitude) }),
  );
  const statusText = t(`alerts.history.status.${status}`);

  return (
    <EventRowLayout
      magnitude={event.magnitude}
      title={
        <AppText variant="row" style={status === 'withdrawn' && styles.withdrawn}>
          {placeName}
        </AppText>
      }
      details={details}
      trailing={<IconCaption icon={STATUS_ICONS[status]} text={statusText} />}
      label={joinDetails(placeName, details, statusText)}
      onPress={() => openEvent(event.id)}
      testID="event-row"
    />
  );
}

const styles = StyleSheet.create({
  withdrawn: { textDecorationLine: 'line-through' },
});
