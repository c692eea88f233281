import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

interface FactTileProps {
  label: string;
  value: string;
  /** Small text after `value`, such as its unit. */
  suffix?: string;
  caption: string;
  captionIcon?: ReactNode;
  /** Replaces the visible texts for a screen reader. */
  'aria-label'?: string;
}

export function FactTile({
  label,
  value,
  suffix,
  caption,
  captionIcon,
  'aria-label': ariaLabel = joinDetails(label, suffix ? `${value} ${suffix}` : value, caption),
}: FactTileProps): ReactElement {
  const isNarrow = useIsNarrowSheet();
  return (
    <Card accessible aria-label={ariaLabel} style={[styles.tile, isNarrow && styles.narrowTile]}>
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      <AppText variant={isNarrow ? 'section' : 'headline'}>
        {value}
        {suffix && <AppText variant="caption" style={styles.suffix}>{` ${suffix}`}</AppText>}
      </AppText>
      <View style={styles.caption}>
        {captionIcon}
        <AppText variant="caption" color="secondaryText">
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xxs, padding: spacing.md },
  narrowTile: { paddingHorizontal: spacing.sm + spacing.xxs },
  suffix: { fontWeight: '500', letterSpacing: 0 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
