import { useState } from 'react';

import { getReferenceTimeUtc } from '@/domain/catalog/catalogStatus';
import { getCustomRange } from '@/domain/filters/filter';
import {
  CACHED_WINDOWS,
  getWindowRange,
  isCachedWindow,
  isLongWindow,
  LONG_WINDOW_MIN_MAGNITUDES,
  LONG_WINDOWS,
  type CachedWindow,
  type LongWindow,
  type PlaybackWindow,
} from '@/domain/playback/playbackWindow';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { getSequenceRange } from '@/domain/sequences/sequence';
import type { TimeRange } from '@/domain/time';
import { useActiveFilter } from '@/hooks/filters/useActiveFilter';
import { useStores } from '@/hooks/useAppContext';
import { useRangeLoader, type PendingLoad } from '@/hooks/useRangeLoader';
import type { ReplaySequence } from '@/store/globeStore';

export interface WindowSelection {
  window: PlaybackWindow;
  range: TimeRange;
  /** The events of a sequence or a long window. Other windows follow the catalog. */
  events?: readonly QuakeEvent[];
}

interface WindowSelector {
  windows: readonly PlaybackWindow[];
  selection: WindowSelection;
  /** `selection` changes to a long window only when its load succeeds. */
  selectWindow: (window: PlaybackWindow) => void;
  pendingLoad: PendingLoad<LongWindow> | null;
  cancelLoad: () => void;
}

export function useWindowSelection(sequence: ReplaySequence | undefined): WindowSelector {
  const { catalog } = useStores();
  const criteria = useActiveFilter();
  const { pendingLoad, startLoad, cancelLoad } = useRangeLoader<LongWindow>();

  // The sequence or the custom date range from which Playback was opened.
  const [entrySelection] = useState<WindowSelection | null>(() => {
    if (sequence) {
      return {
        window: 'sequence',
        range: getSequenceRange(sequence.events),
        events: sequence.events,
      };
    }
    const customRange = getCustomRange(criteria);
    return customRange && { window: 'custom', range: customRange };
  });
  const [selection, setSelection] = useState(
    () => entrySelection ?? createCachedSelection(criteria.period === '30d' ? 'month' : 'week'),
  );

  function createCachedSelection(window: CachedWindow): WindowSelection {
    const { fetchStates, getNowMs } = catalog.getState();
    return { window, range: getWindowRange(window, getReferenceTimeUtc(fetchStates, getNowMs())) };
  }

  async function loadLongWindow(window: LongWindow): Promise<void> {
    const loadedRange = await startLoad(window, {
      ...getWindowRange(window, catalog.getState().getNowMs()),
      minMagnitude: LONG_WINDOW_MIN_MAGNITUDES[window],
      sources: ['US'],
    });
    if (loadedRange) {
      setSelection({ window, ...loadedRange });
    }
  }

  function selectWindow(window: PlaybackWindow): void {
    cancelLoad();
    if (window === selection.window) {
      return;
    }
    if (isLongWindow(window)) {
      loadLongWindow(window);
    } else if (isCachedWindow(window)) {
      setSelection(createCachedSelection(window));
    } else if (entrySelection) {
      setSelection(entrySelection);
    }
  }

  const windows = [
    ...CACHED_WINDOWS,
    ...LONG_WINDOWS,
    ...(entrySelection ? [entrySelection.window] : []),
  ];
  return { windows, selection, selectWindow, pendingLoad, cancelLoad };
}
