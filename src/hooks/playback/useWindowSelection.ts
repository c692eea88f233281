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
import { useRangeQuery } from '@/hooks/useCoverage';
import type { ReplaySequence } from '@/store/globeStore';

export interface WindowSelection {
  window: PlaybackWindow;
  range: TimeRange;
  /** The events of a sequence or a long window. Other windows follow the catalog. */
  events?: readonly QuakeEvent[];
}

/** A long window that has not loaded in full. */
export interface PendingLoad {
  window: LongWindow;
  status: 'loading' | 'failed';
  /** In [0, 1]. */
  progress: number;
}

interface WindowSelector {
  windows: readonly PlaybackWindow[];
  selection: WindowSelection;
  /** `selection` changes to a long window only when its load succeeds. */
  selectWindow: (window: PlaybackWindow) => void;
  pendingLoad: PendingLoad | null;
  cancelLoad: () => void;
}

export function useWindowSelection(sequence: ReplaySequence | undefined): WindowSelector {
  const { catalog, clock } = useStores();
  const criteria = useActiveFilter();
  const [openedUtc] = useState(() => clock.getNowMs());
  const [pendingWindow, setPendingWindow] = useState<LongWindow | null>(null);
  const rangeQuery = useRangeQuery(
    pendingWindow && {
      ...getWindowRange(pendingWindow, openedUtc),
      minMagnitude: LONG_WINDOW_MIN_MAGNITUDES[pendingWindow],
      sources: ['US'],
    },
  );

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

  if (pendingWindow && rangeQuery?.coverage.status === 'complete') {
    const range = getWindowRange(pendingWindow, openedUtc);
    setSelection({ window: pendingWindow, range, events: rangeQuery.events });
    setPendingWindow(null);
  }

  function createCachedSelection(window: CachedWindow): WindowSelection {
    const toUtc = getReferenceTimeUtc(catalog.getState().fetchStates, clock.getNowMs());
    return { window, range: getWindowRange(window, toUtc) };
  }

  function selectWindow(window: PlaybackWindow): void {
    if (window === pendingWindow) {
      rangeQuery?.coverage.retryLoad();
      return;
    }
    setPendingWindow(null);
    if (window === selection.window) {
      return;
    }
    if (isLongWindow(window)) {
      setPendingWindow(window);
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
  const pendingLoad: PendingLoad | null = pendingWindow &&
    rangeQuery && {
      window: pendingWindow,
      status: rangeQuery.coverage.status === 'incomplete' ? 'failed' : 'loading',
      progress: rangeQuery.coverage.loadedFraction,
    };
  return {
    windows,
    selection,
    selectWindow,
    pendingLoad,
    cancelLoad: () => setPendingWindow(null),
  };
}
