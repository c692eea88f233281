import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { RowGroup } from '@/components/ui/RowGroup';
import { StateMessage } from '@/components/ui/StateMessage';
import type { AlertRule } from '@/domain/alerts/alertRule';
import { getMissingFeature, type ResolvedRule } from '@/domain/alerts/ruleStatus';
import { useStores } from '@/hooks/useAppContext';
import { useProAccess } from '@/hooks/useProAccess';

import { RuleRow } from './RuleRow';

export function RuleList({
  resolvedRules,
}: {
  resolvedRules: readonly ResolvedRule[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { alerts } = useStores();
  const { tier, openPaywall } = useProAccess();

  function switchRule(rule: AlertRule, enabled: boolean): void {
    const { rules, updateRule } = alerts.getState();
    const missingFeature = enabled ? getMissingFeature(rule, rules, tier) : null;
    if (missingFeature) {
      openPaywall(missingFeature);
    } else {
      updateRule(rule.id, { enabled });
    }
  }

  if (resolvedRules.length === 0) {
    return (
      <Card>
        <StateMessage
          icon="bell"
          title={t('alerts.empty.title')}
          message={t('alerts.empty.message')}
        />
      </Card>
    );
  }
  return (
    <RowGroup>
      {resolvedRules.map(resolvedRule => (
        <RuleRow
          key={resolvedRule.rule.id}
          resolvedRule={resolvedRule}
          onPress={() => navigation.navigate('RuleEditor', { ruleId: resolvedRule.rule.id })}
          onSwitch={isOn => switchRule(resolvedRule.rule, isOn)}
        />
      ))}
    </RowGroup>
  );
}
