import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { SavedLocation } from '@/domain/savedLocation';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useGazetteer } from '@/hooks/useGazetteer';
import { spacing } from '@/theme/tokens';

import { LocationNameDialog } from './LocationNameDialog';
import { useLocationDeletion } from './useLocationDeletion';

const SAME_POSITION_KM = 0.1;

/** Where a location is: its area, after its town if it was renamed, or else its coordinates. */
export function useLocationArea(location: SavedLocation): string {
  const { t } = useTranslation();
  const { formatCoordinates, formatTownArea } = useFormatters();
  const gazetteer = useGazetteer();
  const { name, townName } = location;
  if (townName === undefined) {
    return formatCoordinates(location);
  }
  // A location keeps the language in which it was saved; the gazetteer has the current one.
  const town = gazetteer?.findNearestTown(location, SAME_POSITION_KM) ?? {
    ...location,
    name: townName,
  };
  const area = formatTownArea(town);
  return name.startsWith(townName) ? area : t('formats.placeInArea', { place: town.name, area });
}

export function SavedLocationRow({ location }: { location: SavedLocation }): ReactElement {
  const { t } = useTranslation();
  const renameLocation = useAppStore('savedLocations', state => state.renameLocation);
  const { requestDeletion, confirmationDialog } = useLocationDeletion(location);
  const [isRenaming, setIsRenaming] = useState(false);
  const area = useLocationArea(location);
  const { id, name } = location;

  return (
    <>
      <Row
        title={name}
        subtitle={area}
        trailing={
          <View style={styles.buttons}>
            <IconButton
              icon="edit-2"
              variant="plain"
              label={t('savedLocations.renameLabel', { name })}
              onPress={() => setIsRenaming(true)}
            />
            <IconButton
              icon="trash-2"
              variant="plain"
              label={t('savedLocations.deleteLabel', { name })}
              onPress={requestDeletion}
            />
          </View>
        }
      />
      {isRenaming && (
        <LocationNameDialog
          title={t('savedLocations.nameDialog.renameTitle')}
          message={area}
          initialName={name}
          onSave={newName => renameLocation(id, newName)}
          onClose={() => setIsRenaming(false)}
        />
      )}
      {confirmationDialog}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the row's padding.
  buttons: { flexDirection: 'row', marginRight: -spacing.md },
});
