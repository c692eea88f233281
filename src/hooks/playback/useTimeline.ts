import { useMemo } from 'react';

import { getFilterResult } from '@/domain/filters/filterEvents';
import { getWindowCriteria } from '@/domain/playback/playbackWindow';
import { buildTimeline, type Timeline } from '@/domain/playback/timeline';
import { useActiveFilter, useActiveRegion } from '@/hooks/filters/useActiveFilter';
import { useFilteredEvents } from '@/hooks/filters/useFilteredEvents';
import { useAppStore } from '@/hooks/useAppContext';

import type { WindowSelection } from './useWindowSelection';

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
