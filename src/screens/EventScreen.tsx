import { useEffect, useRef, useState, type ReactElement } from 'react';

import { EventActions } from '@/components/eventSheet/EventActions';
import { EventDetails } from '@/components/eventSheet/EventDetails';
import { EventHeading } from '@/components/eventSheet/EventHeading';
import { EventBodySkeleton, EventHeadingSkeleton } from '@/components/eventSheet/EventSkeleton';
import { EventTiles } from '@/components/eventSheet/EventTiles';
import { MissingEvent } from '@/components/eventSheet/MissingEvent';
import { OverlappingEvents } from '@/components/eventSheet/OverlappingEvents';
import { SequenceSection } from '@/components/sequence/SequenceSection';
import { Sheet, type SheetController } from '@/components/ui/Sheet';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { getDisplayedEvent } from '@/domain/event/eventLookup';
import { getPeakShaking } from '@/domain/event/shaking';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { useEventLookup } from '@/hooks/event/useEventLookup';
import { useFlyToEvent } from '@/hooks/event/useFlyToEvent';
import { useGlobeSelection } from '@/hooks/event/useGlobeSelection';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import type { ScreenProps } from '@/navigation/routes';

export function EventScreen({ navigation, route }: ScreenProps<'Event'>): ReactElement {
  const { eventId, nearbyEventIds } = route.params;
  const { match, missingReason, retryLookup } = useEventLookup(eventId);
  const filter = useActiveFilter();
  const flyToEvent = useFlyToEvent();
  const sheet = useRef<SheetController>(null);
  const [isSheetAtRest, setIsSheetAtRest] = useState(false);

  const displayedEvent = match && getDisplayedEvent(match.event, filter);
  const isLoading = !match && !missingReason;
  useGlobeSelection(displayedEvent);
  useEffect(() => sheet.current?.collapseSheet(), [eventId]);

  function handleFlyToPress(event: QuakeEvent): void {
    sheet.current?.collapseSheet();
    flyToEvent(event);
  }

  function showEvent(event: QuakeEvent, otherEventIds?: string[]): void {
    navigation.setParams({ eventId: event.id, nearbyEventIds: otherEventIds });
  }

  return (
    <Sheet
      ref={sheet}
      size={missingReason ? 'content' : 'half'}
      header={
        <SheetHeader>
          {isLoading && <EventHeadingSkeleton />}
          {displayedEvent && <EventHeading event={displayedEvent} />}
        </SheetHeader>
      }
      onRestChange={setIsSheetAtRest}
      testID="event-sheet"
    >
      {isLoading && <EventBodySkeleton />}
      {missingReason && <MissingEvent reason={missingReason} onRetry={retryLookup} />}
      {displayedEvent && (
        <>
          <EventTiles report={displayedEvent} peakShaking={getPeakShaking(match.event)} />
          <EventActions
            report={displayedEvent}
            onFlyToPress={() => handleFlyToPress(displayedEvent)}
          />
          {nearbyEventIds && (
            <OverlappingEvents
              {...match}
              eventIds={nearbyEventIds}
              onEventPress={event => showEvent(event, [eventId, ...nearbyEventIds])}
            />
          )}
          <EventDetails
            event={match.event}
            displayedReport={displayedEvent}
            sequenceSection={
              <SequenceSection
                {...match}
                isSheetAtRest={isSheetAtRest}
                onMainshockPress={showEvent}
              />
            }
          />
        </>
      )}
    </Sheet>
  );
}
