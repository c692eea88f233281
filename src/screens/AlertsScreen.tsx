import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AlertBanners } from '@/components/alerts/AlertBanners';
import { AlertHistory } from '@/components/alerts/AlertHistory';
import { DeliveryChecks } from '@/components/alerts/DeliveryChecks';
import { NewRuleButton } from '@/components/alerts/NewRuleButton';
import { RuleList } from '@/components/alerts/RuleList';
import { IconButton } from '@/components/ui/IconButton';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { isActiveRule, resolveRules } from '@/domain/alerts/ruleStatus';
import { getLastSuccessAt } from '@/domain/catalog/catalogStatus';
import { useAreaContext } from '@/hooks/alerts/useAreaContext';
import { useAppStore } from '@/hooks/useAppContext';
import { useNowMs } from '@/hooks/useNowMs';
import { formatAge } from '@/i18n/timeFormat';
import type { ScreenProps } from '@/navigation/routes';

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const rules = useAppStore('alerts', state => state.rules);
  const history = useAppStore('alerts', state => state.log.history);
  const tier = useAppStore('entitlement', state => state.tier);
  // A check follows each successful agency response.
  const checkedAt = useAppStore('catalog', state => getLastSuccessAt(state.fetchStates));
  const resolvedRules = resolveRules(rules, tier, useAreaContext());

  const checkText =
    checkedAt === null
      ? t('alerts.notChecked')
      : t('alerts.lastChecked', { age: formatAge(nowMs - checkedAt) });

  return (
    <ScrollScreen
      title={t('alerts.title')}
      subtitle={resolvedRules.some(isActiveRule) ? checkText : t('alerts.noneActive')}
      actions={
        <IconButton
          icon="help-circle"
          label={t('alertsHelp.title')}
          onPress={() => navigation.navigate('AlertsHelp')}
        />
      }
      footer={<NewRuleButton />}
    >
      <Section footnote={t('alerts.disclaimer')}>
        <AlertBanners resolvedRules={resolvedRules} />
        <RuleList resolvedRules={resolvedRules} />
      </Section>
      {(rules.length > 0 || history.length > 0) && <AlertHistory history={history} />}
      <DeliveryChecks />
    </ScrollScreen>
  );
}
