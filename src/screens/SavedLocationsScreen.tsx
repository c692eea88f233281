import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SavedLocationRow } from '@/components/savedLocations/SavedLocationRow';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { StateMessage } from '@/components/ui/StateMessage';
import { isAtLocationLimit, MAX_SAVED_LOCATION_COUNT } from '@/domain/savedLocation';
import { useAppStore } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';

export function SavedLocationsScreen({ navigation }: ScreenProps<'SavedLocations'>): ReactElement {
  const { t } = useTranslation();
  const locations = useAppStore('savedLocations', state => state.locations);
  const addAction = {
    label: t('savedLocations.add'),
    onPress: () => navigation.navigate('AddLocation'),
  };

  if (locations.length === 0) {
    return (
      <ScrollScreen title={t('savedLocations.title')}>
        <StateMessage
          icon="map-pin"
          title={t('savedLocations.empty.title')}
          message={t('savedLocations.empty.message')}
          action={addAction}
        />
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      title={t('savedLocations.title')}
      subtitle={t('savedLocations.count', {
        count: locations.length,
        limit: MAX_SAVED_LOCATION_COUNT,
      })}
      footer={
        isAtLocationLimit(locations) ? (
          <AppText color="secondaryText" align="center">
            {t('savedLocations.errors.limitReached', { limit: MAX_SAVED_LOCATION_COUNT })}
          </AppText>
        ) : (
          <Button icon="plus" variant="filled" {...addAction} />
        )
      }
    >
      <Section footnote={t('savedLocations.footnote')}>
        <RowGroup>
          {locations.map(location => (
            <SavedLocationRow key={location.id} location={location} />
          ))}
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}
