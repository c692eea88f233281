import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { sizes } from '@/theme/tokens';

const MIN_TABLET_WIDTH = 600;
const MIN_SIDE_PANEL_WIDTH = 300;
const SIDE_PANEL_WIDTH_FRACTION = 0.42;

interface PanelLayout {
  /** Panels sit beside the globe. */
  isLandscape: boolean;
  /** null on an upright phone, where panels span the window. */
  panelWidth: number | null;
}

export function usePanelLayout(): PanelLayout {
  const { width, height } = useSafeAreaFrame();
  if (width > height) {
    const sideWidth = Math.max(MIN_SIDE_PANEL_WIDTH, Math.round(width * SIDE_PANEL_WIDTH_FRACTION));
    return { isLandscape: true, panelWidth: Math.min(sizes.maxPanelWidth, sideWidth) };
  }
  return { isLandscape: false, panelWidth: width >= MIN_TABLET_WIDTH ? sizes.maxPanelWidth : null };
}
