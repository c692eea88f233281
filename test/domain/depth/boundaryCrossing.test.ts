import { loadPlateBoundaries } from '@/data/plateBoundaries';
import { findBoundaryCrossing } from '@/domain/depth/boundaryCrossing';
import { getCompassPoint } from '@/domain/geodesy';

function findCrossing(latitude: number, longitude: number) {
  return findBoundaryCrossing(loadPlateBoundaries(), { latitude, longitude });
}

describe('findBoundaryCrossing', () => {
  it.each([
    ['San Francisco', 'San Andreas Fault', 37.8, -122.4],
    ['Istanbul', 'North Anatolian Fault', 41, 29],
    ['Reykjavík', 'Mid-Atlantic Ridge', 64.1, -21.9],
    ['Kathmandu', 'Himalayan Front', 27.7, 85.3],
  ])('finds the boundary nearest to %s, the %s', (_, expectedName, latitude, longitude) => {
    expect(findCrossing(latitude, longitude).boundaryName).toBe(expectedName);
  });

  it('prefers the trench to a nearer boundary above its slab', () => {
    expect(findCrossing(37.5, 138.5).boundaryName).toBe('Japan Trench');
  });

  it('prefers the longer of the two trenches whose slabs lie under Tokyo', () => {
    expect(findCrossing(35.7, 139.7).boundaryName).toBe('Japan Trench');
  });

  it.each([
    ['Pacific', 'WNW', -22, -174],
    ['Pacific', 'WNW', 37, 143],
    ['Nazca', 'E', -23, -71],
    ['Nazca', 'E', -21, -71],
    ['Australian', 'N', -10, 110],
  ])(
    'has the %s Plate sink to the %s at %d, %d',
    (plateName, compassPoint, latitude, longitude) => {
      const { subductingPlateName, dipDirectionDegrees } = findCrossing(
        latitude,
        longitude,
      ).subduction!;

      expect([subductingPlateName, getCompassPoint(dipDirectionDegrees)]).toEqual([
        plateName,
        compassPoint,
      ]);
    },
  );

  it('reports no subduction at a transform fault', () => {
    expect(findCrossing(36, -120.5).subduction).toBeNull();
  });

  it('gives the San Andreas Fault a north-westerly strike', () => {
    expect(getCompassPoint(findCrossing(36, -120.5).strikeDegrees + 360)).toBe('NW');
  });
});
