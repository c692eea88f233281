import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/RowGroup';
import { useRuleActions } from '@/hooks/alerts/useRuleActions';
import { useAppStore } from '@/hooks/useAppContext';

import { RuleRow } from './RuleRow';

export function RuleList(): ReactElement {
  const navigation = useNavigation();
  const { enableRule } = useRuleActions();
  const resolvedRules = useAppStore('alerts', state => state.resolvedRules);
  const updateRule = useAppStore('alerts', state => state.updateRule);

  return (
    <RowGroup>
      {resolvedRules.map(({ rule, status }) => (
        <RuleRow
          key={rule.id}
          rule={rule}
          status={status}
          onPress={() => navigation.navigate('RuleEditor', { ruleId: rule.id })}
          onSwitch={isOn => (isOn ? enableRule(rule) : updateRule(rule.id, { enabled: false }))}
        />
      ))}
    </RowGroup>
  );
}
