import fc from 'fast-check';

import { EventMerger } from '@/domain/catalog/EventMerger';
import { mergeReports } from '@/domain/catalog/mergeReports';
import { getPairCost } from '@/domain/catalog/pairCost';
import { getDestination } from '@/domain/geodesy';
import { getEventReports, SOURCES } from '@/domain/quakeEvent';
import { SECOND_MS } from '@/domain/time';
import { runToCompletion } from '@/scheduling/steps';

import { createReport, NOW_UTC } from '../../support/factories';

function createReportAt(source, magnitude, seconds, latitude, longitude) {
  const timeUtc = NOW_UTC + seconds * SECOND_MS;
  return createReport({ source, magnitude, timeUtc, latitude, longitude });
}

function createPair({ seconds = 0, distanceKm = 0, usgsMagnitude = 3, emscMagnitude = 3 }) {
  const usgsReport = createReportAt('US', usgsMagnitude, 0, 36, 140);
  const { latitude, longitude } = getDestination(usgsReport, 90, distanceKm);
  return [usgsReport, createReportAt('EU', emscMagnitude, seconds, latitude, longitude)];
}

function getPairIds(events) {
  return events.map(event => [event.id, event.mergedWith]);
}

function applyChanges(merger, addedReports, removedReports = []) {
  addedReports.forEach(report => merger.addReport(report));
  removedReports.forEach(report => merger.removeReport(report));
  runToCompletion(merger.mergeChanges());
  return merger.events;
}

/** The definition of the merge: every candidate pair, lowest cost first, then by id. */
function pairGreedily(reports) {
  const sortedReports = reports.toSorted((first, second) => (first.id < second.id ? -1 : 1));
  const [usgsReports, emscReports] = SOURCES.map(source =>
    sortedReports.filter(report => report.source === source),
  );
  const candidates = usgsReports
    .flatMap(usgs =>
      emscReports.map(emsc => ({ ids: [usgs.id, emsc.id], cost: getPairCost(usgs, emsc) })),
    )
    .filter(({ cost }) => cost !== null)
    .sort((first, second) => first.cost - second.cost);
  const pairs = [];
  for (const { ids } of candidates) {
    if (!ids.some(id => pairs.flat().includes(id))) {
      pairs.push(ids);
    }
  }
  return pairs.sort();
}

// A coarse grid makes equal costs and intervals of exactly 60 s common.
const swarmReport = fc
  .tuple(
    fc.constantFrom(...SOURCES),
    fc.constantFrom(4, 4.6, 5.2),
    fc.nat(120).map(step => step * 15),
    fc.constantFrom(52, 52.3, 52.6, 53.2),
  )
  .map(([source, magnitude, seconds, latitude]) =>
    createReportAt(source, magnitude, seconds, latitude, 160),
  );
const swarm = fc.array(swarmReport, { maxLength: 50, size: 'max' });

