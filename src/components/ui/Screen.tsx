import { useNavigation } from '@react-navigation/native';
import {
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { usePanelLayout } from '@/hooks/layout/usePanelLayout';
import { useTheme } from '@/theme/ThemeContext';
import { sizes, spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

function subscribeToKeyboard(onChange: () => void): () => void {
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', onChange),
    Keyboard.addListener('keyboardDidHide', onChange),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

export interface ScreenFrameProps {
  /** Shown in the top bar, once the large title has scrolled away. */
  barTitle?: string;
  /** Fills the top bar beside the back button, in place of `barTitle`. */
  barContent?: ReactNode;
  /** Icon buttons at the end of the top bar. */
  actions?: ReactNode;
  /** Stays above the home indicator and the keyboard. */
  footer?: ReactNode;
}

/** A full screen with a back button. `children` scroll themselves; see also `ScrollScreen`. */
export function Screen({
  barTitle,
  barContent,
  actions,
  footer,
  children,
}: PropsWithChildren<ScreenFrameProps>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { isLandscape } = usePanelLayout();
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  // In landscape, the keyboard and the footer together leave no space for the focused field.
  const isFooterVisible = Boolean(footer) && !(isLandscape && isKeyboardVisible);
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <SafeAreaView
        edges={isFooterVisible ? ['top', 'left', 'right', 'bottom'] : ['top', 'left', 'right']}
        style={styles.fill}
      >
        <View style={styles.column}>
          <View style={[styles.bar, Boolean(barTitle) && { borderColor: colors.hairline }]}>
            <IconButton icon="chevron-left" label={t('common.back')} onPress={navigation.goBack} />
            <View style={styles.fill}>
              {barContent ?? (
                <AppText variant="section" isCompact numberOfLines={1} aria-hidden>
                  {barTitle}
                </AppText>
              )}
            </View>
            {actions}
          </View>
          <View style={styles.fill}>{children}</View>
          {isFooterVisible && (
            <View style={[styles.footer, { borderColor: colors.hairline }]}>{footer}</View>
          )}
        </View>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderTopWidth: 1,
  },
});
