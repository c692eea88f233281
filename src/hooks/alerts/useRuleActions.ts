import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasSameCriteria, type AlertRule, type RuleInput } from '@/domain/alerts/alertRule';
import { getMissingFeature, isActiveRule, isMagnitudeAllowed } from '@/domain/alerts/ruleStatus';
import { TIER_LIMITS } from '@/domain/tiers';

import { useStores } from '../useAppContext';
import { useHaptics } from '../useHaptics';
import { useLocationRequest } from '../useLocationRequest';
import { useProAccess } from '../useProAccess';
import { useRuleNameFormatter } from './useAreaContext';

interface RuleActions {
  /**
   * First asks for whatever `input` lacks: Pro, the position or a saved location. Nothing is added
   * if the user declines.
   */
  addRule: (input: RuleInput, onAdded?: () => void) => void;
  updateRule: (ruleId: string, input: RuleInput) => void;
  /** Switches `rule` on. On the free tier it takes the slot of the rule that runs. */
  enableRule: (rule: AlertRule) => void;
}

/** Changes rules for the user, with the Paywall, the system's prompts and the feedback. */
export function useRuleActions(): RuleActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alerts, entitlement, location, savedLocations, toast } = useStores();
  const { runWithPro } = useProAccess();
  const requestLocation = useLocationRequest();
  const formatName = useRuleNameFormatter();
  const playHaptic = useHaptics();
  const { showToast } = toast.getState();

  function confirmChange(): void {
    playHaptic('success');
    alerts.getState().requestPermission();
  }

  function requestSavedLocation(onSaved: (savedLocationId: string) => void): void {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      const savedLocation = savedLocations.getState().locations.at(-1);
      if (savedLocation) {
        onSaved(savedLocation.id);
      }
    });
    navigation.navigate('AddLocation');
  }

  function storeRule(input: RuleInput, onAdded?: () => void): void {
    const result = alerts.getState().addRule(input);
    if (result === 'added') {
      confirmChange();
      onAdded?.();
    } else if (result === 'newerFormat') {
      showToast({ message: t('app.storageIssue.newerFormat') });
    } else {
      showToast({ message: t('alerts.ruleLimit', { count: TIER_LIMITS.pro.maxRuleCount }) });
    }
  }

  function addRule(input: RuleInput, onAdded?: () => void): void {
    const { rules } = alerts.getState();
    const missingFeature = getMissingFeature(input, rules, entitlement.getState().tier);
    if (missingFeature) {
      runWithPro(missingFeature, () => addRule(input, onAdded));
    } else if (input.areaType === 'savedLocation' && input.savedLocationId === null) {
      requestSavedLocation(savedLocationId => addRule({ ...input, savedLocationId }, onAdded));
    } else if (input.areaType === 'nearMe' && location.getState().position === null) {
      requestLocation().then(position => {
        // A second tap while the position fix was pending has already added the rule.
        if (position && !alerts.getState().rules.some(rule => hasSameCriteria(rule, input))) {
          addRule(input, onAdded);
        }
      });
    } else {
      storeRule(input, onAdded);
    }
  }

  function switchRuleOn(rule: AlertRule): void {
    const previousRule = alerts.getState().resolvedRules.find(isActiveRule)?.rule;
    alerts.getState().preferRule(rule.id);
    confirmChange();
    const { issues, dismissIssue } = alerts.getState();
    const displacement = issues.find(({ keys }) => previousRule && keys.includes(previousRule.id));
    if (displacement) {
      dismissIssue(displacement);
      showToast({ message: t('alerts.slotMoved', { name: formatName(rule) }) });
    }
  }

  return {
    addRule,
    updateRule: (ruleId, input) => {
      alerts.getState().updateRule(ruleId, input);
      confirmChange();
    },
    enableRule: rule =>
      isMagnitudeAllowed(rule, entitlement.getState().tier)
        ? switchRuleOn(rule)
        : runWithPro('lowAlertMagnitude', () => switchRuleOn(rule)),
  };
}
