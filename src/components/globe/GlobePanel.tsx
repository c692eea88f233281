import { useContext, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SheetFrame, type SheetProps } from '@/components/ui/SheetFrame';
import { usePanelLayout } from '@/hooks/layout/usePanelLayout';
import { useSheetLayout } from '@/hooks/layout/useSheetLayout';
import { ThemeContext } from '@/theme/ThemeContext';
import { GLOBE_THEME } from '@/theme/themes';
import { spacing } from '@/theme/tokens';

import {
  GlobeInsetsContext,
  ModeContentContext,
  useCanvasPortal,
  type ContentOverrides,
} from './globeContexts';
import { LabelObstacle } from './LabelObstacle';
import { MapScale } from './MapScale';

interface GlobePanelProps extends SheetProps {
  size?: 'half' | 'content';
  /** What the globe draws while this panel is in front, on top of the mode's content. */
  content?: ContentOverrides;
  /** Floats on the globe, above the panel's top edge or, in landscape, beside its bottom. */
  accessory?: ReactNode;
}

/** A sheet that leaves the globe interactive, and centres it in the remaining area. */
export function GlobePanel({
  size = 'half',
  content,
  accessory,
  ...sheetProps
}: GlobePanelProps): ReactElement {
  const modeContent = useContext(ModeContentContext);
  const safeArea = useSafeAreaInsets();
  const { isLandscape } = usePanelLayout();
  const { left, width, halfHeight } = useSheetLayout();
  const [measuredHeight, setMeasuredHeight] = useState(halfHeight);
  const height = size === 'half' ? halfHeight : measuredHeight;
  const insets = useMemo(
    () => (isLandscape ? { ...safeArea, left: left + width } : { ...safeArea, bottom: height }),
    [isLandscape, safeArea, left, width, height],
  );
  const isInFront = useCanvasPortal({ ...modeContent, ...content, insets });

  return (
    <>
      {isInFront && (
        <View style={[styles.accessory, insets, !isLandscape && { left, width }]}>
          <ThemeContext value={GLOBE_THEME}>
            <GlobeInsetsContext value={insets}>
              {accessory && <LabelObstacle style={styles.shrink}>{accessory}</LabelObstacle>}
              <MapScale />
            </GlobeInsetsContext>
          </ThemeContext>
        </View>
      )}
      <SheetFrame
        {...sheetProps}
        size={size}
        isAboveGlobe
        isHidden={!isInFront}
        onLayout={
          size === 'content'
            ? event => setMeasuredHeight(event.nativeEvent.layout.height)
            : undefined
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  accessory: {
    position: 'absolute',
    flexDirection: 'row',
    // The scale wraps above the accessory. This reverses the cross axis, whose start is the bottom.
    flexWrap: 'wrap-reverse',
    alignContent: 'flex-start',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  shrink: { flexShrink: 1 },
});
