import fc from 'fast-check';

import { getCoverage } from '@/domain/catalog/coverage';
import { splitRange, subtractRanges, uniteRanges } from '@/domain/catalog/timeRanges';
import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, MINUTE_MS } from '@/domain/time';

const SCOPE = { fromUtc: 0, toUtc: 10 * DAY_MS, sources: SOURCES, minMagnitude: 2.5 };

function createLoadedRange(source, overrides = {}) {
  return { source, fromUtc: SCOPE.fromUtc, toUtc: SCOPE.toUtc, minMagnitude: 2.5, ...overrides };
}

describe('getCoverage', () => {
  it('names a source that has nothing loaded, and gives it no gap', () => {
    expect(getCoverage([createLoadedRange('US')], SCOPE)).toMatchObject({
      loadedFraction: 0.5,
      missingSources: ['EU'],
      gaps: [],
    });
  });

  it('gives the gap of a partly loaded source', () => {
    const ranges = [createLoadedRange('US'), createLoadedRange('EU', { fromUtc: DAY_MS })];

    expect(getCoverage(ranges, SCOPE).gaps).toEqual([{ fromUtc: 0, toUtc: DAY_MS - 1 }]);
  });

  it('ignores a source that is outside the scope', () => {
    expect(
      getCoverage([createLoadedRange('US')], { ...SCOPE, sources: ['US'] }).loadedFraction,
    ).toBe(1);
  });

  it('ignores the minutes between two polls', () => {
    const ranges = SOURCES.map(source =>
      createLoadedRange(source, { toUtc: SCOPE.toUtc - 5 * MINUTE_MS }),
    );

    expect(getCoverage(ranges, SCOPE).missingSources).toEqual([]);
  });

  it.each([
    [2.5, 3.2],
    [3.2, null],
  ])(
    'says of M%d+ in days reduced to M3.2+ that it is complete from %s',
    (minMagnitude, expected) => {
      const ranges = SOURCES.map(source => createLoadedRange(source, { minMagnitude: 3.2 }));

      expect(getCoverage(ranges, { ...SCOPE, minMagnitude }).completeFromMagnitude).toBe(expected);
    },
  );
});

describe('time ranges', () => {
  const range = fc
    .tuple(fc.nat(30), fc.nat(10))
    .map(([fromUtc, durationMs]) => ({ fromUtc, toUtc: fromUtc + durationMs }));

  function listTimes(ranges) {
    return Array.from({ length: 41 }, (_, timeUtc) => timeUtc).filter(timeUtc =>
      ranges.some(({ fromUtc, toUtc }) => timeUtc >= fromUtc && timeUtc <= toUtc),
    );
  }

  it('are subtracted like sets of times', () => {
    const property = fc.property(fc.array(range), fc.array(range), (ranges, removed) => {
      const expectedTimes = listTimes(ranges).filter(
        timeUtc => !listTimes(removed).includes(timeUtc),
      );

      expect(listTimes(subtractRanges(uniteRanges(ranges), removed))).toEqual(expectedTimes);
    });
    fc.assert(property, { seed: 1 });
  });

  it('unite into the range that they were split from', () => {
    const property = fc.property(range, fc.integer({ min: 1, max: 5 }), (whole, maxDurationMs) => {
      expect(uniteRanges(splitRange(whole, maxDurationMs))).toEqual([whole]);
    });
    fc.assert(property, { seed: 1 });
  });
});
