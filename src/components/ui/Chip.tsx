import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { ScalePressable } from './ScalePressable';

const CHIP_HEIGHT = 36;

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isSelected?: boolean;
  /** An outline marks an action; a fill marks a choice. */
  isOutlined?: boolean;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  isOutlined = false,
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onAccent' : 'text';
  const surfaceStyle = isOutlined
    ? { borderWidth: 1, borderColor: colors.strongFill }
    : { backgroundColor: isSelected ? colors.accent : colors.tonalFill };
  return (
    <ScalePressable
      aria-label={label}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, surfaceStyle]}>
        {icon && <Icon name={icon} size={15} color={contentColor} />}
        <AppText
          variant="label"
          color={contentColor}
          isCompact
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingHorizontal: spacing.md + spacing.xxs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
