import {
  getBearingDegrees,
  getCompassPoint,
  getDestination,
  getDistanceKm,
  wrapLongitude,
} from '@/domain/geodesy';

const SUVA = { latitude: -18.14, longitude: 178.44 };
const EAST_OF_ANTIMERIDIAN = { latitude: -18, longitude: -179.5 };

describe('getDistanceKm', () => {
  it('gives 143 km from 35, 139 to 36, 140', () => {
    const from = { latitude: 35, longitude: 139 };

    expect(getDistanceKm(from, { latitude: 36, longitude: 140 })).toBeCloseTo(143, 0);
  });

  it('takes the shorter arc across 180°', () => {
    expect(getDistanceKm(SUVA, EAST_OF_ANTIMERIDIAN)).toBeCloseTo(218, 0);
  });

  it('gives half the circumference between antipodes', () => {
    expect(getDistanceKm(SUVA, { latitude: 18.14, longitude: -1.56 })).toBeCloseTo(20015, 0);
  });
});

describe('getBearingDegrees', () => {
  it('points east across 180°', () => {
    expect(getCompassPoint(getBearingDegrees(SUVA, EAST_OF_ANTIMERIDIAN))).toBe('E');
  });
});

describe('getDestination', () => {
  it('inverts distance and bearing', () => {
    const destination = getDestination(
      SUVA,
      getBearingDegrees(SUVA, EAST_OF_ANTIMERIDIAN),
      getDistanceKm(SUVA, EAST_OF_ANTIMERIDIAN),
    );

    expect(destination).toEqual({
      latitude: expect.closeTo(-18),
      longitude: expect.closeTo(-179.5),
    });
  });
});

describe('getCompassPoint', () => {
  it.each([
    [0, 'N'],
    [11.2, 'N'],
    [11.3, 'NNE'],
    [45, 'NE'],
    [202.5, 'SSW'],
    [359, 'N'],
  ])('labels %d° as %s', (bearingDegrees, expected) => {
    expect(getCompassPoint(bearingDegrees)).toBe(expected);
  });
});

describe('wrapLongitude', () => {
  it.each([
    [181, -179],
    [-181, 179],
    [540, -180],
    [45, 45],
  ])('wraps %d to %d', (longitude, expected) => {
    expect(wrapLongitude(longitude)).toBe(expected);
  });
});
