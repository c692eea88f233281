import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Dialog } from '@/components/ui/Dialog';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { findRulesUsingLocation } from '@/domain/alerts/alertRule';
import type { SavedLocation } from '@/domain/savedLocation';
import { useRuleNameFormatter } from '@/hooks/alerts/useAreaContext';
import { useAppStore } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { LocationNameDialog } from './LocationNameDialog';

/** Deleting asks first when a rule uses the location, and can be undone in either case. */
export function SavedLocationRow({ location }: { location: SavedLocation }): ReactElement {
  const { t } = useTranslation();
  const { formatCoordinates, formatTownArea } = useFormatters();
  const renameLocation = useAppStore('savedLocations', state => state.renameLocation);
  const formatRuleName = useRuleNameFormatter();
  const deleteLocation = useAppStore('savedLocations', state => state.deleteLocation);
  const showToast = useAppStore('toast', state => state.showToast);
  const rules = useAppStore('alerts', state => state.rules);
  const [isConfirming, setIsConfirming] = useState(false);
  const [isRenaming, setIsRenaming] = useState(false);

  const { id, name, townName } = location;
  const affectedRules = findRulesUsingLocation(rules, id);

  function formatPosition(): string {
    if (townName === undefined) {
      return formatCoordinates(location);
    }
    const area = formatTownArea({ ...location, name: townName });
    return name.startsWith(townName) ? area : t('formats.placeInArea', { place: townName, area });
  }

  function deleteLocationWithUndo(): void {
    const restoreLocation = deleteLocation(id);
    showToast({
      message: t('savedLocations.deleted', { name }),
      action: { label: t('savedLocations.undo'), onPress: restoreLocation },
    });
  }

  return (
    <>
      <Row
        title={name}
        subtitle={formatPosition()}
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
              onPress={
                affectedRules.length > 0 ? () => setIsConfirming(true) : deleteLocationWithUndo
              }
            />
          </View>
        }
      />
      {isRenaming && (
        <LocationNameDialog
          title={t('savedLocations.nameDialog.renameTitle')}
          message={formatPosition()}
          initialName={name}
          onSave={newName => renameLocation(id, newName)}
          onClose={() => setIsRenaming(false)}
        />
      )}
      {isConfirming && (
        <Dialog
          title={t('savedLocations.deleteTitle', { name })}
          message={t('savedLocations.deleteMessage', {
            count: affectedRules.length,
            ruleNames: affectedRules
              .map(rule => t('savedLocations.ruleName', { name: formatRuleName(rule) }))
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
  buttons: { flexDirection: 'row', marginRight: -spacing.md },
});
