import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { findTrackedEvent } from '@/domain/alerts/alertLog';
import { getAlertReport, getMagnitudeDifference } from '@/domain/alerts/trackedEvent';
import { getAgencyPageUrl } from '@/domain/event/agencyPage';
import { parsePlace } from '@/domain/event/placeText';
import { getDistanceKm } from '@/domain/geodesy';
import { getEventReports, type QuakeEvent, type Report } from '@/domain/quakeEvent';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { formatMagnitudeType, formatSpokenMagnitudeType } from '@/i18n/eventFormat';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { Caption } from '../../ui/AppText';

const MIN_EPICENTER_OFFSET_KM = 1;
const MIN_EXPLAINED_MAGNITUDE_DIFFERENCE = 0.3;

function ReportRow({ report, note }: { report: Report; note: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDepth, formatMagnitude, formatSpokenPlace } = useFormatters();
  const openUrl = useOpenUrl();

  const pageUrl = getAgencyPageUrl(report);
  const agency = t(`common.agency.${report.source}`);
  const subtitle = joinDetails(
    note,
    report.reviewStatus && t(`event.report.${report.reviewStatus}`),
  );
  const magnitude = t('event.magnitude', { magnitude: formatMagnitude(report.magnitude) });
  const magnitudeType = report.magType && formatMagnitudeType(report.magType);
  const depth = formatDepth(report.depthKm, 1);

  return (
    <Row
      aria-label={joinDetails(
        agency,
        magnitude,
        formatSpokenMagnitudeType(report.magType),
        depth,
        subtitle,
        report.place && parsePlace(report.place).offset ? formatSpokenPlace(report) : report.place,
      )}
      title={agency}
      subtitle={report.place ? `${report.place}\n${subtitle}` : subtitle}
      onPress={pageUrl ? () => openUrl(pageUrl) : undefined}
      trailing={
        <>
          <View style={styles.values}>
            <AppText variant="row" align="right">
              {magnitude}
              {magnitudeType && <Caption>{` ${magnitudeType}`}</Caption>}
            </AppText>
            <Caption align="right">{depth}</Caption>
          </View>
          {pageUrl && <Icon name="external-link" size={16} color="secondaryText" />}
        </>
      }
    />
  );
}

export function AgencyReports({ event }: { event: QuakeEvent }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { mergedReport } = event;

  function formatEpicenterOffset(offsetKm: number): string {
    return offsetKm < MIN_EPICENTER_OFFSET_KM
      ? t('event.report.sameEpicenter')
      : t('event.report.epicenterOffset', { distance: formatDistance(offsetKm) });
  }

  return (
    <>
      <ReportRow
        report={event}
        note={t(mergedReport ? 'event.report.primary' : 'event.report.onlyReport')}
      />
      {mergedReport && (
        <ReportRow
          report={mergedReport}
          note={formatEpicenterOffset(getDistanceKm(event, mergedReport))}
        />
      )}
    </>
  );
}

interface MagnitudeDifferenceProps {
  event: QuakeEvent;
  displayedReport: Report;
}

/** Explains a heading that differs widely from the other agency's figure, or at all from an alert's. */
export function MagnitudeDifference({
  event,
  displayedReport,
}: MagnitudeDifferenceProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatMagnitude } = useFormatters();
  const alerted = useAppStore('alerts', state => findTrackedEvent(state.log, event.id));
  const alertSource = alerted && getAlertReport(alerted).source;
  const otherReport = getEventReports(event).find(({ magnitude, source }) => {
    const difference = getMagnitudeDifference(magnitude, displayedReport.magnitude);
    return source === alertSource
      ? difference > 0
      : difference >= MIN_EXPLAINED_MAGNITUDE_DIFFERENCE;
  });
  if (!otherReport) {
    return null;
  }
  return (
    <Caption>
      {t('event.report.magnitudeDifference', {
        agency: t(`common.agency.${displayedReport.source}`),
        magnitude: formatMagnitude(displayedReport.magnitude),
        otherAgency: t(`common.agency.${otherReport.source}`),
        otherMagnitude: formatMagnitude(otherReport.magnitude),
      })}
    </Caption>
  );
}

const styles = StyleSheet.create({
  values: { maxWidth: '45%', gap: spacing.xxs, paddingVertical: spacing.md },
});
