import { useRoute } from '@react-navigation/native';
import { useContext, useEffect, useMemo, useRef, type ReactElement } from 'react';

import { EventBody } from '@/components/eventSheet/EventBody';
import { EventHeading } from '@/components/eventSheet/EventHeading';
import { EventBodySkeleton, EventHeadingSkeleton } from '@/components/eventSheet/EventSkeleton';
import { MissingEvent } from '@/components/eventSheet/MissingEvent';
import { useEventCamera } from '@/components/eventSheet/useEventCamera';
import { ModeContentContext } from '@/components/globe/globeContexts';
import { GlobePanel } from '@/components/globe/GlobePanel';
import { ShakingLegend } from '@/components/intensity/ShakingLegend';
import type { SheetController } from '@/components/ui/SheetFrame';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { getDisplayedEvent } from '@/domain/event/eventLookup';
import { getDistanceKm } from '@/domain/geodesy';
import { createShakingMap } from '@/domain/impact/shakingMap';
import { type QuakeEvent } from '@/domain/quakeEvent';
import { getSceneTraits } from '@/globe/sceneTraits';
import { useEventDetails } from '@/hooks/event/useEventDetails';
import { useEventLookup } from '@/hooks/event/useEventLookup';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenEvent } from '@/hooks/useOpenEvent';
import { useUserPosition } from '@/hooks/useUserPosition';
import type { ScreenProps } from '@/navigation/routes';

export function EventScreen(): ReactElement {
  const { eventId, nearbyEventIds } = useRoute<ScreenProps<'Event'>['route']>().params;
  const { scene } = useContext(ModeContentContext);
  const { match, missingReason, retryLookup } = useEventLookup(eventId, scene?.events);
  const filter = useActiveFilter();
  const userPosition = useUserPosition();
  const { formatDistance } = useFormatters();
  const openEvent = useOpenEvent();
  const sheet = useRef<SheetController>(null);

  const event = useMemo(() => match && getDisplayedEvent(match.event, filter), [match, filter]);
  const distanceLabel = userPosition && event && formatDistance(getDistanceKm(userPosition, event));
  const isLoading = !match && !missingReason;
  // The depth view cuts away the ground that the shaking would cover.
  const isGroundCut = scene !== undefined && getSceneTraits(scene).section !== null;
  const primaryEvent = match?.event ?? null;
  const details = useEventDetails(primaryEvent);
  const { grid, rupture } = details;
  const shakingMap = useMemo(
    () =>
      primaryEvent && !isGroundCut ? createShakingMap(primaryEvent, grid.data, rupture.data) : null,
    [primaryEvent, isGroundCut, grid.data, rupture.data],
  );
  const flyToEvent = useEventCamera({ eventId, event, shakingMap, modeScene: scene });

  const shownEventId = useRef(eventId);
  useEffect(() => {
    if (shownEventId.current !== eventId) {
      shownEventId.current = eventId;
      sheet.current?.collapseSheet();
    }
  }, [eventId]);

  function handleFlyToPress(target: QuakeEvent): void {
    sheet.current?.collapseSheet();
    flyToEvent(target);
  }

  return (
    <GlobePanel
      ref={sheet}
      size={missingReason ? 'content' : 'half'}
      content={{ selectedEvent: event, distanceLabel, shakingMap }}
      accessory={shakingMap && <ShakingLegend shakingMap={shakingMap} />}
      header={
        <SheetHeader>
          {isLoading && <EventHeadingSkeleton />}
          {event && <EventHeading event={event} />}
        </SheetHeader>
      }
      testID="event-sheet"
    >
      {isLoading && <EventBodySkeleton />}
      {missingReason && <MissingEvent reason={missingReason} onRetry={retryLookup} />}
      {match && event && (
        <EventBody
          match={match}
          displayedEvent={event}
          nearbyEventIds={nearbyEventIds}
          details={details}
          onFlyToPress={() => handleFlyToPress(event)}
          onEventPress={({ id }, otherEventIds) => openEvent(id, otherEventIds)}
        />
      )}
    </GlobePanel>
  );
}
