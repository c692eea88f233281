import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLockedLabel } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { LockIcon } from './LockIcon';
import { ScalePressable } from './ScalePressable';

const VARIANT_SIZES = {
  tonal: { circle: sizes.touchTarget, icon: 20 },
  small: { circle: 32, icon: 17 },
  plain: { circle: 38, icon: 20 },
} as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** The touch target is the same in each. `plain` has no fill unless it is on. */
  variant?: keyof typeof VARIANT_SIZES;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  isLocked?: boolean;
  testID?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'tonal',
  isOn,
  isDisabled,
  isLocked = false,
  testID,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const size = VARIANT_SIZES[variant];
  const restFill = variant === 'plain' ? 'transparent' : colors.tonalFill;
  const backgroundColor = isOn ? colors.strongFill : restFill;
  return (
    <ScalePressable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={formatLockedLabel(label, isLocked)}
      aria-checked={isOn}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.target}
      testID={testID}
    >
      <View style={[styles.circle, { width: size.circle, height: size.circle, backgroundColor }]}>
        <Icon name={icon} size={size.icon} />
      </View>
      {isLocked && (
        <View style={styles.lock}>
          <LockIcon />
        </View>
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    overflow: 'hidden',
  },
  lock: { position: 'absolute', right: spacing.xs + 1, bottom: spacing.sm },
});
