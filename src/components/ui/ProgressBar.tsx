import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

import { AppText } from './AppText';

interface ProgressBarProps {
  /** The accessible name. */
  label: string;
  /** In [0, 1]. */
  progress: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const { colors } = useTheme();
  const percentage = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.strongFill }]}
    >
      <View style={[styles.bar, { width: `${percentage}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

interface LabeledProgressProps extends Pick<ViewProps, 'style'> {
  label: string;
  percentage: number;
}

export function LabeledProgress({ label, percentage, style }: LabeledProgressProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.column, style]}>
      <View style={styles.texts} aria-hidden>
        <AppText variant="label" isCompact style={styles.label}>
          {label}
        </AppText>
        <AppText variant="label" color="secondaryText" isCompact>
          {t('coverage.percentage', { percentage })}
        </AppText>
      </View>
      <ProgressBar label={label} progress={percentage / 100} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  texts: { flexDirection: 'row', gap: spacing.sm },
  label: { flex: 1 },
  bar: { minWidth: spacing.md, height: spacing.xs, borderRadius: radii.round },
});
