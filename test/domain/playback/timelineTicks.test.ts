import fc from 'fast-check';

import { getWindowRange } from '@/domain/playback/playbackWindow';
import { getTimelineTicks } from '@/domain/playback/timelineTicks';
import { MINUTE_MS } from '@/domain/time';

import { NOW_UTC } from '../../support/factories';

describe('getTimelineTicks', () => {
  it('marks each UTC midnight of a week', () => {
    const ticks = getTimelineTicks(getWindowRange('week', NOW_UTC), 7);

    expect(ticks).toEqual({
      unit: 'day',
      timesUtc: [4, 5, 6, 7, 8, 9, 10].map(day => Date.UTC(2026, 9, day)),
    });
  });

  it('marks round hours of a day, and leaves out those at its ends', () => {
    const { timesUtc } = getTimelineTicks(getWindowRange('day', NOW_UTC + MINUTE_MS), 4);

    expect(timesUtc.map(timeUtc => new Date(timeUtc).getUTCHours())).toEqual([18, 0, 6]);
  });

  it('marks round years since 1900', () => {
    const { timesUtc } = getTimelineTicks(getWindowRange('since1900', NOW_UTC), 7);

    expect(timesUtc).toEqual([1920, 1940, 1960, 1980, 2000, 2020].map(year => Date.UTC(year, 0)));
  });

  it('gives between one and maxTickCount ticks for ten minutes to a month', () => {
    const minuteCount = fc.integer({ min: 10, max: 45_000 });
    const property = fc.property(
      minuteCount,
      fc.integer({ min: 4, max: 8 }),
      (minutes, maxTickCount) => {
        const range = { fromUtc: NOW_UTC - minutes * MINUTE_MS, toUtc: NOW_UTC };

        const tickCount = getTimelineTicks(range, maxTickCount).timesUtc.length;

        expect(tickCount).toBeGreaterThan(0);
        expect(tickCount).toBeLessThanOrEqual(maxTickCount);
      },
    );

    fc.assert(property, { seed: 1 });
  });
});
