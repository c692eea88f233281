import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { QuakeEvent, Report } from '@/domain/quakeEvent';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useEpicenterTimeZone } from '@/hooks/useGazetteer';
import { spacing } from '@/theme/tokens';

import { SectionCard, SheetSection } from '../SheetSection';
import { AgencyReports } from './AgencyReports';

function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  const isNarrow = useIsNarrowSheet();
  return (
    <SectionCard accessible aria-label={`${label}, ${value}`} style={styles.row}>
      <AppText color="secondaryText">{label}</AppText>
      <AppText variant={isNarrow ? 'label' : 'row'} selectable style={styles.value}>
        {value}
      </AppText>
    </SectionCard>
  );
}

interface DetailsSectionProps {
  event: QuakeEvent;
  /** The report whose time and coordinates are shown. */
  displayedReport: Report;
}

export function DetailsSection({ event, displayedReport }: DetailsSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, formatTimeWithOffset } = useFormatters();
  const deviceTimeZone = useAppStore('time', state => state.timeZone);
  const epicenterTimeZone = useEpicenterTimeZone(displayedReport);
  const { timeUtc } = displayedReport;
  const deviceTime = formatTimeWithOffset(timeUtc, deviceTimeZone);
  const localTime = epicenterTimeZone && formatTimeWithOffset(timeUtc, epicenterTimeZone);

  return (
    <SheetSection title={t('event.details')}>
      {deviceTime !== localTime && <FactRow label={t('event.deviceTime')} value={deviceTime} />}
      {localTime && <FactRow label={t('event.epicenterTime')} value={localTime} />}
      <FactRow label={t('event.utcTime')} value={formatTimeWithOffset(timeUtc, 'UTC')} />
      <FactRow label={t('event.coordinates.label')} value={formatCoordinates(displayedReport)} />
      <AgencyReports event={event} />
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 0,
    columnGap: spacing.xs,
  },
  value: { flexShrink: 1 },
});
