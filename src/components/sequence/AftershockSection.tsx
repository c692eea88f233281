import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowSkeleton, SheetSection } from '@/components/eventSheet/SheetSection';
import { ArchiveNotice } from '@/components/history/ArchiveNotice';
import { useSheetState } from '@/components/ui/sheetState';
import { selectForecastWindow } from '@/domain/impact/aftershocks';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { countEventsInRole } from '@/domain/sequences/sequence';
import type { EventDetails } from '@/hooks/event/useEventDetails';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';

import { ForecastCard } from './ForecastCard';
import { SequenceActions, SequenceCard } from './SequenceCard';
import { useSequence } from './useSequence';

interface AftershockSectionProps {
  event: QuakeEvent;
  forecast: EventDetails['forecast'];
  onMainshockPress: (mainshock: QuakeEvent) => void;
}

/** The event's sequence so far, and USGS's forecast. */
export function AftershockSection({
  event,
  forecast,
  onMainshockPress,
}: AftershockSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const nowUtc = useNowUtc();
  const isIdle = useSheetState(state => state.isIdle);
  const view = useSequence(event, { isPaused: !isIdle });
  const sequence = view?.sequence;
  const forecastWindow = forecast.data && selectForecastWindow(forecast.data, nowUtc);

  if (!sequence && !forecastWindow && !forecast.isLoading) {
    return null;
  }
  const detail =
    sequence && !view.pendingLoad
      ? t('sequence.countWithin', {
          count: countEventsInRole(sequence, 'aftershock'),
          distance: formatDistance(sequence.radiusKm),
        })
      : undefined;
  return (
    <SheetSection title={t('sequence.title')} detail={detail}>
      {view && <SequenceCard {...view} event={event} />}
      {view?.pendingLoad && <ArchiveNotice load={view.pendingLoad} />}
      {forecastWindow ? (
        <ForecastCard {...forecastWindow} />
      ) : (
        forecast.isLoading && <RowSkeleton />
      )}
      {view && <SequenceActions {...view} event={event} onMainshockPress={onMainshockPress} />}
    </SheetSection>
  );
}
