import { findRegion } from '@/data/regions';
import {
  countMatchesByInterval,
  findMatchingEvents,
  isMatchingReport,
} from '@/domain/alerts/ruleMatching';

import { createReportNearTokyo, TOKYO } from '../../support/alertFactories';
import { createEvent, createReport } from '../../support/factories';

const center = { ...TOKYO, name: null };
const CIRCLE = { kind: 'circle', center, radiusKm: 300 } as const;
const ANYWHERE = { kind: 'anywhere' } as const;

describe('a 300 km rule in Tokyo', () => {
  it.each([
    [299, true],
    [301, false],
  ])('for an M6 at %d km gives %s', (distanceKm, expected) => {
    expect(isMatchingReport(createReportNearTokyo(6, distanceKm), 5, CIRCLE)).toBe(expected);
  });

  it('matches the M9.1 Tōhoku earthquake, 376 km away', () => {
    const report = createReport({ magnitude: 9.1, latitude: 38.297, longitude: 142.373 });

    expect(isMatchingReport(report, 5, CIRCLE)).toBe(true);
  });
});

it.each([
  [7.8, true],
  [5.5, false],
])('a rule for Syria, for an M%d 51 km outside it, gives %s', (magnitude, expected) => {
  const report = createReport({ magnitude, latitude: 37.226, longitude: 37.014, depthKm: 10 });

  expect(isMatchingReport(report, 5, { kind: 'region', region: findRegion('country:SYR')! })).toBe(
    expected,
  );
});

describe('a rule by shaking', () => {
  it.each([
    ['III', 4.4, 20, null, true],
    ['III', 3.5, 90, 49, false],
    ['III', 3.5, 90, 50, true],
    ['III', 3.5, 110, 5000, false],
    ['IV', 3.5, 90, 5000, false],
    ['VI', 6, 30, null, true],
    ['VI', 6, 60, null, false],
  ] as const)(
    'from %s, for an M%d at %d km with %s felt reports, gives %s',
    (intensityMin, magnitude, distanceKm, feltReportCount, expected) => {
      const report = createReportNearTokyo(magnitude, distanceKm, { feltReportCount });

      expect(isMatchingReport(report, 2.5, { kind: 'shaking', center, intensityMin })).toBe(
        expected,
      );
    },
  );

  it('matches a report that has no depth', () => {
    const report = createReportNearTokyo(6, 20, { depthKm: null });

    expect(isMatchingReport(report, 5, { kind: 'shaking', center, intensityMin: 'VI' })).toBe(true);
  });
});

describe('findMatchingEvents', () => {
  it('accepts the magnitude of either agency', () => {
    const event = createEvent({
      magnitude: 4.9,
      mergedReport: createReport({ source: 'EU', magnitude: 5 }),
    });

    expect(findMatchingEvents([event], 5, ANYWHERE)).toEqual([event]);
  });

  it.each(['explosion', 'landslide', 'other'] as const)('excludes an event of kind %s', kind => {
    expect(findMatchingEvents([createEvent({ kind })], 4, ANYWHERE)).toEqual([]);
  });

  it('excludes an event that only EMSC classifies as an explosion', () => {
    const mergedReport = createReport({ source: 'EU', kind: 'explosion' });

    expect(findMatchingEvents([createEvent({ mergedReport })], 4, ANYWHERE)).toEqual([]);
  });
});

it('counts matches by interval, with one at the end of the range in the last', () => {
  const events = [0, 5, 30].map(timeUtc => createEvent({ timeUtc }));

  expect(countMatchesByInterval({ events, range: { fromUtc: 0, toUtc: 30 } }, 3)).toEqual([
    2, 0, 1,
  ]);
});
