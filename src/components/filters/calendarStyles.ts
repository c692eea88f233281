import type { TextStyle } from 'react-native';
import type { DatePickerBaseProps } from 'react-native-ui-datepicker';

import type { ThemeColors } from '@/theme/themes';
import {
  fontScaleLimits,
  opacities,
  radii,
  sizes,
  spacing,
  typography,
  type TextVariant,
} from '@/theme/tokens';

export function createCalendarStyles(
  colors: ThemeColors,
  fontScale: number,
): DatePickerBaseProps['styles'] {
  // The picker's texts take no maxFontSizeMultiplier, so their size offsets the excess scale.
  const sizeFactor = Math.min(1, fontScaleLimits.compact / fontScale);

  function getTextStyle(variant: TextVariant, color = colors.text): TextStyle {
    const { fontSize, lineHeight } = typography[variant];
    return {
      ...typography[variant],
      color,
      fontSize: fontSize * sizeFactor,
      lineHeight: lineHeight * sizeFactor,
    };
  }

  const cell = { borderRadius: radii.field };
  const label = getTextStyle('row');
  const selection = { backgroundColor: colors.accent };
  const selectionLabel = { color: colors.onAccent };
  const button = {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  } as const;

  return {
    header: { paddingLeft: spacing.xs },
    button_prev: button,
    button_next: button,
    weekday_label: getTextStyle('caption', colors.secondaryText),
    day: cell,
    day_label: label,
    selected: selection,
    selected_label: selectionLabel,
    range_fill: { backgroundColor: colors.tonalFill },
    range_fill_weekstart: { borderTopLeftRadius: radii.field, borderBottomLeftRadius: radii.field },
    range_fill_weekend: { borderTopRightRadius: radii.field, borderBottomRightRadius: radii.field },
    month: cell,
    month_label: label,
    selected_month: selection,
    selected_month_label: selectionLabel,
    year: cell,
    year_label: label,
    active_year: selection,
    active_year_label: selectionLabel,
    disabled: { opacity: opacities.disabled },
  };
}
