import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

interface SafetyStepProps {
  /** Omitted for advice that is not part of the ordered steps. */
  stepNumber?: number;
  title: string;
  detail: string;
}

/** An instruction, as one row of a `RowGroup`. */
export function SafetyStep({ stepNumber, title, detail }: SafetyStepProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card accessible style={styles.step}>
      {stepNumber !== undefined && (
        <View style={[styles.number, { backgroundColor: colors.accent }]}>
          <AppText variant="button" color="onAccent" isCompact>
            {stepNumber}
          </AppText>
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant={stepNumber === undefined ? 'row' : 'section'}>{title}</AppText>
        <AppText color="secondaryText">{detail}</AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.inner,
  },
  number: {
    width: spacing.xxl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
