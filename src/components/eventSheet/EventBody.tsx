import { useDeferredValue, useMemo, type ReactElement } from 'react';

import type { EventMatch } from '@/domain/event/eventLookup';
import { getIntensityAt, getPeakShaking, MAX_SHAKING_DISTANCE_KM } from '@/domain/event/shaking';
import { getDistanceKm } from '@/domain/geodesy';
import type { IntensityGrid } from '@/domain/impact/intensityGrid';
import { findMainTowns, type TownShaking } from '@/domain/impact/mainTowns';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { findNearbyLocations } from '@/domain/savedLocation';
import { useCoastAdvice } from '@/hooks/event/useCoastAdvice';
import type { EventDetails } from '@/hooks/event/useEventDetails';
import { useAppStore } from '@/hooks/useAppContext';
import { useGazetteer } from '@/hooks/useGazetteer';
import { useUserPosition } from '@/hooks/useUserPosition';
import { useIsPositionOutdated } from '@/hooks/useUserTown';

import { CoastCard } from './CoastCard';
import { MagnitudeDifference } from './details/AgencyReports';
import { EventActions } from './EventActions';
import { EventTiles } from './EventTiles';
import { LowerSections } from './LowerSections';
import { OverlappingEvents } from './OverlappingEvents';
import { PlacesSection } from './PlacesSection';

interface EventBodyProps {
  match: EventMatch;
  /** `match.event` with the values of the agency that the filter selects. */
  displayedEvent: QuakeEvent;
  /** The other markers that were under the tap. */
  nearbyEventIds?: readonly string[];
  details: EventDetails;
  onFlyToPress: () => void;
  onEventPress: (event: QuakeEvent, nearbyEventIds?: string[]) => void;
}

function useMainTowns({ modeledIntensity }: QuakeEvent, grid: IntensityGrid | null): TownShaking[] {
  const gazetteer = useGazetteer();
  return useMemo(
    () =>
      gazetteer && grid && modeledIntensity ? findMainTowns(gazetteer, grid, modeledIntensity) : [],
    [gazetteer, grid, modeledIntensity],
  );
}

/** The sheet's sections, in order. A section without data renders nothing. */
export function EventBody({
  match,
  displayedEvent,
  nearbyEventIds,
  details,
  onFlyToPress,
  onEventPress,
}: EventBodyProps): ReactElement {
  const { event } = match;
  const grid = details.grid.data;
  const mainTowns = useMainTowns(event, useDeferredValue(grid, null));
  const coastAdvice = useCoastAdvice(event);
  const userPosition = useUserPosition();
  const isPositionOutdated = useIsPositionOutdated();
  const savedLocations = useAppStore('savedLocations', state => state.locations);

  const userShaking = userPosition && getIntensityAt(event, userPosition, grid);
  const places = findNearbyLocations(savedLocations, event).map(location => ({
    location,
    shaking: getIntensityAt(event, location, grid),
  }));
  const shownShakings = [userShaking, ...[...places, ...mainTowns].map(site => site.shaking)];
  const mayConcernUser =
    !userPosition ||
    isPositionOutdated ||
    places.length > 0 ||
    getDistanceKm(userPosition, event) <= MAX_SHAKING_DISTANCE_KM;

  return (
    <>
      {coastAdvice && mayConcernUser && <CoastCard {...coastAdvice} />}
      <MagnitudeDifference event={event} displayedReport={displayedEvent} />
      <EventTiles
        event={event}
        displayedReport={displayedEvent}
        peakShaking={getPeakShaking(event, shownShakings)}
      />
      <EventActions
        event={event}
        displayedReport={displayedEvent}
        userShaking={userShaking}
        hasMainAction={!coastAdvice}
        onFlyToPress={onFlyToPress}
      />
      {coastAdvice && !mayConcernUser && <CoastCard {...coastAdvice} />}
      {nearbyEventIds && (
        <OverlappingEvents
          {...match}
          eventIds={nearbyEventIds}
          onEventPress={other => onEventPress(other, [event.id, ...nearbyEventIds])}
        />
      )}
      <PlacesSection
        epicenter={displayedEvent}
        userShaking={userShaking}
        places={places}
        isMapLoading={details.grid.isLoading}
      />
      <LowerSections
        event={event}
        displayedEvent={displayedEvent}
        details={details}
        mainTowns={mainTowns}
        onEventPress={onEventPress}
      />
    </>
  );
}
