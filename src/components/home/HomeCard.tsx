import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { EventListSkeleton } from '@/components/events/EventListSkeleton';
import { FeltEventCard } from '@/components/eventSheet/FeltEventCard';
import { EventCard } from '@/components/globe/EventCard';
import { PanelCard } from '@/components/globe/PanelCard';
import { Button } from '@/components/ui/Button';
import { useFeltEvent } from '@/hooks/event/useFeltEvent';
import { useResultState } from '@/hooks/filters/useResultState';
import { useStrongestEvent } from '@/hooks/globe/useStrongestEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { joinDetails } from '@/i18n/textFormat';

/** On a shorter upright phone, the strongest event's card would leave the globe too little space. */
const MIN_HEIGHT_FOR_STRONGEST_CARD = 640;

/** A probably felt event; otherwise the strongest event, or why there is none. */
export function HomeCard(): ReactElement | null {
  const { t } = useTranslation();
  const { formatDepth, formatPlaceParts, formatTimeAgo } = useFormatters();
  const { width, height } = useSafeAreaFrame();
  const nowMs = useNowMs();
  const feltEvent = useFeltEvent();
  const strongestEvent = useStrongestEvent();
  const { isLoading, notice } = useResultState();

  if (feltEvent) {
    return <FeltEventCard feltEvent={feltEvent} />;
  }
  if (notice) {
    return (
      <PanelCard
        title={notice.title}
        detail={notice.message}
        trailing={<Button variant="filled" {...notice.action} />}
      />
    );
  }
  if (width < height && height < MIN_HEIGHT_FOR_STRONGEST_CARD) {
    return null;
  }
  if (!strongestEvent) {
    return isLoading ? <EventListSkeleton rowCount={1} isCompact /> : null;
  }
  return (
    <EventCard
      event={strongestEvent}
      title={formatPlaceParts(strongestEvent).name}
      detail={joinDetails(
        t('globe.strongest'),
        formatTimeAgo(strongestEvent.timeUtc, nowMs),
        formatDepth(strongestEvent.depthKm),
      )}
    />
  );
}
