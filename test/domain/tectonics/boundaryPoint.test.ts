import { findNearestBoundary, loadBoundaryLines } from '@/data/plateBoundaries';
import { summarizeActivity } from '@/domain/tectonics/boundaryActivity';
import {
  findNearestPoint,
  getBoundaryKind,
  getDiagramLayout,
} from '@/domain/tectonics/boundaryPoint';
import { runToCompletion } from '@/scheduling/steps';

import { createEvent } from '../../support/factories';

const EQUATOR_FAULT = {
  id: 'equatorFault',
  type: 'transform',
  coordinates: [
    [179, 0],
    [180, 0],
  ],
  slipAnglesDegrees: [0],
} as const;

describe('findNearestBoundary', () => {
  it.each([
    ['Istanbul', 41.01, 28.98, 'northAnatolianFault', 'transform', 24],
    ['Sendai', 38.27, 142, 'japanTrench', 'subduction', 92],
    ['Kathmandu', 27.7, 85.3, 'himalayanFront', 'convergent', 45],
    ['the South Atlantic', -30.5, -13.7, 'midAtlanticRidge', 'divergent', 33],
  ])('finds the boundary, kind and speed near %s', (_, latitude, longitude, id, kind, speed) => {
    const boundary = findNearestBoundary({ latitude, longitude });

    expect([boundary.id, getBoundaryKind(boundary)]).toEqual([id, kind]);
    expect(Math.abs(boundary.plates!.speedMmPerYear - speed)).toBeLessThanOrEqual(2);
  });
});

describe('findNearestPoint', () => {
  it('measures to the middle of a segment, not to its ends', () => {
    const { distanceKm, bearingDegrees } = findNearestPoint([EQUATOR_FAULT], {
      latitude: 0.1,
      longitude: 179.5,
    });

    expect([distanceKm, bearingDegrees].map(Math.round)).toEqual([11, 180]);
  });

  it.each([
    [52, 160],
    [50, 10],
    [0, -150],
    [-89, 40],
    [-17, 179.9],
  ])('skips no nearer line at %d, %d', (latitude, longitude) => {
    const target = { latitude, longitude };
    const lines = loadBoundaryLines();

    expect(findNearestPoint(lines, target).distanceKm).toBe(
      Math.min(...lines.map(line => findNearestPoint([line], target).distanceKm)),
    );
  });

  it('measures across 180°', () => {
    expect(
      findNearestPoint([EQUATOR_FAULT], { latitude: 0, longitude: -179 }).distanceKm,
    ).toBeCloseTo(111, 0);
  });
});

describe('getDiagramLayout', () => {
  it.each([
    ['the Pacific Plate sinking westwards under Japan', 38, 144, ['OK', 'PA'], false],
    ['the Nazca Plate sinking eastwards under Chile', -30, -72.5, ['SA', 'NZ'], true],
    ['the right-lateral North Anatolian Fault', 41, 34, ['EU', 'AT'], false],
    ['the left-lateral East Anatolian Fault', 38.3, 39, ['AT', 'AR'], true],
    ['the Mid-Atlantic Ridge with west on the left', -30.5, -13.7, ['SA', 'NU'], false],
  ])('draws %s', (_, latitude, longitude, expectedPlateIds, isMirrored) => {
    const layout = getDiagramLayout(findNearestBoundary({ latitude, longitude }));

    expect(layout).toMatchObject({
      sides: expectedPlateIds.map(plateId => ({ plateId })),
      isMirrored,
    });
  });
});

describe('summarizeActivity', () => {
  it('counts earthquakes within 200 km, also across 180°', () => {
    const events = [
      createEvent({ latitude: 1.7, longitude: 179.5, magnitude: 4 }),
      createEvent({ latitude: 0, longitude: -179, magnitude: 5 }),
      createEvent({ latitude: 1.9, longitude: 179.5, magnitude: 7 }),
    ];

    expect(runToCompletion(summarizeActivity([EQUATOR_FAULT], events))).toEqual({
      eventCount: 2,
      largestEvent: events[1],
    });
  });

  it('omits explosions', () => {
    const events = [createEvent({ latitude: 0, longitude: 179.5, kind: 'explosion' })];

    expect(runToCompletion(summarizeActivity([EQUATOR_FAULT], events)).eventCount).toBe(0);
  });
});
