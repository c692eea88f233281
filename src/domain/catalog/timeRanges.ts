import type { TimeRange } from '../time';

/** The fewest ranges that cover the same times as `ranges`, newest first. */
export function uniteRanges(ranges: readonly TimeRange[]): TimeRange[] {
  const united: TimeRange[] = [];
  const sortedRanges = ranges.slice().sort((first, second) => second.toUtc - first.toUtc);
  for (const { fromUtc, toUtc } of sortedRanges) {
    const newer = united.at(-1);
    if (newer && toUtc + 1 >= newer.fromUtc) {
      newer.fromUtc = Math.min(newer.fromUtc, fromUtc);
    } else {
      united.push({ fromUtc, toUtc });
    }
  }
  return united;
}

/** The part of each of `ranges` that lies within `bounds`. */
export function clipRanges<Range extends TimeRange>(
  ranges: readonly Range[],
  bounds: TimeRange,
): Range[] {
  return ranges
    .map(range => ({
      ...range,
      fromUtc: Math.max(range.fromUtc, bounds.fromUtc),
      toUtc: Math.min(range.toUtc, bounds.toUtc),
    }))
    .filter(({ fromUtc, toUtc }) => fromUtc <= toUtc);
}

/** The parts of `ranges` that none of `removedRanges` covers; those of one range newest first. */
export function subtractRanges<Range extends TimeRange>(
  ranges: readonly Range[],
  removedRanges: readonly TimeRange[],
): Range[] {
  return removedRanges.reduce(
    (parts, removed) =>
      parts.flatMap(part => [
        ...clipRanges([part], { fromUtc: removed.toUtc + 1, toUtc: Infinity }),
        ...clipRanges([part], { fromUtc: -Infinity, toUtc: removed.fromUtc - 1 }),
      ]),
    ranges.slice(),
  );
}

/** Consecutive parts of at most `maxDurationMs`, newest first. */
export function splitRange({ fromUtc, toUtc }: TimeRange, maxDurationMs: number): TimeRange[] {
  const parts: TimeRange[] = [];
  for (let endUtc = toUtc; endUtc >= fromUtc; endUtc -= maxDurationMs) {
    parts.push({ fromUtc: Math.max(fromUtc, endUtc - maxDurationMs + 1), toUtc: endUtc });
  }
  return parts;
}
