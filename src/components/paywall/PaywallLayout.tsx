import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { usePanelLayout } from '@/hooks/layout/usePanelLayout';
import { ThemeContext, useTheme } from '@/theme/ThemeContext';
import { GLOBE_THEME, SPACE_COLOR } from '@/theme/themes';
import { radii, sizes, spacing } from '@/theme/tokens';

import { GradientScrim } from './GradientScrim';

interface PaywallLayoutProps {
  /** Stays in view below `children`, or beside them in landscape. */
  panel: ReactNode;
}

export function PaywallLayout({
  panel,
  children,
}: PropsWithChildren<PaywallLayoutProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const { isLandscape } = usePanelLayout();
  // The close button lies over the artwork, except in landscape.
  const closeTheme = isLandscape ? theme : GLOBE_THEME;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]} testID="paywall">
      <View
        style={[
          styles.close,
          { top: insets.top, right: insets.right, backgroundColor: closeTheme.colors.background },
        ]}
      >
        <ThemeContext value={closeTheme}>
          <IconButton icon="x" label={t('common.close')} onPress={navigation.goBack} />
        </ThemeContext>
      </View>
      <View
        style={[
          styles.fill,
          isLandscape && styles.row,
          {
            paddingRight: insets.right,
            paddingBottom: insets.bottom,
            backgroundColor: theme.colors.background,
          },
        ]}
      >
        <View style={styles.fill}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          <GradientScrim color={theme.colors.background} style={styles.scrim} />
        </View>
        <ScrollView
          bounces={false}
          style={isLandscape ? styles.sidePanel : styles.bottomPanel}
          contentContainerStyle={[
            styles.content,
            styles.panelContent,
            isLandscape && styles.sidePanelContent,
          ]}
        >
          {panel}
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: SPACE_COLOR },
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  close: {
    position: 'absolute',
    zIndex: 1,
    marginTop: spacing.sm,
    marginRight: spacing.lg,
    borderRadius: radii.round,
  },
  content: { flexGrow: 1 },
  scrim: { height: spacing.xl },
  // Scrolls only with large text.
  bottomPanel: { flexGrow: 0, maxHeight: '72%' },
  sidePanel: { flex: 1, marginTop: spacing.lg + sizes.touchTarget },
  sidePanelContent: { gap: spacing.sm },
  panelContent: {
    width: '100%',
    maxWidth: sizes.maxPanelWidth,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
});
