import { useNavigation } from '@react-navigation/native';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ComponentRef,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useSheetBackdrop } from '@/hooks/layout/useSheetBackdrop';
import { useSheetLayout } from '@/hooks/layout/useSheetLayout';
import { ThemeContext, useTheme } from '@/theme/ThemeContext';
import { SHEET_THEMES } from '@/theme/themes';
import { radii, spacing } from '@/theme/tokens';

import { SheetHandle } from './SheetHandle';
import { SurfaceFill } from './SurfaceFill';
import { useSheetDrag } from './useSheetDrag';

/** With a longer interval, the scroll event that reaches the top can be dropped. */
const FRAME_INTERVAL_MS = 16;

export interface SheetController {
  /** Returns to half height and scrolls to the top. */
  collapseSheet: () => void;
}

interface SheetProps {
  ref?: Ref<SheetController>;
  /** A `SheetHeader`. */
  header: ReactNode;
  footer?: ReactNode;
  /**
   * `content` fits the children. `half` opens at half height, leaves the globe undimmed and can be
   * dragged up. `full` keeps its height when the children change.
   */
  size?: 'content' | 'half' | 'full';
  /** Called with false when a drag starts, and with true each time the sheet stops moving. */
  onRestChange?: (isAtRest: boolean) => void;
  testID?: string;
}

/** The content of a transparentModal route. Dismissing it goes back. */
export function Sheet({
  ref,
  header,
  footer,
  size = 'content',
  onRestChange,
  testID,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const theme = SHEET_THEMES[useTheme().colorScheme];
  const { isAboveGlobe, isGlass } = useSheetBackdrop();
  const { width, left, top, fullHeight, halfHeight, bottomPadding } = useSheetLayout();
  const [prefersCollapsed, setPrefersCollapsed] = useState(true);
  const [isScrolledToTop, setIsScrolledToTop] = useState(true);
  const collapsedOffset = size === 'half' ? fullHeight - halfHeight : 0;
  const isCollapsed = prefersCollapsed && collapsedOffset > 0;
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);

  useImperativeHandle(ref, () => ({
    collapseSheet: () => {
      setPrefersCollapsed(true);
      scrollView.current?.scrollTo({ y: 0 });
    },
  }));

  function dismissSheet(): void {
    // A second tap during the exit transition would otherwise pop the screen beneath.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  const { offset, headerGesture, bodyGesture, scrollGesture } = useSheetDrag({
    hiddenOffset: fullHeight,
    collapsedOffset,
    isCollapsed,
    isScrolledToTop,
    onCollapsedChange: setPrefersCollapsed,
    onRestChange,
    onDismiss: dismissSheet,
  });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const resizeAction = {
    label: t(isCollapsed ? 'common.expand' : 'common.collapse'),
    onPress: () => setPrefersCollapsed(!isCollapsed),
  };
  const hasScrim = size !== 'half' || !isAboveGlobe;
  const bottomStyle = { paddingBottom: bottomPadding };

  return (
    <ThemeContext value={theme}>
      <View style={[styles.container, { paddingTop: top }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={dismissSheet}
          style={[StyleSheet.absoluteFill, hasScrim && { backgroundColor: theme.colors.scrim }]}
        />
        <Animated.View
          onAccessibilityEscape={dismissSheet}
          style={[styles.sheet, size !== 'content' && styles.fill, { width, left }, offsetStyle]}
          testID={testID}
        >
          <View style={styles.surface}>
            <SurfaceFill isGlass={isGlass} borderRadius={radii.sheet} />
          </View>
          <GestureDetector gesture={headerGesture}>
            <View collapsable={false} style={styles.header}>
              {header}
              <SheetHandle action={collapsedOffset > 0 ? resizeAction : undefined} />
            </View>
          </GestureDetector>
          <GestureDetector gesture={bodyGesture}>
            <View collapsable={false} style={styles.body}>
              <GestureDetector gesture={scrollGesture}>
                <ScrollView
                  ref={scrollView}
                  scrollEnabled={!isCollapsed}
                  onScroll={event => setIsScrolledToTop(event.nativeEvent.contentOffset.y <= 0)}
                  scrollEventThrottle={FRAME_INTERVAL_MS}
                  onScrollBeginDrag={() => onRestChange?.(false)}
                  onScrollEndDrag={() => onRestChange?.(true)}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[styles.content, !footer && bottomStyle]}
                  testID="sheet-content"
                >
                  {children}
                </ScrollView>
              </GestureDetector>
            </View>
          </GestureDetector>
          {footer && (
            <View style={[styles.footer, bottomStyle, { borderColor: theme.colors.hairline }]}>
              {footer}
            </View>
          )}
        </Animated.View>
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1 },
  fill: { flex: 1 },
  // Extends below the window, which hides the bottom corners and covers the spring's overshoot.
  surface: { ...StyleSheet.absoluteFill, bottom: -2 * radii.sheet },
  header: { paddingTop: spacing.lg + spacing.xs },
  body: { flexGrow: 1, flexShrink: 1 },
  content: { gap: spacing.lg, padding: spacing.lg, paddingTop: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
