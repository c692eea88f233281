import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CoverageNotice } from '@/components/events/CoverageNotice';
import { LocationPromptCard, NearMeCard, SavedPlaceCard } from '@/components/places/PlaceCards';
import { SavedLocationRow } from '@/components/savedLocations/SavedLocationRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { getRadiusKm } from '@/domain/places/placeActivity';
import { isAtLocationLimit, MAX_SAVED_LOCATION_COUNT } from '@/domain/savedLocation';
import { usePlaceActivities, useUserSite } from '@/hooks/places/usePlaceActivities';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';
import { joinDetails } from '@/i18n/textFormat';
import type { ScreenProps } from '@/navigation/routes';

export function PlacesScreen({ navigation }: ScreenProps<'Places'>): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const radiusKm = getRadiusKm('medium', useSetting('units'));
  const locations = useAppStore('savedLocations', state => state.locations);
  const userSite = useUserSite();
  const sites = useMemo(
    () => (userSite ? [userSite, ...locations] : locations),
    [locations, userSite],
  );
  const { getActivity, coverage } = usePlaceActivities(sites, radiusKm);
  const [isEditing, setIsEditing] = useState(false);
  if (isEditing && locations.length === 0) {
    setIsEditing(false);
  }
  const limit = MAX_SAVED_LOCATION_COUNT;

  return (
    <ScrollScreen
      title={t('places.title')}
      subtitle={joinDetails(
        t('filters.summary.period.30d'),
        t('places.within', { distance: formatDistance(radiusKm) }),
      )}
      actions={
        locations.length > 0 && (
          <Button
            label={t(isEditing ? 'places.done' : 'places.edit')}
            onPress={() => setIsEditing(!isEditing)}
          />
        )
      }
      footer={
        isAtLocationLimit(locations) ? (
          <AppText color="secondaryText" align="center">
            {t('savedLocations.errors.limitReached', { limit })}
          </AppText>
        ) : (
          <Button
            label={t('savedLocations.add')}
            icon="plus"
            variant="filled"
            onPress={() => navigation.navigate('AddLocation')}
          />
        )
      }
    >
      <Section>
        {sites.length > 0 && <CoverageNotice coverage={coverage} />}
        {userSite ? <NearMeCard activity={getActivity(userSite)} /> : <LocationPromptCard />}
      </Section>
      {isEditing ? (
        <Section
          title={t('places.savedSection')}
          detail={t('savedLocations.count', { count: locations.length, limit })}
          footnote={t('savedLocations.footnote')}
        >
          <RowGroup>
            {locations.map(location => (
              <SavedLocationRow key={location.id} location={location} />
            ))}
          </RowGroup>
        </Section>
      ) : (
        <Section title={t('places.savedSection')}>
          {locations.map(place => (
            <SavedPlaceCard key={place.id} place={place} activity={getActivity(place)} />
          ))}
          {locations.length === 0 && (
            <Card>
              <StateMessage
                icon="map-pin"
                {...t('savedLocations.empty', { returnObjects: true })}
              />
            </Card>
          )}
        </Section>
      )}
    </ScrollScreen>
  );
}
