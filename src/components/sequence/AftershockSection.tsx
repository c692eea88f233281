import { useCallback, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowSkeleton, SheetSection } from '@/components/eventSheet/SheetSection';
import type { EventMatch } from '@/domain/event/eventLookup';
import { selectForecastWindow } from '@/domain/impact/aftershocks';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { countEventsInRole, findSequence, groupNearbySequences } from '@/domain/sequences/sequence';
import type { EventDetails } from '@/hooks/event/useEventDetails';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowMs } from '@/hooks/useNowMs';
import { useTimeSlicedResult } from '@/hooks/useTimeSlicedResult';

import { ForecastCard } from './ForecastCard';
import { SequenceActions, SequenceCard } from './SequenceCard';

interface AftershockSectionProps extends EventMatch {
  forecast: EventDetails['forecast'];
  /** Grouping runs only while this is true. */
  isSheetAtRest: boolean;
  onMainshockPress: (mainshock: QuakeEvent) => void;
}

/** The event's sequence so far, and USGS's forecast. */
export function AftershockSection({
  event,
  loadedEvents,
  forecast,
  isSheetAtRest,
  onMainshockPress,
}: AftershockSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const nowUtc = useNowMs();
  const sequences = useTimeSlicedResult(
    useCallback(() => groupNearbySequences(loadedEvents, event), [loadedEvents, event]),
    { isPaused: !isSheetAtRest },
  );
  const sequence = useMemo(() => sequences && findSequence(sequences, event), [sequences, event]);
  const forecastWindow = forecast.data && selectForecastWindow(forecast.data, nowUtc);

  if (!sequence && !forecastWindow && !forecast.isLoading) {
    return null;
  }
  const detail = sequence
    ? t('sequence.countWithin', {
        count: countEventsInRole(sequence, 'aftershock'),
        distance: formatDistance(sequence.radiusKm),
      })
    : undefined;
  return (
    <SheetSection title={t('sequence.title')} detail={detail}>
      {sequence && <SequenceCard sequence={sequence} event={event} />}
      {forecastWindow ? (
        <ForecastCard {...forecastWindow} />
      ) : (
        forecast.isLoading && <RowSkeleton />
      )}
      {sequence && (
        <SequenceActions sequence={sequence} event={event} onMainshockPress={onMainshockPress} />
      )}
    </SheetSection>
  );
}
