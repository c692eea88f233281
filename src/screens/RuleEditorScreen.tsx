import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaSection } from '@/components/ruleEditor/AreaSection';
import { DeleteRuleButton } from '@/components/ruleEditor/DeleteRuleButton';
import { DiscardGuard } from '@/components/ruleEditor/DiscardGuard';
import { MagnitudeSection } from '@/components/ruleEditor/MagnitudeSection';
import { MatchCount } from '@/components/ruleEditor/MatchCount';
import { QuietHoursSection } from '@/components/ruleEditor/QuietHoursSection';
import { ReachSection } from '@/components/ruleEditor/ReachSection';
import { useRuleForm } from '@/components/ruleEditor/useRuleForm';
import { Button } from '@/components/ui/Button';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Section } from '@/components/ui/Section';
import { TextField } from '@/components/ui/TextField';
import { hasCenter } from '@/domain/alerts/alertRule';
import { toRuleInput } from '@/domain/alerts/ruleDraft';
import { useRuleNameFormatter } from '@/hooks/alerts/useAreaContext';
import { useRuleActions } from '@/hooks/alerts/useRuleActions';
import { useAppStore } from '@/hooks/useAppContext';
import type { ScreenProps } from '@/navigation/routes';

export function RuleEditorScreen({ navigation, route }: ScreenProps<'RuleEditor'>): ReactElement {
  const { t } = useTranslation();
  const { ruleId } = route.params;
  const { addRule, updateRule } = useRuleActions();
  const formatName = useRuleNameFormatter();
  const rule = useAppStore('alerts', state => state.rules.find(({ id }) => id === ruleId));
  const form = useRuleForm(rule);
  const [isSaving, setIsSaving] = useState(false);
  const [isFinished, setIsFinished] = useState(false);

  // In an effect, so that DiscardGuard has been switched off first.
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  async function saveRule(): Promise<void> {
    setIsSaving(true);
    const input = await form.submitDraft();
    setIsSaving(false);
    if (input && rule) {
      updateRule(rule.id, input);
      setIsFinished(true);
    } else if (input) {
      addRule(input, () => setIsFinished(true));
    }
  }

  return (
    <ScrollScreen
      title={t(ruleId ? 'ruleEditor.editTitle' : 'ruleEditor.newTitle')}
      actions={rule && <DeleteRuleButton rule={rule} onDeleted={() => setIsFinished(true)} />}
      scrollViewProps={form.scrollViewProps}
      footer={
        <>
          <MatchCount criteria={toRuleInput(form.draft)} />
          <Button
            label={t('ruleEditor.save')}
            variant="filled"
            isDisabled={isFinished}
            isLoading={isSaving}
            onPress={saveRule}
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
          selectTextOnFocus
          value={form.draft.name ?? formatName(toRuleInput(form.draft))}
          onChangeText={name => form.updateDraft({ name })}
          testID="rule-name"
        />
      </Section>
      <AreaSection form={form} />
      {hasCenter(form.draft.areaType) && <ReachSection form={form} />}
      <MagnitudeSection form={form} />
      <QuietHoursSection form={form} />
      <DiscardGuard isEnabled={form.hasChanges && !isFinished} />
    </ScrollScreen>
  );
}
