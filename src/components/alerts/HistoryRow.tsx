import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MagnitudeBadge } from '@/components/events/MagnitudeBadge';
import type { IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import type { HistoryEntry } from '@/domain/alerts/alertLog';
import { useFormatters } from '@/hooks/useFormatters';
import { formatMagnitude, joinDetails } from '@/i18n/textFormat';

import { IconCaption } from './IconCaption';

const STATUS_ICONS: Record<HistoryEntry['status'], IconName> = {
  sent: 'check',
  deferred: 'moon',
  withdrawn: 'slash',
};

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDeviceTime, formatPlaceParts } = useFormatters();
  const { report, status, ruleName } = entry;

  const placeName = formatPlaceParts(report.place).name;
  const details = joinDetails(formatDeviceTime(report.timeUtc, 'dayMonthClock'), ruleName);
  const statusText = t(`alerts.history.status.${status}`);
  const magnitudeLabel = t('common.magnitudeLabel', {
    magnitude: formatMagnitude(report.magnitude),
  });

  return (
    <Row
      aria-label={joinDetails(magnitudeLabel, placeName, details, statusText)}
      leading={<MagnitudeBadge magnitude={report.magnitude} />}
      title={placeName}
      subtitle={details}
      trailing={<IconCaption icon={STATUS_ICONS[status]} text={statusText} />}
      onPress={() => navigation.navigate('Event', { eventId: report.id })}
    />
  );
}
