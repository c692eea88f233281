import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';

import { formatLockedLabel } from '@/i18n/textFormat';
import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes, spacing } from '@/theme/tokens';

import { AppText, Caption } from './AppText';
import { Icon, type IconName } from './Icon';
import { LockIcon } from './LockIcon';
import { ScalePressable } from './ScalePressable';

export interface RowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'aria-expanded' | 'aria-label'
> {
  title: string;
  /** Styled text that is drawn in place of `title`, which stays the accessible name. */
  titleContent?: ReactNode;
  subtitle?: string;
  /** Secondary text at the end of the row. */
  value?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row; null shows nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
  isLocked?: boolean;
  isDisabled?: boolean;
  testID?: string;
}

/** One row of a `RowGroup`. */
export function Row({
  title,
  titleContent = title,
  subtitle,
  value,
  icon,
  leading,
  trailing,
  onPress,
  isLocked = false,
  isDisabled,
  ...viewProps
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const label = formatLockedLabel([title, subtitle, value].filter(Boolean).join(', '), isLocked);
  const style = [styles.row, { backgroundColor: colors.group }];
  const hasChevron = onPress !== undefined && trailing === undefined && !isLocked;
  const content = (
    <>
      {icon && <Icon name={icon} />}
      {leading}
      <View style={styles.texts}>
        <View style={styles.titles}>
          <AppText variant="row">{titleContent}</AppText>
          {subtitle !== undefined && <Caption>{subtitle}</Caption>}
        </View>
        {value !== undefined && (
          <AppText color="secondaryText" style={styles.value}>
            {value}
          </AppText>
        )}
      </View>
      {isLocked && <LockIcon />}
      {hasChevron && <Icon name="chevron-right" size={18} color="secondaryText" />}
      {trailing}
    </>
  );

  if (!onPress) {
    // A screen reader cannot reach a control inside an accessible view.
    return (
      <View accessible={!trailing} style={style} {...viewProps}>
        {content}
      </View>
    );
  }
  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={style}
      {...viewProps}
    >
      {content}
    </ScalePressable>
  );
}

interface RadioRowProps extends Omit<RowProps, 'role' | 'aria-checked' | 'trailing'> {
  isSelected: boolean;
  onPress: () => void;
}

export function RadioRow({ isSelected, ...rowProps }: RadioRowProps): ReactElement {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      trailing={isSelected ? <Icon name="check" /> : null}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.inner,
  },
  // The value wraps below the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  titles: { flexShrink: 1, gap: spacing.xxs },
  value: { flexShrink: 1 },
});
