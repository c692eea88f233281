import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { getAgencyPageUrl } from '@/domain/event/agencyPage';
import { isDefaultDepth } from '@/domain/event/depthClass';
import { getDistanceKm } from '@/domain/geodesy';
import { getEventReports, type QuakeEvent, type Report } from '@/domain/quakeEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenUrl } from '@/hooks/useOpenUrl';
import { formatMagnitudeType } from '@/i18n/eventFormat';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

const MIN_EPICENTER_OFFSET_KM = 1;

function ReportRow({ report, note }: { report: Report; note: string }): ReactElement {
  const { t } = useTranslation();
  const { formatDepth, formatMagnitude } = useFormatters();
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
      aria-label={joinDetails(agency, magnitude, magnitudeType, depth, subtitle)}
      title={agency}
      subtitle={subtitle}
      onPress={pageUrl ? () => openUrl(pageUrl) : undefined}
      trailing={
        <>
          <View style={styles.values}>
            <AppText variant="row" align="right">
              {magnitude}
              {magnitudeType && (
                <AppText variant="caption" color="secondaryText">{` ${magnitudeType}`}</AppText>
              )}
            </AppText>
            <AppText variant="caption" color="secondaryText" align="right">
              {depth}
            </AppText>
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
  const defaultDepthKm = getEventReports(event)
    .flatMap(report => report.depthKm ?? [])
    .find(isDefaultDepth);
  const footnote =
    defaultDepthKm === undefined
      ? undefined
      : t('event.report.defaultDepth', { depth: formatDistance(defaultDepthKm, 1) });

  function formatEpicenterOffset(offsetKm: number): string {
    return offsetKm < MIN_EPICENTER_OFFSET_KM
      ? t('event.report.sameEpicenter')
      : t('event.report.epicenterOffset', { distance: formatDistance(offsetKm) });
  }

  return (
    <Section footnote={footnote}>
      <RowGroup>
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
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  values: { maxWidth: '45%', gap: spacing.xxs, paddingVertical: spacing.md },
});
