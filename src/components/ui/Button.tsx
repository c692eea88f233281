import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { formatLockedLabel } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';
import type { ThemeColors } from '@/theme/themes';
import { radii, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { LockIcon } from './LockIcon';
import { ScalePressable } from './ScalePressable';

type ButtonVariant = 'filled' | 'tonal' | 'danger' | 'text';

interface ButtonColors {
  fill?: keyof ThemeColors;
  content: keyof ThemeColors;
}

const VARIANT_COLORS: Record<ButtonVariant, ButtonColors> = {
  filled: { fill: 'accent', content: 'onAccent' },
  tonal: { fill: 'tonalFill', content: 'text' },
  danger: { fill: 'tonalFill', content: 'errorText' },
  text: { content: 'text' },
};

export interface ButtonAction {
  label: string;
  onPress: () => void;
}

interface ButtonProps extends ButtonAction {
  /** `filled` is the one main action of a surface. */
  variant?: ButtonVariant;
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  isLocked?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Button({
  label,
  onPress,
  variant = 'tonal',
  icon,
  isLoading = false,
  isDisabled = false,
  isLocked = false,
  style,
  testID,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = VARIANT_COLORS[variant];
  return (
    <ScalePressable
      aria-label={formatLockedLabel(label, isLocked)}
      aria-busy={isLoading}
      disabled={isDisabled}
      onPress={isLoading ? undefined : () => onPress()}
      style={[styles.button, fill && { backgroundColor: colors[fill] }, style]}
      testID={testID}
    >
      {isLoading && <ActivityIndicator size="small" color={colors[content]} />}
      {icon && !isLoading && <Icon name={icon} size={18} color={content} />}
      <AppText variant="button" color={content} align="center" isCompact style={styles.label}>
        {label}
      </AppText>
      {isLocked && <LockIcon color={variant === 'filled' ? content : 'secondaryText'} />}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
