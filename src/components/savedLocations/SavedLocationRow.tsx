import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { findRulesUsingLocation } from '@/domain/alerts/alertRule';
import type { SavedLocation } from '@/domain/savedLocation';
import { useAppStore } from '@/hooks/useAppContext';
import { spacing } from '@/theme/tokens';

import { LocationRow } from './LocationRow';

/** Deleting asks first when a rule uses the location, and can be undone in either case. */
export function SavedLocationRow({ location }: { location: SavedLocation }): ReactElement {
  const { t } = useTranslation();
  const addLocation = useAppStore('savedLocations', state => state.addLocation);
  const deleteLocation = useAppStore('savedLocations', state => state.deleteLocation);
  const showToast = useAppStore('toast', state => state.showToast);
  const rules = useAppStore('alerts', state => state.rules);
  const [isConfirming, setIsConfirming] = useState(false);

  const { id, name } = location;
  const affectedRules = findRulesUsingLocation(rules, id);

  function deleteLocationWithUndo(): void {
    deleteLocation(id);
    showToast({
      message: t('savedLocations.deleted', { name }),
      action: { label: t('savedLocations.undo'), onPress: () => addLocation(location) },
    });
  }

  return (
    <>
      <LocationRow
        location={location}
        trailing={
          <View style={styles.deleteButton}>
            <IconButton
              icon="trash-2"
              variant="plain"
              label={t('savedLocations.deleteLabel', { name })}
              onPress={
                affectedRules.length > 0 ? () => setIsConfirming(true) : deleteLocationWithUndo
              }
            />
          </View>
        }
      />
      {isConfirming && (
        <Dialog
          title={t('savedLocations.deleteTitle', { name })}
          message={t('savedLocations.deleteMessage', {
            count: affectedRules.length,
            ruleNames: affectedRules
              .map(rule => t('savedLocations.ruleName', { name: rule.name }))
              .join(', '),
          })}
          confirmLabel={t('common.delete')}
          isDestructive
          onConfirm={deleteLocationWithUndo}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, not its touch target, with the row's padding.
  deleteButton: { marginRight: -spacing.md },
});
