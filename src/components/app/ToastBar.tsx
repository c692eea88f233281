import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Toast } from '@/store/toastStore';
import { ThemeContext } from '@/theme/ThemeContext';
import { SHEET_THEMES } from '@/theme/themes';
import { radii, sizes, spacing } from '@/theme/tokens';

const TOAST_THEME = SHEET_THEMES.dark;

interface ToastBarProps extends Toast {
  onDismiss: () => void;
}

/** Sits below the top bar, where neither the keyboard nor a main action can be behind it. */
export function ToastBar({ message, action, onDismiss }: ToastBarProps): ReactElement {
  const { t } = useTranslation();
  const top = useSafeAreaInsets().top + sizes.touchTarget + spacing.lg;
  useAnnouncement(message);
  return (
    <ThemeContext value={TOAST_THEME}>
      <View style={[styles.container, { top }]}>
        <View style={styles.toast}>
          <View style={styles.content}>
            <AppText role="alert" isCompact>
              {message}
            </AppText>
            {action && (
              <Button
                label={action.label}
                onPress={() => {
                  onDismiss();
                  action.onPress();
                }}
              />
            )}
          </View>
          <IconButton icon="x" variant="small" label={t('common.dismiss')} onPress={onDismiss} />
        </View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.lg,
    left: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: sizes.maxPanelWidth,
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: TOAST_THEME.colors.strongFill,
    backgroundColor: TOAST_THEME.colors.background,
  },
  content: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
