import {
  useEffect,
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
import { AccessibilityInfo, ScrollView, StyleSheet, View, type ViewProps } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { TIER_LIMITS } from '@/domain/tiers';
import { useSheetLayout } from '@/hooks/layout/useSheetLayout';
import { useAppStore } from '@/hooks/useAppContext';
import { ThemeContext, useTheme } from '@/theme/ThemeContext';
import { SHEET_THEMES } from '@/theme/themes';
import { radii, spacing, TRANSITION_DURATION_MS } from '@/theme/tokens';

import { SheetHandle } from './SheetHandle';
import { useDismissSheet } from './SheetHeader';
import { createSheetStore, SheetStoreContext } from './sheetState';
import { SurfaceFill } from './SurfaceFill';
import { useSheetDrag } from './useSheetDrag';

/** With a longer interval, the scroll event that reaches the top can be dropped. */
const FRAME_INTERVAL_MS = 16;

export interface SheetController {
  /** Returns to half height and scrolls to the top. */
  collapseSheet: () => void;
}

export interface SheetProps extends PropsWithChildren {
  ref?: Ref<SheetController>;
  /** A `SheetHeader`. */
  header: ReactNode;
  footer?: ReactNode;
  /**
   * `content` fits the children. `half` opens at half height and can be dragged up. `full` keeps
   * its height when the children change.
   */
  size?: 'content' | 'half' | 'full';
  testID?: string;
}

interface SheetFrameProps extends SheetProps {
  /** Glass requires it, because the blur samples the globe. */
  isAboveGlobe: boolean;
  /** Slides the sheet out of the window. It keeps its height and scroll position. */
  isHidden?: boolean;
  onLayout?: ViewProps['onLayout'];
}

/** The draggable surface of `Sheet` and `GlobePanel`. */
export function SheetFrame({
  ref,
  header,
  footer,
  size = 'content',
  isAboveGlobe,
  isHidden = false,
  onLayout,
  testID,
  children,
}: SheetFrameProps): ReactElement {
  const { t } = useTranslation();
  const dismissSheet = useDismissSheet();
  const theme = SHEET_THEMES[useTheme().colorScheme];
  const hasGlass = useAppStore('entitlement', state => TIER_LIMITS[state.tier].hasGlassSheets);
  const { width, left, top, fullHeight, halfHeight, bottomPadding } = useSheetLayout();
  const [prefersCollapsed, setPrefersCollapsed] = useState(true);
  const [isScrolledToTop, setIsScrolledToTop] = useState(true);
  const collapsedOffset = size === 'half' ? fullHeight - halfHeight : 0;
  const isCollapsed = prefersCollapsed && collapsedOffset > 0;
  const [sheetStore] = useState(createSheetStore);
  const { setIsIdle } = sheetStore.getState();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const headerView = useRef<ComponentRef<typeof View>>(null);

  useImperativeHandle(ref, () => ({
    collapseSheet: () => {
      setPrefersCollapsed(true);
      scrollView.current?.scrollTo({ y: 0 });
    },
  }));

  useEffect(() => {
    if (!isCollapsed) {
      sheetStore.setState({ hasExpanded: true });
    }
  }, [isCollapsed, sheetStore]);

  useEffect(() => {
    // A screen reader ignores a view that is still outside the window.
    const timeoutId = setTimeout(() => {
      if (!isHidden && headerView.current) {
        AccessibilityInfo.sendAccessibilityEvent(headerView.current, 'focus');
      }
    }, TRANSITION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isHidden]);

  const { offset, headerGesture, bodyGesture, scrollGesture } = useSheetDrag({
    hiddenOffset: fullHeight,
    collapsedOffset,
    isCollapsed,
    isHidden,
    isScrolledToTop,
    onCollapsedChange: setPrefersCollapsed,
    onIdleChange: setIsIdle,
    onDismiss: dismissSheet,
  });
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const resizeAction = {
    label: t(isCollapsed ? 'common.expand' : 'common.collapse'),
    onPress: () => setPrefersCollapsed(!isCollapsed),
  };
  const bottomStyle = { paddingBottom: bottomPadding };

  return (
    <ThemeContext value={theme}>
      <View aria-hidden={isHidden} style={[styles.container, { top }]}>
        <Animated.View
          onLayout={onLayout}
          onAccessibilityEscape={dismissSheet}
          style={[styles.sheet, size !== 'content' && styles.fill, { width, left }, offsetStyle]}
          testID={isHidden ? undefined : testID}
        >
          <View style={styles.surface}>
            <SurfaceFill isGlass={isAboveGlobe && hasGlass} borderRadius={radii.sheet} />
          </View>
          <GestureDetector gesture={headerGesture}>
            <View ref={headerView} collapsable={false} style={styles.header}>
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
                  onScrollBeginDrag={() => setIsIdle(false)}
                  onScrollEndDrag={() => setIsIdle(true)}
                  keyboardShouldPersistTaps="handled"
                  contentContainerStyle={[styles.content, !footer && bottomStyle]}
                  testID="sheet-content"
                >
                  <SheetStoreContext value={sheetStore}>{children}</SheetStoreContext>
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
  container: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1 },
  fill: { flexGrow: 1, flexBasis: 0 },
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
