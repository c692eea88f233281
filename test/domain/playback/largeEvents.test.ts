import {
  findCaptionIndex,
  findLargeEvents,
  selectCaptionedEvents,
  selectPinnedEvents,
} from '@/domain/playback/largeEvents';

import { createEvent } from '../../support/factories';

const RANGE = { fromUtc: 0, toUtc: 100 };

function findLargeMagnitudes(magnitudes: number[]) {
  const events = magnitudes.map(magnitude => createEvent({ magnitude }));
  return findLargeEvents(events).map(event => event.magnitude);
}

describe('findLargeEvents', () => {
  it('takes M5.0 and above, strongest first', () => {
    expect(findLargeMagnitudes([5, 4.9, 7.1, 6])).toEqual([7.1, 6, 5]);
  });

  it('takes only the strongest when many are large', () => {
    expect(findLargeMagnitudes([7, ...new Array(40).fill(8)])).not.toContain(7);
  });

  it('falls back to the strongest event when none reaches M5.0', () => {
    expect(findLargeMagnitudes([3.1, 3.8, 2.6])).toEqual([3.8]);
  });

  it('finds none among no events', () => {
    expect(findLargeEvents([])).toEqual([]);
  });
});

describe('selectPinnedEvents', () => {
  it('gives the pin to the stronger of two close events', () => {
    const mainshock = createEvent({ magnitude: 8.8, timeUtc: 50 });
    const foreshock = createEvent({ magnitude: 7.4, timeUtc: 45 });

    expect(selectPinnedEvents([mainshock, foreshock], RANGE)).toEqual([mainshock]);
  });

  it('pins at most four events, oldest first', () => {
    const largeEvents = [90, 10, 50, 30, 70].map(timeUtc => createEvent({ timeUtc }));

    const pinnedEvents = selectPinnedEvents(largeEvents, RANGE);

    expect(pinnedEvents.map(event => event.timeUtc)).toEqual([10, 30, 50, 90]);
  });
});

describe('findCaptionIndex', () => {
  const LARGE_EVENT_TIMES_UTC = [55, 50];
  const CAPTION_DURATION_MS = 10;

  it.each([
    ['nothing before the first event', 49, -1],
    ['an event from its own time', 50, 1],
    ['the stronger of two overlapping events', 56, 0],
    ['nothing once both have expired', 65, -1],
  ])('captions %s', (_, playheadUtc, expectedIndex) => {
    expect(findCaptionIndex(LARGE_EVENT_TIMES_UTC, playheadUtc, CAPTION_DURATION_MS)).toBe(
      expectedIndex,
    );
  });
});

describe('selectCaptionedEvents', () => {
  const mainshock = createEvent({ magnitude: 8.8, timeUtc: 50 });

  it.each([
    ['a foreshock', 45, 2],
    ['an aftershock during the caption', 55, 1],
    ['an aftershock after the caption', 60, 2],
  ])('gives a mainshock and %s at %d ms %d captions', (_, timeUtc, expectedCount) => {
    const largeEvents = [mainshock, createEvent({ magnitude: 7, timeUtc })];

    expect(selectCaptionedEvents(largeEvents, 10)).toHaveLength(expectedCount);
  });
});
