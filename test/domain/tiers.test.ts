import type { FilterCriteria } from '@/domain/filters/filter';
import { getLockedFilterFeature, skipLockedMagnitudes } from '@/domain/tiers';

describe('getLockedFilterFeature', () => {
  it.each<[Partial<FilterCriteria>, string | null]>([
    [{ period: '1h' }, null],
    [{ period: '24h' }, null],
    [{ period: '7d' }, 'longPeriod'],
    [{ period: '30d' }, 'longPeriod'],
    [{ period: 'custom' }, 'customRange'],
    [{ magMin: 2.5 }, null],
    [{ magMin: 2.6 }, 'lowMagnitude'],
    [{ magMin: 4.4 }, 'lowMagnitude'],
    [{ magMin: 4.5 }, null],
    [{ magMax: 3, sources: ['EU'], depthMaxKm: 70 }, null],
    [{ regionId: 'country:JPN' }, 'regionFilter'],
  ])('on the free tier %j needs %s', (criteria, expected) => {
    expect(getLockedFilterFeature('free', criteria)).toBe(expected);
  });

  it('locks nothing on Pro', () => {
    const criteria = { period: '30d', magMin: 3, regionId: 'country:JPN' } as const;

    expect(getLockedFilterFeature('pro', criteria)).toBeNull();
  });
});

describe('skipLockedMagnitudes', () => {
  it.each([
    ['free', 2.5, 2.6, 4.5],
    ['free', 4.5, 4.4, 2.5],
    ['free', 4.5, 4.6, 4.6],
    ['pro', 2.5, 2.6, 2.6],
  ] as const)('on %s a step from %d to %d gives %d', (tier, previous, next, expected) => {
    expect(skipLockedMagnitudes(tier, previous, next)).toBe(expected);
  });
});
