import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ScalePressable } from '@/components/ui/ScalePressable';
import { useTheme } from '@/theme/ThemeContext';
import { radii } from '@/theme/tokens';

interface CalendarCellProps {
  text: string;
  /** The accessible name. */
  label?: string;
  isFilled: boolean;
  /** The state for screen readers. A day inside a range is selected and not filled. */
  isSelected?: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

/** A day, a month or a year. It fills its parent. */
export function CalendarCell({
  text,
  label = text,
  isFilled,
  isSelected = isFilled,
  isDisabled,
  onPress,
}: CalendarCellProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ScalePressable
      aria-label={label}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.cell, isFilled && { backgroundColor: colors.accent }]}
    >
      <AppText variant="row" color={isFilled ? 'onAccent' : 'text'} isCompact>
        {text}
      </AppText>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
});
