import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EventRow } from '@/components/events/EventRow';
import { LeadingIcon, RowSkeleton, SheetSection } from '@/components/eventSheet/SheetSection';
import { Row } from '@/components/ui/Row';
import type { Coordinates } from '@/domain/geodesy';
import type { QuakeEvent } from '@/domain/quakeEvent';
import type { SiteActivity } from '@/hooks/places/usePlaceActivities';
import { useProAccess } from '@/hooks/useProAccess';

const MAX_ROW_COUNT = 4;

/** Takes the place of a place's rows when it has none to show. */
export function NoEventsRow({ activity }: { activity: SiteActivity | null }): ReactElement {
  const { t } = useTranslation();
  if (!activity || activity.status === 'loading') {
    return <RowSkeleton />;
  }
  if (activity.status === 'incomplete') {
    return <Row leading={<LeadingIcon name="cloud-off" />} title={t('places.reportsMissing')} />;
  }
  const hasOlderEvents = activity.events.length > 0;
  return (
    <Row
      leading={<LeadingIcon name="moon" />}
      title={t(hasOlderEvents ? 'places.noneInDay' : 'places.noneInMonth')}
    />
  );
}

interface NearbySectionProps {
  center: Coordinates;
  activity: SiteActivity | null;
  /** The events of `activity` that the tier may list. */
  unlockedEvents: readonly QuakeEvent[];
  onSeeAllPress: () => void;
}

export function NearbySection({
  center,
  activity,
  unlockedEvents,
  onSeeAllPress,
}: NearbySectionProps): ReactElement {
  const { t } = useTranslation();
  const { isPro, runWithPro } = useProAccess();
  const rowEvents = unlockedEvents.slice(0, MAX_ROW_COUNT);
  const lockedCount = (activity?.events.length ?? 0) - unlockedEvents.length;

  return (
    <SheetSection
      title={t('places.nearby')}
      detail={t(isPro ? 'places.newestFirst' : 'filters.summary.period.24h')}
    >
      {rowEvents.map(event => (
        <EventRow key={event.id} event={event} origin={center} />
      ))}
      {rowEvents.length === 0 && <NoEventsRow activity={activity} />}
      {unlockedEvents.length > rowEvents.length && (
        <Row title={t('places.seeAll', { count: unlockedEvents.length })} onPress={onSeeAllPress} />
      )}
      {lockedCount > 0 && (
        <Row
          title={t('places.seeOlder', { count: lockedCount })}
          isLocked
          onPress={() => runWithPro('placeHistory', onSeeAllPress)}
        />
      )}
    </SheetSection>
  );
}
