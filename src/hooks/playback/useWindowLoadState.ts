import { isCachedWindow, type PlaybackWindow } from '@/domain/playback/playbackWindow';
import { useAppStore } from '@/hooks/useAppContext';
import { useCatalogStatus } from '@/hooks/useCatalogStatus';

interface WindowLoadState {
  isLoading: boolean;
  hasFailed: boolean;
  /** In [0, 1]. */
  progress: number;
  retryLoad: () => void;
}

/** The state of the store that supplies `window`. Null for a window that holds its own events. */
export function useWindowLoadState(window: PlaybackWindow): WindowLoadState | null {
  const catalogStatus = useCatalogStatus().kind;
  const backfillProgress = useAppStore('catalog', state => state.backfillProgress);
  const refresh = useAppStore('catalog', state => state.refresh);
  const { status, progress, retryLoad } = useAppStore('customRange', state => state);

  if (window === 'custom') {
    return { isLoading: status === 'loading', hasFailed: status === 'failed', progress, retryLoad };
  }
  if (!isCachedWindow(window)) {
    return null;
  }
  return {
    isLoading: catalogStatus === 'loading' || (window !== 'day' && backfillProgress !== null),
    hasFailed: catalogStatus === 'error',
    progress: backfillProgress ?? 0,
    retryLoad: refresh,
  };
}
