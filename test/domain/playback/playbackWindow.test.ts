import { getSequenceRange, getWindowRange } from '@/domain/playback/playbackWindow';
import { buildTimeline } from '@/domain/playback/timeline';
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
