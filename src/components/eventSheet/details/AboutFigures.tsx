import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ModalSheet } from '@/components/ui/ModalSheet';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { TopicRow } from '@/components/ui/TopicRow';
import { isDefaultDepth } from '@/domain/event/depthClass';
import { getEventReports } from '@/domain/quakeEvent';
import { useSheetLayout } from '@/hooks/layout/useSheetLayout';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { SheetSection, type EventSectionProps } from '../SheetSection';

/** The agencies report nearly every earthquake in the world from this magnitude. */
const COMPLETENESS_MAGNITUDE = 4.5;

function FigureNotes({ event, details }: EventSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatMagnitude } = useFormatters();
  const { bottomPadding } = useSheetLayout();
  const notes = t('impact.about', { returnObjects: true });
  const forecast = details.forecast.data;
  const defaultDepthKm = getEventReports(event)
    .flatMap(report => report.depthKm ?? [])
    .find(isDefaultDepth);

  return (
    <ScrollView contentContainerStyle={[styles.notes, { paddingBottom: bottomPadding }]}>
      <RowGroup>
        <TopicRow icon="target" {...notes.magnitude} />
        {defaultDepthKm !== undefined && (
          <TopicRow
            icon="arrow-down"
            title={notes.defaultDepth.title}
            body={t('impact.about.defaultDepth.body', { depth: formatDistance(defaultDepthKm, 1) })}
          />
        )}
        <TopicRow icon="activity" {...notes.shaking} />
        {Boolean(details.rupture.data?.length) && <TopicRow icon="square" {...notes.rupture} />}
        {(event.impactLevel || details.grid.data) && <TopicRow icon="users" {...notes.impact} />}
        <TopicRow
          icon="bar-chart-2"
          title={notes.sequence.title}
          body={t('impact.about.sequence.body', {
            magnitude: formatMagnitude(COMPLETENESS_MAGNITUDE),
          })}
        />
        {forecast && (
          <TopicRow
            icon="percent"
            title={notes.forecast.title}
            body={[notes.forecast.body, forecast.caveat].filter(Boolean).join('\n\n')}
          />
        )}
        {details.index.data?.mechanism && <TopicRow icon="pie-chart" {...notes.mechanism} />}
      </RowGroup>
    </ScrollView>
  );
}

/** Every footnote of the sheet, behind one row. */
export function AboutFigures(props: EventSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('impact.about.title');
  return (
    <SheetSection>
      <Row icon="info" title={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ModalSheet title={title} onClose={() => setIsOpen(false)}>
          <FigureNotes {...props} />
        </ModalSheet>
      )}
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  notes: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
