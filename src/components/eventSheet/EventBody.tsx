import type { ReactElement } from 'react';

import { SequenceSection } from '@/components/sequence/SequenceSection';
import type { EventMatch } from '@/domain/event/eventLookup';
import { getPeakShaking } from '@/domain/event/shaking';
import type { QuakeEvent } from '@/domain/quakeEvent';

import { EventActions } from './EventActions';
import { EventDetails } from './EventDetails';
import { EventTiles } from './EventTiles';
import { OverlappingEvents } from './OverlappingEvents';

interface EventBodyProps {
  match: EventMatch;
  /** `match.event` with the values of the agency that the filter selects. */
  displayedEvent: QuakeEvent;
  /** The other markers that were under the tap. */
  nearbyEventIds?: readonly string[];
  isSheetAtRest: boolean;
  onFlyToPress: () => void;
  onEventPress: (event: QuakeEvent, nearbyEventIds?: string[]) => void;
}

export function EventBody({
  match,
  displayedEvent,
  nearbyEventIds,
  isSheetAtRest,
  onFlyToPress,
  onEventPress,
}: EventBodyProps): ReactElement {
  return (
    <>
      <EventTiles report={displayedEvent} peakShaking={getPeakShaking(match.event)} />
      <EventActions report={displayedEvent} onFlyToPress={onFlyToPress} />
      {nearbyEventIds && (
        <OverlappingEvents
          {...match}
          eventIds={nearbyEventIds}
          onEventPress={event => onEventPress(event, [match.event.id, ...nearbyEventIds])}
        />
      )}
      <EventDetails
        event={match.event}
        displayedReport={displayedEvent}
        sequenceSection={
          <SequenceSection
            {...match}
            isSheetAtRest={isSheetAtRest}
            onMainshockPress={onEventPress}
          />
        }
      />
    </>
  );
}
