import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { STRONG_LEVEL } from '@/domain/alerts/ruleMatching';
import { getLevelIntensity } from '@/domain/event/shaking';
import { useServices } from '@/hooks/useAppContext';
import { useFormatters } from '@/hooks/useFormatters';
import { formatTimeOfDay } from '@/i18n/alertFormat';
import { joinList } from '@/i18n/textFormat';

import { SwitchRow } from '../ui/Switch';
import type { RuleForm } from './useRuleForm';

const TIME_FIELDS = [
  { field: 'quietStart', icon: 'sunset' },
  { field: 'quietEnd', icon: 'sunrise' },
] as const;

type TimeField = (typeof TIME_FIELDS)[number]['field'];

export function QuietHoursSection({ form }: { form: RuleForm }): ReactElement {
  const { t } = useTranslation();
  const { TimePicker } = useServices();
  const formatters = useFormatters();
  const [editedField, setEditedField] = useState<TimeField | null>(null);
  const { draft, updateDraft } = form;
  const errorMessage = form.getErrorMessage('quietHours');
  const exceptionTitle = t('ruleEditor.quietHours.exception.title');
  const formatException = (level: string | number): string =>
    t(`ruleEditor.quietHours.exception.${draft.areaType}`, { level });

  return (
    <Section>
      <RowGroup>
        <SwitchRow
          icon="moon"
          title={t('ruleEditor.quietHours.title')}
          subtitle={t('ruleEditor.quietHours.subtitle')}
          isOn={draft.hasQuietHours}
          onChange={hasQuietHours => updateDraft({ hasQuietHours })}
        />
        {draft.hasQuietHours && (
          <>
            {TIME_FIELDS.map(({ field, icon }) => (
              <Row
                key={field}
                icon={icon}
                title={t(`ruleEditor.quietHours.${field}`)}
                value={formatTimeOfDay(draft[field], formatters)}
                onPress={() => setEditedField(field)}
              />
            ))}
            <SwitchRow
              icon="activity"
              aria-label={joinList([
                exceptionTitle,
                formatException(getLevelIntensity(STRONG_LEVEL)),
              ])}
              title={exceptionTitle}
              subtitle={formatException(STRONG_LEVEL)}
              isOn={draft.hasQuietException}
              onChange={hasQuietException => updateDraft({ hasQuietException })}
            />
          </>
        )}
      </RowGroup>
      {errorMessage && <FieldError message={errorMessage} />}
      {editedField && (
        <TimePicker
          title={t(`ruleEditor.quietHours.${editedField}`)}
          timeOfDay={draft[editedField]}
          uses24HourClock={formatters.locale.uses24HourClock}
          onConfirm={timeOfDay => {
            updateDraft({ [editedField]: timeOfDay });
            setEditedField(null);
          }}
          onCancel={() => setEditedField(null)}
        />
      )}
    </Section>
  );
}
