import { useSheetLayout } from '@/hooks/layout/useSheetLayout';

const MIN_REGULAR_SHEET_WIDTH = 370;

export function useIsNarrowSheet(): boolean {
  return useSheetLayout().width < MIN_REGULAR_SHEET_WIDTH;
}
