import type { Sequence } from '../sequences/sequence';
import { DAY_MS, HOUR_MS, type TimeRange } from '../time';

/** The chance of at least one event of `magnitude` or more. */
export interface ForecastBin {
  magnitude: number;
  probability: number;
}

export interface ForecastWindow extends TimeRange {
  /** USGS headlines this window. */
  isAdvisory: boolean;
  /** Weakest first. */
  bins: ForecastBin[];
}

export interface AftershockForecast {
  /** Shortest first. They start when the forecast was made. */
  windows: ForecastWindow[];
  /** Plain English text from USGS. */
  caveat: string | null;
}

export const MAX_STATED_PROBABILITY = 0.99;
export const MIN_STATED_PROBABILITY = 0.01;
const SHOWN_BIN_COUNT = 4;

/** The advisory window or, once that has ended, the next longer one. Null when all have ended. */
export function selectForecastWindow(
  { windows }: AftershockForecast,
  nowUtc: number,
): ForecastWindow | null {
  const openWindows = windows.filter(({ toUtc, bins }) => toUtc > nowUtc && bins.length > 0);
  return openWindows.find(({ isAdvisory }) => isAdvisory) ?? openWindows[0] ?? null;
}

/** Skips near-certain magnitudes, as long as enough bins remain. */
export function selectForecastBins({ bins }: ForecastWindow): ForecastBin[] {
  const uncertainCount = bins.filter(bin => bin.probability <= MAX_STATED_PROBABILITY).length;
  return bins.slice(-Math.max(uncertainCount, SHOWN_BIN_COUNT)).slice(0, SHOWN_BIN_COUNT);
}

/** In a shorter period, the agencies' reporting delay alone would look like a decline. */
const TREND_PERIODS = [
  { period: 'week', durationMs: 7 * DAY_MS },
  { period: 'day', durationMs: DAY_MS },
  { period: 'sixHours', durationMs: 6 * HOUR_MS },
] as const;

export const MAX_TREND_DURATION_MS = 2 * TREND_PERIODS[0].durationMs;

export interface AftershockTrend {
  period: (typeof TREND_PERIODS)[number]['period'];
  direction: 'rising' | 'falling' | 'level' | 'noneReported';
  recentCount: number;
  previousCount: number;
}

function getTrendDirection(
  recentCount: number,
  previousCount: number,
): AftershockTrend['direction'] {
  const totalCount = recentCount + previousCount;
  if (totalCount === 0) {
    return 'noneReported';
  }
  // The standard deviation of the difference of two Poisson counts.
  if (Math.abs(recentCount - previousCount) <= Math.sqrt(totalCount)) {
    return 'level';
  }
  return recentCount > previousCount ? 'rising' : 'falling';
}

/**
 * Compares the last two periods, of the longest kind that fits twice after the mainshock.
 * `sequence` must be complete up to `nowUtc`.
 */
export function getAftershockTrend(
  sequence: Pick<Sequence, 'mainshock' | 'events'>,
  nowUtc: number,
): AftershockTrend | null {
  const ageMs = nowUtc - sequence.mainshock.timeUtc;
  const trendPeriod = TREND_PERIODS.find(({ durationMs }) => 2 * durationMs <= ageMs);
  if (!trendPeriod) {
    return null;
  }
  const periodIndices = sequence.events.map(event =>
    Math.floor((nowUtc - event.timeUtc) / trendPeriod.durationMs),
  );
  const recentCount = periodIndices.filter(index => index <= 0).length;
  const previousCount = periodIndices.filter(index => index === 1).length;
  const direction = getTrendDirection(recentCount, previousCount);
  return { period: trendPeriod.period, direction, recentCount, previousCount };
}
