import type { Source } from '../quakeEvent';
import { getDurationMs, MINUTE_MS, type TimeRange } from '../time';
import { clipRanges, subtractRanges, uniteRanges } from './timeRanges';

/** Data this old counts as current: the agencies take about as long to publish an event. */
export const MAX_CURRENT_AGE_MS = 10 * MINUTE_MS;

/** Every report of `source` in this range is loaded, from `minMagnitude` up. */
export interface LoadedRange extends TimeRange {
  source: Source;
  minMagnitude: number;
}

/** The reports that a view describes. */
export interface ReportScope extends TimeRange {
  sources: readonly Source[];
  minMagnitude: number;
}

export interface Coverage {
  /** In [0, 1], over time and sources. */
  loadedFraction: number;
  /** The sources for which some or all of the period is not loaded. */
  missingSources: Source[];
  /** The times that a partly loaded source lacks, newest first. A chart shows a false dip there. */
  gaps: TimeRange[];
  /** Set when the weakest events of the scope were dropped from some of the period. */
  completeFromMagnitude: number | null;
}

/** The parts of `range` that are not loaded for `source`, newest first. */
export function findGaps(
  loadedRanges: readonly LoadedRange[],
  source: Source,
  { fromUtc, toUtc }: TimeRange,
): TimeRange[] {
  return subtractRanges(
    [{ fromUtc, toUtc }],
    loadedRanges.filter(range => range.source === source),
  );
}

export function getCoverage(loadedRanges: readonly LoadedRange[], scope: ReportScope): Coverage {
  const gapsBySource = scope.sources.map(source =>
    findGaps(loadedRanges, source, scope).filter(gap => getDurationMs(gap) > MAX_CURRENT_AGE_MS),
  );
  const allGaps = gapsBySource.flat();
  const missingMs = allGaps.reduce((totalMs, gap) => totalMs + getDurationMs(gap), 0);
  const magnitudeFloors = clipRanges(loadedRanges, scope)
    .filter(range => scope.sources.includes(range.source))
    .map(range => range.minMagnitude)
    .filter(magnitude => magnitude > scope.minMagnitude);
  return {
    loadedFraction:
      missingMs === 0 ? 1 : 1 - missingMs / (getDurationMs(scope) * scope.sources.length),
    missingSources: scope.sources.filter((_, index) => gapsBySource[index].length > 0),
    gaps: uniteRanges(allGaps.filter(gap => getDurationMs(gap) < getDurationMs(scope))),
    completeFromMagnitude: magnitudeFloors.length > 0 ? Math.max(...magnitudeFloors) : null,
  };
}
