import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  formatLocationError,
  LocationNameDialog,
} from '@/components/savedLocations/LocationNameDialog';
import { useLocationDeletion } from '@/components/savedLocations/useLocationDeletion';
import { Button } from '@/components/ui/Button';
import { findRulesUsingLocation } from '@/domain/alerts/alertRule';
import { createFeltRule, createNearbyRule } from '@/domain/alerts/rulePresets';
import { getMissingFeature, isActiveRule, isMagnitudeAllowed } from '@/domain/alerts/ruleStatus';
import type { SavedLocation } from '@/domain/savedLocation';
import { useRuleActions } from '@/hooks/alerts/useRuleActions';
import { useAppStore } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import { useLocationRequest } from '@/hooks/useLocationRequest';
import { useProAccess } from '@/hooks/useProAccess';
import { spacing } from '@/theme/tokens';

interface PlaceAlert {
  /** True while a rule for the place runs. */
  isOn: boolean;
  /** True if `handlePress` opens the Paywall first. */
  isLocked: boolean;
  /** Opens the running rule in the editor. Otherwise resumes the place's rule, or creates one. */
  handlePress: () => void;
}

/** The alert for a saved location or, when `savedLocationId` is null, for the user's position. */
function usePlaceAlert(savedLocationId: string | null): PlaceAlert {
  const navigation = useNavigation();
  const { tier, isPro } = useProAccess();
  const { addRule, enableRule } = useRuleActions();
  const requestLocation = useLocationRequest();
  const rules = useAppStore('alerts', state => state.rules);
  const resolvedRules = useAppStore('alerts', state => state.resolvedRules);

  const input = isPro ? createFeltRule(savedLocationId) : createNearbyRule(savedLocationId);
  const placeRules = resolvedRules.filter(
    ({ rule }) => rule.areaType === input.areaType && rule.savedLocationId === savedLocationId,
  );
  const placeRule = placeRules.find(isActiveRule) ?? placeRules.at(0);
  if (!placeRule) {
    const isLocked = getMissingFeature(input, rules, tier) !== null;
    return { isOn: false, isLocked, handlePress: () => addRule(input) };
  }

  const { rule, area, status } = placeRule;
  async function handlePress(): Promise<void> {
    if (status === 'active') {
      navigation.navigate('RuleEditor', { ruleId: rule.id });
    } else if (area !== null || (await requestLocation())) {
      enableRule(rule);
    }
  }
  return { isOn: status === 'active', isLocked: !isMagnitudeAllowed(rule, tier), handlePress };
}

function AlertButton({ isOn, isLocked, handlePress }: PlaceAlert): ReactElement {
  const { t } = useTranslation();
  return (
    <Button
      label={t(isOn ? 'places.alertOn' : 'places.alertOff')}
      icon="bell"
      variant={isOn || isLocked ? 'tonal' : 'filled'}
      isLocked={isLocked}
      onPress={handlePress}
      style={styles.alertButton}
    />
  );
}

export function NearMeActions(): ReactElement {
  return (
    <View style={styles.actions}>
      <AlertButton {...usePlaceAlert(null)} />
    </View>
  );
}

interface PlaceActionsProps {
  place: SavedLocation;
  isSaved: boolean;
}

export function PlaceActions({ place, isSaved }: PlaceActionsProps): ReactElement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const showToast = useAppStore('toast', state => state.showToast);
  const addLocation = useAppStore('savedLocations', state => state.addLocation);
  const hasRule = useAppStore(
    'alerts',
    state => findRulesUsingLocation(state.rules, place.id).length > 0,
  );
  const placeAlert = usePlaceAlert(place.id);
  const { requestDeletion, confirmationDialog } = useLocationDeletion(place);
  const [isNaming, setIsNaming] = useState(false);

  /** Returns false after saying in a toast why it cannot save. */
  function savePlace(): boolean {
    const error = addLocation(place);
    if (error) {
      showToast({ message: formatLocationError(error, place.name) });
    }
    return error === null;
  }

  function handleSavePress(): void {
    if (isSaved) {
      requestDeletion();
    } else if (place.countryName === null) {
      setIsNaming(true);
    } else if (savePlace()) {
      playHaptic('success');
    }
  }

  // A rule watches only a saved location. Saving a deleted one again resumes its rules.
  function handleAlertPress(): void {
    if (isSaved || (savePlace() && !hasRule)) {
      placeAlert.handlePress();
    }
  }

  return (
    <View style={styles.actions}>
      <AlertButton {...placeAlert} handlePress={handleAlertPress} />
      <Button
        label={t(isSaved ? 'savedLocations.saved' : 'common.save')}
        icon={isSaved ? 'check' : 'plus'}
        onPress={handleSavePress}
        style={styles.saveButton}
      />
      {confirmationDialog}
      {isNaming && (
        <LocationNameDialog
          title={t('savedLocations.nameDialog.addTitle')}
          message={place.name}
          initialName=""
          onSave={name => addLocation({ ...place, name })}
          onClose={() => setIsNaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  alertButton: { flexGrow: 4 },
  saveButton: { flexGrow: 1 },
});
