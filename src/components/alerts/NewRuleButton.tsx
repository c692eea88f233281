import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { isAtRuleLimit } from '@/domain/alerts/ruleStatus';
import { TIER_LIMITS } from '@/domain/tiers';
import { useAppStore } from '@/hooks/useAppContext';
import { useProAccess } from '@/hooks/useProAccess';

import { Caption } from '../ui/AppText';

export function NewRuleButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { tier, isPro, runWithPro } = useProAccess();
  const isAtLimit = useAppStore('alerts', state => isAtRuleLimit(state.rules, tier));
  const isLocked = isAtLimit && !isPro;
  const isDisabled = isAtLimit && isPro;

  function openEditor(): void {
    navigation.navigate('RuleEditor', {});
  }

  return (
    <>
      {isDisabled && (
        <Caption align="center" isCompact>
          {t('alerts.ruleLimit', { count: TIER_LIMITS[tier].maxRuleCount })}
        </Caption>
      )}
      <Button
        label={t('alerts.newRule')}
        icon="plus"
        variant={isLocked ? 'tonal' : 'filled'}
        isLocked={isLocked}
        isDisabled={isDisabled}
        onPress={() => (isLocked ? runWithPro('moreRules', openEditor) : openEditor())}
        testID="add-rule"
      />
    </>
  );
}
