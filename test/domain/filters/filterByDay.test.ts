import fc from 'fast-check';

import { compareNewestFirst } from '@/domain/catalog/mergeReports';
import { DEFAULT_CRITERIA } from '@/domain/filters/filter';
import { combineDayResults, filterByDay } from '@/domain/filters/filterByDay';
import { getFilterResult } from '@/domain/filters/filterEvents';
import { SOURCES } from '@/domain/quakeEvent';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/domain/time';

import { createEvent, createReport, NOW_UTC } from '../../support/factories';

const MIDNIGHT_UTC = Date.parse('2026-10-10T00:00:00Z');

function createBounds(fromUtc) {
  return { timeRange: { fromUtc, toUtc: Infinity }, box: null };
}

it('keeps an event of which only the EMSC report is inside the period', () => {
  const mergedReport = createReport({ source: 'EU', timeUtc: NOW_UTC });
  const event = createEvent({ timeUtc: NOW_UTC - 30 * SECOND_MS, mergedReport });
  const criteria = { ...DEFAULT_CRITERIA, sources: ['EU'] };

  const days = filterByDay([event], criteria, createBounds(NOW_UTC), []);

  expect(combineDayResults(days).events).toMatchObject([{ id: mergedReport.id }]);
});

it('reuses the result of an unchanged day after a refresh', () => {
  const oldEvent = createEvent({ timeUtc: NOW_UTC - 2 * DAY_MS });
  const fromUtc = NOW_UTC - 7 * DAY_MS;
  const previousDays = filterByDay([oldEvent], DEFAULT_CRITERIA, createBounds(fromUtc), []);
  const bounds = createBounds(fromUtc + MINUTE_MS);

  const days = filterByDay([createEvent(), oldEvent], DEFAULT_CRITERIA, bounds, previousDays);

  expect(days[1]).toBe(previousDays[0]);
});

it('equals a full filter after any changes to the events, the period and the source', () => {
  const timeArbitrary = fc
    .tuple(fc.nat(2), fc.integer({ min: -4, max: 4 }))
    .map(([days, halfMinutes]) => MIDNIGHT_UTC - days * DAY_MS + halfMinutes * 30 * SECOND_MS);
  const eventArbitrary = fc
    .tuple(timeArbitrary, fc.constantFrom(-MINUTE_MS, 0, MINUTE_MS))
    .map(([timeUtc, offsetMs]) =>
      createEvent({
        timeUtc,
        mergedReport: createReport({ source: 'EU', timeUtc: timeUtc + offsetMs }),
      }),
    );
  const changeArbitrary = fc.record({
    omittedIndex: fc.nat(11),
    fromUtc: timeArbitrary,
    criteria: fc.constantFrom(
      ...SOURCES.map(source => ({ ...DEFAULT_CRITERIA, sources: [source] })),
    ),
  });

  const property = fc.property(
    fc.array(eventArbitrary),
    fc.array(changeArbitrary),
    (catalog, changes) => {
      let days = [];
      for (const { omittedIndex, fromUtc, criteria } of changes) {
        const events = catalog.toSpliced(omittedIndex, 1).sort(compareNewestFirst);
        const bounds = createBounds(fromUtc);

        days = filterByDay(events, criteria, bounds, days);

        expect(combineDayResults(days)).toEqual(getFilterResult(events, criteria, bounds));
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
});
