import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useIsNarrowSheet } from '@/hooks/event/useIsNarrowSheet';
import { joinDetails } from '@/i18n/textFormat';
import { spacing } from '@/theme/tokens';

interface FactTileProps {
  label: string;
  value?: string;
  /** Takes the place of `value`. */
  badge?: ReactNode;
  /** Small text after `value`, such as its unit. */
  suffix?: string;
  caption: string;
  /** Left out on a narrow sheet, so that three tiles fit in a row. */
  captionIcon?: ReactNode;
  /** Replaces the visible texts for a screen reader. */
  'aria-label'?: string;
}

export function FactTile({
  label,
  value,
  badge,
  suffix,
  caption,
  captionIcon,
  'aria-label': ariaLabel = joinDetails(label, suffix ? `${value} ${suffix}` : value, caption),
}: FactTileProps): ReactElement {
  const isNarrow = useIsNarrowSheet();
  return (
    <Card
      accessible
      aria-label={ariaLabel}
      style={[styles.tile, isNarrow && styles.narrowTile, !value && !badge && styles.textTile]}
    >
      <AppText variant="caption" color="secondaryText">
        {label}
      </AppText>
      {value !== undefined && (
        <AppText variant={isNarrow ? 'section' : 'headline'}>
          {value}
          {suffix && <AppText variant="caption" style={styles.suffix}>{` ${suffix}`}</AppText>}
        </AppText>
      )}
      {badge && (
        <View style={styles.caption}>
          {badge}
          <AppText variant="caption" color="secondaryText">
            {suffix}
          </AppText>
        </View>
      )}
      <View style={styles.caption}>
        {!isNarrow && captionIcon}
        <AppText variant="caption" color="secondaryText" style={styles.captionText}>
          {caption}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '29%',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    padding: spacing.md,
  },
  narrowTile: { minWidth: 0, paddingHorizontal: spacing.sm },
  // Wraps the caption instead of moving the tile to a new line.
  textTile: { flexBasis: '33%' },
  captionText: { flexShrink: 1 },
  suffix: { fontWeight: '500', letterSpacing: 0 },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
