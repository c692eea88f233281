import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import type { ThemeColors } from '@/theme/themes';
import { fontScaleLimits, typography, type TextVariant } from '@/theme/tokens';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: keyof ThemeColors;
  align?: 'center' | 'right';
  /** Limits the system text size, for text in a control of fixed size. */
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  align,
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors, maxFontScale } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? fontScaleLimits.compact : maxFontScale}
      style={[styles.text, typography[variant], { color: colors[color], textAlign: align }, style]}
      {...textProps}
    />
  );
}

/** Small secondary text. */
export function Caption(props: Omit<AppTextProps, 'variant' | 'color'>): ReactElement {
  return <AppText variant="caption" color="secondaryText" {...props} />;
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'] },
});
