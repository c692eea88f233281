import { useNavigation } from '@react-navigation/native';

import { createFeltRule, createNearbyRule } from '@/domain/alerts/rulePresets';
import { getMissingFeature, isActiveRule, isMagnitudeAllowed } from '@/domain/alerts/ruleStatus';

import { useAppStore } from '../useAppContext';
import { useLocationRequest } from '../useLocationRequest';
import { useProAccess } from '../useProAccess';
import { useRuleActions } from './useRuleActions';

interface PlaceAlert {
  /** True while a rule for the place runs. */
  isOn: boolean;
  /** True if `handlePress` opens the Paywall first. */
  isLocked: boolean;
  /** Opens the running rule in the editor. Otherwise resumes the place's rule, or creates one. */
  handlePress: () => void;
}

/** The alert for a saved location or, when `savedLocationId` is null, for the user's position. */
export function usePlaceAlert(savedLocationId: string | null): PlaceAlert {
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