describe('mergeReports', () => {
  it('keeps the USGS report as primary and the EMSC report beside it', () => {
    const usgsReport = createReportAt('US', 5.1, 2, 40.9, 28.15);
    const emscReport = createReportAt('EU', 5.2, 0, 40.85, 28.2);

    expect(mergeReports([emscReport, usgsReport])).toEqual([
      { ...usgsReport, mergedWith: emscReport.id, mergedReport: emscReport },
    ]);
  });

  it('never merges two reports of one agency', () => {
    expect(mergeReports([createReport(), createReport()])).toHaveLength(2);
  });

  it.each([
    [{ seconds: 60, distanceKm: 55.5 }, 1],
    [{ seconds: 61 }, 2],
    [{ distanceKm: 55.7 }, 2],
    [{ seconds: 16, distanceKm: 149, usgsMagnitude: 4.2, emscMagnitude: 5 }, 1],
    [{ distanceKm: 149, usgsMagnitude: 4.6, emscMagnitude: 5.4 }, 1],
    [{ seconds: 17, distanceKm: 149, usgsMagnitude: 5, emscMagnitude: 5 }, 2],
    [{ distanceKm: 151, usgsMagnitude: 5, emscMagnitude: 5 }, 2],
    [{ distanceKm: 149, usgsMagnitude: 4.1, emscMagnitude: 5 }, 2],
    [{ distanceKm: 149, usgsMagnitude: 3.9, emscMagnitude: 3.9 }, 2],
    [{ seconds: 4, distanceKm: 63, usgsMagnitude: 4.5, emscMagnitude: 4.4 }, 1],
    [{ seconds: 5, distanceKm: 70, usgsMagnitude: 6.2, emscMagnitude: 7.2 }, 1],
    [{ seconds: 5, distanceKm: 70, usgsMagnitude: 5.6, emscMagnitude: 7.2 }, 2],
    [{ seconds: 50, distanceKm: 33, usgsMagnitude: 2.7, emscMagnitude: 6.8 }, 2],
    [{ seconds: 16, distanceKm: 33, usgsMagnitude: 2.7, emscMagnitude: 6.8 }, 1],
    [{ seconds: 50, distanceKm: 33, usgsMagnitude: 2.7, emscMagnitude: 4.7 }, 1],
  ])('makes reports that differ by %j into %i event(s)', (difference, expectedCount) => {
    expect(mergeReports(createPair(difference))).toHaveLength(expectedCount);
  });

  it.each([
    ['across the 180° meridian', [-23.433, 179.96], [-23.548, -179.664]],
    ['near the pole', [83.27, -33.136], [83.272, -31.856]],
  ])('measures great-circle distance %s', (_name, usgsPosition, emscPosition) => {
    const reports = [
      createReportAt('US', 4, 0, ...usgsPosition),
      createReportAt('EU', 4, 0, ...emscPosition),
    ];

    expect(mergeReports(reports)).toHaveLength(1);
  });

  it.each([
    [
      '57 s and 1 km apart',
      [
        createReportAt('US', 5.6, 57, 36.009, 140),
        createReportAt('EU', 5.6, 58, 36.009, 140),
        createReportAt('US', 5.9, 0, 36, 140),
        createReportAt('EU', 5.9, 1, 36, 140),
      ],
    ],
    [
      'whose larger event the agencies locate 128 km apart',
      [
        createReportAt('US', 7.5, 64, 10.595, -67.221),
        createReportAt('EU', 7.5, 71, 10.445, -68.378),
        createReportAt('US', 7.2, 31, 10.371, -68.556),
        createReportAt('EU', 7.2, 32, 10.481, -68.475),
      ],
    ],
  ])('pairs a doublet %s, in any input order', (_name, reports) => {
    const property = fc.property(fc.shuffledSubarray(reports, { minLength: 4 }), shuffled => {
      expect(getPairIds(mergeReports(shuffled))).toEqual([
        [reports[0].id, reports[1].id],
        [reports[2].id, reports[3].id],
      ]);
    });
    fc.assert(property, { seed: 1 });
  });

  it('gives the same events for any order of a swarm', () => {
    const orderings = swarm.chain(reports =>
      fc.tuple(fc.constant(reports), fc.shuffledSubarray(reports, { minLength: reports.length })),
    );
    const property = fc.property(orderings, ([reports, shuffled]) => {
      expect(getPairIds(mergeReports(shuffled))).toEqual(getPairIds(mergeReports(reports)));
    });
    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('puts every report in exactly one event', () => {
    const property = fc.property(swarm, reports => {
      const mergedReports = mergeReports(reports).flatMap(getEventReports);

      expect(mergedReports.map(({ id }) => id).sort()).toEqual(reports.map(({ id }) => id).sort());
    });
    fc.assert(property, { seed: 1 });
  });

  it('pairs lowest cost first', () => {
    const property = fc.property(swarm, reports => {
      const pairs = getPairIds(mergeReports(reports).filter(event => event.mergedWith));

      expect(pairs.sort()).toEqual(pairGreedily(reports));
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('EventMerger', () => {
  it('equals a full merge after any additions and removals', () => {
    const changes = fc.array(swarmReport, { maxLength: 6 });
    const property = fc.property(swarm, changes, changes, (kept, removed, added) => {
      const merger = new EventMerger();
      applyChanges(merger, [...kept, ...removed]);

      const events = applyChanges(merger, added, removed);

      expect(getPairIds(events)).toEqual(getPairIds(mergeReports([...kept, ...added])));
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('reads few reports to add one to a swarm of 5,000 pairs in a day', () => {
    const readReports = new Set();
    const reports = Array.from({ length: 5000 }).flatMap((_, index) =>
      SOURCES.map(source => {
        const report = createReportAt(source, 4, index * 17, 52, 160);
        return Object.defineProperty(report, 'latitude', {
          get: () => readReports.add(report) && 52,
        });
      }),
    );
    const merger = new EventMerger();
    applyChanges(merger, reports);
    readReports.clear();

    applyChanges(merger, [createReportAt('US', 4, 40_000, 52, 160)]);

    expect(readReports.size).toBeLessThan(20);
  });

  it('keeps the identity of an unchanged neighbouring event', () => {
    const merger = new EventMerger();
    const [event] = applyChanges(merger, createPair({}));

    expect(applyChanges(merger, [createReportAt('EU', 3, -10, -30, -70)])[0]).toBe(event);
  });

  it('keeps the same array when nothing changed', () => {
    const merger = new EventMerger();
    const events = applyChanges(merger, createPair({}));

    expect(applyChanges(merger, [])).toBe(events);
  });
});
