import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { SurfaceFill } from '@/components/ui/SurfaceFill';
import { formatLockedLabel } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';
import { opacities, radii, sizes, spacing } from '@/theme/tokens';

import { LockIcon } from '../ui/LockIcon';

const FILL_INSET = 6;

interface RemovableChipProps {
  label: string;
  /** The accessible name of the remove button. */
  removeLabel: string;
  icon?: IconName;
  isSelected?: boolean;
  isLocked?: boolean;
  isGlass?: boolean;
  onPress: () => void;
  onRemove: () => void;
}

export function RemovableChip({
  label,
  removeLabel,
  icon,
  isSelected = false,
  isLocked = false,
  isGlass = false,
  onPress,
  onRemove,
}: RemovableChipProps): ReactElement {
  const { colors } = useTheme();
  const color = isSelected ? 'onAccent' : 'text';
  const backgroundColor = isSelected ? colors.accent : colors.tonalFill;
  return (
    <View style={styles.chip}>
      {isGlass && (
        <View style={styles.fill}>
          <SurfaceFill isGlass borderRadius={sizes.touchTarget / 2 - FILL_INSET} />
        </View>
      )}
      <View style={[styles.fill, { backgroundColor }, isLocked && styles.lockedFill]} />
      <ScalePressable
        aria-label={formatLockedLabel(label, isLocked)}
        aria-selected={isSelected}
        onPress={() => onPress()}
        style={styles.main}
      >
        {icon && <Icon name={icon} size={15} color={color} />}
        {isLocked && <LockIcon />}
        <AppText
          variant="label"
          color={isLocked ? 'secondaryText' : color}
          isCompact
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </AppText>
      </ScalePressable>
      <ScalePressable aria-label={removeLabel} onPress={() => onRemove()} style={styles.remove}>
        <Icon name="x" size={15} color={isSelected ? 'onAccent' : 'secondaryText'} />
      </ScalePressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The remove button's target extends past the fill, over the gap to the next chip.
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignSelf: 'flex-start',
    marginRight: -spacing.sm,
  },
  fill: {
    ...StyleSheet.absoluteFill,
    right: spacing.sm,
    marginVertical: FILL_INSET,
    borderRadius: radii.round,
  },
  lockedFill: { opacity: opacities.disabled },
  main: {
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + spacing.xxs,
    paddingLeft: spacing.md + spacing.xxs,
  },
  label: { flexShrink: 1 },
  remove: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingRight: spacing.sm,
  },
});
