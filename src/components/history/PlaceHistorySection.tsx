import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EventRow } from '@/components/events/EventRow';
import { LeadingIcon, SectionCard, SheetSection } from '@/components/eventSheet/SheetSection';
import { Row } from '@/components/ui/Row';
import { LISTED_EVENT_COUNT } from '@/domain/archive/localHistory';
import type { Coordinates } from '@/domain/geodesy';
import { useFormatters } from '@/hooks/useFormatters';
import { useProAccess } from '@/hooks/useProAccess';
import { spacing } from '@/theme/tokens';

import { ArchiveNotice } from './ArchiveNotice';
import { CenturyChart } from './CenturyCharts';
import { LockedHistoryRow, SeeAllRow } from './HistoryRows';
import { HISTORY_MIN_MAGNITUDE, useLocalHistory } from './useLocalHistory';

const RADIUS_KM = 200;

function PlaceHistory({ center }: { center: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const circle = { center, radiusKm: RADIUS_KM };
  const { result: events = [], ...load } = useLocalHistory(circle);
  const isComplete = load.status === 'complete';

  if (isComplete && events.length === 0) {
    return (
      <Row
        leading={<LeadingIcon name="clock" />}
        title={t('history.place.none', { magnitude: HISTORY_MIN_MAGNITUDE })}
        subtitle={t('history.footnote')}
      />
    );
  }
  return (
    <>
      <ArchiveNotice load={load} />
      {isComplete && (
        <SectionCard style={styles.card}>
          <CenturyChart events={events} />
        </SectionCard>
      )}
      {events.slice(0, LISTED_EVENT_COUNT).map(event => (
        <EventRow key={event.id} event={event} origin={center} />
      ))}
      {isComplete && events.length > LISTED_EVENT_COUNT && (
        <SeeAllRow {...circle} count={events.length} />
      )}
    </>
  );
}

/** The place page's "Since 1900". */
export function PlaceHistorySection({ center }: { center: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { isPro } = useProAccess();
  return (
    <SheetSection
      title={t('history.place.title')}
      detail={t('history.scope', {
        magnitude: HISTORY_MIN_MAGNITUDE,
        distance: formatDistance(RADIUS_KM),
      })}
    >
      {isPro ? (
        <PlaceHistory center={center} />
      ) : (
        <LockedHistoryRow title={t('history.place.locked')} feature="placeHistory" />
      )}
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.sm },
});
