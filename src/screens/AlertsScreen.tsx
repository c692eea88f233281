import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AlertBanners } from '@/components/alerts/AlertBanners';
import { AlertHistory } from '@/components/alerts/AlertHistory';
import { DeliveryChecks } from '@/components/alerts/DeliveryChecks';
import { NewRuleButton } from '@/components/alerts/NewRuleButton';
import { PresetList } from '@/components/alerts/PresetList';
import { RuleRow } from '@/components/alerts/RuleRow';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { listHistoryItems } from '@/domain/alerts/historyItems';
import { isActiveRule } from '@/domain/alerts/ruleStatus';
import { getLastSuccessUtc } from '@/domain/catalog/catalogStatus';
import { useAppStore } from '@/hooks/useAppContext';
import { useDelayedValue } from '@/hooks/useDelayedValue';
import { useNowUtc } from '@/hooks/useNowUtc';
import { formatAge } from '@/i18n/timeFormat';
import type { ScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

const DOUBLE_TAP_TIMEOUT_MS = 400;

export function AlertsScreen({ navigation }: ScreenProps<'Alerts'>): ReactElement {
  const { t } = useTranslation();
  const nowUtc = useNowUtc();
  const rules = useAppStore('alerts', state => state.rules);
  const resolvedRules = useAppStore('alerts', state => state.resolvedRules);
  const log = useAppStore('alerts', state => state.log);
  const history = useMemo(() => listHistoryItems(log), [log]);
  // A check follows each successful agency response.
  const checkedUtc = useAppStore('catalog', state => getLastSuccessUtc(state.fetchStates));
  const hasRules = rules.length > 0;
  // Saving a rule puts another control under the finger, which a double tap would also press.
  const isJustChanged = useDelayedValue(rules, DOUBLE_TAP_TIMEOUT_MS) !== rules;
  const guardStyle = [styles.group, isJustChanged && styles.inert];

  function formatSubtitle(): string {
    if (!resolvedRules.some(isActiveRule)) {
      return t(hasRules ? 'alerts.noneActive' : 'alerts.intro');
    }
    return checkedUtc === null
      ? t('alerts.notChecked')
      : t('alerts.lastChecked', { age: formatAge(nowUtc - checkedUtc) });
  }

  return (
    <ScrollScreen
      title={t('alerts.title')}
      subtitle={formatSubtitle()}
      actions={
        <IconButton
          icon="help-circle"
          label={t('alertsHelp.title')}
          onPress={() => navigation.navigate('AlertsHelp')}
        />
      }
      footer={
        hasRules && (
          <View style={guardStyle}>
            <NewRuleButton />
          </View>
        )
      }
    >
      <Section footnote={t('alerts.disclaimer')}>
        <AlertBanners />
        {hasRules ? (
          <View style={guardStyle}>
            <RowGroup>
              {resolvedRules.map(resolvedRule => (
                <RuleRow key={resolvedRule.rule.id} {...resolvedRule} />
              ))}
            </RowGroup>
          </View>
        ) : (
          <>
            <PresetList />
            <RowGroup>
              <Row
                {...t('alerts.presets.custom', { returnObjects: true })}
                leading={<IconDisc icon="sliders" />}
                onPress={() => navigation.navigate('RuleEditor', {})}
                testID="add-rule"
              />
            </RowGroup>
          </>
        )}
      </Section>
      {(hasRules || history.length > 0) && <AlertHistory history={history} />}
      {hasRules && (
        <View style={[guardStyle, styles.sections]}>
          <PresetList />
          <DeliveryChecks />
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  sections: { gap: spacing.xl },
  inert: { pointerEvents: 'none' },
});
