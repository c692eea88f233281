import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MagnitudeBadge } from '@/components/events/MagnitudeBadge';
import { RowSkeleton } from '@/components/eventSheet/SheetSection';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { getDistanceKm, type Coordinates } from '@/domain/geodesy';
import type { SiteActivity } from '@/hooks/places/usePlaceActivities';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { formatShaking } from '@/i18n/eventFormat';
import { joinDetails } from '@/i18n/textFormat';

interface LastFeltRowProps {
  center: Coordinates;
  activity: SiteActivity | null;
}

export function LastFeltRow({ center, activity }: LastFeltRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatMagnitudeLabel, formatTimeAgo } = useFormatters();
  const nowUtc = useNowUtc();
  const openEvent = useOpenEvent();

  if (activity?.lastFelt) {
    const { event, shaking } = activity.lastFelt;
    const title = t('places.lastFelt.title', { age: formatTimeAgo(event.timeUtc, nowUtc) });
    const subtitle = joinDetails(
      formatShaking(shaking),
      t(`shaking.basis.${shaking.basis}`),
      t('formats.distanceAway', { distance: formatDistance(getDistanceKm(center, event)) }),
    );
    return (
      <Row
        aria-label={joinDetails(title, formatMagnitudeLabel(event.magnitude), subtitle)}
        leading={<MagnitudeBadge magnitude={event.magnitude} />}
        title={title}
        subtitle={subtitle}
        onPress={() => openEvent(event.id)}
      />
    );
  }
  if (!activity || activity.status === 'loading') {
    return <RowSkeleton />;
  }
  return activity.status === 'complete' ? (
    <Row
      leading={<IconDisc icon="moon" />}
      title={t('places.lastFelt.none')}
      subtitle={t('places.lastFelt.method')}
    />
  ) : (
    <Row leading={<IconDisc icon="cloud-off" />} title={t('places.reportsMissing')} />
  );
}
