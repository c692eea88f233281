import { getDefaultSpeed, getPlaybackSpeeds } from '@/domain/playback/playbackSpeed';
import { CACHED_WINDOWS, getWindowRange } from '@/domain/playback/playbackWindow';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';

import { NOW_UTC } from '../../support/factories';

describe('getPlaybackSpeeds', () => {
  it.each(CACHED_WINDOWS)('offers 1 h, 6 h and 1 day a second for a %s', window => {
    const speeds = getPlaybackSpeeds(getWindowRange(window, NOW_UTC));

    expect(speeds.map(speed => speed.timelineMsPerSecond)).toEqual([HOUR_MS, 6 * HOUR_MS, DAY_MS]);
  });
});

describe('getDefaultSpeed', () => {
  it.each([
    ['day', 1, 'hour'],
    ['week', 6, 'hour'],
    ['month', 1, 'day'],
    ['year', 1, 'week'],
    ['since1900', 3, 'year'],
  ] as const)('plays the %s window at %d %s a second', (window, count, unit) => {
    expect(getDefaultSpeed(getWindowRange(window, NOW_UTC))).toMatchObject({ count, unit });
  });

  it('plays half an hour at a minute a second', () => {
    expect(getDefaultSpeed({ fromUtc: 0, toUtc: 30 * MINUTE_MS }).timelineMsPerSecond).toBe(
      MINUTE_MS,
    );
  });
});
