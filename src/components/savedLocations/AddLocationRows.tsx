import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CoordinatesRow, TownRow } from '@/components/search/PlaceRows';
import { IconDisc } from '@/components/ui/IconDisc';
import type { RowProps } from '@/components/ui/Row';
import type { Coordinates } from '@/domain/geodesy';
import type { Town } from '@/domain/geography/TownTable';
import {
  createLocationAt,
  createSavedLocation,
  findSavedLocation,
  type SavedLocation,
} from '@/domain/savedLocation';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useGazetteer } from '@/hooks/useGazetteer';
import { useHaptics } from '@/hooks/useHaptics';
import type { SavedLocationError } from '@/store/savedLocationsStore';

import { formatLocationError, LocationNameDialog } from './LocationNameDialog';

const DISC_SIZE = 32;
/** A town within this distance of typed coordinates is offered as their name. */
const MAX_SUGGESTED_TOWN_DISTANCE_KM = 20;

interface LocationSaver {
  isSaved: boolean;
  rowProps: Pick<RowProps, 'value' | 'trailing'>;
  /** Goes back on success. */
  saveWithName: (name: string) => SavedLocationError | null;
  /** Saves under the location's own name, or says in a toast why it cannot. */
  saveOrExplain: () => void;
}

function useLocationSaver(location: SavedLocation): LocationSaver {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const showToast = useAppStore('toast', state => state.showToast);
  const addLocation = useAppStore('savedLocations', state => state.addLocation);
  const savedName = useAppStore(
    'savedLocations',
    state => findSavedLocation(state.locations, location)?.name,
  );
  const isSaved = savedName !== undefined;

  function saveWithName(name: string): SavedLocationError | null {
    const error = addLocation({ ...location, name });
    if (!error) {
      playHaptic('success');
      navigation.goBack();
    }
    return error;
  }

  function saveOrExplain(): void {
    // The keyboard would cover the toast.
    Keyboard.dismiss();
    const error = saveWithName(location.name);
    if (error) {
      showToast({ message: formatLocationError(error, savedName ?? location.name) });
    }
  }

  const rowProps = {
    value: isSaved ? t('savedLocations.saved') : undefined,
    trailing: <IconDisc icon={isSaved ? 'check' : 'plus'} size={DISC_SIZE} isFilled={isSaved} />,
  };
  return { isSaved, rowProps, saveWithName, saveOrExplain };
}

export function AddTownRow({ town, query }: { town: Town; query: string }): ReactElement {
  const { rowProps, saveOrExplain } = useLocationSaver(createSavedLocation(town));
  return <TownRow town={town} query={query} onPress={saveOrExplain} {...rowProps} />;
}

/** A press asks for the place's name. */
export function AddCoordinatesRow({ coordinates }: { coordinates: Coordinates }): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatters();
  const nearestTown = useGazetteer()?.findNearestTown(coordinates, MAX_SUGGESTED_TOWN_DISTANCE_KM);
  const location = createLocationAt(coordinates, nearestTown?.name ?? '');
  const { isSaved, rowProps, saveWithName, saveOrExplain } = useLocationSaver(location);
  const [isNaming, setIsNaming] = useState(false);
  return (
    <>
      <CoordinatesRow
        coordinates={coordinates}
        onPress={isSaved ? saveOrExplain : () => setIsNaming(true)}
        {...rowProps}
      />
      {isNaming && (
        <LocationNameDialog
          title={t('savedLocations.nameDialog.addTitle')}
          message={formatCoordinates(coordinates)}
          initialName={location.name}
          onSave={saveWithName}
          onClose={() => setIsNaming(false)}
        />
      )}
    </>
  );
}
