import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconCaption } from '@/components/alerts/IconCaption';
import { MagnitudeBadge } from '@/components/events/MagnitudeBadge';
import { MagnitudeAxis } from '@/components/filters/MagnitudeAxis';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Slider } from '@/components/ui/Slider';
import { MAGNITUDE_SCALE } from '@/domain/filters/filter';
import { getMagnitudeClassIndex } from '@/domain/magnitude';
import { TIER_LIMITS } from '@/domain/tiers';
import { useFormatters } from '@/hooks/useFormatters';
import { useProAccess } from '@/hooks/useProAccess';
import { spacing } from '@/theme/tokens';

import { Caption } from '../ui/AppText';
import type { RuleForm } from './useRuleForm';

export function MagnitudeSection({ form }: { form: RuleForm }): ReactElement {
  const { t } = useTranslation();
  const { formatMagnitude } = useFormatters();
  const { tier, isPro, runWithPro } = useProAccess();
  // The draft changes only on release, so that a cancelled Paywall leaves it as it was.
  const [draggedMagnitude, setDraggedMagnitude] = useState<number | null>(null);
  const magnitude = draggedMagnitude ?? form.draft.magMin;
  // A rule from an expired subscription can be raised through the locked range one step at a time.
  const minAllowedMagnitude = Math.min(TIER_LIMITS[tier].minRuleMagnitude, form.draft.magMin);
  const effects = t('ruleEditor.magnitude.effects', { returnObjects: true });

  function formatValue(value: number): string {
    return t('ruleEditor.magnitude.value', { magnitude: formatMagnitude(value) });
  }

  function handleCommit([magMin]: number[]): void {
    setDraggedMagnitude(null);
    if (magMin < minAllowedMagnitude) {
      runWithPro('lowAlertMagnitude', () => form.updateDraft({ magMin }));
    } else {
      form.updateDraft({ magMin });
    }
  }

  return (
    <Section title={t('ruleEditor.magnitude.title')}>
      <Card>
        <View style={styles.readout}>
          <MagnitudeBadge magnitude={magnitude} />
          <View style={styles.texts}>
            <AppText variant="row">{formatValue(magnitude)}</AppText>
            <Caption isCompact>{effects[getMagnitudeClassIndex(magnitude)]}</Caption>
          </View>
        </View>
        <View>
          <Slider
            {...MAGNITUDE_SCALE}
            values={[magnitude]}
            thumbLabels={[t('ruleEditor.magnitude.thumb')]}
            formatValue={formatValue}
            onChange={([value]) => setDraggedMagnitude(value)}
            onCommit={handleCommit}
            testID="rule-magnitude"
          />
          <MagnitudeAxis freeMinimum={TIER_LIMITS.free.minRuleMagnitude} />
        </View>
        {!isPro && (
          <IconCaption
            icon="lock"
            text={t('ruleEditor.magnitude.freeLimit', {
              magnitude: formatMagnitude(TIER_LIMITS[tier].minRuleMagnitude),
            })}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
