import { DEFAULT_CRITERIA } from '@/domain/filters/filter';
import { getWindowCriteria, getWindowRange } from '@/domain/playback/playbackWindow';
import { buildTimeline } from '@/domain/playback/timeline';
import { getSequenceRange } from '@/domain/sequences/sequence';
import { DAY_MS } from '@/domain/time';

import { createEvent, NOW_UTC } from '../../support/factories';

describe('getWindowRange', () => {
  it.each([
    ['day', '2026-10-09T12:00Z'],
    ['week', '2026-10-03T12:00Z'],
    ['month', '2026-09-10T12:00Z'],
    ['year', '2025-10-10T12:00Z'],
    ['since1900', '1900-01-01T00:00Z'],
  ] as const)('starts the %s window at %s', (window, expectedStart) => {
    expect(getWindowRange(window, NOW_UTC)).toEqual({
      fromUtc: Date.parse(expectedStart),
      toUtc: NOW_UTC,
    });
  });
});

describe('getSequenceRange', () => {
  it.each([0, 10 * DAY_MS])('holds the first and last of events that are %d ms apart', spanMs => {
    const events = [createEvent({ timeUtc: NOW_UTC }), createEvent({ timeUtc: NOW_UTC - spanMs })];

    expect(buildTimeline(events, getSequenceRange(events)).events).toHaveLength(2);
  });
});

describe('getWindowCriteria', () => {
  it('keeps the magnitude range', () => {
    expect(getWindowCriteria('week', { ...DEFAULT_CRITERIA, magMin: 6 })?.magMin).toBe(6);
  });

  it('ignores the period', () => {
    expect(getWindowCriteria('week', { ...DEFAULT_CRITERIA, period: '1h' })).toBeNull();
  });

  it('ignores the source in a long window', () => {
    expect(getWindowCriteria('year', { ...DEFAULT_CRITERIA, sources: ['EU'] })).toBeNull();
  });

  it('ignores the whole filter in a sequence', () => {
    expect(getWindowCriteria('sequence', { ...DEFAULT_CRITERIA, magMin: 6 })).toBeNull();
  });
});
