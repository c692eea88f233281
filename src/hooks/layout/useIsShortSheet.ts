import { usePanelLayout } from './usePanelLayout';
import { useSheetLayout } from './useSheetLayout';

const MIN_REGULAR_SHEET_HEIGHT = 480;

/** True on a phone in landscape. */
export function useIsShortSheet(): boolean {
  const { isLandscape } = usePanelLayout();
  const { fullHeight } = useSheetLayout();
  return isLandscape && fullHeight < MIN_REGULAR_SHEET_HEIGHT;
}
