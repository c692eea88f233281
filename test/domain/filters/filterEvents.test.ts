import fc from 'fast-check';

import { DEFAULT_CRITERIA, getFilterTimeRange, type FilterCriteria } from '@/domain/filters/filter';
import { getFilterResult } from '@/domain/filters/filterEvents';
import { countEventsInRange } from '@/domain/filters/magnitudeHistogram';
import type { QuakeEvent } from '@/domain/quakeEvent';
import { DAY_MS, HOUR_MS } from '@/domain/time';

import { createEvent, createReport, NOW_UTC } from '../../support/factories';

function applyCriteria(events: QuakeEvent[], changes: Partial<FilterCriteria> = {}) {
  const criteria = { ...DEFAULT_CRITERIA, ...changes };
  const timeRange = getFilterTimeRange(criteria, NOW_UTC);
  return getFilterResult(events, criteria, { timeRange, region: null });
}

function isMatch(event: Partial<QuakeEvent>, changes?: Partial<FilterCriteria>) {
  return applyCriteria([createEvent(event)], changes).events.length === 1;
}

describe('magnitude', () => {
  it.each([
    [4.4, false],
    [4.5, true],
    [6, true],
    [6.1, false],
  ])('M%d in the range 4.5 to 6.0: %s', (magnitude, expected) => {
    expect(isMatch({ magnitude }, { magMin: 4.5, magMax: 6 })).toBe(expected);
  });

  it('admits M9.5 when there is no maximum', () => {
    expect(isMatch({ magnitude: 9.5 }, { magMax: null })).toBe(true);
  });

  it('gives a histogram that predicts the count of any other range', () => {
    const createMagnitudeArbitrary = (max: number) =>
      fc.integer({ min: 25, max }).map(tenths => tenths / 10);
    const ranges = fc.record({
      magMin: createMagnitudeArbitrary(89),
      magMax: fc.option(createMagnitudeArbitrary(89)),
    });
    fc.assert(
      fc.property(
        fc.array(createMagnitudeArbitrary(96), { size: 'medium' }),
        ranges,
        (values, range) => {
          const events = values.map(magnitude => createEvent({ magnitude }));

          const { bins } = applyCriteria(events, { magMin: 5, magMax: 6 });

          expect(countEventsInRange(bins, range)).toBe(applyCriteria(events, range).events.length);
        },
      ),
      { seed: 1 },
    );
  });
});

describe('period', () => {
  it.each([
    ['1h', HOUR_MS],
    ['24h', DAY_MS],
    ['7d', 7 * DAY_MS],
    ['30d', 30 * DAY_MS],
  ] as const)('%s starts exactly that long before the reference time', (period, durationMs) => {
    expect(isMatch({ timeUtc: NOW_UTC - durationMs }, { period })).toBe(true);
    expect(isMatch({ timeUtc: NOW_UTC - durationMs - 1 }, { period })).toBe(false);
  });

  it('admits an event that is ahead of a slow device clock', () => {
    expect(isMatch({ timeUtc: NOW_UTC + HOUR_MS })).toBe(true);
  });

  it.each([
    [999, false],
    [1000, true],
    [2000, true],
    [2001, false],
  ])('time %d in the custom range 1000 to 2000: %s', (timeUtc, expected) => {
    expect(isMatch({ timeUtc }, { period: 'custom', fromUtc: 1000, toUtc: 2000 })).toBe(expected);
  });
});

describe('depth', () => {
  it.each([null, -1.2, 0, 735])('the default range admits depth %s', depthKm => {
    expect(isMatch({ depthKm })).toBe(true);
  });

  it('counts a negative depth as shallow', () => {
    expect(isMatch({ depthKm: -1.2 }, { depthMaxKm: 70 })).toBe(true);
  });

  it('leaves the deep end of the scale open', () => {
    expect(isMatch({ depthKm: 735 }, { depthMinKm: 300 })).toBe(true);
  });

  it.each([null, 69.9, 300.1])('70 to 300 km excludes depth %s', depthKm => {
    expect(isMatch({ depthKm }, { depthMinKm: 70, depthMaxKm: 300 })).toBe(false);
  });
});

describe('source', () => {
  const emscReport = createReport({ source: 'EU', magnitude: 5.1 });
  const mergedEvent = createEvent({ magnitude: 4.9, mergedReport: emscReport });

  it('excludes an event that only the other agency reported', () => {
    expect(isMatch({ source: 'EU' }, { sources: ['US'] })).toBe(false);
    expect(isMatch({ source: 'US' }, { sources: ['EU'] })).toBe(false);
  });

  it("shows a merged event with EMSC's values, and keeps the USGS report", () => {
    const [event] = applyCriteria([mergedEvent], { sources: ['EU'] }).events;

    expect(event).toMatchObject({ ...emscReport, mergedWith: mergedEvent.id });
  });

  it("tests a merged event by the chosen agency's magnitude", () => {
    expect(applyCriteria([mergedEvent], { sources: ['EU'], magMin: 5 }).events).toHaveLength(1);
    expect(applyCriteria([mergedEvent], { sources: ['US'], magMin: 5 }).events).toHaveLength(0);
  });

  it('returns the same object for a merged event each time', () => {
    const [event] = applyCriteria([mergedEvent], { sources: ['EU'] }).events;

    expect(applyCriteria([mergedEvent], { sources: ['EU'] }).events[0]).toBe(event);
  });
});
