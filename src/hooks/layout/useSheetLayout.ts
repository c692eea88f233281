import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme/tokens';

import { usePanelLayout } from './usePanelLayout';

const MIN_HALF_HEIGHT = 320;
const MIN_REGULAR_SHEET_HEIGHT = 480;

interface SheetLayout {
  left: number;
  top: number;
  width: number;
  fullHeight: number;
  /** Equals `fullHeight` in landscape, where a sheet sits beside the globe. */
  halfHeight: number;
  /** Keeps content above the home indicator. */
  bottomPadding: number;
}

export function useSheetLayout(): SheetLayout {
  const frame = useSafeAreaFrame();
  const safeArea = useSafeAreaInsets();
  const { isLandscape, panelWidth } = usePanelLayout();

  const left = panelWidth === null ? 0 : safeArea.left + spacing.lg;
  const top = safeArea.top + spacing.sm;
  const width = panelWidth ?? frame.width;
  const fullHeight = frame.height - top;
  const halfHeight = isLandscape ? fullHeight : Math.max(MIN_HALF_HEIGHT, frame.height / 2);
  const bottomPadding = safeArea.bottom + spacing.lg;
  return { left, top, width, fullHeight, halfHeight, bottomPadding };
}

/** True on a phone in landscape. */
export function useIsShortSheet(): boolean {
  const { isLandscape } = usePanelLayout();
  const { fullHeight } = useSheetLayout();
  return isLandscape && fullHeight < MIN_REGULAR_SHEET_HEIGHT;
}
