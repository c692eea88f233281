import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { usePanelLayout } from '@/hooks/layout/usePanelLayout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { Toast } from '@/store/toastStore';
import { ThemeContext } from '@/theme/ThemeContext';
import { SHEET_THEMES } from '@/theme/themes';
import { radii, sizes, spacing } from '@/theme/tokens';

const TOAST_THEME = SHEET_THEMES.dark;

interface ToastBarProps extends Toast {
  onDismiss: () => void;
}

/**
 * Sits below the top bar, where neither the keyboard nor a main action can be behind it, and beside
 * the panel or sheet in landscape.
 */
export function ToastBar({ message, action, onDismiss }: ToastBarProps): ReactElement {
  const { t } = useTranslation();
  const safeArea = useSafeAreaInsets();
  const { isLandscape, panelWidth } = usePanelLayout();
  const panelInset = isLandscape ? (panelWidth ?? 0) + spacing.sm : 0;
  const top = safeArea.top + sizes.touchTarget + spacing.lg;
  const right = safeArea.right + spacing.lg;
  const left = safeArea.left + spacing.lg + panelInset;
  useAnnouncement(message);
  return (
    <ThemeContext value={TOAST_THEME}>
      <View style={[styles.container, { top, right, left }]}>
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
  container: { position: 'absolute', alignItems: 'center', pointerEvents: 'box-none' },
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
