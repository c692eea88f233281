import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { getMagnitudeClassIndex } from '@/domain/magnitude';
import { useFormatters } from '@/hooks/useFormatters';
import { getMagnitudeColor, ON_MAGNITUDE_COLOR } from '@/theme/dataColors';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

export const BADGE_SIZE = 40;
const LARGE_BADGE_SIZE = 64;

interface MagnitudeBadgeProps {
  magnitude: number;
  /** Replaces the figures of `magnitude`. */
  text?: string;
  isLarge?: boolean;
  /** Below the figures of a large badge: the magnitude type. */
  caption?: string | null;
}

export function MagnitudeBadge({
  magnitude,
  text,
  isLarge = false,
  caption,
}: MagnitudeBadgeProps): ReactElement {
  const { formatMagnitude } = useFormatters();
  const { colors } = useTheme();
  // The weakest class is only tinted, so that stronger events stand out in a list.
  const isMinor = getMagnitudeClassIndex(magnitude) === 0;
  const backgroundColor = isMinor ? colors.minorBadgeFill : getMagnitudeColor(magnitude);
  const textStyle = [styles.text, { color: isMinor ? colors.minorBadgeText : ON_MAGNITUDE_COLOR }];
  return (
    <View style={[styles.badge, isLarge && styles.largeBadge, { backgroundColor }]}>
      <AppText variant={isLarge ? 'title' : 'button'} isCompact style={textStyle}>
        {text ?? formatMagnitude(magnitude)}
      </AppText>
      {caption ? (
        <AppText variant="caption" isCompact numberOfLines={1} style={[textStyle, styles.caption]}>
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.badge,
  },
  largeBadge: { width: LARGE_BADGE_SIZE, height: LARGE_BADGE_SIZE, borderRadius: radii.card },
  text: { fontWeight: '700' },
  caption: { marginTop: -spacing.xs },
});
