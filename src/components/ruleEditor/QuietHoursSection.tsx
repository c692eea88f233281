import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { parseTimeOfDay } from '@/domain/alerts/quietHours';
import { spacing } from '@/theme/tokens';

import type { RuleForm } from './useRuleForm';

interface TimeFieldProps {
  form: RuleForm;
  field: 'quietStart' | 'quietEnd';
}

function TimeField({ form, field }: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const draftKey = `${field}Text` as const;
  const text = form.draft[draftKey];

  function setText(nextText: string): void {
    form.updateDraft({ [draftKey]: nextText });
  }

  return (
    <View style={styles.field}>
      <TextField
        {...form.getFieldProps(field)}
        label={t(`ruleEditor.quietHours.${field}`)}
        // The numeric keypads have no colon and no letters for "pm".
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        selectTextOnFocus
        value={text}
        onChangeText={setText}
        onBlur={() => setText(parseTimeOfDay(text) ?? text)}
      />
    </View>
  );
}

export function QuietHoursSection({ form }: { form: RuleForm }): ReactElement {
  const { t } = useTranslation();
  return (
    <Section>
      <RowGroup>
        <SwitchRow
          icon="moon"
          title={t('ruleEditor.quietHours.title')}
          subtitle={t('ruleEditor.quietHours.subtitle')}
          isOn={form.draft.hasQuietHours}
          onChange={hasQuietHours => form.updateDraft({ hasQuietHours })}
        />
      </RowGroup>
      {form.draft.hasQuietHours && (
        <View style={styles.fields}>
          <TimeField form={form} field="quietStart" />
          <TimeField form={form} field="quietEnd" />
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs },
  field: { flex: 1 },
});
