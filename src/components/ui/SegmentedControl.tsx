import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatLockedLabel } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { LockIcon } from './LockIcon';
import { ScalePressable } from './ScalePressable';

export interface SegmentOption<Value extends string> {
  value: Value;
  label: string;
  /** Shows a lock. `onChange` is still called, so that the caller can open the Paywall. */
  isLocked?: boolean;
}

interface SegmentedControlProps<Value extends string> {
  /** The accessible name of the group. */
  label: string;
  options: readonly SegmentOption<Value>[];
  /** null selects no segment. */
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={[styles.track, { backgroundColor: colors.tonalFill }]} />
      {options.map(({ isLocked = false, ...option }) => (
        <ScalePressable
          key={option.value}
          role="radio"
          aria-label={formatLockedLabel(option.label, isLocked)}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          {option.value === value && (
            <View
              style={[
                styles.selection,
                {
                  backgroundColor: colors.selectedSegment,
                  borderColor: colors.selectedSegmentEdge,
                },
              ]}
            />
          )}
          {isLocked && <LockIcon />}
          <AppText
            variant="label"
            color={isLocked ? 'secondaryText' : 'text'}
            isCompact
            numberOfLines={1}
            adjustsFontSizeToFit
            style={styles.label}
          >
            {option.label}
          </AppText>
        </ScalePressable>
      ))}
    </View>
  );
}

const TRACK_INSET = 3;

const styles = StyleSheet.create({
  group: { flexDirection: 'row', paddingHorizontal: TRACK_INSET },
  track: { ...StyleSheet.absoluteFill, marginVertical: TRACK_INSET, borderRadius: radii.round },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
  selection: {
    ...StyleSheet.absoluteFill,
    marginVertical: 2 * TRACK_INSET,
    borderRadius: radii.round,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
