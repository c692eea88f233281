import { useRoute } from '@react-navigation/native';
import { useContext, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { EventBody } from '@/components/eventSheet/EventBody';
import { EventHeading } from '@/components/eventSheet/EventHeading';
import { EventBodySkeleton, EventHeadingSkeleton } from '@/components/eventSheet/EventSkeleton';
import { MissingEvent } from '@/components/eventSheet/MissingEvent';
import { ModeContentContext } from '@/components/globe/globeContexts';
import { GlobePanel } from '@/components/globe/GlobePanel';
import type { SheetController } from '@/components/ui/SheetFrame';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { getDisplayedEvent } from '@/domain/event/eventLookup';
import { getDistanceKm } from '@/domain/geodesy';
import { findEventById, type QuakeEvent } from '@/domain/quakeEvent';
import { getSequenceRadiusKm } from '@/domain/sequences/sequence';
import { getSceneTraits } from '@/globe/sceneTraits';
import { useEventLookup } from '@/hooks/event/useEventLookup';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { useUserPosition } from '@/hooks/useUserPosition';
import type { ScreenProps } from '@/navigation/routes';

const MIN_FLY_TO_SPAN_KM = 100;

export function EventScreen(): ReactElement {
  const { eventId, nearbyEventIds } = useRoute<ScreenProps<'Event'>['route']>().params;
  const { scene } = useContext(ModeContentContext);
  const { match, missingReason, retryLookup } = useEventLookup(eventId, scene?.events);
  const filter = useActiveFilter();
  const userPosition = useUserPosition();
  const { formatDistance } = useFormatters();
  const openEvent = useOpenEvent();
  const controller = useAppStore('globe', state => state.controller);
  const sheet = useRef<SheetController>(null);
  const [isSheetAtRest, setIsSheetAtRest] = useState(false);

  const event = useMemo(() => match && getDisplayedEvent(match.event, filter), [match, filter]);
  const distanceLabel = userPosition && event && formatDistance(getDistanceKm(userPosition, event));
  const isLoading = !match && !missingReason;
  useEffect(() => sheet.current?.collapseSheet(), [eventId]);

  function flyToEvent({ id, latitude, longitude, depthKm, magnitude }: QuakeEvent): void {
    sheet.current?.collapseSheet();
    const target = { latitude, longitude };
    // A notification can open an event that is outside the depth view's slice.
    if (scene && getSceneTraits(scene).section && findEventById(scene.events, id)) {
      controller?.flyTo({ target, targetDepthKm: depthKm ?? 0 });
    } else if (controller) {
      const spanKm = Math.max(MIN_FLY_TO_SPAN_KM, 2 * getSequenceRadiusKm(magnitude));
      const distanceKm = Math.min(
        controller.getCameraPose().distanceKm,
        controller.getDistanceToFitKm(spanKm, spanKm),
      );
      controller.flyTo({ target, targetDepthKm: 0, distanceKm });
    }
  }

  return (
    <GlobePanel
      ref={sheet}
      size={missingReason ? 'content' : 'half'}
      content={{ selectedEvent: event, distanceLabel }}
      header={
        <SheetHeader>
          {isLoading && <EventHeadingSkeleton />}
          {event && <EventHeading event={event} />}
        </SheetHeader>
      }
      onRestChange={setIsSheetAtRest}
      testID="event-sheet"
    >
      {isLoading && <EventBodySkeleton />}
      {missingReason && <MissingEvent reason={missingReason} onRetry={retryLookup} />}
      {match && event && (
        <EventBody
          match={match}
          displayedEvent={event}
          nearbyEventIds={nearbyEventIds}
          isSheetAtRest={isSheetAtRest}
          onFlyToPress={() => flyToEvent(event)}
          onEventPress={({ id }, otherEventIds) => openEvent(id, otherEventIds)}
        />
      )}
    </GlobePanel>
  );
}
