import type { ReactElement, ReactNode } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { estimateShaking } from '@/domain/event/shaking';
import type { QuakeEvent, Report } from '@/domain/quakeEvent';
import { findNearbyLocations } from '@/domain/savedLocation';
import { useAppStore } from '@/hooks/useAppContext';
import { useUserPosition } from '@/hooks/useUserPosition';

import { AgencyReports } from './AgencyReports';
import { EventFacts } from './EventFacts';
import { EventImpact } from './EventImpact';
import { LocalEffects } from './LocalEffects';
import { SafetyRow } from './SafetyRow';

interface EventDetailsProps {
  event: QuakeEvent;
  /** The report whose time and coordinates are shown. */
  displayedReport: Report;
  sequenceSection: ReactNode;
}

/** The sheet's rows. An event that concerns the user leads with its shaking and the safety steps. */
export function EventDetails({
  event,
  displayedReport,
  sequenceSection,
}: EventDetailsProps): ReactElement {
  const userPosition = useUserPosition();
  const savedLocations = useAppStore('savedLocations', state => state.locations);
  const userShaking = userPosition && estimateShaking(event, userPosition);
  const nearbyLocations = findNearbyLocations(savedLocations, event);
  const isLocal = userShaking !== null || nearbyLocations.length > 0;

  return (
    <>
      {isLocal && (
        <LocalEffects report={event} userShaking={userShaking} nearbyLocations={nearbyLocations} />
      )}
      <EventFacts report={displayedReport} />
      <AgencyReports event={event} />
      <EventImpact report={event} />
      {sequenceSection}
      {!isLocal && (
        <RowGroup>
          <SafetyRow />
        </RowGroup>
      )}
    </>
  );
}
