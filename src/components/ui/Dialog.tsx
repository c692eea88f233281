import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/ThemeContext';
import { SHEET_THEMES } from '@/theme/themes';
import { radii, sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { ModalLayer } from './ModalLayer';

interface DialogProps {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  /** Also called by Android's back button. */
  onCancel: () => void;
}

/** A modal question, visible while mounted. `children` go between the message and the buttons. */
export function Dialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onCancel,
  children,
}: PropsWithChildren<DialogProps>): ReactElement {
  const { t } = useTranslation();
  const theme = SHEET_THEMES[useTheme().colorScheme];
  return (
    <ModalLayer theme={theme} onRequestClose={onCancel}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.center}>
        <View
          style={[
            styles.dialog,
            { backgroundColor: theme.colors.background, borderColor: theme.colors.strongFill },
          ]}
          testID="dialog"
        >
          <AppText role="heading" variant="section">
            {title}
          </AppText>
          {message !== undefined && <AppText color="secondaryText">{message}</AppText>}
          {children}
          <View style={styles.buttons}>
            <Button
              label={cancelLabel ?? t('common.cancel')}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'danger' : 'filled'}
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </View>
      </ScrollView>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  center: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: sizes.maxPanelWidth,
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radii.sheet,
    borderWidth: StyleSheet.hairlineWidth,
  },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  // The buttons have about equal widths, and stack when a label needs more than half the line.
  button: { flexGrow: 1, minWidth: '48%' },
});
