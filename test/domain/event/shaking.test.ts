import {
  estimateShaking,
  getIntensityAt,
  getPeakShaking,
  predictIntensity,
} from '@/domain/event/shaking';
import { getDestination } from '@/domain/geodesy';

import { createReport } from '../../support/factories';

function estimateAtDistance(distanceKm, overrides) {
  const report = createReport({ magnitude: 6, depthKm: 10, ...overrides });
  return estimateShaking(report, getDestination(report, 90, distanceKm));
}

describe('predictIntensity', () => {
  it.each([
    [10, [5.9736, 7.2488, 8.0344]],
    [50, [3.7394, 5.1604, 6.5369]],
    [100, [2.8224, 4.2486, 5.6633]],
    [300, [1.368, 2.7958, 4.2223]],
  ])('matches the reference values for M5, M6 and M7 at %d km', (distanceKm, expected) => {
    const intensities = [5, 6, 7].map(magnitude => predictIntensity(magnitude, distanceKm));

    expect(intensities).toEqual(expected.map(intensity => expect.closeTo(intensity, 4)));
  });

  it('floors the distance at 5 km', () => {
    expect(predictIntensity(2.5, 0)).toBe(predictIntensity(2.5, 5));
  });
});

describe('estimateShaking', () => {
  it('uses the hypocentral distance', () => {
    expect(estimateAtDistance(40, { depthKm: 30 })).toEqual({
      intensity: expect.closeTo(5.1604, 4),
      level: 'V',
      basis: 'estimated',
    });
  });

  it.each([
    ['below M5', 20, { magnitude: 4.9 }],
    ['above M7.9', 20, { magnitude: 8 }],
    ['beyond 300 km', 310, { magnitude: 7 }],
    ['below the shallow crust', 20, { depthKm: 120 }],
  ])('is rough %s', (_case, distanceKm, overrides) => {
    expect(estimateAtDistance(distanceKm, overrides).basis).toBe('rough');
  });

  it.each([
    ['for an unknown depth', 10, { depthKm: null }],
    ['below 300 km depth', 10, { magnitude: 8, depthKm: 301 }],
    ['beyond 1,000 km', 1001, { magnitude: 9 }],
    ['for an explosion', 10, { kind: 'explosion' }],
    ['below level II', 200, { magnitude: 3 }],
  ])('gives no estimate %s', (_case, distanceKm, overrides) => {
    expect(estimateAtDistance(distanceKm, overrides)).toBeNull();
  });
});

describe('getIntensityAt', () => {
  const report = createReport({ magnitude: 6, depthKm: 10, latitude: 0.5, longitude: 0.5 });
  const bounds = { west: 0, east: 1, south: 0, north: 1, columnCount: 2, rowCount: 2 };
  const grid = { ...bounds, values: Uint8Array.of(80, 90, 80, 90) };

  it('takes the ShakeMap where it covers the site', () => {
    expect(getIntensityAt(report, { latitude: 0.5, longitude: 0.7 }, grid)).toEqual({
      intensity: expect.closeTo(8.7),
      level: 'IX',
      basis: 'modeled',
    });
  });

  it('estimates outside the ShakeMap', () => {
    expect(getIntensityAt(report, { latitude: 0.5, longitude: 1.1 }, grid).basis).toBe('estimated');
  });

  it('does not replace a ShakeMap value below level II with an estimate', () => {
    expect(
      getIntensityAt(report, report, { ...bounds, values: Uint8Array.of(10, 10, 10, 10) }),
    ).toBeNull();
  });

  it('keeps the estimate when the ShakeMap covers only sea', () => {
    expect(getIntensityAt({ ...report, modeledIntensity: 0 }, report, grid).basis).toBe(
      'estimated',
    );
  });
});

describe('getPeakShaking', () => {
  it.each([
    [{ modeledIntensity: 8.08, reportedIntensity: 6.2 }, 'VIII', 'modeled'],
    [{ reportedIntensity: 8.2 }, 'VIII', 'reported'],
    [{ magnitude: 6.2, feltReportCount: 1, reportedIntensity: 2.2 }, 'VII', 'estimated'],
    [{ modeledIntensity: 0, reportedIntensity: 3.1 }, 'III', 'reported'],
    [{}, 'VII', 'estimated'],
  ])('takes the best available source of %j', (overrides, level, basis) => {
    const report = createReport({ magnitude: 6, depthKm: 10, ...overrides });

    expect(getPeakShaking(report)).toMatchObject({ level, basis });
  });

  it('gives no peak when the ShakeMap covers only sea', () => {
    expect(getPeakShaking(createReport({ magnitude: 6.1, modeledIntensity: 0 }))).toBeNull();
  });

  it('is never below the shaking at a place', () => {
    const placeShaking = { intensity: 5.2, level: 'V', basis: 'estimated' };

    expect(getPeakShaking(createReport({ modeledIntensity: 3.9 }), [null, placeShaking])).toBe(
      placeShaking,
    );
  });

  it('caps the level at X', () => {
    expect(getPeakShaking(createReport({ modeledIntensity: 11.2 })).level).toBe('X');
  });
});
