import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import type { SavedLocation } from '@/domain/savedLocation';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import type { Formatters } from '@/i18n/formatters';
import { i18n } from '@/i18n/i18n';
import { spacing } from '@/theme/tokens';

import { LocationNameDialog } from './LocationNameDialog';
import { useLocationDeletion } from './useLocationDeletion';

/** Where a location is: its area, after its town if it was renamed, or else its coordinates. */
export function formatLocationArea(location: SavedLocation, formatters: Formatters): string {
  const { name, townName } = location;
  if (townName === undefined) {
    return formatters.formatCoordinates(location);
  }
  const area = formatters.formatTownArea({ ...location, name: townName });
  return name.startsWith(townName)
    ? area
    : i18n.t('formats.placeInArea', { place: townName, area });
}

export function SavedLocationRow({ location }: { location: SavedLocation }): ReactElement {
  const { t } = useTranslation();
  const renameLocation = useAppStore('savedLocations', state => state.renameLocation);
  const { requestDeletion, confirmationDialog } = useLocationDeletion(location);
  const [isRenaming, setIsRenaming] = useState(false);
  const area = formatLocationArea(location, useFormatters());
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
