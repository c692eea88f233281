import { getLongitudeSpan, isInsideBox } from '@/domain/boundingBox';
import { estimateShaking } from '@/domain/event/shaking';
import { getDestination, getDistanceKm } from '@/domain/geodesy';
import { getShakingBox } from '@/domain/impact/shakingBox';
import { createShakingMap, getRingRadiusKm } from '@/domain/impact/shakingMap';

import { createReport } from '../../support/factories';
import { createGrid } from '../../support/intensityGrids';

const REPORT = createReport({ magnitude: 6.2, depthKm: 10, latitude: 0, longitude: 0 });

describe('createShakingMap', () => {
  it.each([
    ['a shallow M6.2', {}, ['IV', 'V', 'VI', 'VII']],
    ['a shallow M4.5', { magnitude: 4.5 }, ['III', 'IV', 'V']],
    ['an M4.3 at 69 km', { magnitude: 4.3, depthKm: 69 }, undefined],
    ['a deep earthquake', { magnitude: 8, depthKm: 600 }, undefined],
    ['an explosion', { kind: 'explosion' }, undefined],
  ])('estimates the levels of %s', (_name, overrides, expectedLevels) => {
    const map = createShakingMap({ ...REPORT, ...overrides }, null, null);

    expect(map?.levels).toEqual(expectedLevels);
  });

  it('ends the levels at the peak on land, as the sheet does', () => {
    const grid = createGrid(REPORT, () => 8);

    const map = createShakingMap({ ...REPORT, modeledIntensity: 5.6 }, grid, null);

    expect(map.levels).toEqual(['IV', 'V', 'VI']);
  });

  it('takes the peak of a map without land from its grid', () => {
    const grid = createGrid(REPORT, () => 4.4);

    const map = createShakingMap({ ...REPORT, modeledIntensity: 0 }, grid, null);

    expect(map.levels).toEqual(['III', 'IV']);
  });
});

it('puts a ring where the estimate for a place changes level', () => {
  const radiusKm = getRingRadiusKm(REPORT, 4.5);

  const levels = [radiusKm - 1, radiusKm].map(
    distanceKm => estimateShaking(REPORT, getDestination(REPORT, 0, distanceKm)).level,
  );

  expect(levels).toEqual(['V', 'IV']);
});

describe('getShakingBox', () => {
  function getBox(report, { grid = null, rupture = null, userPosition = null } = {}) {
    return getShakingBox(report, createShakingMap(report, grid, rupture), userPosition);
  }

  it('encloses the three strongest rings', () => {
    const [, , , north] = getBox(REPORT);

    const radiusKm = getDistanceKm(REPORT, { latitude: north, longitude: 0 });

    expect(radiusKm).toBeCloseTo(getRingRadiusKm(REPORT, 4.5));
  });

  it('follows strong shaking that is on one side of the epicenter', () => {
    const grid = createGrid(REPORT, site =>
      getDistanceKm(site, { latitude: 0, longitude: 1.5 }) < 115 ? 8 : 4,
    );

    const [west, , east] = getBox({ ...REPORT, modeledIntensity: 8 }, { grid });

    expect([west, east]).toEqual([expect.closeTo(-0.63), expect.closeTo(2.5)]);
  });

  it('crosses 180° with a grid that does', () => {
    const report = { ...REPORT, longitude: -179.5, modeledIntensity: 7 };

    const box = getBox(report, { grid: createGrid(report, () => 7) });

    expect([box[0], getLongitudeSpan(box)]).toEqual([expect.closeTo(177.5), expect.closeTo(6)]);
  });

  it('encloses the rupture', () => {
    const farEnd = { latitude: 3, longitude: 0, depthKm: 0 };

    expect(isInsideBox(farEnd, getBox(REPORT, { rupture: [[REPORT, farEnd, REPORT]] }))).toBe(true);
  });

  it.each([
    [3, 250, true],
    [7.5, 800, true],
    [6.2, 800, false],
  ])(
    'for an M%d and a user %d km away, enclosing the user is %s',
    (magnitude, distanceKm, expected) => {
      const userPosition = getDestination(REPORT, 70, distanceKm);

      const box = getBox({ ...REPORT, magnitude }, { userPosition });

      expect(isInsideBox(userPosition, box)).toBe(expected);
    },
  );

  it('encloses the epicenter of a deep earthquake whose ShakeMap is loading', () => {
    expect(isInsideBox(REPORT, getBox({ ...REPORT, depthKm: 600, modeledIntensity: 4 }))).toBe(
      true,
    );
  });

  it('is null without shaking or a user nearby', () => {
    const userPosition = { latitude: 40, longitude: 0 };

    expect(getBox({ ...REPORT, magnitude: 3 }, { userPosition })).toBeNull();
  });
});
