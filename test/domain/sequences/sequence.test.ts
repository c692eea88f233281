import fc from 'fast-check';

import { getDestination, getDistanceKm } from '@/domain/geodesy';
import {
  findSequence,
  getSequenceRadiusKm,
  getSequenceRange,
  getSequenceRole,
  getSequenceWindowDays,
  groupNearbySequences,
  groupSequences,
} from '@/domain/sequences/sequence';
import { DAY_MS } from '@/domain/time';
import { runToCompletion } from '@/scheduling/steps';

import { createEvent, NOW_UTC } from '../../support/factories';

const KAMCHATKA = { latitude: 52.5, longitude: 160.2 };

function createShock({ day = 0, distanceKm = 0, bearing = 90, origin = KAMCHATKA, ...overrides }) {
  const epicenter = getDestination(origin, bearing, distanceKm);
  return createEvent({ timeUtc: NOW_UTC + day * DAY_MS, ...epicenter, ...overrides });
}

function findRoles(events) {
  const sequences = runToCompletion(groupSequences(events));
  return events.map(event => {
    const sequence = findSequence(sequences, event);
    return sequence ? getSequenceRole(sequence, event) : null;
  });
}

describe('sequence windows', () => {
  it.each([
    [5, 40, 144],
    [7, 71, 918],
  ])('gives M%d a radius of %d km and %d days', (magnitude, radiusKm, dayCount) => {
    expect(Math.round(getSequenceRadiusKm(magnitude))).toBe(radiusKm);
    expect(Math.round(getSequenceWindowDays(magnitude))).toBe(dayCount);
  });

  it('uses the rupture length for a great earthquake', () => {
    expect(Math.round(getSequenceRadiusKm(8.8))).toBe(565);
  });
});

describe('groupSequences', () => {
  it('makes an M7.4 a foreshock of an M8.8 nine days later', () => {
    const roles = findRoles([
      createShock({ magnitude: 7.4, day: -9, distanceKm: 48 }),
      createShock({ magnitude: 8.8 }),
      createShock({ magnitude: 6.8, day: 4, distanceKm: 270 }),
    ]);

    expect(roles).toEqual(['foreshock', 'mainshock', 'aftershock']);
  });

  it('makes the earlier of two equal magnitudes the mainshock', () => {
    const roles = findRoles([createShock({ magnitude: 5, day: 1 }), createShock({ magnitude: 5 })]);

    expect(roles).toEqual(['aftershock', 'mainshock']);
  });

  it.each([
    ['beyond the radius', { distanceKm: 41 }],
    ['after the time window', { day: 145 }],
    ['more than 30 days before', { day: -31 }],
    ['that is an explosion', { kind: 'explosion' }],
  ])('leaves out an event %s', (_case, overrides) => {
    const events = [createShock({ magnitude: 5 }), createShock({ magnitude: 3, ...overrides })];

    expect(findRoles(events)).toEqual([null, null]);
  });

  it('does not extend a sequence through the window of an aftershock', () => {
    const roles = findRoles([
      createShock({ magnitude: 5 }),
      createShock({ magnitude: 4.9, day: 1, distanceKm: 35 }),
      createShock({ magnitude: 3, day: 2, distanceKm: 65 }),
    ]);

    expect(roles).toEqual(['mainshock', 'aftershock', null]);
  });

  it('groups a pair exactly when it is within the radius, also at 180° and the poles', () => {
    const pairs = fc.record({
      origin: fc.record({
        latitude: fc.constantFrom(-89.9, -60, -0.1, 35.5, 84, 90),
        longitude: fc.constantFrom(-180, -179.9, -0.1, 100.5, 179.9, 180),
      }),
      magnitude: fc.integer({ min: 3, max: 9 }),
      bearing: fc.integer({ min: 0, max: 359 }),
      radiusPercent: fc.constantFrom(10, 60, 99, 101, 150),
    });

    fc.assert(
      fc.property(pairs, ({ origin, magnitude, bearing, radiusPercent }) => {
        const radiusKm = getSequenceRadiusKm(magnitude);
        const distanceKm = (radiusKm * radiusPercent) / 100;
        const mainshock = createEvent({ magnitude, ...origin });
        const other = createShock({ magnitude: 2.5, origin, bearing, distanceKm });

        const expectedCount = getDistanceKm(mainshock, other) <= radiusKm ? 1 : 0;
        expect(runToCompletion(groupSequences([other, mainshock]))).toHaveLength(expectedCount);
      }),
      { seed: 1974, numRuns: 1000 },
    );
  });
});

describe('groupNearbySequences', () => {
  it('finds the whole sequence of an M9 from one end of its rupture', () => {
    const events = [
      createShock({ magnitude: 9 }),
      createShock({ magnitude: 6, day: 1, distanceKm: 700, bearing: 0 }),
      createShock({ magnitude: 5, day: 2, distanceKm: 700, bearing: 180 }),
    ];

    const [sequence] = runToCompletion(groupNearbySequences(events, events[2]));

    expect(sequence.events).toEqual(events);
  });
});

describe('getSequenceRange', () => {
  it('does not run into the future', () => {
    const events = [createShock({ day: -20 }), createShock({ day: -0.01 })];

    expect(getSequenceRange(events, NOW_UTC).toUtc).toBe(NOW_UTC);
  });
});
