import { loadPlateBoundaries } from '@/data/plateBoundaries';
import { getDistanceKm } from '@/domain/geodesy';

const boundaries = loadPlateBoundaries();

function findBoundaryNear(latitude: number, longitude: number) {
  return boundaries.find(({ coordinates }) =>
    coordinates.some(
      position =>
        getDistanceKm({ latitude, longitude }, { longitude: position[0], latitude: position[1] }) <
        80,
    ),
  )!;
}

describe('bundled plate boundaries', () => {
  it('acceptance check 11: no segment crosses the 180° meridian', () => {
    const longitudeSteps = boundaries.flatMap(({ coordinates }) =>
      coordinates.slice(1).map(([longitude], index) => Math.abs(longitude - coordinates[index][0])),
    );

    expect(Math.max(...longitudeSteps)).toBeLessThan(20);
  });

  it('continues every line that ends at 180° E from 180° W', () => {
    const positions = boundaries.flatMap(boundary => boundary.coordinates);
    const getLatitudesAt = (meridian: number) =>
      new Set(
        positions.filter(([longitude]) => longitude === meridian).map(([, latitude]) => latitude),
      );

    expect(getLatitudesAt(180).size).toBeGreaterThan(0);
    expect(getLatitudesAt(180)).toEqual(getLatitudesAt(-180));
  });

  it.each([
    ['San Andreas Fault', 'transform', 35.9, -120.4],
    ['North Anatolian Fault', 'transform', 41, 34],
    ['Japan Trench', 'convergent', 38, 144],
    ['Red Sea Rift', 'divergent', 20, 38.5],
  ])('has the %s, %s, at %d, %d', (name, type, latitude, longitude) => {
    expect(findBoundaryNear(latitude, longitude)).toMatchObject({ name, type });
  });

  it('does not extend the Peru–Chile Trench to the same plate pair in the Atlantic', () => {
    expect(findBoundaryNear(-60.4, -25).name).toBe('American–Antarctic Ridge');
  });

  it.each([
    ['Pacific', 38, 144],
    ['Pacific', -20, -173],
    ['Nazca', -30, -72.5],
    ['Australian', -10.3, 110],
  ])('has the %s Plate sinking at %d, %d', (plateName, latitude, longitude) => {
    const { subductingSide, leftPlateName, rightPlateName } = findBoundaryNear(latitude, longitude);

    expect({ left: leftPlateName, right: rightPlateName }[subductingSide!]).toBe(plateName);
  });
});
