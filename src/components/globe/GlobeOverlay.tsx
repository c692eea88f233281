import {
  useContext,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { GlobeScene } from '@/globe/globeView.types';
import { usePanelLayout } from '@/hooks/layout/usePanelLayout';
import { sizes, spacing } from '@/theme/tokens';

import {
  GlobeInsetsContext,
  ModeContentContext,
  PanelsContext,
  useCanvasPortal,
  type ContentOverrides,
} from './globeContexts';
import { LabelObstacle } from './LabelObstacle';
import { MapScale } from './MapScale';

/** The part of the control row's height that the globe avoids; its limb fits between the ends. */
const CONTROLS_INSET = 36;
/** A notice of three lines, with the gaps above and below it. */
const NOTICE_ROW_HEIGHT = 88;

interface GlobeOverlayProps {
  /** Drawn in place of the live events. It must be memoized. */
  scene?: GlobeScene;
  /** What the globe draws until a panel opens. Unlike `scene`, a panel does not inherit it. */
  content?: ContentOverrides;
  /** Screen readers reach `children` before `topBar`. */
  isPanelReadFirst?: boolean;
  /** One row, spread to both ends. */
  topBar: ReactNode;
  /**
   * Floats below the top bar without moving the globe. In landscape it is on the side of `controls`
   * or, without them, above the panel if it fits.
   */
  notices?: ReactNode;
  /** One row opposite the map's scale, above the panel or beside it. */
  controls?: ReactNode;
}

/**
 * Lays out a mode's controls over the globe, and centres the globe in the remaining area. `children`
 * are at the bottom when upright, at the left in landscape. An open `GlobePanel` hides them all.
 */
export function GlobeOverlay({
  scene,
  content,
  isPanelReadFirst = false,
  topBar,
  notices,
  controls,
  children,
}: PropsWithChildren<GlobeOverlayProps>): ReactElement {
  const frame = useSafeAreaFrame();
  const safeArea = useSafeAreaInsets();
  const { isLandscape, panelWidth } = usePanelLayout();
  const panels = useContext(PanelsContext);
  const [panelHeight, setPanelHeight] = useState(0);

  const top = safeArea.top + spacing.sm;
  const right = safeArea.right + spacing.md;
  const bottom = Math.max(safeArea.bottom, spacing.md);
  const left = safeArea.left + spacing.md;
  const isStacked = !isLandscape && (panelWidth === null || !controls);
  const controlsInset = controls && isStacked ? CONTROLS_INSET : 0;
  const heightAbovePanel = frame.height - top - sizes.touchTarget - panelHeight - bottom;
  const landscapeNoticesStyle =
    !controls && heightAbovePanel >= NOTICE_ROW_HEIGHT
      ? { width: panelWidth }
      : { left: (panelWidth ?? 0) + spacing.sm };

  const insets = useMemo(
    () =>
      isLandscape
        ? { top, right, bottom, left: left + (panelWidth ?? 0) }
        : {
            top: top + sizes.touchTarget,
            right: 0,
            bottom: bottom + panelHeight + controlsInset,
            left: 0,
          },
    [isLandscape, top, right, bottom, left, panelWidth, panelHeight, controlsInset],
  );
  const modeContent = useMemo(() => (scene ? { scene, featuredEvent: null } : {}), [scene]);
  const isInFront = useCanvasPortal({ ...modeContent, ...content, insets });

  function handlePanelLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The height is 0 while the overlay is hidden.
    if (layout.height > 0) {
      setPanelHeight(layout.height);
    }
  }

  // Both layers fill the overlay: screen readers sort by position, and by tree order only in a tie.
  const header = (
    <View key="header" collapsable={false} style={styles.layer}>
      <View style={styles.row}>{topBar}</View>
      <View style={[styles.notices, isLandscape && landscapeNoticesStyle]}>{notices}</View>
    </View>
  );
  const footer = (
    <View
      key="footer"
      collapsable={false}
      style={[styles.layer, styles.footer, isStacked ? styles.stackedFooter : styles.wideFooter]}
    >
      <ScrollView
        alwaysBounceVertical={false}
        showsVerticalScrollIndicator={false}
        onLayout={handlePanelLayout}
        style={[styles.panel, isStacked && styles.centered, { width: panelWidth ?? '100%' }]}
        contentContainerStyle={styles.panelContent}
      >
        {children}
      </ScrollView>
      <View style={[styles.row, styles.bottomRow, !isStacked && styles.wideControls]}>
        <View style={styles.scale}>{isInFront && <MapScale />}</View>
        <LabelObstacle style={styles.row}>{controls}</LabelObstacle>
      </View>
    </View>
  );

  return (
    <>
      <View style={[styles.overlay, { top, right, bottom, left }, !isInFront && styles.hidden]}>
        <GlobeInsetsContext value={isInFront ? insets : null}>
          {isPanelReadFirst ? [footer, header] : [header, footer]}
        </GlobeInsetsContext>
      </View>
      <ModeContentContext value={modeContent}>{panels}</ModeContentContext>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'box-none' },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  hidden: { display: 'none' },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  bottomRow: { alignItems: 'flex-end' },
  scale: { flex: 1, pointerEvents: 'none' },
  notices: {
    position: 'absolute',
    top: sizes.touchTarget + spacing.sm,
    right: 0,
    left: 0,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  footer: { gap: spacing.sm, paddingTop: sizes.touchTarget + spacing.sm },
  stackedFooter: { flexDirection: 'column-reverse' },
  wideFooter: { flexDirection: 'row', alignItems: 'flex-end' },
  wideControls: { flex: 1 },
  panel: { flexGrow: 0, maxHeight: '100%' },
  centered: { alignSelf: 'center' },
  panelContent: { gap: spacing.sm },
});
