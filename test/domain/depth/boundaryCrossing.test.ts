import { loadPlateBoundaries } from '@/data/plateBoundaries';
import { findBoundaryCrossing } from '@/domain/depth/boundaryCrossing';
import { getCompassPoint } from '@/domain/geodesy';

function findCrossing(latitude: number, longitude: number) {
  return findBoundaryCrossing(loadPlateBoundaries(), { latitude, longitude });
}

describe('findBoundaryCrossing', () => {
  it.each([
    ['San Francisco', 'sanAndreasFault', 37.8, -122.4],
    ['Istanbul', 'northAnatolianFault', 41, 29],
    ['Reykjavík', 'midAtlanticRidge', 64.1, -21.9],
    ['Kathmandu', 'himalayanFront', 27.7, 85.3],
  ])('finds the boundary nearest to %s, the %s', (_, expectedId, latitude, longitude) => {
    expect(findCrossing(latitude, longitude).boundaryId).toBe(expectedId);
  });

  it('prefers the trench to a nearer boundary above its slab', () => {
    expect(findCrossing(37.5, 138.5).boundaryId).toBe('japanTrench');
  });

  it('prefers the longer of the two trenches whose slabs lie under Tokyo', () => {
    expect(findCrossing(35.7, 139.7).boundaryId).toBe('japanTrench');
  });

  it.each([
    ['PA', 'WNW', -22, -174],
    ['PA', 'WNW', 37, 143],
    ['NZ', 'E', -23, -71],
    ['NZ', 'E', -21, -71],
    ['AU', 'N', -10, 110],
  ])('has plate %s sink to the %s at %d, %d', (plateId, compassPoint, latitude, longitude) => {
    const { subductingPlateId, dipDirectionDegrees } = findCrossing(
      latitude,
      longitude,
    ).subduction!;

    expect([subductingPlateId, getCompassPoint(dipDirectionDegrees)]).toEqual([
      plateId,
      compassPoint,
    ]);
  });

  it('reports no subduction at a transform fault', () => {
    expect(findCrossing(36, -120.5).subduction).toBeNull();
  });

  it('gives the San Andreas Fault a north-westerly strike', () => {
    expect(getCompassPoint(findCrossing(36, -120.5).strikeDegrees + 360)).toBe('NW');
  });
});
