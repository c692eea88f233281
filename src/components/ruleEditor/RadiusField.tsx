import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { TextField } from '@/components/ui/TextField';
import { parseRadiusKm } from '@/domain/alerts/ruleDraft';
import { convertToKm, type DistanceUnit } from '@/domain/units';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';
import { spacing } from '@/theme/tokens';

import type { RuleForm } from './useRuleForm';

const RADIUS_PRESETS: Record<DistanceUnit, number[]> = {
  km: [100, 300, 1000],
  mi: [50, 200, 500],
};

export function RadiusField({ form }: { form: RuleForm }): ReactElement {
  const { t } = useTranslation();
  const { unitLabel, formatDistance } = useFormatters();
  const units = useSetting('units');

  function setRadiusText(radiusText: string): void {
    form.updateDraft({ radiusText, radiusKm: parseRadiusKm(radiusText, units) });
  }

  return (
    <View style={styles.field}>
      <TextField
        {...form.getFieldProps('radius')}
        label={t('ruleEditor.radius.label')}
        inputMode="numeric"
        selectTextOnFocus
        value={form.draft.radiusText}
        onChangeText={setRadiusText}
        trailing={
          <AppText color="secondaryText" style={styles.unit}>
            {unitLabel}
          </AppText>
        }
      />
      <View style={styles.presets}>
        {RADIUS_PRESETS[units].map(radius => (
          <Chip
            key={radius}
            label={formatDistance(convertToKm(radius, units))}
            isSelected={form.draft.radiusKm === convertToKm(radius, units)}
            onPress={() => setRadiusText(String(radius))}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xs, paddingTop: spacing.xs },
  unit: { paddingRight: spacing.lg },
  presets: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
