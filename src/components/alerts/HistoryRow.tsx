import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EventRowLayout } from '@/components/events/EventRowLayout';
import { AppText } from '@/components/ui/AppText';
import type { IconName } from '@/components/ui/Icon';
import type { HistoryEntry } from '@/domain/alerts/alertLog';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { joinDetails } from '@/i18n/textFormat';

import { IconCaption } from './IconCaption';

const STATUS_ICONS: Record<HistoryEntry['status'], IconName> = {
  sent: 'check',
  deferred: 'moon',
  withdrawn: 'slash',
};

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const openEvent = useOpenEvent();
  const { formatDeviceTime, formatPlaceParts } = useFormatters();
  const { report, status, ruleName } = entry;

  const placeName = formatPlaceParts(report).name;
  const details = joinDetails(formatDeviceTime(report.timeUtc, 'dayMonthClock'), ruleName);
  const statusText = t(`alerts.history.status.${status}`);

  return (
    <EventRowLayout
      magnitude={report.magnitude}
      title={
        <AppText variant="row" style={status === 'withdrawn' && styles.withdrawn}>
          {placeName}
        </AppText>
      }
      details={details}
      trailing={<IconCaption icon={STATUS_ICONS[status]} text={statusText} />}
      label={joinDetails(placeName, details, statusText)}
      onPress={() => openEvent(report.id)}
    />
  );
}

const styles = StyleSheet.create({
  withdrawn: { textDecorationLine: 'line-through' },
});
