import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { useAppStore, useStores } from '@/hooks/useAppContext';
import { spacing } from '@/theme/tokens';

interface SavedLocationChipsProps {
  selectedId: string | null;
  onSelect: (savedLocationId: string) => void;
}

export function SavedLocationChips({
  selectedId,
  onSelect,
}: SavedLocationChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { savedLocations } = useStores();
  const locations = useAppStore('savedLocations', state => state.locations);

  // Selects the location that the user adds from here.
  useEffect(
    () =>
      savedLocations.subscribe((state, previousState) => {
        const addedLocation = state.locations.find(
          ({ id }) => !previousState.locations.some(other => other.id === id),
        );
        if (addedLocation) {
          onSelect(addedLocation.id);
        }
      }),
    [savedLocations, onSelect],
  );

  return (
    <View style={styles.chips}>
      {locations.map(({ id, name }) => (
        <Chip key={id} label={name} isSelected={id === selectedId} onPress={() => onSelect(id)} />
      ))}
      <Chip
        label={t('ruleEditor.area.addLocation')}
        icon="plus"
        isOutlined
        onPress={() => navigation.navigate('AddLocation')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
