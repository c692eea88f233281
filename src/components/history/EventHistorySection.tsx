import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { EventRowLayout } from '@/components/events/EventRowLayout';
import { SectionCard, SheetSection } from '@/components/eventSheet/SheetSection';
import { AppText } from '@/components/ui/AppText';
import { compareWithHistory, type HistoryRank } from '@/domain/archive/localHistory';
import { getBearingDegrees, getDistanceKm } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { useProAccess } from '@/hooks/useProAccess';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

import { ArchiveNotice } from './ArchiveNotice';
import { CenturyTimeline } from './CenturyCharts';
import { LockedHistoryRow, SeeAllRow } from './HistoryRows';
import { HISTORY_MIN_MAGNITUDE, useLocalHistory } from './useLocalHistory';

const RADIUS_KM = 250;

interface EventHistoryProps {
  event: QuakeEvent;
  onEventPress: (event: QuakeEvent) => void;
}

function RankHeading({ rank }: { rank: HistoryRank }): ReactElement {
  const { t } = useTranslation();
  const { formatZonedTime } = useFormatters();

  function formatRank(): string {
    switch (rank.kind) {
      case 'largestSince':
        return t('history.event.rank.largestSince', {
          year: formatZonedTime(rank.previousEvent.timeUtc, 'year', 'UTC'),
        });
      case 'exceeded':
        return t('history.event.rank.exceeded', { count: rank.largerCount });
      default:
        return t(`history.event.rank.${rank.kind}`);
    }
  }

  return (
    <AppText role="heading" variant="row">
      {formatRank()}
    </AppText>
  );
}

function OtherEventRow({
  event,
  otherEvent,
  onEventPress,
}: EventHistoryProps & { otherEvent: QuakeEvent }): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const date = formatters.formatZonedTime(otherEvent.timeUtc, 'date', 'UTC');
  const distance = formatters.formatDistance(getDistanceKm(event, otherEvent));
  const bearingDegrees = getBearingDegrees(event, otherEvent);
  const formatDetails = (direction: string): string =>
    joinDetails(
      t('history.event.offset', { distance, direction }),
      formatters.formatDepth(otherEvent.depthKm),
    );
  return (
    <EventRowLayout
      magnitude={otherEvent.magnitude}
      title={date}
      details={formatDetails(formatters.formatCompassPoint(bearingDegrees))}
      label={joinDetails(date, formatDetails(formatters.formatSpokenCompassPoint(bearingDegrees)))}
      onPress={() => onEventPress(otherEvent)}
      testID="event-row"
    />
  );
}

function EventHistory({ event, onEventPress }: EventHistoryProps): ReactElement {
  const circle = { center: event, radiusKm: RADIUS_KM };
  const { result: localEvents = [], ...load } = useLocalHistory(circle);
  const { rank, listedEvents } = compareWithHistory(event, localEvents);
  const isComplete = load.status === 'complete';
  return (
    <>
      <ArchiveNotice load={load} />
      {isComplete && (
        <SectionCard style={styles.card}>
          <RankHeading rank={rank} />
          <CenturyTimeline event={event} otherEvents={listedEvents} />
        </SectionCard>
      )}
      {listedEvents.map(otherEvent => (
        <OtherEventRow
          key={otherEvent.id}
          event={event}
          otherEvent={otherEvent}
          onEventPress={onEventPress}
        />
      ))}
      {isComplete && localEvents.length > listedEvents.length + 1 && (
        <SeeAllRow {...circle} count={localEvents.length} />
      )}
    </>
  );
}

/** How an earthquake of M6 or more compares with those around it since 1900. */
export function EventHistorySection({
  event,
  onEventPress,
}: EventHistoryProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { isPro } = useProAccess();
  if (event.magnitude < HISTORY_MIN_MAGNITUDE || event.kind !== 'earthquake') {
    return null;
  }
  return (
    <SheetSection
      title={t('history.event.title')}
      detail={t('history.event.radius', { distance: formatDistance(RADIUS_KM) })}
    >
      {isPro ? (
        <EventHistory event={event} onEventPress={onEventPress} />
      ) : (
        <LockedHistoryRow title={t('history.event.locked')} feature="history" />
      )}
    </SheetSection>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, paddingBottom: spacing.sm },
});
