import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaSection } from '@/components/ruleEditor/AreaSection';
import { DeleteRuleButton } from '@/components/ruleEditor/DeleteRuleButton';
import { DiscardGuard } from '@/components/ruleEditor/DiscardGuard';
import { MagnitudeSection } from '@/components/ruleEditor/MagnitudeSection';
import { MatchCount } from '@/components/ruleEditor/MatchCount';
import { QuietHoursSection } from '@/components/ruleEditor/QuietHoursSection';
import { useRuleForm } from '@/components/ruleEditor/useRuleForm';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import type { RuleInput } from '@/domain/alerts/alertRule';
import { useAppStore, useStores } from '@/hooks/useAppContext';
import { useHaptics } from '@/hooks/useHaptics';
import type { ScreenProps } from '@/navigation/routes';

export function RuleEditorScreen({ navigation, route }: ScreenProps<'RuleEditor'>): ReactElement {
  const { t } = useTranslation();
  const { ruleId } = route.params;
  const { addRule, updateRule, requestPermission } = useStores().alerts.getState();
  const playHaptic = useHaptics();
  const rule = useAppStore('alerts', state => state.rules.find(({ id }) => id === ruleId));
  const form = useRuleForm(rule);
  const [isFinished, setIsFinished] = useState(false);

  // In an effect, so that DiscardGuard has been switched off first.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function saveRule(input: RuleInput): void {
    if (rule) {
      updateRule(rule.id, input);
    } else {
      addRule(input);
    }
    playHaptic('success');
    requestPermission();
    setIsFinished(true);
  }

  return (
    <ScrollScreen
      title={t(ruleId ? 'ruleEditor.editTitle' : 'ruleEditor.newTitle')}
      actions={rule && <DeleteRuleButton rule={rule} onDeleted={() => setIsFinished(true)} />}
      scrollViewProps={form.scrollViewProps}
      footer={
        <>
          <MatchCount draft={form.draft} />
          <Button
            label={t('ruleEditor.save')}
            variant="filled"
            isDisabled={isFinished}
            onPress={() => form.submitDraft(saveRule)}
            testID="save-rule"
          />
        </>
      }
    >
      <Section title={t('ruleEditor.name.label')}>
        <TextField
          {...form.getFieldProps('name')}
          label={t('ruleEditor.name.label')}
          isLabelHidden
          placeholder={t('ruleEditor.name.placeholder')}
          value={form.draft.name}
          onChangeText={name => form.updateDraft({ name })}
          testID="rule-name"
        />
      </Section>
      <MagnitudeSection form={form} />
      <AreaSection form={form} />
      <QuietHoursSection form={form} />
      <DiscardGuard isEnabled={form.hasChanges && !isFinished} />
    </ScrollScreen>
  );
}
