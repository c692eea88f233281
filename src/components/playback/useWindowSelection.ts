import { useMemo, useState } from 'react';

import { getReferenceTimeUtc } from '@/domain/catalog/catalogStatus';
import { getCustomRange } from '@/domain/filters/filter';
import { getFilterResult } from '@/domain/filters/filterEvents';
import {
  CACHED_WINDOWS,
  getWindowCriteria,
  getWindowRange,
  isCachedWindow,
  isLongWindow,
  LONG_WINDOW_MIN_MAGNITUDES,
  LONG_WINDOW_PARTS,
  LONG_WINDOWS,
  type CachedWindow,
  type LongWindow,
  type PlaybackWindow,
} from '@/domain/playback/playbackWindow';
import { buildTimeline, type Timeline } from '@/domain/playback/timeline';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { getSequenceRange } from '@/domain/sequences/sequence';
import type { TimeRange } from '@/domain/time';
import { useActiveFilter, useActiveRegion } from '@/hooks/filters/useActiveFilter';
import { useFilteredEvents } from '@/hooks/filters/useFilteredEvents';
import { useAppStore, useStores } from '@/hooks/useAppContext';
import { useArchiveResult } from '@/hooks/useArchive';
import type { Steps } from '@/scheduling/steps';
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

function* selectEvents(events: readonly QuakeEvent[]): Steps<readonly QuakeEvent[]> {
  yield;
  return events;
}

export function useWindowSelection(sequence: ReplaySequence | undefined): WindowSelector {
  const { catalog, clock } = useStores();
  const criteria = useActiveFilter();
  const [pendingWindow, setPendingWindow] = useState<LongWindow | null>(null);
  const archive = useArchiveResult(pendingWindow && LONG_WINDOW_PARTS[pendingWindow], selectEvents);

  // The sequence or the custom date range from which Playback was opened.
  const [entrySelection] = useState<WindowSelection | null>(() => {
    if (sequence) {
      return {
        window: 'sequence',
        range: getSequenceRange(sequence.events, clock.getNowUtc()),
        events: sequence.events,
      };
    }
    const customRange = getCustomRange(criteria);
    return customRange && { window: 'custom', range: customRange };
  });
  const [selection, setSelection] = useState(
    () => entrySelection ?? createCachedSelection(criteria.period === '30d' ? 'month' : 'week'),
  );

  if (pendingWindow && archive.result && archive.status === 'complete') {
    const minMagnitude = LONG_WINDOW_MIN_MAGNITUDES[pendingWindow];
    const { fromUtc, toUtc } = getWindowRange(pendingWindow, archive.range.toUtc);
    setSelection({
      window: pendingWindow,
      range: { fromUtc: Math.max(fromUtc, archive.range.fromUtc), toUtc },
      events: archive.result.filter(event => event.magnitude >= minMagnitude),
    });
    setPendingWindow(null);
  }

  function createCachedSelection(window: CachedWindow): WindowSelection {
    const toUtc = getReferenceTimeUtc(catalog.getState().fetchStates, clock.getNowUtc());
    return { window, range: getWindowRange(window, toUtc) };
  }

  function selectWindow(window: PlaybackWindow): void {
    if (window === pendingWindow) {
      archive.resumeLoad();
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
  const pendingLoad: PendingLoad | null = pendingWindow && {
    window: pendingWindow,
    status: archive.status === 'failed' ? 'failed' : 'loading',
    progress: archive.progress,
  };
  return {
    windows,
    selection,
    selectWindow,
    pendingLoad,
    cancelLoad: () => setPendingWindow(null),
  };
}

interface FilteredTimeline {
  timeline: Timeline;
  isFiltered: boolean;
}

export function useTimeline({ window, range, events }: WindowSelection): FilteredTimeline {
  const activeFilter = useActiveFilter();
  const region = useActiveRegion() ?? null;
  const customRangeEvents = useFilteredEvents();
  const cachedEvents = useAppStore('catalog', state => state.events);
  const candidates = events ?? (window === 'custom' ? customRangeEvents : cachedEvents);

  return useMemo(() => {
    const criteria = getWindowCriteria(window, activeFilter);
    const matches = criteria
      ? getFilterResult(candidates, criteria, { timeRange: range, region }).events
      : candidates;
    return { timeline: buildTimeline(matches, range), isFiltered: criteria !== null };
  }, [window, range, candidates, activeFilter, region]);
}
