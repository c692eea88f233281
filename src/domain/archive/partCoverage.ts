import { MAX_CURRENT_AGE_MS, type LoadedRange } from '../catalog/coverage';
import { subtractRanges } from '../catalog/timeRanges';
import { getDurationMs, type TimeRange } from '../time';
import {
  getPartStartUtc,
  listPartBands,
  MAGNITUDE_BANDS,
  type ArchiveContent,
  type ArchivePart,
  type MagnitudeBand,
} from './archiveParts';

/** What the archive and the 30-day catalog hold together. */
export interface KnownRanges {
  archive: ArchiveContent;
  catalogRanges: readonly LoadedRange[];
}

export interface PartCoverage {
  /** Every band reaches back to the start of the part. */
  isDownloaded: boolean;
  /** Once `isDownloaded`, it ends where the USGS reports do: in the past while offline. */
  range: TimeRange;
  /** In [0, 1], by the expected number of events. */
  progress: number;
}

/** Newest first. */
function findBandGaps(
  { archive, catalogRanges }: KnownRanges,
  band: MagnitudeBand,
  range: TimeRange,
): TimeRange[] {
  const loadedRanges: TimeRange[] = catalogRanges.filter(
    ({ source, minMagnitude }) => source === 'US' && minMagnitude < band.maxMagnitude,
  );
  return subtractRanges([range], loadedRanges.concat(archive[band.id]?.loadedRange ?? [])).filter(
    gap => getDurationMs(gap) > MAX_CURRENT_AGE_MS,
  );
}

export function getPartCoverage(
  known: KnownRanges,
  part: ArchivePart,
  nowUtc: number,
): PartCoverage {
  const bands = listPartBands(part);
  const fromUtc = getPartStartUtc(part, nowUtc);
  const isDownloaded = bands.every(({ id }) => {
    const loadedRange = known.archive[id]?.loadedRange;
    return loadedRange && loadedRange.fromUtc <= fromUtc && loadedRange.toUtc > fromUtc;
  });
  let toUtc = nowUtc;
  let totalWeight = 0;
  let missingWeight = 0;
  for (const band of bands) {
    totalWeight += band.yearlyCount * (nowUtc - fromUtc);
    for (const gap of findBandGaps(known, band, { fromUtc, toUtc: nowUtc })) {
      missingWeight += band.yearlyCount * getDurationMs(gap);
      toUtc = Math.min(toUtc, gap.fromUtc - 1);
    }
  }
  return {
    isDownloaded,
    range: { fromUtc, toUtc: isDownloaded ? toUtc : nowUtc },
    progress: 1 - missingWeight / totalWeight,
  };
}

/** Before `beforeUtc`, only events of `minMagnitude` or more are known. */
export interface MagnitudeLimit {
  minMagnitude: number;
  beforeUtc: number;
}

/** Null when every magnitude is known at the start of `range`. */
export function findMagnitudeLimit(known: KnownRanges, range: TimeRange): MagnitudeLimit | null {
  for (const band of MAGNITUDE_BANDS.slice(1)) {
    const oldestGap = findBandGaps(known, band, range).at(-1);
    if (oldestGap?.fromUtc === range.fromUtc) {
      return { minMagnitude: band.maxMagnitude, beforeUtc: oldestGap.toUtc + 1 };
    }
  }
  return null;
}
