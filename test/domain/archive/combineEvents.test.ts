import { combineEvents } from '@/domain/archive/combineEvents';
import { findMagnitudeLimit, getPartCoverage } from '@/domain/archive/partCoverage';
import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS } from '@/domain/time';
import { runToCompletion } from '@/scheduling/steps';

import { createEvent, NOW_UTC } from '../../support/factories';

function getAgeRange(fromDays, toDays = 0) {
  return { fromUtc: NOW_UTC - fromDays * DAY_MS, toUtc: NOW_UTC - toDays * DAY_MS };
}

function createAgedEvent(ageDays, overrides = {}) {
  return createEvent({ magnitude: 6, timeUtc: NOW_UTC - ageDays * DAY_MS, ...overrides });
}

function createBand(events, loadedRange = getAgeRange(2000)) {
  return { events, loadedRange };
}

const CATALOG_RANGES = [{ ...getAgeRange(30), source: 'US', minMagnitude: 2.5 }];

describe('combineEvents', () => {
  function combineLists({
    m6 = [],
    m5 = [],
    catalogEvents = [],
    catalogRanges = CATALOG_RANGES,
    sources = SOURCES,
  }) {
    const archive = { m6: createBand(m6), m5: createBand(m5) };
    return runToCompletion(
      combineEvents(
        { archive, catalogEvents, catalogRanges },
        { fromUtc: 0, minMagnitude: 5, sources },
      ),
    );
  }

  it('orders the bands and the catalog newest first', () => {
    const [first, second, third, fourth] = [1, 40, 50, 60].map(ageDays => createAgedEvent(ageDays));

    const events = combineLists({ m6: [second, fourth], m5: [third], catalogEvents: [first] });

    expect(events).toEqual([first, second, third, fourth]);
  });

  it('drops an event that the catalog no longer has', () => {
    expect(combineLists({ m6: [createAgedEvent(2)] })).toEqual([]);
  });

  it('keeps a recent event where the catalog is not loaded', () => {
    expect(combineLists({ m6: [createAgedEvent(2)], catalogRanges: [] })).toHaveLength(1);
  });

  it('counts an event once when the catalog has only EMSC’s report of it', () => {
    const catalogEvents = [createAgedEvent(2, { source: 'EU' })];

    expect(
      combineLists({ m6: [createAgedEvent(2)], catalogEvents, catalogRanges: [] }),
    ).toHaveLength(1);
  });

  it('counts an event once when two bands have it', () => {
    const event = createAgedEvent(40);

    expect(combineLists({ m6: [event], m5: [{ ...event, magnitude: 5.9 }] })).toEqual([event]);
  });

  it('leaves out EMSC’s events when only USGS is asked for', () => {
    const catalogEvents = [createAgedEvent(2, { source: 'EU' })];

    expect(combineLists({ catalogEvents, sources: ['US'] })).toEqual([]);
  });
});

describe('getPartCoverage', () => {
  const archive = { m6: createBand([], getAgeRange(2000, 5)) };

  it('reaches the present through the catalog', () => {
    const { range } = getPartCoverage(
      { archive, catalogRanges: CATALOG_RANGES },
      'mainshocks',
      NOW_UTC,
    );

    expect(range.toUtc).toBe(NOW_UTC);
  });

  it('ends with the archive when the catalog is not loaded', () => {
    expect(getPartCoverage({ archive, catalogRanges: [] }, 'mainshocks', NOW_UTC)).toMatchObject({
      isDownloaded: true,
      range: { toUtc: NOW_UTC - 5 * DAY_MS },
    });
  });

  it('weights progress by the expected number of events', () => {
    const { progress } = getPartCoverage({ archive, catalogRanges: [] }, 'twoYears', NOW_UTC);

    expect(progress).toBeCloseTo(140 / 1840, 2);
  });
});

describe('findMagnitudeLimit', () => {
  const known = {
    archive: { m6: createBand([]), m5: createBand([]) },
    catalogRanges: CATALOG_RANGES,
  };

  it('gives the weakest band that reaches the start of the range', () => {
    expect(findMagnitudeLimit(known, getAgeRange(40))).toEqual({
      minMagnitude: 5,
      beforeUtc: NOW_UTC - 30 * DAY_MS,
    });
  });

  it('gives none within the catalog', () => {
    expect(findMagnitudeLimit(known, getAgeRange(20))).toBeNull();
  });
});
