import { useRoute } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GlobePanel } from '@/components/globe/GlobePanel';
import { NearMeActions, PlaceActions } from '@/components/places/PlaceActions';
import { LocationPromptCard } from '@/components/places/PlaceCards';
import { PlacePanel } from '@/components/places/PlacePanel';
import { useLocationArea } from '@/components/savedLocations/SavedLocationRow';
import { SheetHeader } from '@/components/ui/SheetHeader';
import { getDistanceKm } from '@/domain/geodesy';
import type { RadiusChoice } from '@/domain/places/placeActivity';
import { findSavedLocation, type SavedLocation } from '@/domain/savedLocation';
import { useUserSite } from '@/hooks/places/usePlaceActivities';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useNowUtc } from '@/hooks/useNowUtc';
import { useUserPosition } from '@/hooks/useUserPosition';
import { useIsPositionOutdated, useUserTown } from '@/hooks/useUserTown';
import { joinDetails } from '@/i18n/textFormat';
import type { ScreenProps } from '@/navigation/routes';

function NearMePanel({ radiusChoice }: { radiusChoice?: RadiusChoice }): ReactElement {
  const { t } = useTranslation();
  const { formatTimeAgo } = useFormatters();
  const nowUtc = useNowUtc();
  const position = useUserPosition();
  const site = useUserSite();
  const town = useUserTown();
  const isOutdated = useIsPositionOutdated();

  // The permission can be withdrawn while the panel is open.
  if (!position || !site) {
    return (
      <GlobePanel size="content" header={<SheetHeader title={t('places.title')} />}>
        <LocationPromptCard />
      </GlobePanel>
    );
  }
  return (
    <PlacePanel
      site={site}
      title={t(isOutdated ? 'places.lastPosition' : 'places.nearMe')}
      subtitle={joinDetails(
        town && t('formats.placeInArea', { place: town.name, area: town.countryName }),
        isOutdated && t('places.positionAge', { age: formatTimeAgo(position.capturedAt, nowUtc) }),
      )}
      initialRadiusChoice={radiusChoice}
    >
      <NearMeActions />
    </PlacePanel>
  );
}

function LocationPanel({ openedPlace }: { openedPlace: SavedLocation }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const userPosition = useUserPosition();
  const isOutdated = useIsPositionOutdated();
  const locations = useAppStore('savedLocations', state => state.locations);
  const savedPlace = findSavedLocation(locations, openedPlace);
  const place = savedPlace ?? openedPlace;
  const content = useMemo(
    () => ({ pins: savedPlace ? locations : [openedPlace, ...locations] }),
    [locations, openedPlace, savedPlace],
  );
  const area = useLocationArea(place);
  const distance =
    userPosition && !isOutdated && formatDistance(getDistanceKm(userPosition, place));

  return (
    <PlacePanel
      site={place}
      title={place.name}
      subtitle={joinDetails(
        area !== place.name && area,
        distance && t('places.distanceFromUser', { distance }),
      )}
      content={content}
    >
      <PlaceActions place={place} isSaved={savedPlace !== undefined} />
    </PlacePanel>
  );
}

export function PlaceScreen(): ReactElement {
  const { place, radiusChoice } = useRoute<ScreenProps<'Place'>['route']>().params;
  return place ? (
    <LocationPanel key={place.id} openedPlace={place} />
  ) : (
    <NearMePanel radiusChoice={radiusChoice} />
  );
}
