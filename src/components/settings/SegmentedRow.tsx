import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

/** The controls of all rows have this width, unless their labels need more. */
const CONTROL_WIDTH = { windowFraction: 0.53, max: 260 };
/** In a narrower window, every control takes a line of its own. */
const MIN_INLINE_WINDOW_WIDTH = 360;

type SegmentedRowProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  icon: IconName;
};

/** A row of a `RowGroup`. With long or large text, the control wraps below its label. */
export function SegmentedRow<Value extends string>({
  icon,
  ...controlProps
}: SegmentedRowProps<Value>): ReactElement {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const minWidth =
    width < MIN_INLINE_WINDOW_WIDTH
      ? '100%'
      : Math.min(CONTROL_WIDTH.windowFraction * width, CONTROL_WIDTH.max);

  return (
    <View style={[styles.row, { backgroundColor: colors.group }]}>
      <Icon name={icon} />
      <AppText variant="row" style={styles.label}>
        {controlProps.label}
      </AppText>
      <View style={[styles.control, { minWidth }]}>
        <SegmentedControl {...controlProps} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.inner,
  },
  label: { paddingVertical: spacing.sm },
  control: { maxWidth: '100%', marginLeft: 'auto' },
});
