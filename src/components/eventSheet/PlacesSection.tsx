import { useNavigation } from '@react-navigation/native';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IntensityBadge } from '@/components/intensity/IntensityBadge';
import { Row } from '@/components/ui/Row';
import type { Shaking } from '@/domain/event/shaking';
import { getBearingDegrees, getDistanceKm, type Coordinates } from '@/domain/geodesy';
import type { SavedLocation } from '@/domain/savedLocation';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPositionOutdated, useUserTown } from '@/hooks/useUserTown';
import { formatShaking, formatSpokenIntensity } from '@/i18n/eventFormat';
import { joinDetails } from '@/i18n/textFormat';

import { LeadingIcon, SheetSection } from './SheetSection';

interface PlaceShaking {
  location: SavedLocation;
  shaking: Shaking | null;
}

interface ShakingRowProps {
  shaking: Shaking | null;
  title: string;
  subtitle: string;
  spokenSubtitle?: string;
}

function ShakingRow({
  shaking,
  title,
  subtitle,
  spokenSubtitle = subtitle,
}: ShakingRowProps): ReactElement {
  const { t } = useTranslation();
  const basis = shaking && shaking.basis !== 'modeled' && t(`shaking.basis.${shaking.basis}`);
  return (
    <Row
      aria-label={joinDetails(
        title,
        shaking && formatSpokenIntensity(shaking.level),
        spokenSubtitle,
        basis,
      )}
      leading={shaking ? <IntensityBadge level={shaking.level} /> : <LeadingIcon name="map-pin" />}
      title={title}
      subtitle={joinDetails(subtitle, basis)}
    />
  );
}

function UserRow({ shaking }: { shaking: Shaking }): ReactElement {
  const { t } = useTranslation();
  const town = useUserTown();
  const isOutdated = useIsPositionOutdated();
  return (
    <ShakingRow
      shaking={shaking}
      title={
        town ? t(`shaking.atPlace.${shaking.level}`, { name: town.name }) : formatShaking(shaking)
      }
      subtitle={t(isOutdated ? 'places.lastPosition' : 'shaking.userPosition')}
    />
  );
}

function SavedPlaceRow({
  epicenter,
  location,
  shaking,
}: PlaceShaking & { epicenter: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { formatCompassPoint, formatDistance, formatSpokenCompassPoint } = useFormatters();
  const { name } = location;
  const bearingDegrees = getBearingDegrees(location, epicenter);
  const distance = formatDistance(getDistanceKm(location, epicenter));
  const formatOffset = (direction: string): string =>
    t('event.distance.fromLocation', { distance, direction, name });
  return (
    <ShakingRow
      shaking={shaking}
      title={shaking ? t(`shaking.atPlace.${shaking.level}`, { name }) : name}
      subtitle={formatOffset(formatCompassPoint(bearingDegrees))}
      spokenSubtitle={formatOffset(formatSpokenCompassPoint(bearingDegrees))}
    />
  );
}

interface PlacesSectionProps {
  epicenter: Coordinates;
  userShaking: Shaking | null;
  places: readonly PlaceShaking[];
  /** The rows show estimates meanwhile, because a poor connection can take minutes. */
  isMapLoading: boolean;
}

/** The shaking at the position of the user and at the saved locations near the event. */
export function PlacesSection({
  epicenter,
  userShaking,
  places,
  isMapLoading,
}: PlacesSectionProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shakings = [userShaking, ...places.map(place => place.shaking)];
  const placeRows = places.map(place => (
    <SavedPlaceRow key={place.location.id} epicenter={epicenter} {...place} />
  ));

  if (!shakings.some(Boolean)) {
    return places.length > 0 ? <SheetSection>{placeRows}</SheetSection> : null;
  }
  const usesShakeMap = shakings.some(shaking => shaking?.basis === 'modeled');
  const estimateDetail = t(isMapLoading ? 'shaking.loadingShakeMap' : 'shaking.basis.estimated');
  return (
    <SheetSection
      title={t('shaking.placesTitle')}
      detail={usesShakeMap ? t('shaking.basis.modeled') : estimateDetail}
    >
      {userShaking && <UserRow shaking={userShaking} />}
      {placeRows}
      <Row
        leading={<LeadingIcon name="life-buoy" />}
        title={t('safety.whatToDo')}
        onPress={() => navigation.navigate('Safety', { topic: 'after' })}
      />
    </SheetSection>
  );
}
