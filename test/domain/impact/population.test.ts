import { findHeadlineExposure, listLevelExposures } from '@/domain/impact/exposure';
import { findMainTowns } from '@/domain/impact/mainTowns';

describe('exposure', () => {
  const exposure = { peopleCounts: [0, 0, 9, 500, 400, 30, 20, 0, 0, 0], maxBorderIntensity: 4.9 };

  it('marks the levels that reach the edge of the map as undercounted', () => {
    expect(listLevelExposures(exposure)).toEqual([
      { level: 'VII', peopleCount: 20, isUndercounted: false },
      { level: 'VI', peopleCount: 30, isUndercounted: false },
      { level: 'V', peopleCount: 400, isUndercounted: true },
      { level: 'IV', peopleCount: 500, isUndercounted: true },
    ]);
  });

  it('headlines the people at VI or more', () => {
    expect(findHeadlineExposure(exposure)).toMatchObject({ level: 'VI', peopleCount: 50 });
  });

  it('headlines the highest inhabited level below VI', () => {
    const peopleCounts = [0, 0, 9, 500, 0, 0, 0, 0, 0, 0];

    expect(findHeadlineExposure({ ...exposure, peopleCounts }).level).toBe('IV');
  });
});

describe('findMainTowns', () => {
  /** The intensity equals the longitude. */
  const grid = {
    west: 1,
    east: 9,
    south: 0,
    north: 1,
    columnCount: 2,
    rowCount: 2,
    values: Uint8Array.of(10, 90, 10, 90),
  };

  function findTownIntensities(intensitiesByPopulation) {
    const towns = intensitiesByPopulation.map(longitude => ({
      latitude: 0.5,
      longitude,
      population: 1000,
    }));
    return findMainTowns({ findLargestTownsInBox: () => towns }, grid, 8.2).map(
      ({ town }) => town.longitude,
    );
  }

  it('lists the five most populous in the top two levels, hardest shaken first', () => {
    expect(findTownIntensities([4.4, 6.7, 7.8, 6.4, 6.9, 7, 7.2, 8.1])).toEqual([
      7.8, 7.2, 7, 6.9, 6.7,
    ]);
  });

  it('descends to the first level that has a town', () => {
    expect(findTownIntensities([4, 5.1])).toEqual([5.1]);
  });

  it('lists no town below level IV', () => {
    expect(findTownIntensities([3.4])).toEqual([]);
  });
});
