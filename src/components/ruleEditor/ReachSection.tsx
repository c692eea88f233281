import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IntensityBadge } from '@/components/intensity/IntensityBadge';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { RULE_INTENSITIES } from '@/domain/alerts/alertRule';
import { FELT_LEVEL, WIDELY_FELT } from '@/domain/alerts/ruleMatching';
import { useFormatters } from '@/hooks/useFormatters';

import { RadioRow } from '../ui/Row';
import { RadiusField } from './RadiusField';
import type { RuleForm } from './useRuleForm';

const CRITERIA = ['distance', 'shaking'] as const;

/** For an area with a center: its radius, or the lowest intensity at the center. */
export function ReachSection({ form }: { form: RuleForm }): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { intensityMin } = form.draft;
  const criterion = intensityMin === null ? 'distance' : 'shaking';

  return (
    <Section
      title={t('ruleEditor.reach.title')}
      footnote={t(`ruleEditor.reach.${criterion}Footnote`)}
    >
      <SegmentedControl
        label={t('ruleEditor.reach.title')}
        options={CRITERIA.map(value => ({ value, label: t(`ruleEditor.reach.${value}`) }))}
        value={criterion}
        onChange={value =>
          form.updateDraft({
            intensityMin: value === 'shaking' ? (intensityMin ?? FELT_LEVEL) : null,
          })
        }
      />
      {intensityMin === null ? (
        <RadiusField form={form} />
      ) : (
        <RowGroup>
          {RULE_INTENSITIES.map(level => (
            <RadioRow
              key={level}
              leading={<IntensityBadge level={level} size="tile" />}
              title={t(`ruleEditor.reach.level.${level}.title`)}
              subtitle={t(`ruleEditor.reach.level.${level}.subtitle`, {
                radius: formatDistance(WIDELY_FELT.radiusKm),
              })}
              isSelected={level === intensityMin}
              onPress={() => form.updateDraft({ intensityMin: level })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
