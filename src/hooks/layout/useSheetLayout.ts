import { useMemo } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { GlobeInsets } from '@/globe/globeView.types';
import { spacing } from '@/theme/tokens';

import { usePanelLayout } from './usePanelLayout';

const MIN_HALF_HEIGHT = 320;

interface SheetLayout {
  left: number;
  top: number;
  width: number;
  fullHeight: number;
  /** Equals `fullHeight` in landscape, where a sheet sits beside the globe. */
  halfHeight: number;
  /** Keeps content above the home indicator. */
  bottomPadding: number;
  /** The area that a sheet at half height covers. */
  globeInsets: GlobeInsets;
}

export function useSheetLayout(): SheetLayout {
  const frame = useSafeAreaFrame();
  const safeArea = useSafeAreaInsets();
  const { isLandscape, panelWidth } = usePanelLayout();

  return useMemo(() => {
    const left = panelWidth === null ? 0 : safeArea.left + spacing.lg;
    const top = safeArea.top + spacing.sm;
    const width = panelWidth ?? frame.width;
    const fullHeight = frame.height - top;
    const halfHeight = isLandscape ? fullHeight : Math.max(MIN_HALF_HEIGHT, frame.height / 2);
    const globeInsets = isLandscape
      ? { ...safeArea, left: left + width }
      : { ...safeArea, bottom: halfHeight };
    const bottomPadding = safeArea.bottom + spacing.lg;
    return { left, top, width, fullHeight, halfHeight, bottomPadding, globeInsets };
  }, [frame, safeArea, isLandscape, panelWidth]);
}
