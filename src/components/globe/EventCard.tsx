import type { ReactElement } from 'react';

import { MagnitudeBadge } from '@/components/events/MagnitudeBadge';
import { Icon } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { joinDetails } from '@/i18n/textFormat';

import { PanelCard } from './PanelCard';

interface EventCardProps {
  event: QuakeEvent;
  title: string;
  detail: string;
}

/** A `PanelCard` that opens the sheet of `event`. */
export function EventCard({ event, title, detail }: EventCardProps): ReactElement {
  const { formatMagnitudeLabel } = useFormatters();
  const openEvent = useOpenEvent();
  return (
    <ScalePressable
      aria-label={joinDetails(formatMagnitudeLabel(event.magnitude), title, detail)}
      onPress={() => openEvent(event.id)}
    >
      <PanelCard
        leading={<MagnitudeBadge magnitude={event.magnitude} />}
        title={title}
        detail={detail}
        trailing={<Icon name="chevron-right" size={18} color="secondaryText" />}
      />
    </ScalePressable>
  );
}
