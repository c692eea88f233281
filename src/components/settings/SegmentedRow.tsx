import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useTheme } from '@/theme/ThemeContext';
import { radii, spacing } from '@/theme/tokens';

const MAX_CONTROL_WIDTH = 260;

type SegmentedRowProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  icon: IconName;
};

/** A row of a `RowGroup`. With large text, the control wraps below its label. */
export function SegmentedRow<Value extends string>({
  icon,
  ...controlProps
}: SegmentedRowProps<Value>): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={[styles.row, { backgroundColor: colors.group }]}>
      <Icon name={icon} />
      <AppText variant="row" style={styles.label}>
        {controlProps.label}
      </AppText>
      <View style={styles.control}>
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
  control: { width: '62%', maxWidth: MAX_CONTROL_WIDTH, marginLeft: 'auto' },
});
