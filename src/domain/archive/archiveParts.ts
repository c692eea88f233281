import { MIN_MAGNITUDE } from '../magnitude';
import type { QuakeEvent } from '../quakeEvent';
import { DAY_MS, floorTime, YEAR_MS, type TimeRange } from '../time';

export const ARCHIVE_START_UTC = Date.UTC(1900, 0, 1);

/** The 30-day catalog supplies the time since the last top-up. */
export const TOP_UP_INTERVAL_MS = 7 * DAY_MS;

/** What a feature can ask for. Parts overlap, and share what they have in common. */
export const ARCHIVE_PARTS = {
  /** The aftershock window of an M9.5 lasts 1,104 days. */
  mainshocks: { minMagnitude: 6, durationMs: 1104 * DAY_MS },
  century: { minMagnitude: 6, durationMs: Infinity },
  twoYears: { minMagnitude: 5, durationMs: 2 * YEAR_MS },
  year: { minMagnitude: 4, durationMs: YEAR_MS },
  fullYear: { minMagnitude: MIN_MAGNITUDE, durationMs: YEAR_MS },
};

export type ArchivePart = keyof typeof ARCHIVE_PARTS;

/** The unit of download and storage. Bands do not overlap, so no event is downloaded twice. */
export interface MagnitudeBand {
  id: 'm6' | 'm5' | 'm4' | 'm2';
  minMagnitude: number;
  /** Exclusive. */
  maxMagnitude: number;
  /** Events from before this part are deleted. */
  longestPart: ArchivePart;
  /** Approximate. It weights the band's progress. */
  yearlyCount: number;
}

/** Strongest first, which is the order of download. */
export const MAGNITUDE_BANDS: readonly MagnitudeBand[] = [
  { id: 'm6', minMagnitude: 6, maxMagnitude: Infinity, longestPart: 'century', yearlyCount: 140 },
  { id: 'm5', minMagnitude: 5, maxMagnitude: 6, longestPart: 'twoYears', yearlyCount: 1700 },
  { id: 'm4', minMagnitude: 4, maxMagnitude: 5, longestPart: 'year', yearlyCount: 14_000 },
  {
    id: 'm2',
    minMagnitude: MIN_MAGNITUDE,
    maxMagnitude: 4,
    longestPart: 'fullYear',
    yearlyCount: 11_000,
  },
];

export interface BandContent {
  /** Newest first. */
  events: readonly QuakeEvent[];
  /** `events` has every event of the band in this range. */
  loadedRange: TimeRange;
}

/** A band is absent until it has been read from storage or its first page has arrived. */
export type ArchiveContent = Partial<Record<MagnitudeBand['id'], BandContent>>;

export function listPartBands(part: ArchivePart): MagnitudeBand[] {
  return MAGNITUDE_BANDS.filter(band => band.minMagnitude >= ARCHIVE_PARTS[part].minMagnitude);
}

/** The start of a UTC day. */
export function getPartStartUtc(part: ArchivePart, nowUtc: number): number {
  return Math.max(ARCHIVE_START_UTC, floorTime(nowUtc, DAY_MS) - ARCHIVE_PARTS[part].durationMs);
}
