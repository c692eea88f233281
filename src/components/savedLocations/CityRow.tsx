import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { City } from '@/domain/mapFeatures';
import {
  createSavedLocation,
  isLocationSaved,
  MAX_SAVED_LOCATION_COUNT,
} from '@/domain/savedLocation';
import { useAppStore } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';

import { LocationRow } from './LocationRow';

/** A search result. A press saves the city and goes back, or says in a toast why it cannot. */
export const CityRow = memo(({ city }: { city: City }): ReactElement => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const showToast = useAppStore('toast', state => state.showToast);
  const addLocation = useAppStore('savedLocations', state => state.addLocation);
  const location = createSavedLocation(city);
  const isSaved = useAppStore('savedLocations', state =>
    isLocationSaved(state.locations, location.id),
  );

  function handlePress(): void {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    const result = addLocation(location);
    if (result === 'added') {
      playHaptic('success');
      navigation.goBack();
    } else {
      const values = { name: location.name, limit: MAX_SAVED_LOCATION_COUNT };
      showToast({ message: t(`savedLocations.${result}`, values) });
    }
  }

  return (
    <LocationRow
      location={location}
      value={isSaved ? t('savedLocations.saved') : undefined}
      trailing={<Icon name={isSaved ? 'check' : 'plus'} color="secondaryText" />}
      onPress={handlePress}
    />
  );
});
