import { useState, type ComponentRef, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { radii, sizes, spacing, typography } from '@/theme/tokens';

import { AppText } from './AppText';
import { FieldError } from './FieldError';
import { Icon, type IconName } from './Icon';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  ref?: Ref<ComponentRef<typeof TextInput>>;
  label: string;
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean;
  errorMessage?: string | null;
  icon?: IconName;
  trailing?: ReactNode;
}

export function TextField({
  label,
  isLabelHidden = false,
  errorMessage,
  icon,
  trailing,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, colorScheme, maxFontScale } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const restBorderColor = isFocused ? colors.secondaryText : colors.hairline;
  const borderColor = errorMessage ? colors.errorText : restBorderColor;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <AppText variant="label" color="secondaryText" aria-hidden>
          {label}
        </AppText>
      )}
      <View style={[styles.box, { backgroundColor: colors.group, borderColor }]}>
        {icon && <Icon name={icon} size={18} color="secondaryText" />}
        <TextInput
          aria-label={label}
          keyboardAppearance={colorScheme}
          maxFontSizeMultiplier={maxFontScale}
          placeholderTextColor={colors.secondaryText}
          cursorColor={colors.text}
          disableFullscreenUI
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, { color: colors.text }]}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontSize: typography.section.fontSize,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
