import fc from 'fast-check';

import {
  buildTimeline,
  countEventsUntil,
  findNextEvent,
  findPreviousEvent,
  getStepTimeUtc,
} from '@/domain/playback/timeline';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { createEvent, NOW_UTC } from '../../support/factories';

const RANGE = { fromUtc: NOW_UTC - DAY_MS, toUtc: NOW_UTC };

function createEventAtHour(hour: number) {
  return createEvent({ timeUtc: RANGE.fromUtc + hour * HOUR_MS });
}

function createEvents(count: number, magnitude: number) {
  return Array.from({ length: count }, () => createEvent({ magnitude }));
}

describe('buildTimeline', () => {
  it('orders events oldest first', () => {
    const [first, second, third] = [1, 2, 3].map(createEventAtHour);

    expect(buildTimeline([second, third, first], RANGE).events).toEqual([first, second, third]);
  });

  it('does not reorder its input', () => {
    const [first, second] = [1, 2].map(createEventAtHour);
    const candidates = [second, first];

    buildTimeline(candidates, RANGE);

    expect(candidates).toEqual([second, first]);
  });

  it.each([
    [-1, 0],
    [0, 0],
    [24, 1],
    [25, 0],
  ])('counts an event at hour %d of a day %d times', (hour, expectedCount) => {
    expect(buildTimeline([createEventAtHour(hour)], RANGE).events).toHaveLength(expectedCount);
  });

  it('draws all of exactly 5,000 events', () => {
    expect(buildTimeline(createEvents(5000, 3), RANGE).events).toHaveLength(5000);
  });

  it('draws only M4.0 and above of 5,001 events', () => {
    const strongEvent = createEvent({ magnitude: 4 });

    const timeline = buildTimeline([...createEvents(5000, 3.9), strongEvent], RANGE);

    expect(timeline).toMatchObject({ events: [strongEvent], hiddenEventCount: 5000 });
  });

  it('hides nothing when all of 5,001 events are M4.0 or above', () => {
    expect(buildTimeline(createEvents(5001, 4.5), RANGE).hiddenEventCount).toBe(0);
  });

  it('does not count events outside the range towards the limit', () => {
    const candidates = [...createEvents(5000, 3), createEventAtHour(-1)];

    expect(buildTimeline(candidates, RANGE).hiddenEventCount).toBe(0);
  });

  it('counts an event in the bucket of its time', () => {
    const { bucketCounts } = buildTimeline([createEventAtHour(12.01)], RANGE);

    expect(bucketCounts.indexOf(1)).toBe(bucketCounts.length / 2);
  });

  it('counts every drawn event in exactly one bucket', () => {
    const property = fc.property(fc.array(fc.integer({ min: -2, max: 26 })), hours => {
      const { bucketCounts, events } = buildTimeline(hours.map(createEventAtHour), RANGE);

      expect(bucketCounts.reduce((sum, count) => sum + count)).toBe(events.length);
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('countEventsUntil', () => {
  it('agrees with a linear scan', () => {
    const hour = fc.integer({ min: 1, max: 24 });
    const property = fc.property(fc.array(hour), hour, (hours, playheadHour) => {
      const { events } = buildTimeline(hours.map(createEventAtHour), RANGE);

      expect(countEventsUntil(events, RANGE.fromUtc + playheadHour * HOUR_MS)).toBe(
        hours.filter(eventHour => eventHour <= playheadHour).length,
      );
    });

    fc.assert(property, { seed: 1 });
  });
});

describe('stepping between events', () => {
  const [first, second, third] = [1, 2, 3].map(createEventAtHour);
  const timeline = buildTimeline([first, second, third], RANGE);

  it('steps forward from an event to the next', () => {
    expect(findNextEvent(timeline, second.timeUtc)).toBe(third);
  });

  it('steps back from an event to the one before', () => {
    expect(findPreviousEvent(timeline, second.timeUtc)).toBe(first);
  });

  it('steps back from just after an event to that event', () => {
    expect(findPreviousEvent(timeline, second.timeUtc + 0.5)).toBe(second);
  });

  it.each([
    ['forward', findNextEvent, 0, 1],
    ['back', findPreviousEvent, 1, 0],
  ])(
    'steps %s between two events with the same time',
    (_direction, findEvent, fromIndex, toIndex) => {
      const events = [2, 2].map(createEventAtHour);
      const tiedTimeline = buildTimeline([first, ...events, third], RANGE);

      expect(findEvent(tiedTimeline, getStepTimeUtc(tiedTimeline, events[fromIndex]))).toBe(
        events[toIndex],
      );
    },
  );

  it('finds nothing after the last event', () => {
    expect(findNextEvent(timeline, third.timeUtc)).toBeNull();
  });

  it('finds nothing before the first event', () => {
    expect(findPreviousEvent(timeline, first.timeUtc)).toBeNull();
  });
});
